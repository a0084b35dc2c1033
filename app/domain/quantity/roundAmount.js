import { findMeasure } from './unitLookup'

/** The tolerance for floating-point error in comparisons and at rounding ties: 50 × 1.15 is 57.49999999999999. */
export const EPSILON = 1e-9
export const PINCH_TEASPOONS = 1 / 16
/** The units that are written with decimals, and their number of fraction digits. Other units use fractions. */
export const FRACTION_DIGITS_BY_UNIT = { g: 0, ml: 0, oz: 1, fl_oz: 1, kg: 2, l: 2 }

const STEPS_BY_ROUNDING_CLASS = { spoon: [1 / 4, 1 / 8], piece: [1 / 2, 1 / 4, 1 / 8] }
const FINEST_STEP = 1 / 8
const MIN_FRACTION_AMOUNT = (FINEST_STEP + PINCH_TEASPOONS) / 2
const HALF_TABLESPOON_CUPS = 1 / 32
export const MIN_AMOUNT = 0.001
export const MAX_AMOUNT = 1_000_000
export const MAX_ROUNDING_ERROR = 0.05

export function roundToStep(value, step) {
  return Math.round(value / step + EPSILON) * step
}

export function roundToDigits(value, fractionDigits) {
  const scale = 10 ** fractionDigits
  return roundToStep(value * scale, 1) / scale
}

function roundToSignificantDigit(amount) {
  return Math.max(MIN_AMOUNT, Number(amount.toPrecision(1)))
}

function roundDecimal(amount, fractionDigits) {
  return amount < 10 ** -fractionDigits ? roundToSignificantDigit(amount) : roundToDigits(amount, fractionDigits)
}

export function isWithinError(roundedAmount, amount, maxError = MAX_ROUNDING_ERROR) {
  return Math.abs(roundedAmount - amount) <= amount * maxError + EPSILON
}

export function isMultipleOf(value, step) {
  return Math.abs(roundToStep(value, step) - value) < EPSILON
}

/** Rounds to what a set of measuring cups holds: quarters and thirds. */
export function roundToCupMeasure(amount) {
  const quarters = roundToStep(amount, 1 / 4)
  const thirds = roundToStep(amount, 1 / 3)
  return Math.abs(thirds - amount) < Math.abs(quarters - amount) ? thirds : quarters
}

function roundCups(amount) {
  const cupMeasure = roundToCupMeasure(amount)
  return isWithinError(cupMeasure, amount) ? cupMeasure : roundToStep(amount, HALF_TABLESPOON_CUPS)
}

function roundFraction(amount, roundingClass) {
  if (amount < MIN_FRACTION_AMOUNT) return roundToSignificantDigit(amount)
  return roundToStep(amount, STEPS_BY_ROUNDING_CLASS[roundingClass].find(step => step <= amount) ?? FINEST_STEP)
}

/** Rounds `amount` to the step of its unit. Below one step the step gets finer, except for cups, which become spoons. */
export function roundAmount(amount, unit, unitLabel) {
  if (amount === 0) return 0
  if (unit in FRACTION_DIGITS_BY_UNIT) return roundDecimal(amount, FRACTION_DIGITS_BY_UNIT[unit])
  if (unit === 'cup') return roundCups(amount)
  if (unit === 'piece') return roundFraction(amount, findMeasure(unitLabel)?.roundingClass ?? 'piece')
  return unit === 'tsp' && amount < MIN_FRACTION_AMOUNT ? PINCH_TEASPOONS : roundFraction(amount, 'spoon')
}
