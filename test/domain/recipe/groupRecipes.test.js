import { groupRecipes } from '../../../app/domain/recipe/groupRecipes'

const PHO = { cuisine: 'vn', everydayIn: [] }
const FARINATA = { cuisine: 'it', everydayIn: [] }
const PIZZA = { cuisine: 'it', everydayIn: ['en', 'de'] }

test('groups are ordered by their recipe count', () => {
  expect(groupRecipes([PHO, FARINATA, PIZZA], 'cuisine')).toMatchObject([
    { id: 'it', recipeCount: 2 },
    { id: 'vn', recipeCount: 1 },
  ])
})

test('the cover is the dish that is everyday in the most languages', () => {
  expect(groupRecipes([FARINATA, PIZZA], 'cuisine')[0].cover).toBe(PIZZA)
})

test('a recipe without a value is in no group', () => {
  expect(groupRecipes([{ cuisine: null, everydayIn: [] }], 'cuisine')).toEqual([])
})
