import { zipSync } from 'fflate'
import { reaction } from 'mobx'

import { encodeMelaRecipe, encodePaprikaRecipe } from '../domain/archiveImport/archiveFixtures'
import { dumpDatabase, failStatements } from '../support/databaseFaults'
import { createPickedFile } from '../support/createTestServices'
import { launchSampleStores, restoreBackup, saveBackup } from '../support/sampleStores'
import { suppressWarnings } from '../support/suppressWarnings'

const ARCHIVE = zipSync({
  'Pancakes.paprikarecipe': encodePaprikaRecipe({
    uid: 'A',
    name: 'Pancakes',
    ingredients: '2 eggs\n250 ml milk',
    directions: 'Whisk the eggs and milk.\nFry for 2 minutes.',
    servings: '4',
    total_time: '20 min',
    notes: 'Best on Sundays',
    source: 'Grandma',
    on_favorites: true,
    photo_data: 'AAAA',
  }),
  'Broken.paprikarecipe': new Uint8Array([1, 2, 3]),
  'Tea.melarecipe': encodeMelaRecipe({ title: 'Tea' }),
})
let stores

beforeEach(async () => (stores = await launchSampleStores()))

async function importArchive(content) {
  const file = createPickedFile('export.paprikarecipes', content)
  stores.services.fileSystem.pickFile.mockResolvedValueOnce(file)
  await stores.transfer.importArchive()
  return { file, ...stores.transfer.outcome }
}

test('the summary counts imported recipes, omitted photos and unreadable entries', async () => {
  const { result } = await importArchive(ARCHIVE)

  expect(result).toEqual({ importedCount: 2, duplicateCount: 0, photoCount: 1, failedEntryNames: ['Broken'] })
})

test('an imported recipe has its yield, time, foods and durations', async () => {
  await importArchive(ARCHIVE)

  expect(await stores.recipes.loadRecipe('paprika:A')).toMatchObject({
    baseYield: 4,
    totalMinutes: 20,
    ingredients: [{ foodId: 'egg' }, { amount: 250, unit: 'ml', aisle: 'dairy' }],
    steps: [{}, { durations: { en: [{ seconds: 120 }] } }],
  })
})

test('an imported recipe keeps its note, source and favorite', async () => {
  await importArchive(ARCHIVE)

  expect(stores.annotations.getNote('paprika:A')).toBe('Best on Sundays\n\nGrandma')
  expect([...stores.annotations.favoriteIds]).toEqual(['paprika:A'])
})

test('a second import adds nothing and keeps edits', async () => {
  await importArchive(ARCHIVE)
  await stores.annotations.saveNote('paprika:A', 'Edited')
  const firstDump = dumpDatabase(stores.services.testDatabase)

  expect((await importArchive(ARCHIVE)).result).toMatchObject({ importedCount: 0, duplicateCount: 2 })
  expect(dumpDatabase(stores.services.testDatabase)).toEqual(firstDump)
})

test('progress is reported per entry', async () => {
  const completedCounts = []
  reaction(
    () => stores.transfer.progress,
    progress => completedCounts.push(progress && progress.completedCount),
  )

  await importArchive(ARCHIVE)

  expect(completedCounts).toEqual([0, 1, 2, null])
})

test('imported recipes, including one without steps, can be backed up and restored', async () => {
  await importArchive(ARCHIVE)

  const { result } = await restoreBackup(await launchSampleStores(), await saveBackup(stores))

  expect(result).toMatchObject({ recipeCount: 2 })
})

test.each([
  ['unsupportedFile', 'Plain text'],
  ['htmlExport', '<!DOCTYPE html><html></html>'],
  ['truncatedFile', ARCHIVE.slice(0, -30)],
])('the error %s closes the file and changes nothing', async (code, content) => {
  const initialDump = dumpDatabase(stores.services.testDatabase)

  const { error, file } = await importArchive(content)

  expect(error.code).toBe(code)
  expect(file.close).toHaveBeenCalledTimes(1)
  expect(dumpDatabase(stores.services.testDatabase)).toEqual(initialDump)
})

test('an import that fails between batches is completed by the next one', async () => {
  suppressWarnings()
  const entries = Array.from({ length: 60 }, (_, id) => [`${id}.melarecipe`, encodeMelaRecipe({ id, title: 'Tea' })])
  const largeArchive = zipSync(Object.fromEntries(entries))
  let commitCount = 0
  failStatements(stores.services.testDatabase, sql => sql === 'COMMIT' && ++commitCount === 2)

  expect((await importArchive(largeArchive)).error).toEqual({ code: 'unknown' })
  expect((await importArchive(largeArchive)).result).toMatchObject({ importedCount: 10, duplicateCount: 50 })
})

test.each([
  { yield: '0' },
  { yield: '0 servings', totalTime: '30 sec' },
  { ingredients: `0 g salt\n1/0 cup milk\n${'9'.repeat(400)} g flour` },
])('a recipe with the odd values of case %# is imported, backed up and restored', async fields => {
  await importArchive(zipSync({ 'Tea.melarecipe': encodeMelaRecipe({ title: 'Tea', ...fields }) }))

  const { result } = await restoreBackup(await launchSampleStores(), await saveBackup(stores))

  expect(result.recipeCount).toBe(1)
})
