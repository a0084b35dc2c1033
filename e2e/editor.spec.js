import { expect } from '@playwright/test'
import { strToU8, zipSync } from 'fflate'

import { test } from './support/fixtures'

const MAX_TAP_COUNT = 8
const INGREDIENT_LINES = [
  '500 g potatoes',
  '100 g breadcrumbs',
  '2 eggs',
  '1 onion',
  '50 g butter',
  '3 tbsp flour',
  '1 tsp salt',
  '200 ml milk',
]
const STEP_TEXTS = ['Boil the potatoes.', 'Mash them with the milk.', 'Coat in the crumbs.', 'Fry until golden.']

test('eight ingredients and four steps take at most eight taps besides typing', async ({ app, page }) => {
  await app.launchApp()
  await page.evaluate(() => {
    globalThis.tapCount = 0
    document.addEventListener('pointerdown', () => globalThis.tapCount++, true)
  })

  await app.pressButton('create.open')
  await app.pressButton('create.write')
  await expect(app.findControl('textbox', app.t('editor.title'))).toBeFocused()
  await page.keyboard.type(['Croquettes', ...INGREDIENT_LINES, '', ''].join('\n'))
  await expect(app.findControl('textbox', app.t('editor.addStep'))).toBeFocused()
  await page.keyboard.type(STEP_TEXTS.join('\n'))
  await app.pressButton('common.save')

  await expect(app.findControl('heading', 'Croquettes')).toBeVisible()
  for (const line of INGREDIENT_LINES) await expect(app.findControl('button', line)).toBeVisible()
  await app.scrollRecipe(400)
  for (const text of STEP_TEXTS) await expect(page.getByText(text).or(page.getByLabel(text)).first()).toBeVisible()
  expect(await page.evaluate(() => globalThis.tapCount)).toBeLessThanOrEqual(MAX_TAP_COUNT)
})

test('Return in an ingredient moves the focus to a new row below it', async ({ app, page }) => {
  await app.launchApp()
  await app.pressButton('create.open')
  await app.pressButton('create.write')
  await app.fillField('editor.addIngredient', '2 eggs\n1 onion')

  await app.findControl('button', '2 eggs').click()
  await app.findControl('textbox', app.t('editor.name')).press('Enter')
  await page.keyboard.type('100 g breadcrumbs\n\n')

  await expect(page.getByRole('button', { name: /^\d/ })).toHaveText([/^2eggs/, /^100 gbreadcrumbs/, /^1onion/])
  await expect(app.findControl('textbox', app.t('editor.name'))).toBeHidden()
})

test('a ZIP of notes is imported, and its summary names what was left out', async ({ app, page }) => {
  const note = strToU8(['Croquettes', ...INGREDIENT_LINES, ...STEP_TEXTS].join('\n'))
  const buffer = Buffer.from(zipSync({ 'Croquettes.txt': note, 'Stew.pdf': note }))
  await app.launchApp()
  await app.pressButton('create.open')
  await app.pressButton('create.paste')
  await app.findControl('tab', app.t('import.tabs.file')).click()

  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), app.pressButton('transfer.archive.label')])
  await fileChooser.setFiles({ name: 'Notes.zip', mimeType: 'application/zip', buffer })

  await expect(page.getByRole('dialog')).toContainText(/1 recipe imported.*Stew\.pdf/)
})
