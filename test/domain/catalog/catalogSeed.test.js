import { formatCatalogSeed, parseCatalogSeed, splitCatalogSeed } from '../../../app/domain/catalog/catalogSeed'

const SEED = {
  collections: [{ id: 'hearth' }],
  recipes: [{ id: 'soup' }, { id: 'stew', note: 'a,\nb' }, { id: 'pie' }],
}
const SEED_TEXT = formatCatalogSeed(SEED)

test('each recipe is one line of JSON', () => {
  expect(
    SEED_TEXT.split('\n')
      .slice(1)
      .map(line => JSON.parse(line)),
  ).toEqual(SEED.recipes)
})

test.each([0, 1, 3])('parseCatalogSeed reads a seed of %i recipes', recipeCount => {
  const seed = { ...SEED, recipes: SEED.recipes.slice(0, recipeCount) }

  expect(parseCatalogSeed(formatCatalogSeed(seed))).toEqual(seed)
})

test('splitCatalogSeed parses no recipe', () => {
  expect(splitCatalogSeed(SEED_TEXT.replace('"soup"', 'invalid')).recipeLines).toHaveLength(3)
})

test('splitCatalogSeed rejects a seed without its last line', () => {
  expect(() => splitCatalogSeed(SEED_TEXT.slice(0, SEED_TEXT.lastIndexOf('\n')))).toThrow('recipeCount is 3')
})
