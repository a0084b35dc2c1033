import { createFakePurchases } from '../../dev/fakes/createFakePurchases'
import { readBackupRecords, replaceInBackup } from '../support/backupFiles'
import { blockStatement, dumpDatabase } from '../support/databaseFaults'
import { advanceTime, relaunchStores } from '../support/launchStores'
import { OMELET, SOUP, USER_STEW } from '../support/recipeBuilders'
import { getShoppingLines, launchSampleStores, restoreBackup, saveBackup } from '../support/sampleStores'

const FIRST_VERSION = { title: 'First', note: 'First', isFavorite: true, aisle: 'pantry', chime: false }
const SECOND_VERSION = { title: 'Second', note: '', isFavorite: false, aisle: 'frozen', chime: true }
let source
let target
let backupBytes

async function writeVersion({ editor, annotations, shopping, settings }, { title, note, aisle, chime }) {
  editor.openExistingRecipe(USER_STEW)
  editor.updateDraft({ title })
  await editor.saveDraft()
  await annotations.saveNote('soup', note)
  await annotations.toggleFavorite('soup')
  await shopping.editItem(shopping.items.find(item => item.foodId === 'carrot').id, { aisle })
  await settings.updateSettings({ chime })
}

function readVersion({ recipes, annotations, settings, services }) {
  return {
    title: recipes.summariesById.get('stew').title.en,
    note: annotations.getNote('soup'),
    isFavorite: annotations.favoriteIds.has('soup'),
    aisle: dumpDatabase(services.testDatabase).aislePreference[0].aisle,
    chime: settings.values.chime,
  }
}

beforeEach(async () => {
  source = await launchSampleStores()
  await source.shopping.addRecipe(USER_STEW, 1)
  await writeVersion(source, FIRST_VERSION)
  backupBytes = await saveBackup(source)
  target = await launchSampleStores({ purchases: createFakePurchases('locked') })
})

test('a restore on a new device shows the data without a restart', async () => {
  expect(await restoreBackup(target, backupBytes)).toMatchObject({ task: 'restore', result: { recipeCount: 1 } })
  expect(readVersion(target)).toEqual(FIRST_VERSION)
  expect(getShoppingLines(target)).toEqual(['onion 2', 'carrots 300 g'])
})

test("the file holds only those built-in recipes that the user's data needs", () => {
  expect(readBackupRecords(backupBytes, 'recipe').map(recipe => recipe.id)).toEqual(['soup', 'stew'])
})

test('the unlock is not in the file', () => {
  expect(source.purchase.isUnlocked).toBe(true)
  expect(readBackupRecords(backupBytes, 'property')).toEqual([])
})

test('a restore does not unlock the app', async () => {
  const editedBytes = replaceInBackup(
    backupBytes,
    '{"setting":',
    '{"property":[{"name":"isUnlocked","value":true}],"setting":',
  )

  const { result } = await restoreBackup(target, editedBytes)

  expect([result.recipeCount, target.purchase.isUnlocked]).toEqual([1, false])
})

test('restoring twice changes nothing the second time', async () => {
  await target.shopping.addRecipe(OMELET, 1)
  await restoreBackup(target, backupBytes)
  const firstDump = dumpDatabase(target.services.testDatabase)

  expect((await restoreBackup(target, backupBytes)).result.recipeCount).toBe(0)
  expect(dumpDatabase(target.services.testDatabase)).toEqual(firstDump)
})

test.each([1000, -3_600_000])('later edits are kept when the clock has moved by %i ms', async offsetMs => {
  jest.setSystemTime(Date.now() + offsetMs)
  await writeVersion(source, SECOND_VERSION)

  await restoreBackup(source, backupBytes)

  expect(readVersion(source)).toEqual(SECOND_VERSION)
})

test('a newer backup updates older records', async () => {
  await restoreBackup(target, backupBytes)
  await advanceTime(1000)
  await writeVersion(source, SECOND_VERSION)

  await restoreBackup(target, await saveBackup(source))

  expect(readVersion(target)).toEqual(SECOND_VERSION)
})

