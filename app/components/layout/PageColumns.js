import { observer } from 'mobx-react-lite'
import { Children } from 'react'
import { StyleSheet, View } from 'react-native'

import { useAppStores } from '../../context/AppContext'
import { GUTTER } from '../../style/tokens'

/** Two children, one below the other or, in a wide window, on either side of the crease. `gap` separates rows. */
function PageColumns({ gap, children }) {
  const { isWide, verticalCrease } = useAppStores().layout
  return (
    <View style={isWide ? [styles.row, { gap: 2 * GUTTER + (verticalCrease?.size ?? 0) }] : { gap }}>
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
