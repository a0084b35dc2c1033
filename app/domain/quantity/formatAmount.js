import { formatNumber } from './formatNumber'
import { parseNumber } from './parseNumber'
import { EPSILON, FRACTION_DIGITS_BY_UNIT, PINCH_TEASPOONS, roundToDigits } from './roundAmount'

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

/** Returns whether `formatAmount` prints `amount` without loss. */
export function hasExactNotation(amount) {
  return isShortDecimal(amount) || formatFraction(amount, 'en') !== null
}

/** Prints `amount` in the notation of `unit`, as a decimal or a fraction, without the unit's rounding. */
export function formatAmount(amount, unit, language) {
  const isDecimal = unit in FRACTION_DIGITS_BY_UNIT && isShortDecimal(amount)
  const fractionText = isDecimal ? null : formatFraction(amount, language)
  return fractionText ?? formatNumber(amount, language, MAX_FRACTION_DIGITS)
}
