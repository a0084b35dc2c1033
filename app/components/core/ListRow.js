import { StyleSheet, View } from 'react-native'

import { LARGE_TARGET_SIZE, RADIUS } from '../../style/tokens'
import AppText from './AppText'
import Icon from './Icon'
import Touchable from './Touchable'

/** A menu or settings row. `children` go at its end. */
export default function ListRow({ icon, label, description, tone, children, ...touchableProps }) {
  return (
    <Touchable fill='surface' aria-label={label} accessibilityHint={description} style={styles.row} {...touchableProps}>
      <Icon name={icon} size={22} tone={tone} />
      <View style={styles.texts}>
        <AppText tone={tone}>{label}</AppText>
        {description && (
          <AppText variant='caption' tone='secondaryText'>
            {description}
          </AppText>
        )}
      </View>
      {children}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: LARGE_TARGET_SIZE,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADIUS,
  },
  texts: { flex: 1 },
})
