import * as Notifications from 'expo-notifications'
import { getReminderMealId } from '../domain/timeline/reminderIds'
import { isInForeground } from './foregroundState'
import { createChannels, getAlertContent, getChannelId, REMINDER_CHANNEL_ID } from './notificationChannels'
import { toPermissionState } from './toPermissionState'

const CATEGORY_ID = 'timer'
const ADD_MINUTE_ACTION_ID = 'addMinute'
const MIN_TRIGGER_DELAY_MS = 1000

const isReminder = notification => getReminderMealId(notification.request.identifier) !== null

// The app plays a timer's chime in the foreground, and the library's default would add a second one. Android also
// calls the handler for about 700 ms after the activity pauses, when the app has already stopped chiming.
async function getNotificationBehavior(notification) {
  const shouldAlert = isReminder(notification) || !isInForeground()
  return {
    shouldShowBanner: shouldAlert,
    shouldShowList: shouldAlert,
    shouldPlaySound: shouldAlert,
    shouldSetBadge: false,
  }
}

async function getPermissions() {
  const [notifications, exactAlarms] = await Promise.all([
    Notifications.getPermissionsAsync(),
    Notifications.getExactAlarmPermissionsAsync(),
  ])
  return { notifications: toPermissionState(notifications), exactAlarms: toPermissionState(exactAlarms) }
}

async function requestNotificationPermission() {
  return toPermissionState(await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }))
}

/** Android does not upgrade existing alarms, so the caller reschedules running timers after a grant. */
async function requestExactAlarmPermission() {
  return toPermissionState(await Notifications.requestExactAlarmPermissionsAsync())
}

async function configureNotifications({ channelNames, addMinuteLabel }) {
  Notifications.setNotificationHandler({ handleNotification: getNotificationBehavior })
  await createChannels(channelNames)
  // A terminated app receives an action only if the action opens it.
  await Notifications.setNotificationCategoryAsync(CATEGORY_ID, [
    { identifier: ADD_MINUTE_ACTION_ID, buttonTitle: addMinuteLabel, options: { opensAppToForeground: true } },
  ])
}

// iOS truncates the date to a whole second, and neither platform delivers a date that has passed.
function getTriggerTime(endsAt) {
  const earliestTime = Math.max(endsAt, Date.now() + MIN_TRIGGER_DELAY_MS)
  return Math.ceil(earliestTime / 1000) * 1000
}

async function scheduleNotification({ id, endsAt, title, body, chime, haptics }) {
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      categoryIdentifier: CATEGORY_ID,
      interruptionLevel: 'timeSensitive',
      priority: Notifications.AndroidNotificationPriority.MAX,
      ...getAlertContent({ chime, haptics }),
    },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: getTriggerTime(endsAt),
      channelId: getChannelId({ chime, haptics }),
      // Doze limits other exact alarms to one every nine minutes.
      delivery: 'alarmClock',
    },
  })
}

async function scheduleReminder({ id, triggerAtMs, title, body }) {
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: getTriggerTime(triggerAtMs),
      channelId: REMINDER_CHANNEL_ID,
    },
  })
}

async function dismissReminders() {
  const reminders = (await Notifications.getPresentedNotificationsAsync()).filter(isReminder)
  await Promise.all(reminders.map(({ request }) => Notifications.dismissNotificationAsync(request.identifier)))
}

async function getScheduledIds() {
  const requests = await Notifications.getAllScheduledNotificationsAsync()
  return requests.map(request => request.identifier)
}

export function createNotifications() {
  // The launch response can arrive both as the stored last response and as an event.
  let lastResponseKey = null

  function deliverResponse({ actionIdentifier, notification }, listener) {
    const notificationId = notification.request.identifier
    const responseKey = [notificationId, notification.date, actionIdentifier].join()
    Notifications.clearLastNotificationResponse()
    if (responseKey === lastResponseKey) return
    lastResponseKey = responseKey
    listener({ notificationId, action: actionIdentifier === ADD_MINUTE_ACTION_ID ? 'addMinute' : 'open' })
  }

  function subscribeToResponses(listener) {
    const subscription = Notifications.addNotificationResponseReceivedListener(response =>
      deliverResponse(response, listener),
    )
    const launchResponse = Notifications.getLastNotificationResponse()
    if (launchResponse) deliverResponse(launchResponse, listener)
    return () => subscription.remove()
  }

  return {
    getPermissions,
    requestNotificationPermission,
    requestExactAlarmPermission,
    configureNotifications,
    scheduleNotification,
    scheduleReminder,
    dismissReminders,
    cancelNotification: id => Notifications.cancelScheduledNotificationAsync(id),
    dismissNotification: id => Notifications.dismissNotificationAsync(id),
    getScheduledIds,
    subscribeToResponses,
  }
}
