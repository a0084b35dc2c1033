import { ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { MAX_BAR_WIDTH } from '../../style/tokens'
import ScreenFrame from './ScreenFrame'

/** The centered page of a screen that is shown instead of the navigator. `footer` stays in view. */
export default function StandaloneFrame({ footer, children }) {
  const insets = useSafeAreaInsets()
  return (
    <ScreenFrame hasTopInset style={{ paddingBottom: insets.bottom }}>
      <ScrollView contentContainerStyle={[styles.column, styles.content]}>{children}</ScrollView>
      {footer && <View style={[styles.column, styles.footer]}>{footer}</View>}
    </ScreenFrame>
  )
}

const styles = StyleSheet.create({
  column: { alignSelf: 'center', gap: 14, width: '100%', maxWidth: MAX_BAR_WIDTH, paddingHorizontal: 24 },
  content: { flexGrow: 1, justifyContent: 'center', paddingVertical: 24 },
  footer: { paddingVertical: 12 },
})
