import { parseCalendarDate, toCalendarDate } from '../records/calendarDates'
import { addDays, DAYS_PER_WEEK, getWeekStart, listWeekDates } from './calendar'

const WEEK_COUNT = 6

/**
 * Lays out the month that is `monthOffset` months after that of `calendarDate`. `firstWeekday` is 0 for Sunday.
 * `weeks` always has six rows, so that every month has the same height, with null for the days of other months.
 */
export function getMonthGrid(calendarDate, monthOffset, firstWeekday) {
  const firstDay = parseCalendarDate(calendarDate)
  firstDay.setMonth(firstDay.getMonth() + monthOffset, 1)
  const [year, month] = [firstDay.getFullYear(), firstDay.getMonth()]
  const gridStart = getWeekStart(toCalendarDate(firstDay.getTime()), firstWeekday)
  const hideOtherMonths = date => (parseCalendarDate(date).getMonth() === month ? date : null)

  const weekdays = listWeekDates(gridStart).map(date => parseCalendarDate(date).getDay())
  const weeks = Array.from({ length: WEEK_COUNT }, (_, weekIndex) =>
    listWeekDates(addDays(gridStart, weekIndex * DAYS_PER_WEEK)).map(hideOtherMonths),
  )
  return { year, month, weekdays, weeks }
}
