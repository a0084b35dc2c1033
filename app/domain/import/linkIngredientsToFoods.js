import { createMentionFinder } from './createMentionFinder'

function findIngredientFood({ name, unitLabel }, language, foodIndex) {
  // A measure can be part of a food's name: "1 head garlic" is not a garlic clove.
  const labeledNames = unitLabel ? [`${unitLabel} ${name}`, `${name} ${unitLabel}`, name + unitLabel] : []
  const labeledFood = labeledNames
    .map(labeledName => foodIndex.findFoodByExactName(labeledName, language))
    .find(Boolean)
  return labeledFood ?? foodIndex.findFood(name, language)
}

function linkIngredient(ingredient, language, foodIndex) {
  if (ingredient.foodId) return ingredient

  const food = findIngredientFood(ingredient, language, foodIndex)
  return { ...ingredient, foodId: food?.id ?? null, aisle: food?.aisle ?? 'other' }
}

/** Adds `foodId` and `aisle` to each unlinked ingredient, and to each step the `ingredientIndexes` that it mentions. */
export function linkIngredientsToFoods(recipe, foodIndex) {
  const ingredients = recipe.ingredients.map(ingredient => linkIngredient(ingredient, recipe.language, foodIndex))
  const findMentions = createMentionFinder(ingredients, recipe.language ?? 'en', foodIndex)
  const steps = recipe.steps.map(step => ({ ...step, ingredientIndexes: findMentions(step.text) }))
  return { ...recipe, ingredients, steps }
}
