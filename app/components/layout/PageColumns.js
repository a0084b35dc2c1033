import { observer } from 'mobx-react-lite'
import { Children } from 'react'
import { StyleSheet, View } from 'react-native'

import { useAppStores } from '../../context/AppContext'
import { GUTTER } from '../../style/tokens'

export const getColumnGap = crease => 2 * GUTTER + (crease?.size ?? 0)

/** Two children, one below the other or, in a wide window, on either side of the crease. `gap` separates rows. */
function PageColumns({ gap, children }) {
  const { isWide, verticalCrease } = useAppStores().layout
  return (
    <View style={isWide ? [styles.row, { gap: getColumnGap(verticalCrease) }] : { gap }}>
      {Children.map(children, child => (
        <View style={[{ gap }, isWide && styles.column]}>{child}</View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  column: { flex: 1 },
})

export default observer(PageColumns)
