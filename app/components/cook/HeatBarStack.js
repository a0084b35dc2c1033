import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import { useAppStores } from '../../context/AppContext'
import { GUTTER, LARGE_TARGET_SIZE } from '../../style/tokens'
import Grid from '../layout/Grid'
import HeatBar from '../timer/HeatBar'

const BAR_GAP = 6
const MAX_HEIGHT_SHARE = 0.3
const MAX_COLUMN_COUNT = 3
const MIN_FULL_BAR_WIDTH = 300

/** The bars condense into columns rather than take more than their share of a pane of `paneSize`. */
function HeatBarStack({ paneSize }) {
  const { visibleTimers, openTimer } = useAppStores().timers
  if (visibleTimers.length === 0) return null

  const maxRowCount = Math.max(1, Math.floor((paneSize.height * MAX_HEIGHT_SHARE) / (LARGE_TARGET_SIZE + BAR_GAP)))
  const columnCount = Math.min(MAX_COLUMN_COUNT, Math.ceil(visibleTimers.length / maxRowCount))
  const isCondensed = columnCount > 1 && paneSize.width / columnCount < MIN_FULL_BAR_WIDTH
  return (
    <View testID='heat-bars' style={styles.stack}>
      <Grid columnCount={columnCount} gap={BAR_GAP}>
        {visibleTimers.map(timer => (
          <HeatBar key={timer.id} timer={timer} isCondensed={isCondensed} onPress={openTimer} />
        ))}
      </Grid>
    </View>
  )
}

const styles = StyleSheet.create({
  stack: { paddingHorizontal: GUTTER, paddingTop: BAR_GAP, paddingBottom: GUTTER },
})

export default observer(HeatBarStack)
