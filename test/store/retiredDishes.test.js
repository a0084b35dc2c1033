import { dumpDatabase } from '../support/databaseFaults'
import { VERSION_1_BACKUP_TEXT } from '../support/fixtureFiles'
import { advanceTime, launchStores } from '../support/launchStores'
import { createSampleServices, launchSampleStores, restoreBackup } from '../support/sampleStores'

const BACKUP_TEXT = JSON.stringify({
  ...JSON.parse(VERSION_1_BACKUP_TEXT),
  recipes: [],
  favorites: [{ recipeId: 'plum-tart', isFavorite: true, updatedAt: 1 }],
  notes: [
    { recipeId: 'soup', text: 'Less salt', updatedAt: 1 },
    { recipeId: 'oat-biscuits', text: 'Half the sugar', updatedAt: 1 },
  ],
})

function listUserRecipeNotes({ library, annotations }) {
  return library.userSummaries.map(({ id, title }) => [title.en, annotations.getNote(id)])
}

describe('after restoring a version 1 backup', () => {
  let stores

  beforeEach(async () => {
    stores = await launchSampleStores()
    await restoreBackup(stores, BACKUP_TEXT)
  })

  test("a note on a retired dish is on a user recipe with the dish's name", () => {
    expect(listUserRecipeNotes(stores)).toEqual([['Oat Biscuits', 'Half the sugar']])
  })

  test('the outcome names the retired dishes with a note or a favorite', () => {
    expect(stores.transfer.outcome.result.retiredDishes).toEqual({
      titles: ['Oat Biscuits', 'Plum Tart'],
      noteCount: 1,
    })
  })

  test('a second restore keeps an edit of the recovered note and adds nothing', async () => {
    await stores.annotations.saveNote(stores.library.userSummaries[0].id, 'No sugar')
    const expectedDump = dumpDatabase(stores.services.testDatabase)

    await restoreBackup(stores, BACKUP_TEXT)

    expect(dumpDatabase(stores.services.testDatabase)).toEqual(expectedDump)
  })
})

test('a restore before the catalog has loaded recovers only the note on the retired dish', async () => {
  const services = createSampleServices()
  let resolveSeed
  const seedPromise = new Promise(resolve => (resolveSeed = resolve))
  const stores = await launchStores({ ...services, readCatalogSeed: () => seedPromise })
  await restoreBackup(stores, BACKUP_TEXT)

  resolveSeed(services.readCatalogSeed())
  await advanceTime()

  expect(listUserRecipeNotes(stores)).toEqual([['Oat Biscuits', 'Half the sugar']])
})
