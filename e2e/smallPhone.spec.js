import { expect } from '@playwright/test'

import { LARGE_TARGET_SIZE } from '../app/style/tokens'
import { findLongestTitleRecipe, getRecipe } from './support/catalog'
import { LOCALES, test } from './support/fixtures'
import { emulateFontScale, findClippedTexts } from './support/measurements'

for (const locale of LOCALES) {
  test.describe(locale, () => {
    test.use({ locale, viewport: { width: 320, height: 568 } })

    test('a recipe opens with an ingredient in view', async ({ app, page }) => {
      await app.launchApp()
      for (const recipe of [getRecipe('parmesan-risotto'), findLongestTitleRecipe(app.language)]) {
        await app.showRecipe(recipe)

        await expect(page.getByTestId('ingredient-row').first()).toBeInViewport({ ratio: 0.8 })
        await app.returnToLibrary()
      }
    })

    test('the paywall opens with Buy in view', async ({ app, page }) => {
      await page.goto('/?panel=off&store=locked')

      await expect(app.findControl('button', app.t('purchase.buyFor', { price: '$9.99' }))).toBeInViewport({ ratio: 1 })
    })

    test('at 200% text a recipe opens with an ingredient in view', async ({ app, page }) => {
      await app.setFontScale(2)
      await app.launchApp()

      await app.showRecipe(getRecipe('parmesan-risotto'))
      await expect(page.getByTestId('ingredient-row').first()).toBeAttached()
      await page.evaluate(emulateFontScale)

      await expect(page.getByTestId('ingredient-row').first()).toBeInViewport({ ratio: 0.5 })
    })

    test('the button that adds a dish stays in view beside three dishes', async ({ app }) => {
      await app.launchApp()
      await app.showRecipe(getRecipe('parmesan-risotto'))
      await app.startCooking(0)
      for (const { title } of ['menemen', 'hummus'].map(getRecipe)) {
        await app.pressButton('cook.dishes')
        await app.fillField('cook.addDish', title[app.language])
        await app.findControl('button', title[app.language]).click()
      }

      await expect(app.findControl('button', app.t('cook.dishes'))).toBeInViewport({ ratio: 1 })
    })
  })
}

test('three timers show their whole countdown in Cook Mode', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 })
  await app.launchApp()
  await app.startPresetTimers([5, 10, 15])
  await app.showRecipe(getRecipe('parmesan-risotto'))

  await app.startCooking(0)

  const countdowns = page.getByTestId('heat-bars').getByRole('timer')
  const overflows = await countdowns.evaluateAll(texts => texts.map(text => text.scrollWidth - text.clientWidth))
  expect(overflows).toEqual([0, 0, 0])
})

test.describe('de-DE at 200% text', () => {
  test.use({ locale: 'de-DE', viewport: { width: 320, height: 568 } })

  test.beforeEach(async ({ app, page }) => {
    await page.clock.install()
    await app.setFontScale(2)
    await app.launchApp()
  })

  test('a message stays above both buttons of a recipe', async ({ app, page }) => {
    await app.showRecipe(getRecipe('parmesan-risotto'))

    await app.pressButton('recipe.addToList')
    await page.evaluate(emulateFontScale)

    const messageBox = await page.getByTestId('message-bar').boundingBox()
    const buttonBox = await app.findControl('button', app.t('recipe.addToList')).boundingBox()
    expect(messageBox.y + messageBox.height).toBeLessThanOrEqual(buttonBox.y)
  })

  test('an ingredient name that is wider than its column wraps', async ({ app, page }) => {
    await app.showRecipe(getRecipe('cacik'))
    await page.getByText('Knoblauchzehe', { exact: true }).waitFor()

    await page.evaluate(emulateFontScale)

    expect(await page.evaluate(findClippedTexts)).toEqual([])
  })

  test('the timer strip keeps its height with two timers that ended hours ago', async ({ app, page }) => {
    await app.startPresetTimers([5, 10])

    await page.clock.fastForward('02:00:00')
    await expect(page.getByTestId('timer-strip')).toContainText('+1:')
    await page.evaluate(emulateFontScale)

    expect((await page.getByTestId('timer-strip').boundingBox()).height).toBe(LARGE_TARGET_SIZE)
  })
})
