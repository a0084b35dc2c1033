import { RecipeList } from '../../app/store/library/RecipeList'
import { findRecipes } from '../support/findRecipes'
import { relaunchStores } from '../support/launchStores'
import { buildRecipe } from '../support/recipeBuilders'
import { getMessageText, launchSampleStores, restoreBackup, saveBackup } from '../support/sampleStores'

const RECIPES = [
  { ...buildRecipe('korma', { totalMinutes: 26, ingredientLines: ['50 g cashews'] }), cuisine: 'in', kinds: ['curry'] },
  buildRecipe('omelet', { totalMinutes: 10, ingredientLines: ['2 eggs', '50 g bacon'] }),
  buildRecipe('chicken soup', { totalMinutes: 25, chapter: 'soups-stews', ingredientLines: ['1 l chicken stock'] }),
  buildRecipe('jelly', { totalMinutes: null, ingredientLines: ['5 g gelatin'] }),
]

let stores

beforeEach(async () => (stores = await launchSampleStores({ recipes: RECIPES })))

const findIds = (criteria = {}) => findRecipes(stores.library, criteria).map(summary => summary.id)
const excludeFamily = family => stores.library.setExcluded('excludedFamilies', [family], true)

async function saveUserRecipe(...ingredientLines) {
  await stores.recipes.saveRecipe(buildRecipe('mine', { source: 'manual', ingredientLines }))
  return stores.recipes.summariesById.get('mine')
}

test.each([
  [{ isQuick: true }, ['chicken soup', 'omelet']],
  [{ isVegetarian: true }, ['korma']],
  [{ isPorkFree: true }, ['chicken soup', 'korma']],
  [{ excludedFamilies: ['nuts', 'egg'] }, ['chicken soup', 'jelly']],
  [{ excludedFoodIds: ['cashew', 'retired_food'] }, ['chicken soup', 'jelly', 'omelet']],
])('the filters %j pass %j and count the others', (filters, expected) => {
  stores.settings.updateSettings(filters)

  expect(findIds().sort()).toEqual(expected)
  expect(stores.library.getResults({}).hiddenCount).toBe(RECIPES.length - expected.length)
})

test('the hidden count covers only matches of the query', () => {
  stores.library.toggleFilter('isVegetarian')

  expect(stores.library.getResults({ query: 'bacon' })).toMatchObject({ recipeCount: 0, hiddenCount: 1 })
})

test.each([[[]], [['1 egg', '1 tsp zorblax']]])('a recipe with the ingredients %j passes no diet', async lines => {
  await saveUserRecipe(...lines)

  stores.library.toggleFilter('isPorkFree')

  expect(findIds()).not.toContain('mine')
})

test.each([
  ['nuts', ['50 g cashew zorblax'], ['cashew']],
  ['dairy', ['200 ml coconut milk', '1 tsp zorblax'], []],
])('leaving out %s, the ingredients %j contain %j', async (family, lines, expectedFoodIds) => {
  const summary = await saveUserRecipe(...lines)

  excludeFamily(family)

  expect(summary.foodIds).toContain(null)
  expect(stores.library.listConflictingFoods(summary).map(food => food.id)).toEqual(expectedFoodIds)
  expect(findIds().includes('mine')).toBe(expectedFoodIds.length === 0)
})

test('the saved filters hide nothing in Favorites and My Recipes', async () => {
  await saveUserRecipe('50 g bacon')
  stores.annotations.toggleFavorite('korma')

  stores.settings.updateSettings({ isQuick: true, isVegetarian: true, excludedFamilies: ['nuts'] })

  expect([findIds({ isFavorite: true }), findIds({ isUserRecipe: true })]).toEqual([['korma'], ['mine']])
})

test('what is left out survives a restart and a backup', async () => {
  await excludeFamily('nuts')
  await stores.library.setExcluded('excludedFoodIds', ['bacon'], true)
  const backup = await saveBackup(await relaunchStores(stores))
  stores = await launchSampleStores({ recipes: RECIPES })

  await restoreBackup(stores, backup)

  expect(findIds().sort()).toEqual(['chicken soup', 'jelly'])
})

test('Undo restores cleared filters', async () => {
  await excludeFamily('nuts')
  await stores.library.clearFilters()
  expect([getMessageText(stores), stores.library.hasActiveFilter]).toEqual(['Filters cleared.', false])

  await stores.messages.message.onUndo()

  expect(stores.library.filters.excludedFamilies).toEqual(['nuts'])
})

test.each([
  [{ cuisine: 'in' }, ['korma']],
  [{ kind: 'curry' }, ['korma']],
  [{ chapter: 'soups-stews' }, ['chicken soup']],
  [{ tag: 'SUNDAY' }, ['omelet']],
  [{ tag: 'deleted' }, []],
  [{ isCooked: true }, ['jelly']],
])('the criteria %j list %j', async (criteria, expected) => {
  await stores.tags.addTag('omelet', 'Sunday')
  await stores.history.setCooked('jelly', true)

  expect(findIds(criteria)).toEqual(expected)
})

test.each([
  ['bestMatch', ['mine', 'korma', 'jelly', 'omelet', 'chicken soup']],
  ['name', ['chicken soup', 'jelly', 'korma', 'mine', 'omelet']],
  ['time', ['omelet', 'chicken soup', 'korma', 'mine', 'jelly']],
  ['rating', ['chicken soup', 'jelly', 'mine', 'korma', 'omelet']],
  ['lastCooked', ['omelet', 'chicken soup', 'mine', 'korma', 'jelly']],
])('sorting by %s gives %j', async (sortOrder, expected) => {
  await saveUserRecipe()
  await stores.annotations.setRating('jelly', 2)
  await stores.annotations.setRating('chicken soup', 5)
  await stores.history.setCooked('chicken soup', true, '2025-12-31')
  await stores.history.setCooked('omelet', true, '2026-01-02')

  expect(findIds({ sortOrder })).toEqual(expected)
})

test('sorting by newest lists user recipes by creation time, before the catalog', async () => {
  await saveUserRecipe()
  await stores.recipes.saveRecipe({ ...buildRecipe('later one', { source: 'manual' }), createdAt: 2000 })

  expect(findIds({ sortOrder: 'newest' }).slice(0, 2)).toEqual(['later one', 'mine'])
})

test('hidden recipes show until the query changes', () => {
  excludeFamily('nuts')
  const list = new RecipeList(stores, { query: 'korma' })

  list.updateCriteria({ showsHidden: true })
  expect(list.firstRecipeId).toBe('korma')
  list.updateCriteria({ query: 'cashews' })

  expect(list.firstRecipeId).toBeNull()
})

test('Surprise Me during the first load says that the recipes are loading', async () => {
  stores = await launchSampleStores({ readCatalogSeed: () => new Promise(() => {}) })

  expect(stores.library.pickSurpriseId({})).toBeNull()
  expect(getMessageText(stores)).toBe('The recipes are still loading. Try again in a moment.')
})
