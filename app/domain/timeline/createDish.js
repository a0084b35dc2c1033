import { roundToStep } from '../quantity/roundAmount'
import { MS_PER_MINUTE } from '../records/calendarDates'
import { getStepTimings } from './estimateTimings'
import { canShareOven } from './oven'
import { TIME_CRITICAL_WORK } from './timelineVocabulary'

const DEFAULT_HOLD_MINUTES = 30
// Between two steps a dish can wait about as long as it does when finished, within these limits.
const MIN_PAUSE_MS = 5 * MS_PER_MINUTE
const MAX_PAUSE_MS = 15 * MS_PER_MINUTE
// A long simmer or rise tolerates this share of its time in addition. Food in the oven does not.
const OVERRUN_SHARE = 0.25
const MAX_EXTENSION_MS = 14 * 60 * MS_PER_MINUTE
const MS_PER_DAY = 24 * 60 * MS_PER_MINUTE

function createSteps(recipe) {
  return getStepTimings(recipe).map((timing, stepIndex) => ({
    recipeId: recipe.id,
    stepId: recipe.steps[stepIndex].id,
    stepIndex,
    handsOnMs: timing.handsOnMinutes * MS_PER_MINUTE,
    durationMs: (timing.handsOnMinutes + timing.unattendedMinutes) * MS_PER_MINUTE,
    ovenCelsius: timing.ovenCelsius ?? null,
    isConcurrent: Boolean(timing.isConcurrent),
    isExtensible: Boolean(timing.isExtensible),
    endsPreparation: false,
  }))
}

function groupSteps(steps) {
  const groups = []
  for (const step of steps) {
    const group = groups.at(-1)
    if (group && step.isConcurrent && canShareOven(group[0], step)) group.push(step)
    else groups.push([{ ...step, isConcurrent: false }])
  }
  return groups
}

function getMaxPauseMs({ handsOnMs, durationMs, ovenCelsius, isExtensible }, holdMs) {
  if (isExtensible) return MAX_EXTENSION_MS
  if (ovenCelsius !== null) return MIN_PAUSE_MS
  if (durationMs > handsOnMs) return MIN_PAUSE_MS + roundToStep((durationMs - handsOnMs) * OVERRUN_SHARE, MS_PER_MINUTE)
  return Math.min(MAX_PAUSE_MS, Math.max(MIN_PAUSE_MS, holdMs))
}

function createStage(steps, holdMs) {
  const [{ handsOnMs, durationMs }, ...concurrentSteps] = steps
  const concurrentEndMs = concurrentSteps.reduce((sum, step) => sum + step.durationMs, handsOnMs)
  return {
    steps,
    durationMs: Math.max(durationMs, concurrentEndMs),
    maxPauseMs: getMaxPauseMs(steps[0], holdMs),
  }
}

/** Counts the leading stages that can be done ahead: those up to an extensible wait, or before the first heat. */
function countPreparationStages(stages, { steps, textLanguage }) {
  const language = textLanguage ?? 'en'
  const isTimeCritical = ({ stepIndex, ovenCelsius }) =>
    ovenCelsius !== null || TIME_CRITICAL_WORK[language].test(steps[stepIndex].text[language])
  const criticalIndex = stages.findIndex(stage => stage === stages.at(-1) || stage.steps.some(isTimeCritical))
  return Math.max(criticalIndex, stages.slice(0, -1).findLastIndex(stage => stage.steps[0].isExtensible) + 1)
}

/**
 * Returns what the scheduler needs of a `recipe` that has steps. A stage is a step with the concurrent steps that run
 * during its unattended time; at most `maxPauseMs` may pass before the next stage. The finished dish keeps for `holdMs`.
 */
export function createDish(recipe) {
  const holdMs = (recipe.holdMinutes ?? DEFAULT_HOLD_MINUTES) * MS_PER_MINUTE
  const stages = groupSteps(createSteps(recipe)).map(steps => createStage(steps, holdMs))
  const endsExtensibly = stages.at(-1).steps[0].isExtensible
  const preparationStageCount = countPreparationStages(stages, recipe)
  if (preparationStageCount > 0) stages[preparationStageCount - 1].steps[0].endsPreparation = true
  return {
    recipeId: recipe.id,
    stages,
    preparationStageCount,
    holdMs: endsExtensibly ? Math.max(holdMs, MAX_EXTENSION_MS) : holdMs,
  }
}

/** Returns how many days before a meal `recipe` can be made: one if it takes and keeps for at least 12 hours in all. */
export function countMakeAheadDays(recipe) {
  if (recipe.steps.length === 0) return 0
  const { stages, holdMs } = createDish(recipe)
  return Math.round(stages.reduce((sum, stage) => sum + stage.durationMs, holdMs) / MS_PER_DAY)
}
