import { getPackageSize, listAdditions } from '../../../app/domain/recipe/noteQuantities'
import { parseIngredientLine } from '../../../app/domain/import/parseIngredientLine'
import { buildQuantity } from '../quantity/buildQuantity'

test.each([
  ['en', '2 (14 oz) cans beans, drained', buildQuantity(14, 'oz')],
  ['en', '8-ounce package cream cheese', buildQuantity(8, 'oz')],
  ['de', '2 Dosen Tomaten à ca. 400 g', buildQuantity(400, 'g')],
  ['tr', '1 kutu süt (500 ml)', buildQuantity(500, 'ml')],
  ['en', '2 cans beans (800 g total)', null],
  ['en', '1 can tomatoes (or 500 g fresh)', null],
  ['en', '4 (600 g) potatoes', null],
])('getPackageSize in %s: %s', (language, line, expected) => {
  expect(getPackageSize(parseIngredientLine(line, language), language)).toEqual(expected)
})

test.each([
  ['en', '3 eggs plus 2 yolks', [{ amount: 2, unit: 'piece', name: 'yolks' }]],
  ['de', '2 Eier + 1 Eigelb', [{ amount: 1, unit: 'piece', name: 'Eigelb' }]],
  ['en', '200 g butter, soft, plus 20 g for the pan', [{ amount: 20, unit: 'g', name: 'butter' }]],
  ['en', '200 g flour, plus more for dusting', []],
  ['de', '20 g Hefe oder 7 g Trockenhefe', []],
])('listAdditions in %s: %s', (language, line, expected) => {
  expect(listAdditions(parseIngredientLine(line, language), language)).toMatchObject(expected)
})
