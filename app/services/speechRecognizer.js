import { ExpoSpeechRecognitionModule as recognitionModule } from 'expo-speech-recognition'
import { Platform } from 'react-native'
import { downloadModel, findModelRemedy, findOfflineSpeechLocale } from './speechModels'
import { toPermissionState } from './toPermissionState'

const RECOGNITION_OPTIONS = {
  requiresOnDeviceRecognition: true,
  continuous: true,
  interimResults: true,
  maxAlternatives: 1,
  // The library's default session pauses other apps' audio and lowers the output volume.
  iosCategory: {
    category: 'playAndRecord',
    categoryOptions: ['defaultToSpeaker', 'mixWithOthers', 'allowBluetoothA2DP'],
    mode: 'default',
  },
}

const ERROR_CODES = {
  'not-allowed': 'permission',
  'language-not-supported': 'language',
  'service-not-allowed': Platform.select({ ios: 'language', android: 'permission' }),
}

// iOS reports a momentarily busy recognizer with the same code as a missing model.
const BUSY_ERROR_MESSAGE = 'Recognizer is unavailable'
const STOP_TIMEOUT_MS = 500

function classifyError({ error, message }) {
  return message === BUSY_ERROR_MESSAGE ? 'transient' : (ERROR_CODES[error] ?? 'transient')
}

function waitForEndEvent() {
  return new Promise(resolve => {
    const subscription = recognitionModule.addListener('end', finishWaiting)
    const timeoutId = setTimeout(finishWaiting, STOP_TIMEOUT_MS)
    function finishWaiting() {
      subscription.remove()
      clearTimeout(timeoutId)
      resolve()
    }
  })
}

function addNativeListeners(listener) {
  return [
    recognitionModule.addListener('start', () => listener({ type: 'start' })),
    recognitionModule.addListener('end', () => listener({ type: 'end' })),
    recognitionModule.addListener('result', ({ results, isFinal }) => {
      listener({ type: 'result', transcript: results[0]?.transcript.trim() ?? '', isFinal })
    }),
    // A segment that closes without text emits 'nomatch' in place of its final result.
    recognitionModule.addListener('nomatch', () => listener({ type: 'result', transcript: '', isFinal: true })),
    recognitionModule.addListener('error', event => {
      if (event.error !== 'aborted') listener({ type: 'error', code: classifyError(event) })
    }),
  ]
}

export function createSpeechRecognizer() {
  const listeners = new Set()
  // Each lookup creates native recognizers, and listening restarts after every chime.
  const localeByLanguage = new Map()
  let latestRequestId = 0
  let stopPromise = Promise.resolve()

  async function refreshLocale(language) {
    const locale = await findOfflineSpeechLocale(language)
    localeByLanguage.set(language, locale)
    return locale
  }

  function emitEvent(event) {
    for (const listener of [...listeners]) listener(event)
  }

  async function startListening({ language, phrases }) {
    const requestId = ++latestRequestId
    const locale = localeByLanguage.get(language) ?? (await refreshLocale(language))
    if (requestId !== latestRequestId) return
    if (locale) {
      recognitionModule.start({ ...RECOGNITION_OPTIONS, lang: locale, contextualStrings: phrases })
    } else {
      emitEvent({ type: 'error', code: 'language' })
      emitEvent({ type: 'end' })
    }
  }

  // The library's stop() would still deliver a final result; abort() discards it.
  function stopListening() {
    latestRequestId++
    stopPromise = waitForEndEvent()
    recognitionModule.abort()
  }

  function subscribeToEvents(listener) {
    const subscriptions = addNativeListeners(listener)
    listeners.add(listener)
    return () => {
      listeners.delete(listener)
      subscriptions.forEach(subscription => subscription.remove())
    }
  }

  return {
    getPermission: async () => toPermissionState(await recognitionModule.getMicrophonePermissionsAsync()),
    requestPermission: async () => toPermissionState(await recognitionModule.requestMicrophonePermissionsAsync()),
    isAvailableOffline: async language => (await refreshLocale(language)) !== null,
    findModelRemedy,
    downloadModel,
    startListening,
    stopListening,
    waitUntilStopped: () => stopPromise,
    subscribeToEvents,
  }
}
