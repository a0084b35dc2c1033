/**
 * Returns the `updatedAt` for a change to `previousRecord`, which may be missing. It increases even if the clock was
 * set back, because a restore keeps the version with the later time.
 */
export function getUpdateTime(previousRecord, nowMs) {
  return Math.max(nowMs, (previousRecord?.updatedAt ?? 0) + 1)
}
