import { expect } from '@playwright/test'

import { findLongestTitleRecipe } from './support/catalog'
import { LOCALES, test } from './support/fixtures'
import { emulateFontScale, findClippedTexts } from './support/measurements'
import { visitScreens } from './support/visitScreens'

for (const locale of LOCALES) {
  test.describe(locale, () => {
    test.use({ locale, viewport: { width: 360, height: 780 } })

    test('no screen clips its text at 200%', async ({ app, page }) => {
      async function measureScaledScreen() {
        await page.evaluate(emulateFontScale)
        return page.evaluate(findClippedTexts)
      }

      await app.setFontScale(2)
      await visitScreens(app, screenName => expect.poll(measureScaledScreen, screenName).toEqual([]))
    })

    test('the longest title fits its Library card', async ({ app, page }) => {
      const recipe = findLongestTitleRecipe(app.language)
      await app.launchApp()
      await app.showRecipe(recipe)
      await app.findControl('checkbox', app.t('recipe.favorite')).click()
      await app.returnToLibrary()
      await page.getByTestId('library-page').evaluate(element => (element.scrollTop = element.scrollHeight))

      await expect(app.findControl('button', recipe.title[app.language])).toBeVisible()
      expect(await page.evaluate(findClippedTexts)).toEqual([])
    })
  })
}
