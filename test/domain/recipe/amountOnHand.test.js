import { computeOnHandRatio, formatOnHandUnit, getOnHandBasis } from '../../../app/domain/recipe/amountOnHand'
import { buildRecipe, foodIndex } from '../../support/recipeBuilders'
import { buildQuantity } from '../quantity/buildQuantity'

const [FLOUR] = buildRecipe('recipe', { ingredientLines: ['300 g flour'] }).ingredients
const METRIC = { ratio: 1, unitSystem: 'metric', language: 'en', ingredient: FLOUR }
const IMPERIAL = { ...METRIC, unitSystem: 'imperial' }

describe('computeOnHandRatio', () => {
  test.each([
    ['250', 300, 'g', METRIC, 250 / 300],
    ['2', 3, 'piece', METRIC, 2 / 3],
    ['5', 200, 'g', IMPERIAL, 0.70875],
    ['1', 200, 'g', { ...IMPERIAL, ratio: 4 }, 2.268],
    ['1.000', 500, 'g', { ...METRIC, language: 'de' }, 2],
    ['250 g', 300, 'g', METRIC, 250 / 300],
    ['250 g flour', 500, 'g', METRIC, 0.5],
    ['250g', 500, 'g', IMPERIAL, 0.5],
    ['1,5 kg', 500, 'g', METRIC, 3],
    ['1 cup + 2 tbsp', 540, 'ml', METRIC, 0.5],
    ['1 çay kaşığı', 2, 'tsp', { ...METRIC, language: 'tr' }, 0.5],
    ['15', 300, 'g', METRIC, 0.05],
    ['6000', 300, 'g', METRIC, 20],
  ])('reads %s against %d %s', (text, amount, unit, options, expected) => {
    expect(computeOnHandRatio(text, buildQuantity(amount, unit), options).ratio).toBeCloseTo(expected, 12)
  })

  test.each([
    ['', 'invalidNumber'],
    ['0', 'invalidNumber'],
    ['some', 'invalidNumber'],
    ['-5', 'invalidNumber'],
    ['250 apples', 'invalidNumber'],
    ['2 cups', 'wrongUnit'],
    ['14', 'outOfRange'],
    ['6001', 'outOfRange'],
  ])('rejects %j against 300 g with %s', (text, errorCode) => {
    expect(computeOnHandRatio(text, buildQuantity(300, 'g'), METRIC)).toEqual({ errorCode })
  })
})

test.each([
  ['en', ['200 g flour', '0.5 kg flour', '1 tbsp flour', 'flour', '50 g butter'], buildQuantity(700, 'g')],
  ['en', ['1–2 sprigs Epazote', '3 sprigs epazote', '1 bunch epazote'], buildQuantity([4, 5], 'sprig')],
  ['en', ['200 g butter, plus 20 g for the pan'], buildQuantity(220, 'g')],
  ['de', ['1 Ei', '4 Eigelb', '4 Eiweiß'], buildQuantity(5, 'piece')],
  ['en', ['3 eggs plus 2 yolks', '1 egg white'], buildQuantity(5, 'piece')],
  ['en', ['4 egg yolks', '1 egg'], buildQuantity(4, 'piece')],
])('getOnHandBasis totals the first food in %s: %j', (language, ingredientLines, expected) => {
  const recipe = buildRecipe('recipe', { language, ingredientLines })

  expect(getOnHandBasis(recipe, recipe.ingredients[0], foodIndex).quantity).toEqual(expected)
})

test.each([
  [200, 'g', 'oz', IMPERIAL],
  [480, 'ml', 'cups', IMPERIAL],
  [3, 'piece', '', METRIC],
  [3, 'clove', 'cloves', METRIC],
  [2, 'tsp', 'çay kaşığı (5 ml)', { ...METRIC, language: 'tr' }],
])('formatOnHandUnit for %d %s is %j', (amount, unitName, expected, options) => {
  expect(formatOnHandUnit(buildQuantity(amount, unitName), options)).toBe(expected)
})
