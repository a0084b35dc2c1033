import { CHAPTERS } from '../../app/domain/recipe/enums'
import { findCountProblems } from '../../scripts/catalog/countRules.mjs'
import { formatProblem } from '../../scripts/catalog/problems.mjs'

const CUISINES = Object.entries({ tr: 250, de: 150, at: 30, ch: 20, it: 1350 }).flatMap(([cuisine, count]) =>
  Array(count).fill(cuisine),
)
const RECIPES = CUISINES.map((cuisine, index) => ({ cuisine, chapter: CHAPTERS[index % CHAPTERS.length] }))
const COLLECTIONS = Array.from({ length: 15 }, (_, index) => ({
  file: 'catalog/collections.yaml',
  id: `chef-${index}`,
  emblem: `emblem-${index}`,
  recipeIds: Array(index % 2 === 0 ? 12 : 30).fill('soup'),
}))

function getCountLines({ recipes = RECIPES, collections = COLLECTIONS }) {
  return findCountProblems({ recipes, collections }).map(formatProblem)
}

test('a complete catalog has no count problems', () => {
  expect(getCountLines({})).toEqual([])
})

test('a chapter must have exactly 200 recipes', () => {
  const recipes = RECIPES.with(0, { cuisine: 'tr', chapter: 'desserts' })

  expect(getCountLines({ recipes })).toEqual([
    'catalog/recipes/mains: recipe count is 199; expected 200',
    'catalog/recipes/desserts: recipe count is 201; expected 200',
  ])
})

test.each([
  ['tr', 'catalog/recipes: recipe count of cuisine tr is 249; expected at least 250'],
  ['ch', 'catalog/recipes: recipe count of cuisine de/at/ch is 199; expected at least 200'],
])('one %s recipe fewer is below the minimum', (cuisine, expectedLine) => {
  const index = CUISINES.indexOf(cuisine)

  expect(getCountLines({ recipes: RECIPES.with(index, { ...RECIPES[index], cuisine: 'it' }) })).toEqual([expectedLine])
})

test('the catalog must have 15 collections', () => {
  expect(getCountLines({ collections: COLLECTIONS.slice(1) })).toEqual([
    'catalog/collections.yaml: collection count is 14; expected 15',
  ])
})

test.each([
  ['recipe count is 11; expected 12 to 30', { recipeIds: Array(11).fill('soup') }],
  ['recipe count is 31; expected 12 to 30', { recipeIds: Array(31).fill('soup') }],
  ['emblem "emblem-0" is also used by chef-0', { emblem: 'emblem-0' }],
])('a collection is rejected when its %s', (expectedText, overrides) => {
  const collections = COLLECTIONS.with(1, { ...COLLECTIONS[1], ...overrides })

  expect(getCountLines({ collections })).toEqual([expect.stringContaining(`chef-1: ${expectedText}`)])
})
