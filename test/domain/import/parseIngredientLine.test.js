import * as fc from 'fast-check'

import { parseIngredientLine } from '../../../app/domain/import/parseIngredientLine'
import { expectValidIngredient, PROPERTY_OPTIONS, recipeLikeText } from './parserProperties'

const EMPTY_FIELDS = { amount: null, maxAmount: null, unit: null, unitLabel: null, note: null }

const LINES_BY_LANGUAGE = {
  en: [
    ['200 g flour', { amount: 200, unit: 'g', name: 'flour' }],
    ['1,000 ml stock', { amount: 1000, unit: 'ml', name: 'stock' }],
    ['.75 cup of milk', { amount: 0.75, unit: 'cup', name: 'milk' }],
    ['1½ tsp. cumin', { amount: 1.5, unit: 'tsp', name: 'cumin' }],
    ['2-1/2 cups broth', { amount: 2.5, unit: 'cup', name: 'broth' }],
    ['one and a half cups rice', { amount: 1.5, unit: 'cup', name: 'rice' }],
    ['1 quart buttermilk', { amount: 4, unit: 'cup', name: 'buttermilk' }],
    ['2 onions', { amount: 2, unit: 'piece', name: 'onions' }],
    ['3pears', { amount: 3, unit: 'piece', name: 'pears' }],
    ['1 cup sugar 200 g', { amount: 1, unit: 'cup', name: 'sugar', note: '200 g' }],
    ['3–4 tomatoes', { amount: 3, maxAmount: 4, unit: 'piece', name: 'tomatoes' }],
    ['2-3 tbsp capers', { amount: 2, maxAmount: 3, unit: 'tbsp', name: 'capers' }],
    ['750 g to 1 kg plums', { amount: 750, maxAmount: 1000, unit: 'g', name: 'plums' }],
    ['½ cup plus 2 tbsp cream', { amount: 0.625, unit: 'cup', name: 'cream' }],
    ['1 lb 4 oz brisket', { amount: 1.25, unit: 'lb', name: 'brisket' }],
    ['½ cup (115 g) butter', { amount: 0.5, unit: 'cup', name: 'butter', note: '115 g' }],
    ['50g/2oz lard, cold', { amount: 50, unit: 'g', name: 'lard', note: '2oz, cold' }],
    ['2 (14 oz) cans beans', { amount: 2, unit: 'piece', unitLabel: 'can', name: 'beans', note: '14 oz' }],
    ['2 15 oz (425 g) cans corn', { amount: 2, unit: 'piece', unitLabel: 'can', name: 'corn', note: '15 oz (425 g)' }],
    ['2 x 400g tins tomatoes', { amount: 2, unit: 'piece', unitLabel: 'tin', name: 'tomatoes', note: '400g' }],
    ['2 (6 oz) cod fillets', { amount: 2, unit: 'piece', name: 'cod fillets', note: '6 oz each' }],
    ['about 2 heaped tbsp cocoa', { amount: 2, unit: 'tbsp', name: 'cocoa', note: 'about, heaped' }],
    ['3 cloves garlic, sliced', { amount: 3, unit: 'piece', unitLabel: 'clove', name: 'garlic', note: 'sliced' }],
    ['4 cloves', { amount: 4, unit: 'piece', name: 'cloves' }],
    ['2 large, ripe pears, cored', { amount: 2, unit: 'piece', name: 'large, ripe pears', note: 'cored' }],
    ['zest of 2 limes', { amount: 2, unit: 'piece', name: 'limes', note: 'zest' }],
    ['Topping: 50 g almonds', { amount: 50, unit: 'g', name: 'almonds', note: 'Topping' }],
    ['butter: half a slab', { name: 'butter: half a slab' }],
    ['milk 1 l', { amount: 1, unit: 'l', name: 'milk' }],
    ['onion 2', { amount: 2, unit: 'piece', name: 'onion' }],
    ['eggs x6', { amount: 6, unit: 'piece', name: 'eggs' }],
    ['flour (200 g)', { amount: 200, unit: 'g', name: 'flour' }],
    ['salt and pepper to taste', { name: 'salt and pepper', note: 'to taste' }],
    ['salt (see note 2)', { name: 'salt', note: 'see note 2' }],
    ['a few mint leaves', { name: 'a few mint leaves' }],
    ['00 flour', { name: '00 flour' }],
    ['2% milk', { name: '2% milk' }],
    ['5-spice powder', { name: '5-spice powder' }],
    ['1/0 cup sugar', { name: '1/0 cup sugar' }],
    ['7g sachet yeast', { amount: 7, unit: 'g', name: 'yeast', note: 'sachet' }],
    ['750 ml bottle of red wine', { amount: 750, unit: 'ml', name: 'red wine', note: 'bottle' }],
    ['8 oz package cream cheese', { amount: 8, unit: 'oz', name: 'cream cheese', note: 'package' }],
    ['500 g bottle gourd', { amount: 500, unit: 'g', name: 'bottle gourd' }],
    ['400g can tomatoes', { amount: 400, unit: 'g', name: 'tomatoes', note: 'can' }],
    ['2 sub rolls', { amount: 2, unit: 'piece', name: 'sub rolls' }],
    ['0.0000001 tsp salt', { name: '0.0000001 tsp salt' }],
    ['3 eggs plus 2 yolks', { amount: 3, unit: 'piece', name: 'eggs', note: 'plus 2 yolks' }],
    ['1 cup, plus 2 tablespoons milk', { amount: 1.125, unit: 'cup', name: 'milk' }],
    ['2 large or 3 small leeks', { amount: 2, unit: 'piece', name: 'large leeks', note: 'or 3 small leeks' }],
    ['1 tsp dried or 1 tbsp fresh dill', { amount: 1, unit: 'tsp', name: 'dried dill', note: 'or 1 tbsp fresh dill' }],
    ['1 egg beaten with 1 tbsp milk', { amount: 1, unit: 'piece', name: 'egg', note: 'beaten with 1 tbsp milk' }],
    ['1 cup whole or 2% milk', { amount: 1, unit: 'cup', name: 'whole or 2% milk' }],
    ['4 (600g) potatoes', { amount: 4, unit: 'piece', name: 'potatoes', note: '600g' }],
    ['2 (150 g) cod fillets', { amount: 2, unit: 'piece', name: 'cod fillets', note: '150 g each' }],
    ['8-ounce package tofu', { amount: 1, unit: 'piece', unitLabel: 'package', name: 'tofu', note: '8-ounce' }],
    ['2-15 oz cans corn', { amount: 2, unit: 'piece', unitLabel: 'can', name: 'corn', note: '15 oz' }],
    ['2 ts milk', { amount: 2, unit: 'tsp', name: 'milk' }],
    ['11/2 tbsp honey', { amount: 1.5, unit: 'tbsp', name: 'honey' }],
    ['2 leeks ($1.10)', { amount: 2, unit: 'piece', name: 'leeks' }],
    ['2 leeks (sliced, $1.10)', { amount: 2, unit: 'piece', name: 'leeks', note: 'sliced' }],
    ['200 g', { name: '200 g' }],
  ],
  de: [
    ['2 gr. Zwiebeln', { amount: 2, unit: 'piece', name: 'gr. Zwiebeln' }],
    ['20 gr. Hefe', { amount: 20, unit: 'g', name: 'Hefe' }],
    ['1.000 g Mehl', { amount: 1000, unit: 'g', name: 'Mehl' }],
    ['0,125 l Milch', { amount: 0.125, unit: 'l', name: 'Milch' }],
    ['250 ml 3,5% Milch', { amount: 250, unit: 'ml', name: '3,5% Milch' }],
    ['1,5 - 2 dl Rahm, kalt', { amount: 150, maxAmount: 200, unit: 'ml', name: 'Rahm', note: 'kalt' }],
    ['2 Esslöffel Öl zum Braten', { amount: 2, unit: 'tbsp', name: 'Öl', note: 'zum Braten' }],
    ['eine Prise Salz', { amount: 1, unit: 'piece', unitLabel: 'Prise', name: 'Salz' }],
    ['2 Dose/n Mais', { amount: 2, unit: 'piece', unitLabel: 'Dose', name: 'Mais' }],
    ['1 P. Vanillezucker', { amount: 1, unit: 'piece', unitLabel: 'Pck.', name: 'Vanillezucker' }],
    ['25 dag Topfen', { amount: 250, unit: 'g', name: 'Topfen' }],
    ['1 KL Zimt', { amount: 1, unit: 'tsp', name: 'Zimt' }],
    ['1 kl. Zwiebel', { amount: 1, unit: 'piece', name: 'kl. Zwiebel' }],
    ['1 Dose Tomate(n)', { amount: 1, unit: 'piece', unitLabel: 'Dose', name: 'Tomaten' }],
    ['1 Ei(er)', { amount: 1, unit: 'piece', name: 'Ei' }],
    ['2 Ei(er)', { amount: 2, unit: 'piece', name: 'Eier' }],
    ['Saft einer halben Zitrone', { amount: 0.5, unit: 'piece', name: 'Zitrone', note: 'Saft' }],
    ['*200 g* Mehl', { amount: 200, unit: 'g', name: 'Mehl' }],
    ['200 g Quark 0,99 €', { amount: 200, unit: 'g', name: 'Quark' }],
    ['20 g Hefe oder 7 g Trockenhefe', { amount: 20, unit: 'g', name: 'Hefe', note: 'oder 7 g Trockenhefe' }],
    ['400-g-Dose Mais', { amount: 1, unit: 'piece', unitLabel: 'Dose', name: 'Mais', note: '400-g' }],
    ['Mehl: 500 g', { amount: 500, unit: 'g', name: 'Mehl' }],
    ['Mehl: 500 g, gesiebt', { amount: 500, unit: 'g', name: 'Mehl', note: 'gesiebt' }],
    ['Belag: 3 Äpfel', { amount: 3, unit: 'piece', name: 'Äpfel', note: 'Belag' }],
    ['Gelierzucker 2:1 500 g', { amount: 500, unit: 'g', name: 'Gelierzucker 2:1' }],
    ['Mehl Type 405', { name: 'Mehl Type 405' }],
    ['Salz, Pfeffer', { name: 'Salz, Pfeffer' }],
    ['Dill, fein gehackt', { name: 'Dill', note: 'fein gehackt' }],
  ],
  tr: [
    ['Kıyma: yarım kilo', { amount: 0.5, unit: 'kg', name: 'Kıyma' }],
    ['3 adet yumurta', { amount: 3, unit: 'piece', name: 'yumurta' }],
    ['2 yemek kasigi salça', { amount: 2, unit: 'tbsp', name: 'salça' }],
    ['yarım kilo kıyma', { amount: 0.5, unit: 'kg', name: 'kıyma' }],
    ['bir buçuk su bardağı süt', { amount: 1.5, unit: 'piece', unitLabel: 'su bardağı', name: 'süt' }],
    ['3 su bardağına yakın un', { amount: 3, unit: 'piece', unitLabel: 'su bardağı', name: 'un', note: 'yakın' }],
    ['2 su bardağı (≈ 400 ml) su', { amount: 2, unit: 'piece', unitLabel: 'su bardağı', name: 'su' }],
    ['1 çay kaşığı tuz', { amount: 1, unit: 'piece', unitLabel: 'çay kaşığı', name: 'tuz' }],
    ['1 çay kaşığı (5 ml) tuz', { amount: 1, unit: 'tsp', name: 'tuz' }],
    ['2-3 diş sarımsak', { amount: 2, maxAmount: 3, unit: 'piece', unitLabel: 'diş', name: 'sarımsak' }],
    ['Üzeri için 1 yumurta', { amount: 1, unit: 'piece', name: 'yumurta', note: 'Üzeri için' }],
    ['1 su b. bulgur', { amount: 1, unit: 'piece', unitLabel: 'su bardağı', name: 'bulgur' }],
    ['2 y.k. nişasta', { amount: 2, unit: 'tbsp', name: 'nişasta' }],
    ['1, 5 su bardağı süt', { amount: 1.5, unit: 'piece', unitLabel: 'su bardağı', name: 'süt' }],
    ['½ ölçü kabı + 1 yemek kaşığı (135 ml) süt', { amount: 0.5625, unit: 'cup', name: 'süt' }],
    ['1 er yemek kaşığı salça', { amount: 1, unit: 'tbsp', name: 'salça' }],
    ['1 pk kakao', { amount: 1, unit: 'piece', unitLabel: 'paket', name: 'kakao' }],
    ['bir miktar nane', { name: 'bir miktar nane' }],
  ],
}

