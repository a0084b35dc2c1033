import { StyleSheet, View } from 'react-native'
import { TextInput } from 'react-native-paper'

import { useAnnouncement } from '../../hooks/useAnnouncement'
import AppText from './AppText'

export default function TextField({ label, errorText, suffix, style, inputStyle, ...inputProps }) {
  useAnnouncement(errorText)

  return (
    <View style={[styles.field, style]}>
      {/* Paper's floating label is limited to one line, which large text would overflow. */}
      {label && (
        <AppText aria-hidden variant='label' tone='secondaryText'>
          {label}
        </AppText>
      )}
      <TextInput
        dense
        mode='outlined'
        aria-label={label}
        error={Boolean(errorText)}
        maxFontSizeMultiplier={2}
        right={suffix ? <TextInput.Affix text={suffix} /> : null}
        style={inputStyle}
        {...inputProps}
      />
      {errorText ? (
        <AppText role='alert' variant='caption' tone='error'>
          {errorText}
        </AppText>
      ) : null}
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: 4 },
})
