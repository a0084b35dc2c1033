import { blockStatement, dumpDatabase, failStatements, failWrites } from '../support/databaseFaults'
import { VERSION_1_BACKUP_TEXT } from '../support/fixtureFiles'
import { advanceTime, relaunchStores } from '../support/launchStores'
import { launchPopulatedStores } from '../support/populatedStores'
import { OMELET, SOUP, USER_STEW } from '../support/recipeBuilders'
import { getMessageText, getShoppingLines, restoreBackup, startTimer } from '../support/sampleStores'
import { suppressWarnings } from '../support/suppressWarnings'

const WRITE_ERROR_MESSAGE = "Couldn't save that change. Please try again."

const ACTIONS = {
  'saving a recipe': ({ editor }) => editor.saveDraft(),
  'deleting a recipe': ({ recipes }) => recipes.deleteRecipe('stew'),
  'merging a recipe into the list': ({ shopping }) => shopping.addRecipe(OMELET, 1),
  'replacing a recipe on the list': ({ shopping }) => shopping.addRecipe(SOUP, 2, { replacesExisting: true }),
  'moving a line to another aisle': ({ shopping }) => shopping.editItem(shopping.items[0].id, { aisle: 'other' }),
  'clearing checked lines': ({ shopping }) => shopping.clearCheckedItems(),
  'saving a note': ({ annotations }) => annotations.saveNote('stew', 'Better'),
  'removing a favorite': ({ annotations }) => annotations.toggleFavorite('stew'),
  'finishing a dish': ({ sessions }) => sessions.finishCooking(USER_STEW),
  'changing a setting': ({ settings }) => settings.updateSettings({ chime: false }),
  'restoring a backup': stores => restoreBackup(stores, VERSION_1_BACKUP_TEXT),
}

function readVisibleState(stores) {
  return {
    recipes: stores.library.userSummaries.map(({ id, title, totalMinutes, updatedAt }) => [
      id,
      title,
      totalMinutes,
      updatedAt,
    ]),
    draft: stores.editor.draft,
    favoriteIds: [...stores.annotations.favoriteIds],
    note: stores.annotations.getNote('stew'),
    cookingRecipeIds: stores.sessions.cookingRecipeIds,
    shoppingLines: getShoppingLines(stores),
    settings: stores.settings.values,
  }
}

/** Runs `performAction` on new stores with a failure at `failingIndex`, then reopens the database. */
async function runWithFailure(performAction, failingIndex = null) {
  const stores = await launchPopulatedStores()
  const { testDatabase } = stores.services
  testDatabase.statements.length = 0
  failStatements(testDatabase, (_, statementIndex) => statementIndex === failingIndex)

  await performAction(stores)
  await advanceTime()

  const statements = [...testDatabase.statements]
  const visibleState = readVisibleState(stores)
  const isFailureReported = getMessageText(stores) === WRITE_ERROR_MESSAGE || Boolean(stores.transfer.outcome?.error)
  testDatabase.setInterceptor(null)
  await (await relaunchStores(stores)).disposeStores()
  return { statements, visibleState, isFailureReported, dump: dumpDatabase(testDatabase) }
}

beforeEach(suppressWarnings)

test.each(Object.entries(ACTIONS))(
  '%s is atomic and truthfully reported, whichever statement fails',
  async (_, performAction) => {
    const unchanged = await runWithFailure(() => {})
    const completed = await runWithFailure(performAction)
    const rolledBack = { dump: unchanged.dump, visibleState: unchanged.visibleState, isFailureReported: true }
    const committed = { dump: completed.dump, isFailureReported: false }
    expect(completed.dump).not.toEqual(unchanged.dump)

    for (const failingIndex of completed.statements.keys()) {
      const isCommitted = failingIndex > completed.statements.indexOf('COMMIT')

      expect(await runWithFailure(performAction, failingIndex)).toMatchObject(isCommitted ? committed : rolledBack)
    }
  },
)

describe('with populated stores', () => {
  let stores
  let testDatabase

  beforeEach(async () => {
    stores = await launchPopulatedStores()
    testDatabase = stores.services.testDatabase
  })

  // SQLite raises a limit below the current size to that size.
  const limitPageCount = pageCount => testDatabase.engine.exec(`PRAGMA max_page_count = ${pageCount}`)

  test('a draft that does not fit on the disk is kept, and saved once there is space', async () => {
    limitPageCount(1)
    stores.editor.enterText('stepRows', 'Stir. '.repeat(2000))

    expect(await stores.editor.saveDraft()).toBeNull()
    expect(getMessageText(stores)).toBe("Couldn't save: this device is out of storage.")
    limitPageCount(10_000)

    expect((await stores.recipes.loadRecipe(await stores.editor.saveDraft())).steps).toHaveLength(4)
  })

  test('a restore that does not fit on the disk names the cause and changes nothing', async () => {
    const initialDump = dumpDatabase(testDatabase)
    const notes = [{ recipeId: 'soup', text: 'Stir. '.repeat(20_000), updatedAt: 1 }]
    limitPageCount(1)

    const { error } = await restoreBackup(stores, JSON.stringify({ ...JSON.parse(VERSION_1_BACKUP_TEXT), notes }))

    expect(error).toEqual({ code: 'diskFull' })
    expect(dumpDatabase(testDatabase)).toEqual(initialDump)
  })

  test('a timer that cannot be saved is reported and still rings', async () => {
    failWrites(testDatabase)

    startTimer(stores, 1)
    await advanceTime(1000)

    expect(getMessageText(stores)).toBe(WRITE_ERROR_MESSAGE)
    expect(stores.services.chimePlayer.playChime).toHaveBeenCalledTimes(1)
  })

  test('a timer that could not be saved is part of the next write', async () => {
    failWrites(testDatabase)
    startTimer(stores, 60)
    await advanceTime()
    testDatabase.setInterceptor(null)

    startTimer(stores, 90)

    expect((await relaunchStores(stores)).timers.runningTimers).toHaveLength(3)
  })

  test('every change that shares a failed write reports the failure', async () => {
    failWrites(testDatabase)

    expect(await Promise.all(['soap', 'foil'].map(stores.shopping.addTypedItem))).toEqual([null, null])
  })

  test('changes during a slow write are coalesced into one more transaction', async () => {
    const releaseStatement = blockStatement(testDatabase, /COMMIT/)
    testDatabase.statements.length = 0

    for (const ratio of [1.05, 1.1, 1.15, 1.2]) {
      stores.sessions.getSession('stew').setRatio(ratio)
      await advanceTime()
    }
    releaseStatement()
    await advanceTime()

    expect(testDatabase.statements.filter(sql => sql === 'COMMIT')).toHaveLength(2)
    expect(dumpDatabase(testDatabase).cookSession).toMatchObject([{ ratio: 1.2 }])
  })

  test('a change made while another store changes the same table is kept together with that change', async () => {
    const releaseStatement = blockStatement(testDatabase, /COMMIT/)
    stores.recipes.deleteRecipe('stew')
    await advanceTime()

    stores.shopping.addTypedItem('soap')
    releaseStatement()
    await advanceTime()

    expect(getShoppingLines(stores)).toEqual(['onion 2', 'butter 200 g', 'salt', 'soap'])
  })
})
