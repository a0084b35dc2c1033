import { sumTotalMinutes } from '../../scripts/catalog/timingRules.mjs'
import { buildRecipe, getRecipeMessages } from './catalogBuilders'

const SIMMER = { handsOnMinutes: 5, unattendedMinutes: 30 }
const CONCURRENT = { handsOnMinutes: 20, isConcurrent: true }

/** Returns the messages for a recipe whose first two steps have `texts`, and whose second has `timing`. */
function getSecondStepMessages(texts, timing) {
  const [firstStep, secondStep, lastStep] = buildRecipe({ texts: [...texts, 'Serve.'] }).steps
  return getRecipeMessages(buildRecipe({ steps: [firstStep, { ...secondStep, timing }, lastStep] }))
}

test.each([
  ['sequential steps add up, rounded up to five', [SIMMER, { handsOnMinutes: 2 }], 40],
  ['a concurrent step uses the unattended time', [SIMMER, CONCURRENT], 35],
  ['concurrent steps follow one another', [SIMMER, CONCURRENT, CONCURRENT], 45],
  ['a later step waits for both', [SIMMER, CONCURRENT, { handsOnMinutes: 5 }], 40],
])('%s', (_, timings, expected) => {
  expect(sumTotalMinutes(timings)).toBe(expected)
})

test('totalMinutes must equal the step timing', () => {
  expect(getRecipeMessages(buildRecipe({ totalMinutes: 10 }))).toEqual(['totalMinutes is 10; the step timing gives 5'])
})

test.each([
  [['Chop.', 'Fry for 10 min.'], { handsOnMinutes: 8 }, 'timing has 8 min; the text has 10'],
  [['Chop.', 'Meanwhile, whisk.'], CONCURRENT, 'isConcurrent requires unattendedMinutes'],
  [['Heat the oven to 200 °C.', 'Bake.'], { ...SIMMER, ovenCelsius: 180 }, 'ovenCelsius 180 is named by neither'],
  [['Chop.', 'Bake at 180 °C.'], { ...SIMMER, ovenCelsius: 180 }, 'an earlier step must heat the oven'],
  [['Heat the oven to 180 °C.', 'Bake for 20 min. Cool for 10 min.'], { ...SIMMER, ovenCelsius: 180 }, 'its own step'],
])('%j with the timing %j is rejected: %s', (texts, timing, expected) => {
  expect(getSecondStepMessages(texts, timing)).toEqual([expect.stringContaining(expected)])
})
