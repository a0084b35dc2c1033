import { StyleSheet, View } from 'react-native'

import { MAX_BAR_WIDTH } from '../../style/tokens'
import AppText from './AppText'
import Icon from './Icon'

/** An empty or failed state. `children` are the actions that lead out of it. */
export default function EmptyState({ icon, title, message, style, children }) {
  return (
    <View style={[styles.container, style]}>
      <Icon name={icon} size={44} tone='accent' />
      <AppText role='heading' variant='title' style={styles.text}>
        {title}
      </AppText>
      {message && (
        <AppText tone='secondaryText' style={styles.text}>
          {message}
        </AppText>
      )}
      <View style={styles.actions}>{children}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    alignSelf: 'center',
    gap: 10,
    width: '100%',
    maxWidth: MAX_BAR_WIDTH,
    paddingHorizontal: 24,
    paddingTop: 64,
  },
  text: { maxWidth: '100%', textAlign: 'center' },
  actions: { alignSelf: 'stretch', gap: 8, marginTop: 10 },
})
