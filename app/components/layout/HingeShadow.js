import { BlurView } from 'expo-blur'
import { LinearGradient } from 'expo-linear-gradient'
import { StyleSheet } from 'react-native'
import Animated, { interpolate, useAnimatedStyle, withTiming } from 'react-native-reanimated'

import { useAppStores } from '../../context/AppContext'
import { FADE_DURATION_MS } from '../../style/tokens'

const SHADOW_SPREAD = 14
const SHADOW_COLORS = ['rgba(0, 0, 0, 0)', 'rgba(0, 0, 0, 0.6)', 'rgba(0, 0, 0, 0)']
const FLAT_ANGLE = 180

/** Darkens the `crease` between panes laid out in `direction`, more deeply the further the hinge is closed. */
export default function HingeShadow({ direction, crease }) {
  const { useAnimatedHinge } = useAppStores().services.posture
  const hinge = useAnimatedHinge()
  // Some sensors report only 0, 90 and 180 degrees, so the opacity animates between readings.
  const depthStyle = useAnimatedStyle(() => {
    const opacity = interpolate(hinge.get()?.angle ?? FLAT_ANGLE, [70, FLAT_ANGLE], [1, 0.2], 'clamp')
    return { opacity: withTiming(opacity, { duration: FADE_DURATION_MS }) }
  })

  const isRow = direction === 'row'
  const start = crease.offset - SHADOW_SPREAD
  const size = crease.size + 2 * SHADOW_SPREAD
  const bounds = isRow
    ? { top: 0, bottom: 0, left: start, width: size }
    : { left: 0, right: 0, top: start, height: size }
  return (
    <Animated.View testID='hinge-shadow' style={[styles.shadow, bounds, depthStyle]}>
      <BlurView intensity={4} tint='dark' style={StyleSheet.absoluteFill} />
      <LinearGradient
        colors={SHADOW_COLORS}
        start={[0, 0]}
        end={isRow ? [1, 0] : [0, 1]}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  shadow: { position: 'absolute', pointerEvents: 'none' },
})
