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

/**
 * Returns the timer fields for each duration in a step. A built-in step has the same durations in every language, and
 * its text in `displayLanguage` gives the activity.
 */
export function getStepChips(recipe, stepIndex, displayLanguage = 'en') {
  const language = recipe.textLanguage ?? displayLanguage
  const step = recipe.steps[stepIndex]
  return step.durations[language].map((duration, index, durations) => {
    const occurrence = durations.slice(0, index).filter(({ seconds }) => seconds === duration.seconds).length
    return {
      ...getStepTimerFields(recipe, stepIndex),
      activity: findActivity(step.text[language], duration, language),
      durationSec: duration.seconds,
      // An edit of the step's other durations leaves this key unchanged.
      chipKey: `${occurrence}:${duration.seconds}`,
    }
  })
}
