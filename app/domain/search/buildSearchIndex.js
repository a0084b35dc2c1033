import { NON_VEGETARIAN_FLAGS } from '../recipe/enums'

// An ingredient that is not in the food dictionary has unknown flags, so it fails both diet filters.
function createDietPredicate(foods, excludedFlags) {
  const allowedFoods = foods.filter(food => !food.flags.some(flag => excludedFlags.includes(flag)))
  const allowedIds = new Set(allowedFoods.map(food => food.id))
  const isAllowed = foodId => allowedIds.has(foodId)
  return ({ foodIds }) => foodIds.length > 0 && foodIds.every(isAllowed)
}

/**
 * Combines results of buildSearchSegment. `summaries` is their concatenation, and `titleOrder` holds its indexes,
 * sorted by title.
 */
export function buildSearchIndex(segments, foods) {
  const titleKeys = segments.flatMap(segment => segment.titleKeys)
  return {
    summaries: segments.flatMap(segment => segment.summaries),
    titleOrder: [...titleKeys.keys()].sort((first, second) => (titleKeys[first] < titleKeys[second] ? -1 : 1)),
    titleFields: segments.map(segment => segment.titleField),
    ingredientFields: segments.map(segment => segment.ingredientField),
    isVegetarian: createDietPredicate(foods, NON_VEGETARIAN_FLAGS),
    isPorkFree: createDietPredicate(foods, ['pork']),
  }
}
