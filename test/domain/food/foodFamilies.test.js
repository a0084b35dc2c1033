import { foodIndex } from '../../support/recipeBuilders'

test.each([
  ['pesto', ['nuts', 'dairy']],
  ['soy sauce', ['gluten']],
  ['peanut butter', ['nuts']],
  ['oyster sauce', ['shellfish', 'gluten']],
  ['oyster mushrooms', ['mushrooms']],
  ['mayonnaise', ['egg']],
  ['stout', ['gluten', 'alcohol']],
  ['nutmeg', []],
])('%s has the families %j', (name, expected) => {
  expect(foodIndex.findFoodByExactName(name, 'en').families).toEqual(expected)
})
