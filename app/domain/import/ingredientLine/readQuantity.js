import { parseNumberPhrase } from '../../quantity/numberWords'
import { MIN_AMOUNT } from '../../quantity/roundAmount'
import { convertAmount, isConvertible } from '../../quantity/units'
import { findUnit, UNIT_SOURCE } from '../../quantity/unitLookup'
import { foldText } from '../../text/foldText'
import { hasDigit } from '../line/lineShapes'
import { PAGE_VOCABULARY } from '../vocabulary/pageVocabulary'
import { PREFIXES, QUANTITY_PATTERNS, takePrefix } from './quantityPatterns'

const PLAIN_PIECE = { unit: 'piece', factor: 1, unitLabel: null }
const MAX_AMOUNT = 100_000
// "gr." means large in "2 gr. Zwiebeln", and grams in "20 gr. Hefe".
const MAX_SIZED_COUNT = 4
const MAX_PORTION_GRAMS = 280
// What makes a number part of a name: "3,5% Milch", "7up", "5-spice", "10:30".
const NON_AMOUNT_SUFFIX = /^(?: ?[%°]|\p{L}{1,2}(?!\p{L})|['’"”]|-\p{L}|[:/]\d)/u
// "6 oz" or "about 6 to 8 oz", but not "6 oz each" or "2 lb total".
const UNQUALIFIED_SIZE = new RegExp(String.raw`^(?!je |à |total).*[\d¼-¾][ -]?${UNIT_SOURCE}\.?$`, 'i')
const OPENING_BRACKET = /^[([]/
const NOTE_DELIMITERS = /^[([] ?(.*)[)\]]$|^[/|=–-] ?/

function readBareUnit(text, language) {
  const label = takePrefix(text, QUANTITY_PATTERNS[language].literalLabel)
  if (label) return { ...PLAIN_PIECE, unitLabel: label.prefix, notes: [], rest: label.rest }

  const match = takePrefix(text, PREFIXES.unit)
  // The unfolded spelling tells "T" from "t".
  const unit = match && (findUnit(match.prefix, language) ?? findUnit(match.groups.unit, language))
  return unit && { ...unit, notes: [], rest: match.rest }
}

function readUnit(text, amount, language) {
  const modifiers = takePrefix(text, QUANTITY_PATTERNS[language].unitModifiers)
  const modifiedUnit = modifiers && readBareUnit(modifiers.rest, language)
  if (modifiedUnit) return { ...modifiedUnit, notes: [modifiers.prefix] }
  return modifiers && amount <= MAX_SIZED_COUNT ? null : readBareUnit(text, language)
}

// A package size or a second amount: "(14 oz)", "14-ounce", "/3½ oz".
function readMeasurementNote(text, measurementPattern) {
  // The patterns are slow to compile, and few lines have a second number.
  const match = (hasDigit(text) || OPENING_BRACKET.test(text)) && takePrefix(text, measurementPattern)
  return match ? { notes: [match.prefix.replace(NOTE_DELIMITERS, '$1')], rest: match.rest } : { notes: [], rest: text }
}

// American recipes put the size of one piece in parentheses, "4 (6 oz) fillets", and others the total, "4 (600 g) potatoes".
function isPortionSize(sizeText, name, language) {
  const size = readQuantity(sizeText, language)?.quantity
  if (size?.unit === 'oz') return true
  const isSmall = size?.unit === 'lb' || (size?.unit === 'g' && size.amount <= MAX_PORTION_GRAMS)
  return isSmall && QUANTITY_PATTERNS[language].portionCut.test(foldText(name))
}

// One number with its unit. `hasUnit` is false for a plain count.
function readTerm(text, language) {
  const number = takePrefix(text, QUANTITY_PATTERNS[language].number)
  const value = number && parseNumberPhrase(number.groups, language)
  if (value < MIN_AMOUNT || value > MAX_AMOUNT) return null

  const multiplier = takePrefix(number.rest, PREFIXES.multiplier)
  const size = readMeasurementNote(multiplier?.rest ?? number.rest, PREFIXES.size)
  const unit = readUnit(size.rest, value, language)
  if (!unit && !multiplier && NON_AMOUNT_SUFFIX.test(text.slice(number.prefix.length))) return null

  // The size in "2 (6 oz) fillets" must not scale with the count; that of a package never does.
  const countsPieces = value > 1 && (unit?.unit ?? 'piece') === 'piece' && !unit?.measure?.isPackage
  const isPerPiece = note => !OPENING_BRACKET.test(number.rest) || isPortionSize(note, size.rest, language)
  const hasSizePerPiece = countsPieces && size.notes.some(note => UNQUALIFIED_SIZE.test(note) && isPerPiece(note))
  const sizeNotes = hasSizePerPiece ? size.notes.map(PAGE_VOCABULARY[language].formatSizePerPiece) : size.notes
  const term = unit ?? { ...PLAIN_PIECE, notes: [], rest: size.rest }
  return { ...term, value, hasUnit: unit !== null, notes: [...sizeNotes, ...term.notes] }
}

// Returns the value of `term` in the unit of `target`, or null when the two do not convert.
function convertTerm(term, target) {
  if (!term.hasUnit) return term.value * target.factor
  return isConvertible(term, target) ? convertAmount(term.value * term.factor, term.unit, target.unit) : null
}

// Joins `first` with a second term, as a range ("3–4 tomatoes") or a sum ("½ cup plus 2 tbsp", "1 lb 4 oz").
function readSecondTerm(first, language) {
  const rangeSeparator = takePrefix(` ${first.rest}`, PREFIXES.rangeSeparator)
  const separator = rangeSeparator ?? takePrefix(first.rest, QUANTITY_PATTERNS[language].additionWord)
  if (!separator && first.unit !== 'lb') return null

  const second = readTerm(separator?.rest ?? first.rest, language)
  if (!second || (first.hasUnit && !second.hasUnit) || (!separator && second.unit !== 'oz')) return null

  const target = first.hasUnit ? first : second
  const [firstAmount, secondAmount] = [convertTerm(first, target), convertTerm(second, target)]
  if (secondAmount === null) return null

  const combined = { ...target, notes: [...first.notes, ...second.notes], rest: second.rest }
  if (!rangeSeparator) return { ...combined, amount: firstAmount + secondAmount }
  return secondAmount > firstAmount ? { ...combined, amount: firstAmount, maxAmount: secondAmount } : null
}

/**
 * Reads the quantity at the start of `text`. Returns { quantity, hasUnit, notes, rest } or null, where `notes` are the
 * words inside the quantity that it cannot hold ("about", "heaped", "14 oz").
 */
export function readQuantity(text, language) {
  const approximation = takePrefix(text, QUANTITY_PATTERNS[language].approximation)
  const first = readTerm(approximation?.rest ?? text, language)
  if (!first) return null

  const parseResult = readSecondTerm(first, language) ?? first
  const { amount = first.value * first.factor, maxAmount = null, unit, unitLabel, hasUnit } = parseResult
  const qualifier = takePrefix(parseResult.rest, QUANTITY_PATTERNS[language].qualifier)
  const secondAmount = readMeasurementNote(qualifier?.rest ?? parseResult.rest, PREFIXES.secondAmount)
  return {
    quantity: { amount, maxAmount, unit, unitLabel },
    hasUnit,
    notes: [approximation?.prefix, ...parseResult.notes, qualifier?.prefix, ...secondAmount.notes].filter(Boolean),
    rest: secondAmount.rest,
  }
}
