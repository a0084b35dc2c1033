import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import AppText from '../core/AppText'
import IconButton from '../core/IconButton'
import Material from '../core/Material'

const LinenMaterial = props => <Material kind='linen' {...props} />

/** A `field` stands in for the title. `actions` go at the end of that line, and `children` below it. */
export default function ScreenHeader({ title, field, backIcon = 'arrow-left', onBack, actions, children }) {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  // A field has the color of linen.
  const Background = field ? View : LinenMaterial
  return (
    <Background style={{ paddingTop: insets.top }}>
      <View style={styles.bar}>
        {onBack && <IconButton icon={backIcon} label={t('common.back')} onPress={onBack} />}
        <View style={styles.title}>
          {field}
          {title && (
            <AppText role='heading' variant='title'>
              {title}
            </AppText>
          )}
        </View>
        {actions}
      </View>
      {children}
    </Background>
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: 4, minHeight: 56, paddingHorizontal: 6 },
  title: { flex: 1, paddingVertical: 4 },
})
