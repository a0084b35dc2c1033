/** Returns the fields that tie a timer to a step. */
export function getStepTimerFields(recipe, stepIndex, language) {
  return {
    label: recipe.title[language],
    recipeId: recipe.id,
    stepId: recipe.steps[stepIndex].id,
    stepNumber: stepIndex + 1,
  }
}

/** Returns the timer fields for each duration in a step. */
export function getStepChips(recipe, stepIndex, language) {
  return recipe.steps[stepIndex].durations[language].map(({ seconds }, chipIndex) => ({
    ...getStepTimerFields(recipe, stepIndex, language),
    durationSec: seconds,
    // The key includes the seconds so that a chip whose duration was edited does not adopt the old timer.
    chipKey: `${chipIndex}:${seconds}`,
  }))
}
