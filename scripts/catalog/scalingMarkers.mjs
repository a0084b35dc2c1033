// In a step's source text, braces mark a count or an amount that follows the scale: "Roll into {8} balls."
const MARKER = /\{([^{}]*)\}/g

/** Returns `text` without its braces, and the `{ start, end }` offsets of each marked part in that text. */
export function readScalingMarkers(sourceText) {
  const spans = [...sourceText.matchAll(MARKER)].map((match, markerIndex) => {
    const start = match.index - 2 * markerIndex
    return { start, end: start + match[1].length }
  })
  return { text: sourceText.replace(MARKER, '$1'), spans }
}
