import { parseIngredientLine } from '../../../app/domain/import/parseIngredientLine'
import { scaleIngredientNote } from '../../../app/domain/step/scaleAmountsInText'
import { buildQuantity } from '../quantity/buildQuantity'

test.each([
  [0.5, 'cup', '115 g', '230 g', 'en'],
  [115, 'g', '½ cup, softened', '1 cup, softened', 'en'],
  [0.5, 'cup', '1 stick; 113 g', '2 sticks; 226 g', 'en'],
  [60, 'ml', 'from about 2 lemons', 'from about 4 lemons', 'en'],
  [2, 'piece', 'ca. 250 g', 'ca. 500 g', 'de'],
  [100, 'g', '1/2 su bardağı', '1 su bardağı', 'tr'],
])('%d %s × 2 scales the note %j', (amount, unitName, note, expected, language) => {
  expect(scaleIngredientNote(note, buildQuantity(amount, unitName), { ratio: 2, language })).toBe(expected)
})

test.each([
  [2, 'can', '14 oz', 'en'],
  [4, 'piece', '30 g each', 'en'],
  [4, 'piece', '6 oz. each', 'en'],
  [4, 'piece', '6-ounce', 'en'],
  [2, 'piece', 'à 125 g', 'de'],
  [250, 'ml', '3,5%', 'de'],
  [500, 'g', 'Type 405', 'de'],
  [1, 'paket', '200 ml', 'tr'],
  [1, 'piece', 'cut into 8 pieces, 2 cm thick', 'en'],
  [null, null, 'about 1 tsp', 'en'],
  [1, 'g', null, 'en'],
])('%j %s × 2 keeps the note %j', (amount, unitName, note, language) => {
  expect(scaleIngredientNote(note, buildQuantity(amount, unitName), { ratio: 2, language })).toBe(note)
})

test.each(['6 oz', '6 to 8 oz', 'about 6 ounces', '6 oz/170 g'])('4 (%s) fillets × 2 keeps the size', size => {
  const ingredient = parseIngredientLine(`4 (${size}) fillets`, 'en')

  expect(scaleIngredientNote(ingredient.note, ingredient, { ratio: 2, language: 'en' })).toBe(`${size} each`)
})
