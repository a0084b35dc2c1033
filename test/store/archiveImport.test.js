import { zipSync } from 'fflate'
import { reaction } from 'mobx'
import { gzipSync } from 'node:zlib'

import { MAX_DIRECTORY_BYTES, MAX_ENTRY_BYTES } from '../../app/domain/archiveImport/archiveError'
import { encodeJson, encodePaprikaRecipe } from '../domain/archiveImport/archiveFixtures'
import VERSION_1_BACKUP from '../fixtures/backup-v1.json'
import { dumpDatabase, failStatements } from '../support/databaseFaults'
import { createPickedFile } from '../support/createPickedFile'
import { buildRecipe } from '../support/recipeBuilders'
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
    description: 'Thin and lacy.',
    categories: ['Breakfast'],
    rating: 4,
    on_favorites: true,
    photo_data: 'AAAA',
  }),
  'Broken.paprikarecipe': new Uint8Array([1, 2, 3]),
  'Tea.melarecipe': encodeJson({ title: 'Tea' }),
})
const RECIPE_ID = 'paprika:A'
const EXPECTED_DETAILS = {
  description: 'Thin and lacy.',
  attribution: 'Grandma',
  chapter: 'baking-brunch',
  note: 'Best on Sundays',
  starCount: 4,
  isFavorite: true,
  tagNames: ['Breakfast'],
  hasPhoto: true,
}
let stores

beforeEach(async () => (stores = await launchSampleStores()))

async function importArchive(content) {
  const file = createPickedFile('export.paprikarecipes', content)
  stores.services.fileSystem.pickFile.mockResolvedValueOnce(file)
  await stores.transfer.importArchive()
  return { file, ...stores.transfer.outcome }
}

const getDetails = ({ annotations, photos, recipes, tags }) => ({
  description: recipes.summariesById.get(RECIPE_ID).description?.en ?? null,
  attribution: recipes.summariesById.get(RECIPE_ID).attribution,
  chapter: recipes.summariesById.get(RECIPE_ID).chapter,
  note: annotations.getNote(RECIPE_ID),
  starCount: annotations.getRating(RECIPE_ID),
  isFavorite: annotations.favoriteIds.has(RECIPE_ID),
  tagNames: tags.getTagNames(RECIPE_ID),
  hasPhoto: photos.getPhotoUri(RECIPE_ID) !== null,
})

async function editRecipe(changes) {
  stores.editor.openExistingRecipe(await stores.recipes.loadRecipe(RECIPE_ID))
  stores.editor.updateDraft(changes)
  await stores.editor.saveDraft()
}

