import { getLocales } from 'expo-localization'
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition'
import { Platform } from 'react-native'

// Before Android 13, on-device recognition is only a preference, and the recognizer may use a server.
const MIN_ANDROID_API_LEVEL = 33
const DEFAULT_LOCALES = { en: 'en-US', tr: 'tr-TR', de: 'de-DE' }

/** Returns a locale of `language` that has an on-device model, preferring the user's own region; otherwise null. */
export async function findOfflineSpeechLocale(language) {
  if (Platform.OS === 'android' && Platform.Version < MIN_ANDROID_API_LEVEL) return null
  // On iOS, installedLocales is accurate only with the expo-speech-recognition patch.
  const { installedLocales } = await ExpoSpeechRecognitionModule.getSupportedLocales({})
  const candidates = installedLocales.filter(locale => locale.split('-')[0] === language)
  const preferredLocales = [...getLocales().map(locale => locale.languageTag), DEFAULT_LOCALES[language]]
  return preferredLocales.find(locale => candidates.includes(locale)) ?? candidates[0] ?? null
}

/** Resolves to how the user can get a missing model: 'download', 'dictation', or null if there is no way. */
export async function findModelRemedy(language) {
  if (Platform.OS === 'ios') return 'dictation'
  if (Platform.Version < MIN_ANDROID_API_LEVEL) return null
  const { locales } = await ExpoSpeechRecognitionModule.getSupportedLocales({})
  return locales.includes(DEFAULT_LOCALES[language]) ? 'download' : null
}

/** Asks Android to download the model. The system makes the network call, not the app. */
export function downloadModel(language) {
  return ExpoSpeechRecognitionModule.androidTriggerOfflineModelDownload({ locale: DEFAULT_LOCALES[language] })
}
