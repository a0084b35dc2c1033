import { MS_PER_MINUTE } from '../records/calendarDates'

const MAX_SHARED_DIFFERENCE_CELSIUS = 10
// The oven stays on through a shorter interval between two uses.
const MAX_IDLE_MS = 30 * MS_PER_MINUTE

export const PREHEAT_MS = 15 * MS_PER_MINUTE

/** An `ovenCelsius` of null needs no oven. */
export function canShareOven(first, second) {
  if (first.ovenCelsius === null || second.ovenCelsius === null) return true
  return Math.abs(first.ovenCelsius - second.ovenCelsius) <= MAX_SHARED_DIFFERENCE_CELSIUS
}

/** The food enters the oven after the hands-on time, unless the cook attends it throughout. */
export function getOvenStartMs({ startMs, handsOnEndMs, endMs }) {
  return endMs > handsOnEndMs ? handsOnEndMs : startMs
}

/**
 * Returns the oven's intervals at one temperature as [{ recipeId, stepId, ovenCelsius, preheatMs, startMs, endMs,
 * isAdjustment }]. The ids are those of the first task in it. `isAdjustment` is true if the oven is already on.
 */
export function listOvenIntervals(tasks) {
  const uses = tasks
    .filter(task => task.ovenCelsius !== null)
    .map(task => ({ ...task, startMs: getOvenStartMs(task) }))
    .sort((first, second) => first.startMs - second.startMs)

  const intervals = []
  for (const use of uses) {
    const { recipeId, stepId, ovenCelsius, startMs, endMs } = use
    const previous = intervals.at(-1)
    const isAdjustment = previous !== undefined && startMs - previous.endMs <= MAX_IDLE_MS
    const isShared = isAdjustment && startMs < previous.endMs && canShareOven(previous, use)
    if (isShared || (isAdjustment && previous.ovenCelsius === ovenCelsius)) {
      previous.endMs = Math.max(previous.endMs, endMs)
    } else {
      const preheatMs = Math.min(startMs, Math.max(startMs - PREHEAT_MS, previous?.endMs ?? -Infinity))
      intervals.push({ recipeId, stepId, ovenCelsius, preheatMs, startMs, endMs, isAdjustment })
    }
  }
  return intervals
}
