import { MS_PER_MINUTE } from '../records/calendarDates'
import { groupByKey } from '../records/groupByKey'
import { listOvenIntervals } from './oven'

// Nothing tells the app that the oven is on, so preheating stays due for this long.
const PREHEAT_DUE_MS = 3 * MS_PER_MINUTE
const MIN_BREAK_MS = 5 * MS_PER_MINUTE

/**
 * Returns what to do when, as `{ key, type, recipeId, startMs, isDone }`. Type 'step' adds the fields of its task, and
 * 'preheat' those of its oven interval. A task without a duration has no event.
 */
export function listEvents(tasks, nowMs) {
  const preheatEvents = listOvenIntervals(tasks).map(interval => ({
    ...interval,
    key: `preheat:${interval.stepId}`,
    type: 'preheat',
    startMs: interval.preheatMs,
    isDone: interval.preheatMs + PREHEAT_DUE_MS <= nowMs,
  }))
  const stepEvents = tasks
    .filter(task => task.endMs > task.startMs)
    .map(task => ({
      ...task,
      key: `step:${task.stepId}`,
      type: 'step',
      isDone: Boolean(task.isDone),
    }))
  return [...preheatEvents, ...stepEvents].sort((first, second) => first.startMs - second.startMs)
}

/** Returns the first open event, other than the step with `visibleStepId` if the cook should be at that already. */
export function findDueEvent(events, { visibleStepId, nowMs }) {
  const isUnderWay = event => event.type === 'step' && event.stepId === visibleStepId && event.startMs <= nowMs
  return events.find(event => !event.isDone && !isUnderWay(event)) ?? null
}

/** Returns the coming events in groups of equal time. A step that directly continues its dish needs no reminder. */
export function groupReminderEvents(events, nowMs) {
  const stepEvents = events.filter(event => event.type === 'step')
  function isContinuation(event) {
    const previous = stepEvents[stepEvents.indexOf(event) - 1]
    return previous?.recipeId === event.recipeId && event.startMs - previous.handsOnEndMs < MIN_BREAK_MS
  }

  const comingEvents = events.filter(event => !event.isDone && event.startMs >= nowMs && !isContinuation(event))
  return [...groupByKey(comingEvents, event => event.startMs).values()]
}

export const sumHandsOnMs = tasks => tasks.reduce((sum, task) => sum + task.handsOnEndMs - task.startMs, 0)
