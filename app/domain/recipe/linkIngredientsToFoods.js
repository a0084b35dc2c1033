import { identifyFood } from '../food/identifyFood'
import { createMentionFinder } from '../step/ingredientMentions'

function linkIngredient(ingredient, language, foodIndex) {
  return ingredient.foodId ? ingredient : { ...ingredient, ...identifyFood(ingredient, { language, foodIndex }) }
}

/** Adds `foodId` and `aisle` to each unlinked ingredient, and to each step the `ingredientIndexes` that it mentions. */
export function linkIngredientsToFoods(recipe, foodIndex) {
  const ingredients = recipe.ingredients.map(ingredient => linkIngredient(ingredient, recipe.language, foodIndex))
  const findMentions = createMentionFinder(ingredients, recipe.language ?? 'en', foodIndex)
  const steps = recipe.steps.map(step => ({ ...step, ingredientIndexes: findMentions(step.text) }))
  return { ...recipe, ingredients, steps }
}
