import { LinearGradient } from 'expo-linear-gradient'
import { reaction } from 'mobx'
import { useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'

import { useAppStores } from '../../context/AppContext'
import { usePalette } from '../../context/PaletteContext'
import { useIsScreenVisible } from '../../context/ScreenVisibilityContext'
import { getProgress } from '../../domain/timer/timerDisplay'

// A tick of any but the shortest timer moves the fill by a few pixels, which is not worth a run of animation frames.
const MIN_ANIMATED_CHANGE = 0.02

/** Fills its parent from the left as `timer` runs. The parent must clip its overflow. */
export default function HeatFill({ timer, edgeHeight = 4 }) {
  const { countdown } = useAppStores()
  const color = usePalette().timerColors[timer.color]
  const isVisible = useIsScreenVisible()
  const progress = useSharedValue(0)
  const fillStyle = useAnimatedStyle(() => ({ transform: [{ translateX: `${(progress.get() - 1) * 100}%` }] }))

  useEffect(() => {
    if (!isVisible) return
    return reaction(
      () => getProgress(timer, countdown.getSeconds(timer)),
      (value, previousValue = value) =>
        progress.set(Math.abs(value - previousValue) < MIN_ANIMATED_CHANGE ? value : withTiming(value)),
      { fireImmediately: true },
    )
  }, [countdown, isVisible, progress, timer])

  return (
    <Animated.View testID={`heat-fill-${timer.color}`} style={[StyleSheet.absoluteFill, fillStyle]}>
      <LinearGradient colors={[`${color}14`, `${color}55`]} start={[0, 0]} end={[1, 0]} style={styles.gradient} />
      <View style={{ height: edgeHeight, backgroundColor: color }} />
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  gradient: { flex: 1 },
})
