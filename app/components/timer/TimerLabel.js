import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { usePalette } from '../../context/PaletteContext'
import AppText from '../core/AppText'
import Icon from '../core/Icon'

export const TIMER_STATE_ICONS = { running: 'timer-outline', paused: 'pause-circle-outline', done: 'bell-ring' }

/** One line with the dish and step. A long dish name is shortened so that the step stays visible. */
export default function TimerLabel({ timer, variant = 'bodyBold' }) {
  const { t } = useTranslation()
  const palette = usePalette()
  const textProps = { variant, numberOfLines: 1, maxFontSizeMultiplier: 1.2 }
  return (
    <View style={styles.row}>
      <Icon name={TIMER_STATE_ICONS[timer.state]} color={palette.timerColors[timer.color]} />
      <AppText {...textProps} style={styles.dish}>
        {timer.label}
      </AppText>
      {timer.stepNumber !== null && (
        <View>
          <AppText {...textProps}>{`· ${t('timers.step', { number: timer.stepNumber })}`}</AppText>
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 5 },
  dish: { flexShrink: 1 },
})
