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
  ['40 min. Gesamtzeit 20 min. Zubereitungszeit', 40],
  ['15dk Hazırlık, 30dk Pişirme', 45],
  ['35 min', 35],
])('%j gives %p total minutes', (facts, expectedMinutes) => {
  expect(parseWithFacts(facts).totalMinutes).toBe(expectedMinutes)
})

test.each([
  ['Zutaten\n1\nkg\nKürbis\n2\nKarotten\n400\nml\nBrühe', ['1 kg Kürbis', '2 Karotten', '400 ml Brühe']],
  ['Ingredients\n2\npounds\nbeef\n, cubed\n3\ncarrots', ['2 pounds beef, cubed', '3 carrots']],
  ['Zutaten\n500 gMehl\n2 ELÖl\n1 BioZitrone', ['500 g Mehl', '2 EL Öl', '1 BioZitrone']],
  ['Das brauchts\nMenge\tZutaten\n1 kg\tKartoffeln\n2 dl\tRahm', ['1 kg Kartoffeln', '2 dl Rahm']],
  ['Ingredients\nDeselect All\nTwo 8-ounce steaks\nSalt', ['Two 8-ounce steaks', 'Salt']],
  ['Für den Salat brauchst du 2 Gurken, 1 Becher Joghurt, Dill.', ['2 Gurken', '1 Becher Joghurt', 'Dill']],
])('%j gives its ingredient lines', (text, expectedLines) => {
  expect(parseRecipeText(text).ingredients.map(ingredient => ingredient.sourceLine)).toEqual(expectedLines)
})

test.each([
  ['Kuchen – Foto: Eva Muster\nDen Teig rühren.', ['Den Teig rühren.']],
  ['Den Teig rühren.\nBackzeit: 55 Min.\nDann kühlen.', ['Den Teig rühren.', 'Backzeit: 55 Min.', 'Dann kühlen.']],
  ['Den Teig rühren.\nWir geben keine Garantie und übernehmen keine Haftung.', ['Den Teig rühren.']],
  ['Teig rühren.\nNährwerte pro Stück: 300 kcal | 9 g E | 8 g F | 40 g KH\nReste kühlen.', ['Teig rühren.']],
  [
    'Gut rühren. Kurz kneten.\nDünn ausrollen. Hell backen.\nGut rühren.\nKurz kneten.\nDünn ausrollen.\nHell backen.',
    ['Gut rühren.', 'Kurz kneten.', 'Dünn ausrollen.', 'Hell backen.'],
  ],
  [
    'Gut rühren. Mehl zugeben.\nMilch zugießen.\nGut rühren.',
    ['Gut rühren. Mehl zugeben.', 'Milch zugießen.', 'Gut rühren.'],
  ],
])('the method %j gives its steps', (method, expectedSteps) => {
  const { steps } = parseRecipeText(`Zutaten\n2 Eier\n100 g Mehl\nZubereitung\n${method}`)

  expect(steps.map(step => step.text)).toEqual(expectedSteps)
})

test.each([
  ['title: Waffeln', { title: 'Waffeln' }],
  ['Hier das Rezept für Waffeln', { title: 'Waffeln' }],
  ['Waffeln (10 Stück)', { title: 'Waffeln', baseYield: 10, yieldUnit: 'piece' }],
])('the first line %j gives %j', (firstLine, expectedFields) => {
  expect(parseRecipeText(`${firstLine}\n2 Eier\n100 g Mehl\nAlles verrühren.`)).toMatchObject(expectedFields)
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
