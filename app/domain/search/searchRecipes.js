import { extractTimeLimit } from './extractTimeLimit'
import { listCorrections, splitCompound } from './listCorrections'
import { findFamilyEntries, getLevelsByEntry, LEVELS, matchPhrase } from './matchTerms'
import { evaluateTerm } from './rankingRules'
import { findDishNames, rankRecipes } from './rankRecipes'
import { splitTokens } from './searchWords'
import { splitTerms } from './splitTerms'

// These bound the work for a pasted paragraph.
export const MAX_QUERY_LENGTH = 200
const MAX_TOKEN_COUNT = 24
const MAX_CORRECTION_COUNT = 2

// Shorter words are one typo away from too many others.
const MIN_UNKNOWN_WORD_LENGTH = 4

// A likelier typo outweighs a few ranks, but neither the name of a dish nor a missing term.
const SCORE_PER_TYPO_COST = 3

const splitQuery = (query, language) =>
  splitTokens(query.slice(0, MAX_QUERY_LENGTH), language).slice(0, MAX_TOKEN_COUNT)
const scoreQuery = ({ ranking, cost }) => (ranking.groups[0]?.score ?? -Infinity) - cost * SCORE_PER_TYPO_COST

/** Returns a function from tokens to evaluated terms. The corrections of a query share most of their terms. */
function createTermEvaluator(searchIndex, leadingTerms) {
  const termsByKey = new Map()
  return tokens =>
    [...leadingTerms, ...splitTerms(searchIndex, tokens)].map(term => {
      const key = term.words.join()
      if (!termsByKey.has(key)) termsByKey.set(key, evaluateTerm(searchIndex, term))
      return termsByKey.get(key)
    })
}

/**
 * Returns a query `{ tokens, corrections }` for each replacement of `term`. A word that is short or occurs inside
 * another may be right as typed, and is replaced only if that makes the query the name of a dish.
 */
function listCorrectedQueries(searchIndex, { tokens, corrections }, term) {
  const [token] = term.tokens
  const replaceToken = replacement => tokens.flatMap(other => (other.word === token.word ? replacement : other))
  const queries = listCorrections(searchIndex, token).map(({ corrected, cost, isDoubtful }) => ({
    tokens: replaceToken(corrected),
    corrections: [...corrections, { typed: token.text, corrected: corrected.text }],
    cost,
    // Other words of the query can confirm a correction.
    isDoubtful: isDoubtful && tokens.length === 1,
  }))
  const isDishName = query => findDishNames(searchIndex, splitTerms(searchIndex, query.tokens)).length > 0
  if (term.matches.length > 0 || token.word.length < MIN_UNKNOWN_WORD_LENGTH) return queries.filter(isDishName)

  const compoundParts = splitCompound(searchIndex, token)
  const likelyQueries = queries.filter(query => !query.isDoubtful || isDishName(query))
  return compoundParts
    ? [{ tokens: replaceToken(compoundParts), corrections, cost: 0 }, ...likelyQueries]
    : likelyQueries
}

const createUnrankedResult = summaries => ({
  sections: [{ missingCount: 0, summaries }],
  corrections: [],
  foodCount: 0,
  listUsedFoods: () => [],
})

/**
 * `searchIndex` has `summaries`, `indexesByRecipeId`, their `defaultOrder`, complete `wordIndexes` and a `language`.
 * Returns `sections` of `{ missingCount, summaries }`, where `missingCount` of the query's `foodCount` foods are not
 * used, the `corrections` of typos as `{ typed, corrected }`, and the query's time limit, if any, as `maxMinutes`.
 */
export function searchRecipes(searchIndex, query) {
  const getSummary = index => searchIndex.summaries[index]
  if (query.trim() === '') return createUnrankedResult(searchIndex.defaultOrder.map(getSummary))

  const { timeTerms, remainingText } = extractTimeLimit(query.slice(0, MAX_QUERY_LENGTH), searchIndex.language)
  const tokens = splitQuery(remainingText, searchIndex.language)
  const evaluateTokens = createTermEvaluator(searchIndex, timeTerms)
  const terms = evaluateTokens(tokens)
  if (terms.length === 0) return createUnrankedResult([])

  const suspectTerms = terms
    .filter(term => !term.isConstraint && term.matches.every(match => match.level === LEVELS.part))
    .slice(0, MAX_CORRECTION_COUNT)
  let bestQuery = { tokens, corrections: [], ranking: null }
  for (const term of suspectTerms) {
    listCorrectedQueries(searchIndex, bestQuery, term).forEach((candidate, candidateIndex) => {
      const rankedQuery = { ...candidate, ranking: rankRecipes(searchIndex, evaluateTokens(candidate.tokens)) }
      if (candidateIndex === 0 || scoreQuery(rankedQuery) > scoreQuery(bestQuery)) bestQuery = rankedQuery
    })
  }

  const { groups, foodCount, listUsedFoods } = bestQuery.ranking ?? rankRecipes(searchIndex, terms)
  const sections = Array.from(new Set(groups.map(group => group.missingCount)), missingCount => {
    const sectionGroups = groups.filter(group => group.missingCount === missingCount)
    const recipeIndexes = [].concat(...sectionGroups.map(group => group.recipeIndexes))
    return { missingCount, summaries: recipeIndexes.map(getSummary) }
  })
  const corrections = groups.length > 0 ? bestQuery.corrections : []
  return { sections, corrections, foodCount, listUsedFoods, maxMinutes: timeTerms[0]?.maxMinutes }
}

/** Returns the foods of the dictionary that match `query`: whole words first, then the most used, and products last. */
export function searchFoods(searchIndex, query) {
  const words = splitQuery(query, searchIndex.language).flatMap(token => token.word || [])
  if (words.length === 0) return []

  const familyMatch = { entries: findFamilyEntries(searchIndex, words), level: LEVELS.word }
  const matches = [...getLevelsByEntry([...matchPhrase(searchIndex, words), familyMatch])]
    .flatMap(([{ foods = [], field, recipeIndexes }, level]) =>
      foods.map(food => ({ food, level, useCount: field === 'food' ? recipeIndexes.length : 0 })),
    )
    .sort((first, second) => second.level - first.level || second.useCount - first.useCount)
  const minLevel = matches[0]?.level === LEVELS.word ? LEVELS.start : LEVELS.part
  return [...new Set(matches.filter(match => match.level >= minLevel).map(match => match.food))]
}