test('a line that was checked after the backup stays checked', async () => {
  await source.shopping.toggleItem(source.shopping.uncheckedItems[0].id)

  await restoreBackup(source, backupBytes)

  expect(source.shopping.uncheckedItems).toMatchObject([{ foodId: 'carrot' }])
})

test('a recipe that was replaced on the list after the backup is not listed twice', async () => {
  await source.shopping.addRecipe(USER_STEW, 2, { replacesExisting: true })

  await restoreBackup(source, backupBytes)

  expect(getShoppingLines(source)).toEqual(['onion 4', 'carrots 600 g'])
})

test('a restored line merges with the same food of another recipe', async () => {
  await target.shopping.addRecipe(OMELET, 1)

  await restoreBackup(target, backupBytes)

  expect(getShoppingLines(target)).toEqual(['onion 3', 'egg 3', 'bacon 50 g', 'carrots 300 g', 'salt'])
})

test('an edited recipe of a backup cannot overwrite a built-in recipe with its id', async () => {
  await writeVersion(source, SECOND_VERSION)
  const editedBytes = replaceInBackup(await saveBackup(source), '"id":"stew"', '"id":"omelet"')

  const { result } = await restoreBackup(target, editedBytes)

  expect(result).toMatchObject({ recipeCount: 0, invalidTitles: [] })
  expect(await target.recipes.loadRecipe('omelet')).toMatchObject({ title: OMELET.title, steps: OMELET.steps })
})

test('cancelling the file picker shows no outcome', async () => {
  await target.transfer.restoreBackup()

  expect(target.transfer).toMatchObject({ activeTask: null, outcome: null })
})

test('a setting chosen on the new device overrides only that setting', async () => {
  await advanceTime(1000)
  await target.settings.setLanguage('de')

  await restoreBackup(target, backupBytes)

  expect(target.settings.values).toMatchObject({ language: 'de', chime: false })
})

test('the untouched defaults of the old device are restored', async () => {
  const oldDevice = await launchSampleStores({ language: 'tr', measurementSystem: 'us' })

  await restoreBackup(target, await saveBackup(oldDevice))

  expect(target.settings.values).toMatchObject({ language: 'tr', defaultUnits: 'imperial' })
})

test("a remembered scale is restored, and the new device's progress is kept", async () => {
  const [oldSession, newSession] = [source, target].map(({ sessions }) => sessions.getSession('soup'))
  oldSession.setRatio(2)
  oldSession.moveStep(SOUP, 2)
  await advanceTime(1000)
  newSession.moveStep(SOUP, 1)

  await restoreBackup(target, await saveBackup(source))

  expect([newSession.ratio, newSession.getStepIndex(SOUP)]).toEqual([2, 1])
})

test('restoring an edited recipe keeps the cook at the same step', async () => {
  await restoreBackup(target, backupBytes)
  const session = target.sessions.getSession('stew')
  session.startCooking()
  session.moveStep(USER_STEW, 1)
  source.editor.openExistingRecipe(USER_STEW)
  source.editor.removeRow('stepRows', USER_STEW.steps[0].id)
  await source.editor.saveDraft()

  await restoreBackup(target, await saveBackup(source))

  const recipe = await target.recipes.loadRecipe('stew')
  expect([recipe.steps.length, recipe.steps[session.getStepIndex(recipe)]]).toEqual([2, USER_STEW.steps[1]])
})

test('a built-in recipe with a note is restored into a catalog that has retired it', async () => {
  const laterRelease = await launchSampleStores({ recipes: [OMELET] })

  await restoreBackup(laterRelease, backupBytes)

  expect(await laterRelease.recipes.loadRecipe('soup')).toMatchObject({ source: 'builtin', steps: SOUP.steps })
})

test('an item typed during a restore is added to the restored line', async () => {
  await target.shopping.addRecipe(OMELET, 1)
  const releaseStatement = blockStatement(target.services.testDatabase, /COMMIT/)
  restoreBackup(target, backupBytes)
  await advanceTime()

  target.shopping.addTypedItem('4 onions')
  releaseStatement()
  await advanceTime()

  expect(getShoppingLines(target)).toContain('onion 7')
  expect(getShoppingLines(await relaunchStores(target))).toContain('onion 7')
})
