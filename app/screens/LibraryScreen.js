import { observer } from 'mobx-react-lite'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import AppButton from '../components/core/AppButton'
import AppText from '../components/core/AppText'
import Chip from '../components/core/Chip'
import Icon from '../components/core/Icon'
import { inlineFieldStyle } from '../components/core/InlineField'
import SectionHeading from '../components/core/SectionHeading'
import Touchable from '../components/core/Touchable'
import TabScrollView from '../components/layout/TabScrollView'
import CatalogStatus from '../components/library/CatalogStatus'
import ChapterGrid from '../components/library/ChapterGrid'
import CollectionCarousel from '../components/library/CollectionCarousel'
import FilterChip from '../components/library/FilterChip'
import RecipeCarousel from '../components/library/RecipeCarousel'
import { useAppStores } from '../context/AppContext'
import { formatRecipeCount } from '../i18n/formatters'

function LibraryScreen({ navigation }) {
  const { t, i18n } = useTranslation()
  const { library, recipes, sessions } = useAppStores()
  const openResults = criteria => navigation.navigate('SearchResults', criteria)
  const openDetail = recipeId => recipeId && navigation.navigate('RecipeDetail', { recipeId })
  const cookingSummaries = recipes.getSummaries(sessions.cookingRecipeIds)

  return (
    <TabScrollView contentStyle={styles.content}>
      <SectionHeading variant='display' title='Simmerfold' />
      <Touchable
        fill='surface'
        aria-label={t('library.search')}
        onPress={() => openResults({ focusesSearch: true })}
        style={inlineFieldStyle}
      >
        <Icon name='magnify' size={22} />
        <AppText tone='secondaryText' style={styles.searchText}>
          {t('library.searchPlaceholder')}
        </AppText>
      </Touchable>
      <View style={styles.chips}>
        <FilterChip filterName='isQuick' />
        {library.filters.isVegetarian && <FilterChip filterName='isVegetarian' />}
        {library.filters.isPorkFree && <FilterChip filterName='isPorkFree' />}
        <Chip
          icon='dice-5-outline'
          label={t('library.surpriseMe')}
          onPress={() => openDetail(library.pickSurpriseId({}))}
        />
        {library.hasActiveFilter && (
          <AppButton
            variant='link'
            icon='arrow-right'
            label={formatRecipeCount(library.findRecipes({}).length, { t, language: i18n.language })}
            onPress={() => openResults({})}
          />
        )}
      </View>
      <CatalogStatus />
      {cookingSummaries.length > 0 && (
        <RecipeCarousel
          title={t('library.cookingNow')}
          summaries={cookingSummaries}
          onOpenRecipe={recipeId => navigation.navigate('CookMode', { recipeId })}
        />
      )}
      <ChapterGrid onOpenChapter={chapter => openResults({ chapter })} />
      <CollectionCarousel onOpenCollection={collectionId => openResults({ collectionId })} />
      <RecipeCarousel
        title={t('library.favorites')}
        summaries={library.favoriteSummaries}
        emptyText={t('library.noFavorites')}
        onOpenRecipe={openDetail}
        onSeeAll={() => openResults({ isFavorite: true })}
      />
      <RecipeCarousel
        title={t('library.myRecipes')}
        summaries={library.userSummaries}
        emptyText={t('library.noUserRecipes')}
        onOpenRecipe={openDetail}
        onSeeAll={() => openResults({ isUserRecipe: true })}
      />
    </TabScrollView>
  )
}

const styles = StyleSheet.create({
  content: { maxWidth: '100%' },
  searchText: { flex: 1 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
})

export default observer(LibraryScreen)
