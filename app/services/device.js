import { getStringAsync } from 'expo-clipboard'
import Constants from 'expo-constants'
import { randomUUID } from 'expo-crypto'
import { getLocales } from 'expo-localization'
import { AccessibilityInfo, Linking, Share } from 'react-native'
import { isInForeground, subscribeToForeground } from './foregroundState'
import { subscribeToUncaughtErrors } from './uncaughtErrors'
import { getUptimeMs } from './uptimeClock'

/** `measurementSystem` is 'metric', 'us', 'uk' or null. */
function getLocale() {
  const locales = getLocales()
  return {
    languageCodes: locales.map(locale => locale.languageCode).filter(Boolean),
    measurementSystem: locales[0].measurementSystem,
  }
}

export const device = {
  getLocale,
  appVersion: Constants.expoConfig.version,
  createId: () => randomUUID(),
  openSystemSettings: () => Linking.openSettings(),
  isInForeground,
  subscribeToForeground,
  subscribeToUncaughtErrors,
  getUptimeMs,
  announce: text => AccessibilityInfo.announceForAccessibility(text),
  readClipboardText: () => getStringAsync(),
  shareText: text => Share.share({ message: text }),
}
