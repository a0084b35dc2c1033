import { parseCatalogSeed } from '../../app/domain/catalog/catalogSeed'
import { compileCatalog } from '../../scripts/catalog/compileCatalog.mjs'
import { parseCatalog } from '../../scripts/catalog/parseCatalog.mjs'
import { buildCollection, buildFood, buildRecipe, buildRow, buildSourceFiles, SOUP_FILE } from './catalogBuilders'

function compileFile(fileName, contentByFile) {
  const parseText = fileName === 'catalog.seed' ? parseCatalogSeed : JSON.parse
  return parseText(compileCatalog(parseCatalog(buildSourceFiles(contentByFile)).catalog)[fileName])
}

function compileRecipe(overrides) {
  return compileFile('catalog.seed', { [SOUP_FILE]: [buildRecipe(overrides)] }).recipes[0]
}

test('a seed recipe takes its chapter from the directory and omits null fields', () => {
  expect(compileRecipe({ ingredients: [{ foodId: 'salt' }] })).toEqual({
    id: 'soup',
    source: 'builtin',
    chapter: 'soups-stews',
    title: { en: 'soup', tr: 'soup', de: 'soup' },
    aliases: {},
    cuisine: 'tr',
    everydayIn: [],
    goesWithIds: [],
    baseYield: 4,
    yieldUnit: 'serving',
    description: expect.any(Object),
    kinds: ['starter'],
    holdMinutes: 60,
    totalMinutes: 5,
    ingredients: [{ id: 'soup:salt', name: { en: 'salt', tr: 'salt', de: 'salt' }, foodId: 'salt', aisle: 'pantry' }],
    steps: expect.any(Array),
  })
})

test('a row of a repeated food resolves its id, note and group', () => {
  const ingredients = [
    buildRow('onion', 300, { group: 'soup', preparationIds: ['peeled', 'chopped'] }),
    buildRow('onion', 50, { group: 'topping' }),
  ]

  expect(compileRecipe({ ingredients }).ingredients[0]).toEqual({
    id: 'soup:onion.soup',
    amount: 300,
    unit: 'g',
    name: { en: 'onions', tr: 'soğan', de: 'Zwiebeln' },
    note: { en: 'peeled, chopped', tr: 'soyulmuş, doğranmış', de: 'geschält, gehackt' },
    group: { en: 'Soup', tr: 'Çorba', de: 'Suppe' },
    foodId: 'onion',
    aisle: 'produce',
  })
})

test.each([
  [{ amount: 0.5, unit: 'piece' }, 'Zwiebel'],
  [{ amount: 1, unit: 'piece' }, 'Zwiebel'],
  [{ amount: 1.5, unit: 'piece' }, 'Zwiebeln'],
  [{ amount: 1, unit: 'g' }, 'Zwiebeln'],
  [{}, 'Zwiebeln'],
])('the name for %j is %s', (quantity, expectedName) => {
  const [ingredient] = compileRecipe({ ingredients: [{ ...quantity, foodId: 'onion' }] }).ingredients

  expect(ingredient.name.de).toBe(expectedName)
})

test('a step has full ingredient ids and duration offsets per language', () => {
  const text = { en: 'Simmer 18 min.', tr: '18 dakika pişirin.', de: 'Dann 18 Minuten köcheln.' }

  expect(compileRecipe({ step: text }).steps[0]).toEqual({
    id: 'soup:step-1',
    text,
    durations: {
      en: [{ start: 7, end: 13, seconds: 1080 }],
      tr: [{ start: 0, end: 9, seconds: 1080 }],
      de: [{ start: 5, end: 15, seconds: 1080 }],
    },
    timing: { handsOnMinutes: 19, unattendedMinutes: 0 },
    ingredientIds: ['soup:red_lentils', 'soup:salt'],
  })
})

test('omitted ingredientIds become an empty array', () => {
  expect(compileRecipe().steps[1].ingredientIds).toEqual([])
})

test('a collection keeps its source fields and sets the chefCollectionId of its recipes', () => {
  const collection = buildCollection({ recipeIds: ['stew'] })

  const seed = compileFile('catalog.seed', {
    [SOUP_FILE]: [buildRecipe(), buildRecipe({ id: 'stew' })],
    'catalog/collections.yaml': [collection],
  })

  expect(seed.collections).toEqual([collection])
  expect(seed.recipes.map(recipe => recipe.chefCollectionId)).toEqual([undefined, 'saucier'])
})

test('a food takes its aisle from the file name', () => {
  const rum = buildFood('rum', {
    synonyms: { tr: ['rom'] },
    listName: { de: 'Rum (braun)' },
    varieties: { en: ['dark rum'] },
    families: ['alcohol'],
  })

  expect(compileFile('foods.json', { 'catalog/foods/drinks.yaml': { rum } })).toContainEqual({
    id: 'rum',
    aisle: 'drinks',
    names: { en: ['rum'], tr: ['rum'], de: ['rum'] },
    listName: { de: 'Rum (braun)' },
    synonyms: { en: [], tr: ['rom'], de: [] },
    varieties: { en: ['dark rum'], tr: [], de: [] },
    flags: [],
    families: ['alcohol'],
  })
})

test('the hash changes exactly when the seed changes', () => {
  const [firstHash, repeatedHash, changedHash] = [4, 4, 6].map(
    baseYield => compileFile('catalogVersion.json', { [SOUP_FILE]: [buildRecipe({ baseYield })] }).hash,
  )

  expect(repeatedHash).toBe(firstHash)
  expect(changedHash).not.toBe(firstHash)
})

test('a seed recipe omits its illustration', () => {
  expect(compileRecipe({ illustration: { vessel: 'bowl', layers: [{ part: 'soup' }] } })).toEqual(compileRecipe({}))
})
