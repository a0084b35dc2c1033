import { observer } from 'mobx-react-lite'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useAppStores } from '../../context/AppContext'
import { toOvenDegrees } from '../../domain/quantity/temperatures'
import { abbreviateTitle } from '../../domain/text/abbreviateTitle'
import { createTimeScale } from '../../domain/timeline/createTimeScale'
import { listOvenIntervals } from '../../domain/timeline/oven'
import { useMeasuredWidth } from '../../hooks/useMeasuredWidth'
import { useTimeFormatter } from '../../hooks/useTimeFormatter'
import { ironPalette } from '../../style/palettes'
import { GUTTER, RADIUS } from '../../style/tokens'
import AppText from '../core/AppText'
import Material from '../core/Material'
import { getDishColor } from './dishColors'

const PADDING = 12
const LABEL_WIDTH_SHARE = 0.3
const LABEL_CHARACTER_WIDTH = 8
const MIN_DEGREES_WIDTH = 30
const WAIT_OPACITY = 0.4

const toPercent = share => `${share * 100}%`

function ChartText(textProps) {
  return <AppText variant='caption' tone='secondaryText' numberOfLines={1} maxFontSizeMultiplier={1.2} {...textProps} />
}

function Lane({ label, style, children }) {
  return (
    <View style={styles.lane}>
      <ChartText style={styles.label}>{label}</ChartText>
      <View style={[styles.track, style]}>{children}</View>
    </View>
  )
}

/** A lane per dish, solid while it needs the cook and faint while it waits, and one for the oven. */
function TimelineChart({ meal }) {
  const { t, i18n } = useTranslation()
  const { layout, sessions } = useAppStores()
  const formatTime = useTimeFormatter()
  const [width, handleLayout] = useMeasuredWidth(layout.windowSize.width - 2 * (GUTTER + PADDING))
  const { tasks, readyAtMs, openRecipes } = meal
  const ovenIntervals = listOvenIntervals(tasks)
  const titles = openRecipes.map(recipe => recipe.title[i18n.language])
  const scale = createTimeScale([readyAtMs, ...tasks.flatMap(task => [task.startMs, task.handsOnEndMs, task.endMs])])
  const [startMs] = scale.sortedTimes
  const [start, middle, end] = [startMs, (startMs + readyAtMs) / 2, readyAtMs].map(time => formatTime(time, meal.date))

  const getShare = (fromMs, toMs) => scale.getPosition(toMs) - scale.getPosition(fromMs)
  const getBarStyle = (fromMs, toMs, backgroundColor) => [
    styles.bar,
    { left: toPercent(scale.getPosition(fromMs)), width: toPercent(getShare(fromMs, toMs)), backgroundColor },
  ]

  function renderDish({ id }, index) {
    const color = getDishColor(meal, id, ironPalette)
    const dishTasks = tasks.filter(task => task.recipeId === id)
    const renderBars = (fromField, toField, style) =>
      dishTasks
        .filter(task => task[toField] > task[fromField])
        .map(task => <View key={task.stepId} style={[getBarStyle(task[fromField], task[toField], color), style]} />)
    return (
      <Lane
        key={id}
        label={abbreviateTitle(titles[index], titles, (width * LABEL_WIDTH_SHARE) / LABEL_CHARACTER_WIDTH)}
      >
        {renderBars('handsOnEndMs', 'endMs', styles.wait)}
        {renderBars('startMs', 'handsOnEndMs')}
        {scale.breakPositions.map(position => (
          <View key={position} style={[styles.axisBreak, { left: toPercent(position) }]} />
        ))}
      </Lane>
    )
  }

  function renderOvenInterval(interval) {
    const barWidth = getShare(interval.startMs, interval.endMs) * width * (1 - LABEL_WIDTH_SHARE)
    return (
      <View key={interval.stepId} style={getBarStyle(interval.startMs, interval.endMs, ironPalette.secondaryText)}>
        {barWidth >= MIN_DEGREES_WIDTH && (
          <AppText variant='label' tone='onSelected' allowFontScaling={false} style={styles.degrees}>
            {`${toOvenDegrees(interval.ovenCelsius, sessions.getSession(interval.recipeId).unitSystem)}°`}
          </AppText>
        )}
      </View>
    )
  }

  return (
    <Material accessible kind='iron' role='img' aria-label={t('timeline.chart', { start, end })} style={styles.chart}>
      <View onLayout={handleLayout} style={styles.lanes}>
        {openRecipes.map(renderDish)}
        {ovenIntervals.length > 0 && <Lane label={t('timeline.oven')}>{ovenIntervals.map(renderOvenInterval)}</Lane>}
        <Lane style={styles.axis}>
          <ChartText>{start}</ChartText>
          {scale.breakPositions.length === 0 && <ChartText>{middle}</ChartText>}
          <ChartText>{end}</ChartText>
        </Lane>
      </View>
    </Material>
  )
}

const styles = StyleSheet.create({
  chart: { padding: PADDING, borderRadius: RADIUS },
  lanes: { gap: 7 },
  lane: { flexDirection: 'row', alignItems: 'center' },
  label: { width: toPercent(LABEL_WIDTH_SHARE), paddingRight: 6 },
  track: { flex: 1, minHeight: 16 },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
  bar: { position: 'absolute', height: 16, minWidth: 3, borderRadius: 3 },
  wait: { opacity: WAIT_OPACITY },
  axisBreak: {
    position: 'absolute',
    width: 3,
    height: 16,
    backgroundColor: ironPalette.page,
    transform: [{ skewX: '-20deg' }],
  },
  degrees: { fontSize: 11, lineHeight: 16, textAlign: 'center' },
})

export default observer(TimelineChart)
