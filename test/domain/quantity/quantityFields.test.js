import { formatQuantityFields, NO_QUANTITY, parseQuantityFields } from '../../../app/domain/quantity/quantityFields'
import { buildQuantity } from './buildQuantity'

test.each([
  ['en', '', '', NO_QUANTITY],
  ['en', '1,5', 'KG', buildQuantity(1.5, 'kg')],
  ['en', '.75', 'cups', buildQuantity(0.75, 'cup')],
  ['en', '2-1/2', 'cups', buildQuantity(2.5, 'cup')],
  ['en', '3 - 4', '', buildQuantity([3, 4], 'piece')],
  ['en', '2', 'cans', buildQuantity(2, 'can')],
  ['en', '1½', ' wedge ', buildQuantity(1.5, 'wedge')],
  ['de', '1.000', 'g', buildQuantity(1000, 'g')],
  ['de', '0,125', 'l', buildQuantity(0.125, 'l')],
  ['de', '2 bis 3', 'dl', buildQuantity([200, 300], 'ml')],
])('in %s, the amount %j with the unit %j is %j', (language, amountText, unitText, expected) => {
  expect(parseQuantityFields({ amountText, unitText }, NO_QUANTITY, language)).toEqual(expected)
})

test.each(['', '0', '-1', '4–3', '1–2–3', '1/0', 'some', '1000001'])(
  'the amount %j in grams is invalid',
  amountText => {
    expect(parseQuantityFields({ amountText, unitText: 'g' }, NO_QUANTITY, 'en')).toBeNull()
  },
)

test.each([
  ['de', buildQuantity(0.125, 'l')],
  ['en', buildQuantity(0.33, 'cup')],
  ['en', buildQuantity([1.23456, 2], 'kg')],
  ['tr', buildQuantity(1, 'tsp')],
])('in %s, untouched fields keep %j exactly', (language, quantity) => {
  expect(parseQuantityFields(formatQuantityFields(quantity, language), quantity, language)).toEqual(quantity)
})
