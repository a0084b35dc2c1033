const RECENT_END_MS = 3 * 60_000

/** Among the `timers` in one of `states`, returns the newest timer of `recipeId`, else the newest, else null. */
export function selectTargetTimer(timers, states, recipeId) {
  const candidates = timers.filter(timer => states.includes(timer.state))
  return candidates.findLast(timer => timer.recipeId === recipeId) ?? candidates.at(-1) ?? null
}

/** Returns the timer that ended last, unless that was so long ago that the user means another one. */
export function findRecentlyDoneTimer(doneTimers, nowMs) {
  const [latestTimer] = [...doneTimers].sort((first, second) => second.endsAt - first.endsAt)
  return latestTimer && nowMs - latestTimer.endsAt <= RECENT_END_MS ? latestTimer : null
}
