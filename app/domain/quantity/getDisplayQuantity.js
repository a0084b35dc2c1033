import { chooseDisplayUnit } from './chooseDisplayUnit'
import { hasExactNotation } from './formatAmount'
import { EPSILON, roundAmount } from './roundAmount'
import { convertAmount, UNIT_DEFINITIONS } from './units'

/**
 * Returns `quantity` scaled by `ratio`, converted to `unitSystem` and rounded. At ratio 1 an amount that keeps its unit
 * is returned as written, unless `isComputed` marks it as the result of a calculation.
 */
export function getDisplayQuantity(quantity, { ratio, unitSystem, isComputed = false }) {
  const { amount, maxAmount = null, unit, unitLabel = null } = quantity
  const writtenQuantity = { amount, maxAmount, unit, unitLabel }
  if (amount === null) return writtenQuantity

  const isWrittenAmount = Math.abs(ratio - 1) < EPSILON && !isComputed && hasExactNotation(amount)
  const isInUnitSystem = (UNIT_DEFINITIONS[unit].system ?? unitSystem) === unitSystem
  if (isWrittenAmount && isInUnitSystem) return writtenQuantity

  const scaledQuantity = { amount: amount * ratio, maxAmount: (maxAmount ?? amount) * ratio, unit }
  const displayUnit = chooseDisplayUnit(scaledQuantity, unitSystem)
  if (isWrittenAmount && displayUnit === unit) return writtenQuantity

  const [lowerBound, upperBound] = [scaledQuantity.amount, scaledQuantity.maxAmount].map(bound =>
    roundAmount(convertAmount(bound, unit, displayUnit), displayUnit, unitLabel),
  )
  return { amount: lowerBound, maxAmount: upperBound > lowerBound ? upperBound : null, unit: displayUnit, unitLabel }
}
