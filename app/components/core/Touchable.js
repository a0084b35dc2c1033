import { Pressable, StyleSheet } from 'react-native'

import { usePalette } from '../../context/PaletteContext'
import { usePressHandler } from '../../hooks/usePressHandler'
import { DISABLED_OPACITY, MIN_TARGET_SIZE } from '../../style/tokens'

/**
 * The base of every control: a minimum target size and press feedback. `fill` is a palette role.
 * A double tap acts once, unless the control `isRepeatable`, as a stepper is.
 */
export default function Touchable({
  role = 'button',
  fill,
  disabled,
  isRepeatable = false,
  onPress,
  style,
  ...pressableProps
}) {
  const palette = usePalette()
  const repeatLabel = isRepeatable ? [pressableProps['aria-label'], pressableProps.accessibilityHint].join() : null
  const handlePress = usePressHandler(onPress, repeatLabel)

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
