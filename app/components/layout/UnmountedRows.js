import { useWindowDimensions, View } from 'react-native'

/** Takes the space of the rows past a page's `mountHeight`, so that a fling does not stop at the last mounted one. */
export default function UnmountedRows() {
  return <View testID='unmounted-rows' style={{ height: useWindowDimensions().height }} />
}
