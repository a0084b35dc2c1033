import { buildRecipeList, buildTypedList, formatLines } from './shoppingLists'

test.each([
  ['en', '2 onions', ['onions 2']],
  ['en', '½ watermelon', ['watermelon ½']],
  ['en', '2x oat milk', ['oat milk 2']],
  ['en', 'milk 1 l', ['milk 1 l']],
  ['en', 'milk, 2 l', ['milk 2 l']],
  ['en', '500g flour', ['flour 500 g']],
  ['en', '2 bags of ice', ['ice 2 bags']],
  ['en', '1 gallon milk', ['milk 1 gallon']],
  ['en', '1 dozen eggs', ['eggs 1 dozen']],
  ['en', '4 C batteries', ['C batteries 4']],
  ['en', 'bacon, ribs', ['bacon', 'ribs']],
  ['de', '1,5 kg Äpfel', ['Äpfel 1,5 kg']],
  ['tr', '2 demet maydanoz', ['maydanoz 2 demet']],
  ['en', 'bananas, apples, coffee', ['bananas', 'apples', 'coffee']],
  ['en', '2 limes,3 lemons; tea,', ['limes 2', 'lemons 3', 'tea']],
  ['en', 'beans, 2 cans', ['beans 2 cans']],
  ['en', 'oranges, 6 cloves', ['oranges', 'cloves 6']],
  ['en', 'apples, greens', ['apples', 'greens']],
  ['en', '1. milk\n2) rice\n- [ ] soap', ['milk', 'rice', 'soap']],
  ['en', '2 cloves garlic 🧄', ['garlic 🧄 2 cloves']],
  ['en', '2 boxes trash bags', ['trash bags 2 boxes']],
  ['en', ' , ', []],
])('in %s, typing %j gives %j', (language, text, expected) => {
  expect(formatLines(buildTypedList([text], { language }), { language })).toEqual(expected)
})

test.each([
  ['en', '7 up'],
  ['en', '7up'],
  ['en', '5 spice powder'],
  ['en', '7 grain bread'],
  ['en', '00 flour'],
  ['en', '2% milk'],
  ['en', '6 pack of beer'],
  ['en', 'omega 3'],
  ['en', '80/20 ground beef'],
  ['en', '9 volt batteries'],
  ['en', '10 inch tortillas'],
  ['en', '13 gallon trash bags'],
  ['de', '60 l Müllbeutel'],
  ['en', 'bread, whole wheat'],
  ['en', 'yogurt, low fat'],
  ['de', 'Äpfel, rot'],
  ['tr', 'biber, acı'],
  ['en', 'butter, unsalted'],
  ['en', 'eggs, large'],
  ['en', 'cheese (brie, feta)'],
  ['en', '🍌'],
  ['de', 'Milch 3,5%'],
  ['de', 'Mehl 405'],
  ['tr', "30'lu yumurta"],
])('in %s, %j stays as typed', (language, text) => {
  expect(buildTypedList([text], { language }).items).toMatchObject([{ name: text, amount: null }])
})

test.each([
  ['light brown sugar', 'dark brown sugar'],
  ['canola oil', 'sunflower oil'],
  ['salt', 'sea salt'],
  ['milk', 'organic milk'],
  ['onions', 'large onions'],
  ['milk', 'milk 🥛'],
])('typing %j and then %j gives two lines', (...texts) => {
  expect(formatLines(buildTypedList(texts))).toEqual(texts)
})

test('a typed loaf is not added to slices', () => {
  const list = buildTypedList(['1 sourdough'], {}, buildRecipeList(['4 slices sourdough bread']))

  expect(list.items.map(item => item.amount)).toEqual([4, 1])
})

test('typed text keeps its language and units', () => {
  const list = buildTypedList(['200 g Butter', 'dish soap'])

  expect(formatLines(list, { language: 'tr', unitSystem: 'imperial' })).toEqual(['Butter 200 g', 'dish soap'])
})

test('typed names merge whatever their case, spacing and normalization', () => {
  expect(formatLines(buildTypedList(['décor tape', 'DE\u0301COR\u00a0 TAPE ']))).toEqual(['décor tape'])
})

test.each([
  ['en', '2 Zwiebeln', 'produce'],
  ['en', 'TUZ', 'spices'],
  ['en', '2 cans tomatoes', 'pantry'],
  ['en', '1 can mushrooms', 'pantry'],
  ['en', '6 cans cola', 'drinks'],
  ['en', 'skim milk', 'dairy'],
  ['en', '2% milk', 'dairy'],
  ['en', 'sharp cheddar', 'dairy'],
  ['en', 'yogurt with honey', 'dairy'],
  ['en', 'frozen strawberries', 'frozen'],
  ['en', 'fresh peas', 'produce'],
  ['en', 'dried dill', 'spices'],
  ['en', 'dried mango', 'pantry'],
  ['en', '6 bottles water', 'drinks'],
  ['en', 'lemon dish soap', 'other'],
  ['en', 'zorblax', 'other'],
  ['en', 'menthol', 'other'],
  ['en', 'balsamic', 'pantry'],
  ['en', 'mini peppers', 'produce'],
  ['en', 'pancake mix', 'pantry'],
  ['de', '2 Dosen Tomaten', 'pantry'],
  ['de', 'Milch 3,5%', 'dairy'],
  ['de', 'Kirschjoghurt', 'dairy'],
  ['de', 'Milch laktosefrei', 'dairy'],
  ['de', 'Paprika edelsüß', 'spices'],
  ['de', 'Tiefkühlbrokkoli', 'frozen'],
  ['de', 'getrocknete Äpfel', 'pantry'],
  ['tr', 'kuru soğan', 'produce'],
  ['tr', 'mısır ekmeği', 'bakery'],
  ['tr', 'kayısı suyu', 'drinks'],
  ['tr', '1 kutu çilek', 'produce'],
  ['tr', '1 kutu mısır', 'pantry'],
])('in %s, %j goes to the aisle %s', (language, text, expected) => {
  expect(buildTypedList([text], { language }).items[0].aisle).toBe(expected)
})
