import { findNamedEntries, isFoodEntry } from './matchTerms'
import { SEARCH_VOCABULARY } from './searchVocabulary'
import { isIgnoredWord } from './searchWords'

const MAX_FOOD_WORD_COUNT = 4

/** Splits `tokens` at commas and conjunctions. Ignored words count only in a query that has no others. */
function splitClauses(tokens, language) {
  const isSignificant = ({ word }) => word !== '' && !isIgnoredWord(word, language)
  if (!tokens.some(isSignificant)) return [tokens.filter(token => token.word !== '')]

  const clauses = [[]]
  for (const token of tokens) {
    if (isSignificant(token)) clauses.at(-1).push(token)
    else if (!SEARCH_VOCABULARY[language].stopWords.includes(token.word)) clauses.push([])
  }
  return clauses
}

const getWords = tokens => tokens.map(token => token.word)

function groupFoodNames(searchIndex, tokens) {
  if (tokens.length === 0) return []
  const isFoodName = length => findNamedEntries(searchIndex, getWords(tokens.slice(0, length))).some(isFoodEntry)
  let length = Math.min(tokens.length, MAX_FOOD_WORD_COUNT)
  while (length > 1 && !isFoodName(length)) length--
  return [tokens.slice(0, length), ...groupFoodNames(searchIndex, tokens.slice(length))]
}

/** Returns the distinct terms `{ tokens, words }` of a query. A term is a word or a food, such as "olive oil". */
export function splitTerms(searchIndex, queryTokens) {
  const groups = splitClauses(queryTokens, searchIndex.language).flatMap(clause => groupFoodNames(searchIndex, clause))
  const terms = groups.map(tokens => ({ tokens, words: getWords(tokens) }))
  return [...new Map(terms.map(term => [term.words.join(), term])).values()]
}
