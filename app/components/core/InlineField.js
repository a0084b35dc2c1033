import { StyleSheet, TextInput, View } from 'react-native'

import { usePalette } from '../../context/PaletteContext'
import { fontFamilies, RADIUS } from '../../style/tokens'
import Icon from './Icon'

/** A borderless one-line field for searching and quick entry. `children` follow the input. */
export default function InlineField({ icon, label, children, ...inputProps }) {
  const palette = usePalette()
  return (
    <View style={[inlineFieldStyle, { backgroundColor: palette.surface }]}>
      <Icon name={icon} size={22} />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.secondaryText}
        cursorColor={palette.accent}
        maxFontSizeMultiplier={2}
        style={[styles.input, { color: palette.text }]}
        {...inputProps}
      />
      {children}
    </View>
  )
}

export const inlineFieldStyle = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: 10,
  minHeight: 50,
  paddingLeft: 12,
  paddingRight: 4,
  borderRadius: RADIUS,
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    fontFamily: fontFamilies.sans,
    fontSize: 16,
  },
})
