import { Children } from 'react'
import { StyleSheet, View } from 'react-native'

/**
 * Buttons share one row while their labels fit, and wrap when they do not. With `minButtonWidth`, they stay in one row
 * down to that width, and their labels wrap instead.
 */
export default function ButtonRow({ minButtonWidth, children, style }) {
  return (
    <View style={[styles.row, style]}>
      {Children.map(
        children,
        child => child && <View style={[styles.cell, { flexBasis: minButtonWidth }]}>{child}</View>,
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  cell: { flexGrow: 1, maxWidth: '100%' },
})
