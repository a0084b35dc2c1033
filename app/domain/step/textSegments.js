import { sortSpans } from '../quantity/textScanning'
import { formatSpan } from './formatSpan'

// A temperature stays with its scale: "200 °C".
const WORD_SEPARATOR = /(?<!\s)\s+(?![°\s])/

/**
 * Returns `text` with its stored `spans` formatted, as segments { type, text }. The type is 'text', 'scaled' for what
 * the ratio or the pan changed, or 'duration', which adds { seconds, chipIndex }. `options` is
 * { ratio, unitSystem, pan, language, foodIndex }, where `language` is that of `text`.
 */
export function buildTextSegments({ text, spans = [], durations = [] }, options) {
  const chips = durations.map(({ start, end, seconds }, chipIndex) => ({ start, end, seconds, chipIndex }))
  const segments = []
  let plainText = ''
  let offset = 0
  for (const part of sortSpans([...chips, ...spans.flatMap(span => formatSpan(text, span, options))])) {
    const { start, end, seconds, chipIndex } = part
    if (start < offset) continue
    plainText += text.slice(offset, start)
    offset = end
    if (seconds || part.isScaled) {
      const segment = seconds
        ? { type: 'duration', text: text.slice(start, end), seconds, chipIndex }
        : { type: 'scaled', text: part.text }
      segments.push({ type: 'text', text: plainText }, segment)
      plainText = ''
    } else plainText += part.text
  }
  segments.push({ type: 'text', text: plainText + text.slice(offset) })
  return segments.filter(segment => segment.text !== '')
}

export function buildStepSegments(step, options) {
  const { language } = options
  const source = {
    text: step.text[language],
    spans: step.amountSpans?.[language],
    durations: step.durations?.[language],
  }
  return buildTextSegments(source, options)
}

export function joinSegments(segments) {
  return segments.map(segment => segment.text).join('')
}

/**
 * Splits step segments into the words between which a line may break. A word is an array of segments, so that a
 * duration chip or a scaled amount stays on one line with the punctuation around it.
 */
export function splitStepWords(segments) {
  const words = [[]]
  for (const segment of segments) {
    if (segment.type !== 'text') {
      words.at(-1).push(segment)
      continue
    }
    for (const [index, text] of segment.text.split(WORD_SEPARATOR).entries()) {
      if (index > 0) words.push([])
      if (text !== '') words.at(-1).push({ type: segment.type, text })
    }
  }
  return words.filter(word => word.length > 0)
}
