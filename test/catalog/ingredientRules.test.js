import { buildRecipe, buildRow, getRecipeMessages } from './catalogBuilders'

const SALT_TO_TASTE = { foodId: 'salt' }
const SOUP_SALT = buildRow('salt', 10, { group: 'soup' })
const SOUP_ONION = buildRow('onion', 900, { group: 'soup' })
const TOPPING_ONION = buildRow('onion', 90, { group: 'topping' })

function getMessages(ingredients, ...ingredientIdsByStep) {
  const recipe = buildRecipe({ ingredients })
  ingredientIdsByStep.forEach((ingredientIds, index) => Object.assign(recipe.steps[index], { ingredientIds }))
  return getRecipeMessages(recipe)
}

test.each([
  [{ foodId: 'leek' }, 'foodId "leek" has no valid entry in catalog/foods'],
  [{ unit: 'ml' }, 'row onion: unit ml is not permitted; expected piece or g'],
  [{ preparationIds: ['chopped', 'smashed'] }, 'row onion: unknown preparation "smashed"'],
])('a row with %j is rejected', (overrides, expectedMessage) => {
  expect(getMessages([buildRow('onion', 900, overrides), SALT_TO_TASTE])).toEqual([expectedMessage])
})

test('an unknown group is rejected', () => {
  expect(getMessages([SOUP_SALT, { ...SOUP_ONION, group: 'crust' }])).toEqual(['row onion: unknown group "crust"'])
})

test('steps name the rows of a repeated food by group', () => {
  expect(getMessages([SOUP_SALT, SOUP_ONION, TOPPING_ONION], ['salt', 'onion.soup'], ['onion.topping'])).toEqual([])
})

test('the bare id of a repeated food is rejected with the valid row ids', () => {
  expect(getMessages([SOUP_SALT, SOUP_ONION, TOPPING_ONION])).toContain(
    'step 1: ingredient id "onion" matches no row; expected onion.soup or onion.topping',
  )
})

test('a repeated food needs different groups', () => {
  expect(getMessages([SOUP_SALT, SOUP_ONION, SOUP_ONION], ['salt', 'onion.soup'])).toEqual([
    'the 2 rows of onion need different groups',
  ])
})

test('every row needs a group when one row has one', () => {
  expect(getMessages([SOUP_ONION, SALT_TO_TASTE])).toEqual(['row salt: group is required because other rows have one'])
})

test('the rows of a group must be adjacent', () => {
  expect(getMessages([SOUP_ONION, buildRow('beef', 90, { group: 'topping' }), SOUP_SALT])).toEqual([
    'row salt: not adjacent to the other rows of group soup',
  ])
})

test.each([
  [['onion', 'salt'], ['salt'], []],
  [['onion', 'salt'], ['onion'], ['row onion: has an amount and is in 2 steps; expected exactly 1']],
  [['onion', 'salt'], ['beef'], ['step 2: ingredient id "beef" matches no row']],
  [['salt'], [], ['row onion: not in the ingredientIds of any step']],
  [['onion'], [], ['row salt: not in the ingredientIds of any step']],
])('ingredientIds %j then %j give %j', (firstIds, secondIds, expectedMessages) => {
  expect(getMessages([buildRow('onion', 900), SALT_TO_TASTE], firstIds, secondIds)).toEqual(expectedMessages)
})
