import { foldText } from '../../text/foldText'
import { PAGE_VOCABULARY } from '../vocabulary/pageVocabulary'

const LANGUAGES = Object.keys(PAGE_VOCABULARY)
const listWords = lists => [...lists.commonWords, ...lists.staples, ...lists.methodWords]
const WORD_SETS = LANGUAGES.map(language => new Set(listWords(PAGE_VOCABULARY[language]).map(foldText)))

/** Returns the language with the most common words in the classified `lines`, or null when they have none. */
export function detectLanguage(lines) {
  const wordCounts = WORD_SETS.map(set => lines.flatMap(line => line.words).filter(word => set.has(word)).length)
  return LANGUAGES[wordCounts.indexOf(Math.max(1, ...wordCounts))] ?? null
}
