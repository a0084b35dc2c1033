import { formatAmount } from './formatAmount'
import { inflectUnitName } from './formatQuantity'
import { parseNumber } from './parseNumber'
import { MAX_AMOUNT } from './roundAmount'
import { RANGE_SEPARATOR_SOURCE } from './textScanning'
import { findUnit } from './unitLookup'

export const NO_QUANTITY = { amount: null, maxAmount: null, unit: null, unitLabel: null }

const RANGE_SEPARATOR = new RegExp(RANGE_SEPARATOR_SOURCE, 'i')

/** Returns the texts of a form's amount and unit fields. */
export function formatQuantityFields(quantity, language) {
  if (quantity.amount === null) return { amountText: '', unitText: '' }
  const bounds = [quantity.amount, quantity.maxAmount].filter(bound => bound !== null)
  return {
    amountText: bounds.map(bound => formatAmount(bound, quantity.unit, language)).join('–'),
    unitText: inflectUnitName(quantity, language),
  }
}

function parseBounds(amountText, language) {
  // "2-1/2" is one number, so the whole text is tried before it is split into a range.
  const boundTexts = parseNumber(amountText, language) === null ? amountText.split(RANGE_SEPARATOR) : [amountText]
  const bounds = boundTexts.map(boundText => parseNumber(boundText, language))
  const isValid =
    bounds.length <= 2 && bounds.every((bound, index) => bound > (bounds[index - 1] ?? 0) && bound <= MAX_AMOUNT)
  return isValid ? bounds : null
}

function parseUnit(unitText, language) {
  return findUnit(unitText, language) ?? { unit: 'piece', unitLabel: unitText || null }
}

/**
 * Reads a form's fields, or returns null if they are invalid. A field that still shows `initialQuantity` keeps that
 * exact value, because its text can be rounded (⅓) or ambiguous ("çay kaşığı").
 */
export function parseQuantityFields({ amountText, unitText }, initialQuantity, language) {
  if (amountText.trim() === '') return unitText.trim() === '' ? NO_QUANTITY : null

  const initialFields = formatQuantityFields(initialQuantity, language)
  const isAmountUnchanged = amountText === initialFields.amountText
  const isUnitUnchanged = initialQuantity.unit !== null && unitText === initialFields.unitText
  const bounds = isAmountUnchanged
    ? [initialQuantity.amount, initialQuantity.maxAmount]
    : parseBounds(amountText, language)
  if (bounds === null) return null

  const [amount, maxAmount = null] = bounds
  const { unit, unitLabel, factor = 1 } = isUnitUnchanged ? initialQuantity : parseUnit(unitText.trim(), language)
  return { amount: amount * factor, maxAmount: maxAmount && maxAmount * factor, unit, unitLabel }
}
