import { observer } from 'mobx-react-lite'
import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import ReviewPrompt from '../components/annotation/ReviewPrompt'
import AppText from '../components/core/AppText'
import Chip from '../components/core/Chip'
import Icon from '../components/core/Icon'
import { inlineFieldStyle } from '../components/core/InlineField'
import SectionHeading from '../components/core/SectionHeading'
import Touchable from '../components/core/Touchable'
import TabScrollView from '../components/layout/TabScrollView'
import ActiveFilters from '../components/library/ActiveFilters'
import CatalogStatus from '../components/library/CatalogStatus'
import ChapterGrid from '../components/library/ChapterGrid'
import CollectionCarousel from '../components/library/CollectionCarousel'
import CookingCarousel from '../components/library/CookingCarousel'
import FilterChip from '../components/library/FilterChip'
import FiltersChip from '../components/library/FiltersChip'
import LastSections from '../components/library/LastSections'
import { CookedRecently, Ideas, ListShortcuts } from '../components/library/RecipeSections'
import TodaysDishes from '../components/plan/TodaysDishes'
import SettingsButton from '../components/settings/SettingsButton'
import { useAppStores } from '../context/AppContext'
import { useMountLength } from '../hooks/useMountLength'
import { chipRow } from '../style/tokens'

function LibraryScreen({ navigation }) {
  const { t } = useTranslation()
  const { library } = useAppStores()
  const [mountLength, updateMountLength] = useMountLength()
  const showResults = useCallback(criteria => navigation.navigate('SearchResults', criteria), [navigation])

  function showSurprise() {
    const recipeId = library.pickSurpriseId({})
    if (recipeId) navigation.navigate('RecipeDetail', { recipeId })
  }

  return (
    <TabScrollView testID='library-page' onScroll={updateMountLength} contentStyle={styles.content}>
      <SectionHeading variant='display' title='Simmerfold'>
        <SettingsButton />
      </SectionHeading>
      <Touchable
        fill='surface'
        aria-label={t('library.search')}
        onPress={() => showResults({ focusesSearch: true })}
        style={inlineFieldStyle}
      >
        <Icon name='magnify' size={22} />
        <AppText tone='secondaryText' style={styles.searchText}>
          {t('library.searchPlaceholder')}
        </AppText>
      </Touchable>
      <View style={chipRow}>
        <FilterChip filterName='isQuick' />
        <Chip icon='dice-5-outline' label={t('library.surpriseMe')} onPress={showSurprise} />
        <FiltersChip onShowResults={showResults} />
        <ListShortcuts onShowResults={showResults} />
      </View>
      <ActiveFilters />
      <CatalogStatus />
      <ReviewPrompt />
      <CookingCarousel />
      <TodaysDishes />
      <Ideas />
      <ChapterGrid onShowResults={showResults} />
      <CookedRecently />
      <CollectionCarousel onShowResults={showResults} />
      <LastSections mountLength={mountLength} onShowResults={showResults} />
    </TabScrollView>
  )
}

const styles = StyleSheet.create({
  content: { maxWidth: '100%', gap: 10 },
  searchText: { flex: 1 },
})

export default observer(LibraryScreen)
