import { reaction } from 'mobx'

import { getStepChips } from '../../app/domain/timer/getStepChips'
import { createI18n } from '../../app/i18n/createI18n'
import { formatTimerLabel } from '../../app/i18n/formatters'
import { advanceTime, relaunchStores } from '../support/launchStores'
import { SOUP } from '../support/recipeBuilders'
import { getMessageText, launchSampleStores, startSixTimers, startTimer, suspendApp } from '../support/sampleStores'

const HOUR_MS = 3_600_000
const LIMIT_MESSAGE = 'Six timers are running. Finish one first.'
const CHIPS = getStepChips(SOUP, 1)
let stores

beforeEach(async () => (stores = await launchSampleStores()))

function getDisplay(timerId) {
  const timer = stores.timers.getTimer(timerId)
  return `${timer.state} ${stores.countdown.getSeconds(timer)}`
}

function getLabels(language = 'en') {
  return stores.timers.visibleTimers.map(timer => formatTimerLabel(timer, createI18n(language)))
}

describe('labels', () => {
  test('equal labels are numbered', () => {
    stores.timers.startTimer({ durationSec: 300 })
    stores.timers.startTimer({ durationSec: 300 })

    expect(getLabels()).toEqual(['5 min timer', '5 min timer · (2)'])
  })

  test('a label follows the language', () => {
    stores.timers.pressChip({ ...CHIPS[0], recipeTitle: { en: 'Onion Soup', de: 'Zwiebelsuppe' } })

    expect(getLabels('de')).toEqual(['Zwiebelsuppe · Braten'])
  })
})

describe('chips', () => {
  test('a finished chip starts again', async () => {
    stores.timers.pressChip(CHIPS[0])
    await advanceTime(300_000)

    stores.timers.pressChip(stores.timers.findUnusedChip([CHIPS[0]]))

    expect(stores.timers.visibleTimers).toMatchObject([{ state: 'running', remainingSec: 300 }])
  })

  test('a chip starts a timer that names the dish and the activity', () => {
    stores.timers.pressChip(CHIPS[1])

    expect(getLabels()).toEqual(['Onion Soup · Simmer'])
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

  test('a new timer does not take the color of a done one', async () => {
    startTimer(stores, 1)
    await advanceTime(1000)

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

  test('replaces a timer that the same chip has started since', () => {
    stores.timers.pressChip(CHIPS[0])
    const [{ id }] = stores.timers.visibleTimers
    stores.timers.cancelTimer(id)
    stores.timers.pressChip(CHIPS[0])

    stores.messages.message.onUndo()

    expect(stores.timers.visibleTimers).toMatchObject([{ id }])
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
  test.each([-HOUR_MS, HOUR_MS])('a change of %i ms keeps the remaining time', async offsetMs => {
    const timerId = startTimer(stores, 60)
    await advanceTime(10_000)

    jest.setSystemTime(Date.now() + offsetMs)
    await advanceTime(1000)

    expect(getDisplay(timerId)).toBe('running 49')
  })

  test.each([-HOUR_MS, HOUR_MS])('a change of %i ms in the background keeps the remaining time', async offsetMs => {
    const timerId = startTimer(stores, 3600)
    stores.services.device.setForeground(false)
    await advanceTime(50 * 60_000)

    jest.setSystemTime(Date.now() + offsetMs)
    stores.services.device.setForeground(true)

    expect(getDisplay(timerId)).toBe('running 600')
  })

  test('a timer rings after the clock was set back', async () => {
    startTimer(stores, 60)

    jest.setSystemTime(Date.now() - HOUR_MS)
    await advanceTime(60_000)

    expect(stores.alarm.isRinging).toBe(true)
  })

  test('a clock set back while the app is terminated leaves at most the full duration', async () => {
    const timerId = startTimer(stores, 60)

    jest.setSystemTime(Date.now() - HOUR_MS)
    stores = await relaunchStores(stores)

    expect(getDisplay(timerId)).toBe('running 60')
  })
})
