import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { usePalette } from '../../context/PaletteContext'
import AppText from '../core/AppText'
import CountdownText from './CountdownText'
import HeatFill from './HeatFill'
import TimerLabel from './TimerLabel'

const TRACK_HEIGHT = 8

/** A timer's label, large countdown and heat bar. `children` go beside the countdown. */
export default function TimerFace({ timer, fontSize = 40, isLabelMultiline = false, children }) {
  const { t } = useTranslation()
  const palette = usePalette()
  return (
    <View style={styles.face}>
      <View style={styles.row}>
        <TimerLabel timer={timer} isMultiline={isLabelMultiline} />
        {timer.state !== 'running' && (
          <AppText variant='label' tone='accent' maxFontSizeMultiplier={1.4}>
            {t(`timers.${timer.state}`)}
          </AppText>
        )}
      </View>
      <View style={styles.row}>
        <CountdownText
          timer={timer}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1}
          style={[styles.digits, { fontSize, lineHeight: fontSize * 1.2 }]}
        />
        {children}
      </View>
      <View style={[styles.track, { backgroundColor: palette.control }]}>
        <HeatFill timer={timer} edgeHeight={TRACK_HEIGHT} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  face: { gap: 4 },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 6 },
  digits: { flex: 1 },
  track: { height: TRACK_HEIGHT, borderRadius: TRACK_HEIGHT / 2, overflow: 'hidden' },
})
