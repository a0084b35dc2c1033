import { MAX_TOTAL_MINUTES, parseMinutes } from '../import/metadata/parseTimes'
import { parseNumber } from '../quantity/parseNumber'
import { parseQuantityFields } from '../quantity/quantityFields'
import { MIN_YIELD } from '../quantity/ratio'
import { isBlank, isFilledRow } from './draftRows'

const MAX_YIELD = 10_000

const isFilledIngredientRow = row => isFilledRow(row, 'ingredient')
const isFilledStepRow = row => isFilledRow(row, 'step')

function parseYield({ yieldText, inputLanguage }) {
  const baseYield = parseNumber(yieldText, inputLanguage)
  return baseYield >= MIN_YIELD && baseYield <= MAX_YIELD ? baseYield : null
}

function parseTotalMinutes({ minutesText, inputLanguage }) {
  const minutes = Math.round(parseNumber(minutesText, inputLanguage) ?? parseMinutes(minutesText))
  return minutes > 0 && minutes <= MAX_TOTAL_MINUTES ? minutes : null
}

/** Returns an error code per invalid field. A field of an ingredient row has the key `${row.id}.${fieldName}`. */
export function findDraftErrors(draft) {
  const errors = {}
  if (isBlank(draft.title)) errors.title = 'titleRequired'
  if (!isBlank(draft.yieldText) && parseYield(draft) === null) errors.yieldText = 'invalidYield'
  if (!isBlank(draft.minutesText) && parseTotalMinutes(draft) === null) errors.minutesText = 'invalidMinutes'
  for (const row of draft.ingredientRows.filter(isFilledIngredientRow)) {
    if (parseQuantityFields(row, row.initial, draft.inputLanguage) === null) {
      errors[`${row.id}.amountText`] = 'invalidAmount'
    }
    if (isBlank(row.name)) errors[`${row.id}.name`] = 'nameRequired'
  }
  if (!draft.stepRows.some(isFilledStepRow) && isBlank(draft.entryTexts.stepRows)) errors.stepRows = 'stepRequired'
  return errors
}

const isRenamed = row => row.name.trim() !== row.initial.name
// Only saving gives an ingredient its aisle.
const isStored = row => 'aisle' in row.initial

function readIngredients({ ingredientRows, inputLanguage }) {
  let group = null
  return ingredientRows.flatMap(row => {
    if (row.kind === 'group') group = row.name.trim() || null
    if (!isFilledIngredientRow(row)) return []
    return {
      ...row.initial,
      ...parseQuantityFields(row, row.initial, inputLanguage),
      ...(isRenamed(row) && { foodId: null, aisle: 'other' }),
      id: row.id,
      name: row.name.trim(),
      note: row.note.trim() || null,
      group,
    }
  })
}

// A step keeps its other fields while its text is unchanged; its links, only if no ingredient was added or renamed.
function readSteps({ ingredientRows, stepRows }) {
  const filledRows = ingredientRows.filter(isFilledIngredientRow)
  const hasNewName = filledRows.some(row => isRenamed(row) || !isStored(row))
  return stepRows.filter(isFilledStepRow).map(({ id, text, initial }) => {
    const linkedIds = hasNewName || text !== initial.text ? null : initial.ingredientIds
    const ingredientIds = linkedIds && linkedIds.filter(linkedId => filledRows.some(row => row.id === linkedId))
    return { ...(text === initial.text && initial), id, text: text.trim(), ingredientIds }
  })
}

/** Returns a valid draft in the parser's shape. Blank rows are dropped. */
export function readDraft(draft) {
  return {
    ...draft.initial,
    language: draft.language,
    title: draft.title.trim(),
    description: draft.description.trim() || null,
    attribution: draft.attribution.trim() || null,
    baseYield: parseYield(draft),
    yieldUnit: draft.yieldUnit,
    totalMinutes: parseTotalMinutes(draft),
    ingredients: readIngredients(draft),
    steps: readSteps(draft),
  }
}
