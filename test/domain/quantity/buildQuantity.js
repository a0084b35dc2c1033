import { UNITS } from '../../../app/domain/recipe/enums'

/** `amounts` is a number or a [lower, upper] range. A `unitName` outside the unit enum becomes the `unitLabel`. */
export function buildQuantity(amounts, unitName) {
  const [amount, maxAmount = null] = [amounts].flat()
  const isLabel = unitName !== null && !UNITS.includes(unitName)
  return { amount, maxAmount, unit: isLabel ? 'piece' : unitName, unitLabel: isLabel ? unitName : null }
}
