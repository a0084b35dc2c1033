import { getDocumentAsync } from 'expo-document-picker'
import { shareAsync } from 'expo-sharing'
import { fileSystem } from '../../app/services/fileSystem'
import { photoFiles } from '../../app/services/photoFiles'
import { USER_STEW } from '../support/recipeBuilders'
import { launchSampleStores } from '../support/sampleStores'
import { clearFileSystem, contentByUri, Directory, openHandles } from './support/fakeExpoFileSystem'

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }))
jest.mock('expo-file-system', () => require('./support/fakeExpoFileSystem'))
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))
jest.mock('expo-sqlite', () => ({ defaultDatabaseDirectory: '/files/SQLite' }))

function pickExportFile() {
  contentByUri.set('file:///cache/picked', 'abcdefgh')
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ name: 'a.melarecipes', uri: 'file:///cache/picked' }],
  })
  return fileSystem.pickFile()
}

function describeFile(fileName, texts) {
  async function writeContent(writeBytes) {
    for (const text of texts) await writeBytes(Buffer.from(text))
  }
  return { fileName, mimeType: 'application/zip', writeContent }
}

beforeEach(() => {
  clearFileSystem()
  const pickedDirectory = new Directory('content://documents')
  pickedDirectory.create()
  Directory.pickDirectoryAsync.mockResolvedValue(pickedDirectory)
})

afterEach(() => jest.useRealTimers())

test('shareFile finishes writing before it shares', async () => {
  shareAsync.mockImplementation(uri => [contentByUri.get(uri), openHandles.size])

  await fileSystem.shareFile(describeFile('backup.zip', ['ab', 'cd']))

  expect(shareAsync).toHaveBeenLastCalledWith('file:///cache/shared/backup.zip', { mimeType: 'application/zip' })
  expect(shareAsync).toHaveLastReturnedWith(['abcd', 0])
})

test('shareFile deletes the previously shared file', async () => {
  await fileSystem.shareFile(describeFile('first.zip', ['a']))

  await fileSystem.shareFile(describeFile('second.zip', ['b']))

  expect([...contentByUri.keys()]).toEqual(['file:///cache/shared/second.zip'])
})

test('a backup saved into a picked directory is restored from there', async () => {
  const source = await launchSampleStores({ fileSystem })
  await source.recipes.saveRecipe(USER_STEW)
  await source.transfer.saveBackup()
  const name = source.transfer.outcome.result.fileName
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ name, uri: `content://documents/${name}` }] })
  const target = await launchSampleStores({ fileSystem })

  await target.transfer.restoreBackup()

  expect(await target.recipes.loadRecipe('stew')).toEqual(USER_STEW)
})

test.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])('saveFile resolves to false on %s', async code => {
  Directory.pickDirectoryAsync.mockRejectedValue({ code })

  expect(await fileSystem.saveFile(describeFile('backup.zip', ['a']))).toBe(false)
})

test('saveFile rejects on any other picker error', async () => {
  Directory.pickDirectoryAsync.mockRejectedValue(new Error('No activity'))

  await expect(fileSystem.saveFile(describeFile('backup.zip', ['a']))).rejects.toThrow('No activity')
})

test('saveFile deletes an incomplete file', async () => {
  const writeContent = () => Promise.reject(new Error('ENOSPC'))

  await expect(fileSystem.saveFile({ fileName: 'backup.zip', writeContent })).rejects.toThrow('ENOSPC')

  expect([contentByUri.size, openHandles.size]).toEqual([0, 0])
})

test('pickFile accepts any type and returns the name and size', async () => {
  expect(await pickExportFile()).toMatchObject({ name: 'a.melarecipes', size: 8 })
  expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: '*/*', copyToCacheDirectory: true })
})

test('pickFile returns null when cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null })

  expect(await fileSystem.pickFile()).toBeNull()
})

test('concurrent reads return their own ranges and close their handles', async () => {
  const file = await pickExportFile()

  const ranges = await Promise.all([file.readBytes(6, 10), file.readBytes(1, 3)])

  expect(ranges.map(bytes => Buffer.from(bytes).toString())).toEqual(['gh', 'bcd'])
  expect(openHandles.size).toBe(0)
})

test('close deletes the cached copy and is idempotent', async () => {
  const file = await pickExportFile()

  file.close()
  file.close()

  expect(contentByUri.size).toBe(0)
})

test.each([[['', '-wal', '-shm']], [['']], [[]]])(
  'renameCorruptDatabase renames the files with suffixes %j',
  async suffixes => {
    jest.useFakeTimers({ now: 1234 })
    for (const suffix of suffixes) contentByUri.set(`file:///files/SQLite/simmerfold.db${suffix}`, suffix)

    await fileSystem.renameCorruptDatabase()

    expect(contentByUri).toEqual(
      new Map(suffixes.map(suffix => [`file:///files/SQLite/simmerfold-damaged-1234.db${suffix}`, suffix])),
    )
  },
)

test('shareDatabaseFile shares the database by its file URI', async () => {
  await fileSystem.shareDatabaseFile()

  expect(shareAsync).toHaveBeenLastCalledWith('file:///files/SQLite/simmerfold.db')
})

test('renameCorruptDatabase keeps the photos under another directory name', async () => {
  jest.useFakeTimers({ now: 1234 })
  await photoFiles.writeBytes('a.jpg', Buffer.from('pixels'))

  await fileSystem.renameCorruptDatabase()

  expect([...contentByUri.keys()]).toEqual(['file:///documents/simmerfold-damaged-1234-photos/a.jpg'])
})
