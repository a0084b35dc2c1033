import { getMonthGrid } from '../../../app/domain/plan/getMonthGrid'

test.each([
  [1, 4],
  [0, 5],
  [6, 6],
])('with first weekday %i, Friday 1 January 2027 is in column %i', (firstWeekday, expectedIndex) => {
  expect(getMonthGrid('2027-01-08', 0, firstWeekday).weeks[0].indexOf('2027-01-01')).toBe(expectedIndex)
})

test.each([
  ['2028-03-31', '2028-02-29'],
  ['2027-01-08', '2026-12-31'],
  ['2027-06-15', '2027-05-31'],
])('the month before %s ends on %s', (date, expected) => {
  expect(getMonthGrid(date, -1, 1).weeks.flat().filter(Boolean).pop()).toBe(expected)
})
