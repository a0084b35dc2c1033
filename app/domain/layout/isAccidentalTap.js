const DOUBLE_TAP_INTERVAL_MS = 300
const DOUBLE_TAP_RADIUS = 20

/**
 * Returns whether `tap` is the second half of a double tap. A tap is `{ x, y, timeMs, repeatKey }`; two taps with the
 * same non-null `repeatKey` are a deliberate repeat.
 */
export function isAccidentalTap(tap, previousTap) {
  if (previousTap === null) return false

  const isSamePoint = Math.hypot(tap.x - previousTap.x, tap.y - previousTap.y) <= DOUBLE_TAP_RADIUS
  const isImmediate = Math.abs(tap.timeMs - previousTap.timeMs) <= DOUBLE_TAP_INTERVAL_MS
  const isRepeat = tap.repeatKey !== null && tap.repeatKey === previousTap.repeatKey
  return isSamePoint && isImmediate && !isRepeat
}
