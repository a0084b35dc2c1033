import { readFileSync } from 'node:fs'
import * as Notifications from 'expo-notifications'
import { AppState, Platform } from 'react-native'
import { createReminderId } from '../../app/domain/timeline/reminderIds'
import { createNotifications } from '../../app/services/notifications'

jest.mock('expo-notifications', () => ({
  deleteNotificationChannelAsync: jest.fn(),
  AndroidAudioContentType: { SONIFICATION: 4 },
  AndroidAudioUsage: { ALARM: 4 },
  AndroidImportance: { HIGH: 6 },
  AndroidNotificationPriority: { MAX: 'max' },
  AndroidNotificationVisibility: { PUBLIC: 1 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  cancelScheduledNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getExactAlarmPermissionsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  requestExactAlarmPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}))

const NOW_MS = 1_000_000
const VIBRATION = [0, ...new Array(22).fill([800, 450]).flat()]
const TIMER = { id: 't1', endsAt: 1_060_000, title: 'Risotto', body: 'Step 2', chime: true, haptics: true }
const REMINDER_ID = createReminderId('2027-01-16', 'step:1')
const LABELS = {
  channelNames: {
    chimeAndVibration: 'Both',
    chime: 'Chime',
    vibration: 'Vibration',
    silent: 'Silent',
    reminders: 'Meals',
  },
  addMinuteLabel: '+1 min',
}
const notifications = createNotifications()

async function scheduleTimer(overrides) {
  await notifications.scheduleNotification({ ...TIMER, ...overrides })
  return Notifications.scheduleNotificationAsync.mock.lastCall[0]
}

beforeEach(() => {
  jest.clearAllMocks()
  jest.useFakeTimers({ now: NOW_MS })
})

afterEach(() => jest.useRealTimers())

test('scheduleNotification requests a time-sensitive alarm-clock notification under the timer id', async () => {
  expect(await scheduleTimer()).toEqual({
    identifier: 't1',
    content: {
      title: 'Risotto',
      body: 'Step 2',
      categoryIdentifier: 'timer',
      interruptionLevel: 'timeSensitive',
      priority: 'max',
      sound: 'timer_alarm.wav',
      vibrate: VIBRATION,
    },
    trigger: { type: 'date', date: 1_060_000, channelId: 'timer-chime-vibration-v2', delivery: 'alarmClock' },
  })
})

test.each([
  [true, false, 'timer-chime-v2', 'timer_alarm.wav', undefined],
  [false, true, 'timer-vibration-v2', Platform.select({ ios: 'timer_silent.wav', android: false }), VIBRATION],
  [false, false, 'timer-silent-v1', false, undefined],
])('scheduleNotification with chime %s and haptics %s uses %s', async (chime, haptics, channelId, sound, vibrate) => {
  const { content, trigger } = await scheduleTimer({ chime, haptics })

  expect([trigger.channelId, content.sound, content.vibrate]).toEqual([channelId, sound, vibrate])
})

test.each([
  ['rounds a fractional second up', 1_060_001, 1_061_000],
  ['keeps a margin before an imminent end', 1_000_010, 1_001_000],
  ['moves a past end into the future', 900_000, 1_001_000],
])('scheduleNotification %s', async (_, endsAt, expectedDate) => {
  const { trigger } = await scheduleTimer({ endsAt })

  expect(trigger.date).toBe(expectedDate)
})

test('configureNotifications creates four alarm channels and one for reminders on Android and none on iOS', async () => {
  const alarm = {
    importance: 6,
    lockscreenVisibility: 1,
    audioAttributes: { usage: 4, contentType: 4 },
  }
  const vibration = { enableVibrate: true, vibrationPattern: VIBRATION }
  const androidCalls = [
    ['timer-chime-vibration-v2', { ...alarm, name: 'Both', sound: 'timer_alarm.wav', ...vibration }],
    ['timer-chime-v2', { ...alarm, name: 'Chime', sound: 'timer_alarm.wav', enableVibrate: false }],
    ['timer-vibration-v2', { ...alarm, name: 'Vibration', sound: null, ...vibration }],
    ['timer-silent-v1', { ...alarm, name: 'Silent', sound: null, enableVibrate: false }],
    ['meal-reminder-v1', { name: 'Meals', importance: 6, enableVibrate: true }],
  ]

  await notifications.configureNotifications(LABELS)

  expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(Platform.OS === 'android' ? androidCalls : [])
})

test('configureNotifications registers an add-minute action that opens the app', async () => {
  await notifications.configureNotifications(LABELS)

  expect(Notifications.setNotificationCategoryAsync).toHaveBeenCalledWith('timer', [
    { identifier: 'addMinute', buttonTitle: '+1 min', options: { opensAppToForeground: true } },
  ])
})

test.each([
  ['active', false],
  ['inactive', false],
  ['background', true],
])('in app state %s the notification handler alerts: %s', async (appState, shouldAlert) => {
  await notifications.configureNotifications(LABELS)
  AppState.currentState = appState

  const [handler] = Notifications.setNotificationHandler.mock.lastCall
  expect(await handler.handleNotification({ request: { identifier: 't1' } })).toEqual({
    shouldShowBanner: shouldAlert,
    shouldShowList: shouldAlert,
    shouldPlaySound: shouldAlert,
    shouldSetBadge: false,
  })
})

test('scheduleReminder requests an ordinary notification with the default sound', async () => {
  await notifications.scheduleReminder({ id: REMINDER_ID, triggerAtMs: 1_060_000, title: 'Soup', body: 'Chop' })

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: REMINDER_ID,
    content: { title: 'Soup', body: 'Chop', sound: true },
    trigger: { type: 'date', date: 1_060_000, channelId: 'meal-reminder-v1' },
  })
})

