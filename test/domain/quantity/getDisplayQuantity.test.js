import * as fc from 'fast-check'
import { getDisplayQuantity } from '../../../app/domain/quantity/getDisplayQuantity'
import { convertAmount, UNIT_DEFINITIONS } from '../../../app/domain/quantity/units'
import { UNIT_SYSTEMS, UNITS } from '../../../app/domain/recipe/enums'
import { buildQuantity } from './buildQuantity'

const quantities = fc
  .tuple(fc.integer({ min: 2, max: 8000 }), fc.constantFrom(...UNITS))
  .map(([eighths, unit]) => buildQuantity(eighths / 8, unit))
const displayOptions = fc.record({
  ratio: fc.integer({ min: 15, max: 2000 }).map(percent => percent / 100),
  unitSystem: fc.constantFrom(...UNIT_SYSTEMS),
})

function assertForAllQuantities(predicate) {
  fc.assert(
    fc.property(quantities, displayOptions, (quantity, options) =>
      predicate(getDisplayQuantity(quantity, options), quantity, options),
    ),
    { seed: 1, numRuns: 3000 },
  )
}

test('rounding never halves an amount, and doubles only what is less than a pinch', () => {
  assertForAllQuantities((displayed, quantity, { ratio }) => {
    const errorFactor = convertAmount(displayed.amount, displayed.unit, quantity.unit) / (quantity.amount * ratio)
    const isPinch = displayed.unit === 'tsp' && displayed.amount === 1 / 16
    return errorFactor > 0.5 && (errorFactor < 2 || isPinch)
  })
})

test('weight and volume are never converted into each other', () => {
  assertForAllQuantities(
    (displayed, quantity) => UNIT_DEFINITIONS[displayed.unit].dimension === UNIT_DEFINITIONS[quantity.unit].dimension,
  )
})

test('the result holds the rounded amount in the displayed unit', () => {
  const displayed = getDisplayQuantity(buildQuantity(200, 'g'), { ratio: 1, unitSystem: 'imperial' })

  expect(displayed).toEqual({ amount: 7.1, maxAmount: null, unit: 'oz', unitLabel: null })
})
