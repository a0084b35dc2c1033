// Each section observes its own list, so that a change to one list does not re-render the whole Library.
import { observer } from 'mobx-react-lite'
import { useTranslation } from 'react-i18next'

import { useAppStores } from '../../context/AppContext'
import { formatDate, formatRecipeCount, joinCaption } from '../../i18n/formatters'
import Chip from '../core/Chip'
import RecipeCarousel from './RecipeCarousel'

const FAVORITE_CRITERIA = { isFavorite: true }
const USER_RECIPE_CRITERIA = { isUserRecipe: true, sortOrder: 'newest' }
const COOKED_CRITERIA = { isCooked: true, sortOrder: 'lastCooked' }

export const Ideas = observer(function Ideas() {
  const { t } = useTranslation()
  const { browse, catalog, library } = useAppStores()
  const areFiltersTooStrict = library.hasActiveFilter && !catalog.isSeeding && !catalog.hasSeedFailed
  return (
    <RecipeCarousel
      title={t('library.ideas')}
      summaries={browse.ideas}
      emptyText={areFiltersTooStrict && t('library.noIdeas')}
    />
  )
})

export const CookedRecently = observer(function CookedRecently() {
  const { t } = useTranslation()
  const { browse, history } = useAppStores()
  return (
    <RecipeCarousel
      title={t('library.cookedRecently')}
      summaries={browse.cookedSummaries}
      criteria={COOKED_CRITERIA}
      formatCaption={({ id }) => formatDate(history.getCookedDates(id)[0], t)}
    />
  )
})

export const Favorites = observer(function Favorites() {
  const { t } = useTranslation()
  return (
    <RecipeCarousel
      title={t('library.favorites')}
      summaries={useAppStores().library.favoriteSummaries}
      emptyText={t('library.noFavorites')}
      criteria={FAVORITE_CRITERIA}
    />
  )
})

export const UserRecipes = observer(function UserRecipes() {
  const { t } = useTranslation()
  return (
    <RecipeCarousel
      title={t('library.myRecipes')}
      summaries={useAppStores().library.userSummaries}
      emptyText={t('library.noUserRecipes')}
      criteria={USER_RECIPE_CRITERIA}
    />
  )
})

/** Chips that lead to My Recipes and Favorites for the top of the Library. An empty list has none. */
export const ListShortcuts = observer(function ListShortcuts({ onShowResults }) {
  const { t, i18n } = useTranslation()
  const { userSummaries, favoriteSummaries } = useAppStores().library

  const renderShortcut = (label, icon, { length }, criteria) =>
    length > 0 && (
      <Chip
        icon={icon}
        label={label}
        aria-label={joinCaption([label, formatRecipeCount(length, { t, language: i18n.language })])}
        onPress={() => onShowResults(criteria)}
      />
    )
  return (
    <>
      {renderShortcut(t('library.myRecipes'), 'notebook-outline', userSummaries, USER_RECIPE_CRITERIA)}
      {renderShortcut(t('library.favorites'), 'heart-outline', favoriteSummaries, FAVORITE_CRITERIA)}
    </>
  )
})
