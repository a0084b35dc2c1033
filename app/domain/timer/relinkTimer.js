import { LANGUAGES } from '../recipe/enums'
import { getStepChips } from './getStepChips'

function findMatchingChip(timer, chips) {
  const candidates = chips.filter(chip => timer.chipKey?.endsWith(`:${chip.durationSec}`))
  const sameActivityChips = candidates.filter(chip => chip.activity === timer.activity)
  const bestChips = sameActivityChips.length > 0 ? sameActivityChips : candidates
  return bestChips.find(chip => chip.chipKey === timer.chipKey) ?? bestChips[0]
}

/** Returns `timer` with the title, step number and chip that it has in the changed `recipe`. */
export function relinkTimer(timer, { recipe }) {
  if (timer.recipeId !== recipe.id) return timer

  const stepIndex = recipe.steps.findIndex(step => step.id === timer.stepId)
  // The activity of `timer` is from the language that was displayed when it started.
  const chips = stepIndex === -1 ? [] : LANGUAGES.flatMap(language => getStepChips(recipe, stepIndex, language))
  const chip = findMatchingChip(timer, chips)
  return {
    ...timer,
    // A timer from database version 1 has the title in its label.
    recipeTitle: timer.recipeTitle && recipe.title,
    stepNumber: stepIndex === -1 ? null : stepIndex + 1,
    chipKey: chip?.chipKey ?? null,
    activity: chip ? chip.activity : timer.activity,
  }
}
