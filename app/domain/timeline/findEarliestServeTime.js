import { MS_PER_MINUTE } from '../records/calendarDates'
import { applyProgress } from './applyProgress'
import { scheduleMeal } from './scheduleMeal'

const ROUNDING_MS = 5 * MS_PER_MINUTE
const MAX_ITERATION_COUNT = 4

/**
 * Returns the first round time after `readyAtMs` at which `recipes` can be served. Another time can give another
 * schedule, because of the night, so it is checked again. `progress` is the second parameter of applyProgress.
 */
export function findEarliestServeTime({ recipes, readyAtMs }, progress, iterationCount = MAX_ITERATION_COUNT) {
  const serveAtMs = Math.ceil((readyAtMs + MS_PER_MINUTE) / ROUNDING_MS) * ROUNDING_MS
  const timeline = applyProgress({ ...scheduleMeal({ recipes, serveAtMs }), serveAtMs }, progress)
  if (timeline.readyAtMs <= serveAtMs || iterationCount === 1) return serveAtMs
  return findEarliestServeTime({ recipes, readyAtMs: timeline.readyAtMs }, progress, iterationCount - 1)
}
