import { randomUUID } from 'node:crypto'

import foods from '../../assets/generated/foods.json'
import { createEmitter } from '../../dev/fakes/createEmitter'
import { createFakeNotifications } from '../../dev/fakes/createFakeNotifications'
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

/** The services that the stores use. `testDatabase` is the database behind `openDatabase`. */
export function createTestServices({
  language = 'en',
  measurementSystem = 'metric',
  testDatabase = createTestDatabase(),
  ...overrides
} = {}) {
  const postureEmitter = createEmitter()
  return {
    testDatabase,
    openDatabase: async () => testDatabase.connection,
    foods,
    catalogHash: 'test-hash',
    readCatalogSeed: createAsyncMock(TEST_SEED),
    device: createFakeDevice({ languageCodes: [language], measurementSystem }),
    chimePlayer: { playChime: createAsyncMock(), stopChime: jest.fn() },
    haptics: { playAlarm: createAsyncMock(), stopAlarm: jest.fn(), playTick: createAsyncMock() },
    liveActivity: { start: createAsyncMock(), update: createAsyncMock(), end: createAsyncMock() },
    notifications: createFakeNotifications(),
    posture: { subscribeToPosture: postureEmitter.subscribe, overridePosture: postureEmitter.emit },
    purchases: createFakePurchases(),
    speechRecognizer: createFakeSpeechRecognizer(),
    fileSystem: {
      shareFile: createAsyncMock(),
      pickFile: createAsyncMock(null),
      renameCorruptDatabase: createAsyncMock(),
      shareDatabaseFile: createAsyncMock(),
    },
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
