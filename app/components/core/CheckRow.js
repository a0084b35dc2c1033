import { StyleSheet, View } from 'react-native'

import { useAppStores } from '../../context/AppContext'
import { LARGE_TARGET_SIZE } from '../../style/tokens'
import Icon from './Icon'
import Touchable from './Touchable'

export default function CheckRow({ label, isChecked, onToggle, style, children, ...touchableProps }) {
  const { device } = useAppStores()

  function handlePress() {
    device.playTick()
    return onToggle()
  }

  return (
    <Touchable
      role='checkbox'
      aria-label={label}
      aria-checked={isChecked}
      onPress={handlePress}
      style={[styles.row, style]}
      {...touchableProps}
    >
      <Icon
        name={isChecked ? 'check-circle' : 'circle-outline'}
        size={28}
        tone={isChecked ? 'accent' : 'secondaryText'}
      />
      <View style={styles.content}>{children}</View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: LARGE_TARGET_SIZE, paddingVertical: 6 },
  content: { flex: 1 },
})
