import { findDurations } from '../duration/findDurations'
import { SEARCH_VOCABULARY } from './searchVocabulary'
import { isIgnoredWord, splitTokens } from './searchWords'

const DIGIT = /\d/
// "A minute steak" has no time limit.
const MIN_LIMIT_SECONDS = 120

function findLimit(query, language) {
  // Most queries need no search for a duration.
  const canHaveDuration = DIGIT.test(query) || SEARCH_VOCABULARY[language].timeUnitPattern.test(query)
  return canHaveDuration ? findDurations(query).find(({ seconds }) => seconds >= MIN_LIMIT_SECONDS) : undefined
}

/**
 * Returns the first duration in `query` as `timeTerms`, which is empty or has one `{ tokens, words, maxMinutes }`, and
 * the `remainingText` of the query.
 */
export function extractTimeLimit(query, language) {
  const duration = findLimit(query, language)
  if (!duration) return { timeTerms: [], remainingText: query }

  const tokens = splitTokens(query.slice(duration.start, duration.end), language).filter(({ word }) => word !== '')
  const otherTokens = splitTokens(`${query.slice(0, duration.start)} ${query.slice(duration.end)}`, language).filter(
    ({ word }) => !SEARCH_VOCABULARY[language].limitWords.includes(word),
  )
  const namesDish = otherTokens.some(({ word }) => !isIgnoredWord(word, language))
  return {
    timeTerms: [{ tokens, words: tokens.map(token => token.word), maxMinutes: duration.seconds / 60 }],
    remainingText: namesDish ? otherTokens.map(token => token.text).join(' ') : '',
  }
}
