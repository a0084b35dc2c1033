import { ActivityIndicator, StyleSheet } from 'react-native'

import { usePalette } from '../../context/PaletteContext'
import { LARGE_TARGET_SIZE, RADIUS } from '../../style/tokens'
import AppText from './AppText'
import Icon from './Icon'
import Touchable from './Touchable'

const VARIANTS = {
  filled: { fill: 'accentFill', tone: 'onAccent' },
  tonal: { fill: 'control', tone: 'text' },
  plain: { tone: 'secondaryText' },
  link: { tone: 'accent' },
}

export default function AppButton({
  label,
  variant = 'filled',
  icon,
  isBusy = false,
  onPress,
  style,
  ...touchableProps
}) {
  const palette = usePalette()
  const { fill, tone } = VARIANTS[variant]
  const isLink = variant === 'link'
  return (
    <Touchable
      fill={fill}
      aria-label={label}
      aria-busy={isBusy}
      onPress={() => !isBusy && onPress()}
      style={[styles.button, !isLink && styles.large, style]}
      {...touchableProps}
    >
      {isBusy ? <ActivityIndicator color={palette[tone]} /> : icon && <Icon name={icon} tone={tone} />}
      <AppText variant={isLink ? 'label' : 'bodyBold'} tone={tone} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    borderRadius: RADIUS,
  },
  large: { minHeight: LARGE_TARGET_SIZE, paddingHorizontal: 14, paddingVertical: 6 },
  label: { flexShrink: 1, textAlign: 'center' },
})
