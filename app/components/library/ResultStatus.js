// What a result list shows above, below or instead of its rows. Each part observes only what it shows of the
// RecipeList, so that a keystroke renders little besides the rows.
import { observer } from 'mobx-react-lite'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useAppStores } from '../../context/AppContext'
import { isPersonalList } from '../../domain/search/recipeFilters'
import { useComputed } from '../../hooks/useComputed'
import { formatNumber } from '../../domain/quantity/formatNumber'
import { formatDuration, formatRecipeCount, joinCaption } from '../../i18n/formatters'
import { RADIUS } from '../../style/tokens'
import AppButton from '../core/AppButton'
import AppText from '../core/AppText'
import Emblem from '../core/Emblem'
import EmptyState from '../core/EmptyState'
import Material from '../core/Material'
import CatalogStatus from './CatalogStatus'
import SortButton from './SortButton'

const ResultCount = observer(function ResultCount({ list }) {
  const { t, i18n } = useTranslation()
  const { library } = useAppStores()
  const { recipeCount, hiddenCount } = list.results
  const areFiltersSuspended = library.hasActiveFilter && (list.criteria.showsHidden || isPersonalList(list.criteria))
  const parts = [
    formatRecipeCount(recipeCount, { t, language: i18n.language }),
    hiddenCount > 0 && t('filters.hiddenCount', { amount: formatNumber(hiddenCount, i18n.language, 0) }),
    areFiltersSuspended && !list.criteria.isQuick && t('filters.nothingHidden'),
  ]
  return (
    <AppText variant='caption' tone='secondaryText' accessibilityLiveRegion='polite' style={styles.count}>
      {joinCaption(parts)}
    </AppText>
  )
})

export const CorrectionNotice = observer(function CorrectionNotice({ list, style }) {
  const { t } = useTranslation()
  const corrections = useComputed(() => list.results.corrections)
  if (corrections.length === 0) return null

  const joinWords = key => corrections.map(correction => correction[key]).join(', ')
  return (
    <AppText variant='caption' accessibilityLiveRegion='polite' style={style}>
      {t('search.corrected', { typed: joinWords('typed'), corrected: joinWords('corrected') })}
    </AppText>
  )
})

export const ResultHeader = observer(function ResultHeader({ list }) {
  const { i18n } = useTranslation()
  const { collection } = list
  const hasCount = useComputed(() => list.results.recipeCount + list.results.hiddenCount > 0)
  const hasRows = useComputed(() => list.results.recipeCount > 0)

  return (
    <View>
      <CatalogStatus />
      {collection && (
        <Material kind='iron' style={styles.collection}>
          <Emblem collectionEmblem={collection.emblem} size={60} />
          <AppText variant='subtitle' style={styles.description}>
            {collection.description[i18n.language]}
          </AppText>
        </Material>
      )}
      <CorrectionNotice list={list} style={styles.correction} />
      {hasCount && (
        <View style={styles.countRow}>
          <ResultCount list={list} />
          {hasRows && <SortButton list={list} />}
        </View>
      )}
    </View>
  )
})

export const HiddenRecipesButton = observer(function HiddenRecipesButton({ list }) {
  const { t } = useTranslation()
  const { showsHidden } = list.criteria
  const hasHiddenRecipes = useComputed(() => list.results.hiddenCount > 0)
  if (!hasHiddenRecipes && !showsHidden) return null

  return (
    <AppButton
      variant='link'
      label={t(showsHidden ? 'filters.hideAgain' : 'filters.showHidden')}
      onPress={() => list.updateCriteria({ showsHidden: !showsHidden })}
    />
  )
})

export const NoResults = observer(function NoResults({ list }) {
  const { t } = useTranslation()
  const { catalog, library } = useAppStores()
  if (catalog.isSeeding) return null

  const { hasQueryMatch, maxMinutes } = list.results
  const { query, isFavorite, isUserRecipe } = list.criteria
  if (query === '' && isFavorite && library.favoriteSummaries.length === 0) {
    return <EmptyState icon='heart-outline' title={t('library.noFavorites')} />
  }
  if (query === '' && isUserRecipe && library.userSummaries.length === 0) {
    return <EmptyState icon='notebook-outline' title={t('library.noUserRecipes')} />
  }
  if (hasQueryMatch) {
    return (
      <EmptyState icon='filter-outline' title={t('library.noFilterMatch')} message={t('library.noFilterMatchHint')} />
    )
  }
  if (maxMinutes) {
    const title = t('search.noMatchInTime', { time: formatDuration(maxMinutes * 60, t) })
    return <EmptyState icon='timer-sand' title={title} message={t('search.noMatchInTimeHint')} />
  }
  return (
    <EmptyState icon='magnify' title={t('library.noIngredientMatch')} message={t('library.noIngredientMatchHint')} />
  )
})

const styles = StyleSheet.create({
  collection: { flexDirection: 'row', alignItems: 'center', gap: 12, marginTop: 6, padding: 12, borderRadius: RADIUS },
  description: { flex: 1 },
  correction: { marginTop: 6 },
  countRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 12 },
  count: { flexGrow: 1, flexBasis: 120 },
})
