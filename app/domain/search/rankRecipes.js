import { findNamedEntries } from './matchTerms'
import { ANY_MATCH_MASK, RANKS_BY_FLAGS, USED_FOOD_MASK } from './rankingRules'

// Each of these outweighs everything after it, and the mean rank of the terms comes last.
const MISSING_TERM_SCORE = -100
const EXACT_NAME_SCORES = { title: 40, userTitle: 40, alias: 20 }

/** Returns the titles and aliases that are the whole query. */
export function findDishNames(searchIndex, terms) {
  const queryWords = terms.flatMap(term => term.words)
  return findNamedEntries(searchIndex, queryWords).filter(({ field }) => field in EXACT_NAME_SCORES)
}

function scoreDishNames(dishNames, recipeCount) {
  const scores = new Uint8Array(recipeCount)
  for (const { field, recipeIndexes } of dishNames) {
    scores[recipeIndexes[0]] = Math.max(scores[recipeIndexes[0]], EXACT_NAME_SCORES[field])
  }
  return scores
}

/** A recipe needs all of `requiredTerms` and, if there are any, one of `foodTerms`. */
function groupByScore(recipeIndexes, { requiredTerms, foodTerms, exactScores }) {
  const termCount = requiredTerms.length + foodTerms.length
  const maxMissingCount = Math.max(0, foodTerms.length - 1)
  const flagArrays = [...requiredTerms, ...foodTerms].map(term => term.flags)
  const masks = [...requiredTerms.map(() => ANY_MATCH_MASK), ...foodTerms.map(() => USED_FOOD_MASK)]
  const requiredFlags = requiredTerms[0]?.flags
  const groupsByScore = new Map()

  // This loop runs for every recipe at every keystroke, so it calls no function for a recipe that does not match.
  for (let position = 0; position < recipeIndexes.length; position++) {
    const index = recipeIndexes[position]
    const exactScore = exactScores[index]
    if (requiredFlags && !requiredFlags[index] && !exactScore) continue

    let rankSum = 0
    let missingCount = 0
    for (let termIndex = 0; termIndex < termCount && missingCount <= maxMissingCount && !exactScore; termIndex++) {
      const flags = flagArrays[termIndex][index]
      if (flags & masks[termIndex]) rankSum += RANKS_BY_FLAGS[flags]
      else missingCount += termIndex < requiredTerms.length ? termCount : 1
    }
    if (missingCount > maxMissingCount) continue

    const score = exactScore || missingCount * MISSING_TERM_SCORE + rankSum / (termCount || 1)
    const group = groupsByScore.get(score)
    if (group) group.recipeIndexes.push(index)
    else groupsByScore.set(score, { score, missingCount, recipeIndexes: [index] })
  }
  return [...groupsByScore.values()].sort((first, second) => second.score - first.score)
}

/**
 * Returns `groups` of `{ score, missingCount, recipeIndexes }`, best first and each in the default order. A recipe may
 * lack some of `foodCount` terms, and `listUsedFoods(summary)` gives those that it has, as they were typed.
 */
export function rankRecipes(searchIndex, terms) {
  const dishNames = findDishNames(searchIndex, terms)
  const exactScores = scoreDishNames(dishNames, searchIndex.summaries.length)
  const positiveTerms = terms.filter(term => !term.isConstraint)

  function rankWithFoods(foodTerms) {
    const requiredTerms = terms.filter(term => !foodTerms.includes(term))
    const listUsedFoods = ({ id }) =>
      foodTerms
        .filter(({ flags }) => flags[searchIndex.indexesByRecipeId.get(id)] & USED_FOOD_MASK)
        .map(({ tokens }) => tokens.map(token => token.text).join(' '))
    const groups = groupByScore(searchIndex.defaultOrder, { requiredTerms, foodTerms, exactScores })
    return { groups, foodCount: foodTerms.length, listUsedFoods }
  }

  // An unknown word may be a food that nothing uses.
  const foodTerms = positiveTerms.filter(term => term.isFood || term.matches.length === 0)
  const ranking = rankWithFoods(dishNames.length === 0 && foodTerms.length > 1 ? foodTerms : [])
  return ranking.groups.length === 0 && positiveTerms.length > 1 ? rankWithFoods(positiveTerms) : ranking
}
