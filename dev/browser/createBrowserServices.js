import { Asset } from 'expo-asset'
import { setStringAsync } from 'expo-clipboard'

import { createChimePlayer } from '../../app/services/chimePlayer'
import { openDatabase } from '../../app/services/databaseFile'
import { device } from '../../app/services/device'
import catalogSeedAsset from '../../assets/generated/catalog.seed'
import catalogVersion from '../../assets/generated/catalogVersion.json'
import foods from '../../assets/generated/foods.json'
import illustrations from '../../assets/generated/illustrations'
import { createFakeNotifications } from '../fakes/createFakeNotifications'
import { createFakePosture } from '../fakes/createFakePosture'
import { createFakePurchases } from '../fakes/createFakePurchases'
import { createFakeSpeechRecognizer } from '../fakes/createFakeSpeechRecognizer'
import { createFakePhotos, fakeTextRecognizer } from '../fakes/fakeScanning'
import { browserFileSystem } from './browserFileSystem'
import { browserPhotoFiles } from './browserPhotoFiles'
import { matchPhoneBehavior } from './matchPhoneBehavior'
import { reportFontScale } from './reportFontScale'

const doNothing = async () => {}

async function readCatalogSeed() {
  const response = await fetch(Asset.fromModule(catalogSeedAsset).uri)
  return response.text()
}

function subscribeToUncaughtErrors(listener) {
  const controller = new AbortController()
  const options = { signal: controller.signal }
  window.addEventListener('error', ({ error }) => error && listener(error), options)
  window.addEventListener('unhandledrejection', ({ reason }) => listener(reason), options)
  return () => controller.abort()
}

/** The real database, audio, clipboard and locale, with stand-ins for what a browser lacks. */
export function createBrowserServices() {
  matchPhoneBehavior()
  reportFontScale(globalThis.emulatedFontScale ?? 1)
  const services = {
    openDatabase,
    foods,
    illustrations,
    catalogHash: catalogVersion.hash,
    readCatalogSeed,
    device: {
      ...device,
      getCalendar: () =>
        navigator.language === 'en-US'
          ? { firstWeekday: 0, uses24HourClock: false }
          : { firstWeekday: 1, uses24HourClock: true },
      shareText: text => setStringAsync(text),
      openSystemSettings: doNothing,
      // A browser cannot detect a screen reader, and react-native-web always reports one.
      subscribeToScreenReader: () => doNothing,
      subscribeToUncaughtErrors,
      getUptimeMs: () => performance.now(),
    },
    chimePlayer: createChimePlayer(),
    haptics: { playAlarm: doNothing, stopAlarm: doNothing, playTick: doNothing },
    liveActivity: { start: doNothing, update: doNothing, end: doNothing },
    notifications: createFakeNotifications(),
    posture: createFakePosture(),
    purchases: createFakePurchases(new URLSearchParams(location.search).get('store') ?? undefined),
    speechRecognizer: createFakeSpeechRecognizer(),
    photos: createFakePhotos(),
    photoFiles: browserPhotoFiles,
    textRecognizer: fakeTextRecognizer,
    fileSystem: browserFileSystem,
  }
  // The end-to-end tests drive the stand-ins through this reference.
  globalThis.developmentServices = services
  return services
}
