import { applyReplacements } from './replacements'
import { findReplacements } from './scaleAmountsInText'

/**
 * Splits `text` at its `durations` into [{ type: 'text', text } | { type: 'duration', text, seconds, chipIndex }].
 * The text segments are scaled with the `options` of `scaleAmountsInText`.
 */
export function buildStepSegments(text, durations, options) {
  // The whole text is analyzed at once, because the words that classify an amount can lie beyond a chip.
  const replacements = findReplacements(text, options)
  let nextIndex = 0

  function buildTextSegment(start, end) {
    const firstIndex = nextIndex
    while (nextIndex < replacements.length && replacements[nextIndex].end <= end) nextIndex++
    const segmentReplacements = replacements
      .slice(firstIndex, nextIndex)
      .filter(replacement => replacement.start >= start)
    return { type: 'text', text: applyReplacements(text, segmentReplacements, start, end) }
  }

  const segments = durations.flatMap(({ start, end, seconds }, chipIndex) => [
    buildTextSegment(durations[chipIndex - 1]?.end ?? 0, start),
    { type: 'duration', text: text.slice(start, end), seconds, chipIndex },
  ])
  segments.push(buildTextSegment(durations.at(-1)?.end ?? 0, text.length))
  return segments.filter(segment => segment.text !== '')
}
