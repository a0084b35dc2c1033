import { createFakeNotifications } from '../../dev/fakes/createFakeNotifications'
import { advanceTime, relaunchStores } from '../support/launchStores'
import { launchSampleStores, startTimer, suspendApp } from '../support/sampleStores'
import { START_TIME_MS } from '../support/startTime'
import { suppressWarnings } from '../support/suppressWarnings'

async function launchWithTimer(permissions) {
  const service = createFakeNotifications(permissions)
  const stores = await launchSampleStores({ notifications: service })
  const timerId = startTimer(stores, 60, { label: 'Soup', stepNumber: 2 })
  await advanceTime()
  jest.spyOn(service, 'scheduleNotification')
  return { stores, service, timerId }
}

const getDueSeconds = service => service.getScheduledRequests().map(({ endsAt }) => (endsAt - START_TIME_MS) / 1000)

describe('scheduling', () => {
  test('a running timer has one notification at endsAt', async () => {
    const { service, timerId } = await launchWithTimer()

    expect(service.getScheduledRequests()).toMatchObject([
      { id: timerId, endsAt: START_TIME_MS + 60_000, title: 'Soup · step 2', body: 'Time is up.' },
    ])
  })

  test.each([
    [['pauseTimer'], []],
    [['pauseTimer', 'resumeTimer'], [65]],
    [['extendTimer'], [120]],
    [['cancelTimer'], []],
  ])('%j, 5 s apart, leaves notifications at %j seconds', async (actionNames, expected) => {
    const { stores, service, timerId } = await launchWithTimer()

    for (const actionName of actionNames) {
      stores.timers[actionName](timerId)
      await advanceTime(5000)
    }

    expect(getDueSeconds(service)).toEqual(expected)
  })

  test.each([
    [['extendTimer', 'pauseTimer', 'resumeTimer', 'extendTimer'], [180.02]],
    [['extendTimer', 'pauseTimer'], []],
  ])('%j during a slow scheduleNotification call leaves notifications at %j seconds', async (actionNames, expected) => {
    const { stores, service, timerId } = await launchWithTimer()
    const { scheduleNotification } = service
    service.scheduleNotification = request =>
      new Promise(resolve => setTimeout(() => resolve(scheduleNotification(request)), 200))

    for (const actionName of actionNames) {
      stores.timers[actionName](timerId)
      await advanceTime(10)
    }
    await advanceTime(2000)

    expect(getDueSeconds(service)).toEqual(expected)
  })

  test.each([
    [{ chime: false }, { chime: false, haptics: true }],
    [{ haptics: false }, { chime: true, haptics: false }],
    [{ language: 'de' }, { title: 'Soup · Schritt 2' }],
  ])('the setting %j reschedules with %j', async (changes, expected) => {
    const { stores, service } = await launchWithTimer()

    stores.settings.updateSettings(changes)
    await advanceTime()

    expect(service.getScheduledRequests()).toMatchObject([expected])
  })

  test.each([
    ['a launch', relaunchStores],
    ['a return to the foreground', suspendApp],
  ])('%s restores a missing notification and cancels an orphaned one', async (_, leaveApp) => {
    const { stores, service, timerId } = await launchWithTimer()
    await service.cancelNotification(timerId)
    await service.scheduleNotification({ id: 'orphan', endsAt: START_TIME_MS + 30_000 })

    await leaveApp(stores, 1000)

    expect(getDueSeconds(service)).toEqual([60])
  })

  test('a launch in the background does not schedule a delivered notification again', async () => {
    const { stores, service } = await launchWithTimer()
    stores.services.device.setForeground(false)

    await relaunchStores(stores, 70_000)

    expect(service.scheduleNotification).not.toHaveBeenCalled()
  })

  test('notifications follow the timers when the system cannot list the scheduled ones', async () => {
    suppressWarnings()
    const { stores, service, timerId } = await launchWithTimer()
    jest.spyOn(service, 'getScheduledIds').mockRejectedValue(new Error('Service unavailable'))

    stores.timers.pauseTimer(timerId)
    startTimer(stores, 90)
    await advanceTime()

    expect(getDueSeconds(service)).toEqual([90])
  })
})

