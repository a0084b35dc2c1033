import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import { usePalette } from '../../context/PaletteContext'
import { useTimerLabel } from '../../hooks/useTimerLabel'
import AppText from '../core/AppText'
import Icon from '../core/Icon'

export const TIMER_STATE_ICONS = { running: 'timer-outline', paused: 'pause-circle-outline', done: 'bell-ring' }

/** One line with the dish and activity. A long dish name is shortened so that the activity stays visible. */
function TimerLabel({ timer, variant = 'bodyBold' }) {
  const { title, detail } = useTimerLabel(timer)
  const palette = usePalette()
  const textProps = { variant, numberOfLines: 1, maxFontSizeMultiplier: 1.2 }
  return (
    <View style={styles.row}>
      <Icon name={TIMER_STATE_ICONS[timer.state]} color={palette.timerColors[timer.color]} />
      <AppText {...textProps} style={styles.dish}>
        {title}
      </AppText>
      {detail !== '' && (
        <View style={styles.detail}>
          <AppText {...textProps}>{`· ${detail}`}</AppText>
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 5 },
  dish: { flexShrink: 1 },
  detail: { maxWidth: 130 },
})

export default observer(TimerLabel)
