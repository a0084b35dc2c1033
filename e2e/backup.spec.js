import { expect } from '@playwright/test'

import { SAMPLE_BLOG_TEXT } from '../dev/samples/sampleTexts'
import { AppDriver } from './support/AppDriver'
import { test } from './support/fixtures'

test('a backup file carries a pasted recipe to another install', async ({ app, page, browser }) => {
  await app.launchApp()
  await app.pressButton('create.open')
  await app.pressButton('create.paste')
  await app.fillField('import.textLabel', SAMPLE_BLOG_TEXT)
  await app.pressButton('import.parse')
  await app.pressButton('common.save')
  await app.pressButton('recipe.addToList')
  await app.pressButton('common.back')
  await app.pressButton('settings.title')
  const [download] = await Promise.all([page.waitForEvent('download'), app.pressButton('transfer.backup.label')])

  const otherApp = new AppDriver(await browser.newPage(), 'en')
  await otherApp.launchApp()
  await otherApp.pressButton('settings.title')
  const [fileChooser] = await Promise.all([
    otherApp.page.waitForEvent('filechooser'),
    otherApp.pressButton('transfer.restore.label'),
  ])
  await fileChooser.setFiles(await download.path())
  await otherApp.pressButton('common.ok')
  await otherApp.pressButton('common.back')

  await expect(otherApp.findControl('button', 'Lemon Barley Soup')).toBeVisible()
})
