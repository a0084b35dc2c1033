import { findDurations } from '../duration/findDurations'
import { parseNumber } from '../quantity/parseNumber'
import { parseQuantityFields } from '../quantity/quantityFields'

const MAX_YIELD = 10_000
const MAX_TOTAL_MINUTES = 365 * 24 * 60

const isBlank = text => text.trim() === ''

export function isFilledIngredientRow(row) {
  return row.kind === 'ingredient' && ![row.amountText, row.unitText, row.name, row.note].every(isBlank)
}

function parseYield({ yieldText, language }) {
  const baseYield = parseNumber(yieldText, language)
  return baseYield > 0 && baseYield <= MAX_YIELD ? baseYield : null
}

function parseTotalMinutes({ minutesText, language }) {
  const minutes = Math.round(parseNumber(minutesText, language) ?? findDurations(minutesText)[0]?.seconds / 60)
  return minutes > 0 && minutes <= MAX_TOTAL_MINUTES ? minutes : null
}

/** Returns an error code per invalid field. A field of an ingredient row has the key `${row.id}.${fieldName}`. */
export function findDraftErrors(draft) {
  const errors = {}
  if (isBlank(draft.title)) errors.title = 'titleRequired'
  if (!isBlank(draft.yieldText) && parseYield(draft) === null) errors.yieldText = 'invalidYield'
  if (!isBlank(draft.minutesText) && parseTotalMinutes(draft) === null) errors.minutesText = 'invalidMinutes'
  for (const row of draft.ingredientRows.filter(isFilledIngredientRow)) {
    if (parseQuantityFields(row, row.initial, draft.language) === null) errors[`${row.id}.amountText`] = 'invalidAmount'
    if (isBlank(row.name)) errors[`${row.id}.name`] = 'nameRequired'
  }
  if (draft.stepRows.every(row => isBlank(row.text))) errors.stepRows = 'stepRequired'
  return errors
}

const isRenamed = row => row.name.trim() !== row.initial.name

function readIngredients({ ingredientRows, language }) {
  let group = null
  return ingredientRows.flatMap(row => {
    if (row.kind === 'group') group = row.name.trim() || null
    if (!isFilledIngredientRow(row)) return []
    return {
      ...row.initial,
      ...parseQuantityFields(row, row.initial, language),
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
  const hasNewName = filledRows.some(isRenamed)
  return stepRows
    .filter(row => !isBlank(row.text))
    .map(({ id, text, initial }) => {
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
    baseYield: parseYield(draft),
    yieldUnit: draft.yieldUnit,
    totalMinutes: parseTotalMinutes(draft),
    ingredients: readIngredients(draft),
    steps: readSteps(draft),
  }
}
