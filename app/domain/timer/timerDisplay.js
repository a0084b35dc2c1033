import { getRemainingSeconds } from './timerState'

const STATE_PRIORITIES = { done: 0, running: 1, paused: 2 }

/** Returns the seconds left, or for a done timer the seconds since it ended. */
export function getDisplaySeconds(timer, nowMs) {
  if (timer.state !== 'done') return getRemainingSeconds(timer, nowMs)
  return Math.max(0, Math.floor((nowMs - timer.endsAt) / 1000))
}

/**
 * Returns the milliseconds until the next tick, or null if no timer is counting. All timers tick together, once a
 * second, in phase with the one that ends next, so that it ends on time.
 */
export function getNextTickDelay(timers, nowMs) {
  const remainingDurations = timers.filter(timer => timer.endsAt !== null).map(timer => timer.endsAt - nowMs)
  if (remainingDurations.length === 0) return null
  remainingDurations.sort((first, second) => first - second)
  const remainingMs = remainingDurations.find(durationMs => durationMs > 0) ?? remainingDurations.at(-1)
  return ((remainingMs % 1000) + 1000) % 1000 || 1000
}

export function getProgress(timer, displaySeconds) {
  return timer.state === 'done' ? 1 : 1 - displaySeconds / timer.durationSec
}

export function sortByUrgency(timers) {
  return [...timers].sort(
    (first, second) =>
      STATE_PRIORITIES[first.state] - STATE_PRIORITIES[second.state] ||
      (first.endsAt ?? first.remainingSec) - (second.endsAt ?? second.remainingSec),
  )
}

export function splitSeconds(totalSeconds) {
  return {
    hours: Math.floor(totalSeconds / 3600),
    minutes: Math.floor(totalSeconds / 60) % 60,
    seconds: totalSeconds % 60,
  }
}

export function formatCountdown(totalSeconds) {
  const { hours, minutes, seconds } = splitSeconds(totalSeconds)
  const minutesAndSeconds = [minutes, seconds].map(value => String(value).padStart(2, '0')).join(':')
  return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds
}

/**
 * Returns the number of characters to reserve for the countdown of `timer`. A done timer adds a plus sign, and its
 * `displaySeconds` can exceed its duration.
 */
export function getCountdownLength({ durationSec, state }, displaySeconds = 0) {
  const template = splitSeconds(durationSec).hours > 0 ? '00:00:00' : '00:00'
  return Math.max(template.length, formatCountdown(displaySeconds).length) + (state === 'done' ? 1 : 0)
}
