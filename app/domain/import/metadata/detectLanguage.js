import { foldText } from '../../text/foldText'
import { PAGE_VOCABULARY } from '../vocabulary/pageVocabulary'

const LANGUAGES = Object.keys(PAGE_VOCABULARY)
const COMMON_WORD_SETS = LANGUAGES.map(language => new Set(PAGE_VOCABULARY[language].commonWords.map(foldText)))

/** Returns the language with the most common words in the classified `lines`, or null when they have none. */
export function detectLanguage(lines) {
  const words = lines.flatMap(line => line.words)
  const wordCounts = COMMON_WORD_SETS.map(commonWords => words.filter(word => commonWords.has(word)).length)
  return LANGUAGES[wordCounts.indexOf(Math.max(1, ...wordCounts))] ?? null
}
