import { linkIngredientsToFoods } from './linkIngredientsToFoods'
import { analyzeRecipe } from './derivedFields'
import { mapLanguages } from './mapLanguages'
import { recipeSchema } from './recipeSchema'

function fillLanguages(value) {
  return value === null ? null : mapLanguages(() => value)
}

/**
 * Turns a parsed or edited recipe into a storable one. Ingredients and steps that have an `id` keep it, and a step's
 * own `ingredientIds` take precedence over the ones inferred from its text. The result has passed the schema that
 * a restore applies, so nothing is saved that cannot be restored.
 */
export function buildUserRecipe(parsedRecipe, { foodIndex, createId, ...fields }) {
  const linkedRecipe = linkIngredientsToFoods(parsedRecipe, foodIndex)
  const ingredients = linkedRecipe.ingredients.map(ingredient => ({
    ...ingredient,
    id: ingredient.id ?? createId(),
    name: fillLanguages(ingredient.name),
    note: fillLanguages(ingredient.note),
    group: fillLanguages(ingredient.group),
  }))
  const steps = linkedRecipe.steps.map(step => ({
    ...step,
    id: step.id ?? createId(),
    text: fillLanguages(step.text),
    ingredientIds: step.ingredientIds ?? step.ingredientIndexes.map(index => ingredients[index].id),
  }))

  const recipe = recipeSchema.parse({
    ...parsedRecipe,
    ...fields,
    title: fillLanguages(parsedRecipe.title),
    description: fillLanguages(parsedRecipe.description || null),
    baseYield: parsedRecipe.baseYield ?? 1,
    yieldUnit: parsedRecipe.baseYield === null ? 'batch' : (parsedRecipe.yieldUnit ?? 'serving'),
    textLanguage: parsedRecipe.language,
    ingredients,
    steps,
  })
  return analyzeRecipe(recipe)
}
