import { StyleSheet, View } from 'react-native'

import { usePalette } from '../../context/PaletteContext'
import AppText from './AppText'

/** `progress` runs from 0 to 1. */
export default function ProgressIndicator({ label, progress }) {
  const palette = usePalette()
  const percent = Math.round(progress * 100)
  return (
    <View
      accessible
      role='progressbar'
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.container}
    >
      <AppText tone='secondaryText'>{label}</AppText>
      <View style={[styles.bar, { backgroundColor: palette.border }]}>
        <View style={[styles.bar, { width: `${percent}%`, backgroundColor: palette.accent }]} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  container: { gap: 8 },
  bar: { height: 6, minWidth: 6, borderRadius: 3 },
})
