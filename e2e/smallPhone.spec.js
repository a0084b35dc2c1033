import { expect } from '@playwright/test'

import { findLongestTitleRecipe, getRecipe } from './support/catalog'
import { LOCALES, test } from './support/fixtures'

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
  })
}
