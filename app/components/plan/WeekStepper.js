import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import IconButton from '../core/IconButton'

/** `children` name the week that is `offset` weeks from now. */
export default function WeekStepper({ offset, minOffset = -Infinity, onChange, children }) {
  const { t } = useTranslation()
  return (
    <View style={styles.row}>
      <View accessibilityLiveRegion='polite' style={styles.texts}>
        {children}
      </View>
      <IconButton
        isRepeatable
        icon='chevron-left'
        label={t('plan.showPrevious')}
        disabled={offset <= minOffset}
        onPress={() => onChange(offset - 1)}
      />
      <IconButton isRepeatable icon='chevron-right' label={t('plan.showNext')} onPress={() => onChange(offset + 1)} />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
})
