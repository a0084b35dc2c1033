import { addDays, getDayPeriod, getWeekStart, toClockMinute, toTimeMs } from '../../../app/domain/plan/calendar'
import { parseTime } from '../../support/timedRecipes'

test('addDays crosses the end of a year', () => {
  expect(addDays('2026-12-30', 3)).toBe('2027-01-02')
})

test.each([
  [0, '2027-01-17'],
  [1, '2027-01-11'],
  [6, '2027-01-16'],
])('with firstWeekday %d, the week of a Sunday starts on %s', (firstWeekday, expectedDate) => {
  expect(getWeekStart('2027-01-17', firstWeekday)).toBe(expectedDate)
})

test('a clock minute past midnight is on the next day', () => {
  expect(toTimeMs('2027-01-16', 1470)).toBe(parseTime('00:30', 17))
  expect(toClockMinute('2027-01-16', parseTime('00:30', 17))).toBe(1470)
})

test.each([
  ['08:00', { date: '2027-01-16', period: 'morning' }],
  ['22:55', { date: '2027-01-16', period: 'evening' }],
  ['00:30', { date: '2027-01-15', period: 'evening' }],
])('getDayPeriod of %s', (clockText, expectedPeriod) => {
  expect(getDayPeriod(parseTime(clockText))).toEqual(expectedPeriod)
})
