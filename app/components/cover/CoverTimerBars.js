import { observer } from 'mobx-react-lite'
import { StyleSheet } from 'react-native'

import { useAppStores } from '../../context/AppContext'
import HeatBarGrid from '../timer/HeatBarGrid'

/** A tap on one of `timers` makes it the Cover Screen's large timer. */
function CoverTimerBars({ timers }) {
  const { cover, layout } = useAppStores()
  return <HeatBarGrid timers={timers} width={layout.windowSize.width} onPress={cover.showTimer} style={styles.bars} />
}

const styles = StyleSheet.create({
  bars: { paddingVertical: 6 },
})

export default observer(CoverTimerBars)
