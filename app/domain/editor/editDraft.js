import { splitInlineLists } from '../import/layout/splitInlineLists'
import { normalizeLine, normalizeText } from '../import/line/normalizeText'
import { readLine } from '../import/line/readLines'
import { detectLanguage } from '../import/metadata/detectLanguage'
import { isGroupLine } from '../import/parseRecipeLists'
import { MAX_IMPORT_LENGTH } from '../import/validateImportText'
import { NUMBER_SEPARATORS } from '../quantity/parseNumber'
import { formatQuantityFields, parseQuantityFields } from '../quantity/quantityFields'
import { excludeRecords, moveElement } from '../records/recordLists'
import { splitLeadingEmoji } from '../text/emoji'
import { addSuggestion, createRow, formatRow, isBlank, LIST_NAMES } from './draftRows'

// "1,000" and "1.000", whose value depends on the language
const AMBIGUOUS_NUMBER = /(?<![\d.,])([1-9]\d{0,2})([.,])(\d{3})(?![.,]?\d)/g

const MAX_ENTERED_LINES = 200

export const isTooLong = text => text.length > MAX_IMPORT_LENGTH || text.split(/\n+/).length > MAX_ENTERED_LINES

const hasNoQuantity = row => row.kind === 'ingredient' && isBlank(row.amountText + row.unitText)

const findRowIndex = (draft, listName, rowId) => draft[listName].findIndex(row => row.id === rowId)

function insertRows(draft, listName, index, rows) {
  return { ...draft, [listName]: draft[listName].toSpliced(index, 0, ...rows) }
}

/** `getRows(row)` returns the row or rows that take the place of the row `rowId`. */
export function replaceRow(draft, listName, rowId, getRows) {
  return { ...draft, [listName]: draft[listName].flatMap(row => (row.id === rowId ? getRows(row) : row)) }
}

export const removeRow = (draft, listName, rowId) => replaceRow(draft, listName, rowId, () => [])

export function moveRow(draft, listName, rowId, offset) {
  const index = findRowIndex(draft, listName, rowId)
  return { ...draft, [listName]: moveElement(draft[listName], index, index + offset) }
}

/** Returns a function that reverts a removal or conversion of one row, and keeps whatever was typed since. */
export function createReversal(previousDraft, changedDraft) {
  function revertList(draft, listName) {
    const rows = excludeRecords(draft[listName], excludeRecords(changedDraft[listName], previousDraft[listName]))
    const [removedRow] = excludeRecords(previousDraft[listName], [...changedDraft[listName], ...rows])
    const index = previousDraft[listName].indexOf(removedRow)
    return { ...draft, [listName]: removedRow ? rows.toSpliced(index, 0, removedRow) : rows }
  }
  const titleFields = previousDraft.title !== changedDraft.title && { title: previousDraft.title }
  return draft => LIST_NAMES.reduce(revertList, { ...draft, ...titleFields })
}

// The words of a typed line are in the recipe's language, but its numbers are in the app's.
function convertTypedNumbers(text, { language, inputLanguage }) {
  const { decimal, group } = NUMBER_SEPARATORS[language]
  const convertNumber = (number, whole, separator, digits) =>
    whole + (separator === NUMBER_SEPARATORS[inputLanguage].decimal ? decimal : group) + digits
  return text.replace(AMBIGUOUS_NUMBER, convertNumber)
}

function readTypedLine(text) {
  const [emoji, rest] = splitLeadingEmoji(text)
  return { ...readLine(rest), emoji }
}

/** The emoji at the start of a single line becomes its `emoji`. In a paste of several lines it is a bullet. */
function splitLines(text) {
  const texts = normalizeText(text).trim().split('\n')
  const readText = texts.length === 1 ? readTypedLine : readLine
  return texts.map(line => readText(line.trim())).filter(line => line.text || line.emoji)
}

const formatLine = ({ emoji = '', text }) => emoji + text

function createIngredientRows(lines, context) {
  // Several lines at once were pasted, so their numbers follow their own language.
  const inputLanguage = (lines.length > 1 && detectLanguage(lines)) || context.inputLanguage
  return splitInlineLists(lines).map((line, index) => {
    const text = formatLine({ ...line, emoji: lines[index]?.emoji })
    return isGroupLine(line)
      ? createRow('group', text, context)
      : createRow('ingredient', convertTypedNumbers(text, { ...context, inputLanguage }), context)
  })
}

/** Returns `draft` in the language of its rows and `newLines`. After a change, rows without an amount are read again. */
function applyDetectedLanguage(draft, newLines) {
  const texts = [...draft.ingredientRows, ...draft.stepRows].map(row => row.initial?.sourceLine ?? formatRow(row))
  const language = detectLanguage([...splitLines(texts.join('\n')), ...newLines])
  if (language === null || language === draft.language) return draft

  const reparseRow = row => createRow('ingredient', formatRow(row), { ...draft, language, createId: () => row.id })
  const ingredientRows = draft.ingredientRows.map(row => (hasNoQuantity(row) ? reparseRow(row) : row))
  return { ...draft, language, ingredientRows }
}

