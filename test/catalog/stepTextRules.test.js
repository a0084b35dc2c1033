import { buildRecipe, buildRow, getRecipeMessages, buildLocalizedText } from './catalogBuilders'

function getStepMessages(step) {
  return getRecipeMessages(buildRecipe({ ingredients: [buildRow('pasta', 990), buildRow('salt', 10)], step }))
}

test.each([
  [2, ['step count is 2; expected 3 to 10']],
  [3, []],
  [10, []],
  [11, ['step count is 11; expected 3 to 10']],
])('%i steps give %j', (stepCount, expectedMessages) => {
  const texts = Array.from({ length: stepCount }, (_, index) => `Add layer ${index}.`)

  expect(getRecipeMessages(buildRecipe({ texts }))).toEqual(expectedMessages)
})

test.each([
  ['en', 170, []],
  ['en', 171, ['step 1 en: length is 171; expected at most 170']],
  ['tr', 210, []],
  ['tr', 211, ['step 1 tr: length is 211; expected at most 210']],
  ['de', 211, ['step 1 de: length is 211; expected at most 210']],
])('%s text of length %i gives %j', (language, length, expectedMessages) => {
  expect(getStepMessages({ [language]: '.'.padStart(length, 'x') })).toEqual(expectedMessages)
})

test('a decomposed accent counts as one character', () => {
  expect(getStepMessages({ de: '.'.padStart(210, 'ü').normalize('NFD') })).toEqual([])
})

test('text without final punctuation is rejected', () => {
  expect(getStepMessages({ de: 'Mit Tülle' })).toEqual(['step 1 de: final punctuation is missing'])
})

test('a Fahrenheit temperature is rejected', () => {
  expect(getStepMessages({ ...buildLocalizedText('Bake at 200 °C.'), en: 'Bake at 200 °F.' })).toEqual([
    'step 1 en: temperature "200 °F" must be in °C',
  ])
})

test.each([
  ['Add 200 g pasta.', '200 g pasta'],
  ['Add 1.5 tbsp of the salt.', '1.5 tbsp of the salt'],
  ['Season with ½ teaspoon of salt.', '½ teaspoon of salt'],
])('the amount in "%s" is rejected', (en, expectedPhrase) => {
  expect(getStepMessages({ en })).toEqual([`step 1 en: text contains the ingredient amount "${expectedPhrase}"`])
})

test.each([
  'Reserve 150 ml of the pasta water.',
  'Reduce the sauce to about 250 ml and add the salt.',
  'Put 80 g pasta in each bowl.',
  'Line a 24 cm pan.',
])('the measure in "%s" is accepted', en => {
  expect(getStepMessages({ en })).toEqual([])
})
