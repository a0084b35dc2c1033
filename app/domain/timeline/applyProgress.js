import { canShareOven, getOvenStartMs, PREHEAT_MS } from './oven'
import { compareTasks } from './scheduleMeal'

const getLatest = (tasks, field) => tasks.reduce((latestMs, task) => Math.max(latestMs, task[field]), -Infinity)

function moveTask(task, startMs) {
  const offsetMs = startMs - task.startMs
  return { ...task, startMs, handsOnEndMs: task.handsOnEndMs + offsetMs, endMs: task.endMs + offsetMs }
}

const listEarlierSteps = (task, tasks) =>
  tasks.filter(other => other.recipeId === task.recipeId && other.stepIndex < task.stepIndex)

function getDishReadyMs(task, tasks) {
  const earlierTasks = listEarlierSteps(task, tasks)
  if (!task.isConcurrent) return getLatest(earlierTasks, 'endMs')
  const previousTask = earlierTasks.at(-1)
  return previousTask.isConcurrent ? previousTask.endMs : previousTask.handsOnEndMs
}

/** The hands-on work of a step is done once the cook has left the step, or has started a timer for its wait. */
function isHandsOnDone(task, { stepIndex, stepTimes }) {
  const isTimedWait = task.endMs > task.handsOnEndMs && stepTimes[task.stepId]?.timedEndMs !== undefined
  return task.stepIndex < stepIndex || (task.stepIndex === stepIndex && isTimedWait)
}

/** Returns `task`, which was expected at its own times, at those that the cook's actions imply. */
function resolveDoneTask(task, { exitMs, timedEndMs }, { isWaitOver, nowMs }) {
  const unattendedMs = task.endMs - task.handsOnEndMs
  // A cook who leaves a step early in its wait has only started the wait.
  const isWaiting = !isWaitOver && exitMs < task.handsOnEndMs + unattendedMs / 2
  const endMs = unattendedMs > 0 ? (timedEndMs ?? exitMs + (isWaiting ? unattendedMs : 0)) : exitMs
  const handsOnEndMs = Math.min(nowMs, endMs - unattendedMs)
  const startMs = handsOnEndMs - (task.handsOnEndMs - task.startMs)
  return { ...task, startMs, handsOnEndMs, endMs: isWaitOver ? Math.min(endMs, nowMs) : endMs, isDone: true }
}

function resolveDoneTasks(tasks, progressByRecipeId, nowMs) {
  const doneTasks = []
  for (const task of tasks) {
    const { stepTimes, startedAtMs } = progressByRecipeId.get(task.recipeId)
    const times = stepTimes[task.stepId]
    const isFollowed = tasks.some(
      other => other.recipeId === task.recipeId && other.stepIndex > task.stepIndex && !other.isConcurrent,
    )
    const expectedTask = moveTask(task, Math.max(task.startMs, startedAtMs, getDishReadyMs(task, doneTasks)))
    const context = { isWaitOver: isFollowed || !times, nowMs }
    doneTasks.push(resolveDoneTask(expectedTask, { exitMs: startedAtMs, ...times }, context))
  }
  return doneTasks
}

/** Delays each of `openTasks`, in order, until its dish, the cook and the oven are ready for it. */
function delayOpenTasks(openTasks, { doneTasks, progressByRecipeId, nowMs }) {
  const tasks = [...doneTasks]
  for (const task of openTasks) {
    const { stepIndex, startedAtMs } = progressByRecipeId.get(task.recipeId)
    const blockingTasks =
      task.ovenCelsius === null
        ? []
        : tasks.filter(other => other.recipeId !== task.recipeId && !canShareOven(task, other))
    const ovenFreeMs = Math.max(startedAtMs, getLatest(blockingTasks, 'endMs'))
    const preheatMs = task.ovenCelsius === null ? 0 : Math.max(0, task.startMs + PREHEAT_MS - getOvenStartMs(task))
    // The step on screen may be under way, but its hands-on time has not ended.
    const elapsedMs = task.stepIndex === stepIndex ? task.handsOnEndMs - task.startMs : 0
    const readyTimes = [getDishReadyMs(task, tasks), getLatest(tasks, 'handsOnEndMs'), ovenFreeMs + preheatMs]
    tasks.push(moveTask(task, Math.max(task.startMs, nowMs - elapsedMs, ...readyTimes)))
  }
  return tasks.slice(doneTasks.length)
}

/**
 * Returns the scheduled `tasks` at the times that the cooking so far implies, and `readyAtMs` for the meal.
 * `progressByRecipeId` has `{ stepIndex, startedAtMs, stepTimes }` for each dish that is not finished.
 */
export function applyProgress({ tasks, serveAtMs }, { progressByRecipeId, nowMs }) {
  const remainingTasks = tasks.filter(task => progressByRecipeId.has(task.recipeId))
  const isDone = task => isHandsOnDone(task, progressByRecipeId.get(task.recipeId))
  const doneTasks = resolveDoneTasks(remainingTasks.filter(isDone), progressByRecipeId, nowMs)
  const plannedTasks = remainingTasks.filter(task => !isDone(task))
  const context = { doneTasks, progressByRecipeId, nowMs }
  const getReadyAtMs = openTasks => Math.max(serveAtMs, getLatest([...doneTasks, ...openTasks], 'endMs'))

  const earliestTasks = delayOpenTasks(plannedTasks, context)
  const delayMs = getReadyAtMs(earliestTasks) - serveAtMs
  // A dish that is unstarted, only prepared or in an extensible wait takes on the delay, so as not to be ready early.
  const canDelay = task => {
    const lastDoneTask = listEarlierSteps(task, doneTasks).findLast(other => !other.isConcurrent)
    return !lastDoneTask || lastDoneTask.endsPreparation || lastDoneTask.isExtensible
  }
  const alignedTasks = earliestTasks.map((task, index) =>
    canDelay(task) ? moveTask(task, Math.max(task.startMs, plannedTasks[index].startMs + delayMs)) : task,
  )
  const delayedTasks = delayMs > 0 ? delayOpenTasks(alignedTasks, context) : earliestTasks
  return { tasks: [...doneTasks, ...delayedTasks].sort(compareTasks), readyAtMs: getReadyAtMs(delayedTasks) }
}
