import { expect } from '@playwright/test'

import { getRecipe, serveCatalog } from './support/catalog'
import { doubleTap } from './support/doubleTap'
import { emulateSafeArea } from './support/emulateSafeArea'
import { test } from './support/fixtures'

const RISOTTO = getRecipe('parmesan-risotto')
const CHICKEN = getRecipe('roast-chicken')

test.beforeEach(async ({ app, page }) => {
  await serveCatalog(page, [RISOTTO, CHICKEN])
  await app.launchApp()
})

test('on the Timers tab, a double tap acts once except on +1 min', async ({ app, page }) => {
  const cards = page.getByTestId('timer-card')
  await app.selectTab('Timers')

  for (const label of ['5 min', '30 min']) await doubleTap(app.findControl('button', label))
  await expect(app.findControl('button', 'Pause')).toHaveCount(2)

  await doubleTap(app.findControl('button', 'Cancel').first())
  await expect(cards).toHaveCount(1)

  await doubleTap(app.findControl('button', '+1 min'))
  await expect(cards).toContainText('31:')
})

test('on the Cover Screen, a double tap acts once', async ({ app, page }) => {
  const items = page.getByTestId('cover-screen').getByRole('checkbox')
  await app.startPresetTimers([30])
  await app.showRecipe(RISOTTO)
  await app.pressButton('recipe.addToList')
  await app.pressButton('common.dismissMessage')
  await emulateSafeArea(page, { top: 24, bottom: 24 })
  await app.emulatePreset('folded')
  await expect(items.nth(2)).toBeInViewport({ ratio: 1 })
  const secondItemText = await items.nth(1).textContent()

  await doubleTap(app.findControl('button', 'Pause'))
  await expect(app.findControl('button', 'Resume')).toBeVisible()

  await doubleTap(items.first())
  await expect(items.first()).toHaveText(secondItemText)
})

test("a double tap on a sheet's button does not reach the screen behind it", async ({ app, page }) => {
  await app.showRecipe(RISOTTO)
  await page.getByRole('button', { name: /300 g/ }).click()

  await doubleTap(app.findControl('button', 'Cancel'))

  await expect(app.findControl('button', 'Start cooking')).toBeVisible()
})

test('a double tap on Scale recipe adds nothing to the shopping list', async ({ app, page }) => {
  await app.showRecipe(RISOTTO)
  await page.getByRole('button', { name: /300 g/ }).click()
  await app.fillField('scale.onHandLabel', '150')

  await doubleTap(app.findControl('button', 'Scale recipe'))

  await expect(page.getByText(/for your 150 g/)).toBeVisible()
  await app.returnToLibrary()
  await app.selectTab('Shopping')
  await expect(page.getByText(app.t('shopping.emptyTitle'))).toBeVisible()
})

test("a double tap on the Cover Screen's Dismiss leaves the next timer running", async ({ app }) => {
  // This timer runs out in real time, because page.clock would replace the timestamps of the taps.
  await app.selectTab('Timers')
  await app.pressButton('duration.minutes', { value: 30 })
  await app.pressButton('timers.custom')
  await app.fillField('timers.customTime', '0:02')
  await app.pressButton('timers.start')
  await app.emulatePreset('folded')

  await doubleTap(app.findControl('button', 'Dismiss'))

  await expect(app.findControl('button', 'Pause')).toBeVisible()
})

test('a double tap removes one recipe from the shopping list', async ({ app }) => {
  const removeButtons = app.findControl('button', /^Remove the items of/)
  for (const recipe of [RISOTTO, CHICKEN]) {
    await app.showRecipe(recipe)
    await app.pressButton('recipe.addToList')
    await app.returnToLibrary()
  }
  await app.selectTab('Shopping')
  await app.pressButton('shopping.forRecipes', { count: 2 })

  await doubleTap(removeButtons.first())

  await expect(removeButtons).toHaveCount(1)
})

test('a double tap removes one step in the editor', async ({ app }) => {
  const removeButtons = app.findControl('button', /^Remove: /)
  await app.pressButton('create.open')
  await app.pressButton('create.write')
  await app.fillField('editor.addStep', 'Boil.\nMash.\nFry.')
  for (const number of [1, 2, 3]) await app.findControl('button', `Options: Step ${number}`).click()

  await doubleTap(removeButtons.first())

  await expect(removeButtons).toHaveCount(2)
})

test('in Cook Mode, Next repeats up to the last step and Finish acts once', async ({ app, page }) => {
  const stepCount = RISOTTO.steps.length
  await app.showRecipe(CHICKEN)
  await app.startCooking(0)
  await app.pressButton('cook.dishes')
  await app.fillField('cook.addDish', RISOTTO.title.en)
  await app.findControl('button', RISOTTO.title.en).click()
  for (let number = 1; number < stepCount - 3; number++) await app.pressButton('cook.next')

  await doubleTap(app.findControl('button', 'Next'))
  await doubleTap(app.findControl('button', 'Next'))
  await expect(page.getByRole('tab', { selected: true })).toContainText(`${stepCount}/${stepCount}`)

  await doubleTap(app.findControl('button', 'Finish'))
  await expect(page.getByRole('tab')).toHaveText([/Roast Chicken.*1\//])
})
