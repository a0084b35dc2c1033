import { buildRecipe } from '../../support/recipeBuilders'

test.each([
  ['en', '2 peppers, sliced', 'red_bell_pepper', 'produce'],
  ['en', '1 tsp pepper', 'black_pepper', 'spices'],
  ['en', '1 pinch pepper', 'black_pepper', 'spices'],
  ['en', '1 bunch coriander', 'cilantro', 'produce'],
  ['en', '1 tsp coriander', 'ground_coriander', 'spices'],
  ['de', '1 Paprika', 'red_bell_pepper', 'produce'],
  ['de', '1 TL Paprika', 'sweet_paprika', 'spices'],
  ['tr', '1 tatlı kaşığı nane', 'dried_mint', 'spices'],
  ['tr', '1 demet nane', 'mint', 'produce'],
])('the measure tells two foods of one name apart in %s: %s', (language, line, foodId, aisle) => {
  expect(buildRecipe('recipe', { language, ingredientLines: [line] }).ingredients[0]).toMatchObject({ foodId, aisle })
})
