import { formatNumber } from '../quantity/formatNumber'
import { formatQuantityFields, NO_QUANTITY } from '../quantity/quantityFields'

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

export function createStepRow({ id, text, ingredientIds = null }) {
  return { id, text, initial: { text, ingredientIds } }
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
  const { language, title, baseYield, yieldUnit, totalMinutes, steps, removedLines } = parsedRecipe
  return {
    ...fields,
    language,
    hasChanges: false,
    title: title ?? '',
    yieldText: baseYield === null ? '' : formatNumber(baseYield, language, 3),
    yieldUnit: yieldUnit ?? 'serving',
    minutesText: String(totalMinutes ?? ''),
    ingredientRows: createIngredientRows(parsedRecipe, createId),
    stepRows: (steps.length > 0 ? steps : [{ text: '' }]).map(step => createStepRow({ id: createId(), ...step })),
    removedLines: removedLines.map(text => ({ id: createId(), text })),
  }
}

/** Returns a stored recipe in the parser's shape, with the text of one language. */
export function flattenRecipe(recipe, preferredLanguage) {
  const language = recipe.textLanguage ?? preferredLanguage
  const getText = localizedText => localizedText?.[language] ?? null
  return {
    ...recipe,
    language,
    title: getText(recipe.title),
    ingredients: recipe.ingredients.map(ingredient => ({
      ...ingredient,
      name: getText(ingredient.name),
      note: getText(ingredient.note),
      group: getText(ingredient.group),
    })),
    steps: recipe.steps.map(({ id, text, ingredientIds }) => ({ id, text: getText(text), ingredientIds })),
    removedLines: [],
  }
}
