import { roundToStep } from '../quantity/roundAmount'
import { MS_PER_MINUTE } from '../records/calendarDates'
import { listStepDurations } from '../timer/getStepChips'
import { listSequentialDurations } from './listSequentialDurations'

function listSequentialChips(recipe, stepIndex) {
  const language = recipe.textLanguage ?? 'en'
  const step = recipe.steps[stepIndex]
  const durations = step.durations[language]
  const sequentialDurations = listSequentialDurations(step.text[language], durations)
  return listStepDurations(step, language).filter((_, index) => sequentialDurations.includes(durations[index]))
}

/** Returns when the step of `timer` ends if that timer ends at `timerEndMs`, since other durations can follow it. */
export function getTimedStepEndMs(recipe, timer, timerEndMs) {
  const stepIndex = recipe.steps.findIndex(step => step.id === timer.stepId)
  const chips = stepIndex === -1 ? [] : listSequentialChips(recipe, stepIndex)
  const chipIndex = chips.findIndex(chip => chip.chipKey === timer.chipKey)
  const laterSec = chips.slice(chipIndex + 1).reduce((sum, chip) => sum + chip.durationSec, 0)
  // The timer for a part of a duration, as in "turn after 20 minutes", leaves the rest of it.
  const remainingSec = chipIndex === -1 ? Math.max(0, laterSec - timer.initialSec) : laterSec
  return roundToStep(timerEndMs + (timer.chipKey ? remainingSec * 1000 : 0), MS_PER_MINUTE)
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
