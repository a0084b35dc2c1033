import { formatQuantity, formatQuantityParts, formatUnitName } from '../../../app/domain/quantity/formatQuantity'
import { buildQuantity } from './buildQuantity'

const DEFAULT_OPTIONS = { ratio: 1, unitSystem: 'metric', language: 'en' }

function formatWith(amounts, unitName, options) {
  return formatQuantity(buildQuantity(amounts, unitName), { ...DEFAULT_OPTIONS, ...options })
}

test.each([
  [null, null, 2, ''],
  [1000, 'ml', 250 / 300, '833 ml'],
  [300, 'g', 2 / 3, '200 g'],
  [600, 'g', 7 / 6, '700 g'],
  [50, 'g', 1.15, '58 g'],
  [2.5, 'g', 1, '2.5 g'],
  [1, 'g', 0.4, '0.4 g'],
  [1, 'kg', 0.833, '0.83 kg'],
  [0.1, 'l', 0.25, '25 ml'],
  [1 / 3, 'tsp', 1, '⅓ tsp'],
  [0.25, 'tsp', 0.5, '⅛ tsp'],
  [0.25, 'tsp', 0.25, 'a pinch'],
  [[0.25, 0.5], 'tsp', 0.25, '1/16–⅛ tsp'],
  [2, 'tbsp', 0.85, '1¾ tbsp'],
  [4, 'tbsp', 4, '16 tbsp'],
  [1, 'tbsp', 1 / 6, '½ tsp'],
  [0.5, 'piece', 0.5, '¼'],
  [3, 'piece', 0.83, '2½'],
  [[3, 4], 'piece', 2, '6–8'],
  [[3, 4], 'piece', 0.25, '1'],
  [1, 'cup', 1, '240 ml'],
  [8, 'cup', 1, '1.92 l'],
  [2, 'fl_oz', 1, '59 ml'],
  [1, 'lb', 1, '454 g'],
  [3, 'lb', 1, '1.36 kg'],
  [1, 'clove', 2, '2 cloves'],
  [2, 'cans', 0.5, '1 can'],
  [1, 'Prise', 2, '2 Prisen'],
  [1, 'Pck.', 2, '2 Pck.'],
  [1, 'bağ', 2, '2 bağ'],
  [1, 'wedge', 2, '2 wedge'],
  [1, 'diş', 1.25, '1½ diş'],
  [1, 'çay kaşığı', 1.25, '1¼ çay kaşığı'],
])('%j %s × %d in Metric is %j', (amounts, unitName, ratio, expected) => {
  expect(formatWith(amounts, unitName, { ratio })).toBe(expected)
})

test.each([
  [200, 'g', 1, '7.1 oz'],
  [540, 'g', 1, '19 oz'],
  [680, 'g', 1, '1½ lb'],
  [1.5, 'kg', 1, '3¼ lb'],
  [7, 'g', 1, '7 g'],
  [1, 'oz', 0.5, '0.5 oz'],
  [2.5, 'g', 1, '2.5 g'],
  [10, 'g', 0.5, '5 g'],
  [24, 'oz', 1, '24 oz'],
  [1 / 3, 'lb', 1, '⅓ lb'],
  [1, 'lb', 0.5, '8 oz'],
  [3, 'fl_oz', 0.85, '2.6 fl oz'],
  [250, 'ml', 1, '1 cup'],
  [90, 'ml', 1, '6 tbsp'],
  [200, 'ml', 1, '6.8 fl oz'],
  [450, 'ml', 1, '15.2 fl oz'],
  [10, 'ml', 1, '2 tsp'],
  [[240, 360], 'ml', 1, '1–1½ cups'],
  [2 / 3, 'cup', 0.5, '⅓ cup'],
  [1 / 3, 'cup', 0.25, '4 tsp'],
  [0.5, 'cup', 2, '1 cup'],
  [2.5, 'cup', 2, '5 cups'],
  [0.625, 'cup', 2, '1¼ cups'],
  [9, 'tbsp', 1, '½ cup + 1 tbsp'],
  [0.625, 'cup', 1, '½ cup + 2 tbsp'],
  [17 / 48, 'cup', 1, '⅓ cup + 1 tsp'],
  [0.75, 'cup', 1.5, '1 cup + 2 tbsp'],
  [[3, 5], 'tbsp', 2, '3–5.1 fl oz'],
  [4, 'tbsp', 1, '4 tbsp'],
  [2, 'tbsp', 2, '¼ cup'],
  [1, 'tsp', 0.75, '¾ tsp'],
  [1, 'tatlı kaşığı', 1, '1 tatlı kaşığı'],
  [2, 'su bardağı', 1, '2 su bardağı (≈ 400 ml)'],
])('%j %s × %d in Imperial is %j', (amounts, unitName, ratio, expected) => {
  expect(formatWith(amounts, unitName, { ratio, unitSystem: 'imperial' })).toBe(expected)
})

test.each([
  [1000, 'ml', 'en', '1,000 ml'],
  [1000, 'ml', 'de', '1.000 ml'],
  [1000, 'ml', 'tr', '1.000 ml'],
  [1.25, 'kg', 'en', '1.25 kg'],
  [1.25, 'kg', 'de', '1,25 kg'],
  [1.25, 'kg', 'tr', '1,25 kg'],
  [0.125, 'l', 'de', '0,125 l'],
  [2, 'tbsp', 'de', '2 EL'],
  [2, 'tbsp', 'tr', '2 yemek kaşığı'],
  [0.5, 'tsp', 'tr', '½ çay kaşığı (2,5 ml)'],
  [1 / 16, 'tsp', 'de', 'eine Prise'],
  [1 / 16, 'tsp', 'tr', 'bir tutam'],
  [[1, 2], 'çay bardağı', 'tr', '1–2 çay bardağı (≈ 100–200 ml)'],
])('%j %s in %s is %j', (amounts, unitName, language, expected) => {
  expect(formatWith(amounts, unitName, { language })).toBe(expected)
})

test.each([
  [833.333, 'ml', '833 ml'],
  [1.6667, 'piece', '1½'],
])('isComputed rounds %d %s at ratio 1', (amount, unit, expected) => {
  expect(formatWith(amount, unit, { isComputed: true })).toBe(expected)
})

test('a cup has a Turkish name and its milliliters', () => {
  expect(formatWith(480, 'ml', { unitSystem: 'imperial', language: 'tr' })).toBe('2 ölçü kabı (480 ml)')
})

test('formatQuantityParts separates the amount from the unit', () => {
  const parts = formatQuantityParts(buildQuantity(2, 'tsp'), { ...DEFAULT_OPTIONS, language: 'tr' })

  expect(parts).toEqual({ amountText: '2', unitText: 'çay kaşığı (10 ml)' })
})

test.each([
  ['fl_oz', 'en', 'fl oz'],
  ['g', 'de', 'g'],
  ['piece', 'de', 'Stück'],
  ['tsp', 'tr', 'çay kaşığı (5 ml)'],
])('formatUnitName names %s in %s', (unit, language, expected) => {
  expect(formatUnitName(unit, language)).toBe(expected)
})
