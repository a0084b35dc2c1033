import { buildPosture, POSTURE_PRESETS } from '../../dev/fakes/posturePresets'
import { advanceTime, relaunchStores } from '../support/launchStores'
import { launchSampleStores, startTimer, suspendApp } from '../support/sampleStores'

let stores

beforeEach(async () => (stores = await launchSampleStores()))

function changePosture(presetName) {
  stores.services.posture.overridePosture(buildPosture(presetName))
  stores.layout.setWindowSize(POSTURE_PRESETS[presetName].windowSize)
}

function refoldDevice() {
  changePosture('flat')
  changePosture('folded')
}

test('a timer that ended while the app was closed is shown', async () => {
  const timerId = startTimer(stores, 60)
  stores = await relaunchStores(stores, 600_000)

  changePosture('folded')

  expect(stores.cover.timer.id).toBe(timerId)
})

test('the whole app stays open until the next unfold', () => {
  changePosture('folded')

  stores.cover.openApp()
  expect(stores.cover.isVisible).toBe(false)
  refoldDevice()

  expect(stores.cover.isVisible).toBe(true)
})

test('the full list stays open until the next unfold', () => {
  changePosture('folded')
  stores.cover.setListExpanded(true)

  refoldDevice()

  expect(stores.cover.isListExpanded).toBe(false)
})

describe('folded with two running timers', () => {
  let nearestId

  beforeEach(() => {
    startTimer(stores, 600, { label: 'Later' })
    nearestId = startTimer(stores, 5, { label: 'Nearest' })
    changePosture('folded')
  })

  test.each([
    ['nothing happens', () => {}],
    ['it is paused', () => stores.timers.pauseTimer(nearestId)],
    ['it finishes', () => suspendApp(stores, 120_000)],
    ['another timer becomes nearer', () => startTimer(stores, 2)],
  ])('the nearest timer stays shown when %s', async (_, changeTimers) => {
    await changeTimers()

    expect(stores.cover.timer.label).toBe('Nearest')
  })

  test('dismissing the shown timer shows the next one', () => {
    stores.timers.dismissTimer(nearestId)

    expect(stores.cover.timer.label).toBe('Later')
  })

  test.each([
    ['paused', () => stores.timers.pauseTimer(stores.timers.visibleTimers[0].id)],
    ['finished', () => suspendApp(stores, 900_000)],
  ])('dismissing the shown timer shows a %s one', async (_, stopLaterTimer) => {
    await stopLaterTimer()

    stores.timers.dismissTimer(nearestId)

    expect(stores.cover.timer.label).toBe('Later')
  })

  test('after an unfold, a running timer is shown before a paused one', () => {
    stores.timers.pauseTimer(nearestId)

    refoldDevice()

    expect(stores.cover.timer.label).toBe('Later')
  })

  test('a timer that is ringing at the fold is shown, so that it can be silenced', async () => {
    await advanceTime(5000)

    refoldDevice()

    expect(stores.cover.timer.label).toBe('Nearest')
  })

  test('a notification shows its timer on the Cover Screen instead of in a sheet', () => {
    stores.services.notifications.emitResponse({ notificationId: stores.timers.visibleTimers[0].id, action: 'open' })

    expect([stores.cover.timer.label, stores.timers.openTimerId]).toEqual(['Later', null])
  })
})
