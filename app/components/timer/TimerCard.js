import { memo } from 'react'
import { StyleSheet } from 'react-native'

import { RADIUS } from '../../style/tokens'
import Material from '../core/Material'
import TimerControls from './TimerControls'
import TimerFace from './TimerFace'

function TimerCard({ timer }) {
  return (
    <Material kind='iron' testID='timer-card' style={styles.card}>
      <TimerFace timer={timer} isLabelMultiline />
      <TimerControls timer={timer} />
    </Material>
  )
}

const styles = StyleSheet.create({
  card: { gap: 12, padding: 14, borderRadius: RADIUS },
})

export default memo(TimerCard)