describe.each(Object.entries(LINES_BY_LANGUAGE))('in %s', (language, cases) => {
  test.each(cases)('parses %p', (line, expectedFields) => {
    expect(parseIngredientLine(line, language)).toEqual({ ...EMPTY_FIELDS, ...expectedFields, sourceLine: line })
  })

  test.each(cases)('reads the same quantity from %p in upper case', (line, { amount = null, unit = null }) => {
    expect(parseIngredientLine(line.toLocaleUpperCase(language), language)).toMatchObject({ amount, unit })
  })
})

test.each(['- 2 eggs', '• 2 eggs', '▢2 eggs', '* [ ] 2 eggs', '🥚 2\u00a0eggs\r\n', '\u200b2\teggs'])(
  'parseIngredientLine removes the bullet and spacing of %j',
  line => {
    expect(parseIngredientLine(line, 'en')).toMatchObject({ amount: 2, name: 'eggs', sourceLine: '2 eggs' })
  },
)

test('parseIngredientLine accepts an unknown language', () => {
  expect(parseIngredientLine('2 EL Öl', null)).toMatchObject({ amount: 2, unit: 'tbsp', name: 'Öl' })
})

test('parseIngredientLine returns a valid quantity for any text', () => {
  const property = fc.property(recipeLikeText, fc.constantFrom('en', 'de', 'tr'), (line, language) => {
    expectValidIngredient(parseIngredientLine(line, language))
  })

  fc.assert(property, PROPERTY_OPTIONS)
})
