import { findDurations } from '../../../app/domain/duration/findDurations'
import { findActivity } from '../../../app/domain/timer/findActivity'

test.each([
  ['en', 'Fry the onion for 5 min, then add the stock and simmer for 20 min.', ['fry', 'simmer']],
  ['en', 'Knead well. Let the dough rise for 1 hour.', ['rise']],
  ['en', 'Give it 10 minutes.', [null]],
  ['de', 'Die Zwiebel 5 Minuten anbraten und im Ofen 30 Minuten backen.', ['fry', 'bake']],
  ['en', 'Simmer the rice, stirring now and then, for 15 minutes.', ['simmer']],
  ['en', 'Toss with the brown sugar and put it in the fridge for 30 minutes.', ['cool']],
  ['en', 'Take the steak out of the fridge 30 minutes before you fry it.', [null]],
  ['en', 'Stir the flour in the rest of the butter over medium heat for 10 min.', ['cook']],
  ['en', 'Put the baking sheet in the oven for 20 min, then continue baking for 5 min.', ['bake', 'bake']],
  ['en', 'Whisk the batter and set aside for 20 minutes.', ['rest']],
  ['de', 'Das Hack 5 Minuten unter ständigem Rühren anbraten.', ['fry']],
  ['de', 'Zum Kochen bringen und für 2 Stunden in den Kühlschrank stellen.', ['cool']],
  ['de', 'Den Braten auf dem Rost für 90 Minuten in den Ofen schieben.', ['bake']],
  ['tr', 'Yoğurdu ekleyip 10 dakika karıştırarak pişirin.', ['cook']],
  ['tr', 'Kızartma yağını süzün ve 20 dk fırına verin.', ['bake']],
  ['tr', 'Köfteleri 4 dakika kızartalım.', ['fry']],
  ['de', 'Backe den Kuchen 45 Min.', ['bake']],
  ['tr', 'Soğanı 5 dakika kavurun, suyu ekleyip 20 dakika pişirin.', ['saute', 'cook']],
])('in %s, the durations of %j are for %j', (language, text, expected) => {
  expect(findDurations(text).map(duration => findActivity(text, duration, language))).toEqual(expected)
})
