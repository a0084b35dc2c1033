import {
  advanceTimer,
  cancelTimer,
  extendTimer,
  findFreeColor,
  pauseTimer,
  resumeTimer,
  startTimer,
  TIMER_COLORS,
} from '../../../app/domain/timer/timerState'

const TRANSITIONS = { advanceTimer, cancelTimer, extendTimer, pauseTimer, resumeTimer }
const running = startTimer({ id: 'timer', label: 'Rice', durationSec: 90 }, 0)
const TIMERS = {
  running,
  paused: { ...running, state: 'paused', endsAt: null, remainingSec: 45 },
  done: { ...running, state: 'done', endsAt: 10_000, remainingSec: 0 },
  cancelled: { ...running, state: 'cancelled', endsAt: null },
}

test('startTimer runs until the duration has elapsed', () => {
  expect(running).toMatchObject({ state: 'running', endsAt: 90_000, remainingSec: 90, stepId: null })
})

test.each([
  ['pauseTimer', 'running', { state: 'paused', endsAt: null, remainingSec: 75 }],
  ['resumeTimer', 'paused', { state: 'running', endsAt: 60_000 }],
  ['extendTimer', 'running', { state: 'running', endsAt: 150_000, durationSec: 150 }],
  ['extendTimer', 'paused', { state: 'paused', endsAt: null, remainingSec: 105 }],
  ['extendTimer', 'done', { state: 'running', endsAt: 75_000, durationSec: 60 }],
  ['cancelTimer', 'running', { state: 'cancelled' }],
  ['cancelTimer', 'paused', { state: 'cancelled' }],
  ['cancelTimer', 'done', { state: 'cancelled' }],
])('%s at 15 s turns a %s timer into %j', (transitionName, state, expected) => {
  expect(TRANSITIONS[transitionName](TIMERS[state], 15_000)).toMatchObject(expected)
})

test.each([
  ['pauseTimer', 'paused'],
  ['pauseTimer', 'done'],
  ['resumeTimer', 'running'],
  ['resumeTimer', 'done'],
  ['extendTimer', 'cancelled'],
  ['advanceTimer', 'running'],
  ['advanceTimer', 'paused'],
  ['advanceTimer', 'done'],
])('%s at 15 s returns a %s timer itself', (transitionName, state) => {
  expect(TRANSITIONS[transitionName](TIMERS[state], 15_000)).toBe(TIMERS[state])
})

test.each([
  [89_999, 'running'],
  [90_000, 'done'],
])('at %i ms a 90 s timer is %s', (nowMs, expected) => {
  expect(advanceTimer(running, nowMs).state).toBe(expected)
})

test('a clock that moved back leaves no more time than the timer started with', () => {
  expect(advanceTimer(running, -3_600_000).endsAt).toBe(-3_510_000)
})

test('a clock that moved back does not put the end of a done timer in the future', () => {
  expect(advanceTimer(TIMERS.done, 4000).endsAt).toBe(4000)
})

test.each([
  [[], null, 'ember'],
  [['ember', 'saffron'], null, 'teal'],
  [['ember'], 'plum', 'plum'],
  [['ember'], 'ember', 'teal'],
  [TIMER_COLORS, null, null],
])('with %j in use and %s preferred, the free color is %s', (usedColors, preferredColor, expected) => {
  const timers = usedColors.map(color => ({ ...running, color }))

  expect(findFreeColor(timers, preferredColor)).toBe(expected)
})
