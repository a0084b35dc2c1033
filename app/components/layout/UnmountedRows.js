import { useWindowDimensions, View } from 'react-native'

/** Takes the space of the rows past a page's `mountLength`, so that a fling does not stop at the last mounted one. */
export default function UnmountedRows({ onLayout }) {
  return <View testID='unmounted-rows' onLayout={onLayout} style={{ height: useWindowDimensions().height }} />
}
