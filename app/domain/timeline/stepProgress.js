import { roundToStep } from '../quantity/roundAmount'
import { MS_PER_MINUTE } from '../records/calendarDates'
import { getStepChips } from '../timer/getStepChips'

/** Returns when the step of `timer` ends if that timer ends at `timerEndMs`, since other durations can follow it. */
export function getTimedStepEndMs(recipe, timer, timerEndMs) {
  const stepIndex = recipe.steps.findIndex(step => step.id === timer.stepId)
  const chips = stepIndex === -1 ? [] : getStepChips(recipe, stepIndex)
  const chipIndex = chips.findIndex(chip => chip.chipKey === timer.chipKey)
  const laterChips = chipIndex === -1 ? [] : chips.slice(chipIndex + 1)
  const endMs = laterChips.reduce((sum, chip) => sum + chip.durationSec * 1000, timerEndMs)
  return roundToStep(endMs, MS_PER_MINUTE)
}

/**
 * Returns the `stepTimes`, `{ exitMs, timedEndMs }` by step id, with the ends that the current `timers` of `recipe`
 * give. The newest timer of a step counts.
 */
export function applyTimers(stepTimes, { recipe, timers, nowMs }) {
  return timers
    .filter(timer => timer.recipeId === recipe.id)
    .reduce((times, timer) => {
      const timedEndMs = getTimedStepEndMs(recipe, timer, timer.endsAt ?? nowMs + timer.remainingSec * 1000)
      return updateStepTimes(times, timer.stepId, { timedEndMs })
    }, stepTimes)
}

export function updateStepTimes(stepTimes, stepId, changes) {
  return { ...stepTimes, [stepId]: { ...stepTimes[stepId], ...changes } }
}
