import { observer } from 'mobx-react-lite'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { KeyboardStickyView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useAppStores } from '../../context/AppContext'
import { usePalette } from '../../context/PaletteContext'
import { FLOATING_SHADOW, GUTTER, LARGE_TARGET_SIZE, MAX_BAR_WIDTH, RADIUS } from '../../style/tokens'
import AppButton from './AppButton'
import AppText from './AppText'
import Icon from './Icon'
import IconButton from './IconButton'

const DISPLAY_DURATION_MS = 4000
const UNDO_DURATION_MS = 8000
const BOTTOM_OFFSET = 96
const STRIP_HEIGHT = LARGE_TARGET_SIZE + 4
// With enlarged text, a footer's two buttons can wrap into two rows.
const SECOND_ROW_HEIGHT = LARGE_TARGET_SIZE + 8

/** Returns the offset that clears a screen's footer. It leaves at least half of the window `height` to the bar. */
function getFooterOffset(hasTimerStrip, { height, fontScale }) {
  const offset = BOTTOM_OFFSET + (hasTimerStrip ? STRIP_HEIGHT : 0) + (fontScale > 1 ? SECOND_ROW_HEIGHT : 0)
  return Math.min(offset, height / 2)
}

function MessageBar() {
  const { t } = useTranslation()
  const { messages, layout, cover, timers, voice } = useAppStores()
  const palette = usePalette()
  const insets = useSafeAreaInsets()
  const windowDimensions = useWindowDimensions()
  const { message, dismissMessage } = messages

  useEffect(() => {
    if (!message) return
    const timeoutId = setTimeout(dismissMessage, message.onUndo ? UNDO_DURATION_MS : DISPLAY_DURATION_MS)
    return () => clearTimeout(timeoutId)
  }, [message, dismissMessage])

  if (!message) return null

  function handleUndo() {
    dismissMessage()
    message.onUndo()
  }

  const isInCookMode = voice.recipe !== null
  const footerOffset = isInCookMode ? BOTTOM_OFFSET : getFooterOffset(timers.visibleTimers.length > 0, windowDimensions)
  const bottom = insets.bottom + (cover.isVisible ? GUTTER : footerOffset)
  // At the bottom, the bar would cover the controls of an open sheet.
  const isAtTop = (layout.hasOpenSheet || message.isAtTop) && !cover.isVisible
  const position = isAtTop ? { top: insets.top + (message.isAtTop ? 0 : GUTTER) } : { bottom }
  return (
    <KeyboardStickyView
      testID='message-bar'
      enabled={!isAtTop}
      offset={{ opened: bottom - GUTTER }}
      pointerEvents='box-none'
      style={[styles.frame, position, { width: layout.verticalCrease?.offset ?? '100%' }]}
    >
      <View style={[styles.bar, { backgroundColor: palette.raised }]}>
        <Icon name={message.icon} size={24} tone='accent' />
        <View style={styles.content}>
          <View style={styles.texts}>
            {message.caption && (
              <AppText variant='caption' tone='secondaryText'>
                {message.caption}
              </AppText>
            )}
            <AppText isHyphenated>{message.text}</AppText>
          </View>
          {message.onUndo && (
            <AppButton variant='link' label={t('common.undo')} onPress={handleUndo} style={styles.undo} />
          )}
        </View>
        <IconButton icon='close' tone='secondaryText' label={t('common.dismissMessage')} onPress={dismissMessage} />
      </View>
    </KeyboardStickyView>
  )
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', alignItems: 'center', paddingHorizontal: GUTTER },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    width: '100%',
    maxWidth: MAX_BAR_WIDTH,
    minHeight: 60,
    paddingLeft: 14,
    paddingRight: 4,
    borderRadius: RADIUS,
    boxShadow: FLOATING_SHADOW,
  },
  // Undo wraps below the text where it would leave too little width for a word.
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  texts: { flexGrow: 1, flexBasis: 130, paddingVertical: 8 },
  undo: { minWidth: LARGE_TARGET_SIZE, minHeight: LARGE_TARGET_SIZE },
})

export default observer(MessageBar)
