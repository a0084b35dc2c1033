import { View } from 'react-native'

import { LARGE_TARGET_SIZE } from '../../style/tokens'
import Grid from '../layout/Grid'
import HeatBar from './HeatBar'

const BAR_GAP = 6
const MAX_COLUMN_COUNT = 3
const MIN_FULL_BAR_WIDTH = 285
const MIN_LARGE_DIGITS_BAR_WIDTH = 100

/** The bars condense into columns rather than exceed `maxHeight`. `onPress` receives a timer's id. */
export default function HeatBarGrid({ timers, width, maxHeight = 0, onPress, style }) {
  if (timers.length === 0) return null

  const maxRowCount = Math.max(1, Math.floor(maxHeight / (LARGE_TARGET_SIZE + BAR_GAP)))
  const columnCount = timers.length <= maxRowCount ? 1 : Math.min(MAX_COLUMN_COUNT, timers.length)
  const barWidth = width / columnCount
  const isCondensed = columnCount > 1 && barWidth < MIN_FULL_BAR_WIDTH
  const isNarrow = barWidth < MIN_LARGE_DIGITS_BAR_WIDTH
  return (
    <View testID='heat-bars' style={style}>
      <Grid columnCount={columnCount} gap={BAR_GAP}>
        {timers.map(timer => (
          <HeatBar key={timer.id} timer={timer} isCondensed={isCondensed} isNarrow={isNarrow} onPress={onPress} />
        ))}
      </Grid>
    </View>
  )
}
