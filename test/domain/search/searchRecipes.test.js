import foods from '../../../assets/generated/foods.json'
import { summarizeRecipe } from '../../../app/domain/recipe/derivedFields'
import { buildSearchIndex } from '../../../app/domain/search/buildSearchIndex'
import { buildSearchSegment, createFoodKeys } from '../../../app/domain/search/buildSearchSegment'
import { searchRecipes } from '../../../app/domain/search/searchRecipes'
import { buildRecipe } from '../../support/recipeBuilders'

/** `fieldsByTitle` maps the title of each recipe to its other fields. Returns the matching titles. */
function findTitles(fieldsByTitle, { language = 'en', ...criteria }) {
  const recipes = Object.entries(fieldsByTitle).map(([title, fields]) => buildRecipe(title, fields))
  const segment = buildSearchSegment(recipes.map(summarizeRecipe), createFoodKeys(foods, language), language)
  const searchIndex = buildSearchIndex([segment], foods)
  return searchRecipes(searchIndex, { language, ...criteria }).map(summary => summary.id)
}

const listIngredients = (...ingredientLines) => ({ ingredientLines })

test.each([
  ['tr', 'imam', 'İmam bayıldı'],
  ['tr', 'ispanak', 'Ispanak'],
  ['tr', 'ıspanak', 'Ispanak'],
  ['tr', 'ISPANAK', 'Kıymalı ıspanak'],
  ['de', 'kase', 'Käse'],
  ['de', 'kaese', 'Käse'],
  ['de', 'Käse', 'Kaese'],
  ['de', 'Käse'.normalize('NFD'), 'Käse'],
  ['de', 'griess', 'Grieß'],
  ['de', 'brust', 'Hähnchenbrust'],
  ['de', 'eis', 'Mangoeis'],
  ['de', 'eintopf', 'Kabeljaueintopf'],
  ['en', 'tomatoes', 'Tomato Soup'],
  ['en', 'cherries', 'Cherry Pie'],
  ['en', 'stir-fry', 'Beef Stir-Fry'],
  ['en', 'stir\u00a0fry', 'Beef Stir-Fry'],
  ['en', "chef's", 'Chef’s Salad'],
  ['en', '100%', '100% Rye'],
  ['en', '(rye', '100% Rye'],
])('in %s, %j finds only the title %j', (language, query, title) => {
  expect(findTitles({ [title]: {}, '100 Buns': {} }, { language, query })).toEqual([title])
})

test.each([
  ['en', 'tomatoes', ['Salad']],
  ['de', 'Paradeiser', ['Salad']],
  ['tr', 'domates', ['Salad']],
  ['en', 'domates', []],
])('in %s, the ingredient query %j finds %j', (language, query, expected) => {
  expect(findTitles({ Salad: listIngredients('1 tomato') }, { language, query })).toEqual(expected)
})

test('a user recipe is found by an ingredient outside the dictionary', () => {
  const recipes = { Stew: { source: 'manual', ...listIngredients('1 tsp zorblax') } }

  expect(findTitles(recipes, { query: 'zorblax' })).toEqual(['Stew'])
})

test('every word must match', () => {
  const recipes = { Soup: listIngredients('1 leek', '2 potatoes'), Mash: listIngredients('2 potatoes') }

  expect(findTitles(recipes, { query: 'leek potato' })).toEqual(['Soup'])
})

test('a title match ranks before an ingredient match', () => {
  const recipes = { Broth: listIngredients('1 onion'), 'Onion Tart': {} }

  expect(findTitles(recipes, { query: 'onion' })).toEqual(['Onion Tart', 'Broth'])
})

test('a whole word ranks before part of a word', () => {
  const recipes = { Balık: {}, Kek: listIngredients('50 g honey') }

  expect(findTitles(recipes, { language: 'tr', query: 'bal' })).toEqual(['Kek', 'Balık'])
})

test('matches rank from a whole title word down to part of an ingredient', () => {
  const buildIngredientFields = name => ({ source: 'manual', ...listIngredients(`1 ${name}`) })
  const recipes = {
    A: buildIngredientFields('azorb'),
    B: buildIngredientFields('zorba'),
    'C azorb': {},
    'D zorba': {},
    E: buildIngredientFields('zorb'),
    'F azorb': buildIngredientFields('zorb'),
    'G zorb': {},
  }

  expect(findTitles(recipes, { query: 'zorb' })).toEqual(['G zorb', 'F azorb', 'E', 'D zorba', 'C azorb', 'B', 'A'])
})

test('a recipe with several matching words appears once, at its best rank', () => {
  const recipes = { Peach: {}, 'Sweet Pea and Chickpea': {} }

  expect(findTitles(recipes, { query: 'pea' })).toEqual(['Sweet Pea and Chickpea', 'Peach'])
})

test('the stem of a plural query does not match part of another word', () => {
  expect(findTitles({ Peach: {}, 'Pea Soup': {} }, { query: 'peas' })).toEqual(['Pea Soup'])
})

test('an empty query lists every recipe in title order', () => {
  expect(findTitles({ Zopf: {}, Äpfel: {}, brot: {} }, { query: ' ' })).toEqual(['Äpfel', 'brot', 'Zopf'])
})

test('Quick-25 includes 25 minutes and excludes an unknown time', () => {
  const recipes = { Quick: { totalMinutes: 25 }, Slow: { totalMinutes: 26 }, Unknown: { totalMinutes: null } }

  expect(findTitles(recipes, { isQuick: true })).toEqual(['Quick'])
})

test.each([
  ['isVegetarian', ['Egg']],
  ['isPorkFree', ['Chicken', 'Egg', 'Fish']],
])('%s passes %j, and no recipe with unknown ingredients', (filterName, expected) => {
  const recipes = {
    Bacon: listIngredients('1 egg', '50 g bacon'),
    Chicken: listIngredients('1 l chicken stock'),
    Egg: listIngredients('1 egg'),
    Empty: listIngredients(),
    Fish: listIngredients('1 tbsp fish sauce'),
    Gelatin: listIngredients('5 g gelatin'),
    Unknown: listIngredients('1 egg', '1 tsp zorblax'),
  }

  expect(findTitles(recipes, { [filterName]: true })).toEqual(expected)
})

test.each([
  [{ chapter: 'desserts' }, { chapter: 'desserts' }],
  [{ collectionId: 'hearth' }, { chefCollectionId: 'hearth' }],
  [{ isUserRecipe: true }, { source: 'pasted' }],
])('the filter %j passes only the recipe with %j', (criteria, fields) => {
  expect(findTitles({ Match: fields, Other: {} }, criteria)).toEqual(['Match'])
})

test('a one-letter query ranks prefixes before parts of words, in titles and then in ingredients', () => {
  const fieldsByTitle = {
    A: listIngredients('1 egg'),
    B: listIngredients('100 g mozzarella'),
    C: listIngredients('1 zucchini'),
    Pizza: listIngredients('1 egg'),
    Ziti: listIngredients('1 egg'),
  }

  expect(findTitles(fieldsByTitle, { query: 'z' })).toEqual(['Ziti', 'Pizza', 'C', 'B'])
})
