import { foldText } from './foldText'

const WORD = /[\p{L}\p{N}]+/gu
const SENTENCE_END = /[.!?]\s+(?=\p{Lu})|;/u

/** Splits a vocabulary list that is written as comma-separated text. */
export function splitPhrases(text) {
  return text.trim().split(/,\s*/)
}

/** Returns the folded runs of letters and digits in `text`, in any script. */
export function splitUnicodeWords(text) {
  return foldText(text).match(WORD) ?? []
}

/** Returns the rest of the sentence on each side of a span of `text`, within `maxLength` characters of it. */
export function splitSentenceAround(text, { start, end }, maxLength) {
  const sentencesBefore = text.slice(Math.max(0, start - maxLength), start).split(SENTENCE_END)
  const sentencesAfter = text.slice(end, end + maxLength).split(SENTENCE_END)
  return [sentencesBefore.at(-1), sentencesAfter[0]]
}
