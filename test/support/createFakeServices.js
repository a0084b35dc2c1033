import foods from '../../assets/generated/foods.json'
import { createEmitter } from '../../dev/fakes/createEmitter'
import { createFakeNotifications } from '../../dev/fakes/createFakeNotifications'
import { createFakePhotoFiles } from '../../dev/fakes/createFakePhotoFiles'
import { createFakePurchases } from '../../dev/fakes/createFakePurchases'
import { createFakeSpeechRecognizer } from '../../dev/fakes/createFakeSpeechRecognizer'

let lastId = 0

const createAsyncMock = result => jest.fn(async () => result)

function createFakeDevice(locale) {
  const foregroundEmitter = createEmitter()
  const screenReaderEmitter = createEmitter()
  let isInForeground = true
  return {
    appVersion: '1.2.3',
    getLocale: () => locale,
    getCalendar: () => ({ firstWeekday: 1, uses24HourClock: true }),
    createId: () => `id-${++lastId}`,
    isInForeground: () => isInForeground,
    subscribeToForeground: foregroundEmitter.subscribe,
    subscribeToScreenReader: screenReaderEmitter.subscribe,
    subscribeToUncaughtErrors: createEmitter().subscribe,
    getUptimeMs: () => performance.now(),
    openSystemSettings: createAsyncMock(),
    announce: jest.fn(),
    readClipboardText: createAsyncMock(''),
    shareText: createAsyncMock(),

    setForeground: value => foregroundEmitter.emit((isInForeground = value)),
    setScreenReaderEnabled: screenReaderEmitter.emit,
  }
}

function concatenateBytes(chunks) {
  const bytes = new Uint8Array(chunks.reduce((size, chunk) => size + chunk.length, 0))
  let offset = 0
  for (const chunk of chunks) {
    bytes.set(chunk, offset)
    offset += chunk.length
  }
  return bytes
}

function createFakeFileSystem() {
  const writtenFiles = []
  async function writeFile({ fileName, writeContent }) {
    const chunks = []
    await writeContent(async bytes => chunks.push(bytes))
    writtenFiles.push({ fileName, bytes: concatenateBytes(chunks) })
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

/** Every service but the database and the seed. This module also runs on Hermes. */
export function createFakeServices({ language = 'en', measurementSystem = 'metric' } = {}) {
  const postureEmitter = createEmitter()
  return {
    foods,
    illustrations: {},
    catalogHash: 'test-hash',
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
  }
}
