import { EPSILON, roundAmount } from './roundAmount'
import { convertAmount, UNIT_DEFINITIONS } from './units'

const MAX_ROUNDING_ERROR = 0.05
const MIN_GRAMS_AS_OUNCES = 7
const MIN_TABLESPOONS = 1 / 4
const METRIC_UNITS = { weight: { smallUnit: 'g', largeUnit: 'kg' }, volume: { smallUnit: 'ml', largeUnit: 'l' } }

function isAtLeast({ amount, unit }, minAmount, targetUnit) {
  return convertAmount(amount, unit, targetUnit) + EPSILON >= minAmount
}

function isRoundingAccurate({ amount, maxAmount, unit }, targetUnit) {
  return [amount, maxAmount].every(bound => {
    const exactAmount = convertAmount(bound, unit, targetUnit)
    return Math.abs(roundAmount(exactAmount, targetUnit) - exactAmount) <= exactAmount * MAX_ROUNDING_ERROR + EPSILON
  })
}

function chooseMetricUnit(quantity) {
  const { unit } = quantity
  if (unit === 'tbsp') return isAtLeast(quantity, MIN_TABLESPOONS, 'tbsp') ? 'tbsp' : 'tsp'

  const { smallUnit, largeUnit } = METRIC_UNITS[UNIT_DEFINITIONS[unit].dimension]
  if (unit === 'tsp' || unit === smallUnit) return unit
  const isLarge = unit === largeUnit ? isRoundingAccurate(quantity, largeUnit) : isAtLeast(quantity, 1, largeUnit)
  return isLarge ? largeUnit : smallUnit
}

function chooseImperialWeightUnit(quantity) {
  if (isAtLeast(quantity, 1, 'lb')) return 'lb'
  return isAtLeast(quantity, MIN_GRAMS_AS_OUNCES, 'g') ? 'oz' : 'g'
}

function chooseImperialVolumeUnit(quantity) {
  if (quantity.unit === 'fl_oz') return 'fl_oz'
  if (isRoundingAccurate(quantity, 'cup')) return 'cup'

  // Spoon sets have no ¼ tbsp, so ¾ tsp must not become one.
  const minTablespoons = quantity.unit === 'tbsp' ? MIN_TABLESPOONS : 1 - MAX_ROUNDING_ERROR
  return isAtLeast(quantity, minTablespoons, 'tbsp') && isRoundingAccurate(quantity, 'tbsp') ? 'tbsp' : 'tsp'
}

/** Returns the unit in which the scaled, unrounded `quantity` is shown in `unitSystem`. */
export function chooseDisplayUnit(quantity, unitSystem) {
  const { dimension } = UNIT_DEFINITIONS[quantity.unit]
  if (dimension === 'count') return quantity.unit
  if (unitSystem === 'metric') return chooseMetricUnit(quantity)
  return dimension === 'weight' ? chooseImperialWeightUnit(quantity) : chooseImperialVolumeUnit(quantity)
}
