import { findRecipes } from '../support/findRecipes'
import { advanceTime } from '../support/launchStores'
import { USER_STEW } from '../support/recipeBuilders'
import { launchSampleStores } from '../support/sampleStores'

let stores

beforeEach(async () => (stores = await launchSampleStores()))

const findIds = query => findRecipes(stores.library, { query }).map(summary => summary.id)
const isIndexComplete = () => stores.searchIndex.wordIndexes.every(wordIndex => wordIndex.isComplete)

const CHANGES = [
  ['a note', ({ annotations }) => annotations.saveNote('soup', 'For Grandma'), 'soup'],
  ['a tag', ({ tags }) => tags.addTag('omelet', 'Grandma'), 'omelet'],
  ['a recipe', ({ recipes }) => recipes.saveRecipe({ ...USER_STEW, attribution: 'Grandma’s notebook' }), 'stew'],
]

test.each(CHANGES)('search finds %s as soon as it is saved', async (_, applyChange, expectedId) => {
  expect(findIds('grandma')).toEqual([])

  await applyChange(stores)

  expect(findIds('grandma')).toEqual([expectedId])
})

test.each([
  ...CHANGES.map(change => change.slice(0, 2)),
  ['a filter', ({ library }) => library.toggleFilter('isQuick')],
])('saving %s does not index the catalog again', async (_, applyChange) => {
  const [catalogIndex] = stores.searchIndex.wordIndexes

  await applyChange(stores)

  expect(stores.searchIndex.catalogIndex === catalogIndex).toBe(true)
})

test('a note stays with its recipe when an earlier recipe is deleted', async () => {
  await stores.recipes.saveRecipe(USER_STEW)
  await stores.recipes.saveRecipe({ ...USER_STEW, id: 'second' })
  await stores.annotations.saveNote('second', 'Grandma')

  await stores.recipes.deleteRecipe('stew')

  expect(findIds('grandma')).toEqual(['second'])
})

test('a list without a query does not wait for the index', () => {
  expect(findIds('')).toHaveLength(2)
  expect(isIndexComplete()).toBe(false)
})

test('a launch does not build the index', async () => {
  await advanceTime(1000)

  expect(isIndexComplete()).toBe(false)
})

test('prepareIndexes builds the index without a query', async () => {
  stores.searchIndex.prepareIndexes()

  await advanceTime(1000)

  expect(isIndexComplete()).toBe(true)
})

test('a change of language discards the index', async () => {
  findIds('soup')

  await stores.settings.setLanguage('de')

  expect(isIndexComplete()).toBe(false)
})
