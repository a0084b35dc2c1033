import { getStepTimings } from '../../../app/domain/timeline/estimateTimings'
import { buildRecipe } from '../../support/recipeBuilders'

test.each([
  ['en', ['Chop the onions.'], { handsOnMinutes: 5, unattendedMinutes: 0, ovenCelsius: null }],
  ['en', ['Fry for 8 minutes, then simmer for 30 minutes.'], { handsOnMinutes: 10, unattendedMinutes: 30 }],
  ['en', ['Preheat the oven to 200 °C.'], { ovenCelsius: null }],
  ['en', ['Preheat the oven to 350°F.', 'Bake for 1 hour.'], { unattendedMinutes: 60, ovenCelsius: 175 }],
  ['en', ['Roast at 220C for 50 minutes, to 74 °C inside.'], { ovenCelsius: 220 }],
  ['en', ['Heat the oven to 190 °C.', 'Bake until golden.'], { unattendedMinutes: 30, ovenCelsius: 190 }],
  ['en', ['Cook in a Dutch oven for 20 minutes.'], { ovenCelsius: null }],
  ['en', ['Fry in oil at 180 °C for 6 minutes.'], { handsOnMinutes: 8, ovenCelsius: null }],
  ['en', ['Soak the beans overnight.'], { unattendedMinutes: 480, isExtensible: true }],
  ['en', ['Chill for 2 hours or overnight.'], { unattendedMinutes: 120, isExtensible: true }],
  ['en', ['Meanwhile, boil the pasta for 10 minutes.'], { isConcurrent: true }],
  [
    'de',
    ['Den Backofen auf 180 Grad vorheizen.', 'Den Kuchen 45 Minuten backen.'],
    { unattendedMinutes: 45, ovenCelsius: 180 },
  ],
  ['de', ['Die Pfannkuchen in der Pfanne 3 Minuten backen.'], { handsOnMinutes: 5, ovenCelsius: null }],
  ['de', ['Über Nacht kalt stellen.'], { unattendedMinutes: 480, isExtensible: true }],
  ['tr', ['200 derece fırında 25 dakika pişirin.'], { unattendedMinutes: 25, ovenCelsius: 200 }],
  ['tr', ['Nohutları akşamdan ıslatın.'], { unattendedMinutes: 480, isExtensible: true }],
])('the timing of the last step of %s %j is estimated from the text', (language, stepTexts, expectedTiming) => {
  const recipe = buildRecipe('own', { source: 'manual', language, stepTexts })

  expect(getStepTimings(recipe).at(-1)).toMatchObject(expectedTiming)
})
