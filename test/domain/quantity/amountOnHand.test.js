import { computeOnHandRatio, formatOnHandUnit, getOnHandBasis } from '../../../app/domain/quantity/amountOnHand'
import { buildNamedQuantity, buildQuantity } from './buildQuantity'

const METRIC = { ratio: 1, unitSystem: 'metric', language: 'en' }
const IMPERIAL = { ...METRIC, unitSystem: 'imperial' }

describe('computeOnHandRatio', () => {
  test.each([
    ['250', 300, 'g', METRIC, 250 / 300],
    ['2', 3, 'piece', METRIC, 2 / 3],
    ['5', 200, 'g', IMPERIAL, 0.70875],
    ['1', 200, 'g', { ...IMPERIAL, ratio: 4 }, 2.268],
    ['1.000', 500, 'g', { ...METRIC, language: 'de' }, 2],
    ['15', 300, 'g', METRIC, 0.05],
    ['6000', 300, 'g', METRIC, 20],
  ])('reads %s against %d %s in the displayed unit', (text, amount, unit, options, expected) => {
    expect(computeOnHandRatio(text, buildQuantity(amount, unit), options).ratio).toBeCloseTo(expected, 12)
  })

  test.each([
    ['', 'invalidNumber'],
    ['0', 'invalidNumber'],
    ['some', 'invalidNumber'],
    ['-5', 'invalidNumber'],
    ['14', 'outOfRange'],
    ['6001', 'outOfRange'],
  ])('rejects %j against 300 g with %s', (text, errorCode) => {
    expect(computeOnHandRatio(text, buildQuantity(300, 'g'), METRIC)).toEqual({ errorCode })
  })
})

describe('getOnHandBasis', () => {
  test('adds the convertible rows of one food', () => {
    const ingredients = [
      buildNamedQuantity(200, 'g', 'flour', 'flour'),
      buildNamedQuantity(0.5, 'kg', 'plain flour', 'flour'),
      buildNamedQuantity(1, 'tbsp', 'flour', 'flour'),
      buildNamedQuantity(null, null, 'flour', 'flour'),
      buildNamedQuantity(50, 'g', 'butter', 'butter'),
    ]

    expect(getOnHandBasis(ingredients, ingredients[0])).toEqual({ quantity: buildQuantity(700, 'g'), rowCount: 2 })
  })

  test('matches unknown foods by folded name and pieces by label', () => {
    const ingredients = [
      buildNamedQuantity([1, 2], 'clove', 'Garlic'),
      buildNamedQuantity(3, 'cloves', 'garlic'),
      buildNamedQuantity(1, 'head', 'garlic'),
    ]

    expect(getOnHandBasis(ingredients, ingredients[0])).toEqual({
      quantity: buildQuantity([4, 5], 'clove'),
      rowCount: 2,
    })
  })
})

test.each([
  [200, 'g', 'oz', IMPERIAL],
  [480, 'ml', 'cups', IMPERIAL],
  [3, 'piece', '', METRIC],
  [3, 'clove', 'cloves', METRIC],
  [2, 'tsp', 'çay kaşığı (5 ml)', { ...METRIC, language: 'tr' }],
])('formatOnHandUnit for %d %s is %j', (amount, unitName, expected, options) => {
  expect(formatOnHandUnit(buildQuantity(amount, unitName), options)).toBe(expected)
})
