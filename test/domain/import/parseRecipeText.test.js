import * as fc from 'fast-check'

import { parseRecipeText } from '../../../app/domain/import/parseRecipeText'
import { foldText } from '../../../app/domain/text/foldText'
import { expectPositiveOrNull, expectValidIngredient, PROPERTY_OPTIONS, recipeLikeText } from './parserProperties'
import { SAMPLE_TEXTS } from './sampleTexts'

const parseSample = name => parseRecipeText(SAMPLE_TEXTS[name].text)
const parseWithFacts = facts => parseRecipeText(`Soup\n${facts}\nIngredients\n2 leeks\nMethod\nBoil the leeks.`)

describe.each(Object.entries(SAMPLE_TEXTS))('%s', (name, { text, ...expected }) => {
  const recipe = parseRecipeText(text)

  test('gives its title, ingredients and steps', () => {
    expect({
      title: recipe.title,
      ingredients: recipe.ingredients.map(ingredient => ingredient.sourceLine),
      steps: recipe.steps.map(step => step.text),
    }).toEqual(expected)
  })

  test.each([
    ['CRLF', text.replaceAll('\n', '\r\n')],
    ['no-break spaces', text.replaceAll(' ', '\u00a0')],
    ['decomposed accents', text.normalize('NFD')],
    ['blank lines and indentation', `\n${text.replaceAll('\n', ' \n\n\t')}\n`],
  ])('gives the same result with %s', (variation, variedText) => {
    expect(parseRecipeText(variedText)).toEqual(recipe)
  })

  test('gives the same result in upper case', () => {
    const upperCaseRecipe = parseRecipeText(text.toLocaleUpperCase(recipe.language ?? 'en'))

    expect(foldText(JSON.stringify(upperCaseRecipe))).toBe(foldText(JSON.stringify(recipe)))
  })
})

test.each([
  ['an English blog page', { language: 'en', baseYield: 8, totalMinutes: 65 }],
  ['a German page with an ingredient table', { language: 'de', baseYield: 6, totalMinutes: 70 }],
  ['a Turkish page', { language: 'tr', baseYield: 4, totalMinutes: 15 }],
])('%s gives its language, yield and time', (name, expectedFacts) => {
  expect(parseSample(name)).toMatchObject(expectedFacts)
})

test.each([
  ['an English blog page', ['For the batter', 'For the batter', 'For the batter', 'Topping']],
  ['a German page with an ingredient table', ['Für den Teig', 'Für den Teig', 'Für den Belag', 'Für den Belag']],
  ['a Turkish page', [null, null, 'Sos için', 'Sos için']],
])('%s gives its ingredient groups', (name, expectedGroups) => {
  expect(parseSample(name).ingredients.map(ingredient => ingredient.group)).toEqual(expectedGroups)
})

test('numbers follow the detected language', () => {
  expect(parseSample('a German page with an ingredient table').ingredients[0].amount).toBe(1000)
})

test('removedLines holds the story, the boilerplate and the notes', () => {
  const text = 'Tea\nI drank this all winter.\nAdvertisement\n2 tea bags\n1 l water\nBoil the water.\nNotes\nAdd honey.'

  expect(parseRecipeText(text).removedLines).toEqual([
    'I drank this all winter.',
    'Advertisement',
    'Notes',
    'Add honey.',
  ])
})

test.each([
  ['Serves 4-6', 4, 'serving'],
  ['Serves four', 4, 'serving'],
  ['Servings\n2', 2, 'serving'],
  ['Servings: 6 Calories: 250', 6, 'serving'],
  ['Makes about 24 cookies', 24, 'piece'],
  ['Yield: 2 loaves', 2, 'loaf'],
  ['Für 4 Personen', 4, 'serving'],
  ['Ergibt 3 Gläser', 3, 'jar'],
  ['6 kişilik', 6, 'serving'],
  ['Per serving: 300 kcal', null, null],
])('%j gives the yield %p %p', (facts, baseYield, yieldUnit) => {
  expect(parseWithFacts(facts)).toMatchObject({ baseYield, yieldUnit })
})

test.each([
  ['Total: 1h 30m', 90],
  ['Total time\n2\nhours', 120],
  ['Total time: 26 hours', 1560],
  ['Ready in about 20 minutes', 20],
  ['Prep 10 min | Cook 25 min', 35],
  ['Prep time: 10 min', null],
  ['Zubereitung: ca. 45 Min.', 45],
  ['Toplam süre: 1 saat 15 dakika', 75],
  ['35 min', 35],
])('%j gives %p total minutes', (facts, expectedMinutes) => {
  expect(parseWithFacts(facts).totalMinutes).toBe(expectedMinutes)
})

test('a breadcrumb gives the title', () => {
  expect(parseRecipeText('Tarifler > Tatlılar > Sütlaç\nMalzemeler\n1 l süt').title).toBe('Sütlaç')
})

test('the text after a fully numbered method is no step', () => {
  const text =
    '2 leeks\n1 l water\nMethod\n1\nWash well.\n2\nSlice thinly.\n3\nBoil gently.\n4\nServe hot.\nCook our stew next.'

  expect(parseRecipeText(text).removedLines).toEqual(['Cook our stew next.'])
})

test('empty text gives an empty recipe', () => {
  expect(parseRecipeText(' \n')).toEqual({
    title: null,
    baseYield: null,
    yieldUnit: null,
    totalMinutes: null,
    language: null,
    ingredients: [],
    steps: [],
    removedLines: [],
  })
})

test('prose gives no ingredients', () => {
  expect(parseRecipeText('The meeting moved to Tuesday.\n3 people cannot come.').ingredients).toEqual([])
})

test('the lines beyond the longest ingredient list stay restorable', () => {
  const recipe = parseRecipeText('1 egg\n'.repeat(500))

  expect(recipe.ingredients.length + recipe.removedLines.length).toBe(500)
})

test('any text gives valid amounts, yield and time', () => {
  const property = fc.property(recipeLikeText, text => {
    const { ingredients, baseYield, totalMinutes } = parseRecipeText(text)

    ingredients.forEach(expectValidIngredient)
    expectPositiveOrNull(baseYield)
    expectPositiveOrNull(totalMinutes)
  })

  fc.assert(property, PROPERTY_OPTIONS)
})
