import { formatCatalogSeed, parseCatalogSeed } from '../../../app/domain/catalog/catalogSeed'

const SEED = {
  collections: [{ id: 'hearth' }],
  recipes: [{ id: 'soup' }, { id: 'stew', note: 'a,\nb' }, { id: 'pie' }],
}
const SEED_TEXT = formatCatalogSeed(SEED)

test('the seed text is one JSON document', () => {
  expect(JSON.parse(SEED_TEXT)).toEqual(SEED)
})

test.each([0, 1, 3])('parseCatalogSeed reads a seed of %i recipes', recipeCount => {
  const expectedRecipes = SEED.recipes.slice(0, recipeCount)

  const { collections, recipes } = parseCatalogSeed(formatCatalogSeed({ ...SEED, recipes: expectedRecipes }))

  expect([collections, recipes.length, recipes.slice()]).toEqual([[{ id: 'hearth' }], recipeCount, expectedRecipes])
})

test('slice parses no recipe outside its range', () => {
  const { recipes } = parseCatalogSeed(SEED_TEXT.replace('"soup"', 'invalid'))

  expect(recipes.slice(2, 100)).toEqual([{ id: 'pie' }])
})

test.each([1, 2, 3, 8])('parseCatalogSeed rejects a text without its last %i characters', characterCount => {
  expect(() => parseCatalogSeed(SEED_TEXT.slice(0, -characterCount))).toThrow(/JSON/)
})
