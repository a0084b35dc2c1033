import * as fc from 'fast-check'
import { zipSync } from 'fflate'

import { encodeJson } from '../domain/archiveImport/archiveFixtures'
import { createPickedFile } from '../support/createPickedFile'
import { dumpDatabase } from '../support/databaseFaults'
import { advanceTime } from '../support/launchStores'
import { launchSampleStores, pickPhoto, restoreBackup, saveBackup } from '../support/sampleStores'

const encodeEntry = id =>
  encodeJson({
    id,
    title: id,
    ingredients: '2 onions',
    instructions: 'Fry 5 min.',
    notes: 'Imported',
    favorite: true,
  })
const ARCHIVE = zipSync({ 'tart.melarecipe': encodeEntry('tart'), 'hash.melarecipe': encodeEntry('hash') })

async function importArchive({ transfer, services }) {
  await advanceTime(1000)
  services.fileSystem.pickFile.mockResolvedValueOnce(createPickedFile('all.melarecipes', ARCHIVE))
  await transfer.importArchive()
}

async function renameRecipe({ editor, recipes }, recipeId, title) {
  const recipe = await recipes.loadRecipe(recipeId)
  if (recipe.source === 'builtin') editor.openDuplicate(recipe)
  else editor.openExistingRecipe(recipe)
  editor.updateDraft({ title })
  await editor.saveDraft()
}

const ACTIONS = {
  rename: (stores, recipeId, number) => renameRecipe(stores, recipeId, `Title ${number}`),
  note: ({ annotations }, recipeId, number) => annotations.saveNote(recipeId, 'Note '.repeat(number - 1)),
  favorite: ({ annotations }, recipeId) => annotations.toggleFavorite(recipeId),
  rating: ({ annotations }, recipeId, number) => annotations.setRating(recipeId, number),
  tag: ({ tags }, recipeId, number) => tags.addTag(recipeId, `Tag ${number}`),
  deleteTag: ({ tags }, _, number) => tags.deleteTag(`Tag ${number}`),
  photo: (stores, recipeId, number) => pickPhoto(stores, recipeId, `file:///${number}.jpg`),
  removePhoto: ({ photos }, recipeId) => photos.removePhoto(recipeId),
  cooked: ({ history }, recipeId, number) => history.setCooked(recipeId, true, `2027-01-0${number}`),
  scale: ({ sessions }, recipeId, number) => sessions.getSession(recipeId).setRatio(number),
  shop: async ({ shopping, recipes }, recipeId, number) =>
    shopping.addRecipe(await recipes.loadRecipe(recipeId), number),
  setting: ({ settings }, _, number) => settings.updateSettings({ chime: number === 1 }),
}

const actionsArbitrary = fc.array(
  fc.tuple(
    fc.constantFrom(...Object.keys(ACTIONS)),
    fc.constantFrom('mela:tart', 'mela:hash', 'soup'),
    fc.integer({ min: 1, max: 3 }),
  ),
  { maxLength: 15, size: 'max' },
)

async function launchWithHistory(actions) {
  const stores = await launchSampleStores()
  await importArchive(stores)
  for (const [actionName, ...parameters] of actions) {
    await advanceTime(1000)
    await ACTIONS[actionName](stores, ...parameters)
  }
  return stores
}

function dumpDevice({ services }) {
  return { ...dumpDatabase(services.testDatabase), files: new Map(services.photoFiles.bytesByFileName) }
}

// An unedited recipe keeps the time at which it first reached the device.
function omitImportTimes({ recipe: recipes, ...tables }) {
  const omitTimes = recipe => (recipe.updatedAt > recipe.createdAt ? recipe : { ...recipe, createdAt: 0, updatedAt: 0 })
  return { ...tables, recipe: recipes.map(omitTimes) }
}

test('a restore brings back the edits to a recipe that was imported again later', async () => {
  const source = await launchWithHistory([
    ['rename', 'mela:tart', 1],
    ['note', 'mela:tart', 2],
    ['favorite', 'mela:tart'],
  ])
  const target = await launchWithHistory([])

  await restoreBackup(target, await saveBackup(source))

  expect(target.recipes.summariesById.get('mela:tart').title.en).toBe('Title 1')
  expect([target.annotations.getNote('mela:tart'), ...target.annotations.favoriteIds]).toEqual(['Note', 'mela:hash'])
})

test('restoring twice equals restoring once', async () => {
  const property = fc.asyncProperty(
    actionsArbitrary,
    actionsArbitrary,
    fc.boolean(),
    async (first, second, isSourceNewer) => {
      const devices = [await launchWithHistory(first), await launchWithHistory(second)]
      const [source, target] = isSourceNewer ? devices.reverse() : devices
      const backupBytes = await saveBackup(source)
      await restoreBackup(target, backupBytes)
      const firstDump = dumpDevice(target)

      const { result } = await restoreBackup(target, backupBytes)

      expect(result).toMatchObject({ recipeCount: 0, invalidTitles: [], otherInvalidCount: 0 })
      expect(dumpDevice(target)).toEqual(firstDump)
    },
  )

  await fc.assert(property, { seed: 11, numRuns: 20 })
})

test('the order of an import and a restore does not matter', async () => {
  const property = fc.asyncProperty(actionsArbitrary, async actions => {
    const backupBytes = await saveBackup(await launchWithHistory(actions))
    const importFirst = await launchSampleStores()
    const restoreFirst = await launchSampleStores()

    await importArchive(importFirst)
    await restoreBackup(importFirst, backupBytes)
    await restoreBackup(restoreFirst, backupBytes)
    await importArchive(restoreFirst)

    expect(omitImportTimes(dumpDevice(importFirst))).toEqual(omitImportTimes(dumpDevice(restoreFirst)))
  })

  await fc.assert(property, { seed: 12, numRuns: 20 })
})
