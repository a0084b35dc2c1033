import { getCalendars, getLocales } from 'expo-localization'
import { AccessibilityInfo, AppState, Linking, Share } from 'react-native'
import { device } from '../../app/services/device'
import { createNativeEmitter } from './support/createNativeEmitter'

jest.mock('expo-clipboard', () => ({ getStringAsync: async () => '2 eggs' }))
jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }))
jest.mock('expo-crypto', () => ({ randomUUID: () => 'uuid-1' }))
jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }))

function subscribeToForeground() {
  const emitter = createNativeEmitter()
  jest.spyOn(AppState, 'addEventListener').mockImplementation(emitter.addListener)
  AppState.currentState = 'active'
  const listener = jest.fn()
  function setAppState(state) {
    AppState.currentState = state
    emitter.emit('change', state)
  }
  return { listener, setAppState, unsubscribe: device.subscribeToForeground(listener) }
}

test('getLocale returns the known language codes in order and the first measurement system', () => {
  getLocales.mockReturnValue([
    { languageCode: 'tr', measurementSystem: 'metric' },
    { languageCode: null, measurementSystem: null },
    { languageCode: 'en', measurementSystem: 'us' },
  ])

  expect(device.getLocale()).toEqual({ languageCodes: ['tr', 'en'], measurementSystem: 'metric' })
})

test.each([
  [
    { firstWeekday: 1, uses24hourClock: false },
    { firstWeekday: 0, uses24HourClock: false },
  ],
  [
    { firstWeekday: null, uses24hourClock: null },
    { firstWeekday: 1, uses24HourClock: true },
  ],
])('getCalendar converts %j to %j', (calendar, expected) => {
  getCalendars.mockReturnValue([calendar])

  expect(device.getCalendar()).toEqual(expected)
})

test('appVersion comes from the app configuration', () => {
  expect(device.appVersion).toBe('1.2.3')
})

test('createId returns a random UUID', () => {
  expect(device.createId()).toBe('uuid-1')
})

test('readClipboardText resolves to the clipboard string', async () => {
  expect(await device.readClipboardText()).toBe('2 eggs')
})

test.each([
  ['announce', AccessibilityInfo, 'announceForAccessibility', ['Risotto']],
  ['shareText', Share, 'share', [{ message: 'Risotto' }]],
  ['openSystemSettings', Linking, 'openSettings', []],
])('%s calls React Native', (method, api, apiMethod, expectedArgs) => {
  const spy = jest.spyOn(api, apiMethod).mockResolvedValue()

  device[method]('Risotto')

  expect(spy.mock.calls).toEqual([expectedArgs])
})

test.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('isInForeground in state %s is %s', (state, expectedResult) => {
  AppState.currentState = state

  expect(device.isInForeground()).toBe(expectedResult)
})

test('subscribeToForeground emits only changes', () => {
  const { listener, setAppState } = subscribeToForeground()

  for (const state of ['inactive', 'active', 'inactive', 'background', 'inactive', 'active']) setAppState(state)

  expect(listener.mock.calls).toEqual([[false], [true]])
})

test('subscribeToForeground emits nothing after unsubscribing', () => {
  const { listener, setAppState, unsubscribe } = subscribeToForeground()

  unsubscribe()
  setAppState('background')

  expect(listener).not.toHaveBeenCalled()
})

test('subscribeToScreenReader emits the current state and then its changes', async () => {
  const emitter = createNativeEmitter()
  jest.spyOn(AccessibilityInfo, 'addEventListener').mockImplementation(emitter.addListener)
  const currentState = Promise.resolve(true)
  jest.spyOn(AccessibilityInfo, 'isScreenReaderEnabled').mockReturnValue(currentState)
  const listener = jest.fn()

  device.subscribeToScreenReader(listener)
  await currentState
  emitter.emit('screenReaderChanged', false)

  expect(listener.mock.calls).toEqual([[true], [false]])
})
