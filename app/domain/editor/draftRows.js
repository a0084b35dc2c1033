// A draft has the lists `ingredientRows` and `stepRows`. The `kind` of a row is 'ingredient', 'group', 'step', or
// 'removed' for a line that the parser left out at that position. The list `removedLines` has the lines around the recipe.
import { trimPunctuation } from '../import/ingredientLine/splitNameAndNotes'
import { normalizeLine } from '../import/line/normalizeText'
import { readLine } from '../import/line/readLines'
import { parseIngredientLine } from '../import/parseIngredientLine'
import { PHRASES } from '../import/vocabulary/pageVocabulary'
import { formatQuantityFields } from '../quantity/quantityFields'
import { splitLeadingEmoji } from '../text/emoji'

export const LIST_NAMES = ['ingredientRows', 'stepRows', 'removedLines']

const MAX_ABBREVIATION_WORDS = 6
const MAX_INGREDIENT_WORDS = 6
const MIN_STEP_WORDS = 3

export const isBlank = text => text.trim() === ''

export function createIngredientRow({ id, group, note, ...ingredient }, inputLanguage) {
  return {
    id,
    kind: 'ingredient',
    ...formatQuantityFields(ingredient, inputLanguage),
    name: ingredient.name,
    note: note ?? '',
    initial: ingredient,
  }
}

export function createGroupRow({ id, name }) {
  return { id, kind: 'group', name }
}

export function createStepRow({ id, text, ingredientIds = null, ...fields }) {
  return { id, kind: 'step', text, initial: { ...fields, text, ingredientIds } }
}

/** `text` is in the recipe's `language`, and the row shows its quantity in `inputLanguage`. */
export function createRow(kind, text, { createId, language, inputLanguage }) {
  const id = createId()
  if (kind === 'step') return createStepRow({ id, text })
  if (kind === 'group') return createGroupRow({ id, name: trimPunctuation(normalizeLine(text)) })

  // The parser would remove the emoji as a bullet.
  const [emoji, rest] = splitLeadingEmoji(text)
  const ingredient = parseIngredientLine(rest, language)
  return createIngredientRow({ id, ...ingredient, name: emoji + ingredient.name }, inputLanguage)
}

export function formatRow({ kind, text, amountText, unitText, name, note }) {
  if (kind !== 'ingredient') return (text ?? name).trim()
  return normalizeLine(`${amountText} ${unitText} ${name}${isBlank(note) ? '' : `, ${note}`}`)
}

export function abbreviateRow(row) {
  const words = formatRow(row).split(/\s+/)
  return words.slice(0, MAX_ABBREVIATION_WORDS).join(' ') + (words.length > MAX_ABBREVIATION_WORDS ? '…' : '')
}

export const listAllRows = draft => LIST_NAMES.flatMap(listName => draft[listName])

export const isFilledRow = (row, kind) => row.kind === kind && formatRow(row) !== ''

function isLikelyIngredient({ text }) {
  const { kind, words, endsSentence } = readLine(text)
  return kind === 'ingredient' && !endsSentence && words.length <= MAX_INGREDIENT_WORDS
}

function findLikelyKind(row) {
  if (row.kind !== 'ingredient') return row.kind === 'step' && isLikelyIngredient(row) ? 'ingredient' : null

  // The note after an amount often has a verb: "2 leeks, cut into rings".
  const hasAmount = row.amountText !== ''
  const { kind, text, words } = readLine(hasAmount ? formatRow({ ...row, note: '' }) : formatRow(row))
  if (!hasAmount && kind === 'phrase' && PHRASES.groupLabels.matchesLine(words) && !/[:,] /.test(text)) return 'group'
  return kind === 'instruction' && text.split(' ').length >= MIN_STEP_WORDS ? 'step' : null
}

/** Adds `suggestedKind` to a row whose text, read on its own, is probably of another kind. */
export function addSuggestion(row) {
  const suggestedKind = findLikelyKind(row)
  return suggestedKind ? { ...row, suggestedKind } : row
}
