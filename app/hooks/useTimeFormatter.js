import { useTranslation } from 'react-i18next'

import { useAppStores } from '../context/AppContext'
import { formatTime } from '../i18n/calendarFormatters'

/** Inside an observer: returns `formatTime(timeMs, baseDate)` for the device's 12- or 24-hour clock. */
export function useTimeFormatter() {
  const { t } = useTranslation()
  const { uses24HourClock } = useAppStores().clock.calendar
  return (timeMs, baseDate) => formatTime(timeMs, { t, uses24HourClock, baseDate })
}
