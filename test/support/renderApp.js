import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { Dimensions } from 'react-native'
import { setUpTests } from 'react-native-reanimated'

import App from '../../App'
import { createFakeNotifications } from '../../dev/fakes/createFakeNotifications'
import { createFakePosture } from '../../dev/fakes/createFakePosture'
import { createFakePhotos, fakeTextRecognizer } from '../../dev/fakes/fakeScanning'
import { buildPosture, POSTURE_PRESETS } from '../../dev/fakes/posturePresets'
import { createTestDatabase } from './createTestDatabase'
import { createTestServices } from './createTestServices'
import { createTemporaryDatabasePath } from './databaseFaults'
import { readCatalogRecipes } from './readSeed'
import { START_TIME_MS } from './startTime'

const NAMED_RECIPE_IDS = ['scottish-shortbread', 'roast-chicken', 'parmesan-risotto', 'red-lentil-soup']
const QUICK_RECIPE_IDS = ['cheeseburger', 'philly-cheesesteak']

// Seeding recipes and rendering their rows are the largest avoidable costs of a test.
const SEED = { collections: [], recipes: readCatalogRecipes([...NAMED_RECIPE_IDS, ...QUICK_RECIPE_IDS]) }

/** The built-in recipes that tests open by title. None of them matches Quick-25. */
export const NAMED_RECIPES = SEED.recipes.filter(recipe => NAMED_RECIPE_IDS.includes(recipe.id))

setUpTests()

// The preset's default fontScale is 2.
Dimensions.set({ window: { ...POSTURE_PRESETS.compact.windowSize, scale: 3, fontScale: 1 } })

beforeEach(() => jest.useFakeTimers({ now: START_TIME_MS }))
afterEach(() => jest.restoreAllMocks())

/** Advances the fake clock, and lets pending writes, service calls and renders finish. */
export function advanceTime(durationMs = 0) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs))
}

export function resizeWindow(windowSize = POSTURE_PRESETS.compact.windowSize) {
  return fireEvent(screen.getByTestId('app-window'), 'layout', { nativeEvent: { layout: windowSize } })
}

export async function changePosture(services, presetName) {
  await act(() => services.posture.overridePosture(buildPosture(presetName)))
  await resizeWindow(POSTURE_PRESETS[presetName].windowSize)
}

// Most tests expect every section of the Library, and its last ones mount when it is scrolled.
async function scrollLibrary() {
  const page = screen.queryByTestId('library-page', { includeHiddenElements: true })
  if (page) await fireEvent.scroll(page, { nativeEvent: { contentOffset: { y: 1 } } })
}

async function mountApp(services, { scrollsLibrary = true } = {}) {
  await render(<App services={services} />)
  await advanceTime()
  if (screen.queryByTestId('app-window')) await resizeWindow()
  await advanceTime()
  if (scrollsLibrary) await scrollLibrary()
}

/** Renders the real App on real SQLite, at a phone's size, and returns its services. */
export async function renderApp(serviceOverrides, options) {
  const services = createTestServices({
    seed: SEED,
    posture: createFakePosture(),
    photos: createFakePhotos(),
    textRecognizer: fakeTextRecognizer,
    ...serviceOverrides,
  })
  await mountApp(services, options)
  return services
}

/** Terminates the app, lets `downtimeMs` pass, and launches it on the same database and services. */
export async function restartApp(services, downtimeMs = 0) {
  await screen.unmount()
  await advanceTime(downtimeMs)
  await mountApp(services)
}

/**
 * Resolves to overrides for `renderApp` with copies of the database and the scheduled notifications. They are taken
 * before the app unmounts, so nothing that it does while shutting down reaches them.
 */
export async function forceQuitApp(services) {
  const databasePath = createTemporaryDatabasePath()
  services.testDatabase.engine.run('VACUUM INTO ?', [databasePath])
  const notifications = createFakeNotifications()
  services.notifications.getScheduledRequests().forEach(notifications.scheduleNotification)
  await screen.unmount()
  return { testDatabase: createTestDatabase(databasePath), notifications }
}
