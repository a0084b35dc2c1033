// One installation with the whole catalog goes through these tests in order.
import { when } from 'mobx'

import { getStepChips } from '../../app/domain/timer/getStepChips'
import { createI18n } from '../../app/i18n/createI18n'
import { createStores } from '../../app/store/createStores'
import { createPickedFile } from '../support/createPickedFile'
import { findRecipes } from '../support/findRecipes'
import { createHermesServices } from './createHermesServices'

const BLOG_PAGE = `Home | Recipes | About
Leek Soup for a Wet Tuesday
Jump to Recipe
It rained all week, and by Tuesday there was nothing in the house but leeks.
Subscribe to the newsletter
Prep time: 10 minutes
Cook time: 20 minutes
Serves 4
Ingredients
2 leeks
400 g potatoes
750 ml vegetable stock
Method
1. Slice the leeks and dice the potatoes.
2. Add 750 ml vegetable stock and simmer for 20 minutes.
3. Blend for 1 second and serve.
Leave a comment`

let stores
let recipe

async function launchStores() {
  const newStores = await createStores(createHermesServices(), createI18n('en'))
  await when(() => !newStores.catalog.isSeeding)
  return newStores
}

const getShoppingLines = ({ shopping }) => shopping.items.map(item => shopping.describeItem(item).text)

test('the first launch seeds the catalog', async () => {
  stores = await launchStores()

  expect(stores.recipes.summariesById.size).toBe(1800)
})

test('search ignores case and diacritics', () => {
  expect(findRecipes(stores.library, { query: 'IMAM bayildi' })[0].id).toBe('imam-bayildi')
})

test('a pasted blog page is saved without its story', async () => {
  stores.importer.setText(BLOG_PAGE)
  await stores.importer.parsePastedText()

  recipe = await stores.recipes.loadRecipe(await stores.editor.saveDraft())

  expect([recipe.title.en, recipe.totalMinutes, recipe.ingredients.length, recipe.steps.length]).toEqual([
    'Leek Soup for a Wet Tuesday',
    30,
    3,
    3,
  ])
})

test('the list receives the scaled amounts', async () => {
  const session = stores.sessions.getSession(recipe.id)
  await session.setRatio(1.5)

  await stores.shopping.addRecipe(recipe, session.ratio)

  expect(getShoppingLines(stores)).toEqual(['leek 3', 'potatoes 600 g', 'vegetable stock 1,125 ml'])
})

test('a chip starts a timer with a notification', async () => {
  stores.sessions.getSession(recipe.id).startCooking()

  stores.timers.pressChip(getStepChips(recipe, 1)[0])
  await new Promise(resolve => setTimeout(resolve, 0))

  expect(stores.services.notifications.getScheduledRequests()).toMatchObject([
    { title: 'Leek Soup for a Wet Tuesday · Simmer' },
  ])
})

test('a timer rings at its end', async () => {
  stores.timers.pressChip(getStepChips(recipe, 2)[0])

  await when(() => stores.timers.doneTimers.length > 0)

  expect(stores.alarm.isRinging).toBe(true)
})

test('a backup restores the recipe and the list on a new installation', async () => {
  await stores.transfer.saveBackup()
  const [{ fileName, bytes }] = stores.services.fileSystem.writtenFiles
  await stores.disposeStores()
  const newStores = await launchStores()
  newStores.services.fileSystem.pickFile = async () => createPickedFile(fileName, bytes)

  await newStores.transfer.restoreBackup()

  expect([await newStores.recipes.loadRecipe(recipe.id), getShoppingLines(newStores)]).toEqual([
    recipe,
    getShoppingLines(stores),
  ])
})
