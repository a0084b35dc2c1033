import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useAppStores } from '../../context/AppContext'
import { LARGE_TARGET_SIZE, RADIUS } from '../../style/tokens'
import AppText from '../core/AppText'
import Material from '../core/Material'
import Touchable from '../core/Touchable'
import CountdownText from './CountdownText'
import TimerLabel from './TimerLabel'

// The label and the countdown share one row.
const MAX_FONT_SCALE = 1.2

function TimerStrip({ style }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { timers } = useAppStores()
  const [timer, ...otherTimers] = timers.timersByUrgency
  if (!timer) return null

  function openTimers() {
    if (otherTimers.length === 0 || timer.state === 'done') timers.openTimer(timer.id)
    else navigation.navigate('TimersPanel')
  }

  return (
    <Touchable testID='timer-strip' onPress={openTimers} style={style}>
      <Material kind='iron' style={styles.strip}>
        <View style={styles.labels}>
          <TimerLabel timer={timer} variant='body' />
          {otherTimers.length > 0 && (
            <AppText
              variant='caption'
              tone='secondaryText'
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={styles.moreCount}
            >
              {t('timers.more', { count: otherTimers.length })}
            </AppText>
          )}
        </View>
        <CountdownText
          timer={timer}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          tone={timer.state === 'done' ? 'accent' : 'text'}
        />
      </Material>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: LARGE_TARGET_SIZE,
    paddingHorizontal: 14,
    borderRadius: RADIUS,
  },
  labels: { flex: 1 },
  moreCount: { marginLeft: 25 },
})

export default observer(TimerStrip)
