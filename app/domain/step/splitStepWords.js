// A temperature stays with its scale: "200 °C".
const WORD_SEPARATOR = /(?<!\s)\s+(?![°\s])/

/**
 * Splits step segments into the words between which a line may break. A word is an array of segments, so that a
 * duration chip stays on one line with the punctuation around it.
 */
export function splitStepWords(segments) {
  const words = [[]]
  for (const segment of segments) {
    if (segment.type === 'duration') {
      words.at(-1).push(segment)
      continue
    }
    for (const [index, text] of segment.text.split(WORD_SEPARATOR).entries()) {
      if (index > 0) words.push([])
      if (text !== '') words.at(-1).push({ type: 'text', text })
    }
  }
  return words.filter(word => word.length > 0)
}
