import { findRecipes } from '../support/findRecipes'
import { advanceTime, relaunchStores } from '../support/launchStores'
import { buildRecipe, OMELET, SOUP, USER_STEW } from '../support/recipeBuilders'
import { getMessageText, launchSampleStores } from '../support/sampleStores'

const BROTH = buildRecipe('broth', { totalMinutes: 25, ingredientLines: ['1 l chicken stock'] })
let stores

beforeEach(async () => (stores = await launchSampleStores({ recipes: [SOUP, OMELET, BROTH] })))

const getIds = summaries => summaries.map(summary => summary.id)
const pickSurpriseIds = () => Array.from({ length: 30 }, () => stores.library.pickSurpriseId({}))

test.each([
  [['isQuick'], ['broth', 'omelet']],
  [['isVegetarian'], ['soup']],
  [['isPorkFree'], ['broth', 'soup']],
  [['isQuick', 'isPorkFree'], ['broth']],
])('with the filters %j, Surprise Me picks among %j', (filterNames, expected) => {
  filterNames.forEach(stores.library.toggleFilter)

  expect(new Set(pickSurpriseIds())).toEqual(new Set(expected))
})

test('Surprise Me does not repeat its last pick', () => {
  const pickedIds = pickSurpriseIds()

  expect(pickedIds.filter((id, index) => id === pickedIds[index - 1])).toEqual([])
})

test('Surprise Me reports that nothing matches', () => {
  stores.library.toggleFilter('isQuick')
  stores.library.toggleFilter('isVegetarian')

  expect(stores.library.pickSurpriseId({})).toBeNull()
  expect(getMessageText(stores)).toBe('No recipe matches these filters.')
})

test('Surprise Me reports that the query finds nothing', () => {
  expect(stores.library.pickSurpriseId({ query: 'durian' })).toBeNull()
  expect(getMessageText(stores)).toMatch(/^No recipe found/)
})

test('hasQueryMatch ignores the filters', () => {
  stores.library.toggleFilter('isVegetarian')

  expect(['bacon', 'durian'].map(query => stores.library.getResults({ query }).hasQueryMatch)).toEqual([true, false])
})

test('search follows the language setting', () => {
  expect(findRecipes(stores.library, { query: 'yumurta' })).toEqual([])

  stores.settings.setLanguage('tr')

  expect(getIds(findRecipes(stores.library, { query: 'yumurta' }))).toEqual(['omelet'])
})

test('search follows a recipe being saved and deleted', async () => {
  await stores.recipes.saveRecipe(USER_STEW)
  expect(getIds(findRecipes(stores.library, { query: 'carrot' }))).toEqual(['stew'])

  await stores.recipes.deleteRecipe('stew')

  expect(findRecipes(stores.library, { query: 'carrot' })).toEqual([])
})

test('My Recipes lists the most recently changed first', async () => {
  await stores.recipes.saveRecipe(USER_STEW)
  await stores.recipes.saveRecipe({ ...USER_STEW, id: 'newer', updatedAt: 2000 })

  expect(getIds(stores.library.userSummaries)).toEqual(['newer', 'stew'])
})

test('favorites survive a restart, most recent first', async () => {
  for (const recipeId of ['soup', 'broth', 'omelet', 'broth']) {
    stores.annotations.toggleFavorite(recipeId)
    await advanceTime(1000)
  }

  expect(getIds((await relaunchStores(stores)).library.favoriteSummaries)).toEqual(['omelet', 'soup'])
})

test('the favorite filter narrows a search', () => {
  stores.annotations.toggleFavorite('omelet')

  expect(getIds(findRecipes(stores.library, { query: 'onion', isFavorite: true }))).toEqual(['omelet'])
})
