import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import EmptyState from '../core/EmptyState'
import IconButton from '../core/IconButton'
import ScreenFooter from '../layout/ScreenFooter'
import ScreenHeader from '../layout/ScreenHeader'

/** Stands where a recipe is loading, missing or unreadable. A read takes milliseconds, so loading shows no spinner. */
export default function RecipePlaceholder({ isLoading, hasFailed, onBack }) {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  if (isLoading) {
    const style = [styles.backButton, { marginTop: insets.top + 4 }]
    return onBack && <IconButton icon='arrow-left' label={t('common.back')} onPress={onBack} style={style} />
  }

  return (
    <View style={styles.fill}>
      <ScreenHeader onBack={onBack} />
      <EmptyState
        icon='book-remove-outline'
        title={t(hasFailed ? 'errors.read' : 'recipe.missing')}
        style={styles.fill}
      />
      <ScreenFooter />
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // In the position of the recipe bar's button, which replaces it.
  backButton: { alignSelf: 'flex-start', marginLeft: 6 },
})
