import { expect } from '@playwright/test'

import { DEVICE_CASES } from '../test/support/devices'
import { findLongestStep, getRecipe } from './support/catalog'
import { LOCALES, test } from './support/fixtures'
import { findBadTargets, findClippedTexts, findOverlaps } from './support/measurements'

const MIN_TARGET_SIZE = 56
const COOK_MODE_REGIONS = ['step-scroll', 'heat-bars', 'checklist-scroll', 'cook-controls']

async function findLayoutProblems(page, { expectedMode, fold }) {
  const isCover = expectedMode === 'cover'
  const hasCrease = ['tabletop', 'book', 'flat'].includes(expectedMode)
  const root = page.getByTestId(isCover ? 'cover-screen' : `cook-layout-${expectedMode}`)
  return [
    ...(await root.evaluate(findBadTargets, MIN_TARGET_SIZE)),
    ...(await page.evaluate(findClippedTexts)),
    ...(isCover ? [] : await page.evaluate(findOverlaps, { testIds: COOK_MODE_REGIONS, fold: hasCrease && fold })),
  ]
}

for (const locale of LOCALES) {
  test.describe(locale, () => {
    test.use({ locale })

    test('with six timers and the longest step, controls are 56 pt, in the window and off the crease', async ({
      app,
      page,
    }) => {
      const { recipe, stepIndex } = findLongestStep(app.language)
      await app.launchApp()
      await app.startPresetTimers([10, 15, 30, 10, 15, 30])
      await app.showRecipe(recipe)
      await app.pressButton('recipe.addToList')
      await app.startCooking(stepIndex)

      for (const deviceCase of DEVICE_CASES) {
        await app.emulateDevice(deviceCase)
        await expect.poll(() => findLayoutProblems(page, deviceCase), deviceCase.name).toEqual([])
      }
    })
  })
}

test('the switcher shows three dishes at once on a small phone', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 })
  await app.launchApp()
  for (const recipeId of ['roast-chicken', 'red-lentil-soup']) {
    await app.showRecipe(getRecipe(recipeId))
    await app.startCooking(0)
    await app.pressButton('cook.exit')
    await app.returnToLibrary()
  }

  await app.showRecipe(getRecipe('parmesan-risotto'))
  await app.startCooking(0)

  for (const index of [0, 1, 2]) await expect(page.getByRole('tab').nth(index)).toBeInViewport({ ratio: 1 })
})
