import { USER_STEW } from '../support/recipeBuilders'
import { launchSampleStores } from '../support/sampleStores'

const USER_PIE = { ...USER_STEW, id: 'pie', title: { en: 'Pie', tr: 'Pie', de: 'Pie' } }
const buildBuiltinRecipe = id => ({ ...USER_STEW, id, source: 'builtin', title: { en: id, tr: id, de: id } })

let stores

beforeEach(async () => {
  stores = await launchSampleStores({ recipes: ['tart', 'broth'].map(buildBuiltinRecipe) })
  stores.library.findRecipes({})
})

test('a saved recipe is sorted by title among the built-in recipes', async () => {
  await stores.recipes.saveRecipe(USER_PIE)

  expect(stores.library.findRecipes({}).map(summary => summary.id)).toEqual(['broth', 'pie', 'tart'])
})

test('saving a recipe does not index the built-in recipes again', async () => {
  const { builtinSegment } = stores.library

  await stores.recipes.saveRecipe(USER_PIE)

  expect(stores.library.builtinSegment).toBe(builtinSegment)
})
