import { ExpoSpeechRecognitionModule as nativeModule } from 'expo-speech-recognition'
import { Platform } from 'react-native'
import { createSpeechRecognizer } from '../../app/services/speechRecognizer'
import { createNativeEmitter } from './support/createNativeEmitter'

jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'en-US' }] }))
jest.mock('expo-speech-recognition', () => ({ ExpoSpeechRecognitionModule: {} }))

const GERMAN_OPTIONS = { language: 'de', phrases: ['weiter'] }
let recognizer
let events
let unsubscribe

beforeEach(() => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(33)
  Object.assign(nativeModule, createNativeEmitter(), {
    start: jest.fn(),
    abort: jest.fn(),
    getSupportedLocales: jest.fn(async () => ({ installedLocales: ['de-DE'] })),
    getMicrophonePermissionsAsync: async () => ({ status: 'undetermined', canAskAgain: true }),
    requestMicrophonePermissionsAsync: async () => ({ status: 'granted' }),
  })
  events = []
  recognizer = createSpeechRecognizer()
  unsubscribe = recognizer.subscribeToEvents(event => events.push(event))
})

test('the permission is the microphone permission only', async () => {
  expect([await recognizer.getPermission(), await recognizer.requestPermission()]).toEqual(['undetermined', 'granted'])
})

test('startListening requests continuous on-device recognition that mixes with other audio', async () => {
  await recognizer.startListening(GERMAN_OPTIONS)

  expect(nativeModule.start).toHaveBeenCalledWith({
    lang: 'de-DE',
    contextualStrings: ['weiter'],
    requiresOnDeviceRecognition: true,
    continuous: true,
    interimResults: true,
    maxAlternatives: 1,
    iosCategory: {
      category: 'playAndRecord',
      categoryOptions: ['defaultToSpeaker', 'mixWithOthers', 'allowBluetoothA2DP'],
      mode: 'default',
    },
  })
})

test('startListening without an on-device model emits a language error and does not open the microphone', async () => {
  await recognizer.startListening({ language: 'tr', phrases: [] })

  expect(nativeModule.start).not.toHaveBeenCalled()
  expect(events).toEqual([{ type: 'error', code: 'language' }, { type: 'end' }])
})

test('a restart reuses the locale', async () => {
  await recognizer.startListening(GERMAN_OPTIONS)
  await recognizer.startListening(GERMAN_OPTIONS)

  expect(nativeModule.getSupportedLocales).toHaveBeenCalledTimes(1)
})

test('isAvailableOffline detects a model that was installed after the first call', async () => {
  expect(await recognizer.isAvailableOffline('tr')).toBe(false)

  nativeModule.getSupportedLocales.mockResolvedValue({ installedLocales: ['tr-TR'] })

  expect(await recognizer.isAvailableOffline('tr')).toBe(true)
})

test('stopListening aborts recognition', () => {
  recognizer.stopListening()

  expect(nativeModule.abort).toHaveBeenCalledTimes(1)
})

test('stopListening cancels a start that is still looking up its locale', async () => {
  const startPromise = recognizer.startListening(GERMAN_OPTIONS)

  recognizer.stopListening()
  await startPromise

  expect(nativeModule.start).not.toHaveBeenCalled()
})

test.each(['start', 'end'])('the %s event is forwarded', type => {
  nativeModule.emit(type, null)

  expect(events).toEqual([{ type }])
})

test.each([
  ['result', { results: [{ transcript: ' Weiter' }], isFinal: true }, 'Weiter', true],
  ['result', { results: [], isFinal: false }, '', false],
  ['nomatch', null, '', true],
])('the %s event %j is a result with transcript "%s"', (eventName, payload, transcript, isFinal) => {
  nativeModule.emit(eventName, payload)

  expect(events).toEqual([{ type: 'result', transcript, isFinal }])
})

test.each([
  ['not-allowed', 'permission'],
  ['language-not-supported', 'language'],
  ['service-not-allowed', Platform.OS === 'ios' ? 'language' : 'permission'],
  ['interrupted', 'transient'],
  ['no-speech', 'transient'],
  ['busy', 'transient'],
])('the native error %s has code %s', (error, code) => {
  nativeModule.emit('error', { error })

  expect(events).toEqual([{ type: 'error', code }])
})

test('an abort is not an error', () => {
  nativeModule.emit('error', { error: 'aborted' })

  expect(events).toEqual([])
})

test('no event is delivered after unsubscribing', async () => {
  unsubscribe()

  nativeModule.emit('end', null)
  await recognizer.startListening({ language: 'tr', phrases: [] })

  expect(events).toEqual([])
})

test('a momentarily unavailable recognizer is a transient error', () => {
  nativeModule.emit('error', { error: 'service-not-allowed', message: 'Recognizer is unavailable' })

  expect(events).toEqual([{ type: 'error', code: 'transient' }])
})

test('waitUntilStopped resolves after the native session has ended', async () => {
  nativeModule.abort.mockImplementation(() => setTimeout(() => nativeModule.emit('end'), 10))
  recognizer.stopListening()

  await recognizer.waitUntilStopped()

  expect(events).toEqual([{ type: 'end' }])
})
