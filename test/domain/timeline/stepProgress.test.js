import { getTimedStepEndMs } from '../../../app/domain/timeline/stepProgress'
import { getStepChips } from '../../../app/domain/timer/getStepChips'
import { buildRecipe } from '../../support/recipeBuilders'
import { toMs } from '../../support/timedRecipes'

test.each([
  [0, 'Bake for 45 minutes, then rest for 10 minutes.', 55],
  [0, 'Bake for 45 minutes, turning after 20 minutes.', 45],
  [1, 'Bake for 45 minutes, turning after 20 minutes.', 45],
])('the timer at index %i of "%s" ends the step after %i minutes', (chipIndex, text, expectedMinutes) => {
  const recipe = buildRecipe('own', { source: 'manual', stepTexts: [text] })
  const chip = getStepChips(recipe, 0)[chipIndex]
  const timer = { ...chip, initialSec: chip.durationSec }

  expect(getTimedStepEndMs(recipe, timer, timer.durationSec * 1000)).toBe(toMs(expectedMinutes))
})
