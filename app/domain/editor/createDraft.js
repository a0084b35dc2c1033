import { formatNumber } from '../quantity/formatNumber'
import { formatQuantityFields, NO_QUANTITY } from '../quantity/quantityFields'
import { recipeSchema } from '../recipe/recipeSchema'

export const EMPTY_RECIPE = {
  title: null,
  baseYield: null,
  yieldUnit: null,
  totalMinutes: null,
  ingredients: [],
  steps: [],
  removedLines: [],
}

export const EMPTY_INGREDIENT = { ...NO_QUANTITY, name: '', note: null, sourceLine: null }

export function createIngredientRow({ id, group, note, ...ingredient }, language) {
  return {
    id,
    kind: 'ingredient',
    ...formatQuantityFields(ingredient, language),
    name: ingredient.name,
    note: note ?? '',
    initial: ingredient,
  }
}

export function createGroupRow({ id, name }) {
  return { id, kind: 'group', name }
}

export function createStepRow({ id, text, ingredientIds = null, ...fields }) {
  return { id, text, initial: { ...fields, text, ingredientIds } }
}

function createIngredientRows({ ingredients, language }, createId) {
  return (ingredients.length > 0 ? ingredients : [{ ...EMPTY_INGREDIENT, group: null }]).flatMap(
    (ingredient, index) => {
      const row = createIngredientRow({ id: createId(), ...ingredient }, language)
      const startsGroup = ingredient.group !== (ingredients[index - 1]?.group ?? null)
      return startsGroup ? [createGroupRow({ id: createId(), name: ingredient.group ?? '' }), row] : [row]
    },
  )
}

/** Returns the editor's form state for a parsed recipe. `fields` holds `mode`, `recipeId`, `source` and `chapter`. */
export function createDraft(parsedRecipe, { createId, ...fields }) {
  const { language, title, baseYield, yieldUnit, totalMinutes, ingredients, steps, note, removedLines, ...initial } =
    parsedRecipe
  // The form has no field for the note, so its lines are offered with the removed ones.
  const noteLines = (note?.split('\n') ?? []).map(text => ({ text, position: null }))
  return {
    ...fields,
    // The fields that the form lacks, which are saved unchanged.
    initial,
    language,
    hasChanges: false,
    title: title ?? '',
    yieldText: baseYield === null ? '' : formatNumber(baseYield, language, 3),
    yieldUnit: yieldUnit ?? 'serving',
    minutesText: String(totalMinutes ?? ''),
    ingredientRows: createIngredientRows({ ingredients, language }, createId),
    stepRows: (steps.length > 0 ? steps : [{ text: '' }]).map(step => createStepRow({ id: createId(), ...step })),
    removedLines: [...noteLines, ...removedLines].map(line => ({ id: createId(), ...line })),
  }
}

/** Returns a stored recipe in the parser's shape, with the text of one language and no derived fields. */
export function flattenRecipe(storedRecipe, preferredLanguage) {
  const recipe = recipeSchema.parse(storedRecipe)
  const language = recipe.textLanguage ?? preferredLanguage
  const getText = localizedText => localizedText?.[language] ?? null
  return {
    ...recipe,
    language,
    title: getText(recipe.title),
    description: getText(recipe.description),
    ingredients: recipe.ingredients.map(ingredient => ({
      ...ingredient,
      name: getText(ingredient.name),
      note: getText(ingredient.note),
      group: getText(ingredient.group),
    })),
    steps: recipe.steps.map(step => ({ ...step, text: getText(step.text) })),
    removedLines: [],
  }
}
