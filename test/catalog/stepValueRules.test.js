import { buildRecipe, buildRow, getRecipeMessages, buildLocalizedText } from './catalogBuilders'

const BAKING_STEP = {
  en: 'Bake at 200 °C for 15 min and rest for 5 min.',
  tr: '200 °C fırında 15 dakika pişirin, 5 dakika dinlendirin.',
  de: 'Bei 200 °C 15 Minuten backen und 5 Minuten ruhen lassen.',
}

test('equal durations and temperatures in all languages are accepted', () => {
  expect(getRecipeMessages(buildRecipe({ step: BAKING_STEP }))).toEqual([])
})

test.each([
  ['Bei 200 °C 15 Minuten backen.', '900'],
  ['5 Minuten ruhen lassen und bei 200 °C 15 Minuten backen.', '300, 900'],
])('the durations of "%s" are rejected', (de, expectedSeconds) => {
  expect(getRecipeMessages(buildRecipe({ step: { ...BAKING_STEP, de } }))).toEqual([
    `step 1: durations in seconds differ between languages: en [900, 300], tr [900, 300], de [${expectedSeconds}]`,
  ])
})

test.each([
  ['180', '180'],
  ['200–220', '200, 220'],
])('%s °C against 200 °C is rejected', (degrees, expectedDegrees) => {
  const step = { ...BAKING_STEP, tr: BAKING_STEP.tr.replace('200', degrees) }

  expect(getRecipeMessages(buildRecipe({ step }))).toEqual([
    `step 1: temperatures differ between languages: en [200], tr [${expectedDegrees}], de [200]`,
  ])
})

test('a count that is marked in one language only is rejected', () => {
  const step = { en: 'Shape {8} balls.', tr: '8 top yapın.', de: '{8} Kugeln formen.' }

  expect(getRecipeMessages(buildRecipe({ step }))).toEqual([
    'step 1: marked numbers differ between languages: en [8], tr [], de [8]',
  ])
})

const BOIL_MESSAGE = 'dried_kidney_bean requires a step that boils for at least 10 min'

test.each([
  ['Boil the beans hard for 10 min.', []],
  ['Boil the beans hard for 5 min.', [BOIL_MESSAGE]],
  ['Simmer the beans for 20 min.', [BOIL_MESSAGE]],
  ['Bring to a boil, then simmer for 20 min.', [BOIL_MESSAGE]],
  ['Boil hard for 10 min, then simmer for 15 min.', []],
])('dried kidney beans with "%s" give %j', (text, expectedMessages) => {
  const ingredients = [buildRow('dried_kidney_bean', 990), buildRow('salt', 10)]

  expect(getRecipeMessages(buildRecipe({ ingredients, step: buildLocalizedText(text) }))).toEqual(expectedMessages)
})

test('a marker that cannot scale is rejected', () => {
  const step = { en: 'Roll out to {30 cm}.', tr: 'Hamuru {30 cm} açın.', de: 'Auf {30 cm} ausrollen.' }

  expect(getRecipeMessages(buildRecipe({ step }))).toContain(
    'step 1: de {30 cm} is no count, weight or volume in digits',
  )
})
