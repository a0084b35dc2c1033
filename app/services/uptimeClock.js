import { requireNativeModule } from 'expo'

/** Returns a time that the user cannot set and that, unlike `performance.now()`, advances while the device sleeps. */
export function getUptimeMs() {
  return requireNativeModule('UptimeClock').getUptimeMs()
}
