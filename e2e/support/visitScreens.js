import { SAMPLE_BLOG_TEXT } from '../../dev/samples/sampleTexts'
import { CATALOG_SEED_URL, getRecipe } from './catalog'

async function visitImport(app, inspectScreen) {
  await app.pressButton('create.open')
  await inspectScreen('creation-menu')
  await app.pressButton('create.scan')
  await app.pressButton('import.allowCamera')
  await app.pressButton('import.takePhoto')
  await inspectScreen('import-scan')
  await app.findControl('tab', app.t('import.tabs.paste')).click()
  await app.fillField('import.textLabel', SAMPLE_BLOG_TEXT)
  await inspectScreen('import-paste')
  await app.pressButton('import.parse')
  await inspectScreen('import-review')
  await app.pressButton('common.save')
  await app.findControl('checkbox', app.t('recipe.favorite')).click()
  await app.pressButton('common.back')
}

async function visitEditorErrors(app, inspectScreen) {
  await app.pressButton('create.open')
  await app.pressButton('create.write')
  await app.pressButton('common.save')
  await inspectScreen('editor-errors')
  await app.pressButton('common.back')
}

async function visitEmptyResults(app, inspectScreen) {
  await app.pressButton('library.search')
  await app.fillField('library.searchPlaceholder', 'xylophone')
  await app.findControl('heading', app.t('library.noIngredientMatch')).waitFor()
  await inspectScreen('results-empty')
  await app.pressButton('common.back')
}

async function visitItemSheet(app, inspectScreen) {
  await app.selectTab('Shopping')
  await app.findControl('list', app.t('aisles.dairy')).getByRole('button').first().click()
  await inspectScreen('item-sheet')
  await app.dismissSheet()
}

async function visitTimerStates(app, inspectScreen) {
  await app.selectTab('Library')
  await app.findControl('list', app.t('library.cookingNow')).getByRole('button').click()
  await app.pressButton('cook.timer')
  await inspectScreen('new-timer-sheet')
  await app.pressButton('duration.minutes', { value: 30 })
  await app.page.clock.setSystemTime(Date.now() + 2 * 60_000)
  await inspectScreen('timer-ringing')
  await app.page.getByTestId('heat-bars').getByRole('button').first().click()
  await inspectScreen('timer-sheet')
}

/** The request for the catalog gets no response, so these launches never finish seeding. */
async function visitFirstLaunch(app, inspectScreen) {
  await app.page.route(CATALOG_SEED_URL, () => {})
  await app.page.goto('/?panel=off&store=locked')
  await app.findControl('button', app.t('purchase.restore')).waitFor({ timeout: 0 })
  await inspectScreen('purchase')
  await app.page.goto('/?panel=off')
  await app.findControl('progressbar', app.t('library.seeding')).waitFor({ timeout: 0 })
  await inspectScreen('library-seeding')
  await app.page.unroute(CATALOG_SEED_URL)
}

async function visitPlan(app, inspectScreen) {
  const recipe = getRecipe('roast-chicken')
  await app.selectTab('Library')
  await app.showRecipe(recipe)
  await app.pressButton('plan.addToPlan')
  await inspectScreen('plan-days')
  await app.page.getByText(app.t('dates.tomorrow'), { exact: true }).click()
  await app.pressButton('common.dismissMessage')
  await app.pressButton('plan.addToPlan')
  await app.page.getByText(app.t('dates.today'), { exact: true }).click()
  await app.pressButton('common.dismissMessage')
  await app.returnToLibrary()
  await app.selectTab('Plan')
  await inspectScreen('plan')
  await app.findControl('button', app.t('timeline.chooseTime')).last().click()
  await inspectScreen('timeline')
  await app.pressButton('common.back')
}

async function visitSettings(app, inspectScreen) {
  await app.selectTab('Library')
  await app.pressButton('settings.title')
  await inspectScreen('settings')
  await app.pressButton('voice.phrases')
  await inspectScreen('voice-phrases')
  await app.dismissSheet()
  await app.pressButton('about.title')
  await inspectScreen('about')
  await app.returnToLibrary()
}

async function visitRecipe(app, inspectScreen) {
  await app.showRecipe(getRecipe('parmesan-risotto'))
  await app.findControl('button', /^300 g/).click()
  await app.fillField('scale.onHandLabel', '250')
  await inspectScreen('amount-on-hand')
  await app.pressButton('scale.apply')
  await inspectScreen('recipe')
  await app.scrollRecipe(1100)
  await app.findControl('heading', app.t('recipe.steps')).waitFor()
  await inspectScreen('recipe-steps')
  await app.pressButton('recipe.addToList')
  await app.pressButton('common.dismissMessage')
  await app.startCooking(2)
  await app.pressButton('cook.timer')
  await inspectScreen('cook-mode')
  await app.leaveCookMode()
  await app.returnToLibrary()
}

/** Opens every screen of a fresh install at a phone's size, and awaits `inspectScreen(name)` on each. */
export async function visitScreens(app, inspectScreen) {
  async function visitTabs(suffix) {
    for (const routeName of ['Shopping', 'Timers', 'Library']) {
      await app.selectTab(routeName)
      await inspectScreen(routeName.toLowerCase() + suffix)
    }
  }

  await visitFirstLaunch(app, inspectScreen)
  await app.launchApp()
  await visitTabs('-empty')
  await app.findControl('list', app.t('library.collections')).getByRole('button').first().click()
  await inspectScreen('collection')
  await app.pressButton('common.back')
  await visitEmptyResults(app, inspectScreen)
  await visitEditorErrors(app, inspectScreen)
  await visitImport(app, inspectScreen)
  await visitRecipe(app, inspectScreen)
  await visitTabs('')
  await visitItemSheet(app, inspectScreen)
  await visitPlan(app, inspectScreen)
  await visitSettings(app, inspectScreen)
  await visitTimerStates(app, inspectScreen)
}
