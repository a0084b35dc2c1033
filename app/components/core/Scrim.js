import { Pressable, StyleSheet } from 'react-native'

import { usePressHandler } from '../../hooks/usePressHandler'

/** Dims whatever is behind a sheet or menu. */
export default function Scrim({ color, onPress, ...pressableProps }) {
  const handlePress = usePressHandler(onPress)
  return (
    <Pressable
      onPress={handlePress}
      style={[StyleSheet.absoluteFill, { backgroundColor: color }]}
      {...pressableProps}
    />
  )
}
