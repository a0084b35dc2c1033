import { relaunchStores } from '../support/launchStores'
import { SOUP } from '../support/recipeBuilders'
import { getShoppingLines, launchSampleStores } from '../support/sampleStores'

test("the first launch follows the device's language and measurement system", async () => {
  const { settings } = await launchSampleStores({ language: 'tr', measurementSystem: 'us' })

  expect(settings.values).toMatchObject({ language: 'tr', voiceLanguage: 'tr', defaultUnits: 'imperial' })
})

test('settings survive a restart', async () => {
  const stores = await launchSampleStores()
  const changes = { language: 'de', voiceLanguage: 'tr', defaultUnits: 'imperial', chime: false, haptics: false }

  stores.settings.updateSettings(changes)

  expect((await relaunchStores(stores)).settings.values).toMatchObject(changes)
})

test.each([
  ['en', 'de'],
  ['tr', 'tr'],
])('switching from English to German turns the voice language %s into %s', async (voiceLanguage, expected) => {
  const { settings } = await launchSampleStores()
  settings.updateSettings({ voiceLanguage })

  settings.setLanguage('de')

  expect(settings.values.voiceLanguage).toBe(expected)
})

test('the language translates aisles and foods', async () => {
  const { settings, shopping, services } = await launchSampleStores()
  await shopping.addRecipe(SOUP, 1)

  settings.setLanguage('de')
  await shopping.shareList()

  expect(services.device.shareText).toHaveBeenCalledWith(expect.stringContaining('Obst & Gemüse\n☐ Zwiebel'))
})

test('the default units apply to recipes and to the shopping list', async () => {
  const stores = await launchSampleStores()
  await stores.shopping.addRecipe(SOUP, 1)

  stores.settings.updateSettings({ defaultUnits: 'imperial' })

  expect(stores.sessions.getSession('soup').unitSystem).toBe('imperial')
  expect(getShoppingLines(stores)).toContain('butter 7.1 oz')
})

test.each(['isPorkFree', 'isVegetarian', 'isQuick'])('the filter %s stays on after a restart', async filterName => {
  const stores = await launchSampleStores()

  stores.library.toggleFilter(filterName)

  expect((await relaunchStores(stores)).library.filters[filterName]).toBe(true)
})
