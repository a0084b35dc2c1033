import { observer } from 'mobx-react-lite'
import { useEffect, useLayoutEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native'
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { Portal } from 'react-native-paper'
import Animated, { useAnimatedStyle, useSharedValue, withSpring, withTiming } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { scheduleOnRN } from 'react-native-worklets'

import { useAppStores } from '../../context/AppContext'
import { usePalette } from '../../context/PaletteContext'
import { useHardwareBack } from '../../hooks/useHardwareBack'
import { FADE_DURATION_MS, GUTTER, MAX_BAR_WIDTH, SCRIM_COLOR, SPRING_CONFIG } from '../../style/tokens'
import AppText from './AppText'
import Scrim from './Scrim'

const DISMISS_DISTANCE = 50
const ENTRY_OFFSET = 120

const SheetContent = observer(function SheetContent({ title, onDismiss, children }) {
  const { t } = useTranslation()
  const { layout } = useAppStores()
  const palette = usePalette()
  const insets = useSafeAreaInsets()
  const offsetY = useSharedValue(ENTRY_OFFSET)
  const opacity = useSharedValue(0)
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }))
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }))
  const dismissSheet = () => onDismiss()

  useHardwareBack(true, onDismiss)
  useEffect(() => {
    opacity.set(withTiming(1, { duration: FADE_DURATION_MS }))
    offsetY.set(withSpring(0, SPRING_CONFIG))
    layout.adjustSheetCount(1)
    return () => layout.adjustSheetCount(-1)
  }, [layout, offsetY, opacity])

  const dragGesture = usePanGesture({
    onUpdate: event => offsetY.set(Math.max(0, event.translationY)),
    onDeactivate: event => {
      offsetY.set(withSpring(0, SPRING_CONFIG))
      if (event.translationY > DISMISS_DISTANCE) scheduleOnRN(dismissSheet)
    },
  })

  const frameStyle = { paddingTop: insets.top + GUTTER, paddingLeft: layout.rightPageOffset }
  return (
    <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]} onAccessibilityEscape={dismissSheet}>
      <Scrim role='button' aria-label={t('common.close')} onPress={dismissSheet} color={SCRIM_COLOR} />
      <KeyboardAvoidingView behavior='padding' pointerEvents='box-none' style={[styles.frame, frameStyle]}>
        <Animated.View
          role='dialog'
          aria-label={title}
          style={[
            styles.sheet,
            { backgroundColor: palette.page, boxShadow: `0 0 0 1px ${palette.border}` },
            offsetStyle,
          ]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} style={styles.header}>
              <View style={[styles.handle, { backgroundColor: palette.accent }]} />
              <AppText role='heading' variant='title'>
                {title}
              </AppText>
            </View>
          </GestureDetector>
          <ScrollView
            keyboardShouldPersistTaps='handled'
            contentContainerStyle={[styles.content, { paddingBottom: Math.max(32, insets.bottom + 8) }]}
          >
            {children}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </Animated.View>
  )
})

/**
 * A bottom sheet that is open while it is mounted. A Portal passes props on one render late, which makes the cursor
 * of a controlled text input jump, so the state of a text input belongs in a component inside the sheet.
 */
export default function Sheet(props) {
  // A field behind the sheet would keep the focus. This runs before the Portal mounts an autoFocus field.
  useLayoutEffect(() => Keyboard.dismiss(), [])

  return (
    <Portal>
      <SheetContent {...props} />
    </Portal>
  )
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  sheet: { flexShrink: 1, width: '100%', maxWidth: MAX_BAR_WIDTH, borderTopLeftRadius: 20, borderTopRightRadius: 20 },
  header: { gap: 14, paddingHorizontal: GUTTER, paddingTop: 10, paddingBottom: 8 },
  handle: { alignSelf: 'center', width: 40, height: 5, borderRadius: 3 },
  content: { gap: 14, paddingHorizontal: GUTTER, paddingTop: 4 },
})
