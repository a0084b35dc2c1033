import { describeShoppingItem } from '../../../app/domain/shopping/describeShoppingItem'
import { addTypedItems } from '../../../app/domain/shopping/editShoppingList'
import { compareItems } from '../../../app/domain/shopping/shoppingSections'
import { addRecipe } from '../../../app/domain/shopping/shoppingSources'
import { buildRecipe, createIdGenerator, foodIndex } from '../../support/recipeBuilders'

export const EMPTY_LIST = { items: [], sources: [], aislePreferences: [], staplePreferences: [] }
export const OPTIONS = { ratio: 1, language: 'en', unitSystem: 'metric', foodIndex, createId: createIdGenerator() }

export function buildRecipeList(ingredientLines, options) {
  const recipe = buildRecipe('recipe', { source: 'pasted', ingredientLines, language: options?.language })
  return addRecipe(EMPTY_LIST, recipe, { ...OPTIONS, ...options })
}

export function buildTypedList(texts, options, list = EMPTY_LIST) {
  return texts.reduce((typedList, text) => addTypedItems(typedList, text, { ...OPTIONS, ...options }), list)
}

export function formatLines({ items }, options) {
  return [...items].sort(compareItems).map(item => describeShoppingItem(item, { ...OPTIONS, ...options }).text)
}
