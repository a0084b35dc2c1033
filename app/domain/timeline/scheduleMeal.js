import { MS_PER_MINUTE } from '../records/calendarDates'
import { moveElement } from '../records/recordLists'
import { createDish } from './createDish'
import { canShareOven } from './oven'
import { getNightShiftMs, scheduleStages } from './scheduleStages'

// Whoever serves at dawn or at midnight expects to cook in the hours before.
const EXPECTED_WORK_MS = 3 * 60 * MS_PER_MINUTE
// Hold times are estimates, so a smaller excess is not reported.
const HOLD_TOLERANCE_MS = 2 * MS_PER_MINUTE
// The cost of a schedule is its duration plus these penalties.
const CONFLICT_COST_MS = 240 * MS_PER_MINUTE
const EXCESS_WAIT_WEIGHT = 10
const FULL_HOLD_COST_MS = 30 * MS_PER_MINUTE
// A dish that keeps no longer than this competes for the last minutes before the meal.
const SHORT_HOLD_MS = 60 * MS_PER_MINUTE
// One that keeps this long is finished before those minutes.
const LONG_HOLD_MS = 240 * MS_PER_MINUTE
const MAKE_AHEAD_MS = 30 * MS_PER_MINUTE
const REORDERED_DISH_COUNT = 3
const SERVING_STAGE_COUNTS = [0, 1, 2]

/** The dishes that keep worst are scheduled first and so end last. The leading ones are tried in every order. */
function listDishOrders(dishes, reorderedCount = REORDERED_DISH_COUNT) {
  if (Math.min(dishes.length, reorderedCount) <= 1) return [dishes]
  return dishes.slice(0, reorderedCount).flatMap((_, index) => {
    const [firstDish, ...otherDishes] = moveElement(dishes, index, 0)
    return listDishOrders(otherDishes, reorderedCount - 1).map(order => [firstDish, ...order])
  })
}

function findNightTask(tasks, serveAtMs) {
  return tasks.find(task => task.startMs < serveAtMs - EXPECTED_WORK_MS && getNightShiftMs(task) > 0)
}

function getDishCost({ dish, tasks, waitMs }, serveAtMs) {
  const nightCost = findNightTask(tasks, serveAtMs) ? CONFLICT_COST_MS : 0
  const excessMs = waitMs - dish.holdMs
  if (excessMs <= 0) return nightCost + (waitMs && (FULL_HOLD_COST_MS * waitMs) / dish.holdMs)
  const conflictCost = excessMs > HOLD_TOLERANCE_MS ? CONFLICT_COST_MS : 0
  return nightCost + conflictCost + FULL_HOLD_COST_MS + EXCESS_WAIT_WEIGHT * excessMs
}

/**
 * Schedules `shortHoldDishes` in three passes: their last `servingStageCount` stages, their cooking, and their
 * preparation. `otherDishes` then fill the time that is left. Returns null if a dish would pause too long before serving.
 */
function scheduleInOrder(shortHoldDishes, { otherDishes, servingStageCount, serveAtMs }) {
  const tasks = []
  const schedulesByDish = new Map()

  // Returns whether the pause after the added stages is within their limit.
  function prependStages(dish, startIndex, endIndex, readyAtMs = serveAtMs) {
    const stages = dish.stages.slice(startIndex, endIndex)
    if (stages.length === 0) return true
    const later = schedulesByDish.get(dish)
    const deadlineMs = later?.tasks[0].startMs ?? readyAtMs
    const holdMs = later ? stages.at(-1).maxPauseMs : dish.holdMs - (serveAtMs - readyAtMs)
    const added = scheduleStages(stages, { otherTasks: tasks, deadlineMs, holdMs })
    const waitMs = later?.waitMs ?? added.waitMs + serveAtMs - readyAtMs
    tasks.push(...added.tasks)
    schedulesByDish.set(dish, { dish, tasks: added.tasks.concat(later?.tasks ?? []), waitMs })
    return !later || added.waitMs <= holdMs
  }

  const getServingIndex = dish => Math.max(dish.preparationStageCount, dish.stages.length - servingStageCount)
  for (const dish of shortHoldDishes) prependStages(dish, getServingIndex(dish))
  for (const dish of shortHoldDishes) {
    if (!prependStages(dish, dish.preparationStageCount, getServingIndex(dish))) return null
  }
  for (const dish of shortHoldDishes) prependStages(dish, 0, dish.preparationStageCount)
  for (const dish of otherDishes) {
    const isMadeAhead = tasks.length > 0 && dish.holdMs >= LONG_HOLD_MS
    prependStages(dish, 0, Infinity, isMadeAhead ? serveAtMs - MAKE_AHEAD_MS : serveAtMs)
  }

  const dishSchedules = [...schedulesByDish.values()]
  const durationMs = tasks.reduce((maxMs, task) => Math.max(maxMs, serveAtMs - task.startMs), 0)
  const cost = dishSchedules.reduce((sum, schedule) => sum + getDishCost(schedule, serveAtMs), durationMs)
  return { tasks, dishSchedules, cost }
}

