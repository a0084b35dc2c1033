const ROUNDING_MINUTES = 5

/** Returns null unless every step has a timing. The sum is an estimate, so it is rounded. */
export function getHandsOnMinutes({ steps, totalMinutes }) {
  if (steps.length === 0 || !steps.every(step => step.timing)) return null
  const minutes = steps.reduce((sum, step) => sum + step.timing.handsOnMinutes, 0)
  const roundedMinutes = Math.max(1, Math.round(minutes / ROUNDING_MINUTES)) * ROUNDING_MINUTES
  return Math.min(roundedMinutes, totalMinutes || Infinity)
}
