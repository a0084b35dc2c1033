import { ScrollView, StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { MAX_BAR_WIDTH } from '../../style/tokens'
import ScreenFrame from './ScreenFrame'

/** The centered page of a screen that is shown instead of the navigator. */
export default function StandaloneFrame({ children }) {
  const insets = useSafeAreaInsets()
  return (
    <ScreenFrame hasTopInset>
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + 24 }]}>
        {children}
      </ScrollView>
    </ScreenFrame>
  )
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: 14,
    width: '100%',
    maxWidth: MAX_BAR_WIDTH,
    padding: 24,
  },
})
