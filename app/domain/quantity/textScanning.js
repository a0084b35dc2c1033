import { findMatches } from '../text/findMatches'
import { foldText } from '../text/foldText'

const NON_ASCII_CHARACTERS = /[^\0-\x7f]/gu
const NO_MATCH_SOURCE = '(?!)'
const WHITESPACE_RUNS = /\s+/g
// A fixed length keeps the total time linear in the length of the text.
const CONTEXT_LENGTH = 60
const WORD_SEPARATORS = /[\s.-]/g

/** Matches what stands between the two ends of a range in folded text, spaces included. */
export const RANGE_SEPARATOR_SOURCE = String.raw`(?:\s{0,2}[-‐-―−~]\s{0,2}|-?[\s-]{1,2}(?:to|or|bis|oder|ila|ile|veya)[\s-]{1,2})`

/** Returns a regular expression source that matches any of `phrases` in folded text, the longest first. */
export function buildPhraseSource(phrases) {
  const sources = [...new Set(phrases.map(foldText))]
    .sort((first, second) => second.length - first.length)
    .map(phrase => phrase.replaceAll('.', '\\.').replaceAll(' ', '[\\s-]{0,2}'))
  return sources.length > 0 ? `(?:${sources.join('|')})` : NO_MATCH_SOURCE
}

/** Returns the lookup key that all matches of one phrase of `buildPhraseSource` share. */
export function getPhraseKey(phrase) {
  return foldText(phrase).replace(WORD_SEPARATORS, '')
}

/** Returns a Map from the key of each phrase in `entries`, which are `[phrase, value]`, to its value. */
export function indexByPhraseKey(entries) {
  return new Map(entries.map(([phrase, value]) => [getPhraseKey(phrase), value]))
}

function mapFoldedOffsets(text) {
  const sourceOffsets = []
  let sourceOffset = 0
  for (const { 0: character, index } of findMatches(text, NON_ASCII_CHARACTERS)) {
    while (sourceOffset < index) sourceOffsets.push(sourceOffset++)
    for (let count = foldText(character).length; count > 0; count--) sourceOffsets.push(index)
    sourceOffset += character.length
  }
  while (sourceOffset <= text.length) sourceOffsets.push(sourceOffset++)
  return sourceOffsets
}

function createOffsetMapper(text, maxOffset) {
  const isAscii = text.slice(0, maxOffset + 1).search(NON_ASCII_CHARACTERS) === -1
  if (isAscii) return offset => offset

  const sourceOffsets = mapFoldedOffsets(text)
  return offset => sourceOffsets[offset]
}

/**
 * Runs the global `pattern` over the folded `text`. Returns [{ start, end, groups }], where the offsets apply to the
 * original `text` and `groups` holds the folded text of the named groups.
 */
export function findFoldedMatches(text, pattern) {
  const matches = findMatches(foldText(text), pattern)
  if (matches.length === 0) return []

  const getEnd = match => match.index + match[0].length
  const mapOffset = createOffsetMapper(text, getEnd(matches.at(-1)))
  return matches.map(match => ({ start: mapOffset(match.index), end: mapOffset(getEnd(match)), groups: match.groups }))
}

function foldSlice(text, start, end) {
  return foldText(text.slice(Math.max(0, start), end)).replace(WHITESPACE_RUNS, ' ')
}

/** Returns `length` characters of folded, single-spaced text on both sides of the span from `start` to `end`. */
export function getMatchContext(text, { start, end }, length = CONTEXT_LENGTH) {
  return { textBefore: foldSlice(text, start - length, start), textAfter: foldSlice(text, end, end + length) }
}

export function sortSpans(spans) {
  return [...spans].sort((first, second) => first.start - second.start)
}