/** The cause is the oven if a second one would shorten the wait, and otherwise the work on another dish. */
function findWaitCause({ dish, tasks, waitMs }, mealTasks, serveAtMs) {
  const otherTasks = mealTasks.filter(task => task.recipeId !== dish.recipeId)
  const ovenlessTasks = otherTasks.map(task => ({ ...task, ovenCelsius: null }))
  const stages = dish.stages.slice(dish.preparationStageCount)
  if (scheduleStages(stages, { otherTasks: ovenlessTasks, deadlineMs: serveAtMs, holdMs: 0 }).waitMs < waitMs) {
    for (const task of [...tasks].reverse()) {
      const other = otherTasks.find(each => each.startMs >= task.endMs && !canShareOven(task, each))
      if (!other) continue
      return { type: other.ovenCelsius > task.ovenCelsius ? 'hotterOven' : 'coolerOven', otherRecipeId: other.recipeId }
    }
  }
  const other = otherTasks.find(task => task.handsOnEndMs > tasks.at(-1).handsOnEndMs) ?? otherTasks.at(-1)
  return { type: 'busyCook', otherRecipeId: other.recipeId }
}

function listConflicts(schedule, mealTasks, serveAtMs) {
  const { dish, tasks, waitMs } = schedule
  const { recipeId } = dish
  const nightTask = findNightTask(tasks, serveAtMs)
  return [
    waitMs > dish.holdMs + HOLD_TOLERANCE_MS && { ...findWaitCause(schedule, mealTasks, serveAtMs), recipeId, waitMs },
    nightTask && { type: 'nightWork', recipeId, startMs: nightTask.startMs },
  ].filter(Boolean)
}

export const compareTasks = (first, second) =>
  first.startMs - second.startMs || first.handsOnEndMs - second.handsOnEndMs || first.stepIndex - second.stepIndex

/**
 * Schedules the steps of `recipes` backwards from `serveAtMs`, for one cook and one oven. Returns `tasks` by start
 * time, and `conflicts`: a dish that is ready `waitMs` early although it does not keep, or that needs work at night.
 */
export function scheduleMeal({ recipes, serveAtMs }) {
  const dishes = recipes
    .filter(recipe => recipe.steps.length > 0)
    .map(createDish)
    .sort((first, second) => first.holdMs - second.holdMs)
  const shortHoldDishes = dishes.filter(dish => dish.holdMs <= SHORT_HOLD_MS)
  const otherDishes = dishes.slice(shortHoldDishes.length)
  const { tasks, dishSchedules } = listDishOrders(shortHoldDishes)
    .flatMap(order =>
      SERVING_STAGE_COUNTS.map(servingStageCount =>
        scheduleInOrder(order, { otherDishes, servingStageCount, serveAtMs }),
      ),
    )
    .filter(Boolean)
    .reduce((best, candidate) => (candidate.cost < best.cost ? candidate : best))

  tasks.sort(compareTasks)
  return { tasks, conflicts: dishSchedules.flatMap(schedule => listConflicts(schedule, tasks, serveAtMs)) }
}
