import { reaction } from 'mobx'

import { getStepChips } from '../../app/domain/timer/getStepChips'
import { advanceTime, relaunchStores } from '../support/launchStores'
import { SOUP } from '../support/recipeBuilders'
import { getMessageText, launchSampleStores, startSixTimers, startTimer, suspendApp } from '../support/sampleStores'

const HOUR_MS = 3_600_000
const LIMIT_MESSAGE = 'Six timers are running. Finish one first.'
const CHIPS = getStepChips(SOUP, 1, 'en')
let stores

beforeEach(async () => (stores = await launchSampleStores()))

function getDisplay(timerId) {
  const timer = stores.timers.getTimer(timerId)
  return `${timer.state} ${stores.countdown.getSeconds(timer)}`
}

describe('chips', () => {
  test('a chip starts a timer that names the dish and step', () => {
    stores.timers.pressChip(CHIPS[1])

    expect(stores.timers.visibleTimers).toMatchObject([{ label: 'Onion Soup', stepNumber: 2, durationSec: 1080 }])
  })

  test('a second press opens the timer instead of starting another', () => {
    stores.timers.pressChip(CHIPS[0])
    stores.timers.pressChip(CHIPS[0])

    expect(stores.timers.visibleTimers).toMatchObject([{ id: stores.timers.openTimerId }])
  })

  test.each([
    [0, CHIPS[0]],
    [1, CHIPS[1]],
    [2, null],
  ])('with %i of two chips started, findUnusedChip returns the next one or null', (startedCount, expected) => {
    CHIPS.slice(0, startedCount).forEach(stores.timers.pressChip)

    expect(stores.timers.findUnusedChip(CHIPS)).toBe(expected)
  })
})

describe('limit and colors', () => {
  test('a paused timer counts against the limit', () => {
    stores.timers.pauseTimer(startSixTimers(stores)[0])

    stores.timers.pressChip(CHIPS[0])

    expect(stores.timers.visibleTimers).toHaveLength(6)
    expect(getMessageText(stores)).toBe(LIMIT_MESSAGE)
  })

  test('a new timer takes the first free color', () => {
    stores.timers.cancelTimer(startSixTimers(stores)[1])

    expect(stores.timers.getTimer(startTimer(stores, 60)).color).toBe('teal')
  })

  test('restarting a done timer counts against the limit', async () => {
    const timerId = startTimer(stores, 1)
    await advanceTime(1000)
    startSixTimers(stores)

    stores.timers.extendTimer(timerId)

    expect(getDisplay(timerId)).toBe('done 0')
    expect(getMessageText(stores)).toBe(LIMIT_MESSAGE)
  })
})

describe('Undo after Cancel', () => {
  test.each([
    [3000, 'running 2'],
    [7000, 'done 2'],
  ])('after %i ms restores a 5 s timer as %j', async (delayMs, expected) => {
    const timerId = startTimer(stores, 5)
    stores.timers.cancelTimer(timerId)
    await advanceTime(delayMs)

    stores.messages.message.onUndo()

    expect(getDisplay(timerId)).toBe(expected)
  })

  test('does not create a seventh timer', () => {
    stores.timers.cancelTimer(startTimer(stores, 60))
    startSixTimers(stores)

    stores.messages.message.onUndo()

    expect(stores.timers.visibleTimers).toHaveLength(6)
  })
})

describe('elapsed time', () => {
  test.each([
    ['a restart', async () => (stores = await relaunchStores(stores, 70_000))],
    ['the background', () => suspendApp(stores, 70_000)],
  ])('timers follow endsAt through 70 s in %s', async (_, leaveApp) => {
    const timerIds = [60, 100, 30].map(durationSec => startTimer(stores, durationSec))
    stores.timers.pauseTimer(timerIds[2])

    await leaveApp()

    expect(timerIds.map(getDisplay)).toEqual(['done 10', 'running 30', 'paused 30'])
  })

  test('a done timer stays until it is dismissed', async () => {
    const timerId = startTimer(stores, 60)
    stores = await relaunchStores(stores, HOUR_MS)
    expect(getDisplay(timerId)).toBe('done 3540')

    stores.timers.dismissTimer(timerId)

    expect((await relaunchStores(stores)).timers.visibleTimers).toEqual([])
  })

  test('six running timers cause no database call per tick', async () => {
    const [timerId] = startSixTimers(stores)
    await advanceTime()
    stores.services.testDatabase.statements.length = 0

    await advanceTime(30_000)

    expect(getDisplay(timerId)).toBe('running 570')
    expect(stores.services.testDatabase.statements).toEqual([])
  })

  test('a tick notifies neither the timer list nor the digits of a paused timer', async () => {
    const [pausedId] = startSixTimers(stores)
    stores.timers.pauseTimer(pausedId)
    const onChange = jest.fn()
    reaction(() => [stores.timers.visibleTimers, getDisplay(pausedId)], onChange)

    await advanceTime(5000)

    expect(onChange).not.toHaveBeenCalled()
  })
})

describe('system clock changes', () => {
  test.each([
    [-HOUR_MS, 'running 49'],
    [HOUR_MS, 'done 3551'],
  ])('a change of %i ms after 10 s leaves a 60 s timer %j a second later', async (offsetMs, expected) => {
    const timerId = startTimer(stores, 60)
    await advanceTime(10_000)

    jest.setSystemTime(Date.now() + offsetMs)
    await advanceTime(1000)

    expect(getDisplay(timerId)).toBe(expected)
  })

  test('a clock set back while the app is terminated leaves at most the full duration', async () => {
    const timerId = startTimer(stores, 60)

    jest.setSystemTime(Date.now() - HOUR_MS)
    stores = await relaunchStores(stores)

    expect(getDisplay(timerId)).toBe('running 60')
  })
})
