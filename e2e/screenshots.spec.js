// npm run screenshots writes every screen and posture to screenshots/<variant>/.
import { expect } from '@playwright/test'

import { DEVICE_CASES } from '../test/support/devices'
import { getRecipe } from './support/catalog'
import { test } from './support/fixtures'
import { emulateFontScale, findClippedTexts } from './support/measurements'
import { visitScreens } from './support/visitScreens'

const ANIMATION_DURATION_MS = 1200
const VARIANTS = {
  en: { locale: 'en-GB' },
  tr: { locale: 'tr-TR' },
  de: { locale: 'de-DE' },
  dark: { locale: 'en-GB', colorScheme: 'dark' },
  'large-text': { locale: 'de-DE', fontScale: 2 },
}
const WIDE_DEVICE_NAMES = ['Pixel Fold half open', 'tablet', 'tablet rotated']
const COOK_DEVICE_NAMES = [
  ...WIDE_DEVICE_NAMES,
  'Z Flip 6 half open',
  'Z Flip 6 closed',
  'Z Flip 7 closed',
  'Z Fold 6 fully open',
  'Z Fold 6 closed',
  'iPhone Duo half open rotated',
  'small phone',
  'phone rotated',
  'phone',
]

const getDevice = deviceName => DEVICE_CASES.find(({ name }) => name === deviceName)

for (const [variantName, { fontScale = 1, ...browserOptions }] of Object.entries(VARIANTS)) {
  async function captureScreen({ page }, screenName) {
    await page.waitForTimeout(ANIMATION_DURATION_MS)
    await page.evaluate(emulateFontScale)
    await page.screenshot({ path: `screenshots/${variantName}/${screenName}.png` })
    expect.soft(await page.evaluate(findClippedTexts), screenName).toEqual([])
  }

  async function captureDevices(app, screenName, deviceNames) {
    for (const deviceName of deviceNames) {
      await app.emulateDevice(getDevice(deviceName))
      await captureScreen(app, `${screenName}-${deviceName.toLowerCase().replaceAll(' ', '-')}`)
    }
    await app.emulateDevice(getDevice('phone'))
  }

  test.describe(variantName, () => {
    test.use(browserOptions)
    test.beforeEach(({ app }) => app.setFontScale(fontScale))

    test('screens', ({ app }) => visitScreens(app, screenName => captureScreen(app, screenName)))

    test('postures', async ({ app }) => {
      await app.launchApp()
      await app.pressButton('chapters.soups-stews')
      await captureDevices(app, 'results', WIDE_DEVICE_NAMES)
      await app.pressButton('common.back')
      await app.showRecipe(getRecipe('roast-chicken'))
      await app.startCooking(3)
      await app.pressButton('cook.timer')
      await app.leaveCookMode()
      await app.returnToLibrary()
      await captureDevices(app, 'library', WIDE_DEVICE_NAMES)
      await app.showRecipe(getRecipe('parmesan-risotto'))
      await captureDevices(app, 'recipe', WIDE_DEVICE_NAMES)
      await app.pressButton('recipe.addToList')
      await app.startCooking(1)
      await app.pressButton('cook.timer')
      await app.findControl('checkbox', /^1 /).click()
      await app.pressButton('cook.next')
      await captureDevices(app, 'cook', COOK_DEVICE_NAMES)
    })
  })
}
