import { findDurations } from '../duration/findDurations'
import { linkIngredientsToFoods } from '../import/linkIngredientsToFoods'
import { mapLanguages } from './mapLanguages'

function fillLanguages(value) {
  return value === null ? null : mapLanguages(() => value)
}

/**
 * Turns a parsed or edited recipe into a storable one. Ingredients and steps that have an `id` keep it, and a step's
 * own `ingredientIds` take precedence over the ones inferred from its text.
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
    id: step.id ?? createId(),
    text: fillLanguages(step.text),
    durations: fillLanguages(findDurations(step.text)),
    ingredientIds: step.ingredientIds ?? step.ingredientIndexes.map(index => ingredients[index].id),
  }))

  return {
    chapter: null,
    chefCollectionId: null,
    ...fields,
    title: fillLanguages(parsedRecipe.title),
    baseYield: parsedRecipe.baseYield ?? 1,
    yieldUnit: parsedRecipe.baseYield === null ? 'batch' : (parsedRecipe.yieldUnit ?? 'serving'),
    totalMinutes: parsedRecipe.totalMinutes,
    textLanguage: parsedRecipe.language,
    ingredients,
    steps,
  }
}
