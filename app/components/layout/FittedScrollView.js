import { useLayoutEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'

import { usePalette } from '../../context/PaletteContext'
import { GUTTER } from '../../style/tokens'
import AppText from '../core/AppText'
import Icon from '../core/Icon'

// Content ends with at least this much blank space.
const OVERFLOW_TOLERANCE = 6

function OverflowHint() {
  const { t } = useTranslation()
  return (
    <View aria-hidden testID='overflow-hint' style={[styles.hint, { backgroundColor: usePalette().selectedFill }]}>
      <AppText variant='label' tone='onSelected' maxFontSizeMultiplier={1.2}>
        {t('common.more')}
      </AppText>
      <Icon name='chevron-down' size={18} tone='onSelected' />
    </View>
  )
}

/**
 * Shows `renderContent(variant)` with the first of `variants` that fits, or else the last one with a hint to scroll.
 * A new `sizeKey` or `contentKey` starts again at the first variant, and the latter also at the top. `footer` follows
 * the content and does not have to fit.
 */
export default function FittedScrollView({ variants, sizeKey, contentKey, renderContent, footer, style, testID }) {
  const fitKey = `${contentKey} ${sizeKey}`
  const scrollRef = useRef(null)
  const viewportRef = useRef(null)
  const contentRef = useRef(null)
  const scrollOffsetRef = useRef(0)
  const [fit, setFit] = useState({ fitKey, variantIndex: 0 })
  const [hasMore, setHasMore] = useState(false)
  const variantIndex = fit.fitKey === fitKey ? fit.variantIndex : 0

  function fitContent() {
    const overflow = contentRef.current?.offsetHeight - viewportRef.current?.offsetHeight - OVERFLOW_TOLERANCE
    if (overflow > 0 && variantIndex < variants.length - 1) setFit({ fitKey, variantIndex: variantIndex + 1 })
    else setHasMore(overflow > scrollOffsetRef.current)
  }

  function handleScroll({ nativeEvent }) {
    scrollOffsetRef.current = nativeEvent.contentOffset.y
    fitContent()
  }

  useLayoutEffect(() => {
    if (scrollOffsetRef.current !== 0) scrollRef.current.scrollTo({ y: 0, animated: false })
    scrollOffsetRef.current = 0
  }, [contentKey])

  // A layout effect runs before the frame is drawn, so a variant that does not fit is never seen.
  useLayoutEffect(fitContent)

  return (
    <View ref={viewportRef} collapsable={false} onLayout={fitContent} style={style}>
      <ScrollView
        ref={scrollRef}
        testID={testID}
        persistentScrollbar
        onScroll={handleScroll}
        scrollEventThrottle={100}
        contentContainerStyle={styles.content}
      >
        <View ref={contentRef} collapsable={false} onLayout={fitContent}>
          {renderContent(variants[variantIndex])}
        </View>
        {footer}
      </ScrollView>
      {hasMore && <OverflowHint />}
    </View>
  )
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER },
  hint: {
    position: 'absolute',
    right: GUTTER,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 12,
    paddingRight: 6,
    paddingVertical: 4,
    borderRadius: 14,
    pointerEvents: 'none',
  },
})
