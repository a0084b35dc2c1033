import { observer } from 'mobx-react-lite'
import { memo } from 'react'
import { StyleSheet, View } from 'react-native'

import { PaletteContext, usePalette } from '../../context/PaletteContext'
import { getCountdownLength } from '../../domain/timer/timerDisplay'
import { useTimerLabel } from '../../hooks/useTimerLabel'
import { createDoneTimerPalette } from '../../style/palettes'
import { LARGE_TARGET_SIZE, RADIUS } from '../../style/tokens'
import AppText from '../core/AppText'
import Icon from '../core/Icon'
import Touchable from '../core/Touchable'
import CountdownText from './CountdownText'
import HeatFill from './HeatFill'
import TimerLabel, { TIMER_STATE_ICONS } from './TimerLabel'

const CONDENSED_TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.2 }
const DIGITS_FONT_SIZE = 19
// For a narrow bar, and for a countdown with hours or with the plus sign of a done timer.
const SMALL_DIGITS_FONT_SIZE = 14

const CondensedContent = observer(function CondensedContent({ timer, isNarrow }) {
  const palette = usePalette()
  const { title, detail } = useTimerLabel(timer)
  const hasSmallDigits = isNarrow || getCountdownLength(timer) > '00:00'.length
  return (
    <>
      <AppText variant='caption' style={styles.condensedLabel} {...CONDENSED_TEXT_PROPS}>
        {title}
      </AppText>
      {detail !== '' && (
        <AppText variant='label' style={styles.condensedLabel} {...CONDENSED_TEXT_PROPS}>
          {detail}
        </AppText>
      )}
      <View style={styles.condensedRow}>
        <Icon name={TIMER_STATE_ICONS[timer.state]} size={15} color={palette.timerColors[timer.color]} />
        <CountdownText
          timer={timer}
          adjustsFontSizeToFit
          style={[styles.condensedDigits, { fontSize: hasSmallDigits ? SMALL_DIGITS_FONT_SIZE : DIGITS_FONT_SIZE }]}
          {...CONDENSED_TEXT_PROPS}
        />
      </View>
    </>
  )
})

/** `onPress` receives the timer's id. Condensed bars sit side by side and keep the full target height. */
function HeatBar({ timer, isCondensed = false, isNarrow = false, onPress }) {
  const palette = usePalette()
  const isDone = timer.state === 'done'
  return (
    <PaletteContext value={isDone ? createDoneTimerPalette(timer.color) : palette}>
      <Touchable
        fill='page'
        onPress={() => onPress(timer.id)}
        style={[styles.bar, isCondensed ? styles.condensed : styles.full]}
      >
        {!isDone && <HeatFill timer={timer} />}
        {isCondensed ? (
          <CondensedContent timer={timer} isNarrow={isNarrow} />
        ) : (
          <>
            <TimerLabel timer={timer} />
            <CountdownText timer={timer} />
          </>
        )}
      </Touchable>
    </PaletteContext>
  )
}

const styles = StyleSheet.create({
  bar: { minHeight: LARGE_TARGET_SIZE, borderRadius: RADIUS, overflow: 'hidden' },
  full: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 8, paddingHorizontal: 12 },
  condensed: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 7, paddingTop: 2, paddingBottom: 4 },
  condensedRow: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  condensedLabel: { lineHeight: 17 },
  condensedDigits: { flexShrink: 1, lineHeight: 22 },
})

export default memo(HeatBar)
