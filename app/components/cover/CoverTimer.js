import { observer } from 'mobx-react-lite'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'

import { useAppStores } from '../../context/AppContext'
import IconButton from '../core/IconButton'
import ShoppingCheckRow from '../shopping/ShoppingCheckRow'
import HeatBar from '../timer/HeatBar'
import TimerControls from '../timer/TimerControls'
import TimerFace from '../timer/TimerFace'

const PREVIEW_ITEM_COUNT = 3
// The screen's padding and the two buttons beside the digits.
const RESERVED_WIDTH = 150
const DIGIT_WIDTH_RATIO = 0.64
const MAX_HEIGHT_SHARE = 0.18

function getCountdownFontSize(timer, { width, height }) {
  const characterCount = (timer.durationSec >= 3600 ? '00:00:00' : '00:00').length + (timer.state === 'done' ? 1 : 0)
  return Math.floor(
    Math.min((width - RESERVED_WIDTH) / (characterCount * DIGIT_WIDTH_RATIO), height * MAX_HEIGHT_SHARE),
  )
}

function CoverTimer({ timer, openAppButton }) {
  const { t } = useTranslation()
  const { cover, layout, shopping, timers } = useAppStores()
  const otherTimers = timers.timersByUrgency.filter(other => other.id !== timer.id)

  const renderOtherTimer = other => <HeatBar key={other.id} timer={other} onPress={cover.pinTimer} />

  return (
    <>
      <View testID='cover-timer' style={styles.timer}>
        <TimerFace timer={timer} fontSize={getCountdownFontSize(timer, layout.windowSize)}>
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
      <ScrollView persistentScrollbar contentContainerStyle={styles.list}>
        {otherTimers.filter(other => other.state === 'done').map(renderOtherTimer)}
        {shopping.uncheckedItems.slice(0, PREVIEW_ITEM_COUNT).map(item => (
          <ShoppingCheckRow key={item.id} item={item} />
        ))}
        {otherTimers.filter(other => other.state !== 'done').map(renderOtherTimer)}
      </ScrollView>
    </>
  )
}

const styles = StyleSheet.create({
  timer: { gap: 10 },
  list: { gap: 4, paddingVertical: 6 },
})

export default observer(CoverTimer)
