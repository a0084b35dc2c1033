import { observer } from 'mobx-react-lite'
import { memo, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler'
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { Path, Svg, Text as SvgText } from 'react-native-svg'
import { scheduleOnRN } from 'react-native-worklets'

import { useAppStores } from '../../context/AppContext'
import { usePalette } from '../../context/PaletteContext'
import { formatAmount } from '../../domain/quantity/formatAmount'
import {
  DIAL_MAX_RATIO,
  DIAL_MIN_RATIO,
  DIAL_STEP,
  formatRatio,
  snapRatioToDial,
  stepDialRatio,
} from '../../domain/quantity/ratio'
import { fontFamilies, LARGE_TARGET_SIZE } from '../../style/tokens'

// The dial's position is measured in ticks: tick N is the ratio N × DIAL_STEP.
const TICK_SPACING = 12
const MIN_TICK = Math.round(DIAL_MIN_RATIO / DIAL_STEP)
const MAX_TICK = Math.round(DIAL_MAX_RATIO / DIAL_STEP)
const TICKS = Array.from({ length: MAX_TICK - MIN_TICK + 1 }, (_, index) => MIN_TICK + index)
const isMajorTick = tick => tick % 10 === 0
const TICKS_PATH = TICKS.map(tick => `M${tick * TICK_SPACING} ${isMajorTick(tick) ? '8v24' : '14v12'}`).join('')
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }]

const DialScale = memo(function DialScale() {
  const color = usePalette().secondaryText
  return (
    <Svg aria-hidden width={(MAX_TICK + 2) * TICK_SPACING} height={LARGE_TARGET_SIZE}>
      <Path d={TICKS_PATH} stroke={color} strokeWidth={1.5} />
      {TICKS.filter(isMajorTick).map(tick => (
        <SvgText
          key={tick}
          x={tick * TICK_SPACING}
          y={51}
          fill={color}
          fontFamily={fontFamilies.sans}
          fontSize={13}
          textAnchor='middle'
        >
          {formatAmount(snapRatioToDial(tick * DIAL_STEP), 'piece', 'en')}
        </SvgText>
      ))}
    </Svg>
  )
})

function RatioDial({ session }) {
  const { t, i18n } = useTranslation()
  const { device } = useAppStores()
  const palette = usePalette()
  const ratioPosition = clamp(session.ratio / DIAL_STEP, MIN_TICK, MAX_TICK)
  const position = useSharedValue(ratioPosition)
  const dragStartPosition = useSharedValue(null)
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -position.get() * TICK_SPACING }] }))

  useEffect(() => {
    if (dragStartPosition.get() === null) position.set(withTiming(ratioPosition))
  }, [ratioPosition, position, dragStartPosition])

  const selectTick = tick => {
    const ratio = snapRatioToDial(tick * DIAL_STEP)
    if (ratio === session.ratio) return
    session.setRatio(ratio)
    device.playTick()
  }

  const dragGesture = usePanGesture({
    testID: 'ratio-dial',
    activeOffsetX: [-6, 6],
    failOffsetY: [-14, 14],
    onActivate: () => dragStartPosition.set(position.get()),
    onUpdate: event => {
      const nextPosition = clamp(dragStartPosition.get() - event.translationX / TICK_SPACING, MIN_TICK, MAX_TICK)
      if (Math.round(nextPosition) !== Math.round(position.get())) scheduleOnRN(selectTick, Math.round(nextPosition))
      position.set(nextPosition)
    },
    onDeactivate: () => {
      const tick = Math.round(position.get())
      dragStartPosition.set(null)
      position.set(withTiming(tick))
      scheduleOnRN(selectTick, tick)
    },
  })

  function handleAccessibilityAction({ nativeEvent }) {
    session.setRatio(stepDialRatio(session.ratio, nativeEvent.actionName === 'increment' ? 1 : -1))
  }

  return (
    <GestureDetector gesture={dragGesture}>
      <View
        accessible
        accessibilityRole='adjustable'
        aria-label={t('scale.dial')}
        accessibilityHint={t('scale.dialHint')}
        aria-valuetext={`×${formatRatio(session.ratio, i18n.language)}`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        style={styles.dial}
      >
        <Animated.View style={[styles.scale, scaleStyle]}>
          <DialScale />
        </Animated.View>
        <View style={[styles.pointer, { backgroundColor: palette.accent }]} />
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  dial: { flex: 1, height: LARGE_TARGET_SIZE, overflow: 'hidden' },
  scale: { position: 'absolute', left: '50%' },
  pointer: { alignSelf: 'center', width: 4, height: 36, marginTop: 2, borderRadius: 2 },
})

export default observer(RatioDial)
