import {
  formatCountdown,
  getCountdownLength,
  getDisplaySeconds,
  getNextTickDelay,
  getProgress,
  sortByUrgency,
} from '../../../app/domain/timer/timerDisplay'

const buildTimer = (state, endsAt, remainingSec = 0) => ({ state, endsAt, remainingSec, durationSec: 100 })

test.each([
  [0, '00:00'],
  [1080, '18:00'],
  [4505, '1:15:05'],
  [86_400, '24:00:00'],
])('%i seconds read %s', (seconds, expected) => {
  expect(formatCountdown(seconds)).toBe(expected)
})

test.each([
  [buildTimer('running', 10_001), 1],
  [buildTimer('paused', null, 45), 45],
  [buildTimer('done', 2500), 7],
])('at 10 s, %j displays %i seconds', (timer, expected) => {
  expect(getDisplaySeconds(timer, 10_000)).toBe(expected)
})

test.each([
  [[], null],
  [[null], null],
  [[20_000], 1000],
  [[30_250, 20_700], 700],
  [[2400, 20_700], 700],
  [[2400], 400],
])('at 10 s, timers that end at %j next tick after %s ms', (endTimes, expected) => {
  const timers = endTimes.map(endsAt => ({ endsAt }))

  expect(getNextTickDelay(timers, 10_000)).toBe(expected)
})

test.each([
  ['running', 0.75],
  ['done', 1],
])('a %s 100 s timer that displays 25 s has progress %d', (state, expected) => {
  expect(getProgress(buildTimer(state, 0), 25)).toBe(expected)
})

test('urgency orders done, running and paused timers, each by time', () => {
  const timers = [
    buildTimer('done', 1000),
    buildTimer('running', 5000),
    buildTimer('running', 9000),
    buildTimer('paused', null, 1),
    buildTimer('paused', null, 2),
  ]

  expect(sortByUrgency(timers.toReversed())).toEqual(timers)
})

test.each([
  ['running', 25, '00:00'],
  ['done', 3599, '+00:00'],
  ['done', 3600, '+1:00:00'],
])('a %s 100 s timer that displays %d s reserves the length of "%s"', (state, displaySeconds, template) => {
  expect(getCountdownLength(buildTimer(state, 0), displaySeconds)).toBe(template.length)
})
