import { createFoodIndex } from '../../../app/domain/food/createFoodIndex'
import { formatRecipeText } from '../../../app/domain/recipe/formatRecipeText'
import { parseRecipeText } from '../../../app/domain/import/parseRecipeText'
import { LANGUAGES, YIELD_UNITS } from '../../../app/domain/recipe/enums'
import { mapLanguages } from '../../../app/domain/recipe/mapLanguages'
import { findStepSpans } from '../../../app/domain/step/findSpans'
import { SAMPLE_FOODS } from '../food/sampleFoods'

const foodIndex = createFoodIndex(SAMPLE_FOODS)

function buildIngredient(foodId, amount, unit, fields) {
  const { en, tr, de } = foodIndex.getFood(foodId).names
  const name = { en: en[0], tr: tr[0], de: de[0] }
  return { foodId, name, amount, maxAmount: null, unit, unitLabel: null, note: null, group: null, ...fields }
}

function buildStep(text) {
  return { text, amountSpans: mapLanguages(language => findStepSpans(text[language], { language, ingredients: [] })) }
}

const group = { en: 'Broth', tr: 'Suyu', de: 'Brühe' }
const RECIPE = {
  title: { en: 'Egg Drop Soup', tr: 'Yumurtalı Çorba', de: 'Eierflockensuppe' },
  baseYield: 2,
  yieldUnit: 'serving',
  totalMinutes: 15,
  textLanguage: null,
  ingredients: [
    buildIngredient('chicken_stock', 500, 'ml', { group }),
    buildIngredient('salt', 0.5, 'tsp', { group }),
    buildIngredient('egg', 1, 'piece', { note: { en: 'beaten', tr: 'çırpılmış', de: 'verquirlt' } }),
    buildIngredient('parsley', null, null),
  ],
  steps: [
    buildStep({
      en: 'Boil 400 ml stock for 5 min.',
      tr: '400 ml suyu 5 dk kaynatın.',
      de: '400 ml Brühe 5 Min. kochen.',
    }),
    buildStep({ en: 'Enjoy!', tr: 'Afiyet olsun!', de: 'Guten Appetit!' }),
  ],
}

const formatDoubled = (recipe, language) =>
  formatRecipeText(recipe, { ratio: 2, unitSystem: 'metric', language, foodIndex })

test('formatRecipeText writes the scaled recipe', () => {
  expect(formatDoubled(RECIPE, 'en')).toBe(`Egg Drop Soup
Yield: 4 servings
Total time: 15 min

Ingredients
Broth:
- 1,000 ml chicken stock
- 1 tsp salt
Other ingredients:
- 2 eggs (beaten)
- parsley

Instructions
1. Boil 800 ml stock for 5 min.
2. Enjoy!`)
})

test('a user recipe is written in the language of its text', () => {
  expect(formatDoubled({ ...RECIPE, textLanguage: 'de' }, 'en')).toContain('- 1.000 ml Hühnerbrühe')
})

test.each([
  '3 Bean Salad',
  '15 Minute Pasta',
  'Share Platter',
  'Notes on Rice',
  'Happy Hour Dip',
  'Chicken (3 ways)',
  'Bunny Chow (im Brot)',
  'Ei',
  'Mom’s best!',
  '饺子',
  'Für Elise',
  'Why not?',
  'Lemon Cake 🍋',
  'Recipe for disaster',
  '1. Advent Plätzchen',
  'The chicken soup we make when I am ill',
])('the title %p is read back', title => {
  expect(parseRecipeText(formatDoubled({ ...RECIPE, title: { en: title } }, 'en')).title).toBe(title)
})

describe.each(LANGUAGES)('in %s', language => {
  test('parseRecipeText reads the text back', () => {
    expect(parseRecipeText(formatDoubled(RECIPE, language))).toMatchObject({
      title: RECIPE.title[language],
      baseYield: 4,
      totalMinutes: 15,
      language,
      ingredients: [
        { amount: 1000, unit: 'ml', note: null, group: group[language] },
        { amount: 1, unit: 'tsp', note: null, group: group[language] },
        { amount: 2, unit: 'piece', note: RECIPE.ingredients[2].note[language], group: null },
        { amount: null, name: RECIPE.ingredients[3].name[language], group: null },
      ],
      steps: [{ text: expect.stringContaining('800 ml') }, { text: RECIPE.steps[1].text[language] }],
      removedLines: [],
    })
  })

  test.each(YIELD_UNITS)('the yield unit %p is read back', yieldUnit => {
    expect(parseRecipeText(formatDoubled({ ...RECIPE, yieldUnit }, language)).yieldUnit).toBe(yieldUnit)
  })

  test('an unknown yield and time stay unknown', () => {
    const unknownMetadata = { baseYield: null, yieldUnit: null, totalMinutes: null }

    expect(parseRecipeText(formatDoubled({ ...RECIPE, ...unknownMetadata }, language))).toMatchObject(unknownMetadata)
  })
})
