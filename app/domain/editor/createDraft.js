import { formatNumber } from '../quantity/formatNumber'
import { recipeSchema } from '../recipe/recipeSchema'
import { addSuggestion, createGroupRow, createIngredientRow, createStepRow } from './draftRows'

const MAX_RUN_LENGTHS = { edge: 2, inner: 20 }

export const EMPTY_RECIPE = {
  title: null,
  baseYield: null,
  yieldUnit: null,
  totalMinutes: null,
  ingredients: [],
  steps: [],
  removedLines: [],
}

// A recipe without a yield is stored as one batch.
function createYieldFields({ baseYield, yieldUnit }, inputLanguage) {
  if (baseYield === null || (baseYield === 1 && yieldUnit === 'batch')) return { yieldText: '', yieldUnit: 'serving' }
  return { yieldText: formatNumber(baseYield, inputLanguage, 3), yieldUnit: yieldUnit ?? 'serving' }
}

// A longer run of removed lines is part of the page, not of the recipe, and is listed after it.
function clearPagePositions({ removedLines, steps }) {
  const keys = removedLines.map(({ position }) => `${position?.list}:${position?.index}`)
  const edgeKeys = ['ingredients:0', `steps:${steps.length}`]
  const runLengths = {}
  for (const key of keys) runLengths[key] = (runLengths[key] ?? 0) + 1
  const isPageRun = key => runLengths[key] > MAX_RUN_LENGTHS[edgeKeys.includes(key) ? 'edge' : 'inner']
  return removedLines.map((line, index) => (isPageRun(keys[index]) ? { ...line, position: null } : line))
}

function createLists(parsedRecipe, { mode, inputLanguage, createId }) {
  const { ingredients, steps } = parsedRecipe
  const removedLines = clearPagePositions(parsedRecipe)

  function createIngredientRows(ingredient, index) {
    const row = createIngredientRow({ id: createId(), ...ingredient }, inputLanguage)
    const startsGroup = ingredient.group !== (ingredients[index - 1]?.group ?? null)
    return startsGroup ? [createGroupRow({ id: createId(), name: ingredient.group ?? '' }), row] : [row]
  }

  // `rowsByIndex` holds the rows of each element of the parser's `list`.
  function completeList(list, rowsByIndex) {
    const lines = removedLines.filter(line => line.position?.list === list)
    const createRemovedRows = index =>
      lines.filter(line => line.position.index === index).map(({ text }) => ({ id: createId(), kind: 'removed', text }))
    const rows = [...rowsByIndex, []].flatMap((elementRows, index) => [...createRemovedRows(index), ...elementRows])
    return mode === 'review' ? rows.map(addSuggestion) : rows
  }

  const createStepRows = step => [createStepRow({ id: createId(), ...step })]
  return {
    ingredientRows: completeList('ingredients', ingredients.map(createIngredientRows)),
    stepRows: completeList('steps', steps.map(createStepRows)),
    removedLines: removedLines.filter(line => line.position === null).map(({ text }) => ({ id: createId(), text })),
  }
}

/**
 * Returns the editor's form state for a parsed recipe. `fields` holds `mode`, `recipeId`, `source`, `chapter`, and the
 * `inputLanguage` in which numbers are shown and typed. With `detectsLanguage`, the draft's `language` follows its text.
 */
export function createDraft(parsedRecipe, { createId, ...fields }) {
  const { language, title, description, attribution, totalMinutes, note, ...otherFields } = parsedRecipe
  const { ingredients, steps, removedLines, ...initial } = otherFields
  return {
    ...fields,
    // The fields that the form lacks, which are saved unchanged.
    initial,
    language,
    hasChanges: false,
    title: title ?? '',
    description: description ?? '',
    attribution: attribution ?? '',
    note: note ?? '',
    ...createYieldFields(parsedRecipe, fields.inputLanguage),
    minutesText: String(totalMinutes ?? ''),
    ...createLists(parsedRecipe, { ...fields, createId }),
    // The unfinished line at the end of each list.
    entryTexts: { ingredientRows: '', stepRows: '' },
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
