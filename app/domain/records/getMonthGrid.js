import { parseCalendarDate, toCalendarDate } from './calendarDates'

const WEEKDAY_OFFSETS = [0, 1, 2, 3, 4, 5, 6]
const WEEK_INDEXES = [0, 1, 2, 3, 4, 5]

/**
 * Lays out the month that is `monthOffset` months after that of `calendarDate`. `firstWeekday` is 0 for Sunday.
 * `weeks` always has six rows, so that every month has the same height, with null for the days of other months.
 */
export function getMonthGrid(calendarDate, monthOffset, firstWeekday) {
  const firstDay = parseCalendarDate(calendarDate)
  firstDay.setMonth(firstDay.getMonth() + monthOffset, 1)
  const [year, month] = [firstDay.getFullYear(), firstDay.getMonth()]
  const weekdays = WEEKDAY_OFFSETS.map(offset => (firstWeekday + offset) % WEEKDAY_OFFSETS.length)

  function getCellDate(cellIndex) {
    const date = new Date(year, month, 1 + cellIndex - weekdays.indexOf(firstDay.getDay()), 12)
    return date.getMonth() === month ? toCalendarDate(date.getTime()) : null
  }

  const weeks = WEEK_INDEXES.map(index => WEEKDAY_OFFSETS.map(offset => getCellDate(index * weekdays.length + offset)))
  return { year, month, weekdays, weeks }
}
