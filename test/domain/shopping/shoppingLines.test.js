import { getPurchaseHint } from '../../../app/domain/shopping/describeShoppingItem'
import { isAtHome } from '../../../app/domain/shopping/shoppingSections'
import { buildRecipeList, formatLines, OPTIONS } from './shoppingLists'

test.each([
  ['en', ['1 onion', '1 onion'], ['onion 2']],
  ['en', ['1 large onion', '2 small onions, chopped'], ['onion 3']],
  ['de', ['1 Zwiebel', '2 kleine Zwiebeln'], ['Zwiebel 3']],
  ['tr', ['1 soğan', '2 orta boy kuru soğan'], ['soğan 3']],
  ['en', ['1 courgette', '2 zucchini'], ['courgette 3']],
  ['en', ['1 Roma tomato', '2 Roma tomatoes'], ['Roma tomato 3']],
  ['en', ['1 tsp Zörblax', '1 tsp zorblax'], ['Zörblax 2 tsp']],
  ['en', ['3–4 tomatoes', '1 tomato'], ['tomato 4–5']],
  ['en', ['1 onion', '1 tomato', '200 g onions'], ['onion 1', 'onions 200 g', 'tomato 1']],
  ['en', ['salt', 'salt'], ['salt']],
  ['en', ['salt', '1 tsp salt'], ['salt', 'salt 1 tsp']],
  ['en', ['500 ml warm water', '1 egg', '1 onion'], ['onion 1', 'egg 1']],
  ['en', ['2 cloves garlic', '1 garlic clove'], ['garlic clove 3']],
  ['de', ['2 Zehen Knoblauch', '1 Knoblauchzehe'], ['Knoblauchzehe 3']],
  ['tr', ['2 diş sarımsak'], ['sarımsak (diş) 2']],
  ['en', ['zest of 1 lemon', 'juice of 2 lemons', '1 lemon'], ['lemon 4']],
  ['tr', ['1 limonun suyu', 'yarım limon suyu', '1 limon'], ['limon 2½']],
  ['en', ['½ cup ice water'], []],
  ['en', ['3 eggs plus 2 yolks'], ['egg 3', 'yolks 2']],
  ['en', ['100 g butter, plus 20 g for the pan'], ['butter 120 g']],
  ['en', ['1 (400 g) can tomatoes', '1 (400 g) can tomatoes'], ['canned tomatoes 2 cans of 400 g']],
  ['de', ['2 Dosen Tomaten (à 400 g)'], ['Dosentomaten 2 Dosen à 400 g']],
])('in %s, the ingredients %j give the lines %j', (language, ingredientLines, expected) => {
  expect(formatLines(buildRecipeList(ingredientLines, { language }), { language })).toEqual(expected)
})

test.each([
  ['en', '100 g salted butter', '100 g unsalted butter'],
  ['en', '100 g butter, salted', '100 g butter (unsalted)'],
  ['en', '1 lemon', '4 lemon wedges'],
  ['en', '1 (28 oz) can crushed tomatoes', '1 (14 oz) can diced tomatoes'],
  ['en', '1 (28 oz) can tomatoes', '1 (14 oz) can tomatoes'],
  ['en', '400 g tomatoes', '400g can tomatoes'],
  ['en', '200 g strawberries', '200 g frozen strawberries'],
  ['en', '200 g strawberries', '200 g strawberries (frozen)'],
  ['en', '100 g cheddar', '100 g cheese'],
  ['en', '1 head garlic', '1 clove garlic'],
  ['de', '200 g Pilze', '200 g Champignons'],
  ['de', '200 g Champignons', '200 g Champignons, aus der Dose'],
  ['tr', '100 g tatlı biber salçası', '100 g acı biber salçası'],
])('in %s, %j and %j stay on two lines', (language, ...ingredientLines) => {
  expect(new Set(formatLines(buildRecipeList(ingredientLines, { language }), { language })).size).toBe(2)
})

test.each([
  ['en', '1 tin black olives', 'tin'],
  ['en', '1 can eggplant', 'can'],
  ['tr', '1 kase krem peynir', 'kase'],
  ['tr', '1 avuç havuç', 'avuç'],
  ['de', '2 Dosen Kichererbsen', 'Dose'],
])('in %s, %j keeps its measure although a name of the food contains %j', (language, line, expected) => {
  expect(buildRecipeList([line], { language }).items).toMatchObject([
    { foodId: expect.any(String), unitLabel: expected },
  ])
})

test('scaled amounts are summed before they are rounded', () => {
  expect(formatLines(buildRecipeList(['100 g butter', '100 g butter'], { ratio: 1 / 3 }))).toEqual(['butter 67 g'])
})

test('scaling changes the number of packages, not their size', () => {
  const list = buildRecipeList(['1 (400 g) can crushed tomatoes'], { ratio: 2 })

  expect(formatLines(list)).toEqual(['crushed tomatoes 2 cans of 400 g'])
})

test('a known food displays in the current language and units', () => {
  const list = buildRecipeList(['200 g butter'])

  expect(formatLines(list, { language: 'tr', unitSystem: 'imperial' })).toEqual(['tereyağı 7,1 oz'])
})

test.each([
  ['4 tbsp lemon juice', { count: 2, name: 'lemons', isExact: false }],
  ['1 tsp lime zest', { count: 1, name: 'lime', isExact: false }],
  ['4 egg yolks', { count: 4, name: 'eggs', isExact: true }],
  ['lemon juice', null],
  ['2 lemons', null],
])('the purchase hint for %j is %j', (line, expected) => {
  expect(getPurchaseHint(buildRecipeList([line]).items[0], OPTIONS)).toEqual(expected)
})

test.each([
  ['1 tsp kosher salt', true],
  ['Salt and freshly ground black pepper', true],
  ['2 tbsp extra virgin olive oil', true],
  ['1 tsp celery salt', false],
  ['1 red pepper', false],
])('whether %j starts as a staple is %s', (line, expected) => {
  const list = buildRecipeList([line])

  expect(isAtHome(list.items[0], { ...list, ...OPTIONS })).toBe(expected)
})
