import { StyleSheet, View } from 'react-native'
import { Switch } from 'react-native-paper'

import ListRow from '../core/ListRow'

/** The whole row is the control; the switch only shows its state. */
export default function SwitchRow({ isOn, onToggle, ...listRowProps }) {
  return (
    <ListRow role='switch' aria-checked={isOn} onPress={onToggle} {...listRowProps}>
      <View aria-hidden style={styles.indicator}>
        <Switch value={isOn} />
      </View>
    </ListRow>
  )
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
})
