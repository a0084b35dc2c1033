import { useRef } from 'react'
import { StyleSheet } from 'react-native'
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller'

import { centeredColumn, GUTTER } from '../../style/tokens'

const CARET_CLEARANCE = 48

/** The scrolling content of a stack screen. It keeps the focused field above the keyboard. */
export default function FormScrollView({ children, ...scrollViewProps }) {
  const scrollViewRef = useRef(null)
  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      // The library does not notice when new rows push the focused field down.
      onContentSizeChange={() => scrollViewRef.current?.assureFocusedInputVisible()}
      bottomOffset={CARET_CLEARANCE}
      keyboardShouldPersistTaps='handled'
      keyboardDismissMode='interactive'
      style={styles.scrollView}
      contentContainerStyle={styles.content}
      {...scrollViewProps}
    >
      {children}
    </KeyboardAwareScrollView>
  )
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: { ...centeredColumn, gap: 14, padding: GUTTER },
})
