import { canShareOven, getOvenStartMs, PREHEAT_MS } from './oven'

const NIGHT_START_HOUR = 23
const NIGHT_END_HOUR = 7

/** Returns how much earlier `task` must start for its hands-on time to precede the night that it overlaps, or 0. */
export function getNightShiftMs({ startMs, handsOnEndMs }) {
  const date = new Date(handsOnEndMs - 1)
  if (date.getHours() < NIGHT_START_HOUR) date.setDate(date.getDate() - 1)
  const nightStartMs = date.setHours(NIGHT_START_HOUR, 0, 0, 0)
  const nightEndMs = date.setHours(24 + NIGHT_END_HOUR)
  return startMs < nightEndMs ? handsOnEndMs - nightStartMs : 0
}

const getOvenReservationMs = task => Math.min(task.startMs, getOvenStartMs(task) - PREHEAT_MS)

/** Returns how much earlier `task` must start to clear the first of `otherTasks` that it collides with, or 0. */
function getCollisionShiftMs(task, otherTasks) {
  for (const other of otherTasks) {
    if (task.startMs < other.handsOnEndMs && other.startMs < task.handsOnEndMs) return task.handsOnEndMs - other.startMs
    if (task.ovenCelsius === null || canShareOven(task, other)) continue
    const overlapMs = task.endMs - getOvenReservationMs(other)
    if (overlapMs > 0 && getOvenReservationMs(task) < other.endMs) return overlapMs
  }
  return 0
}

function scheduleStep(step, latestStartMs, { otherTasks, daytimeStepCount }) {
  const { recipeId, stepId, stepIndex, ovenCelsius, isConcurrent, isExtensible, endsPreparation } = step
  const task = {
    recipeId,
    stepId,
    stepIndex,
    ovenCelsius,
    isConcurrent,
    isExtensible,
    endsPreparation,
    startMs: latestStartMs,
  }
  // One attempt only, because the hands-on time of a step can exceed a whole day.
  let canAvoidNight = stepIndex < daytimeStepCount
  let shiftMs = 0
  do {
    task.startMs -= shiftMs
    task.handsOnEndMs = task.startMs + step.handsOnMs
    task.endMs = task.startMs + step.durationMs
    shiftMs = getCollisionShiftMs(task, otherTasks)
    if (shiftMs === 0 && canAvoidNight) {
      shiftMs = getNightShiftMs(task)
      canAvoidNight = false
    }
  } while (shiftMs > 0)
  return task
}

function scheduleStage({ steps }, deadlineMs, constraints) {
  const tasks = []
  for (let index = steps.length - 1; index >= 0; index--) {
    const step = steps[index]
    const blockingMs = index === 0 ? step.handsOnMs : step.durationMs
    const latestStartMs = Math.min(deadlineMs - step.durationMs, (tasks[0]?.startMs ?? deadlineMs) - blockingMs)
    tasks.unshift(scheduleStep(step, latestStartMs, constraints))
  }
  return tasks
}

/**
 * Schedules `stages` from last to first, each as late as possible. Where that leaves too long a pause, the following
 * stage is scheduled again with an earlier deadline. Returns null if the last would end more than `maxWaitMs` early.
 */
function scheduleBackwards(stages, constraints) {
  const { deadlineMs, maxWaitMs } = constraints
  const lastIndex = stages.length - 1
  const deadlines = stages.map(() => deadlineMs)
  const tasksByStage = []
  const getEndMs = index => tasksByStage[index][0].startMs + stages[index].durationMs

  let index = lastIndex
  while (index >= 0) {
    const nextStartMs = index === lastIndex ? deadlineMs : tasksByStage[index + 1][0].startMs
    tasksByStage[index] = scheduleStage(stages[index], Math.min(nextStartMs, deadlines[index]), constraints)
    const excessMs = nextStartMs - getEndMs(index) - (index === lastIndex ? maxWaitMs : stages[index].maxPauseMs)
    if (excessMs > 0 && index === lastIndex) return null
    if (excessMs > 0) deadlines[index + 1] = getEndMs(index + 1) - excessMs
    index += excessMs > 0 ? 1 : -1
  }
  return { tasks: tasksByStage.flat(), waitMs: deadlineMs - getEndMs(lastIndex) }
}

/**
 * Returns the latest `tasks` for `stages` that fit around `otherTasks`, and `waitMs` from their end to `deadlineMs`.
 * Work at night moves to the evening before, as far as that keeps `waitMs` within `holdMs`.
 */
export function scheduleStages(stages, { otherTasks, deadlineMs, holdMs }) {
  const schedule = scheduleBackwards(stages, { otherTasks, deadlineMs, daytimeStepCount: 0, maxWaitMs: Infinity })
  if (!schedule.tasks.some(getNightShiftMs)) return schedule

  const maxWaitMs = Math.max(holdMs, schedule.waitMs)
  const scheduleByDay = daytimeStepCount =>
    scheduleBackwards(stages, { otherTasks, deadlineMs, daytimeStepCount, maxWaitMs })
  const extensibleStepCounts = schedule.tasks.filter(task => task.isExtensible).map(task => task.stepIndex + 1)
  // First all steps avoid the night, then only those up to an extensible wait.
  for (const stepCount of [Infinity, ...extensibleStepCounts.reverse()]) {
    const daytimeSchedule = scheduleByDay(stepCount)
    if (daytimeSchedule) return daytimeSchedule
  }
  return schedule
}
