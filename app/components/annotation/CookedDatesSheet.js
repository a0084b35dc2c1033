import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'

import { useAppStores } from '../../context/AppContext'
import { parseCalendarDate, toCalendarDate } from '../../domain/records/calendarDates'
import { getMonthGrid } from '../../domain/plan/getMonthGrid'
import { formatDate } from '../../i18n/formatters'
import { MIN_TARGET_SIZE } from '../../style/tokens'
import AppText from '../core/AppText'
import Chip from '../core/Chip'
import IconButton from '../core/IconButton'
import SectionHeading from '../core/SectionHeading'
import Sheet from '../core/Sheet'
import Touchable from '../core/Touchable'

const MAX_CELL_FONT_SCALE = 1.4

function DayCell({ date, isCooked, disabled, onToggle }) {
  const { t } = useTranslation()
  return (
    <Touchable
      role='checkbox'
      aria-label={formatDate(date, t)}
      aria-checked={isCooked}
      disabled={disabled}
      fill={isCooked ? 'accentFill' : null}
      onPress={() => onToggle(date)}
      style={styles.cell}
    >
      <AppText
        variant={isCooked ? 'bodyBold' : 'body'}
        tone={isCooked ? 'onAccent' : 'text'}
        maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
      >
        {parseCalendarDate(date).getDate()}
      </AppText>
    </Touchable>
  )
}

function MonthCalendar({ cookedDates, onToggle }) {
  const { t } = useTranslation()
  const { device } = useAppStores().services
  const [today] = useState(() => toCalendarDate(Date.now()))
  const [monthOffset, setMonthOffset] = useState(0)
  const { year, month, weekdays, weeks } = getMonthGrid(today, monthOffset, device.getCalendar().firstWeekday)
  const getStepProps = step => ({ isRepeatable: true, onPress: () => setMonthOffset(monthOffset + step) })

  function renderDay(date, index) {
    if (date === null) return <View key={index} style={styles.cell} />
    const isCooked = cookedDates.includes(date)
    return (
      <DayCell key={date} date={date} isCooked={isCooked} disabled={date > today && !isCooked} onToggle={onToggle} />
    )
  }

  return (
    <View>
      <SectionHeading variant='bodyBold' title={`${t(`dates.months.${month}`)} ${year}`}>
        <IconButton icon='chevron-left' label={t('history.previousMonth')} {...getStepProps(-1)} />
        <IconButton
          icon='chevron-right'
          label={t('history.nextMonth')}
          disabled={monthOffset === 0}
          {...getStepProps(1)}
        />
      </SectionHeading>
      <View aria-hidden style={styles.week}>
        {weekdays.map(weekday => (
          <View key={weekday} style={styles.cell}>
            <AppText variant='caption' tone='secondaryText' maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}>
              {t(`dates.shortWeekdays.${weekday}`)}
            </AppText>
          </View>
        ))}
      </View>
      {weeks.map((dates, weekIndex) => (
        <View key={weekIndex} style={[styles.week, styles.days]}>
          {dates.map(renderDay)}
        </View>
      ))}
    </View>
  )
}

function CookedDatesSheet({ recipeId, onClose }) {
  const { t } = useTranslation()
  const { history } = useAppStores()
  const cookedDates = history.getCookedDates(recipeId)
  const toggleDate = date =>
    cookedDates.includes(date) ? history.removeCookedDate(recipeId, date) : history.setCooked(recipeId, true, date)

  // The sheet grows upward, so the list of dates is above the calendar, which then stays under the finger.
  return (
    <Sheet title={t('history.title')} onDismiss={onClose}>
      {cookedDates.length > 0 && (
        <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.dates}>
          {cookedDates.map(date => (
            <Chip
              key={date}
              icon='close'
              label={formatDate(date, t)}
              aria-label={t('history.removeDate', { date: formatDate(date, t) })}
              onPress={() => history.removeCookedDate(recipeId, date)}
            />
          ))}
        </ScrollView>
      )}
      <AppText tone='secondaryText'>{t('history.hint')}</AppText>
      <MonthCalendar cookedDates={cookedDates} onToggle={toggleDate} />
    </Sheet>
  )
}

const styles = StyleSheet.create({
  dates: { gap: 8 },
  // Seven targets are wider than a small phone's content.
  week: { flexDirection: 'row', justifyContent: 'space-around', marginHorizontal: -10 },
  days: { minHeight: MIN_TARGET_SIZE },
  cell: { alignItems: 'center', justifyContent: 'center', width: MIN_TARGET_SIZE, borderRadius: MIN_TARGET_SIZE / 2 },
})

export default observer(CookedDatesSheet)
