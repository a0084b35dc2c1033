import { formatNumber } from './formatNumber'
import { parseNumber } from './parseNumber'
import {
  EPSILON,
  FRACTION_DIGITS_BY_UNIT,
  isMultipleOf,
  PINCH_TEASPOONS,
  roundToDigits,
  roundToStep,
} from './roundAmount'
import { convertAmount } from './units'

const MAX_FRACTION_DIGITS = 3
// Wide enough for a third that was typed as 0.33.
const FRACTION_TOLERANCE = 0.004
const FRACTIONS = [...'½⅓⅔¼¾⅙⅚⅛⅜⅝⅞'].map(glyph => ({ glyph, value: parseNumber(glyph, 'en') }))

function formatFraction(amount, language) {
  if (amount === PINCH_TEASPOONS) return '1/16'
  const whole = Math.floor(amount)
  const fraction = FRACTIONS.find(({ value }) => Math.abs(whole + value - amount) < FRACTION_TOLERANCE)
  if (!fraction) return null
  return whole === 0 ? fraction.glyph : `${formatNumber(whole, language, 0)}${fraction.glyph}`
}

function isShortDecimal(amount) {
  return Math.abs(roundToDigits(amount, MAX_FRACTION_DIGITS) - amount) < EPSILON
}

/** Returns a `quantity` that lies between two cup measures as [cups, spoons], or null if that is not exact. */
export function splitCups({ amount, maxAmount, unit }) {
  const cupSteps = [1 / 4, 1 / 3]
  if (unit !== 'cup' || maxAmount || amount < 1 / 4 || cupSteps.some(step => isMultipleOf(amount, step))) return null

  const cupMeasures = cupSteps.map(step => Math.floor(amount / step) * step).sort((first, second) => second - first)
  for (const [spoonUnit, spoonStep] of Object.entries({ tbsp: 1 / 2, tsp: 1 })) {
    for (const cups of cupMeasures.filter(Boolean)) {
      const spoons = convertAmount(amount - cups, 'cup', spoonUnit)
      if (!isMultipleOf(spoons, spoonStep)) continue
      return [
        { amount: cups, unit },
        { amount: roundToStep(spoons, spoonStep), unit: spoonUnit },
      ]
    }
  }
  return null
}

/** Returns whether `quantity` can be printed without loss. */
export function hasExactNotation(quantity) {
  const { amount } = quantity
  return isShortDecimal(amount) || formatFraction(amount, 'en') !== null || splitCups(quantity) !== null
}

/** Prints `amount` in the notation of `unit`, as a decimal or a fraction, without the unit's rounding. */
export function formatAmount(amount, unit, language) {
  const isDecimal = unit in FRACTION_DIGITS_BY_UNIT && isShortDecimal(amount)
  const fractionText = isDecimal ? null : formatFraction(amount, language)
  return fractionText ?? formatNumber(amount, language, MAX_FRACTION_DIGITS)
}
