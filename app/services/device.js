import { getStringAsync } from 'expo-clipboard'
import Constants from 'expo-constants'
import { randomUUID } from 'expo-crypto'
import { getLocales } from 'expo-localization'
import { AccessibilityInfo, AppState, Linking, Share } from 'react-native'

// iOS reports 'inactive' under a permission prompt or Control Center. The notification handler still suppresses
// timer notifications in that state, so the app must play the chime itself.
function isInForeground() {
  return AppState.currentState !== 'background'
}

function subscribeToForeground(listener) {
  let wasInForeground = isInForeground()
  const subscription = AppState.addEventListener('change', () => {
    if (isInForeground() === wasInForeground) return
    wasInForeground = isInForeground()
    listener(wasInForeground)
  })
  return () => subscription.remove()
}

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
  announce: text => AccessibilityInfo.announceForAccessibility(text),
  readClipboardText: () => getStringAsync(),
  shareText: text => Share.share({ message: text }),
}
