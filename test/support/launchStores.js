import { createI18n } from '../../app/i18n/createI18n'
import { createStores } from '../../app/store/createStores'
import { START_TIME_MS } from './startTime'

beforeEach(() => jest.useFakeTimers({ now: START_TIME_MS }))
afterEach(() => jest.useRealTimers())

/** Advances the fake clock, and lets pending writes and service calls finish. */
export function advanceTime(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs)
}

/** Launches the stores without an interface and waits for the catalog. */
export async function launchStores(services) {
  const stores = await createStores(services, createI18n('en'))
  await advanceTime()
  return stores
}

/** Terminates the app, lets `downtimeMs` pass, and launches it on the same database and services. */
export async function relaunchStores(stores, downtimeMs = 0) {
  await advanceTime()
  await stores.disposeStores()
  await advanceTime(downtimeMs)
  return launchStores(stores.services)
}
