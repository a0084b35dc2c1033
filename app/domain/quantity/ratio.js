import { NUMBER_SEPARATORS } from './parseNumber'
import { EPSILON, roundToDigits, roundToStep } from './roundAmount'

export const DIAL_MIN_RATIO = 0.25
export const DIAL_MAX_RATIO = 4
export const DIAL_STEP = 0.05
/** A ratio from "I have …" or from the yield stepper can lie outside the dial's range, within these limits. */
const MIN_RATIO = 0.05
const MAX_RATIO = 20

export const MIN_YIELD = 0.1

function getNextInteger(value, direction) {
  return direction > 0 ? Math.floor(value + EPSILON) + 1 : Math.ceil(value - EPSILON) - 1
}

export function isRatioInRange(ratio) {
  return ratio >= MIN_RATIO - EPSILON && ratio <= MAX_RATIO + EPSILON
}

export function snapRatioToDial(ratio) {
  const clampedRatio = Math.min(DIAL_MAX_RATIO, Math.max(DIAL_MIN_RATIO, ratio))
  return roundToDigits(roundToStep(clampedRatio, DIAL_STEP), 2)
}

/** Returns the next dial stop above (`direction` +1) or below (-1) `ratio`, or `ratio` when there is none. */
export function stepDialRatio(ratio, direction) {
  const nextRatio = snapRatioToDial(getNextInteger(ratio / DIAL_STEP, direction) * DIAL_STEP)
  return direction > 0 ? Math.max(ratio, nextRatio) : Math.min(ratio, nextRatio)
}

export function formatRatio(ratio, language) {
  return roundToDigits(ratio, 2).toFixed(2).replace('.', NUMBER_SEPARATORS[language].decimal)
}

export function scaleYield(baseYield, ratio) {
  return Math.max(MIN_YIELD, roundToDigits(baseYield * ratio, 1))
}

/** Returns the ratio of the next whole yield above (`direction` +1) or below (-1) the displayed one, or null. */
export function stepYieldRatio(baseYield, ratio, direction) {
  const nextRatio = getNextInteger(scaleYield(baseYield, ratio), direction) / baseYield
  return isRatioInRange(nextRatio) ? nextRatio : null
}
