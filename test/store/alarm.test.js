import { createFakeNotifications } from '../../dev/fakes/createFakeNotifications'
import { advanceTime, relaunchStores } from '../support/launchStores'
import { launchSampleStores, startTimer, suspendApp } from '../support/sampleStores'

const getChimeCount = ({ services }) => services.chimePlayer.playChime.mock.calls.length

async function launchRingingTimer(settings = {}) {
  const stores = await launchSampleStores()
  stores.settings.updateSettings(settings)
  const timerId = startTimer(stores, 1, { label: 'Eggs' })
  await advanceTime(1000)
  return { stores, timerId }
}

test.each([
  [{ chime: true, haptics: true }, 1, 1],
  [{ chime: true, haptics: false }, 1, 0],
  [{ chime: false, haptics: true }, 0, 1],
  [{ chime: false, haptics: false }, 0, 0],
])('with %j a completion plays %i chimes and %i vibrations', async (settings, chimeCount, vibrationCount) => {
  const { stores } = await launchRingingTimer(settings)

  expect(getChimeCount(stores)).toBe(chimeCount)
  expect(stores.services.haptics.playAlarm).toHaveBeenCalledTimes(vibrationCount)
})

test('a completion is announced once to screen readers', async () => {
  const { stores } = await launchRingingTimer()

  startTimer(stores, 60)
  await advanceTime(10_000)

  expect(stores.services.device.announce.mock.calls).toEqual([['Time is up: Eggs']])
})

test.each([0, -3_600_000])(
  'a done timer rings repeatedly for a minute, with a clock change of %i ms',
  async offsetMs => {
    const { stores } = await launchRingingTimer()

    jest.setSystemTime(Date.now() + offsetMs)
    await advanceTime(80_000)

    expect(getChimeCount(stores)).toBe(10)
    expect(stores.alarm.ringingTimers).toEqual([])
  },
)

test.each(['dismissTimer', 'extendTimer'])('%s stops the ringing', async actionName => {
  const { stores, timerId } = await launchRingingTimer()

  stores.timers[actionName](timerId)
  await advanceTime(10_000)

  expect(stores.services.chimePlayer.stopChime).toHaveBeenCalledTimes(1)
  expect(getChimeCount(stores)).toBe(1)
})

test('a restarted timer rings again', async () => {
  const { stores, timerId } = await launchRingingTimer()

  stores.timers.extendTimer(timerId)
  await advanceTime(60_000)

  expect(getChimeCount(stores)).toBe(2)
})

test('Pause on a timer that has just ended does not alert a second time', async () => {
  const { stores, timerId } = await launchRingingTimer()
  stores.alarm.silenceAlarm()

  stores.timers.pauseTimer(timerId)
  await advanceTime(10_000)

  expect(getChimeCount(stores)).toBe(1)
})

test('a completion in the foreground delivers no notification', async () => {
  const stores = await launchSampleStores()
  const { notifications } = stores.services
  const { scheduleNotification } = notifications
  // The system delivers slightly after endsAt.
  notifications.scheduleNotification = request => scheduleNotification({ ...request, endsAt: request.endsAt + 500 })

  startTimer(stores, 1)
  await advanceTime(3000)

  expect(notifications.getDeliveredRequests()).toEqual([])
})

describe.each([
  ['in the background', suspendApp],
  ['while the app was terminated', relaunchStores],
])('a timer that ended %s', (_, leaveApp) => {
  test.each([
    [{}, 10_000, 0],
    [{ notifications: 'denied' }, 10_000, 1],
    [{ exactAlarms: 'denied' }, 10_000, 1],
    [{ notifications: 'denied' }, 70_000, 0],
  ])('with the permissions %j, on a return after %i ms, chimes %i times', async (permissions, delayMs, expected) => {
    const stores = await launchSampleStores({ notifications: createFakeNotifications(permissions) })
    startTimer(stores, 5)

    await leaveApp(stores, delayMs)

    expect(getChimeCount(stores)).toBe(expected)
  })
})

test('a timer that has rung does not ring again after a restart', async () => {
  const { stores } = await launchRingingTimer()

  await relaunchStores(stores)

  expect(getChimeCount(stores)).toBe(1)
})