describe('a delivered notification', () => {
  async function respondFromBackground(action) {
    const { stores, service, timerId } = await launchWithTimer()
    stores.services.device.setForeground(false)
    await advanceTime(70_000)
    service.emitResponse({ notificationId: service.getDeliveredRequests()[0].id, action })
    stores.services.device.setForeground(true)
    await advanceTime()
    return { stores, service, timerId }
  }

  test('opens its timer', async () => {
    const { stores, timerId } = await respondFromBackground('open')

    expect(stores.timers.openTimerId).toBe(timerId)
  })

  test('restarts its timer with +1 min', async () => {
    const { service } = await respondFromBackground('addMinute')

    expect(getDueSeconds(service)).toEqual([130])
  })

  test('is removed by +1 min', async () => {
    const { service } = await respondFromBackground('addMinute')

    expect(service.getDeliveredRequests()).toEqual([])
  })

  test('is removed when its timer is dismissed in the app', async () => {
    const { stores, service, timerId } = await launchWithTimer()
    await suspendApp(stores, 70_000)

    stores.timers.dismissTimer(timerId)
    await advanceTime()

    expect(service.getDeliveredRequests()).toEqual([])
  })
})

describe('permissions', () => {
  const UNDETERMINED = { notifications: 'undetermined', exactAlarms: 'denied' }

  test('the reason is shown at the first timer', async () => {
    const stores = await launchSampleStores({ notifications: createFakeNotifications(UNDETERMINED) })
    expect(stores.notifications.shouldExplainPermission).toBe(false)

    startTimer(stores, 60)

    expect(stores.notifications.shouldExplainPermission).toBe(true)
  })

  test('a dismissed reason stays dismissed after a restart, and the warning remains', async () => {
    const { stores } = await launchWithTimer(UNDETERMINED)

    stores.notifications.dismissExplanation()
    const { notifications } = await relaunchStores(stores)

    expect([notifications.shouldExplainPermission, notifications.shouldWarn]).toEqual([false, true])
  })

  test('granting both permissions clears the warning', async () => {
    const { stores } = await launchWithTimer(UNDETERMINED)

    await stores.notifications.requestPermissions()

    expect(stores.notifications.shouldWarn).toBe(false)
  })

  test('after a refusal, the request opens the system settings', async () => {
    const { stores } = await launchWithTimer({ notifications: 'denied' })

    await stores.notifications.requestPermissions()

    expect(stores.services.device.openSystemSettings).toHaveBeenCalledTimes(1)
  })

  test('granting exact alarms reschedules the running timers', async () => {
    const { stores, service } = await launchWithTimer({ exactAlarms: 'denied' })

    await stores.notifications.requestPermissions()
    await advanceTime()

    expect(service.scheduleNotification).toHaveBeenCalledTimes(1)
  })
})

describe('when the system refuses to schedule a notification', () => {
  async function launchWithFailedTimer() {
    suppressWarnings()
    const stores = await launchSampleStores()
    jest.spyOn(stores.services.notifications, 'scheduleNotification').mockRejectedValueOnce(new Error('Alarm limit'))
    startTimer(stores, 60)
    await advanceTime()
    return stores
  }

  test('the user is warned', async () => {
    const { notifications, messages } = await launchWithFailedTimer()

    expect([notifications.shouldWarn, messages.message.text]).toEqual([true, "Timers can't ring in the background"])
  })

  test('a successful retry clears the warning', async () => {
    const stores = await launchWithFailedTimer()

    await suspendApp(stores, 1000)

    expect(stores.notifications.shouldWarn).toBe(false)
  })

  test('a timer that ended in the background rings on return', async () => {
    const stores = await launchWithFailedTimer()

    await suspendApp(stores, 70_000)

    expect(stores.alarm.isRinging).toBe(true)
  })
})
