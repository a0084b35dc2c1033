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

/** `sourceUnit` and `targetUnit` must have the same dimension. */
export function convertAmount(amount, sourceUnit, targetUnit) {
  if (sourceUnit === targetUnit) return amount
  return (amount * UNIT_DEFINITIONS[sourceUnit].size) / UNIT_DEFINITIONS[targetUnit].size
}
