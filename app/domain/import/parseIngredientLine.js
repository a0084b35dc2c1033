import { findMatches } from '../text/findMatches'
import { isSingular } from '../food/getIngredientName'
import { formatQuantity, inflectUnitName } from '../quantity/formatQuantity'
import { NO_QUANTITY } from '../quantity/quantityFields'
import { getOwnUnitSystem } from '../quantity/units'
import { foldText } from '../text/foldText'
import { splitUnicodeWords } from '../text/splitText'
import { HYPHENATED_SIZE_PREFIX, takePrefix } from './ingredientLine/quantityPatterns'
import { readQuantity } from './ingredientLine/readQuantity'
import { splitNameAndNotes, trimPunctuation } from './ingredientLine/splitNameAndNotes'
import { hasDigit } from './line/lineShapes'
import { normalizeLine, removeBullets } from './line/normalizeText'
import { INGREDIENT_VOCABULARY } from './vocabulary/ingredientVocabulary'
import { PHRASES } from './vocabulary/pageVocabulary'

// A longer line is prose. It is kept whole, which also bounds the cost of the searches below.
const MAX_LINE_LENGTH = 400
const MAX_HEAD_LENGTH = 80
const MAX_HEAD_WORDS = 6
const WORD_START = /[ :(]+(?:[x×] ?(?=\d))?/gi
const OPTIONAL_PLURAL = /(?<=\p{L})(?:\((e?[nsr]?)\)|\/(e?n|er)\b)/giu
const AMOUNT_SEPARATOR = /(?: [x×]|[ :(,–—-])+$/i
const OPEN_REMARK = /\([^()]+$/
const LEADING_NUMBER = /^[^\p{L}(]+|^\p{L}+ /u
const MISSING_NAME = /^(?:$|[,;])/
const END_OF_AMOUNT = /^(?:$|[,;)(])/
const EMPHASIS = /(\*{1,2}|_{1,2})(\S(?:[^*_]*\S)?)\1/g
const SPACED_DECIMAL = /^(\d,) (?=(?:5|25|75) )/
// "2-15 oz cans" is no range.
const DASH_BEFORE_PACKAGE_SIZE = /^(\d) ?[-–] ?(?=\d[\d.]*[ -]?(?:oz|ounces?)\.? (?:can|jar|box|bag|pack|pkg))/i
const PRICE_SOURCE = String.raw`(?:[$€£₺] ?\d+(?:[.,]\d+)?|\d+(?:[.,]\d+)? ?[€₺])\**`
const PRICE = new RegExp(String.raw` ?\(${PRICE_SOURCE}\)|,? ${PRICE_SOURCE}(?=$|[,)])`, 'g')

/** Removes emphasis marks and prices, joins "1, 5", and gives "8-ounce package" its implied count. */
function repairLine(line) {
  const plainLine = line
    .replace(PRICE, '')
    .replace(EMPHASIS, '$2')
    .replace(SPACED_DECIMAL, '$1')
    .replace(DASH_BEFORE_PACKAGE_SIZE, '$1 ')
  const size = takePrefix(plainLine, HYPHENATED_SIZE_PREFIX)
  return size ? `1 (${trimPunctuation(size.prefix)}) ${size.rest}` : plainLine
}

function includesWord(phrases, word) {
  return phrases.some(phrase => foldText(phrase) === word)
}

function removeLeadingConnectors(text, { connectors }) {
  const words = text.split(' ')
  const nameIndex = words.findIndex(word => !includesWord(connectors, foldText(word)))
  return words.slice(Math.max(nameIndex, 0)).join(' ')
}

// Shared text has milliliters that the app added: "2 su bardağı (≈ 400 ml)", or "1 çay kaşığı (5 ml)" for a tsp.
function removeDisplayedVolume(parseResult, language) {
  const { quantity, notes } = parseResult
  if (notes.length === 0) return parseResult

  const options = { ratio: 1, unitSystem: getOwnUnitSystem(quantity.unit), language }
  const displayedQuantity = [quantity, { ...quantity, unit: 'tsp', unitLabel: null }].find(
    candidate =>
      inflectUnitName(candidate, language) === inflectUnitName(quantity, language) &&
      formatQuantity(candidate, options).endsWith(`(${notes.at(-1).toLowerCase()})`),
  )
  return displayedQuantity ? { ...parseResult, quantity: displayedQuantity, notes: notes.slice(0, -1) } : parseResult
}

// "200 g flour"
function readLeadingAmount(line, language) {
  const parseResult = readQuantity(line, language)
  if (!parseResult) return null

  const { quantity, notes, rest } = removeDisplayedVolume(parseResult, language)
  const description = removeLeadingConnectors(rest, INGREDIENT_VOCABULARY[language])
  if (!quantity.unitLabel || !MISSING_NAME.test(description)) return { quantity, notes, description }

  // No name follows the measure in "4 cloves", so the measure is the food.
  return { quantity: { ...quantity, unitLabel: null }, notes: [], description: line.replace(LEADING_NUMBER, '') }
}

// "milk 1 l", "Mehl: 500 g", "onion 2"
function readTrailingAmount({ head, lastWord, tail }, language) {
  if (!(hasDigit(tail) || head.endsWith(': ')) || OPEN_REMARK.test(head)) return null

  const parseResult = readQuantity(tail, language)
  if (!parseResult) return null

  const isComplete = parseResult.hasUnit
    ? END_OF_AMOUNT.test(parseResult.rest)
    : parseResult.rest === '' && !hasDigit(lastWord)
  const description = head.replace(AMOUNT_SEPARATOR, '') + parseResult.rest.replace(/^\)/, '')
  return isComplete ? { ...parseResult, description } : null
}

// "zest of 2 limes", "Saft einer Zitrone", "Topping: 50 g almonds"
function readIntroducedAmount({ head, lastWord, tail }, language) {
  const { connectors, partNames } = INGREDIENT_VOCABULARY[language]
  const hasConnector = includesWord(connectors, lastWord)
  const namesPart = (hasConnector || includesWord(partNames, lastWord)) && !/[,(]/.test(head)
  const parseResult = (namesPart || (head.endsWith(': ') && hasDigit(tail))) && readLeadingAmount(tail, language)
  if (!parseResult) return null

  const introduction = hasConnector ? head.trimEnd().slice(0, -lastWord.length) : head
  return { ...parseResult, notes: [introduction, ...parseResult.notes] }
}

function findLaterAmount(line, language) {
  for (const match of findMatches(line.slice(0, MAX_HEAD_LENGTH), WORD_START).slice(0, MAX_HEAD_WORDS)) {
    const head = line.slice(0, match.index + match[0].length)
    const lastWord = splitUnicodeWords(head).at(-1)
    if (!lastWord || includesWord(INGREDIENT_VOCABULARY[language].identifierWords, lastWord)) continue

    const parts = { head, lastWord, tail: line.slice(head.length) }
    const parseResult = readTrailingAmount(parts, language) ?? readIntroducedAmount(parts, language)
    if (parseResult) return parseResult
  }
  return null
}

// "1 Ei(er)" is "Ei" and "2 Ei(er)" is "Eier".
function resolveOptionalPlurals(text, quantity) {
  return text.replace(OPTIONAL_PLURAL, isSingular(quantity) ? '' : '$1$2')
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
  const parseResult = readLeadingAmount(repairedLine, language) ?? findLaterAmount(repairedLine, language)
  const { quantity, notes, description } = parseResult ?? {
    quantity: NO_QUANTITY,
    notes: [],
    description: repairedLine,
  }
  const parts = splitNameAndNotes(resolveOptionalPlurals(description, quantity), {
    language,
    hasAmount: parseResult !== null,
  })
  // "A ingredients" and "5 ingredients" are labels.
  if (!parts.name || PHRASES.ingredientHeadings.matchesWhole([foldText(parts.name)])) return unparsedIngredient

  const note = [...notes, ...parts.notes].map(trimPunctuation).filter(Boolean).join(', ')
  return { ...quantity, name: parts.name, note: note || null, sourceLine }
}
