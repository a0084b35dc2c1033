import { hasExactNotation } from './formatAmount'
import { EPSILON, isWithinError, MAX_ROUNDING_ERROR, roundAmount, roundToCupMeasure } from './roundAmount'
import { convertAmount, UNIT_DEFINITIONS } from './units'

const MAX_POUND_ERROR = 0.03
const MIN_TABLESPOONS = 1 / 4
const MAX_IMPERIAL_TABLESPOONS = 8
const METRIC_UNITS = { weight: { smallUnit: 'g', largeUnit: 'kg' }, volume: { smallUnit: 'ml', largeUnit: 'l' } }

function convertBounds({ amount, maxAmount, unit }, targetUnit) {
  return [amount, maxAmount ?? amount].map(bound => convertAmount(bound, unit, targetUnit))
}

function isAtLeast({ amount, unit }, minAmount, targetUnit) {
  return convertAmount(amount, unit, targetUnit) + EPSILON >= minAmount
}

function fitsImperialSpoons(quantity) {
  return convertBounds(quantity, 'tbsp').every(bound => bound <= MAX_IMPERIAL_TABLESPOONS + EPSILON)
}

function isRoundingAccurate(quantity, targetUnit, maxError) {
  return convertBounds(quantity, targetUnit).every(bound =>
    isWithinError(roundAmount(bound, targetUnit), bound, maxError),
  )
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
  if (isAtLeast(quantity, 1, 'lb') && isRoundingAccurate(quantity, 'lb', MAX_POUND_ERROR)) return 'lb'
  return isAtLeast(quantity, 1, 'oz') || UNIT_DEFINITIONS[quantity.unit].system === 'imperial' ? 'oz' : 'g'
}

function chooseImperialVolumeUnit(quantity) {
  const { amount, maxAmount, unit } = quantity
  if (unit === 'fl_oz') return 'fl_oz'
  if (convertBounds(quantity, 'cup').every(cups => isWithinError(roundToCupMeasure(cups), cups))) return 'cup'
  if (!fitsImperialSpoons(quantity)) {
    // Cups are then printed with spoons, "½ cup + 1 tbsp", which is unreadable in a range.
    return UNIT_DEFINITIONS[unit].system === 'metric' || maxAmount > amount ? 'fl_oz' : 'cup'
  }

  // Spoon sets have no ¼ tbsp, so ¾ tsp must not become one.
  const minTablespoons = unit === 'tbsp' ? MIN_TABLESPOONS : 1 - MAX_ROUNDING_ERROR
  return isAtLeast(quantity, minTablespoons, 'tbsp') && isRoundingAccurate(quantity, 'tbsp') ? 'tbsp' : 'tsp'
}

function chooseDisplayUnit(quantity, unitSystem) {
  const { dimension } = UNIT_DEFINITIONS[quantity.unit]
  if (dimension === 'count') return quantity.unit
  if (unitSystem === 'metric') return chooseMetricUnit(quantity)
  return dimension === 'weight' ? chooseImperialWeightUnit(quantity) : chooseImperialVolumeUnit(quantity)
}

function isInUnitSystem(quantity, unitSystem) {
  const { system, dimension } = UNIT_DEFINITIONS[quantity.unit]
  if (system) return system === unitSystem
  return unitSystem === 'metric' || dimension === 'count' || fitsImperialSpoons(quantity)
}

/**
 * Returns `quantity` scaled by `ratio`, converted to `unitSystem` and rounded. At ratio 1 an amount that keeps its unit
 * is returned as written, unless `isComputed` marks it as the result of a calculation.
 */
export function getDisplayQuantity(quantity, { ratio, unitSystem, isComputed = false }) {
  const { amount, maxAmount = null, unit, unitLabel = null } = quantity
  const writtenQuantity = { amount, maxAmount, unit, unitLabel }
  if (amount === null) return writtenQuantity

  const isWrittenAmount = Math.abs(ratio - 1) < EPSILON && !isComputed && hasExactNotation(writtenQuantity)
  if (isWrittenAmount && isInUnitSystem(writtenQuantity, unitSystem)) return writtenQuantity

  const scaledQuantity = { amount: amount * ratio, maxAmount: (maxAmount ?? amount) * ratio, unit }
  const displayUnit = chooseDisplayUnit(scaledQuantity, unitSystem)
  if (isWrittenAmount && displayUnit === unit) return writtenQuantity

  const [lowerBound, upperBound] = convertBounds(scaledQuantity, displayUnit).map(bound =>
    roundAmount(bound, displayUnit, unitLabel),
  )
  return { amount: lowerBound, maxAmount: upperBound > lowerBound ? upperBound : null, unit: displayUnit, unitLabel }
}
