import { useRef } from 'react'
import { Pressable, StyleSheet } from 'react-native'

import { usePalette } from '../../context/PaletteContext'
import { DISABLED_OPACITY, MIN_TARGET_SIZE } from '../../style/tokens'

const DOUBLE_TAP_INTERVAL_MS = 350

/**
 * The base of every control: a minimum target size and press feedback. `fill` is a palette role.
 * `ignoresDoubleTap` is for an action that can be repeated, but never deliberately that fast.
 */
export default function Touchable({
  role = 'button',
  fill,
  disabled,
  ignoresDoubleTap,
  onPress,
  style,
  ...pressableProps
}) {
  const palette = usePalette()
  const lastPressMsRef = useRef(-Infinity)

  function handlePress() {
    const nowMs = performance.now()
    if (ignoresDoubleTap && nowMs - lastPressMsRef.current < DOUBLE_TAP_INTERVAL_MS) return
    lastPressMsRef.current = nowMs
    onPress()
  }

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.target,
        fill && { backgroundColor: palette[fill] },
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  )
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE },
  pressed: { opacity: 0.65 },
  disabled: { opacity: DISABLED_OPACITY },
})
