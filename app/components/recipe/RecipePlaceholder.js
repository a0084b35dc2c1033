import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import EmptyState from '../core/EmptyState'
import ScreenHeader from '../layout/ScreenHeader'

/** Stands where a recipe is loading, missing or unreadable. A read takes milliseconds, so loading shows no spinner. */
export default function RecipePlaceholder({ isLoading, hasFailed, onBack }) {
  const { t } = useTranslation()
  return (
    <View style={styles.fill}>
      <ScreenHeader onBack={onBack} />
      {!isLoading && <EmptyState icon='book-remove-outline' title={t(hasFailed ? 'errors.read' : 'recipe.missing')} />}
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
})
