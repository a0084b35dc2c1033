import { StyleSheet, View } from 'react-native'

import AppText from './AppText'

/** `children` are actions at the end of the line. */
export default function SectionHeading({ title, variant = 'title', style, children }) {
  return (
    <View style={[styles.row, style]}>
      <AppText role='heading' variant={variant} style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: 8,
    minHeight: 44,
  },
  title: { flexGrow: 1, maxWidth: '100%' },
})
