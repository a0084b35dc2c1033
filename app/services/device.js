import { getStringAsync } from 'expo-clipboard'
import Constants from 'expo-constants'
import { randomUUID } from 'expo-crypto'
import { getCalendars, getLocales } from 'expo-localization'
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

/** `firstWeekday` is 0 for Sunday, which the library numbers 1. The library gives null for what it cannot determine. */
function getCalendar() {
  const [{ firstWeekday, uses24hourClock }] = getCalendars()
  return { firstWeekday: (firstWeekday ?? 2) - 1, uses24HourClock: uses24hourClock ?? true }
}

/** Calls `listener` with whether a screen reader is on, now and after each change. */
function subscribeToScreenReader(listener) {
  AccessibilityInfo.isScreenReaderEnabled().then(listener)
  const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', listener)
  return () => subscription.remove()
}

export const device = {
  getLocale,
  getCalendar,
  appVersion: Constants.expoConfig.version,
  createId: () => randomUUID(),
  openSystemSettings: () => Linking.openSettings(),
  isInForeground,
  subscribeToForeground,
  subscribeToScreenReader,
  subscribeToUncaughtErrors,
  getUptimeMs,
  announce: text => AccessibilityInfo.announceForAccessibility(text),
  readClipboardText: () => getStringAsync(),
  shareText: text => Share.share({ message: text }),
}
