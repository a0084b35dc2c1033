import { createSearchKey } from './createSearchKey'
import { createPostingTable } from './postingTable'

/** Maps each value in `valueLists` to the indexes of the lists that contain it. */
function invertLists(valueLists) {
  const indexesByValue = new Map()
  valueLists.forEach((values, index) => {
    values.forEach(value => {
      const indexes = indexesByValue.get(value)
      if (indexes) indexes.push(index)
      else indexesByValue.set(value, [index])
    })
  })
  return indexesByValue
}

function createWordPostings(keys) {
  const indexesByWord = invertLists(keys.map(key => key?.trim().split(' ') ?? []))
  return Array.from(indexesByWord, ([word, indexes]) => ({ key: ` ${word} `, indexes }))
}

function createFoodPostings(summaries, foods, language) {
  const indexesByFoodId = invertLists(summaries.map(summary => summary.foodIds))
  return foods
    .filter(food => indexesByFoodId.has(food.id))
    .map(({ id, names, synonyms }) => ({
      key: createSearchKey([...names[language], ...synonyms[language]].join(' ')),
      indexes: indexesByFoodId.get(id),
    }))
}

// An ingredient that is not in the food dictionary could be anything, so it fails both diet filters.
function createDietPredicate(foods, excludedFlags) {
  const allowedFoods = foods.filter(food => !food.flags.some(flag => excludedFlags.includes(flag)))
  const allowedIds = new Set(allowedFoods.map(food => food.id))
  const isAllowed = foodId => allowedIds.has(foodId)
  return ({ foodIds }) => foodIds.length > 0 && foodIds.every(isAllowed)
}

/** Returns the summaries in title order, with an inverted index of their titles and one of their ingredients. */
export function buildSearchIndex(unsortedSummaries, foods, language) {
  const entries = unsortedSummaries
    .map(summary => ({ summary, titleKey: createSearchKey(summary.title[language]) }))
    .sort((first, second) => (first.titleKey < second.titleKey ? -1 : 1))
  const summaries = entries.map(entry => entry.summary)
  const ingredientKeys = summaries.map(({ ingredientNames }) => ingredientNames && createSearchKey(ingredientNames))
  return {
    summaries,
    titlePostings: createPostingTable(createWordPostings(entries.map(entry => entry.titleKey))),
    ingredientPostings: createPostingTable([
      ...createFoodPostings(summaries, foods, language),
      ...createWordPostings(ingredientKeys),
    ]),
    isVegetarian: createDietPredicate(foods, ['meat', 'fish']),
    isPorkFree: createDietPredicate(foods, ['pork']),
  }
}
