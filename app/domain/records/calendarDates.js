export const MS_PER_MINUTE = 60_000

/** Returns the local time at `timeMs` as YYYY-MM-DDTHH:MM:SS. */
export function toLocalDateTime(timeMs) {
  return new Date(timeMs - new Date(timeMs).getTimezoneOffset() * MS_PER_MINUTE).toISOString().slice(0, 19)
}

/** Returns the local date at `timeMs` as YYYY-MM-DD, which no later change of time zone moves. */
export function toCalendarDate(timeMs) {
  return toLocalDateTime(timeMs).slice(0, 10)
}

/** Returns the Date of local noon on `calendarDate`. */
export function parseCalendarDate(calendarDate) {
  const [year, month, day] = calendarDate.split('-').map(Number)
  return new Date(year, month - 1, day, 12)
}
