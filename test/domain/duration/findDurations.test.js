import * as fc from 'fast-check'
import { findDurations } from '../../../app/domain/duration/findDurations'

function findChips(text) {
  return findDurations(text).map(({ start, end, seconds }) => [text.slice(start, end), seconds])
}

test.each([
  ['18 min', 1080],
  ['5 mins', 300],
  ['5min', 300],
  ['1 minute', 60],
  ['30 sec', 30],
  ['1 second', 1],
  ['2 hrs', 7200],
  ['2 h', 7200],
  ['24 hours', 86_400],
  ['2½ hours', 9000],
  ['1-1/2 hours', 5400],
  ['1.5 hours', 5400],
  ['1h30', 5400],
  ['1h 30min', 5400],
  ['18–20 min', 1200],
  ['18 to 20 minutes', 1200],
  ['2 or 3 more minutes', 180],
  ['45 seconds to 1 minute', 60],
  ['1 hour to 1 hour 10 minutes', 4200],
  ['1 hour and 15 minutes', 4500],
  ['half an hour', 1800],
  ['an hour and a half', 5400],
  ['two and a half hours', 9000],
  ['a quarter of an hour', 900],
  ['forty-five minutes', 2700],
  ['a minute or two', 120],
  ['10\u00a0MINUTES', 600],
  ['1 Stunde', 3600],
  ['1,5 Std.', 5400],
  ['1:30 Std.', 5400],
  ['10 Sek.', 10],
  ['40 Sekunden', 40],
  ['1 Std. 20 Min.', 4800],
  ['20 bis 25 Minuten', 1500],
  ['20 bis 25 min', 1500],
  ['anderthalb Stunden', 5400],
  ['zweieinhalb Stunden', 9000],
  ['eine halbe Stunde', 1800],
  ['eine Viertelstunde', 900],
  ['Dreiviertelstunde', 2700],
  ['fünfundzwanzig Minuten', 1500],
  ['fu\u0308nf Minuten', 300],
  ['30-minütigen', 1800],
  ['20 dk', 1200],
  ['10 dakikada', 600],
  ['5 DAKİKA', 300],
  ['30 saniye', 30],
  ['15 sn', 15],
  ['yarım saat', 1800],
  ['YARIM SAAT', 1800],
  ['bir buçuk saat', 5400],
  ['on beş dakika', 900],
  ['1 saat 15 dakika', 4500],
  ['3’er dakika', 180],
  ['10 ila 12 dakika', 720],
])('%s is one chip of %d seconds', (phrase, seconds) => {
  expect(findChips(`… ${phrase} …`)).toEqual([[phrase, seconds]])
})

test.each([
  '',
  '2 Minzblätter',
  'overnight',
  '48 hours',
  '24–48 hours',
  '24 hours 30 minutes',
  '0 minutes',
  '1/0 hours',
  'a few minutes',
  'birkaç dakika',
  'in a second bowl',
  'brown on second side',
  'an eighth of it',
  '2 hot peppers',
  '1 sade kek',
  'sabah 7-8 saatleri arasında',
])('%j has no chip', text => {
  expect(findDurations(text)).toEqual([])
})

test.each([
  ['Give it a 10-minute rest.', [['10-minute', 600]]],
  ['Simmer 18 min. Serve.', [['18 min', 1080]]],
  ['Soße mit Grieß ca.5 Min. kochen.', [['5 Min.', 300]]],
  ['Sog\u0306anı İYİCE 6 dakika kavurun.', [['6 dakika', 360]]],
  [
    'Roast 1 hour. 10 minutes before the end, baste.',
    [
      ['1 hour', 3600],
      ['10 minutes', 600],
    ],
  ],
  [
    'Sear the sides for 3 min and 2 min.',
    [
      ['3 min', 180],
      ['2 min', 120],
    ],
  ],
])('the offsets in %j cover exactly the durations', (text, expected) => {
  expect(findChips(text)).toEqual(expected)
})

test('chips are ordered, disjoint and between 1 second and 24 hours', () => {
  const token = fc.constantFrom('1', '30', '½', ' ', ' ', '-', '.', 'ß', 'İ', 'min', 'hour', 'saat', 'and', 'bis')

  fc.assert(
    fc.property(fc.array(token, { maxLength: 40, size: 'max' }), tokens => {
      const text = tokens.join('')
      return findDurations(text).every(
        ({ start, end, seconds }, index, durations) =>
          start >= (durations[index - 1]?.end ?? 0) &&
          start < end &&
          end <= text.length &&
          seconds >= 1 &&
          seconds <= 86_400,
      )
    }),
    { seed: 1, numRuns: 1000 },
  )
})

test.each([
  ['Bake for 1 hr 15.', '1 hr 15', 4500],
  ['1 Std. 20 bei 160 °C backen', '1 Std. 20', 4800],
])('a number that ends the phrase after an hour is its minutes: %s', (text, phrase, seconds) => {
  expect(findChips(text)).toEqual([[phrase, seconds]])
})

test('a number after an hour is not its minutes if it counts something else', () => {
  expect(findChips('After 1 hour 20 prunes go in.')).toEqual([['1 hour', 3600]])
})
