import { observer } from 'mobx-react-lite'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useAppStores } from '../../context/AppContext'
import { formatCountdown } from '../../domain/timer/timerDisplay'
import { linenPalette } from '../../style/palettes'
import { LARGE_TARGET_SIZE } from '../../style/tokens'
import AppText from '../core/AppText'
import Icon from '../core/Icon'
import Touchable from '../core/Touchable'
import CountdownText from '../timer/CountdownText'
import { TIMER_STATE_ICONS } from '../timer/TimerLabel'

/** `duration` is an element of `listStepDurations`, and `onPress` receives its `chipKey`. */
function DurationChip({ duration, text, fontSize, onPress }) {
  const { t } = useTranslation()
  const { timers } = useAppStores()
  const timer = timers.findChipTimer(duration)
  const textProps = {
    tone: 'onAccent',
    maxFontSizeMultiplier: 1.4,
    style: { fontSize, lineHeight: Math.round(fontSize * 1.3) },
  }
  // The label is white on both color schemes, so the fill is always one of the darker, linen colors.
  const backgroundColor = timer ? linenPalette.timerColors[timer.color] : linenPalette.accentFill
  const durationText = (
    <AppText variant='bodyBold' {...textProps}>
      {text}
    </AppText>
  )

  return (
    <Touchable
      aria-label={t(timer ? 'timers.openChip' : 'timers.startChip', { time: text })}
      onPress={() => onPress(duration.chipKey)}
      style={styles.target}
    >
      <View style={[styles.pill, { backgroundColor }]}>
        <Icon name={timer ? TIMER_STATE_ICONS[timer.state] : 'timer-play-outline'} size={fontSize} tone='onAccent' />
        {/* Both texts always take up their width, so that starting the timer does not reflow the step. */}
        <View style={styles.texts}>
          <View aria-hidden style={styles.widthOnly}>
            {timer && durationText}
            <AppText variant='digits' {...textProps}>{`+${formatCountdown(duration.durationSec)}`}</AppText>
          </View>
          {timer ? <CountdownText timer={timer} {...textProps} /> : durationText}
        </View>
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  target: { flexShrink: 1, justifyContent: 'center', minHeight: LARGE_TARGET_SIZE },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingLeft: 10,
    paddingRight: 11,
    paddingVertical: 5,
    borderRadius: 40,
  },
  texts: { flexShrink: 1, alignItems: 'center' },
  widthOnly: { height: 0, maxWidth: '100%', overflow: 'hidden' },
})

export default observer(DurationChip)
