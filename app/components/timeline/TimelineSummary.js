import { observer } from 'mobx-react-lite'
import { useTranslation } from 'react-i18next'

import { toCalendarDate } from '../../domain/records/calendarDates'
import { preventBreakAfterNumbers } from '../../domain/text/preventBreakAfterNumbers'
import { sumHandsOnMs } from '../../domain/timeline/timelineEvents'
import { useTimeFormatter } from '../../hooks/useTimeFormatter'
import { formatDay } from '../../i18n/calendarFormatters'
import { formatDuration } from '../../i18n/formatters'
import AppText from '../core/AppText'
import Notice from '../core/Notice'

/** When to start, or that it is too late for that, or how the cooking is going. */
function TimelineSummary({ meal }) {
  const { t } = useTranslation()
  const formatTime = useTimeFormatter()
  const formatOtherDay = timeMs => toCalendarDate(timeMs) !== meal.date && formatDay(toCalendarDate(timeMs), t)

  const isUnderWayOnTime = meal.delayMs === 0 && meal.tasks.some(task => task.isDone)
  if (meal.isCooking || isUnderWayOnTime) {
    const values = { time: formatTime(meal.readyAtMs, meal.date), duration: formatDuration(meal.delayMs / 1000, t) }
    return (
      <AppText>{preventBreakAfterNumbers(t(meal.delayMs > 0 ? 'timeline.behind' : 'timeline.onTime', values))}</AppText>
    )
  }

  if (meal.delayMs > 0) {
    const { earliestServeAtMs } = meal
    const day = formatOtherDay(earliestServeAtMs)
    const values = { day, time: formatTime(meal.serveAtMs), earliestTime: formatTime(earliestServeAtMs) }
    return (
      <Notice
        icon='clock-alert-outline'
        text={t(day ? 'timeline.tooLateForDay' : 'timeline.tooLate', values)}
        actionLabel={t('timeline.serveAt', { time: formatTime(earliestServeAtMs, meal.date) })}
        onAction={() => meal.setServeTime(earliestServeAtMs)}
      />
    )
  }

  const [{ startMs }] = meal.events
  const day = formatOtherDay(startMs)
  const start = t(day ? 'timeline.startOnDay' : 'timeline.start', { day, time: formatTime(startMs) })
  const handsOn = t('timeline.handsOn', { duration: formatDuration(sumHandsOnMs(meal.tasks) / 1000, t) })
  return <AppText>{preventBreakAfterNumbers(`${start} ${handsOn}`)}</AppText>
}

export default observer(TimelineSummary)
