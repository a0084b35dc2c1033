import { findMatches } from '../text/findMatches'
import { isSingular } from '../food/getIngredientName'
import { formatQuantity, inflectUnitName } from '../quantity/formatQuantity'
import { NO_QUANTITY } from '../quantity/quantityFields'
import { getOwnUnitSystem } from '../quantity/units'
import { foldText } from '../text/foldText'
import { PREFIXES, QUANTITY_PATTERNS, takePrefix } from './ingredientLine/quantityPatterns'
import { readQuantity } from './ingredientLine/readQuantity'
import { splitNameAndNotes, trimPunctuation } from './ingredientLine/splitNameAndNotes'
import { hasDigit } from './line/lineShapes'
import { normalizeLine, removeBullets } from './line/normalizeText'

// A longer line is prose. It is kept whole, which also bounds the cost of the searches below.
const MAX_LINE_LENGTH = 400
const MAX_HEAD_WORDS = 6
const WORD_START = /(?:[ (]|(?<!\d):)+(?:[x×] ?(?=\d))?/gi
const OPTIONAL_PLURAL = /(?<=\p{L})(?:\((e?[nsr]?)\)|\/(e?n|er)\b)/giu
const LEADING_NUMBER = /^[^\p{L}(]+|^\p{L}+ /u
const PRICE = String.raw`(?:[$€£₺] ?\d+(?:[.,]\d+)?|\d+(?:[.,]\d+)? ?[€₺])\**`
// Each entry is a pattern and its replacement, for "($1.10)", "*200 g*", "1, 5" and "2-15 oz cans", which is no range.
const REPAIRS = [
  [new RegExp(String.raw` ?\(${PRICE}\)|,? ${PRICE}(?=$|[,)])`, 'g'), ''],
  [/(\*{1,2}|_{1,2})(\S(?:[^*_]*\S)?)\1/g, '$2'],
  [/^(\d,) (?=(?:5|25|75) )/, '$1'],
  [/^(\d) ?[-–] ?(?=\d[\d.]*[ -]?(?:oz|ounces?)\.? (?:can|jar|box|bag|pack|pkg))/i, '$1 '],
]

// Also gives "8-ounce package" its implied count.
function repairLine(line) {
  const plainLine = REPAIRS.reduce((text, [pattern, replacement]) => text.replace(pattern, replacement), line)
  const size = takePrefix(plainLine, PREFIXES.hyphenatedSize)
  return size ? `1 (${trimPunctuation(size.prefix)}) ${size.rest}` : plainLine
}

// Shared text has milliliters that the app added: "2 su bardağı (≈ 400 ml)", or "1 çay kaşığı (5 ml)" for a tsp.
function removeDisplayedVolume(parseResult, language) {
  const { quantity, notes } = parseResult
  if (notes.length === 0) return parseResult

  const options = { ratio: 1, unitSystem: getOwnUnitSystem(quantity.unit), language }
  const isDisplayed = candidate =>
    inflectUnitName(candidate, language) === inflectUnitName(quantity, language) &&
    formatQuantity(candidate, options).endsWith(`(${notes.at(-1).toLowerCase()})`)
  const displayedQuantity = [quantity, { ...quantity, unit: 'tsp', unitLabel: null }].find(isDisplayed)
  return displayedQuantity ? { ...parseResult, quantity: displayedQuantity, notes: notes.slice(0, -1) } : parseResult
}

// "200 g flour"
function readLeadingAmount(line, language) {
  const parseResult = readQuantity(line, language)
  if (!parseResult) return null

  const { quantity, notes, rest } = removeDisplayedVolume(parseResult, language)
  const description = takePrefix(rest, QUANTITY_PATTERNS[language].connectors)?.rest ?? rest
  if (!quantity.unitLabel || /^[^,;]/.test(description)) return { quantity, notes, description }

  // No name follows the measure in "4 cloves", so the measure is the food.
  return { quantity: { ...quantity, unitLabel: null }, notes: [], description: line.replace(LEADING_NUMBER, '') }
}

// "milk 1 l", "Mehl: 500 g", "onion 2"
function readTrailingAmount(line, language) {
  for (const { 0: separator, index } of findMatches(line, WORD_START).slice(0, MAX_HEAD_WORDS)) {
    const [head, tail] = [line.slice(0, index), line.slice(index + separator.length)]
    const isAmount = (hasDigit(tail) || separator === ': ') && !QUANTITY_PATTERNS[language].nameEnd.test(foldText(head))
    const parseResult = isAmount && readQuantity(tail, language)
    if (parseResult && (parseResult.hasUnit ? /^(?:$|[,;)(])/.test(parseResult.rest) : parseResult.rest === ''))
      return { ...parseResult, description: trimPunctuation(head) + parseResult.rest.replace(/^\)/, '') }
  }
  return null
}

// "zest of 2 limes", "Saft einer Zitrone", "Topping: 50 g almonds"
function readIntroducedAmount(line, language) {
  const match = takePrefix(line, QUANTITY_PATTERNS[language].introduction)
  const parseResult = match && readLeadingAmount(match.rest.slice(match.groups.connector?.length).trim(), language)
  return parseResult?.description ? { ...parseResult, notes: [match.prefix, ...parseResult.notes] } : null
}

/**
 * Parses one ingredient into { amount, maxAmount, unit, unitLabel, name, note, sourceLine }. Words that are neither
 * the quantity nor the name go to `note`. `textLanguage` is null when it is unknown.
 */
export function parseIngredientLine(line, textLanguage) {
  const language = textLanguage ?? 'en'
  const sourceLine = removeBullets(normalizeLine(line))
  const unparsedIngredient = { ...NO_QUANTITY, name: sourceLine, note: null, sourceLine }
  if (sourceLine.length > MAX_LINE_LENGTH) return unparsedIngredient

  const repairedLine = repairLine(sourceLine)
  const parseResult =
    readLeadingAmount(repairedLine, language) ??
    readTrailingAmount(repairedLine, language) ??
    readIntroducedAmount(repairedLine, language)
  const { quantity = NO_QUANTITY, notes = [], description = repairedLine } = parseResult ?? {}
  // "1 Ei(er)" is "Ei" and "2 Ei(er)" is "Eier".
  const inflectedText = description.replace(OPTIONAL_PLURAL, isSingular(quantity) ? '' : '$1$2')
  const parts = splitNameAndNotes(inflectedText, { language, hasAmount: parseResult !== null })
  if (!parts.name) return unparsedIngredient

  const note = [...notes, ...parts.notes].map(trimPunctuation).filter(Boolean).join(', ')
  return { ...quantity, name: parts.name, note: note || null, sourceLine }
}
