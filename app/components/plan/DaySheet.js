import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useAppStores } from '../../context/AppContext'
import { addDays, countDaysBetween, DAYS_PER_WEEK, listWeekDates } from '../../domain/plan/calendar'
import { formatDateRange, formatDay, formatWeekday } from '../../i18n/calendarFormatters'
import { RADIUS } from '../../style/tokens'
import AppText from '../core/AppText'
import Sheet from '../core/Sheet'
import Touchable from '../core/Touchable'
import DateBadge from './DateBadge'
import WeekStepper from './WeekStepper'

const RELATIVE_DAY_KEYS = ['dates.today', 'dates.tomorrow']

/** Seven days at a time from today on, with what is planned on them. `currentDate` is that of an entry being moved. */
function DaySheet({ title, currentDate, onSelect, onDismiss }) {
  const { t } = useTranslation()
  const { clock, plan } = useAppStores()
  const { today } = clock
  const initialOffset = Math.max(0, Math.floor(countDaysBetween(today, currentDate ?? today) / DAYS_PER_WEEK))
  const [weekOffset, setWeekOffset] = useState(initialOffset)
  const dates = listWeekDates(addDays(today, weekOffset * DAYS_PER_WEEK))

  function renderDay(date) {
    const relativeDayKey = RELATIVE_DAY_KEYS[countDaysBetween(today, date)]
    const plannedTitles = plan.getEntries(date).map(plan.getEntryTitle).join(', ')
    return (
      <Touchable
        key={date}
        fill='surface'
        aria-label={formatDay(date, t)}
        accessibilityHint={plannedTitles}
        disabled={date === currentDate}
        onPress={() => {
          onDismiss()
          onSelect(date)
        }}
        style={styles.day}
      >
        <DateBadge date={date} isToday={date === today} />
        <View style={styles.texts}>
          <AppText>{relativeDayKey ? t(relativeDayKey) : formatWeekday(date, t)}</AppText>
          {plannedTitles !== '' && (
            <AppText variant='caption' tone='secondaryText'>
              {plannedTitles}
            </AppText>
          )}
        </View>
      </Touchable>
    )
  }

  return (
    <Sheet title={title} onDismiss={onDismiss}>
      <View style={styles.days}>
        <WeekStepper offset={weekOffset} minOffset={0} onChange={setWeekOffset}>
          <AppText variant='label' tone='secondaryText'>
            {formatDateRange(dates[0], dates.at(-1), t)}
          </AppText>
        </WeekStepper>
        {dates.map(renderDay)}
      </View>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  days: { gap: 6 },
  day: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: 2, borderRadius: RADIUS + 2 },
  texts: { flex: 1, paddingVertical: 4, paddingRight: 8 },
})

export default observer(DaySheet)
