import { foldText } from './foldText'

const WORD = /[\p{L}\p{N}]+/gu

/** Returns the folded runs of letters and digits in `text`, in any script. */
export function splitUnicodeWords(text) {
  return foldText(text).match(WORD) ?? []
}
