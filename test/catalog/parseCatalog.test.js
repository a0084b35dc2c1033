import { buildFood, buildRecipe, buildRow, getProblemLines, getRecipeMessages, SOUP_FILE } from './catalogBuilders'

const FOOD_FILE = 'catalog/foods/dairy.yaml'

test.each(['tr', 'ch', 'intl'])('a valid recipe of cuisine %s has no problems', cuisine => {
  expect(getRecipeMessages(buildRecipe({ cuisine }))).toEqual([])
})

test.each([
  [{ servings: 4 }, 'Unrecognized key: "servings"'],
  [{ step: { fr: 'Servir.' } }, 'steps #1: Unrecognized key: "fr"'],
  [{ id: 'Lentil_Soup' }, 'id: expected kebab-case'],
  [{ title: { en: 'Soup', tr: 'Çorba' } }, 'title de:'],
  [{ title: { en: 'Soup', tr: ' ', de: 'Suppe' } }, 'title tr:'],
  [{ cuisine: undefined }, 'cuisine:'],
  [{ cuisine: 'TR' }, 'cuisine:'],
  [{ cuisine: 'xx' }, 'cuisine:'],
  [{ yieldUnit: 'bowl' }, 'yieldUnit:'],
  [{ baseYield: 0 }, 'baseYield:'],
  [{ totalMinutes: 12.5 }, 'totalMinutes:'],
  [{ ingredients: [buildRow('salt', 0)] }, 'ingredients #1 amount:'],
  [{ ingredients: [buildRow('salt', 1, { unit: 'cup' })] }, 'ingredients #1 unit:'],
  [{ ingredients: [{ amount: 1, foodId: 'salt' }] }, 'ingredients #1: amount and unit require each other'],
  [{ step: { ingredientIds: ['salt', 'salt'] } }, 'steps #1 ingredientIds: contains a duplicate id'],
])('the recipe schema rejects %j', (overrides, expectedText) => {
  expect(getRecipeMessages(buildRecipe(overrides))).toEqual([expect.stringContaining(expectedText)])
})

test.each([
  ['egg', { units: ['piece'] }, 'pieceGrams is required exactly when units includes piece'],
  ['milk', { pieceGrams: 50 }, 'pieceGrams is required exactly when units includes piece'],
  ['lard', { flags: ['pork'] }, 'flag pork requires flag meat'],
  ['milk', { aisle: 'dairy' }, 'Unrecognized key: "aisle"'],
  ['sour-cream', {}, 'expected a snake_case ASCII id'],
])('the food schema rejects %s with %j', (id, overrides, expectedMessage) => {
  const lines = getProblemLines({ [FOOD_FILE]: { [id]: buildFood(id, overrides) } })

  expect(lines).toEqual([`${FOOD_FILE}: ${id}: ${expectedMessage}`])
})

test.each([
  [SOUP_FILE, '- id: "soup', 'unexpected end of the stream within a double quoted scalar (2:1)'],
  [SOUP_FILE, '', 'expected a YAML sequence'],
  [FOOD_FILE, '- milk', 'expected a YAML mapping'],
  [FOOD_FILE, 'milk: 1\nmilk: 2', 'duplicated mapping key (2:1)'],
])('%s with the text %j gives a one-line problem', (file, text, expectedMessage) => {
  expect(getProblemLines({ [file]: text })).toEqual([`${file}: ${expectedMessage}`])
})

test.each([
  'catalog/recipes/snacks/nuts.yaml',
  'catalog/foods/cheese.yaml',
  'catalog/foods/dairy.desserts.yaml',
  'catalog/recipes/mains/beef.yml',
])('the path %s is rejected', file => {
  expect(getProblemLines({ [file]: [] })).toEqual([expect.stringContaining(`${file}: unknown path`)])
})

test('an invalid entry does not hide the problems of the other recipes in its file', () => {
  const lines = getProblemLines({ [SOUP_FILE]: [null, buildRecipe({ step: { en: 'Stir' } })] })

  expect(lines).toEqual([
    `${SOUP_FILE}: entry #1: Invalid input: expected object, received null`,
    `${SOUP_FILE}: soup: step 1 en: final punctuation is missing`,
  ])
})
