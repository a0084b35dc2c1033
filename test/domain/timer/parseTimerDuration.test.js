import { parseTimerDuration } from '../../../app/domain/timer/parseTimerDuration'

test.each([
  ['12', 720],
  ['1.5', 90],
  ['1,5', 90],
  ['.75', 45],
  ['½', 30],
  ['1/2', 30],
  ['1 1/2', 90],
  ['1½', 90],
  ['\u00a07:30 ', 450],
  ['1:15:00', 4500],
  ['0:01', 1],
  ['1440', 86_400],
  ['90 sec', 90],
  ['1 hour 30', 5400],
  ['1h30', 5400],
  ['2 Min. 15', 135],
  ['1 SAAT 15 DAKİKA', 4500],
])('%j is %i seconds', (text, expected) => {
  expect(parseTimerDuration(text, 'en')).toBe(expected)
})

test.each(['', '0', '0:00', '-5', '7:75', '1441', '48 hours', 'soon', '1e3', '5 min or 100', '1 day 2 hours'])(
  '%j is rejected',
  text => {
    expect(parseTimerDuration(text, 'en')).toBeNull()
  },
)
