import { randomUUID } from 'node:crypto'

import { formatCatalogSeed } from '../../app/domain/catalog/catalogSeed'
import foods from '../../assets/generated/foods.json'
import { createEmitter } from '../../dev/fakes/createEmitter'
import { createFakeNotifications } from '../../dev/fakes/createFakeNotifications'
import { createFakePhotoFiles } from '../../dev/fakes/createFakePhotoFiles'
import { createFakePurchases } from '../../dev/fakes/createFakePurchases'
import { createFakeSpeechRecognizer } from '../../dev/fakes/createFakeSpeechRecognizer'
import { createTestDatabase } from './createTestDatabase'
import { TEST_SEED } from './testCatalog'

const createAsyncMock = result => jest.fn(async () => result)

function createFakeDevice(locale) {
  const foregroundEmitter = createEmitter()
  let isInForeground = true
  return {
    appVersion: '1.2.3',
    getLocale: () => locale,
    createId: () => randomUUID(),
    isInForeground: () => isInForeground,
    subscribeToForeground: foregroundEmitter.subscribe,
    subscribeToUncaughtErrors: createEmitter().subscribe,
    getUptimeMs: () => performance.now(),
    openSystemSettings: createAsyncMock(),
    announce: jest.fn(),
    readClipboardText: createAsyncMock(''),
    shareText: createAsyncMock(),

    setForeground: value => foregroundEmitter.emit((isInForeground = value)),
  }
}

function createFakeFileSystem() {
  const writtenFiles = []
  async function writeFile({ fileName, writeContent }) {
    const chunks = []
    await writeContent(async bytes => chunks.push(bytes))
    writtenFiles.push({ fileName, bytes: Buffer.concat(chunks) })
    return true
  }
  return {
    saveFile: jest.fn(writeFile),
    shareFile: jest.fn(writeFile),
    pickFile: createAsyncMock(null),
    renameCorruptDatabase: createAsyncMock(),
    shareDatabaseFile: createAsyncMock(),

    writtenFiles,
  }
}

/** The services that the stores use. `testDatabase` is the database behind `openDatabase`, and `seed` the catalog. */
export function createTestServices({
  language = 'en',
  measurementSystem = 'metric',
  testDatabase = createTestDatabase(),
  seed = TEST_SEED,
  ...overrides
} = {}) {
  const postureEmitter = createEmitter()
  return {
    testDatabase,
    openDatabase: async () => testDatabase.connection,
    foods,
    catalogHash: 'test-hash',
    readCatalogSeed: jest.fn(async () => formatCatalogSeed(seed)),
    device: createFakeDevice({ languageCodes: [language], measurementSystem }),
    chimePlayer: { playChime: createAsyncMock(), stopChime: jest.fn() },
    haptics: { playAlarm: createAsyncMock(), stopAlarm: jest.fn(), playTick: createAsyncMock() },
    liveActivity: { start: createAsyncMock(), update: createAsyncMock(), end: createAsyncMock() },
    notifications: createFakeNotifications(),
    posture: { subscribeToPosture: postureEmitter.subscribe, overridePosture: postureEmitter.emit },
    purchases: createFakePurchases(),
    speechRecognizer: createFakeSpeechRecognizer(),
    fileSystem: createFakeFileSystem(),
    photoFiles: createFakePhotoFiles(),
    ...overrides,
  }
}

/** Returns what `fileSystem.pickFile` resolves to for a file with `content`, a string or bytes. */
export function createPickedFile(name, content) {
  const bytes = new Uint8Array(Buffer.from(content))
  return {
    name,
    size: bytes.length,
    readBytes: async (offset, length) => bytes.slice(offset, offset + length),
    close: jest.fn(),
  }
}
