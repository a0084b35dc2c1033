import { parseTagNames } from '../../../app/domain/recipe/annotations'
import { getHandsOnMinutes } from '../../../app/domain/recipe/getHandsOnMinutes'
import { groupRecipes } from '../../../app/domain/recipe/groupRecipes'

test.each([
  [[6, 12, 4], 45, 20],
  [[1], 60, 5],
  [[9, 9], 18, 18],
  [[10, null], 45, null],
  [[], null, null],
])('steps with %j hands-on minutes in a total of %j give %j', (minutes, totalMinutes, expected) => {
  const steps = minutes.map(handsOnMinutes => ({ timing: handsOnMinutes && { handsOnMinutes } }))

  expect(getHandsOnMinutes({ steps, totalMinutes })).toBe(expected)
})

test('groupRecipes orders groups by size and takes the best-known dish as the cover', () => {
  const [pho, farinata, pizza, porridge] = [
    { cuisine: 'vn', everydayIn: [] },
    { cuisine: 'it', everydayIn: [] },
    { cuisine: 'it', everydayIn: ['en', 'de'] },
    { cuisine: null, everydayIn: [] },
  ]

  expect(groupRecipes([pho, farinata, pizza, porridge], 'cuisine')).toEqual([
    { id: 'it', recipeCount: 2, cover: pizza },
    { id: 'vn', recipeCount: 1, cover: pho },
  ])
})

test.each([
  ['  Sunday   lunch ', ['Sunday lunch']],
  ['quick, kids;guests,', ['quick', 'kids', 'guests']],
  ['#quick #kids', ['quick', 'kids']],
  ['Top #1', ['Top #1']],
  [' , ', []],
])('the tag text %j gives %j', (text, expected) => {
  expect(parseTagNames(text)).toEqual(expected)
})
