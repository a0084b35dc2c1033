import { getHandsOnMinutes } from '../../../app/domain/recipe/getHandsOnMinutes'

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
