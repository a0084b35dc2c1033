import { foldText } from '../text/foldText'

const APOSTROPHES = /['’‘`´]/g
const SEPARATORS = /[^\p{L}\p{N}%]+/gu
const UMLAUT_DIGRAPHS = /([aou])e/g

const foldWords = text => foldText(text).replace(APOSTROPHES, '').replace(SEPARATORS, ' ').trim()
const collapseDigraphs = words => words.replace(UMLAUT_DIGRAPHS, '$1')

/** Returns the distinct words of `query`. "Käse", "kase" and "kaese" are the same word. */
export function splitQueryWords(query) {
  return [...new Set(collapseDigraphs(foldWords(query)).split(' ').filter(Boolean))]
}

/** Returns the words of `text` that a query word can match, each with a space on both sides. */
export function createSearchKey(text) {
  const words = foldWords(text)
  const collapsedWords = collapseDigraphs(words)
  // A digraph can span the parts of a compound, and "eis" must find "Mangoeis".
  return collapsedWords === words ? ` ${words} ` : ` ${collapsedWords} ${words} `
}
