import { foldText } from '../text/foldText'

const APOSTROPHES = /['’‘`´]/g
const SEPARATORS = /[^\p{L}\p{N}%]+/gu
const UMLAUT_DIGRAPHS = /([aou])e/g

/** Returns the folded words of `text`, each with a space on both sides. "Käse", "kase" and "kaese" share one key. */
export function createSearchKey(text) {
  const words = foldText(text).replace(APOSTROPHES, '').replace(SEPARATORS, ' ').replace(UMLAUT_DIGRAPHS, '$1')
  return ` ${words.trim()} `
}
