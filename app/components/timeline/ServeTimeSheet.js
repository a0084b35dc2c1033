import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { toTimeMs } from '../../domain/plan/calendar'
import { MS_PER_MINUTE, toCalendarDate } from '../../domain/records/calendarDates'
import { useTimeFormatter } from '../../hooks/useTimeFormatter'
import { formatDay } from '../../i18n/calendarFormatters'
import { formatDuration } from '../../i18n/formatters'
import AppButton from '../core/AppButton'
import AppText from '../core/AppText'
import Chip from '../core/Chip'
import Sheet from '../core/Sheet'
import Grid from '../layout/Grid'

const PRESET_HOURS = [9, 12.5, 18, 19, 19.5, 20]
const OFFSETS = [
  { minutes: -60, labelKey: 'timeline.hourEarlier' },
  { minutes: 60, labelKey: 'timeline.hourLater' },
  { minutes: -5, labelKey: 'timeline.minutesEarlier' },
  { minutes: 5, labelKey: 'timeline.minutesLater' },
]

const ServeTimeForm = observer(function ServeTimeForm({ meal, onSave }) {
  const { t } = useTranslation()
  const formatTime = useTimeFormatter()
  const [timeMs, setTimeMs] = useState(meal.serveAtMs)
  const presetTimes = PRESET_HOURS.map(hours => toTimeMs(meal.date, hours * 60))

  return (
    <>
      <View accessible accessibilityLiveRegion='polite' style={styles.display}>
        <AppText variant='digits' maxFontSizeMultiplier={1.2} style={styles.time}>
          {formatTime(timeMs)}
        </AppText>
        <AppText tone='secondaryText'>{formatDay(toCalendarDate(timeMs), t)}</AppText>
      </View>
      <Grid columnCount={2}>
        {OFFSETS.map(({ minutes, labelKey }) => (
          <AppButton
            key={minutes}
            isRepeatable
            variant='tonal'
            icon={minutes > 0 ? 'plus' : 'minus'}
            label={formatDuration(Math.abs(minutes) * 60, t)}
            aria-label={t(labelKey)}
            disabled={timeMs + minutes * MS_PER_MINUTE < toTimeMs(meal.date, 0)}
            onPress={() => setTimeMs(timeMs + minutes * MS_PER_MINUTE)}
          />
        ))}
      </Grid>
      <Grid columnCount={3}>
        {presetTimes.map(presetMs => (
          <Chip
            key={presetMs}
            role='radio'
            label={formatTime(presetMs)}
            isSelected={presetMs === timeMs}
            onPress={() => setTimeMs(presetMs)}
          />
        ))}
      </Grid>
      <AppButton label={t('common.save')} onPress={() => onSave(timeMs)} />
    </>
  )
})

export default function ServeTimeSheet({ meal, onDismiss }) {
  const { t } = useTranslation()

  function saveTime(timeMs) {
    onDismiss()
    meal.setServeTime(timeMs)
  }

  return (
    <Sheet title={t('timeline.servingTime')} onDismiss={onDismiss}>
      <ServeTimeForm meal={meal} onSave={saveTime} />
    </Sheet>
  )
}

const styles = StyleSheet.create({
  display: { alignItems: 'center' },
  time: { fontSize: 44, lineHeight: 54 },
})
