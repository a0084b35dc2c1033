/** `size` is in grams or milliliters. `system` is null for a unit that both unit systems use. */
export const UNIT_DEFINITIONS = {
  g: { dimension: 'weight', size: 1, system: 'metric' },
  kg: { dimension: 'weight', size: 1000, system: 'metric' },
  oz: { dimension: 'weight', size: 28.35, system: 'imperial' },
  lb: { dimension: 'weight', size: 453.6, system: 'imperial' },
  ml: { dimension: 'volume', size: 1, system: 'metric' },
  l: { dimension: 'volume', size: 1000, system: 'metric' },
  tsp: { dimension: 'volume', size: 5, system: null },
  tbsp: { dimension: 'volume', size: 15, system: null },
  fl_oz: { dimension: 'volume', size: 29.57, system: 'imperial' },
  cup: { dimension: 'volume', size: 240, system: 'imperial' },
  piece: { dimension: 'count', size: 1, system: null },
}

/** Returns the unit system in which `unit` is not converted. Spoons stay spoons in Metric. */
export function getOwnUnitSystem(unit) {
  return UNIT_DEFINITIONS[unit].system ?? 'metric'
}

/** Returns whether two quantities can be added. */
export function isConvertible(first, second) {
  const isSameDimension = UNIT_DEFINITIONS[first.unit]?.dimension === UNIT_DEFINITIONS[second.unit]?.dimension
  return isSameDimension && (first.unitLabel ?? null) === (second.unitLabel ?? null)
}

/** `sourceUnit` and `targetUnit` must have the same dimension. */
export function convertAmount(amount, sourceUnit, targetUnit) {
  if (sourceUnit === targetUnit) return amount
  return (amount * UNIT_DEFINITIONS[sourceUnit].size) / UNIT_DEFINITIONS[targetUnit].size
}

/** Returns whether a quantity counts the food itself ("2 lemons"), and not a measure of it ("2 cans"). */
export function isPlainCount({ unit, unitLabel }) {
  return unit === 'piece' && !unitLabel
}
