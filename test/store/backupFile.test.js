import { unzipSync, zipSync } from 'fflate'
import { reaction } from 'mobx'

import { replaceInBackup } from '../support/backupFiles'
import { createPickedFile } from '../support/createPickedFile'
import { dumpDatabase } from '../support/databaseFaults'
import { VERSION_1_BACKUP_TEXT } from '../support/fixtureFiles'
import { USER_STEW } from '../support/recipeBuilders'
import { launchSampleStores, pickPhoto, restoreBackup, saveBackup } from '../support/sampleStores'
import { suppressWarnings } from '../support/suppressWarnings'

const MEGABYTE = 1024 * 1024
const PHOTO_TEXT = 'photo bytes'
let source
let target
let backupBytes

const changeEntries = updateEntries =>
  zipSync(Object.fromEntries(updateEntries(Object.entries(unzipSync(backupBytes)))))

function corruptPhoto() {
  const offset = Buffer.from(backupBytes).indexOf(PHOTO_TEXT)
  return backupBytes.fill(0, offset, offset + 1)
}

async function addRecipes(recipeCount) {
  for (let index = 0; index < recipeCount; index++)
    await source.recipes.saveRecipe({ ...USER_STEW, id: `stew-${index}` })
}

beforeEach(async () => {
  source = await launchSampleStores()
  await source.recipes.saveRecipe(USER_STEW)
  await pickPhoto(source, 'stew', Buffer.from(PHOTO_TEXT))
  backupBytes = await saveBackup(source)
  target = await launchSampleStores()
})

test('saving names the file, which has the date and time', () => {
  expect(source.transfer.outcome.result.fileName).toMatch(/^simmerfold-backup-2027-01-1[56]-\d{6}\.zip$/)
})

test('cancelling the directory picker shows no outcome', async () => {
  source.services.fileSystem.saveFile.mockResolvedValue(false)

  await source.transfer.saveBackup()

  expect(source.transfer.outcome).toBeNull()
})

test('a backup that does not fit on the disk names the cause', async () => {
  suppressWarnings()
  source.services.fileSystem.saveFile.mockRejectedValue(new Error('write failed: ENOSPC (No space left on device)'))

  await source.transfer.saveBackup()

  expect(source.transfer.outcome.error).toEqual({ code: 'diskFull' })
})

test.each([
  ['an empty file', 'notBackup', () => ''],
  ['plain text', 'notBackup', () => 'Dear diary'],
  ['other JSON', 'notBackup', () => '{"recipes":[]}'],
  ['another ZIP', 'notBackup', () => zipSync({ 'Tea.melarecipe': new Uint8Array(1) })],
  ['a later version', 'newerBackup', () => replaceInBackup(backupBytes, '"version":', '"version":9')],
  ['a truncated ZIP', 'damagedBackup', () => backupBytes.subarray(0, -30)],
  ['a ZIP without one part', 'damagedBackup', () => changeEntries(entries => entries.toSpliced(2, 1))],
  ['a changed byte in the last entry', 'damagedBackup', corruptPhoto],
  ['the manifest alone', 'damagedBackup', () => unzipSync(backupBytes)['simmerfold-backup.json']],
  ['a truncated version 1 file', 'damagedBackup', () => VERSION_1_BACKUP_TEXT.slice(0, -9)],
  ['a version 1 file without a section', 'damagedBackup', () => VERSION_1_BACKUP_TEXT.replace('"notes"', '"other"')],
])('%s is rejected as %s and changes nothing', async (_, code, createContent) => {
  const { testDatabase, photoFiles } = target.services
  const initialDump = dumpDatabase(testDatabase)

  const { error } = await restoreBackup(target, createContent())

  expect(error.code).toBe(code)
  expect([dumpDatabase(testDatabase), photoFiles.listFileNames()]).toEqual([initialDump, []])
})

