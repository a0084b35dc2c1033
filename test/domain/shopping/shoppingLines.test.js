import { describeShoppingItem } from '../../../app/domain/shopping/describeShoppingItem'
import { createRecipeEntries, createTypedEntry } from '../../../app/domain/shopping/shoppingEntries'
import { addEntries, groupByAisle } from '../../../app/domain/shopping/shoppingItems'
import { buildRecipe, createIdGenerator, foodIndex } from '../../support/recipeBuilders'

const OPTIONS = { ratio: 1, language: 'en', unitSystem: 'metric', foodIndex }

function buildRecipeEntries(ingredientLines, options) {
  const recipe = buildRecipe('recipe', { ingredientLines, language: options?.language })
  return createRecipeEntries(recipe, { ...OPTIONS, ...options })
}

const buildTypedEntries = texts => texts.map(text => createTypedEntry(text, OPTIONS))

function formatLines(entries, options) {
  const items = addEntries([], entries, { aislePreferences: [], createId: createIdGenerator() })
  const orderedItems = groupByAisle(items).flatMap(section => section.items)
  return orderedItems.map(item => describeShoppingItem(item, { ...OPTIONS, ...options }).text)
}

test.each([
  ['en', ['1 onion', '1 onion'], ['onion 2']],
  ['de', ['1 Zwiebel', '2 Zwiebeln'], ['Zwiebel 3']],
  ['en', ['1 tsp Zörblax', '2 tsp zorblax'], ['Zörblax 3 tsp']],
  ['en', ['3–4 tomatoes', '1 tomato'], ['tomato 4–5']],
  ['en', ['1 onion', '1 tomato', '200 g onions'], ['onion 1', 'onions 200 g', 'tomato 1']],
  ['en', ['salt', 'salt'], ['salt']],
  ['en', ['salt', '1 tsp salt'], ['salt', 'salt 1 tsp']],
  ['en', ['500 ml warm water', '1 egg', '1 onion'], ['onion 1', 'egg 1']],
  ['en', ['2 cloves garlic', '1 garlic clove'], ['garlic clove 3']],
  ['de', ['2 Zehen Knoblauch', '1 Knoblauchzehe'], ['Knoblauchzehe 3']],
  ['tr', ['2 diş sarımsak'], ['sarımsak (diş) 2']],
])('in %s, the ingredients %j give the lines %j', (language, ingredientLines, expected) => {
  expect(formatLines(buildRecipeEntries(ingredientLines, { language }), { language })).toEqual(expected)
})

test.each([
  ['en', '1 tin black olives', 'tin'],
  ['en', '1 can eggplant', 'can'],
  ['tr', '1 kase krem peynir', 'kase'],
  ['tr', '1 avuç havuç', 'avuç'],
  ['de', '2 Dosen Kichererbsen', 'Dose'],
])('in %s, %j keeps its measure although a name of the food contains %j', (language, line, expected) => {
  expect(buildRecipeEntries([line], { language })).toMatchObject([{ foodId: expect.any(String), unitLabel: expected }])
})

test('scaled amounts are summed before they are rounded', () => {
  expect(formatLines(buildRecipeEntries(['100 g butter', '100 g butter'], { ratio: 1 / 3 }))).toEqual(['butter 67 g'])
})

test('a known food displays in the current language and units', () => {
  const entries = buildRecipeEntries(['200 g butter'])

  expect(formatLines(entries, { language: 'tr', unitSystem: 'imperial' })).toEqual(['tereyağı 7,1 oz'])
})

test('typed text keeps its language and units', () => {
  const entries = buildTypedEntries(['200 g Butter', 'dish soap'])

  expect(formatLines(entries, { language: 'tr', unitSystem: 'imperial' })).toEqual(['Butter 200 g', 'dish soap'])
})

test('typed names merge whatever their case, spacing and normalization', () => {
  expect(formatLines(buildTypedEntries(['décor tape', 'DE\u0301COR\u00a0 TAPE ']))).toEqual(['décor tape'])
})

test('a typed name that only contains a food does not merge with it', () => {
  expect(formatLines(buildTypedEntries(['1 l milk', '1 l organic milk']))).toEqual(['milk 1 l', 'organic milk 1 l'])
})

test.each([
  ['milk', 'dairy'],
  ['2 Zwiebeln', 'produce'],
  ['TUZ', 'spices'],
  ['organic milk', 'dairy'],
  ['batteries', 'other'],
])('the typed item %j goes to the aisle %s', (text, expected) => {
  expect(createTypedEntry(text, OPTIONS).aisle).toBe(expected)
})
