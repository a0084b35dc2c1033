import { FlashList } from '@shopify/flash-list'
import { observer } from 'mobx-react-lite'
import { useEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useAppStores } from '../../context/AppContext'
import { formatRecipeCount } from '../../i18n/formatters'
import { GUTTER, RADIUS } from '../../style/tokens'
import AppText from '../core/AppText'
import Emblem from '../core/Emblem'
import EmptyState from '../core/EmptyState'
import Material from '../core/Material'
import CatalogStatus from './CatalogStatus'
import RecipeRow from './RecipeRow'

// FlashList would otherwise scroll to keep a previously visible row in view when the ranking changes.
const CONTENT_POSITION_OPTIONS = { disabled: true }

const NoResults = observer(function NoResults({ query }) {
  const { t } = useTranslation()
  const { library, catalog } = useAppStores()
  if (catalog.isSeeding) return null
  if (query && !library.hasUnfilteredMatch(query)) {
    return (
      <EmptyState icon='magnify' title={t('library.noIngredientMatch')} message={t('library.noIngredientMatchHint')} />
    )
  }
  return (
    <EmptyState icon='filter-outline' title={t('library.noFilterMatch')} message={t('library.noFilterMatchHint')} />
  )
})

function ResultList({ summaries, criteria, collection, selectedId, onOpenRecipe }) {
  const { t, i18n } = useTranslation()
  const listRef = useRef(null)

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false })
  }, [criteria])

  const header = (
    <View style={styles.header}>
      <CatalogStatus />
      {collection && (
        <Material kind='iron' style={styles.collection}>
          <Emblem collectionEmblem={collection.emblem} size={60} />
          <AppText variant='subtitle' style={styles.description}>
            {collection.description[i18n.language]}
          </AppText>
        </Material>
      )}
      {summaries.length > 0 && (
        <AppText variant='caption' tone='secondaryText' accessibilityLiveRegion='polite'>
          {formatRecipeCount(summaries.length, { t, language: i18n.language })}
        </AppText>
      )}
    </View>
  )

  return (
    <FlashList
      ref={listRef}
      data={summaries}
      keyExtractor={summary => summary.id}
      renderItem={({ item }) => (
        <RecipeRow summary={item} isSelected={item.id === selectedId} onPress={onOpenRecipe} style={styles.row} />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={<NoResults query={criteria.query} />}
      maintainVisibleContentPosition={CONTENT_POSITION_OPTIONS}
      keyboardShouldPersistTaps='handled'
      keyboardDismissMode='on-drag'
      contentContainerStyle={styles.content}
    />
  )
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingBottom: GUTTER },
  header: { gap: 8, paddingBottom: 8 },
  collection: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12, borderRadius: RADIUS },
  description: { flex: 1 },
  row: { marginBottom: 8 },
})

export default observer(ResultList)
