import { Children } from 'react'
import { StyleSheet, View } from 'react-native'

export default function Grid({ columnCount, gap = 8, children }) {
  // Rounding down keeps a row from wrapping when the percentages add up to a hair over 100.
  const cellStyle = { width: `${Math.floor(10_000 / columnCount) / 100}%`, padding: gap / 2 }
  return (
    <View style={[styles.grid, { margin: -gap / 2 }]}>
      {Children.map(children, child => (
        <View style={cellStyle}>{child}</View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
})
