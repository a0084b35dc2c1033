import { expect } from '@playwright/test'

import { formatDay } from '../app/i18n/calendarFormatters'
import { POSTURE_PRESETS } from '../dev/fakes/posturePresets'
import { getRecipe } from './support/catalog'
import { test } from './support/fixtures'

test('a planned meal shows what is due in every posture after a restart', async ({ app, page }) => {
  await page.clock.install({ time: new Date(2027, 0, 16, 12) })
  await app.launchApp()
  for (const recipeId of ['roast-chicken', 'hasselback-potatoes']) {
    await app.showRecipe(getRecipe(recipeId))
    await app.pressButton('plan.addToPlan')
    await app.findControl('button', formatDay('2027-01-16', app.t)).click()
    await app.returnToLibrary()
  }
  await app.pressButton('timeline.chooseTime')
  await app.pressButton('timeline.cook')
  await app.pressButton('cook.exit')
  await app.pressButton('common.back')
  await app.selectTab('Plan')
  await app.pressButton('plan.addToList', { count: 2 })
  await expect(page.getByText(app.t('plan.addedToList', { count: 2 }))).toBeVisible()

  await app.launchApp()
  await page.getByRole('button', { name: app.t('timeline.serveAt', { time: '' }) }).click()
  await app.pressButton('recipe.continueCooking')

  for (const presetName of Object.keys(POSTURE_PRESETS)) {
    await app.emulatePreset(presetName)
    await expect(page.getByRole('button', { name: app.t('timeline.dueNext') }), presetName).toBeInViewport({ ratio: 1 })
  }
})
