import { expect } from '@playwright/test'

import { buildPosture, POSTURE_PRESETS } from '../dev/fakes/posturePresets'
import { getRecipe } from './support/catalog'
import { doubleTap } from './support/doubleTap'
import { emulateSafeArea } from './support/emulateSafeArea'
import { test } from './support/fixtures'

const RISOTTO = getRecipe('parmesan-risotto')

test.beforeEach(({ app }) => app.launchApp())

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
  await app.emulateDevice({ ...POSTURE_PRESETS.folded, ...buildPosture('folded') })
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

test('in Cook Mode, Next repeats up to the last step and Finish acts once', async ({ app, page }) => {
  const stepCount = RISOTTO.steps.length
  await app.showRecipe(getRecipe('roast-chicken'))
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
