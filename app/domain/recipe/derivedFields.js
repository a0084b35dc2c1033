import { findDurations } from '../duration/findDurations'
import { findPan } from '../step/findSizeSpans'
import { findNoteSpans, findStepSpans } from '../step/findSpans'
import { mapLanguages } from './mapLanguages'

const isAnalyzed = recipe => Boolean(recipe.steps[0]?.durations)

// A user recipe has the same text in every language.
function analyzeLanguages({ textLanguage }, analyzeText) {
  const sharedResult = textLanguage && analyzeText(textLanguage)
  return mapLanguages(language => sharedResult ?? analyzeText(language))
}

function findRecipePan({ title, ingredients, steps, textLanguage }) {
  const language = textLanguage ?? 'en'
  const texts = [...steps.map(step => step.text), ...ingredients.flatMap(row => [row.group, row.name, row.note]), title]
  return findPan(texts.map(text => text?.[language] ?? '').join('.\n'), language)
}

/** Returns `recipe` with what is found in its text, unless it has that already, as a recipe of the seed does. */
export function analyzeRecipe(recipe) {
  if (isAnalyzed(recipe)) return recipe

  const { ingredients, steps, baseYield } = recipe
  const pan = findRecipePan(recipe)

  // Most texts have no spans, and store null.
  function collectSpans(findSpans) {
    const spans = analyzeLanguages(recipe, language => findSpans({ language, ingredients, baseYield, pan }))
    return Object.values(spans).flat().length > 0 ? spans : null
  }

  return {
    ...recipe,
    pan,
    ingredients: ingredients.map(row => ({ ...row, noteSpans: collectSpans(context => findNoteSpans(row, context)) })),
    steps: steps.map(step => ({
      ...step,
      durations: analyzeLanguages(recipe, language => findDurations(step.text[language])),
      amountSpans: collectSpans(context => findStepSpans(step.text[context.language], context)),
    })),
  }
}

/** Returns what lists and search need of a recipe. The ingredient names of built-in recipes come from `foodIds`. */
export function summarizeRecipe({ ingredients, steps, ...fields }) {
  return {
    ...fields,
    foodIds: [...new Set(ingredients.map(ingredient => ingredient.foodId))],
    ingredientNames: fields.source === 'builtin' ? null : ingredients.map(ingredient => ingredient.name.en).join(' '),
  }
}
