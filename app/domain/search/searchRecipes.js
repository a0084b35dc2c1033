import { QUICK_MAX_MINUTES } from '../recipe/enums'
import { splitQueryWords } from './createSearchKey'
import { matchQueryWord } from './matchQueryWord'

// The rank of one query word. Rows are its match level in the title, and columns that in the ingredients: none, part of
// a word, prefix, whole word. A recipe's rank is the sum over the query's words; lower ranks come first.
const RANKS_BY_MATCH_LEVEL = [
  [null, 6, 5, 2],
  [4, 4, 4, 1],
  [3, 3, 3, 1],
  [0, 0, 0, 0],
]

/** Returns null unless every word matches the summary at `index`. */
function getRank(wordMatches, index) {
  let rank = 0
  for (let wordIndex = 0; wordIndex < wordMatches.length; wordIndex++) {
    const { titleLevels, ingredientLevels } = wordMatches[wordIndex]
    const wordRank = RANKS_BY_MATCH_LEVEL[titleLevels[index]][ingredientLevels[index]]
    if (wordRank === null) return null
    rank += wordRank
  }
  return rank
}

function rankSummaries({ summaries, titleOrder }, wordMatches) {
  const summariesByRank = []
  titleOrder.forEach(index => {
    const rank = getRank(wordMatches, index)
    if (rank === null) return
    summariesByRank[rank] ??= []
    summariesByRank[rank].push(summaries[index])
  })
  return [].concat(...Object.values(summariesByRank))
}

function createPredicates(searchIndex, filters) {
  const { chapter, collectionId, recipeIds, isUserRecipe, isQuick, isVegetarian, isPorkFree } = filters
  return [
    chapter && (summary => summary.chapter === chapter),
    collectionId && (summary => summary.chefCollectionId === collectionId),
    recipeIds && (summary => recipeIds.has(summary.id)),
    isUserRecipe && (summary => summary.source !== 'builtin'),
    isQuick && (summary => summary.totalMinutes !== null && summary.totalMinutes <= QUICK_MAX_MINUTES),
    isVegetarian && searchIndex.isVegetarian,
    isPorkFree && searchIndex.isPorkFree,
  ].filter(Boolean)
}

/** Returns the summaries that pass every filter and match every word of `query`, best match first. */
export function searchRecipes(searchIndex, { query = '', language, ...filters }) {
  const wordMatches = splitQueryWords(query).map(word => matchQueryWord(searchIndex, word, language))
  const summaries = rankSummaries(searchIndex, wordMatches)
  return createPredicates(searchIndex, filters).reduce((matches, predicate) => matches.filter(predicate), summaries)
}
