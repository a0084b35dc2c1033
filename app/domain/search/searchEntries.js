// The texts that search covers, as entries for a WordIndex. The generators do their work only as entries are taken.
import { listEquivalentNames } from '../food/createFoodIndex'
import { FOOD_FAMILIES } from '../food/foodFamilies'
import { NO_BAKE_KIND } from '../recipe/enums'
import { appendToKey } from '../records/groupByKey'
import { foldText } from '../text/foldText'
import { CUISINES_BY_REGION, listCategorySynonyms } from './categoryVocabulary'
import { createRecipeFilter, isQuickRecipe } from './recipeFilters'
import { SEARCH_VOCABULARY } from './searchVocabulary'

const VEGAN_FILTERS = { isVegetarian: true, excludedFamilies: ['dairy', 'egg'], excludedFoodIds: ['honey'] }

// The aisle excludes foods that only contain some, such as gelatin and oyster sauce.
const isMeatOrFish = food => food.aisle === 'meat_fish'
const FOOD_GROUP_PREDICATES = {
  cheese: food => food.flags.includes('cheese'),
  fish: food => isMeatOrFish(food) && food.flags.includes('fish') && !food.families.includes('shellfish'),
  meat: food => isMeatOrFish(food) && food.flags.includes('meat'),
  pork: food => isMeatOrFish(food) && food.flags.includes('pork'),
  shellfish: food => isMeatOrFish(food) && food.families.includes('shellfish'),
  mushrooms: food => food.families.includes('mushrooms'),
  nuts: food => food.families.includes('nuts'),
}

const listCategoryNames = (categoryKey, { language, translate }) => [
  translate(categoryKey, { defaultValue: '' }),
  ...listCategorySynonyms(categoryKey, language),
]

function* generateFoodEntries(foods, indexesByFoodId, { language, translate }) {
  const getIndexes = food => indexesByFoodId.get(food.id) ?? []
  for (const food of foods) {
    const recipeIndexes = getIndexes(food)
    const isProduct = SEARCH_VOCABULARY[language].productPattern.test(foldText(food.names[language][0]))
    const entry = { field: isProduct ? 'product' : 'food', recipeIndexes, foods: [food] }
    for (const text of listEquivalentNames(food, language)) yield { ...entry, text }
    for (const text of food.varieties[language]) yield { ...entry, text, isWholeName: true }
  }
  const createGroupEntry = (field, members) => ({
    field,
    recipeIndexes: members.flatMap(getIndexes),
    foods: members,
    isWholeName: true,
  })
  for (const [group, isInGroup] of Object.entries(FOOD_GROUP_PREDICATES)) {
    const entry = createGroupEntry('food', foods.filter(isInGroup))
    for (const text of listCategorySynonyms(`foodGroups.${group}`, language)) yield { ...entry, text }
  }
  // A family only excludes: "without eggs" excludes mayonnaise, but "eggs" does not find it.
  for (const family of FOOD_FAMILIES) {
    const members = foods.filter(food => food.families.includes(family))
    const entry = createGroupEntry('family', members)
    for (const text of listCategoryNames(`foodFamilies.${family}`, { language, translate })) yield { ...entry, text }
  }
}

function* generateCategoryEntries(indexesByCategory, { language, translate }) {
  for (const [categoryKey, recipeIndexes] of indexesByCategory) {
    const field = categoryKey.startsWith('chapters.') ? 'chapter' : 'category'
    // "Bake" alone must not find what is not baked.
    const isWholeName = categoryKey === `dishKinds.${NO_BAKE_KIND}`
    for (const text of listCategoryNames(categoryKey, { language, translate })) {
      yield { field, text, recipeIndexes, categoryKey, isWholeName }
    }
  }
  for (const [region, cuisines] of Object.entries(CUISINES_BY_REGION)) {
    const recipeIndexes = cuisines.flatMap(cuisine => indexesByCategory.get(`cuisines.${cuisine}`) ?? [])
    for (const text of listCategorySynonyms(`regions.${region}`, language)) {
      yield { field: 'category', text, recipeIndexes }
    }
  }
}

/**
 * The recipe indexes of `summaries` start at `firstIndex`. With `includesUnusedFoods`, every one of `foods` gets
 * entries, so that the name of a food that no recipe uses is not taken for a typo.
 */
export function* generateRecipeEntries(summaries, { firstIndex = 0, foods, includesUnusedFoods, language, translate }) {
  const isVegetarian = createRecipeFilter({ isVegetarian: true }, foods).isAllowed
  const isVegan = createRecipeFilter(VEGAN_FILTERS, foods).isAllowed
  const indexesByFoodId = new Map()
  const indexesByCategory = new Map()
  let nextIndex = firstIndex
  for (const summary of summaries) {
    const index = nextIndex++
    const addCategory = categoryKey => appendToKey(indexesByCategory, categoryKey, index)
    summary.foodIds.forEach(foodId => appendToKey(indexesByFoodId, foodId, index))
    summary.kinds.forEach(kind => addCategory(`dishKinds.${kind}`))
    if (summary.cuisine) addCategory(`cuisines.${summary.cuisine}`)
    if (summary.chapter) addCategory(`chapters.${summary.chapter}`)
    if (isQuickRecipe(summary)) addCategory('filters.isQuick')
    if (isVegetarian(summary)) addCategory('filters.isVegetarian')
    if (isVegan(summary)) addCategory('diets.vegan')

    const recipeIndexes = [index]
    yield { field: summary.source === 'builtin' ? 'title' : 'userTitle', text: summary.title[language], recipeIndexes }
    for (const text of summary.aliases[language] ?? []) yield { field: 'alias', text, recipeIndexes }
    if (summary.ingredientNames) yield { field: 'food', text: summary.ingredientNames, recipeIndexes }
    if (summary.attribution) yield { field: 'note', text: summary.attribution, recipeIndexes }
  }
  const indexedFoods = includesUnusedFoods ? foods : foods.filter(food => indexesByFoodId.has(food.id))
  yield* generateFoodEntries(indexedFoods, indexesByFoodId, { language, translate })
  yield* generateCategoryEntries(indexesByCategory, { language, translate })
}

export function* generateAnnotationEntries({ tags, notesByRecipeId }, indexesByRecipeId) {
  const getIndexes = recipeIds => recipeIds.flatMap(recipeId => indexesByRecipeId.get(recipeId) ?? [])
  for (const tag of tags) yield { field: 'category', text: tag.name, recipeIndexes: getIndexes([...tag.recipeIds]) }
  for (const [recipeId, text] of notesByRecipeId) yield { field: 'note', text, recipeIndexes: getIndexes([recipeId]) }
}
