import { getRecipeRowLimits } from '../../../app/domain/layout/getRecipeRowLimits'

test.each([
  [12, 6, 844, { ingredientLimit: 8, hasSteps: false, stepLimit: 0, hasEnd: false }],
  [5, 6, 844, { ingredientLimit: 5, hasSteps: true, stepLimit: 3, hasEnd: false }],
  [2, 2, 844, { ingredientLimit: 2, hasSteps: true, stepLimit: 2, hasEnd: true }],
  [0, 0, 568, { ingredientLimit: 0, hasSteps: true, stepLimit: 0, hasEnd: true }],
  [12, 6, 320, { ingredientLimit: 0, hasSteps: false, stepLimit: 0, hasEnd: false }],
  [12, 6, Infinity, { ingredientLimit: 12, hasSteps: true, stepLimit: 6, hasEnd: true }],
])('the limits of %d ingredients and %d steps within %d points', (ingredientCount, stepCount, height, expected) => {
  const recipe = { ingredients: Array(ingredientCount), steps: Array(stepCount) }

  expect(getRecipeRowLimits(recipe, height)).toEqual(expected)
})
