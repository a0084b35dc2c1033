import { summarizeRecipe } from '../../../app/domain/recipe/derivedFields'
import { searchFoods, searchRecipes } from '../../../app/domain/search/searchRecipes'
import { buildSearchIndex } from '../../support/buildSearchIndex'
import { buildRecipe } from '../../support/recipeBuilders'

/** `fieldsByTitle` maps the title of each recipe to its other fields. */
function indexRecipes(fieldsByTitle, options) {
  const summaries = Object.entries(fieldsByTitle).map(([title, { ingredientLines, source, ...fields }]) => ({
    ...summarizeRecipe(buildRecipe(title, { ingredientLines, source })),
    ...fields,
  }))
  return buildSearchIndex(summaries, options)
}

const runSearch = (fieldsByTitle, options) => searchRecipes(indexRecipes(fieldsByTitle, options), options.query)
const getTitles = section => section.summaries.map(summary => summary.id)
const findTitles = (fieldsByTitle, options) => runSearch(fieldsByTitle, options).sections.flatMap(getTitles)
const findSections = (fieldsByTitle, options) =>
  runSearch(fieldsByTitle, options).sections.map(section => [section.missingCount, getTitles(section)])

const listIngredients = (...ingredientLines) => ({ ingredientLines })

test.each([
  ['tr', 'imam', 'İmam bayıldı'],
  ['tr', 'ispanak', 'Ispanak'],
  ['tr', 'ıspanak', 'Ispanak'],
  ['tr', 'ISPANAK', 'Kıymalı ıspanak'],
  ['tr', 'adana kebap', 'Adana Kebabı'],
  ['tr', 'borek', 'Su Böreği'],
  ['tr', 'simidi', 'Simit'],
  ['tr', 'tavuklu pilav tarifi', 'Tavuk ve Pilav'],
  ['de', 'kase', 'Käse'],
  ['de', 'Kartoffeln', 'Kartoffelsalat'],
  ['de', 'Kürbisrisotto', 'Risotto mit Kürbis'],
  ['en', 'meat loaf', 'Meatloaf'],
  ['en', 'mac n cheese', 'Mac & Cheese'],
  ['en', 'the best', 'The Best'],
  ['en', 'борщ', 'Борщ'],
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

test('a title match ranks before an ingredient match', () => {
  const recipes = { Broth: listIngredients('1 onion'), 'Onion Tart': {} }

  expect(findTitles(recipes, { query: 'onion' })).toEqual(['Onion Tart', 'Broth'])
})

test('a whole word ranks before part of a word', () => {
  const recipes = { Balık: {}, Kek: listIngredients('50 g honey') }

  expect(findTitles(recipes, { language: 'tr', query: 'bal' })).toEqual(['Kek', 'Balık'])
})

test('matches rank from a whole title word down to part of a title', () => {
  const buildIngredientFields = name => ({ source: 'manual', ...listIngredients(`1 ${name}`) })
  const recipes = {
    'C azorb': {},
    'D zorba': {},
    E: buildIngredientFields('zorb'),
    'F azorb': buildIngredientFields('zorb'),
    'G zorb': {},
  }

  expect(findTitles(recipes, { query: 'zorb' })).toEqual(['G zorb', 'F azorb', 'E', 'D zorba', 'C azorb'])
})

test('an unfinished word matches titles, and then ingredients', () => {
  const recipes = { Gratin: listIngredients('1 zucchini'), 'Zuccotto Cake': {} }

  expect(findTitles(recipes, { query: 'zuc' })).toEqual(['Zuccotto Cake', 'Gratin'])
})

test('a recipe with several matching words appears once, at its best rank', () => {
  const recipes = { Peach: {}, 'Sweet Pea and Chickpea': {} }

  expect(findTitles(recipes, { query: 'pea' })).toEqual(['Sweet Pea and Chickpea', 'Peach'])
})

test('the stem of a plural query does not match part of another word', () => {
  expect(findTitles({ Peach: {}, 'Pea Soup': {} }, { query: 'peas' })).toEqual(['Pea Soup'])
})

test.each(['???', ',', '🍕', '\\', '.*'])('the query %j finds nothing', query => {
  expect(findTitles({ Soup: {} }, { query })).toEqual([])
})

test('an empty query lists everyday dishes, then user recipes, then the others by the length of their title', () => {
  const recipes = {
    'Acorn Jelly': {},
    Aspic: {},
    Menemen: { everydayIn: ['tr'] },
    'My Stew': { source: 'manual' },
    'Roast Chicken': { everydayIn: ['en'] },
  }

  expect(findTitles(recipes, { query: ' ' })).toEqual(['Roast Chicken', 'My Stew', 'Menemen', 'Aspic', 'Acorn Jelly'])
})

test('the exact title ranks first, then the exact alias, then the everyday dish', () => {
  const recipes = {
    'Ali Köfte': {},
    'İzmir Köfte': { everydayIn: ['tr'] },
    Izgara: { aliases: { tr: ['köfte'] } },
    Köfteler: {},
  }

  expect(findTitles(recipes, { language: 'tr', query: 'köfte' })).toEqual([
    'Köfteler',
    'Izgara',
    'İzmir Köfte',
    'Ali Köfte',
  ])
})

test('a dish of the named kind ranks before one that only has the word', () => {
  const recipes = { 'Crab Cake': { everydayIn: ['en'] }, Cheesecake: { kinds: ['cake'] } }

  expect(findTitles(recipes, { query: 'cake' })).toEqual(['Cheesecake', 'Crab Cake'])
})

test.each([
  ['en', 'dessert', { chapter: 'desserts' }],
  ['en', 'appetizers', { kinds: ['starter'] }],
  ['en', 'indian food', { cuisine: 'in' }],
  ['en', 'India', { cuisine: 'in' }],
  ['en', 'asian', { cuisine: 'th' }],
  ['en', 'quick', { totalMinutes: 20 }],
  ['en', 'vegetarian', listIngredients('1 leek')],
  ['de', 'vegane Rezepte', listIngredients('1 leek')],
  ['en', 'fish', listIngredients('200 g salmon fillet')],
  ['en', 'ottolenghi', { attribution: 'Ottolenghi, page 12' }],
  ['tr', 'hint tatlıları', { cuisine: 'in', kinds: ['dessert'] }],
  ['de', 'indischer Nachtisch', { cuisine: 'in', kinds: ['dessert'] }],
])('in %s, %j finds the recipe with %j', (language, query, fields) => {
  expect(findTitles({ Match: fields, Other: {} }, { language, query })).toEqual(['Match'])
})

test.each([
  ['Schnelle Küche', 'quick-suppers'],
  ['Gemüseküche', 'plant-forward'],
])('"Kuchen" does not match the chapter %j', (_, chapter) => {
  expect(findTitles({ Toast: { chapter } }, { language: 'de', query: 'Kuchen' })).toEqual([])
})

test.each([
  ['plum tomatoes', ['Salad']],
  ['plum', []],
])('a variety matches only as a whole name: %j finds %j', (query, expected) => {
  expect(findTitles({ Salad: listIngredients('1 tomato') }, { query })).toEqual(expected)
})

test('"turşu" is no form of "türlü"', () => {
  expect(findTitles({ Türlü: {}, Turşu: {} }, { language: 'tr', query: 'turşu' })).toEqual(['Turşu'])
})

test('the title of a user recipe counts as its kind', () => {
  const recipes = { Gazpacho: { kinds: ['soup'] }, 'My Green Soup': { source: 'manual' } }

  expect(findTitles(recipes, { query: 'soup' })).toEqual(['My Green Soup', 'Gazpacho'])
})

test.each([
  ['cake without eggs', ['No-Bake Cake']],
  ['no eggs', ['No-Bake Cake']],
  ['no bake', ['No-Bake Cake']],
])('a negation applies only to a food: %j finds %j', (query, expected) => {
  expect(findTitles({ 'Pound Cake': listIngredients('4 eggs'), 'No-Bake Cake': {} }, { query })).toEqual(expected)
})

describe('time limit', () => {
  const RECIPES = {
    Toast: { totalMinutes: 10 },
    Pasta: { totalMinutes: 30 },
    'Pasta Bake': { totalMinutes: 31 },
    Stew: { totalMinutes: null },
  }

  test.each([
    ['en', '30 minute meals', ['Toast', 'Pasta']],
    ['en', 'pasta in under 30 min', ['Pasta']],
    ['en', '10 minutes or less', ['Toast']],
    ['en', 'pasta in half an hour', ['Pasta']],
    ['en', 'ten minute meals', ['Toast']],
    ['tr', 'yarım saatte', ['Toast', 'Pasta']],
    ['de', 'Pasta in einer halben Stunde', ['Pasta']],
    ['tr', '30 dakikalık yemekler', ['Toast', 'Pasta']],
    ['de', 'Pasta unter 30 Minuten', ['Pasta']],
    ['de', '0,5 Stunden', ['Toast', 'Pasta']],
    ['de', '10-Minuten-Gerichte', ['Toast']],
  ])('in %s, %j finds %j', (language, query, expected) => {
    expect(findTitles(RECIPES, { language, query })).toEqual(expected)
  })

  test('"a minute steak" has no time limit', () => {
    expect(findTitles({ 'Minute Steak': { totalMinutes: 15 } }, { query: 'a minute steak' })).toEqual(['Minute Steak'])
  })

  test('a title with the duration is found whatever its time', () => {
    expect(findTitles({ '5-Minute Bread': { totalMinutes: 90 }, Bread: {} }, { query: '5 minute bread' })[0]).toBe(
      '5-Minute Bread',
    )
  })
})

describe('no-bake dishes', () => {
  const RECIPES = { Tiramisu: { kinds: ['cake', 'no_bake'] }, Sponge: { kinds: ['cake'] } }

  test.each([
    ['en', 'no bake cake', ['Tiramisu']],
    ['en', 'cake without baking', ['Tiramisu']],
    ['de', 'Kuchen ohne Backen', ['Tiramisu']],
    ['tr', 'fırınsız', ['Tiramisu']],
    ['en', 'bake', []],
  ])('in %s, %j finds %j', (language, query, expected) => {
    expect(findTitles(RECIPES, { language, query })).toEqual(expected)
  })
})

describe('negation', () => {
  const RECIPES = {
    Alpha: listIngredients('2 apples', '2 eggs', '200 g flour'),
    Beta: listIngredients('2 apples', '50 g walnuts', '100 g Gouda'),
    Gamma: listIngredients('2 apples'),
    Delta: listIngredients('2 tbsp mayonnaise'),
  }

  test.each([
    ['en', 'gluten-free apples', ['Beta', 'Gamma']],
    ['en', 'eggless', ['Beta', 'Gamma']],
    ['en', 'apples without dairy', ['Alpha', 'Gamma']],
    ['en', 'apples, no cheese', ['Alpha', 'Gamma']],
    ['en', 'without nuts and eggs', ['Gamma']],
    ['en', 'without nuts, with apples', ['Alpha', 'Gamma']],
    ['tr', 'yumurtasız', ['Beta', 'Gamma']],
    ['tr', 'glutensiz elmalı', ['Beta', 'Gamma']],
    ['de', 'ohne Ei', ['Beta', 'Gamma']],
    ['de', 'ohne Eier und Nüsse', ['Gamma']],
    ['de', 'laktosefreies mit Apfel', ['Alpha', 'Gamma']],
  ])('in %s, %j finds %j', (language, query, expected) => {
    expect(findTitles(RECIPES, { language, query }).sort()).toEqual(expected)
  })

  test.each([
    ['de', 'Salat ohne', ['Bohnensalat', 'Gurkensalat']],
    ['en', 'salad without', ['Egg Salad', 'Bean Salad']],
  ])('in %s, the unfinished %j finds all of %j', (language, query, titles) => {
    const recipes = Object.fromEntries(titles.map(title => [title, {}]))

    expect(findSections(recipes, { language, query })).toEqual([[0, titles]])
  })

  test('a title with the negation matches although an ingredient is linked to the food', () => {
    const recipes = { 'Gluten-Free Rolls': listIngredients('200 g flour'), Rolls: listIngredients('200 g flour') }

    expect(findTitles(recipes, { query: 'gluten free' })).toEqual(['Gluten-Free Rolls'])
  })
})

test('a correction without results is not reported', () => {
  expect(runSearch({ Toast: {} }, { query: 'safron', includesUnusedFoods: true }).corrections).toEqual([])
})

test.each([
  ['fish', 'trout'],
  ['cheese', 'gorgonzola'],
  ['lactose', 'yogurt'],
])('searchFoods expands the group %j to its member %s', (query, expectedId) => {
  const foods = searchFoods(indexRecipes({}, { includesUnusedFoods: true }), query)

  expect(foods.map(food => food.id)).toContain(expectedId)
})

test('"lauch" finds leek and not Knoblauch', () => {
  const recipes = { Knoblauchbrot: listIngredients('2 cloves garlic'), Quiche: listIngredients('1 leek') }

  expect(findTitles(recipes, { language: 'de', query: 'lauch' })).toEqual(['Quiche'])
})

describe('several foods', () => {
  const RECIPES = {
    Mash: listIngredients('2 potatoes'),
    Soup: { ...listIngredients('1 leek', '2 potatoes'), kinds: ['soup'] },
    Toast: listIngredients('1 tbsp olive oil'),
  }

  test.each([
    ['en', 'leek potato'],
    ['en', 'leek and potato'],
    ['en', 'potatoes with leeks,'],
    ['en', 'leek & potato & leek'],
    ['de', 'Lauch und Kartoffeln'],
    ['tr', 'pırasa ve patates'],
  ])('in %s, %j finds what uses both, then what uses one', (language, query) => {
    expect(findSections(RECIPES, { language, query })).toEqual([
      [0, ['Soup']],
      [1, ['Mash']],
    ])
  })

  test('foods that no recipe combines give partial matches', () => {
    expect(findSections(RECIPES, { query: 'durian leek potatoes' })).toEqual([
      [1, ['Soup']],
      [2, ['Mash']],
    ])
  })

  test('a name of two words counts as one food', () => {
    const { sections, foodCount, listUsedFoods } = runSearch(RECIPES, { query: 'olive oil leeks' })

    expect([foodCount, sections[0].summaries.map(listUsedFoods)]).toEqual([2, [['leeks'], ['olive oil']]])
  })

  test('a kind of dish is required', () => {
    expect(findTitles(RECIPES, { query: 'leek potato soup' })).toEqual(['Soup'])
  })

  test('the name of a dish has no partial matches', () => {
    expect(findTitles({ ...RECIPES, 'Leek Potatoes': {} }, { query: 'leek potatoes' })).toEqual([
      'Leek Potatoes',
      'Soup',
    ])
  })

  test.each([
    ['en', 'chicken, rice, egg'],
    ['tr', 'tavuk, pirinç, yumurta'],
    ['de', 'Hähnchen, Reis, Ei'],
  ])('in %s, %j counts cuts and kinds of the foods, but no products or similar names', (language, query) => {
    const recipes = {
      Bowl: listIngredients('200 g chicken breast', '200 g basmati rice', '1 egg'),
      Eggplant: listIngredients('1 l chicken stock', '1 tbsp rice vinegar', '1 eggplant'),
    }

    expect(findSections(recipes, { language, query, includesUnusedFoods: true })).toEqual([[0, ['Bowl']]])
  })
})

describe('typos', () => {
  test.each(['spagetti', 'spaghettti', 'spahgetti', 'spaghetto', 'apaghetti', 'spaget'])('%j is corrected', query => {
    const { sections, corrections } = runSearch({ Spaghetti: {}, Soup: {} }, { query })

    expect([sections.flatMap(getTitles), corrections]).toEqual([
      ['Spaghetti'],
      [{ typed: query, corrected: 'Spaghetti' }],
    ])
  })

  test('a correction has the spelling of the recipe', () => {
    const { corrections } = runSearch({ Käsespätzle: {} }, { language: 'de', query: 'kaesespetzle' })

    expect(corrections).toEqual([{ typed: 'kaesespetzle', corrected: 'Käsespätzle' }])
  })

  test('a typo that occurs inside another word is corrected to the name of a dish', () => {
    expect(findTitles({ 'Acılı Ezme': {}, 'İçli Köfte': {} }, { language: 'tr', query: 'çili köfte' })).toEqual([
      'İçli Köfte',
    ])
  })

  test('a missing letter is likelier than an extra one', () => {
    expect(findTitles({ Bakla: {}, Baklava: {} }, { query: 'baklva' })).toEqual(['Baklava'])
  })

  test.each([
    ['durian', []],
    ['durvan', ['Durban Curry']],
    ['durian curry', ['Durban Curry']],
  ])('a rare word needs a nearby key or a second word: %j finds %j', (query, expected) => {
    expect(findTitles({ 'Durban Curry': {} }, { query })).toEqual(expected)
  })

  test('the other words decide between corrections', () => {
    const recipes = { 'Beef Stew': {}, 'Beef Pie': {}, 'Beet Salad': {} }

    expect(findTitles(recipes, { query: 'beeg salad' })).toEqual(['Beet Salad'])
  })

  test.each([
    ['a word with two typos', 'spageti'],
    ['a word of three letters', 'pue'],
    ['a food that no recipe uses', 'beer'],
  ])('%s is not corrected', (_, query) => {
    expect(findTitles({ Spaghettata: {}, 'Beef Pie': {} }, { query, includesUnusedFoods: true })).toEqual([])
  })
})

test('searchFoods lists the most used food first, and its other forms too', () => {
  const searchIndex = indexRecipes({ Salad: listIngredients('1 tomato') }, { includesUnusedFoods: true })

  const foodIds = searchFoods(searchIndex, 'Tomatoes').map(food => food.id)

  expect([foodIds[0], foodIds.includes('tomato_paste')]).toEqual(['tomato', true])
})
