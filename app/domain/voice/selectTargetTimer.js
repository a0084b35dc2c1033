/** Among the `timers` in one of `states`, returns the newest timer of `recipeId`, else the newest, else null. */
export function selectTargetTimer(timers, states, recipeId) {
  const candidates = timers.filter(timer => states.includes(timer.state))
  return candidates.findLast(timer => timer.recipeId === recipeId) ?? candidates.at(-1) ?? null
}
