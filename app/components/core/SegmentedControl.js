import { StyleSheet, View } from 'react-native'

import { usePalette } from '../../context/PaletteContext'
import { LARGE_TARGET_SIZE } from '../../style/tokens'
import AppText from './AppText'
import Touchable from './Touchable'

/** A choice among two or three options; with `isTabList`, among views. */
export default function SegmentedControl({
  label,
  options,
  value,
  getOptionLabel,
  onChange,
  isTabList = false,
  style,
}) {
  const palette = usePalette()
  return (
    <View
      role={isTabList ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.control, { backgroundColor: palette.control }, style]}
    >
      {options.map(option => {
        const isSelected = option === value
        const stateProps = isTabList
          ? { role: 'tab', 'aria-selected': isSelected }
          : { role: 'radio', 'aria-checked': isSelected }
        return (
          <Touchable
            key={option}
            {...stateProps}
            fill={isSelected ? 'selectedFill' : null}
            onPress={() => onChange(option)}
            style={[styles.segment, { borderColor: palette.control }]}
          >
            <AppText variant='label' tone={isSelected ? 'onSelected' : 'text'}>
              {getOptionLabel(option)}
            </AppText>
          </Touchable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', flexWrap: 'wrap', maxWidth: '100%', borderRadius: LARGE_TARGET_SIZE / 2 },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 9,
    borderWidth: 3,
    borderRadius: LARGE_TARGET_SIZE / 2,
  },
})
