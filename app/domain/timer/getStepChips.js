import { findActivity } from './findActivity'

/** Returns the fields that tie a timer to a step. */
export function getStepTimerFields(recipe, stepIndex) {
  return {
    recipeId: recipe.id,
    recipeTitle: recipe.title,
    stepId: recipe.steps[stepIndex].id,
    stepNumber: stepIndex + 1,
  }
}

/** Returns `{ stepId, chipKey, durationSec }` for each duration of `step`. These identify the timer of a chip. */
export function listStepDurations(step, language) {
  return step.durations[language].map(({ seconds }, index, durations) => {
    const occurrence = durations.slice(0, index).filter(other => other.seconds === seconds).length
    // An edit of the step's other durations leaves the key unchanged.
    return { stepId: step.id, chipKey: `${occurrence}:${seconds}`, durationSec: seconds }
  })
}

/**
 * Returns the timer fields for each duration in a step. A built-in step has the same durations in every language, and
 * its text in `displayLanguage` gives the activity.
 */
export function getStepChips(recipe, stepIndex, displayLanguage = 'en') {
  const language = recipe.textLanguage ?? displayLanguage
  const step = recipe.steps[stepIndex]
  return listStepDurations(step, language).map((duration, index) => ({
    ...getStepTimerFields(recipe, stepIndex),
    ...duration,
    activity: findActivity(step.text[language], step.durations[language][index], language),
  }))
}
