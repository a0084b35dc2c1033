import { formatQuantity } from '../../../app/domain/quantity/formatQuantity'
import { getOwnUnitSystem } from '../../../app/domain/quantity/units'
import { describeIngredient, getGroupHeading } from '../../../app/domain/recipe/describeIngredient'
import { buildRecipe, foodIndex } from '../../support/recipeBuilders'

test.each([
  ['de', '1 Ei', 3, { name: 'Eier', note: null }],
  ['en', '½ cup (115 g) butter', 2, { name: 'butter', note: '230 g' }],
])('in %s, %j × %d is described as %j', (language, line, ratio, expected) => {
  const [ingredient] = buildRecipe('recipe', { language, ingredientLines: [line] }).ingredients
  const options = { ratio, language, textLanguage: language, unitSystem: 'imperial', foodIndex }

  expect(describeIngredient(ingredient, options)).toEqual(expected)
})

function formatLine(line, { language = 'en', ratio = 2, unitSystem }) {
  const [ingredient] = buildRecipe('recipe', { language, ingredientLines: [line] }).ingredients
  const options = { ratio, language, unitSystem: unitSystem ?? getOwnUnitSystem(ingredient.unit ?? 'g'), foodIndex }
  const { name, note } = describeIngredient(ingredient, options)
  return [formatQuantity(ingredient, options), name, note && `(${note})`].filter(Boolean).join(' ')
}

test.each([
  ['de', '20 g frische Hefe oder 7 g Trockenhefe', '40 g frische Hefe (oder 14 g Trockenhefe)'],
  ['de', '1 Würfel Hefe oder 2 Pck. Trockenhefe', '2 Würfel Hefe (oder 4 Pck. Trockenhefe)'],
  ['tr', '1 paket kuru maya veya 20 g yaş maya', '2 paket kuru maya (veya 40 g yaş maya)'],
  ['en', '3 eggs plus 2 yolks', '6 eggs (plus 4 yolks)'],
  ['en', '1 egg + 1 yolk', '2 eggs (+ 2 yolks)'],
  ['en', '200 g chocolate (two 100 g bars)', '400 g chocolate (4 100 g bars)'],
  ['en', '100 g gravy mix (sold in a 50g pkg)', '200 g gravy mix (sold in a 50g pkg)'],
  ['en', '200 g cheese (3/4 for the filling)', '400 g cheese (3/4 for the filling)'],
  ['tr', '2 soğan (yarım ay doğranmış)', '4 soğan (yarım ay doğranmış)'],
  ['en', '1 lb apples (3 medium)', '2 lb apples (6 medium)'],
  ['en', '1 cup, plus 2 tablespoons milk', '2¼ cups milk'],
  ['en', '1 can tomatoes (or 4 fresh)', '2 cans tomatoes (or 8 fresh)'],
  ['en', '1 tsp starch mixed with 2 tbsp water', '2 tsp starch (mixed with 4 tbsp water)'],
  ['en', '4 (600g) potatoes', '8 potatoes (1,200 g)'],
  ['en', '8-ounce package cream cheese', '2 packages cream cheese (8-ounce)'],
  ['en', '2 cans beans (800 g total)', '4 cans beans (1,600 g total)'],
  ['en', '115 g butter (½ cup, softened)', '230 g butter (1 cup, softened)'],
  ['en', '½ cup butter (1 stick; 113 g)', '1 cup butter (2 sticks; 226 g)'],
  ['en', '1 cup butter (two sticks)', '2 cups butter (4 sticks)'],
  ['en', '60 ml juice (from about 1 lemon)', '120 ml juice (from about 2 lemons)'],
  ['en', 'oil for frying (about 500 ml or so)', 'oil (about 1,000 ml or so, for frying)'],
  ['de', '2 Äpfel (ca. 250 g)', '4 Äpfel (ca. 500 g)'],
  ['tr', '100 g (1/2 su bardağı) şeker', '200 g şeker (1 su bardağı)'],
])('every quantity on a line scales in %s: %s', (language, line, expected) => {
  expect(formatLine(line, { language })).toBe(expected)
})

test.each([
  ['en', '2 cans beans', '14 oz'],
  ['en', '4 rolls', '30 g each'],
  ['en', '4 fillets', '6-ounce'],
  ['en', '1 chicken', 'cut into 8 pieces, 2 cm thick'],
  ['en', '200 g bread', '2 days old, soaked 10 minutes'],
  ['en', '200 g shrimp', '16-20 count, see note 2'],
  ['de', '2 Schnitzel', 'à 125 g'],
  ['de', '250 ml Milch', '3,5 %'],
  ['de', '500 g Mehl', 'Type 405 oder 550'],
  ['de', '1 TL Tomatenmark', '3-fach konzentriert'],
  ['tr', '1 paket krema', '200 ml'],
  ['tr', '1 tavuk', '8 parçaya bölünmüş'],
])('in %s, %s × 2 keeps the note %j', (language, line, note) => {
  expect(formatLine(`${line} (${note})`, { language })).toContain(`(${note})`)
})

test.each(['6 oz', '6 to 8 oz', 'about 6 ounces', '6 oz/170 g'])('4 (%s) fillets × 2 keeps the size', size => {
  expect(formatLine(`4 (${size}) fillets`, { unitSystem: 'imperial' })).toBe(`8 fillets (${size} each)`)
})

test.each([
  ['500g/1lb 2oz flour', 'imperial', '2¼ lb flour (1,000 g)'],
  ['300ml/½ pint milk', 'imperial', '2½ cups milk (600 ml)'],
  ['200g/7oz feta', 'imperial', '14.1 oz feta (400 g)'],
  ['½ cup (120 ml) milk', 'metric', '240 ml milk (1 cup)'],
  ['½ cup (115 g) butter', 'metric', '240 ml butter (230 g)'],
])('%j × 2 in %s does not give one unit twice', (line, unitSystem, expected) => {
  expect(formatLine(line, { unitSystem })).toBe(expected)
})

test('a note converts its lengths and the amounts of other foods', () => {
  const text = formatLine('200 g leeks or 100 g onions, in 5 mm rings', { ratio: 1, unitSystem: 'imperial' })

  expect(text).toBe('7.1 oz leeks (or 3.5 oz onions, in ¼ in rings)')
})

test('only the first ingredient of a group has its heading', () => {
  const ingredients = [null, { en: 'Dough' }, { en: 'Dough' }, { en: 'Sauce' }].map(group => ({ group }))

  const headings = ingredients.map((_, index) => getGroupHeading(ingredients, index, 'en'))

  expect(headings).toEqual([null, 'Dough', null, 'Sauce'])
})
