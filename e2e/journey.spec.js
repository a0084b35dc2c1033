import { expect } from '@playwright/test'

import { getRecipe } from './support/catalog'
import { LOCALES, test } from './support/fixtures'

const RISOTTO = getRecipe('parmesan-risotto')

for (const locale of LOCALES) {
  test.describe(locale, () => {
    test.use({ locale })

    test('a scaled recipe, its shopping list, step and timers survive a reload', async ({ app, page }) => {
      await app.launchApp()
      await app.showRecipe(RISOTTO)
      await app.findControl('button', /^300 g/).click()
      await app.fillField('scale.onHandLabel', '250')
      await app.pressButton('scale.apply')
      await app.pressButton('recipe.addToList')
      await app.startCooking(1)
      await app.pressButton('cook.timer')
      await app.pressButton('cook.next')
      await page.getByTestId('step-pane').getByTestId('step-text').getByRole('button').click()
      await app.findControl('checkbox', /^250 g/).click()
      await expect(page.getByTestId('heat-bars')).toContainText(/01:(5[0-8]|4\d)/)

      await page.reload()

      await app.selectTab('Shopping')
      await expect(app.findControl('checkbox', / 833 ml$/)).toBeVisible()
      await app.selectTab('Library')
      await app.findControl('button', RISOTTO.title[app.language]).click()
      await expect(page.getByRole('tab')).toContainText('3/6')
      await expect(app.findControl('checkbox', /^250 g/)).toBeChecked()
      await expect(page.getByTestId('heat-bars').getByRole('timer')).toHaveCount(2)
    })
  })
}
