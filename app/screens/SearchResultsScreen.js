import { useIsFocused, usePreventRemove } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import IconButton from '../components/core/IconButton'
import HingeShadow from '../components/layout/HingeShadow'
import ScreenFooter from '../components/layout/ScreenFooter'
import ScreenFrame from '../components/layout/ScreenFrame'
import ScreenHeader from '../components/layout/ScreenHeader'
import { getCriterionLabel } from '../components/library/filterLabels'
import ResultList from '../components/library/ResultList'
import SearchControls from '../components/library/SearchControls'
import SearchField from '../components/library/SearchField'
import RecipeView from '../components/recipe/RecipeView'
import { useAppStores } from '../context/AppContext'
import { usePalette } from '../context/PaletteContext'
import { SHEET_CRITERIA } from '../domain/search/recipeFilters'
import { RecipeList } from '../store/library/RecipeList'
import { GUTTER } from '../style/tokens'

const MAX_LIST_WIDTH = 400
const MIN_THREE_COLUMN_WIDTH = 1100

function getTitle({ criteria, collection }, { t, language }) {
  if (collection) return collection.name[language]
  if (criteria.isCooked) return t('library.cookedRecently')
  if (criteria.isUserRecipe) return t('library.myRecipes')
  if (criteria.isFavorite) return t('library.favorites')
  if (criteria.chapter) return t(`chapters.${criteria.chapter}`)
  const name = SHEET_CRITERIA.find(criterionName => criteria[criterionName])
  return name ? getCriterionLabel(name, criteria[name], t) : t('library.allRecipes')
}

// A component of its own, so that a change of focus does not re-render the list.
function BackInterceptor({ onBack }) {
  usePreventRemove(useIsFocused(), onBack)
  return null
}

function SearchResultsScreen({ navigation, route }) {
  const { t, i18n } = useTranslation()
  const { catalog, layout, library } = useAppStores()
  const palette = usePalette()
  const insets = useSafeAreaInsets()
  const { focusesSearch, ...initialCriteria } = route.params
  const [list] = useState(() => new RecipeList({ library, catalog }, initialCriteria))
  const [selectedId, setSelectedId] = useState(null)
  const clearSelection = () => setSelectedId(null)

  const { isWide, verticalCrease: crease, windowSize } = layout
  const title = focusesSearch ? null : getTitle(list, { t, language: i18n.language })
  const searchField = <SearchField autoFocus={focusesSearch} onChange={list.updateCriteria} />
  const shownId = selectedId ?? (isWide ? list.firstRecipeId : null)
  // A recipe that was open beside the list stays open, alone, when the window narrows.
  const isListHidden = !isWide && selectedId !== null

  function showRecipe(recipeId) {
    if (!recipeId) return
    Keyboard.dismiss()
    if (isWide) setSelectedId(recipeId)
    else navigation.navigate('RecipeDetail', { recipeId })
  }

  const listColumnStyle = crease
    ? { width: crease.offset - insets.left, marginRight: crease.size }
    : { width: Math.min(MAX_LIST_WIDTH, windowSize.width * 0.45), borderRightWidth: 1, borderColor: palette.border }
  return (
    <ScreenFrame style={styles.frame}>
      {isListHidden && <BackInterceptor onBack={clearSelection} />}
      <View
        aria-hidden={isListHidden}
        collapsable={false}
        style={[isWide ? listColumnStyle : styles.fill, isListHidden && styles.hidden]}
      >
        <ScreenHeader
          title={title}
          field={focusesSearch && searchField}
          onBack={navigation.goBack}
          actions={
            <IconButton
              icon='dice-5-outline'
              label={t('library.surpriseMe')}
              onPress={() => showRecipe(library.pickSurpriseId(list.criteria))}
            />
          }
        />
        {!focusesSearch && <View style={styles.field}>{searchField}</View>}
        <SearchControls list={list} title={title} />
        <ResultList list={list} selectedId={shownId} onOpenRecipe={showRecipe} />
        {!shownId && <ScreenFooter />}
      </View>
      {shownId && (
        <RecipeView
          recipeId={shownId}
          columnGap={windowSize.width >= MIN_THREE_COLUMN_WIDTH ? 2 * GUTTER : null}
          onBack={isListHidden ? clearSelection : null}
          onDeleted={clearSelection}
          onTouchStart={() => setSelectedId(shownId)}
        />
      )}
      {crease && <HingeShadow direction='row' crease={crease} />}
    </ScreenFrame>
  )
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row' },
  fill: { flex: 1 },
  field: { paddingHorizontal: GUTTER, paddingTop: 10 },
  // With display: 'none', FlashList would measure its rows as empty and iOS would discard the scroll position.
  hidden: { position: 'absolute', width: '100%', height: '100%', opacity: 0, pointerEvents: 'none' },
})

export default observer(SearchResultsScreen)
