import { StyleSheet } from 'react-native'

import { LARGE_TARGET_SIZE } from '../../style/tokens'
import Icon from './Icon'
import Touchable from './Touchable'

export default function IconButton({ icon, label, tone = 'text', isLarge = false, style, ...touchableProps }) {
  return (
    <Touchable aria-label={label} style={[styles.button, isLarge && styles.large, style]} {...touchableProps}>
      <Icon name={icon} size={24} tone={tone} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: LARGE_TARGET_SIZE / 2 },
  large: { width: LARGE_TARGET_SIZE, height: LARGE_TARGET_SIZE },
})