test('the summary counts imported recipes and names unreadable entries', async () => {
  const { result } = await importArchive(ARCHIVE)

  expect(result).toEqual({
    importedCount: 2,
    completedCount: 0,
    duplicateCount: 0,
    omissions: [{ reason: 'truncatedFile', name: 'Broken.paprikarecipe' }],
  })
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

test('an imported recipe keeps its details and annotations', async () => {
  await importArchive(ARCHIVE)

  expect(getDetails(stores)).toEqual(EXPECTED_DETAILS)
})

test('a second import restores nothing that the user has edited or removed', async () => {
  await importArchive(ARCHIVE)
  await editRecipe({ title: 'Crêpes', description: '', attribution: '', chapter: null })
  await stores.annotations.saveNote(RECIPE_ID, '')
  await stores.annotations.setRating(RECIPE_ID, null)
  await stores.annotations.toggleFavorite(RECIPE_ID)
  await stores.tags.deleteTag('Breakfast')
  await stores.photos.removePhoto(RECIPE_ID)
  const firstDump = dumpDatabase(stores.services.testDatabase)

  expect((await importArchive(ARCHIVE)).result).toMatchObject({
    importedCount: 0,
    completedCount: 0,
    duplicateCount: 2,
  })
  expect(dumpDatabase(stores.services.testDatabase)).toEqual(firstDump)
  expect(stores.services.photoFiles.listFileNames()).toEqual([])
})

describe('a recipe that format version 1 imported', () => {
  beforeEach(async () => {
    const recipe = { ...buildRecipe(RECIPE_ID, { source: 'pasted', title: 'Pancakes' }), chapter: null }
    const fields = { recipeId: RECIPE_ID, updatedAt: recipe.createdAt }
    const backup = {
      ...VERSION_1_BACKUP,
      recipes: [recipe],
      notes: [{ ...fields, text: 'Thin and lacy.\n\nBest on Sundays\n\nGrandma' }],
      favorites: [{ ...fields, isFavorite: true }],
    }
    await restoreBackup(stores, JSON.stringify(backup))
  })

  test('gains its details, which leave its note', async () => {
    expect((await importArchive(ARCHIVE)).result).toMatchObject({ importedCount: 1, completedCount: 1 })
    expect(getDetails(stores)).toEqual(EXPECTED_DETAILS)
  })

  test('keeps its edits and their time', async () => {
    await editRecipe({ title: 'Crêpes', chapter: 'desserts' })
    await stores.annotations.saveNote(RECIPE_ID, 'Grandma')
    const { title, steps, updatedAt } = await stores.recipes.loadRecipe(RECIPE_ID)

    await importArchive(ARCHIVE)

    expect(await stores.recipes.loadRecipe(RECIPE_ID)).toMatchObject({ title, steps, updatedAt })
    expect(getDetails(stores)).toEqual({ ...EXPECTED_DETAILS, chapter: 'desserts', note: 'Grandma' })
  })
})

test('a photo that cannot be decoded is named, and its recipe is imported', async () => {
  jest.spyOn(stores.services.photoFiles, 'saveImage').mockRejectedValue(new Error('Cannot decode the image'))

  const { result } = await importArchive(ARCHIVE)

  expect(result).toMatchObject({ importedCount: 2, omissions: [{}, { reason: 'unreadablePhoto', name: 'Pancakes' }] })
})

test('a photo that does not fit on the device stops the import', async () => {
  suppressWarnings()
  jest.spyOn(stores.services.photoFiles, 'saveImage').mockRejectedValue(new Error('ENOSPC'))

  expect((await importArchive(ARCHIVE)).error).toEqual({ code: 'diskFull' })
})

test('a recipe with too much data after decompression is refused', async () => {
  const bytes = gzipSync(`{"name":"Soup"}${' '.repeat(MAX_ENTRY_BYTES)}`)

  expect((await importArchive(new Uint8Array(bytes))).error.code).toBe('fileTooLarge')
})

test('a compressed ZIP around an export that exceeds the inflate window is read whole', async () => {
  const padding = ' '.repeat(MAX_DIRECTORY_BYTES / 2)
  const files = [1, 2, 3].map(id => [`${id}.melarecipe`, encodeJson({ id, title: 'Tea', padding })])
  const innerZip = zipSync(Object.fromEntries(files), { level: 0 })

  const { result } = await importArchive(zipSync({ 'All.melarecipes': innerZip }, { level: 1 }))

  expect(result).toMatchObject({ importedCount: 3, omissions: [] })
})

test('progress is reported per recipe', async () => {
  const completedCounts = []
  reaction(
    () => stores.transfer.progress,
    progress => completedCounts.push(progress && progress.completedCount),
  )

  await importArchive(ARCHIVE)

  expect(completedCounts).toEqual([1, 2, null])
})

test('imported recipes, including one without steps, can be backed up and restored', async () => {
  await importArchive(ARCHIVE)

  const { result } = await restoreBackup(await launchSampleStores(), await saveBackup(stores))

  expect(result).toMatchObject({ recipeCount: 2 })
})

test.each([
  ['unsupportedFile', 'Plain text'],
  ['unsupportedFile', '{"id":1,"title":"Holiday"}'],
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
  const entries = Array.from({ length: 60 }, (_, id) => [`${id}.melarecipe`, encodeJson({ id, title: 'Tea' })])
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
  await importArchive(zipSync({ 'Tea.melarecipe': encodeJson({ title: 'Tea', ...fields }) }))

  const { result } = await restoreBackup(await launchSampleStores(), await saveBackup(stores))

  expect(result.recipeCount).toBe(1)
})
