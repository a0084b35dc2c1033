import { listCorrections, splitCompound } from './listCorrections'
import { getLevelsByEntry, LEVELS, matchPhrase, matchTerms } from './matchTerms'
import { rankRecipes } from './rankRecipes'
import { splitTokens } from './searchWords'

// These bound the work for a pasted paragraph.
const MAX_TOKEN_COUNT = 24
const MAX_CORRECTION_COUNT = 2

const getBestScore = ranking => ranking.groups[0]?.score ?? -Infinity

/** Returns `search` with the replacement for the unknown `token` that gives the best first result. */
function replaceUnknownToken(searchIndex, search, token) {
  const compoundParts = splitCompound(searchIndex, token)
  const replacements = listCorrections(searchIndex, token).map(corrected => ({
    tokens: [corrected],
    corrections: [{ typed: token.text, corrected: corrected.text }],
  }))
  if (compoundParts) replacements.unshift({ tokens: compoundParts, corrections: [] })

  const candidates = replacements.map(replacement => {
    const tokens = search.tokens.flatMap(other => (other.word === token.word ? replacement.tokens : other))
    const ranking = rankRecipes(searchIndex, matchTerms(searchIndex, tokens))
    return { tokens, ranking, corrections: [...search.corrections, ...replacement.corrections] }
  })
  const selectBetter = (best, other) => (getBestScore(other.ranking) > getBestScore(best.ranking) ? other : best)
  return candidates.length > 0 ? candidates.reduce(selectBetter) : search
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
 * used, and the `corrections` of typos as `{ typed, corrected }`.
 */
export function searchRecipes(searchIndex, query) {
  const getSummary = index => searchIndex.summaries[index]
  if (query.trim() === '') return createUnrankedResult(searchIndex.defaultOrder.map(getSummary))

  const tokens = splitTokens(query).slice(0, MAX_TOKEN_COUNT)
  const terms = matchTerms(searchIndex, tokens)
  if (terms.length === 0) return createUnrankedResult([])

  const unknownTerms = terms.filter(term => term.matches.length === 0).slice(0, MAX_CORRECTION_COUNT)
  let search = { tokens, corrections: [], ranking: null }
  for (const term of unknownTerms) search = replaceUnknownToken(searchIndex, search, term.tokens[0])

  const { groups, foodCount, listUsedFoods } = search.ranking ?? rankRecipes(searchIndex, terms)
  const sections = Array.from(new Set(groups.map(group => group.missingCount)), missingCount => {
    const sectionGroups = groups.filter(group => group.missingCount === missingCount)
    const recipeIndexes = [].concat(...sectionGroups.map(group => group.recipeIndexes))
    return { missingCount, summaries: recipeIndexes.map(getSummary) }
  })
  return { sections, corrections: search.corrections, foodCount, listUsedFoods }
}

/** Returns the foods of the dictionary that match `query`: whole words first, and then the most used. */
export function searchFoods(searchIndex, query) {
  const words = splitTokens(query).flatMap(token => token.word || [])
  if (words.length === 0) return []

  const matches = [...getLevelsByEntry(matchPhrase(searchIndex, words.slice(0, MAX_TOKEN_COUNT)))]
    .filter(([entry]) => entry.food)
    .map(([{ food, recipeIndexes }, level]) => ({ food, level, useCount: recipeIndexes.length }))
    .sort((first, second) => second.level - first.level || second.useCount - first.useCount)
  const minLevel = matches[0]?.level === LEVELS.word ? LEVELS.start : LEVELS.part
  return [...new Set(matches.filter(match => match.level >= minLevel).map(match => match.food))]
}
