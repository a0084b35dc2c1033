import { autorun } from 'mobx'

import { MAX_UNUSED_RECIPE_COUNT } from '../../app/store/recipe/RecipeStore'
import { launchSampleStores, suspendApp } from '../support/sampleStores'
import { CATALOG_RECIPES } from '../support/testCatalog'

const RECIPES = CATALOG_RECIPES.filter((_, index) => index % 20 === 0)

let stores

const getIdeaIds = () => stores.browse.ideas.map(({ id }) => id)

beforeEach(async () => {
  stores = await launchSampleStores({ recipes: RECIPES })
})

test('the ideas fit the saved filters', async () => {
  await stores.library.toggleFilter('isQuick')

  expect(new Set(stores.browse.ideas.map(idea => idea.totalMinutes <= 25))).toEqual(new Set([true]))
})

test('the ideas change when the app returns on the next day', async () => {
  const dispose = autorun(getIdeaIds)
  const previousIds = getIdeaIds()

  await suspendApp(stores, 24 * 60 * 60_000)

  expect(getIdeaIds()).not.toEqual(previousIds)
  dispose()
})

test('eviction keeps the observed recipes and the latest others', async () => {
  const recipeIds = RECIPES.slice(0, 30).map(({ id }) => id)
  for (const recipeId of recipeIds) await stores.recipes.loadRecipe(recipeId)
  const dispose = autorun(() => stores.recipes.recipesById.get(recipeIds[0]))

  stores.recipes.evictUnusedRecipes()

  expect([...stores.recipes.recipesById.keys()]).toEqual([recipeIds[0], ...recipeIds.slice(-MAX_UNUSED_RECIPE_COUNT)])
  dispose()
})