test('the notification handler shows a reminder in the foreground', async () => {
  await notifications.configureNotifications(LABELS)
  AppState.currentState = 'active'

  const [handler] = Notifications.setNotificationHandler.mock.lastCall
  expect(await handler.handleNotification({ request: { identifier: REMINDER_ID } })).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: true,
  })
})

test('dismissReminders leaves the notifications of timers', async () => {
  Notifications.getPresentedNotificationsAsync.mockResolvedValue(
    ['t1', REMINDER_ID].map(identifier => ({ request: { identifier } })),
  )

  await notifications.dismissReminders()

  expect(Notifications.dismissNotificationAsync.mock.calls).toEqual([[REMINDER_ID]])
})

test('cancelNotification removes only the scheduled notification', async () => {
  await notifications.cancelNotification('t1')

  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('t1')
  expect(Notifications.dismissNotificationAsync).not.toHaveBeenCalled()
})

test('dismissNotification removes only the delivered notification', async () => {
  await notifications.dismissNotification('t1')

  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('t1')
  expect(Notifications.cancelScheduledNotificationAsync).not.toHaveBeenCalled()
})

test('getScheduledIds returns the request identifiers', async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: 't1' }, { identifier: 't2' }])

  expect(await notifications.getScheduledIds()).toEqual(['t1', 't2'])
})

test('getPermissions reports both permissions', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: false })
  Notifications.getExactAlarmPermissionsAsync.mockResolvedValue({ status: 'granted' })

  expect(await notifications.getPermissions()).toEqual({ notifications: 'denied', exactAlarms: 'granted' })
})

test('requestNotificationPermission asks for alerts and sounds only', async () => {
  Notifications.requestPermissionsAsync.mockResolvedValue({ status: 'granted' })

  expect(await notifications.requestNotificationPermission()).toBe('granted')
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledWith({ ios: { allowAlert: true, allowSound: true } })
})

test('a refused exact alarm permission can be requested again', async () => {
  Notifications.requestExactAlarmPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true })

  expect(await notifications.requestExactAlarmPermission()).toBe('undetermined')
})

test('the notification sound lasts 20 to 29 seconds', () => {
  const wavFile = readFileSync('assets/sounds/timer_alarm.wav')
  const [bytesPerSecond, dataSize] = [28, 40].map(offset => wavFile.readUInt32LE(offset))

  expect(dataSize / bytesPerSecond).toBeGreaterThanOrEqual(20)
  expect(dataSize / bytesPerSecond).toBeLessThanOrEqual(29)
})
