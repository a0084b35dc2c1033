import { formatDateRange, formatStartHint, formatTime } from '../../app/i18n/calendarFormatters'
import { createI18n } from '../../app/i18n/createI18n'
import { START_TIME_MS } from '../support/startTime'
import { parseTime } from '../support/timedRecipes'

const { t } = createI18n('en')

// A date in another year than the current one includes its year.
beforeAll(() => jest.useFakeTimers({ now: START_TIME_MS }))

test.each([
  ['00:05', 16, false, '12:05 am'],
  ['12:30', 16, false, '12:30 pm'],
  ['07:05', 16, true, '07:05'],
  ['22:40', 15, true, 'Fri 22:40'],
  ['22:40', 2, true, '2 January'],
])('formatTime of %s on day %d with uses24HourClock %s', (clockText, day, uses24HourClock, expectedText) => {
  expect(formatTime(parseTime(clockText, day), { t, uses24HourClock, baseDate: '2027-01-16' })).toBe(expectedText)
})

test('formatStartHint names the weekday and the time of day', () => {
  const options = { mealDate: '2027-01-14', today: '2027-01-13', t }

  expect(formatStartHint(parseTime('22:40', 13), options)).toBe('Start on Wednesday evening')
})

test('formatStartHint names the date of a start before today', () => {
  const options = { mealDate: '2027-01-14', today: '2027-01-14', t }

  expect(formatStartHint(parseTime('22:40', 13), options)).toBe('Was due to start on 13 January')
})

test('formatDateRange names a shared month once', () => {
  expect(formatDateRange('2027-01-11', '2027-01-17', t)).toBe('11–17 January')
})
