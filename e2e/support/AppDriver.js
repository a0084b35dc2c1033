import { expect } from '@playwright/test'

import { createI18n } from '../../app/i18n/createI18n'
import { buildPosture, POSTURE_PRESETS } from '../../dev/fakes/posturePresets'

const FIRST_LAUNCH_TIMEOUT_MS = 180_000

/** Operates the browser preview as a user would. Controls are named by translation key, so it works in any language. */
export class AppDriver {
  constructor(page, language) {
    this.page = page
    this.language = language
    this.t = createI18n(language).t
  }

  async launchApp() {
    await this.page.goto('/?panel=off')
    await expect(this.findControl('heading', this.t('library.collections'))).toBeVisible({
      timeout: FIRST_LAUNCH_TIMEOUT_MS,
    })
  }

  /** Takes effect at the next launch. `emulateFontScale` then enlarges the text of the current screen. */
  setFontScale(fontScale) {
    return this.page.addInitScript(value => (globalThis.emulatedFontScale = value), fontScale)
  }

  findControl(role, name) {
    return this.page.getByRole(role, { name, exact: true })
  }

  pressButton(translationKey, values) {
    return this.findControl('button', this.t(translationKey, values)).click()
  }

  selectTab(routeName) {
    return this.findControl('tab', this.t(`tabs.${routeName}`)).click()
  }

  fillField(translationKey, text) {
    return this.findControl('textbox', this.t(translationKey)).fill(text)
  }

  dismissSheet() {
    return this.findControl('button', this.t('common.close')).click({ position: { x: 4, y: 4 } })
  }

  async showRecipe(recipe) {
    const title = recipe.title[this.language]
    await this.pressButton('library.search')
    await this.fillField('library.searchPlaceholder', title)
    await this.findControl('button', title).click()
  }

  /** Scrolls the open recipe to `offset`. Its rows mount as it scrolls. */
  scrollRecipe(offset) {
    return this.page.getByTestId('recipe-page').evaluate((element, top) => (element.scrollTop = top), offset)
  }

  async returnToLibrary() {
    await this.pressButton('common.back')
    await this.pressButton('common.back')
  }

  async startCooking(stepIndex) {
    await this.pressButton('recipe.startCooking')
    for (let index = 0; index < stepIndex; index++) await this.pressButton('cook.next')
  }

  async leaveCookMode() {
    await this.pressButton('cook.exit')
    await this.pressButton('cook.leave')
  }

  async startPresetTimers(presetMinutes) {
    await this.selectTab('Timers')
    for (const value of presetMinutes) await this.pressButton('duration.minutes', { value })
    await this.selectTab('Library')
  }

  async emulateDevice({ windowSize, hinge, fold }) {
    await this.page.setViewportSize(windowSize)
    await this.page.evaluate(posture => globalThis.developmentServices.posture.overridePosture(posture), {
      hinge,
      fold,
    })
  }

  emulatePreset(presetName) {
    return this.emulateDevice({ ...POSTURE_PRESETS[presetName], ...buildPosture(presetName) })
  }

  async dragControl(locator, { x = 0, y = 0 }) {
    await locator.hover()
    const box = await locator.boundingBox()
    await this.page.mouse.down()
    await this.page.mouse.move(box.x + box.width / 2 + x, box.y + box.height / 2 + y, { steps: 30 })
    await this.page.mouse.up()
  }
}
