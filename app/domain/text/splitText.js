import { foldText } from './foldText'

const WORD = /[\p{L}\p{N}]+/gu

/** Splits a vocabulary list that is written as comma-separated text. */
export function splitPhrases(text) {
  return text.trim().split(/,\s*/)
}

/** Returns the folded runs of letters and digits in `text`, in any script. */
export function splitUnicodeWords(text) {
  return foldText(text).match(WORD) ?? []
}
