import { observer } from 'mobx-react-lite'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { usePalette } from '../../context/PaletteContext'
import { useTimerLabel } from '../../hooks/useTimerLabel'
import { formatTimerLabel } from '../../i18n/formatters'
import AppText from '../core/AppText'
import Icon from '../core/Icon'

export const TIMER_STATE_ICONS = { running: 'timer-outline', paused: 'pause-circle-outline', done: 'bell-ring' }

const ShortText = observer(function ShortText({ timer, variant }) {
  const { title, detail } = useTimerLabel(timer)
  const textProps = { variant, numberOfLines: 1, maxFontSizeMultiplier: 1.2 }
  return (
    <>
      <AppText {...textProps} style={styles.dish}>
        {title}
      </AppText>
      {detail !== '' && (
        <View style={styles.detail}>
          <AppText {...textProps}>{`· ${detail}`}</AppText>
        </View>
      )}
    </>
  )
})

/** The dish and activity. Unless it `isMultiline`, a long dish name is shortened so that the activity stays visible. */
export default function TimerLabel({ timer, variant = 'bodyBold', isMultiline = false }) {
  const { t, i18n } = useTranslation()
  const palette = usePalette()
  return (
    <View style={styles.row}>
      <Icon name={TIMER_STATE_ICONS[timer.state]} color={palette.timerColors[timer.color]} />
      {isMultiline ? (
        <AppText variant={variant} style={styles.dish}>
          {formatTimerLabel(timer, { t, language: i18n.language })}
        </AppText>
      ) : (
        <ShortText timer={timer} variant={variant} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 5 },
  dish: { flexShrink: 1 },
  detail: { maxWidth: 130 },
})
