import { countDaysBetween, DAYS_PER_WEEK, getDayPeriod } from '../domain/plan/calendar'
import { parseCalendarDate, toCalendarDate } from '../domain/records/calendarDates'
import { formatDate } from './formatters'

export function formatWeekday(calendarDate, t) {
  return t(`dates.weekdays.${parseCalendarDate(calendarDate).getDay()}`)
}

export function formatShortWeekday(calendarDate, t) {
  return t(`dates.shortWeekdays.${parseCalendarDate(calendarDate).getDay()}`)
}

export function formatDay(calendarDate, t) {
  return t('dates.weekdayAndDate', { weekday: formatWeekday(calendarDate, t), date: formatDate(calendarDate, t) })
}

export function formatDateRange(firstDate, lastDate, t) {
  const [first, last] = [firstDate, lastDate].map(parseCalendarDate)
  if (first.getMonth() !== last.getMonth()) return `${formatDate(firstDate, t)} – ${formatDate(lastDate, t)}`
  return t('dates.rangeInMonth', { day: first.getDate(), date: formatDate(lastDate, t) })
}

/** Says when to start a dish for `mealDate`. Before `today`, or a week or more ahead, a weekday would be ambiguous. */
export function formatStartHint(startMs, { mealDate, today, t }) {
  const { date, period } = getDayPeriod(startMs)
  if (toCalendarDate(startMs) < today) return t('plan.startWasDue', { date: formatDate(date, t) })
  if (countDaysBetween(date, mealDate) >= DAYS_PER_WEEK) return t('plan.startOnDate', { date: formatDate(date, t) })
  return t(`plan.startOn.${period}`, { weekday: formatWeekday(date, t) })
}

/** With `baseDate`, a time on another date is preceded by its weekday, or replaced by that date if it is distant. */
export function formatTime(timeMs, { t, uses24HourClock, baseDate }) {
  const date = new Date(timeMs)
  const [hour, minute] = [date.getHours(), date.getMinutes()].map(value => String(value).padStart(2, '0'))
  const time = uses24HourClock
    ? `${hour}:${minute}`
    : t(hour < 12 ? 'dates.am' : 'dates.pm', { time: `${hour % 12 || 12}:${minute}` })
  const calendarDate = toCalendarDate(timeMs)
  if (!baseDate || baseDate === calendarDate) return time
  const isWithinWeek = Math.abs(countDaysBetween(baseDate, calendarDate)) < DAYS_PER_WEEK
  return isWithinWeek ? `${formatShortWeekday(calendarDate, t)} ${time}` : formatDate(calendarDate, t)
}