test.each([
  ['a byte order mark and a trailing line break', () => `\ufeff${VERSION_1_BACKUP_TEXT}\r\n`],
  ['more than 100 MB in version 1', () => VERSION_1_BACKUP_TEXT + ' '.repeat(101 * MEGABYTE)],
  [
    'a root directory and reordered entries',
    () => changeEntries(entries => entries.map(([path, bytes]) => [`Kitchen/${path}`, bytes]).reverse()),
  ],
])('a backup with %s is restored', async (_, createContent) => {
  expect((await restoreBackup(target, createContent())).result.recipeCount).toBe(1)
})

test('a huge file that is no backup is rejected after its first bytes', async () => {
  const readBytes = jest.fn(async (offset, length) => new Uint8Array(length))
  target.services.fileSystem.pickFile.mockResolvedValue({ size: 3000 * MEGABYTE, readBytes, close() {} })

  await target.transfer.restoreBackup()

  expect([target.transfer.outcome.error.code, readBytes.mock.calls]).toEqual(['notBackup', [[0, 256]]])
})

test.each([
  ['"amount":300', '"amount":"many"'],
  ['"unit":"g"', '"unit":null'],
  ['"baseYield":4', '"baseYield":0'],
  ['"id":"stew-2"', '"id":"stew-1"'],
])('a recipe with %s changed to %s is left out by its title', async (searchText, replacement) => {
  const { result } = await restoreBackup(target, replaceInBackup(backupBytes, searchText, replacement))

  expect(result).toMatchObject({ recipeCount: 0, invalidTitles: ['My Stew'], otherInvalidCount: 0 })
})

test('an invalid setting is counted and does not prevent the rest', async () => {
  const { result } = await restoreBackup(target, replaceInBackup(backupBytes, '"metric"', '"nautical"'))

  expect(result).toMatchObject({ recipeCount: 1, invalidTitles: [], otherInvalidCount: 1 })
})

test('a photo whose name is a path is not written', async () => {
  backupBytes = replaceInBackup(backupBytes, '"fileName":"', '"fileName":"../')
  const moveEntry = ([path, bytes]) => [path.replace('photos/', 'photos/../'), bytes]
  const writeBytes = jest.spyOn(target.services.photoFiles, 'writeBytes')

  await restoreBackup(
    target,
    changeEntries(entries => entries.map(moveEntry)),
  )

  expect(writeBytes).not.toHaveBeenCalled()
})

test('a missing photo file prevents neither the backup nor its restore', async () => {
  suppressWarnings()
  source.services.photoFiles.bytesByFileName.clear()

  const { result } = await restoreBackup(target, await saveBackup(source))

  expect([result.recipeCount, result.otherInvalidCount, target.photos.getPhotoUri('stew')]).toEqual([1, 1, null])
})

test('a backup of more than 100 MB is restored in reads of at most one entry', async () => {
  await addRecipes(26)
  const photoBytes = new Uint8Array(4 * MEGABYTE)
  for (const { id } of source.library.userSummaries) await pickPhoto(source, id, photoBytes)
  const file = createPickedFile('backup.zip', await saveBackup(source))
  const readBytes = jest.spyOn(file, 'readBytes')
  target.services.fileSystem.pickFile.mockResolvedValue(file)

  await target.transfer.restoreBackup()

  expect(file.size).toBeGreaterThan(100 * MEGABYTE)
  expect(target.services.photoFiles.listFileNames()).toHaveLength(27)
  expect(Math.max(...readBytes.mock.calls.map(([, length]) => length))).toBe(photoBytes.length)
})

test.each([
  ['saving', () => source],
  ['restoring', () => target],
])('%s reports each part and photo as progress', async (_, getStores) => {
  await addRecipes(60)
  const reports = []
  reaction(
    () => getStores().transfer.progress,
    progress => progress && reports.push(progress),
  )

  await restoreBackup(target, await saveBackup(source))

  expect(reports).toEqual([0, 1, 2, 3, 4, 5].map(completedCount => ({ completedCount, totalCount: 6 })))
})
