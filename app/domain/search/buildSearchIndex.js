import { createSearchKey } from './createSearchKey'

// An ingredient that is not in the food dictionary could be anything, so it fails both diet filters.
const UNKNOWN_FOOD_ENTRY = { key: '', isVegetarian: false, isPorkFree: false }

function createFoodEntry({ names, synonyms, flags }, language) {
  return {
    key: createSearchKey([...names[language], ...synonyms[language]].join(' ')),
    isVegetarian: !flags.includes('meat') && !flags.includes('fish'),
    isPorkFree: !flags.includes('pork'),
  }
}

function createRecipeEntry(summary, foodEntriesById, language) {
  const entry = {
    summary,
    titleKey: createSearchKey(summary.title[language]),
    ingredientKey: summary.ingredientNames ? createSearchKey(summary.ingredientNames) : '',
    isVegetarian: summary.foodIds.length > 0,
    isPorkFree: summary.foodIds.length > 0,
  }
  for (const foodId of summary.foodIds) {
    const foodEntry = foodEntriesById.get(foodId) ?? UNKNOWN_FOOD_ENTRY
    entry.ingredientKey += foodEntry.key
    entry.isVegetarian &&= foodEntry.isVegetarian
    entry.isPorkFree &&= foodEntry.isPorkFree
  }
  return entry
}

/** Returns one search entry per recipe summary, in title order. */
export function buildSearchIndex(summaries, foods, language) {
  const foodEntriesById = new Map(foods.map(food => [food.id, createFoodEntry(food, language)]))
  return summaries
    .map(summary => createRecipeEntry(summary, foodEntriesById, language))
    .sort((first, second) => (first.titleKey < second.titleKey ? -1 : 1))
}
