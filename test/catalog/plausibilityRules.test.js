import { buildRecipe, buildRow, getRecipeMessages } from './catalogBuilders'

function getDishMessages(chapter, baseYield, yieldUnit, gramsByFoodId) {
  const ingredients = Object.entries(gramsByFoodId).map(([foodId, grams]) => buildRow(foodId, grams))
  return getRecipeMessages(buildRecipe({ baseYield, yieldUnit, ingredients }), chapter)
}

function getSoupMessages(...rows) {
  return getRecipeMessages(buildRecipe({ ingredients: [buildRow('red_lentils', 1000), ...rows] }))
}

test.each([
  ['a soup', 'soups-stews', 4, 'serving', { red_lentils: 250, water: 1500, salt: 12 }],
  ['an unsalted sweet soup', 'soups-stews', 4, 'serving', { water: 1000, sugar: 80 }],
  ['salt cod', 'seafood', 4, 'serving', { salt_cod: 600, onion: 400 }],
  ['a bread', 'baking-brunch', 1, 'loaf', { flour: 500, water: 350, salt: 10, instant_yeast: 7 }],
  ['scones', 'baking-brunch', 8, 'piece', { flour: 350, water: 250, baking_powder: 20 }],
  ['honeycomb', 'desserts', 8, 'serving', { sugar: 300, baking_soda: 15 }],
  ['a dipping sauce', 'sauces-sides', 6, 'serving', { water: 180, salt: 14 }],
  ['a salt preserve', 'sauces-sides', 1, 'jar', { onion: 800, salt: 120 }],
])('%s is plausible', (_, ...dish) => {
  expect(getDishMessages(...dish)).toEqual([])
})

test.each([
  ['weight per serving is 103 g', 'soups-stews', 4, 'serving', { red_lentils: 250, water: 155, salt: 5 }],
  ['weight per serving is 1605 g', 'mains', 1, 'serving', { beef: 1600, salt: 5 }],
  ['weight per slice is 850 g', 'baking-brunch', 1, 'slice', { flour: 500, water: 350 }],
  ['weight per loaf is 71 g', 'baking-brunch', 12, 'loaf', { flour: 500, water: 350 }],
  ['salt is 3.00%', 'soups-stews', 4, 'serving', { water: 970, salt: 30 }],
  ['salt is 0.05%', 'soups-stews', 4, 'serving', { water: 1999, salt: 1 }],
  ['salt is 3.41%', 'baking-brunch', 1, 'loaf', { flour: 500, water: 350, salt: 30 }],
  ['salt is 2.00%', 'desserts', 4, 'serving', { sugar: 490, salt: 10 }],
  ['salt is 2.00%', 'desserts', 4, 'jar', { sugar: 490, salt: 10 }],
  ['salt is 4.50%', 'sauces-sides', 4, 'serving', { onion: 764, salt: 36 }],
  ['salt is 30.00%', 'sauces-sides', 1, 'jar', { onion: 700, salt: 300 }],
  ['salt per serving is 11.0 g', 'soups-stews', 4, 'serving', { water: 3000, salt: 44 }],
  ['baking_powder is 6.00%', 'desserts', 12, 'slice', { flour: 940, baking_powder: 60 }],
  ['baking_soda is 2.00%', 'desserts', 12, 'slice', { flour: 980, baking_soda: 20 }],
  ['instant_yeast is 4.20%', 'baking-brunch', 1, 'loaf', { flour: 958, instant_yeast: 42 }],
  ['fresh_yeast is 12.00%', 'baking-brunch', 1, 'loaf', { flour: 880, fresh_yeast: 120 }],
])('"%s" is implausible in %s', (expectedText, ...dish) => {
  expect(getDishMessages(...dish)).toEqual([expect.stringContaining(expectedText)])
})

test('a piece weighs the pieceGrams of its food', () => {
  expect(getSoupMessages(buildRow('onion', 200, { unit: 'piece' }), { foodId: 'salt' })).toEqual([
    expect.stringContaining('weight per serving is 7750 g'),
  ])
})

test('the saltPercent of a food counts as salt', () => {
  expect(getSoupMessages(buildRow('soy_sauce', 15, { unit: 'tbsp' }))).toEqual([
    expect.stringContaining('salt is 2.76%'),
  ])
})

test('salt without an amount satisfies the minimum', () => {
  expect(getSoupMessages({ foodId: 'salt' })).toEqual([])
})

test.each(['for_boiling', 'for_brine', 'for_crust', 'for_deep_frying', 'for_soaking'])(
  'rows with %s count toward neither weight nor salt',
  preparationId => {
    const overrides = { preparationIds: [preparationId] }
    const ingredients = [
      buildRow('red_lentils', 1000),
      buildRow('water', 6000, overrides),
      buildRow('salt', 1500, overrides),
    ]

    expect(getRecipeMessages(buildRecipe({ ingredients, step: { en: 'Heat in a pot.' } }))).toEqual([])
  },
)
