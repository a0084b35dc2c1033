import { findDurations } from '../duration/findDurations'
import { mapLanguages } from './mapLanguages'

const isAnalyzed = recipe => Boolean(recipe.steps[0]?.durations)

// A user recipe has the same text in every language.
function findStepDurations({ text }, textLanguage) {
  const sharedDurations = textLanguage && findDurations(text[textLanguage])
  return mapLanguages(language => sharedDurations ?? findDurations(text[language]))
}

/** Returns `recipe` with what is found in its text, unless it has that already, as a recipe of the seed does. */
export function analyzeRecipe(recipe) {
  if (isAnalyzed(recipe)) return recipe
  const steps = recipe.steps.map(step => ({ ...step, durations: findStepDurations(step, recipe.textLanguage) }))
  return { ...recipe, steps }
}

/** Returns what lists and search need of a recipe. The ingredient names of built-in recipes come from `foodIds`. */
export function summarizeRecipe({ ingredients, steps, ...fields }) {
  return {
    ...fields,
    foodIds: [...new Set(ingredients.map(ingredient => ingredient.foodId))],
    ingredientNames: fields.source === 'builtin' ? null : ingredients.map(ingredient => ingredient.name.en).join(' '),
  }
}
