import { foldText } from '../../text/foldText'
import { PAGE_VOCABULARY } from '../vocabulary/pageVocabulary'

const LANGUAGES_BY_WORD = new Map(
  Object.entries(PAGE_VOCABULARY).flatMap(([language, { commonWords }]) =>
    commonWords.map(word => [foldText(word), language]),
  ),
)

/** Returns the language with the most common words in the classified `lines`, or null when they have none. */
export function detectLanguage(lines) {
  const wordCounts = new Map()
  for (const { words } of lines) {
    for (const word of words) {
      const language = LANGUAGES_BY_WORD.get(word)
      if (language) wordCounts.set(language, (wordCounts.get(language) ?? 0) + 1)
    }
  }
  const [mostFrequent] = [...wordCounts].sort((first, second) => second[1] - first[1])
  return mostFrequent?.[0] ?? null
}
