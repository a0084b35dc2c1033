import { Pressable, StyleSheet } from 'react-native'

import { usePalette } from '../../context/PaletteContext'
import { DISABLED_OPACITY, MIN_TARGET_SIZE } from '../../style/tokens'

/** The base of every control: a minimum target size and press feedback. `fill` is a palette role. */
export default function Touchable({ role = 'button', fill, disabled, style, ...pressableProps }) {
  const palette = usePalette()
  return (
    <Pressable
      role={role}
      disabled={disabled}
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
