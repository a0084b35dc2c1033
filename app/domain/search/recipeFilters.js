import { listEquivalentNames, listFoodNames } from '../food/createFoodIndex'
import { stemWord } from '../food/foodWords'
import { NON_VEGETARIAN_FLAGS, QUICK_MAX_MINUTES } from '../recipe/enums'
import { splitUnicodeWords } from '../text/splitText'

/** The unsaved criteria that the filter sheet offers. */
export const SHEET_CRITERIA = ['cuisine', 'kind', 'tag']

export const takesAtMost = ({ totalMinutes }, maxMinutes) => totalMinutes !== null && totalMinutes <= maxMinutes

export const isQuickRecipe = summary => takesAtMost(summary, QUICK_MAX_MINUTES)

/** The saved filters hide nothing in the user's own lists. */
export const isPersonalList = ({ isFavorite, isUserRecipe, isCooked }) =>
  Boolean(isFavorite || isUserRecipe || isCooked)

const joinStems = (text, language) =>
  ` ${splitUnicodeWords(text)
    .map(word => stemWord(word, language))
    .join(' ')} `

/** Returns a function that finds `excludedFoods` in the ingredients of a user recipe that are linked to no food. */
function createUnlinkedFoodFinder(excludedFoods, foods) {
  const namesByLanguage = {}
  const listStemmedNames = language =>
    excludedFoods.flatMap(food => listEquivalentNames(food, language).map(name => [joinStems(name, language), food]))

  return function findUnlinkedFoods({ foodIds, ingredientNames, textLanguage }) {
    if (!ingredientNames || excludedFoods.length === 0 || !foodIds.includes(null)) return []
    const language = textLanguage ?? 'en'
    namesByLanguage[language] ??= listStemmedNames(language)
    const text = joinStems(ingredientNames, language)
    const mentions = namesByLanguage[language].filter(([name]) => text.includes(name))
    if (mentions.length === 0) return []

    // The "milk" of a linked "coconut milk" is no mention.
    const unlinkedText = foods
      .filter(food => foodIds.includes(food.id))
      .flatMap(food => listFoodNames(food, language))
      .reduce((rest, name) => rest.replaceAll(joinStems(name, language), ' , '), text)
    return mentions.filter(([name]) => unlinkedText.includes(name)).map(([, food]) => food)
  }
}

/** Applies the saved filters. `listConflictingFoods(summary)` gives the foods for which they would hide a recipe. */
export function createRecipeFilter(filters, foods) {
  const { isQuick, isVegetarian, isPorkFree, excludedFamilies = [], excludedFoodIds = [] } = filters
  const excludedFlags = [...(isVegetarian ? NON_VEGETARIAN_FLAGS : []), ...(isPorkFree ? ['pork'] : [])]
  const isExcludedFlag = flag => excludedFlags.includes(flag)
  const isExcludedFamily = family => excludedFamilies.includes(family)
  const excludedFoods = foods.filter(
    food =>
      excludedFoodIds.includes(food.id) || food.flags.some(isExcludedFlag) || food.families.some(isExcludedFamily),
  )
  const excludedFoodsById = new Map(excludedFoods.map(food => [food.id, food]))
  const isExcludedId = foodId => excludedFoodsById.has(foodId)
  const findUnlinkedFoods = createUnlinkedFoodFinder(excludedFoods, foods)

  function isAllowed(summary) {
    const { foodIds } = summary
    if (isQuick && !isQuickRecipe(summary)) return false
    if (excludedFoods.length === 0) return true
    // An ingredient that is not in the food dictionary has unknown flags, so it fails both diets.
    if (excludedFlags.length > 0 && (foodIds.length === 0 || foodIds.includes(null))) return false
    return !foodIds.some(isExcludedId) && findUnlinkedFoods(summary).length === 0
  }

  function listConflictingFoods(summary) {
    const linkedFoods = summary.foodIds.filter(isExcludedId).map(foodId => excludedFoodsById.get(foodId))
    return [...new Set([...linkedFoods, ...findUnlinkedFoods(summary)])]
  }

  return { isAllowed, listConflictingFoods }
}

/** Returns the `summaries` that meet the unsaved criteria of one list. Each of `idSets` must contain a recipe's id. */
export function narrowRecipes(summaries, { chapter, collectionId, cuisine, kind, isUserRecipe, isQuick, idSets }) {
  const predicates = [
    chapter && (summary => summary.chapter === chapter),
    collectionId && (summary => summary.chefCollectionId === collectionId),
    cuisine && (summary => summary.cuisine === cuisine),
    kind && (summary => summary.kinds.includes(kind)),
    isUserRecipe && (summary => summary.source !== 'builtin'),
    isQuick && isQuickRecipe,
    ...idSets.map(recipeIds => summary => recipeIds.has(summary.id)),
  ]
  return predicates.filter(Boolean).reduce((matches, predicate) => matches.filter(predicate), summaries)
}
