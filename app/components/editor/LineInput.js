import { StyleSheet, TextInput } from 'react-native'

import { usePalette } from '../../context/PaletteContext'
import { fontFamilies } from '../../style/tokens'
import { useFocusTarget } from './editorHooks'

/** A borderless input that grows with its text. It is multiline, because only then does a paste keep its line breaks. */
export default function LineInput({ focusTargetId, label, style, ...inputProps }) {
  const palette = usePalette()
  return (
    <TextInput
      ref={useFocusTarget(focusTargetId)}
      multiline
      scrollEnabled={false}
      aria-label={label}
      placeholder={label}
      placeholderTextColor={palette.secondaryText}
      cursorColor={palette.accent}
      maxFontSizeMultiplier={2}
      style={[styles.input, { color: palette.text }, style]}
      {...inputProps}
    />
  )
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingTop: 13,
    paddingBottom: 13,
    fontFamily: fontFamilies.sans,
    fontSize: 16,
    lineHeight: 22,
  },
})
