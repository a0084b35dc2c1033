import { identifyFood } from '../food/identifyFood'
import { createMentionFinder } from './createMentionFinder'
import { resolveRepeatedRows } from './resolveRepeatedRows'

function linkIngredient(ingredient, language, foodIndex) {
  return ingredient.foodId ? ingredient : { ...ingredient, ...identifyFood(ingredient, { language, foodIndex }) }
}

/** Adds `foodId` and `aisle` to each unlinked ingredient, and to each step the `ingredientIndexes` that it mentions. */
export function linkIngredientsToFoods(recipe, foodIndex) {
  const ingredients = recipe.ingredients.map(ingredient => linkIngredient(ingredient, recipe.language, foodIndex))
  const findMentions = createMentionFinder(ingredients, recipe.language ?? 'en', foodIndex)
  const mentionsByStep = resolveRepeatedRows(
    recipe.steps.map(step => findMentions(step.text)),
    ingredients,
  )
  const steps = recipe.steps.map((step, index) => ({ ...step, ingredientIndexes: mentionsByStep[index] }))
  return { ...recipe, ingredients, steps }
}
