import { MS_PER_MINUTE } from '../records/calendarDates'

const MAX_INTERVAL_MS = 180 * MS_PER_MINUTE
const SHORTENED_INTERVAL_MS = 60 * MS_PER_MINUTE

/**
 * Maps each of `times` to a position from 0 to 1. A long interval between two of them, such as a night, is shortened so
 * that the work stays visible. `breakPositions` are the centers of those intervals.
 */
export function createTimeScale(times) {
  const sortedTimes = [...new Set(times)].sort((first, second) => first - second)
  const offsetsByTime = new Map()
  const breakOffsets = []
  let totalMs = 0
  sortedTimes.forEach((timeMs, index) => {
    const intervalMs = timeMs - (sortedTimes[index - 1] ?? timeMs)
    if (intervalMs > MAX_INTERVAL_MS) breakOffsets.push(totalMs + SHORTENED_INTERVAL_MS / 2)
    totalMs += intervalMs > MAX_INTERVAL_MS ? SHORTENED_INTERVAL_MS : intervalMs
    offsetsByTime.set(timeMs, totalMs)
  })
  return {
    sortedTimes,
    getPosition: timeMs => offsetsByTime.get(timeMs) / totalMs,
    breakPositions: breakOffsets.map(offsetMs => offsetMs / totalMs),
  }
}
