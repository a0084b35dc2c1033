import { buildRecipe, buildRow, getRecipeMessages } from './catalogBuilders'

test.each([
  ['quick-suppers', 25, []],
  ['quick-suppers', 30, ['totalMinutes 30 exceeds the quick-suppers maximum of 25']],
  ['mains', 30, []],
])('%s with totalMinutes %i gives %j', (chapter, totalMinutes, expectedMessages) => {
  const step = { timing: { handsOnMinutes: totalMinutes - 2 } }

  expect(getRecipeMessages(buildRecipe({ step }), chapter)).toEqual(expectedMessages)
})

test.each([
  ['plant-forward', 'onion', []],
  ['plant-forward', 'beef', ['row beef: flag meat is not permitted in plant-forward']],
  ['plant-forward', 'salt_cod', ['row salt_cod: flag fish is not permitted in plant-forward']],
  ['mains', 'beef', []],
])('%s with %s gives %j', (chapter, foodId, expectedMessages) => {
  const ingredients = [buildRow(foodId, 990), buildRow('salt', 10)]

  expect(getRecipeMessages(buildRecipe({ ingredients }), chapter)).toEqual(expectedMessages)
})
