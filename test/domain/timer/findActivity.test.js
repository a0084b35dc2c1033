import { findDurations } from '../../../app/domain/duration/findDurations'
import { findActivity } from '../../../app/domain/timer/findActivity'

test.each([
  ['en', 'Fry the onion for 5 min, then add the stock and simmer for 20 min.', ['fry', 'simmer']],
  ['en', 'Knead well. Let the dough rise for 1 hour.', ['rise']],
  ['en', 'Give it 10 minutes.', [null]],
  ['de', 'Die Zwiebel 5 Minuten anbraten und im Ofen 30 Minuten backen.', ['fry', 'bake']],
  ['de', 'Backe den Kuchen 45 Min.', ['bake']],
  ['tr', 'Soğanı 5 dakika kavurun, suyu ekleyip 20 dakika pişirin.', ['fry', 'cook']],
])('in %s, the durations of %j are for %j', (language, text, expected) => {
  expect(findDurations(text).map(duration => findActivity(text, duration, language))).toEqual(expected)
})
