import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { usePalette } from '../../context/PaletteContext'
import { parseCalendarDate } from '../../domain/records/calendarDates'
import { formatShortWeekday } from '../../i18n/calendarFormatters'
import { RADIUS } from '../../style/tokens'
import AppText from '../core/AppText'

export default function DateBadge({ date, isToday, ...viewProps }) {
  const { t } = useTranslation()
  const palette = usePalette()
  return (
    <View style={[styles.badge, isToday && { backgroundColor: palette.accentFill }]} {...viewProps}>
      <AppText variant='caption' tone={isToday ? 'onAccent' : 'secondaryText'} maxFontSizeMultiplier={1.3}>
        {formatShortWeekday(date, t)}
      </AppText>
      <AppText variant='title' tone={isToday ? 'onAccent' : 'text'} maxFontSizeMultiplier={1.3} style={styles.day}>
        {parseCalendarDate(date).getDate()}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', width: 44, paddingTop: 5, paddingBottom: 1, borderRadius: RADIUS },
  day: { marginTop: -3 },
})
