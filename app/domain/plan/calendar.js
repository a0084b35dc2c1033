import { MS_PER_MINUTE, parseCalendarDate, toCalendarDate } from '../records/calendarDates'

export const DAYS_PER_WEEK = 7
const MINUTES_PER_DAY = 24 * 60
const PERIOD_START_HOURS = { morning: 4, midday: 11, afternoon: 15, evening: 17 }

export function addDays(calendarDate, dayCount) {
  const date = parseCalendarDate(calendarDate)
  return toCalendarDate(date.setDate(date.getDate() + dayCount))
}

/** The result is rounded because a day with a change of daylight saving time does not have 24 hours. */
export function countDaysBetween(firstDate, secondDate) {
  return Math.round((parseCalendarDate(secondDate) - parseCalendarDate(firstDate)) / MS_PER_MINUTE / MINUTES_PER_DAY)
}

/** `firstWeekday` is 0 for Sunday. */
export function getWeekStart(calendarDate, firstWeekday) {
  const dayIndex = (parseCalendarDate(calendarDate).getDay() - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK
  return addDays(calendarDate, -dayIndex)
}

export function listWeekDates(firstDate) {
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => addDays(firstDate, index))
}

/** Returns the time at which local clocks show `clockMinute` on `calendarDate`. From 1440 on, that is a later day. */
export function toTimeMs(calendarDate, clockMinute) {
  return parseCalendarDate(calendarDate).setHours(0, clockMinute)
}

/** The inverse of toTimeMs. */
export function toClockMinute(calendarDate, timeMs) {
  const date = new Date(timeMs)
  return (
    countDaysBetween(calendarDate, toCalendarDate(timeMs)) * MINUTES_PER_DAY + date.getHours() * 60 + date.getMinutes()
  )
}

/** Returns `{ date, period }` as people say it: the hours after midnight are the evening of the date before. */
export function getDayPeriod(timeMs) {
  const date = toCalendarDate(timeMs)
  const hour = new Date(timeMs).getHours()
  const period = Object.keys(PERIOD_START_HOURS).findLast(name => PERIOD_START_HOURS[name] <= hour)
  return period ? { date, period } : { date: addDays(date, -1), period: 'evening' }
}

export const floorToMinute = timeMs => timeMs - (timeMs % MS_PER_MINUTE)
