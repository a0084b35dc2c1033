import * as fc from 'fast-check'

import { parseRecipeLists } from '../../../app/domain/import/parseRecipeLists'
import { parseRecipeText } from '../../../app/domain/import/parseRecipeText'
import { foldText } from '../../../app/domain/text/foldText'
import { expectPositiveOrNull, expectValidIngredient, PROPERTY_OPTIONS, recipeLikeText } from './parserProperties'
import { SAMPLE_TEXTS } from './sampleTexts'

const parseSample = name => parseRecipeText(SAMPLE_TEXTS[name].text)
const parseWithMetadata = metadata =>
  parseRecipeText(`Soup\n${metadata}\nIngredients\n2 leeks\nMethod\nBoil the leeks.`)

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
])('%s gives its language, yield and time', (name, expectedMetadata) => {
  expect(parseSample(name)).toMatchObject(expectedMetadata)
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

test('the introduction and the tips of a note become its note', () => {
  const text =
    'Tea\nI drank this all winter.\n2 tea bags\n1 l water\nBoil.\nTip: warm the pot.\nPour.\nNotes\nAdd honey.'

  expect(parseRecipeText(text).note).toBe('I drank this all winter.\nTip: warm the pot.\nAdd honey.')
})

test('the notes of a recipe card become its note, without the story', () => {
  expect(parseSample('an English blog page').note).toBe('Keep it covered for three days.')
})

test.each(['Zutaten für 26er Springform', 'Zutaten für 1 Blech', 'Ingredients (9-inch pan)'])(
  'the pan in %j stays as the group and gives no yield',
  group => {
    const recipe = parseRecipeText(`Cake\n${group}\n2 eggs\nMix.`)

    expect(recipe).toMatchObject({ baseYield: null, ingredients: [{ group }] })
  },
)

test('a yield by volume goes to the note', () => {
  expect(parseWithMetadata('Makes 3 cups')).toMatchObject({ baseYield: null, note: 'Makes 3 cups' })
})

test('a line removed from inside the recipe has the position of the next row', () => {
  const text = 'Tea\nIngredients\n2 tea bags\nAdvertisement\n1 l water\nMethod\nPrint\nBoil.\nShare this\nPour.'

  expect(parseRecipeText(text).removedLines).toEqual([
    { text: 'Advertisement', position: { list: 'ingredients', index: 1 } },
    { text: 'Print', position: { list: 'steps', index: 0 } },
    { text: 'Share this', position: { list: 'steps', index: 1 } },
  ])
})

test.each(['Home', 'I added 2 eggs and baked it longer.'])('%j, outside the recipe card, has no position', text => {
  expect(parseSample('an English blog page').removedLines).toContainEqual({ text, position: null })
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
  ['Yield: 2 dozen', 24, 'piece'],
  ['12 Stücke', 12, 'slice'],
  ['12 adet', 12, 'piece'],
  ['Zutaten (12 Muffins)', 12, 'piece'],
  ['Portionen 12 Stücke\nZutaten für eine Springform', 12, 'slice'],
  ['Per serving: 300 kcal', null, null],
])('%j gives the yield %p %p', (metadata, baseYield, yieldUnit) => {
  expect(parseWithMetadata(metadata)).toMatchObject({ baseYield, yieldUnit })
})

test('a yield in the last line is read', () => {
  expect(parseRecipeText('Rührei\n6 Eier\nEier braten.\nFür drei Personen').baseYield).toBe(3)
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
  ['Makes 1 loaf | 1 hr 10 min', 70],
  ['Total time: 0:20', 20],
  ['Zeit: 1:10', 70],
  ['totalTime: PT1H45M', 105],
  ['Total time: 99999999 min', null],
])('%j gives %p total minutes', (metadata, expectedMinutes) => {
  expect(parseWithMetadata(metadata).totalMinutes).toBe(expectedMinutes)
})

test.each([
  ['Zutaten\n1\nkg\nKürbis\n2\nKarotten\n400\nml\nBrühe', ['1 kg Kürbis', '2 Karotten', '400 ml Brühe']],
  ['Ingredients\n2\npounds\nbeef\n, cubed\n3\ncarrots', ['2 pounds beef, cubed', '3 carrots']],
  ['Ingredients\n2 cups\nflour\n1 tsp\nsalt', ['2 cups flour', '1 tsp salt']],
  ['Toast Hawaii\nToastbrot\nAnanas\n4 Scheiben Käse', ['Toastbrot', 'Ananas', '4 Scheiben Käse']],
  ['1 cup rice\t4 cups milk\n2 egg yolks\t1 tsp salt', ['1 cup rice', '4 cups milk', '2 egg yolks', '1 tsp salt']],
  ['Ben bunu çok severim:\n\n- bayat ekmek\n- 250 g kıyma', ['bayat ekmek', '250 g kıyma']],
  ['Malzemeler\n- 3 ayva\n- Servis için kaymak', ['3 ayva', 'Servis için kaymak']],
  ['Zutaten\n500 gMehl\n2 ELÖl\n1 BioZitrone', ['500 g Mehl', '2 EL Öl', '1 BioZitrone']],
  ['Das brauchts\nMenge\tZutaten\n1 kg\tKartoffeln\n2 dl\tRahm', ['1 kg Kartoffeln', '2 dl Rahm']],
  ['Ingredients\nDeselect All\nTwo 8-ounce steaks\nSalt', ['Two 8-ounce steaks', 'Salt']],
  ['Für den Salat brauchst du 2 Gurken, 1 Becher Joghurt, Dill.', ['2 Gurken', '1 Becher Joghurt', 'Dill']],
  ['1 lt süt 1 bardak şeker 2 kaşık nişasta', ['1 lt süt', '1 bardak şeker', '2 kaşık nişasta']],
  ['1/2 cup oats + 1/2 cup milk + 1 tsp honey', ['1/2 cup oats', '1/2 cup milk', '1 tsp honey']],
  ['2 yumurta,2 bardak süt,1,5 bardak un,tuz', ['2 yumurta', '2 bardak süt', '1,5 bardak un', 'tuz']],
  ['125 gr yağ-2 bardak irmik-2 bardak süt', ['125 gr yağ', '2 bardak irmik', '2 bardak süt']],
  ['6 Semmeln / 2 Eier / 1 Zwiebel / Petersilie', ['6 Semmeln', '2 Eier', '1 Zwiebel', 'Petersilie']],
  ['Çorba\n2 kaşık pirinç\nÜzeri için: tereyağı, kuru nane', ['2 kaşık pirinç', 'tereyağı', 'kuru nane']],
  ['Pasta\nSauce:\n2 leeks\n1 onion\nnutmeg\n2 tbsp oil', ['2 leeks', '1 onion', 'nutmeg', '2 tbsp oil']],
  ['Suppe\nLauch\n2 Möhren\n4 Wiener\nMajoran\n1 l Brühe', ['Lauch', '2 Möhren', '4 Wiener', 'Majoran', '1 l Brühe']],
  ['Hummus\n2 tbsp tahini\nJuice of half a lemon\nblend well', ['2 tbsp tahini', 'Juice of half a lemon']],
  ['1 leek\ntin of beans\nbrown sauce\n2 eggs\n1 lime', ['1 leek', 'tin of beans', 'brown sauce', '2 eggs', '1 lime']],
  ['2 leeks\nOyster Sauce\n1 lime\nFry.', ['2 leeks', 'Oyster Sauce', '1 lime']],
  ['Salad\nlettuce\nfeta\ndressing\nChop and toss.', ['lettuce', 'feta', 'dressing']],
  ['200 g flour;\nnutmeg;\n2 eggs;\n1 lemon;', ['200 g flour;', 'nutmeg;', '2 eggs;', '1 lemon;']],
  ['Zutaten\n2 Möhren • 1 l Brühe • Salz', ['2 Möhren', '1 l Brühe', 'Salz']],
  ['| flour | 200 | g | sifted |', ['flour 200 g, sifted']],
  ['400 g Mehl, 4 Eier, 150 ml Wasser, Salz', ['400 g Mehl', '4 Eier', '150 ml Wasser', 'Salz']],
  [
    '500g mince, 1 onion, finely chopped, 2 cloves garlic',
    ['500g mince', '1 onion, finely chopped', '2 cloves garlic'],
  ],
  ['2 lemons, 1 juiced, 1 sliced\n1 onion, about 200 g', ['2 lemons, 1 juiced, 1 sliced', '1 onion, about 200 g']],
  ['1 cup flour, plus 2 tbsp for dusting\n1 egg', ['1 cup flour, plus 2 tbsp for dusting', '1 egg']],
  ['20 g Hefe, oder 7 g Trockenhefe\n1 Ei', ['20 g Hefe, oder 7 g Trockenhefe', '1 Ei']],
])('%j gives its ingredient lines', (text, expectedLines) => {
  expect(parseRecipeText(text).ingredients.map(ingredient => ingredient.sourceLine)).toEqual(expectedLines)
})

test.each([
  ['Den Teig rühren.\nBackzeit: 55 Min.\nDann kühlen.', ['Den Teig rühren.', 'Backzeit: 55 Min.', 'Dann kühlen.']],
  ['1) Mix.\n2) Stir in the rest\nand bake.', ['Mix.', 'Stir in the rest and bake.']],
  ['Wie es geht:\nAlles verrühren.', ['Alles verrühren.']],
  ['Mix.\nNext time more onions.', ['Mix.']],
  ['Sütü kaynatın.\n6 kase çıkıyor', ['Sütü kaynatın.']],
  ['Mix.\nMy Latest Videos\nBake.', ['Mix.', 'Bake.']],
  ['Stir *gently*. [photo:1]\nServe with [recipe:Garlic Bread].', ['Stir gently.', 'Serve with Garlic Bread.']],
  ['Serve hot 👩‍🍳❤️‍🔥', ['Serve hot 👩‍🍳❤️‍🔥']],
  [
    'Kıymayı kavur\nKızım salçalı suyu unutma\n30 dk pişir',
    ['Kıymayı kavur', 'Kızım salçalı suyu unutma', '30 dk pişir'],
  ],
  ['1. 4 Eier\n2. 300 g Mehl dazu', ['4 Eier', '300 g Mehl dazu']],
  [
    'Teig rühren.\nNährwerte pro Stück: 300 kcal | 9 g E | 8 g F | 40 g KH\nReste kühlen.',
    ['Teig rühren.', 'Reste kühlen.'],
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
  ['Waffle recipe for beginners', { title: 'Waffle recipe for beginners' }],
  ['Du wolltest doch das Rezept für die Waffeln 😊', { title: 'Waffeln' }],
  ["Here's my waffle recipe!", { title: 'waffle' }],
  ['Canım waffle tarifini yazıyorum', { title: 'waffle' }],
  ['Von: Oma\nAn: Mama\nBetreff: AW: Waffeln', { title: 'Waffeln', note: null }],
  ['Gestern gab es bei uns wieder Butterkuchen', { title: 'Butterkuchen' }],
  ['Marry Me Chicken Pasta', { title: 'Marry Me Chicken Pasta' }],
  ['Waffeln für 4 Personen', { title: 'Waffeln', baseYield: 4 }],
  ['Waffeln mit Sahne (von Oma Hilde)\n4 Pers.', { title: 'Waffeln mit Sahne (von Oma Hilde)', baseYield: 4 }],
  ['Waffeln 🧇', { title: 'Waffeln', removedLines: [] }],
  ['Canım dünkü kol böreği 🥰', { title: 'kol böreği' }],
  ['Cold out, so it is a Scotch Broth night 🌧️', { title: 'Scotch Broth' }],
  ['Grilled squid salad with mint and lemon oil', { title: 'Grilled squid salad with mint and lemon oil' }],
  ['Jo, here is the lentil bake', { title: 'lentil bake' }],
  ["right, here's the apple cobbler", { title: 'apple cobbler' }],
  ['Na klar, Waffeln gehen so:', { title: 'Waffeln' }],
  ['Servus! Fürs Erdäpfelgulasch brauchst', { title: 'Erdäpfelgulasch' }],
  ['Bu sabah evde herkes erken kalktı 😍 Pofuduk BAZLAMA', { title: 'BAZLAMA' }],
  ['Tarif adı: Bazlama', { title: 'Bazlama' }],
  ['* Waffeln :backen:süß:\n** Zutaten', { title: 'Waffeln' }],
  ['Betreff: Was backe ich heute?\n\nWaffeln', { title: 'Waffeln' }],
  ['Lena Vogt\nBacktreff · 5 Std.\n\nWaffeln', { title: 'Waffeln' }],
  ['Waffeln, 10 Stück', { title: 'Waffeln', baseYield: 10 }],
  ['Liptauer 🧀 Das gab es bei uns heute auf der Terrasse!', { title: 'Liptauer' }],
  ['u/home_cook', { title: null }],
  ['Ann Tibbs\nMay 4 at 3:27 PM ·\n\nWaffles', { title: 'Waffles' }],
  ['Waffles\nmakes ~12', { baseYield: 12 }],
  ['Waffle\n6 adet çıkıyor', { baseYield: 6, yieldUnit: 'piece' }],
  ['Waffeln\nfür 4', { baseYield: 4, yieldUnit: 'serving', ingredients: [{ group: null }, { group: null }] }],
  ["Hi love, here's the dal you asked for x", { title: 'dal' }],
  ['für die Soße:', { title: null }],
  ['Lachs mit Spinat und Nudeln 🍝', { title: 'Lachs mit Spinat und Nudeln' }],
  ['What you need:', { title: null }],
  ['Waffeln\n(von Oma, 1988)', { title: 'Waffeln', note: '(von Oma, 1988)' }],
  ['Waffeln\nca. 10 Stück', { baseYield: 10, yieldUnit: 'piece' }],
  ['Waffeln.', { title: 'Waffeln' }],
  ['also für die Waffeln brauchst du:', { title: 'Waffeln' }],
  ['Waffle için malzemeler', { title: 'Waffle' }],
  ['Waffeln (10 Stück)', { title: 'Waffeln', baseYield: 10, yieldUnit: 'piece' }],
])('the first line %j gives %j', (firstLine, expectedFields) => {
  expect(parseRecipeText(`${firstLine}\n2 Eier\n100 g Mehl\nAlles verrühren.`)).toMatchObject(expectedFields)
})

test.each([
  ['Method: 1) Mash 2) Stir in the egg 3) Bake 55 minutes', ['Mash', 'Stir in the egg', 'Bake 55 minutes']],
  [
    'Zubereitung: 1. Alles gut verkneten 2. Von jeder Seite 6 Min braten',
    ['Alles gut verkneten', 'Von jeder Seite 6 Min braten'],
  ],
])('the numbers in the line %j separate its steps', (method, expectedSteps) => {
  expect(parseRecipeText(`200 g flour\n1 egg\n${method}`).steps.map(step => step.text)).toEqual(expectedSteps)
})

test('the dot of "Eßl." does not end a labeled list', () => {
  const { ingredients } = parseRecipeText('Teig: 200 g Mehl, 1 Ei\nBelag: 2 Eßl. Honig, 50 g Mandeln')

  expect(ingredients.map(ingredient => ingredient.name)).toEqual(['Mehl', 'Ei', 'Honig', 'Mandeln'])
})

test('a step number with a dash is no range before an amount', () => {
  const text = '1 l süt\n2 yumurta\n1- Sütü ısıtın.\n2- 10 dk kaynatın.'

  expect(parseRecipeText(text).steps).toEqual([{ text: 'Sütü ısıtın.' }, { text: '10 dk kaynatın.' }])
})

test.each([
  ['Base: 200 g biscuits, 80 g butter, 1 tbsp brown sugar', 'Press into the tin and chill for 20 minutes.'],
  ['1 l Brühe\n2 Möhren\n\nDie Möhren in der Brühe 25 Min. köcheln', 'Sahne dazu, nicht mehr kochen!'],
])('the full line %j does not run on into the next step', (text, lastStep) => {
  expect(parseRecipeText(`Rezept\n${text}\n${lastStep}`).steps.at(-1)).toEqual({ text: lastStep })
})

test.each(['# Dal', '**Dal**', 'Title: Dal'])('the title %j loses its markup in the layout of shared text', title => {
  expect(parseRecipeText(`${title}\n\nIngredients\n- 1 cup lentils\n\nInstructions\n1. Boil.`).title).toBe('Dal')
})

test('a breadcrumb gives the title', () => {
  expect(parseRecipeText('Tarifler > Tatlılar > Sütlaç\nMalzemeler\n1 l süt').title).toBe('Sütlaç')
})

test('a one-paragraph recipe gives its title, ingredients and steps', () => {
  const text = 'Lentil soup: you need 1 onion, 2 carrots and a litre of stock. Fry the onion. Simmer for 20 minutes.'

  expect(parseRecipeText(text)).toMatchObject({
    title: 'Lentil soup',
    ingredients: [{ name: 'onion' }, { name: 'carrots' }, { amount: 1, unit: 'l', name: 'stock' }],
    steps: [{ text: 'Fry the onion.' }, { text: 'Simmer for 20 minutes.' }],
  })
})

test('the replies in a chat are no steps', () => {
  const messages = ['Ben: dal?', 'Mum: 1 cup lentils', 'Mum: 3 cups water', 'Mum: boil 20 min', 'Ben: you are the best']
  const text = messages.map(message => `[12/03/26, 18:04] ${message}`).join('\n')

  expect(parseRecipeText(text).steps).toEqual([{ text: 'boil 20 min' }])
})

test.each([
  ['without timestamps', (sender, message) => `${sender}: ${message}`],
  ['with the sender on a line of its own', (sender, message) => `${sender}, [12.03.2026 18:04]\n${message}\n`],
])('a chat %s loses its senders and the replies', (name, formatMessage) => {
  const messages = [
    ['Mum', 'dal'],
    ['Mum', '1 cup lentils'],
    ['Ben', 'the red ones'],
    ['Mum', '3 cups water'],
    ['Mum', 'boil 20 min'],
  ]

  expect(parseRecipeText(messages.map(message => formatMessage(...message)).join('\n'))).toMatchObject({
    title: 'dal',
    ingredients: [{ sourceLine: '1 cup lentils' }, { sourceLine: '3 cups water' }],
    steps: [{ text: 'boil 20 min' }],
    removedLines: [{ text: 'the red ones' }],
  })
})

test('labels that recur are no senders', () => {
  const text = 'Teig: 200 g Mehl, 1 Ei\nBelag: 2 Äpfel, 50 g Zucker\nTeig: 5 Min. kneten\nBelag: 20 Min. backen'

  expect(parseRecipeText(text).steps).toEqual([{ text: 'Teig: 5 Min. kneten' }, { text: 'Belag: 20 Min. backen' }])
})

test('a remark below the method becomes the note', () => {
  const text = 'Tea\n2 tea bags\n1 l water\nBoil the water.\n\nA family favourite.'

  expect(parseRecipeText(text)).toMatchObject({ steps: [{ text: 'Boil the water.' }], note: 'A family favourite.' })
})

test('a sign-off is no part of the note', () => {
  expect(parseRecipeText('Tea\n2 tea bags\n1 l water\nBoil the water.\nSent from my phone').note).toBeNull()
})

test('a line of which the title is only a part stays restorable', () => {
  const text = 'Here is the recipe for dal\n1 cup lentils\n3 cups water'

  expect(parseRecipeText(text).removedLines).toEqual([{ text: 'Here is the recipe for dal', position: null }])
})

test('a line that ends with a colon names a group in a separate ingredient list', () => {
  const { ingredients } = parseRecipeLists({ ingredientText: 'für den Braten:\n1 kg Rind', stepText: '' })

  expect(ingredients).toMatchObject([{ name: 'Rind', group: 'für den Braten' }])
})

test('a price is no part of an ingredient', () => {
  expect(parseRecipeText('1 lb beef ($4.99)').ingredients).toMatchObject([{ name: 'beef', note: null }])
})

test('a list of 200 ingredients is read whole', () => {
  expect(parseRecipeText('1 egg\n'.repeat(200)).ingredients).toHaveLength(200)
})

test('a long run of time units is parsed without exponential backtracking', () => {
  expect(parseRecipeText(`${'min.'.repeat(200)} x`).ingredients).toEqual([])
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
    note: null,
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
