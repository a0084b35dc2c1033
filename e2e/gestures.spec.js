import { expect } from '@playwright/test'

import { getRecipe } from './support/catalog'
import { test } from './support/fixtures'

test.beforeEach(async ({ app }) => {
  await app.launchApp()
  await app.showRecipe(getRecipe('parmesan-risotto'))
})

test('dragging the dial past its lower end stops at a quarter', async ({ app, page }) => {
  await app.dragControl(page.getByRole('slider'), { x: 194 })

  await expect(app.findControl('button', '75 g arborio rice')).toBeVisible()
})

test('dragging a sheet down dismisses it', async ({ app, page }) => {
  await app.pressButton('recipe.moreActions')

  await app.dragControl(page.getByRole('dialog').getByRole('heading'), { y: 90 })

  await expect(page.getByRole('dialog')).toBeHidden()
})

test('dragging a shopping item by its handle reorders the aisle', async ({ app }) => {
  await app.pressButton('recipe.addToList')
  await app.returnToLibrary()
  await app.selectTab('Shopping')
  const dairyAisle = app.findControl('list', 'Dairy')

  await app.dragControl(dairyAisle.getByTestId('drag-handle').first(), { y: 70 })

  await expect(dairyAisle.getByRole('checkbox')).toHaveText([/Parmesan 90\sg/, /butter 50\sg/])
  await expect(app.page.getByRole('dialog')).toBeHidden()
})

test('a scroll into unmounted rows keeps its offset when they mount', async ({ app, page }) => {
  const names = Array.from({ length: 45 }, (_, index) => `Item #${index}`)
  const shoppingList = page.getByTestId('shopping-scroll')
  await app.returnToLibrary()
  await page.setViewportSize({ width: 320, height: 480 })
  await app.selectTab('Shopping')
  await app.fillField('shopping.addItem', names.join(', '))
  await page.keyboard.press('Enter')
  await page.getByTestId('unmounted-rows').waitFor()

  const offset = await shoppingList.evaluate(element => {
    element.scrollTop = element.scrollHeight
    return element.scrollTop
  })
  await page.getByRole('checkbox').nth(20).waitFor()

  expect(await shoppingList.evaluate(element => element.scrollTop)).toBe(offset)
})
