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
  ['en', ['While the pasta cooks, grate the cheese.'], { isConcurrent: true }],
  ['en', ['Bake for 45 minutes, turning after 20 minutes.'], { unattendedMinutes: 45 }],
  ['en', ['Bake for 50 minutes, uncovering for the last 15 minutes.'], { unattendedMinutes: 50 }],
  ['en', ['After 10 minutes, turn out. Cool for 30 minutes.'], { unattendedMinutes: 40 }],
  ['en', ['Cook on low for 8 hours or on high for 4 hours.'], { unattendedMinutes: 480 }],
  ['en', ['Boil for 10 minutes or until soft, then simmer for 20 minutes.'], { unattendedMinutes: 30 }],
  ['en', ['Marinate for at least 30 minutes and up to 24 hours.'], { unattendedMinutes: 30 }],
  ['en', ['Rest for 5 minutes. It keeps for 24 hours in the fridge.'], { unattendedMinutes: 5 }],
  ['en', ['Add the stock, stirring constantly, for 18 minutes.'], { handsOnMinutes: 20 }],
  ['en', ['Let the dough rise until doubled.'], { unattendedMinutes: 60 }],
  ['en', ['Let the cake cool completely.'], { unattendedMinutes: 60 }],
  ['de', ['Vollständig auskühlen lassen.'], { unattendedMinutes: 60 }],
  ['en', ['Refrigerate until set.'], { unattendedMinutes: 120 }],
  ['en', ['Cook the pasta according to the packet.'], { unattendedMinutes: 15 }],
  ['en', ['Carve the roast and serve with roast potatoes.'], { ovenCelsius: null }],
  ['en', ['Dry-roast the cumin for 2 minutes.'], { ovenCelsius: null }],
  ['en', ['Put a baking sheet in the oven and preheat to 220C.'], { ovenCelsius: null }],
  ['en', ['Preheat the oven to 200C.', 'Boil for 8 min.', 'Tip into a tin and cook for 40 min.'], { ovenCelsius: 200 }],
  ['de', ['Alle 10 Minuten umrühren und 1 Stunde köcheln lassen.'], { handsOnMinutes: 2, unattendedMinutes: 60 }],
  ['de', ['Den Ofen auf 200 °C vorheizen.', 'Goldbraun backen.'], { ovenCelsius: 200 }],
  ['tr', ['Fırını 190 dereceye ısıtın.', 'Tepsiye dizip 35 dakika pişirin.'], { ovenCelsius: 190 }],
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
