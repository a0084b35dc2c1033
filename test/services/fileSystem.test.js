import { getDocumentAsync } from 'expo-document-picker'
import { shareAsync } from 'expo-sharing'
import { fileSystem } from '../../app/services/fileSystem'
import { contentByUri, openHandles } from './support/fakeExpoFileSystem'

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

beforeEach(() => contentByUri.clear())

afterEach(() => jest.useRealTimers())

test('shareFile replaces an earlier file and finishes writing before it shares', async () => {
  contentByUri.set('file:///cache/backup.json', 'earlier backup')
  shareAsync.mockImplementation(uri => contentByUri.get(uri))

  await fileSystem.shareFile({ fileName: 'backup.json', text: '{}', mimeType: 'application/json' })

  expect(shareAsync).toHaveBeenLastCalledWith('file:///cache/backup.json', { mimeType: 'application/json' })
  expect(shareAsync).toHaveLastReturnedWith('{}')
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
