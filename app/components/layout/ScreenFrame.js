import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { usePalette } from '../../context/PaletteContext'

export default function ScreenFrame({ hasTopInset = false, style, children }) {
  const palette = usePalette()
  const insets = useSafeAreaInsets()
  const insetStyle = { paddingTop: hasTopInset ? insets.top : 0, paddingLeft: insets.left, paddingRight: insets.right }
  return <View style={[styles.frame, { backgroundColor: palette.page }, insetStyle, style]}>{children}</View>
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
})
