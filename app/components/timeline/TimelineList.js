import { observer } from 'mobx-react-lite'
import { Fragment } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { useAppStores } from '../../context/AppContext'
import { usePalette } from '../../context/PaletteContext'
import { toCalendarDate } from '../../domain/records/calendarDates'
import { preventBreakAfterNumbers } from '../../domain/text/preventBreakAfterNumbers'
import { useTimeFormatter } from '../../hooks/useTimeFormatter'
import { formatDay } from '../../i18n/calendarFormatters'
import { joinCaption } from '../../i18n/formatters'
import { formatEventCaption } from '../../i18n/timelineFormatters'
import { RADIUS } from '../../style/tokens'
import AppText from '../core/AppText'
import Touchable from '../core/Touchable'
import { getDishColor } from './dishColors'

const TIME_WIDTHS = { hours24: 52, hours12: 72 }
const MAX_TIME_FONT_SCALE = 1.3

function TimelineRow({ time, timeWidth, title, caption, color, isDue, onPress }) {
  const { t } = useTranslation()
  const palette = usePalette()
  const Row = onPress ? Touchable : View

  return (
    <Row
      accessible
      aria-label={`${t('timeline.aboutTime', { time })}: ${title}`}
      accessibilityHint={joinCaption([isDue && t('timeline.dueNext'), caption])}
      onPress={onPress}
      style={styles.row}
    >
      <View style={[styles.time, { width: timeWidth }]}>
        <AppText
          variant='caption'
          tone='secondaryText'
          maxFontSizeMultiplier={MAX_TIME_FONT_SCALE}
          style={styles.about}
        >
          {t('timeline.about')}
        </AppText>
        <AppText variant='bodyBold' maxFontSizeMultiplier={MAX_TIME_FONT_SCALE}>
          {time}
        </AppText>
      </View>
      <View style={[styles.card, { backgroundColor: isDue ? palette.selectedFill : palette.surface }]}>
        <View style={[styles.stripe, { backgroundColor: color }]} />
        <AppText variant='bodyBold' tone={isDue ? 'onSelected' : 'text'}>
          {preventBreakAfterNumbers(title)}
        </AppText>
        {caption && (
          <AppText variant='caption' tone={isDue ? 'onSelected' : 'secondaryText'}>
            {preventBreakAfterNumbers(caption)}
          </AppText>
        )}
      </View>
    </Row>
  )
}

/** What is left to do and when, under a heading for each day if there are several. */
function TimelineList({ meal, onOpenEvent }) {
  const { t, i18n } = useTranslation()
  const { clock, meals } = useAppStores()
  const palette = usePalette()
  const { fontScale } = useWindowDimensions()
  const formatTime = useTimeFormatter()
  const timeWidth =
    TIME_WIDTHS[clock.calendar.uses24HourClock ? 'hours24' : 'hours12'] * Math.min(fontScale, MAX_TIME_FONT_SCALE)
  const events = meal.events.filter(event => !event.isDone)
  const rows = [
    ...events.map(event => ({
      key: event.key,
      timeMs: event.startMs,
      title: meals.getEventTitle(meal, event),
      caption: formatEventCaption(event, meal.getRecipe(event.recipeId), { t, language: i18n.language }),
      color: event.type === 'step' ? getDishColor(meal, event.recipeId, palette) : palette.secondaryText,
      isDue: meal.isCooking && event === events[0],
      onPress: () => onOpenEvent(event),
    })),
    { key: 'serve', timeMs: meal.readyAtMs, title: t('timeline.serve'), color: palette.text },
  ]
  const dates = rows.map(row => toCalendarDate(row.timeMs))
  const hasHeadings = dates.some(date => date !== meal.date)

  return (
    <View style={styles.list}>
      {rows.map(({ key, timeMs, ...rowProps }, index) => (
        <Fragment key={key}>
          {hasHeadings && dates[index] !== dates[index - 1] && (
            <AppText role='heading' variant='subtitle' style={styles.heading}>
              {formatDay(dates[index], t)}
            </AppText>
          )}
          <TimelineRow time={formatTime(timeMs)} timeWidth={timeWidth} {...rowProps} />
        </Fragment>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  list: { gap: 6 },
  heading: { paddingTop: 6 },
  row: { flexDirection: 'row', gap: 6 },
  time: { paddingTop: 5 },
  about: { marginBottom: -3 },
  card: {
    flex: 1,
    justifyContent: 'center',
    paddingVertical: 8,
    paddingLeft: 16,
    paddingRight: 10,
    borderRadius: RADIUS,
    overflow: 'hidden',
  },
  stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 5 },
})

export default observer(TimelineList)
