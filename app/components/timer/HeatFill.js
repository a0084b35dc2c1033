import { LinearGradient } from 'expo-linear-gradient'
import { reaction } from 'mobx'
import { useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'

import { useAppStores } from '../../context/AppContext'
import { usePalette } from '../../context/PaletteContext'
import { getProgress } from '../../domain/timer/timerDisplay'

const TICK_ANIMATION = { duration: 1000, easing: Easing.linear }

/** Fills its parent from the left as `timer` runs. The parent must clip its overflow. */
export default function HeatFill({ timer, edgeHeight = 4 }) {
  const { countdown } = useAppStores()
  const color = usePalette().timerColors[timer.color]
  const progress = useSharedValue(0)
  const fillStyle = useAnimatedStyle(() => ({ transform: [{ translateX: `${(progress.get() - 1) * 100}%` }] }))

  useEffect(
    () =>
      reaction(
        () => getProgress(timer, countdown.getSeconds(timer)),
        (value, previousValue) => progress.set(previousValue === undefined ? value : withTiming(value, TICK_ANIMATION)),
        { fireImmediately: true },
      ),
    [countdown, progress, timer],
  )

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
