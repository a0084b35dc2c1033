import { advanceTime, relaunchStores } from '../support/launchStores'
import { launchSampleStores, startTimer, suspendApp } from '../support/sampleStores'
import { suppressWarnings } from '../support/suppressWarnings'

let stores
let service
let timerId

beforeEach(async () => {
  stores = await launchSampleStores()
  service = stores.services.liveActivity
  service.end.mockClear()
  timerId = startTimer(stores, 20, { label: 'Soup', stepNumber: 2 })
  await advanceTime()
})

test('one activity holds all timers, nearest first', async () => {
  startTimer(stores, 10, { label: 'Eggs' })
  await advanceTime()

  expect(service.start).toHaveBeenCalledTimes(1)
  expect(service.update.mock.lastCall[0].timers).toMatchObject([{ label: 'Eggs' }, { label: 'Soup · step 2' }])
})

test('a tick causes no update', async () => {
  await advanceTime(5000)

  expect(service.update).not.toHaveBeenCalled()
})

test('a paused timer stays in the activity', async () => {
  stores.timers.pauseTimer(timerId)
  await advanceTime()

  expect(service.update.mock.lastCall[0].timers).toMatchObject([{ state: 'paused', remainingSec: 20 }])
})

test('the activity ends with the last timer', async () => {
  await advanceTime(20_000)

  expect(service.end).toHaveBeenCalledTimes(1)
})

test('a launch ends the activity of a timer that finished meanwhile', async () => {
  await relaunchStores(stores, 30_000)

  expect(service.end).toHaveBeenCalledTimes(1)
})

test.each([
  ['a launch', relaunchStores],
  ['a return to the foreground', suspendApp],
])('%s starts the activity again', async (_, leaveApp) => {
  await leaveApp(stores, 1000)

  expect(service.start).toHaveBeenCalledTimes(2)
})

test('the change after a failed update starts the activity again', async () => {
  suppressWarnings()
  service.update.mockRejectedValueOnce(new Error('Activity not found'))

  stores.timers.pauseTimer(timerId)
  stores.timers.resumeTimer(timerId)
  await advanceTime()

  expect(service.start).toHaveBeenCalledTimes(2)
})
