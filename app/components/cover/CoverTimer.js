import { observer } from 'mobx-react-lite'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useAppStores } from '../../context/AppContext'
import { getCountdownLength } from '../../domain/timer/timerDisplay'
import { useComputed } from '../../hooks/useComputed'
import { LARGE_TARGET_SIZE } from '../../style/tokens'
import IconButton from '../core/IconButton'
import ShoppingCheckRow from '../shopping/ShoppingCheckRow'
import TimerControls from '../timer/TimerControls'
import TimerFace from '../timer/TimerFace'
import CoverTimerBars from './CoverTimerBars'

const PREVIEW_ITEM_COUNT = 3
// The screen's padding and the two buttons beside the digits.
const RESERVED_WIDTH = 150
const DIGIT_WIDTH_RATIO = 0.64
// The label, heat bar, controls and list items.
const RESERVED_HEIGHT = 270
const DIGIT_HEIGHT_RATIO = 1.2

function getCountdownFontSize(characterCount, { width, height }, insets) {
  const digitHeight = Math.max(LARGE_TARGET_SIZE, height - insets.top - insets.bottom - RESERVED_HEIGHT)
  return Math.floor(
    Math.min((width - RESERVED_WIDTH) / (characterCount * DIGIT_WIDTH_RATIO), digitHeight / DIGIT_HEIGHT_RATIO),
  )
}

function CoverTimer({ timer, openAppButton }) {
  const { t } = useTranslation()
  const { countdown, cover, layout, shopping, timers } = useAppStores()
  const insets = useSafeAreaInsets()
  const characterCount = useComputed(() => getCountdownLength(timer, countdown.getSeconds(timer)))
  const otherTimers = timers.timersByUrgency.filter(other => other.id !== timer.id)

  return (
    <>
      <View testID='cover-timer' style={styles.timer}>
        <TimerFace timer={timer} fontSize={getCountdownFontSize(characterCount, layout.windowSize, insets)}>
          <IconButton
            isLarge
            fill='control'
            icon='basket-outline'
            label={t('cover.showList')}
            onPress={() => cover.setListExpanded(true)}
          />
          {openAppButton}
        </TimerFace>
        <TimerControls timer={timer} canCancel={false} />
      </View>
      <ScrollView persistentScrollbar>
        <CoverTimerBars timers={otherTimers.filter(other => other.state !== 'running')} />
        {shopping.uncheckedItems.slice(0, PREVIEW_ITEM_COUNT).map(item => (
          <ShoppingCheckRow key={item.id} item={item} />
        ))}
        <CoverTimerBars timers={otherTimers.filter(other => other.state === 'running')} />
      </ScrollView>
    </>
  )
}

const styles = StyleSheet.create({
  timer: { gap: 4 },
})

export default observer(CoverTimer)
