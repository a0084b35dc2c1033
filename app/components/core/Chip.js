import { StyleSheet } from 'react-native'

import { LARGE_TARGET_SIZE } from '../../style/tokens'
import AppText from './AppText'
import Icon from './Icon'
import Touchable from './Touchable'

/** A button, or with `role` 'checkbox' or 'radio' a toggle whose state is `isSelected`. */
export default function Chip({ label, icon, role, isSelected, ...touchableProps }) {
  const tone = isSelected ? 'onSelected' : 'text'
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role && Boolean(isSelected)}
      fill={isSelected ? 'selectedFill' : 'control'}
      style={styles.chip}
      {...touchableProps}
    >
      {icon && <Icon name={icon} size={18} tone={tone} />}
      <AppText variant='label' tone={tone} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 14,
    borderRadius: LARGE_TARGET_SIZE / 2,
  },
  label: { flexShrink: 1 },
})
