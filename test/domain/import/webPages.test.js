import { parseRecipeText } from '../../../app/domain/import/parseRecipeText'

const MENU = 'Skip to content\nHome\nRecipes\nSearch\nLog in\nSubscribe\n'.repeat(3)
const FOOTER = 'Comments\nLovely, thank you.\nPrivacy policy'
const LIST = ['400 g leeks', '50 g butter', '1 l stock']
const METHOD = ['Melt the butter.', 'Add the leeks and the stock.', 'Simmer for 20 minutes.']
const NUMBERED_METHOD = METHOD.map((text, index) => `${index + 1}. ${text}`)

function parsePage({ header = ['Leek Soup'], list = LIST, method = METHOD }) {
  const text = [MENU, ...header, 'Ingredients', ...list, 'Method', ...method, FOOTER].join('\n')
  const { title, ingredients, steps } = parseRecipeText(text)
  return {
    title,
    ingredientLines: ingredients.map(({ sourceLine }) => sourceLine),
    lastGroup: ingredients.at(-1).group,
    stepTexts: steps.map(step => step.text),
  }
}

test.each([
  ['a description', ['Leek Soup', 'Written by the editors', 'a soup of leeks and butter with stock', 'Serves 4']],
  ['the value of a label', ['Leek Soup', 'Print', 'Course', 'Leek Dishes', 'Serves 4']],
])('the title is chosen over %s', (name, header) => {
  expect(parsePage({ header }).title).toBe('Leek Soup')
})

test('a part that is printed in two unit systems is read once', () => {
  const list = ['For the soup', '400 g leeks', '50 g butter', '14 oz leeks', '2 oz butter', 'To serve', '1 lemon']

  expect(parsePage({ list }).ingredientLines).toEqual(['400 g leeks', '50 g butter', '1 lemon'])
})

test.each([
  ['end in the same words', ['1 leek, chopped', '1 chili, minced', '1 onion, chopped', '1 shallot, minced']],
  ['start a later name', ['1 Zwiebel', 'Tomaten', '2 EL Tomatenmark', '1 l Brühe']],
  ['are capitalized German nouns', ['200 g Mehl', 'Gehackte und geröstete Nüsse', '1 Ei', '50 g Butter']],
])('ingredients that %s are all kept', (name, list) => {
  expect(parsePage({ list }).ingredientLines).toEqual(list)
})

test.each(['For the topping', 'Ingredients for the topping'])('a part %j with the same foods is kept', label => {
  const list = ['For the base', '100 g butter', '50 g sugar', label, '30 g butter', '20 g sugar']

  expect(parsePage({ list }).ingredientLines).toHaveLength(4)
})

test("a shop's products below the list are no ingredients", () => {
  const list = [...LIST, 'Farm Butter 250 g', '€ 2,49', 'Leeks loose', '€ 1,10']

  expect(parsePage({ list }).ingredientLines).toEqual(LIST)
})

test('a rating inside the list is no ingredient', () => {
  expect(parsePage({ list: ['4,8 (96 oy)', ...LIST] }).ingredientLines).toEqual(LIST)
})

test('the controls for the yield are no ingredients', () => {
  expect(parsePage({ list: ['fewer', 'more people', 'Servings', ...LIST] }).ingredientLines).toEqual(LIST)
})

test('two long parts with the same foods are both kept', () => {
  const part = ['100 g butter', '50 g sugar', '200 g flour', '2 eggs', '1 tsp salt', '100 ml milk']

  expect(
    parsePage({ list: ['For the pale layer', ...part, 'For the dark layer', ...part] }).ingredientLines,
  ).toHaveLength(12)
})

test.each(['Lentils', 'Stir-Fry', 'Filling for the buns', 'Green Lentil Swirl'])('%j names a group', label => {
  expect(parsePage({ list: [...LIST, label, '200 g lentils', '1 onion'] }).lastGroup).toBe(label)
})

test.each([
  ['informal', ['Schäle die Zwiebel.', 'Gib sie in den Topf.', 'Verrühre alles gut.', 'Serviere die Suppe heiß.']],
  ['formal', ['Schälen Sie die Zwiebel.', 'Geben Sie Brühe hinzu.', 'Würzen Sie kräftig.', 'Pürieren Sie alles fein.']],
])('the %s German imperative gives steps', (name, method) => {
  expect(parsePage({ method }).stepTexts).toEqual(method)
})

test.each([
  ['a question to the reader', [...METHOD, 'Did you like it? Drop me a line.']],
  ['a button below numbered steps', [...NUMBERED_METHOD, 'Print recipe', 'Make our other soups too.']],
])('%s ends the method', (name, method) => {
  expect(parsePage({ method }).stepTexts).toEqual(METHOD)
})

test('a baking step below numbered steps and an ad is kept', () => {
  const method = [...NUMBERED_METHOD, 'Advertisement', 'Bake for 10 minutes.']

  expect(parsePage({ method }).stepTexts).toEqual([...METHOD, 'Bake for 10 minutes.'])
})

test('a timed step below a long gap is kept', () => {
  const gap = ['Advertisement', 'Summer sale', 'Garden chairs', 'Print', 'Share', 'Save']

  expect(parsePage({ method: [...METHOD, ...gap, 'Bake for 10 minutes.'] }).stepTexts.at(-1)).toContain('10 minutes')
})

test('a tip on two lines between steps loses no step', () => {
  const method = [METHOD[0], 'Tip:', 'Oil works too.', ...METHOD.slice(1)]

  expect(parsePage({ method }).stepTexts).toEqual(METHOD)
})

test('a question between steps loses no step', () => {
  const method = [...METHOD, 'Too thick?', 'Add water and boil for 2 minutes.']

  expect(parsePage({ method }).stepTexts).toEqual(method)
})
