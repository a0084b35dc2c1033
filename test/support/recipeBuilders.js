import foods from '../../assets/generated/foods.json'
import { createFoodIndex } from '../../app/domain/food/createFoodIndex'
import { parseIngredientLine } from '../../app/domain/import/parseIngredientLine'
import { buildUserRecipe } from '../../app/domain/recipe/buildUserRecipe'

export const foodIndex = createFoodIndex(foods)

export function createIdGenerator(prefix = 'id') {
  let idCount = 0
  return () => `${prefix}-${++idCount}`
}

export function buildParsedRecipe({ ingredientLines = [], stepTexts = ['Serve.'], language = 'en', ...fields } = {}) {
  return {
    title: 'Test Dish',
    baseYield: 4,
    yieldUnit: 'serving',
    totalMinutes: 30,
    language,
    ingredients: ingredientLines.map(line => ({ ...parseIngredientLine(line, language), group: null })),
    steps: stepTexts.map(text => ({ text })),
    removedLines: [],
    ...fields,
  }
}

/** Returns a stored recipe, built-in by default. The remaining fields are those of `buildParsedRecipe`. */
export function buildRecipe(id, { source = 'builtin', chapter = 'mains', chefCollectionId = null, ...fields } = {}) {
  const recipeFields = { id, source, chapter, chefCollectionId, createdAt: 1000, updatedAt: 1000 }
  const parsedRecipe = buildParsedRecipe({ title: id, ...fields })
  return buildUserRecipe(parsedRecipe, { ...recipeFields, foodIndex, createId: createIdGenerator(id) })
}

export const SOUP = buildRecipe('soup', {
  title: 'Onion Soup',
  totalMinutes: 40,
  ingredientLines: ['2 onions', '200 g butter', '500 ml water', 'salt'],
  stepTexts: ['Slice the onions.', 'Fry in the butter for 5 min, then simmer 18 min.', 'Season with salt.'],
})

export const OMELET = buildRecipe('omelet', {
  title: 'Omelet',
  totalMinutes: 10,
  ingredientLines: ['1 onion', '3 eggs', '50 g bacon', 'salt'],
  stepTexts: ['Fry everything for 3 min.', 'Fold.'],
})

export const USER_STEW = buildRecipe('stew', {
  source: 'manual',
  title: 'My Stew',
  ingredientLines: ['2 onions', '300 g carrots'],
  stepTexts: ['Chop the onions.', 'Add the carrots and stew for 30 min.', 'Serve.'],
})
