import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition'
import { Platform } from 'react-native'
import { downloadModel, findModelRemedy, findOfflineSpeechLocale } from '../../app/services/speechModels'

jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'de-AT' }] }))
jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: { getSupportedLocales: jest.fn(), androidTriggerOfflineModelDownload: jest.fn() },
}))

function setUpDevice(installedLocales, platformVersion = 33) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(platformVersion)
  ExpoSpeechRecognitionModule.getSupportedLocales.mockResolvedValue({ locales: ['tr-TR'], installedLocales })
}

test.each([
  ["the user's region", 'de', ['de-DE', 'de-AT'], 'de-AT'],
  ['the default region', 'en', ['de-AT', 'en-AU', 'en-US'], 'en-US'],
  ['any installed region', 'en', ['de-AT', 'en-IN'], 'en-IN'],
  ['null for a language that is supported but not installed', 'tr', ['en-US'], null],
])('returns %s', async (_, language, installedLocales, expectedLocale) => {
  setUpDevice(installedLocales)

  expect(await findOfflineSpeechLocale(language)).toBe(expectedLocale)
  expect(ExpoSpeechRecognitionModule.getSupportedLocales).toHaveBeenLastCalledWith({})
})

test('the minimum API level applies to Android only', async () => {
  setUpDevice(['en-US'], 32)

  expect(await findOfflineSpeechLocale('en')).toBe(Platform.OS === 'android' ? null : 'en-US')
})

test.each([
  ['tr', 33, 'download'],
  ['de', 33, null],
  ['tr', 32, null],
])('the remedy for %s is Dictation on iOS, and on Android API level %i it is %s', async (language, level, expected) => {
  setUpDevice([], level)

  expect(await findModelRemedy(language)).toBe(Platform.OS === 'ios' ? 'dictation' : expected)
})

test('downloadModel asks the system for the default locale of the language', () => {
  downloadModel('tr')

  expect(ExpoSpeechRecognitionModule.androidTriggerOfflineModelDownload).toHaveBeenCalledWith({ locale: 'tr-TR' })
})
