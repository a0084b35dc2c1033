import { buildFood, buildRecipe, buildRow, getRecipeMessages, buildLocalizedText } from './catalogBuilders'

const FOOD_IDS = ['almond', 'black_peppercorn', 'butter_cookie', 'coconut', 'phyllo', 'puff_pastry', 'sesame_seed']
const DICTIONARIES = {
  'catalog/foods/other.yaml': {
    ...Object.fromEntries(FOOD_IDS.map(id => [id, buildFood(id)])),
    carrot: buildFood('carrot', { de: ['Karotte', 'Karotten'] }),
    kirsch: buildFood('kirsch', { tr: ['kiraz brendisi'] }),
    low_fat_quark: buildFood('low-fat quark', { de: ['Magerquark'] }),
    peanut: buildFood('roasted peanuts', { de: ['geröstete Erdnüsse'] }),
    pine_nut: buildFood('pine nuts', { tr: ['dolmalık fıstık'] }),
  },
  'catalog/preparations.yaml': {
    ...Object.fromEntries(['blanched', 'crushed', 'trimmed', 'unpeeled'].map(id => [id, buildLocalizedText(id)])),
    toasted: { en: 'toasted', tr: 'kavrulmuş', de: 'geröstet' },
  },
  'catalog/groups.yaml': { dough: buildLocalizedText('Dough'), pastry: buildLocalizedText('Pastry') },
}

function getMessages(foodId, { row, step }) {
  const recipe = buildRecipe({ ingredients: [buildRow(foodId, 500, row)], step })
  return getRecipeMessages(recipe, 'baking-brunch', DICTIONARIES)
}

test.each([
  ['crushed', 'black_peppercorn', 'pounded'],
  ['crushed', 'butter_cookie', 'pounded'],
  ['blanched', 'almond', 'peeled'],
  ['unpeeled', 'sesame_seed', 'whole'],
  ['trimmed', 'beef', 'fat_trimmed'],
])('preparation %s on %s is rejected', (preparationId, foodId, expectedId) => {
  expect(getMessages(foodId, { row: { preparationIds: [preparationId] } })).toEqual([
    `row ${foodId}: preparation ${preparationId} mistranslates for this food; expected ${expectedId}`,
  ])
})

test.each([
  ['crushed', 'coconut'],
  ['trimmed', 'carrot'],
  ['toasted', 'almond'],
])('preparation %s on %s is accepted', (preparationId, foodId) => {
  expect(getMessages(foodId, { row: { preparationIds: [preparationId] } })).toEqual([])
})

test("a preparation that repeats the food's name in one language is rejected", () => {
  expect(getMessages('peanut', { row: { preparationIds: ['toasted'] } })).toEqual([
    "row peanut: preparation toasted repeats the food's de name",
  ])
})

test.each([
  ['puff_pastry', 'pastry', ['row puff_pastry: group pastry translates as shortcrust; expected dough, base or layers']],
  ['phyllo', 'dough', []],
  ['flour', 'pastry', []],
])('%s in group %s gives %j', (foodId, group, expectedMessages) => {
  expect(getMessages(foodId, { row: { group } })).toEqual(expectedMessages)
})

test.each([
  ['carrot', 'de', 'Möhren schälen.', 'Möhre'],
  ['low_fat_quark', 'de', 'Die Topfenmasse kühlen.', 'Topfen'],
  ['pine_nut', 'tr', 'Çam fıstığını kavurun.', 'çam fıstı'],
])('a regional name of %s in the %s text "%s" is rejected', (foodId, language, text, expectedName) => {
  expect(getMessages(foodId, { step: { [language]: text } })).toEqual([
    `step 1 ${language}: "${expectedName}" differs from the name in the ingredient row`,
  ])
})

test.each([
  ['carrot', { de: 'Karotten schälen.' }],
  ['kirsch', { tr: 'Brendiyi ekleyin.' }],
  ['onion', { de: 'Mit Möhren servieren.' }],
])('a row of %s with the step %j is accepted', (foodId, step) => {
  expect(getMessages(foodId, { step })).toEqual([])
})

test.each(['Stir in', 'Mix in', 'Fold in', 'Whisk in'])('"%s" requires a Turkish adding verb', phrase => {
  expect(getMessages('flour', { step: { en: `${phrase} the flour.`, tr: 'Unu karıştırın.' } })).toEqual([
    'step 1 tr: "karıştır" requires an adding verb such as "ekleyip" or "katıp"',
  ])
})

test.each([
  ['Stir in the flour.', 'Unu ekleyip karıştırın.'],
  ['Stir in the flour.', 'Unu karıştırarak katın.'],
  ['Stir in the flour.', 'Sosu unla karıştırın.'],
  ['Stir the flour.', 'Unu karıştırın.'],
])('"%s" with "%s" is accepted', (en, tr) => {
  expect(getMessages('flour', { step: { en, tr } })).toEqual([])
})
