import { expect } from '@playwright/test'

import { test } from './support/fixtures'

test.use({ viewport: { width: 1200, height: 1000 } })

test.beforeEach(async ({ app, page }) => {
  await app.launchApp()
  await page.goto('/')
  await app.findControl('tab', 'Library').waitFor()
  await app.findControl('button', 'Developer panel').click()
})

test('the developer panel folds the device', async ({ app, page }) => {
  await app.findControl('button', 'folded').click()

  await expect(page.getByTestId('cover-screen')).toBeVisible()
})

test('the developer panel locks the app', async ({ app }) => {
  await app.findControl('button', 'locked').click()

  await expect(app.findControl('button', 'Buy for $9.99')).toBeVisible()
})
