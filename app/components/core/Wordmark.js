import { Image, StyleSheet, View } from 'react-native'

import appIcon from '../../../assets/images/icon.png'
import AppText from './AppText'

export default function Wordmark({ caption }) {
  return (
    <View style={styles.container}>
      <Image aria-hidden source={appIcon} style={styles.icon} />
      <AppText role='heading' variant='display'>
        Simmerfold
      </AppText>
      <AppText tone='secondaryText' style={styles.caption}>
        {caption}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: 4, paddingVertical: 12 },
  icon: { width: 88, height: 88, marginBottom: 8, borderRadius: 22 },
  caption: { textAlign: 'center' },
})