/** Sets the text of a list's entry field. Each line that a line break ends becomes a row, and so does all of a paste. */
export function enterText(previousDraft, listName, text, createId) {
  const hasLineBreak = /[\r\n]/.test(text)
  const lines = hasLineBreak ? splitLines(text) : []
  const draft =
    hasLineBreak && previousDraft.detectsLanguage ? applyDetectedLanguage(previousDraft, lines) : previousDraft
  const context = { ...draft, createId }
  const rows =
    listName === 'stepRows'
      ? lines.map(line => createRow('step', formatLine(line), context))
      : createIngredientRows(lines, context)
  const entryTexts = { ...draft.entryTexts, [listName]: hasLineBreak ? '' : text }
  return insertRows({ ...draft, entryTexts }, listName, draft[listName].length, rows.map(addSuggestion))
}

/** Sets the text of a step. A new line break starts another step; the first line with text keeps the step's id. */
export function enterStepText(draft, rowId, text, createId) {
  return replaceRow(draft, 'stepRows', rowId, ({ suggestedKind, ...row }) => {
    const lines = text.split('\n').map(line => line.trim())
    if (lines.length <= row.text.split('\n').length) return { ...row, text }
    if (isBlank(text)) return { ...row, text: '' }

    const filledLines = lines.filter(Boolean)
    const texts = filledLines.length > 1 ? filledLines : lines[0] === '' ? ['', ...filledLines] : [...filledLines, '']
    const ownIndex = texts.findIndex(Boolean)
    return texts.map((line, index) =>
      index === ownIndex ? { ...row, text: line } : createRow('step', line, { createId }),
    )
  })
}

// Reads a whole line, such as "100 g breadcrumbs", that was typed into the name field.
function parseTypedName(row, context) {
  if (!hasNoQuantity(row) || row.name === row.initial.name) return row

  const parsedRow = createRow('ingredient', convertTypedNumbers(row.name, context), {
    ...context,
    createId: () => row.id,
  })
  const note = [parsedRow.note, row.note.trim()].filter(Boolean).join(', ')
  return parsedRow.amountText === '' ? row : { ...parsedRow, note }
}

/** Adds the blank ingredient `newRowId` after the row, unless the entry field follows it. Removes a blank row. */
export function submitRow(draft, rowId, newRowId) {
  return replaceRow(draft, 'ingredientRows', rowId, row => {
    if (formatRow(row) === '') return []
    const isLast = row === draft.ingredientRows.at(-1)
    return [
      parseTypedName(row, draft),
      ...(isLast ? [] : [createRow('ingredient', '', { ...draft, createId: () => newRowId })]),
    ]
  })
}

/** Treats every unfinished line as if Return had been pressed. */
export function submitPendingText(draft, createId) {
  return Object.keys(draft.entryTexts).reduce(
    (result, listName) => enterText(result, listName, `${draft.entryTexts[listName]}\n`, createId),
    { ...draft, ingredientRows: draft.ingredientRows.map(row => parseTypedName(row, draft)) },
  )
}

/** Returns the text of `row` with its quantity in the recipe's language. */
function getRecipeText(row, { language, inputLanguage }) {
  const quantity = row.kind === 'ingredient' && parseQuantityFields(row, row.initial, inputLanguage)
  if (!quantity) return formatRow(row)

  const { sourceLine } = row.initial
  const sourceRow =
    sourceLine && createRow('ingredient', sourceLine, { language, inputLanguage, createId: () => row.id })
  const isUnedited = sourceRow && formatRow(sourceRow) === formatRow(row)
  return isUnedited ? sourceLine : formatRow({ ...row, ...formatQuantityFields(quantity, language) })
}

// The lines keep the order of the text: ingredients precede steps, and the other removed lines follow them.
function findTargetIndex(draft, { listName, index, targetListName }) {
  const targetRows = draft[targetListName]
  if (listName === targetListName) return index
  return listName === 'ingredientRows' ? targetRows.findLastIndex(row => row.wasIngredient) + 1 : targetRows.length
}

/** A list such as "400 g flour, 4 eggs" gives an ingredient for each item. */
function createConvertedRows(kind, text, context) {
  const lines = kind === 'ingredient' ? splitInlineLists([readLine(text)]) : []
  if (lines.length < 2) return [createRow(kind, text, context)]
  return lines.map(line => addSuggestion(createRow(isGroupLine(line) ? 'group' : kind, line.text, context)))
}

/** Turns a row, or one of the `removedLines`, into the title or into rows of `kind`. */
export function convertRow(draft, listName, rowId, { kind, createId }) {
  const index = findRowIndex(draft, listName, rowId)
  if (index === -1) return draft

  const text = getRecipeText(draft[listName][index], draft)
  const remainingDraft = removeRow(draft, listName, rowId)
  if (kind === 'title') return { ...remainingDraft, title: normalizeLine(text) }

  const targetListName = kind === 'step' ? 'stepRows' : 'ingredientRows'
  const wasIngredient = listName === 'ingredientRows'
  const rows = createConvertedRows(kind, text, { ...draft, createId }).map(row => ({ ...row, wasIngredient }))
  return insertRows(remainingDraft, targetListName, findTargetIndex(draft, { listName, index, targetListName }), rows)
}
