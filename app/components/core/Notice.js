import { StyleSheet, View } from 'react-native'

import { usePalette } from '../../context/PaletteContext'
import { useAnnouncement } from '../../hooks/useAnnouncement'
import { RADIUS } from '../../style/tokens'
import AppButton from './AppButton'
import AppText from './AppText'
import Icon from './Icon'

export default function Notice({ icon = 'alert-circle-outline', text, actionLabel, onAction }) {
  const palette = usePalette()
  useAnnouncement(text)
  return (
    <View style={[styles.notice, { borderColor: palette.accent, backgroundColor: palette.page }]}>
      <Icon name={icon} size={22} tone='accent' />
      <View style={styles.content}>
        <AppText role='alert' style={styles.text}>
          {text}
        </AppText>
        {actionLabel && <AppButton variant='link' label={actionLabel} onPress={onAction} style={styles.action} />}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 10, padding: 12, borderWidth: 1, borderRadius: RADIUS },
  content: { flex: 1, alignItems: 'flex-start' },
  text: { maxWidth: '100%' },
  action: { marginBottom: -10 },
})
