import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { usePalette } from '../../context/PaletteContext'
import { centeredColumn, GUTTER } from '../../style/tokens'
import TimerStrip from '../timer/TimerStrip'

/** The bottom of a stack screen: the timer strip, the screen's main actions and the safe area. */
export default function ScreenFooter({ leftInset = 0, children }) {
  const palette = usePalette()
  const insets = useSafeAreaInsets()
  return (
    <View
      style={[
        { paddingBottom: insets.bottom, paddingLeft: leftInset },
        children && { borderTopWidth: 1, borderColor: palette.border },
      ]}
    >
      <View style={styles.content}>
        <TimerStrip style={children ? styles.stripAboveActions : styles.section} />
        {children && <View style={styles.section}>{children}</View>}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  content: { ...centeredColumn, paddingHorizontal: GUTTER },
  section: { marginVertical: 10 },
  stripAboveActions: { marginTop: 10 },
})
