import { LinearGradient } from 'expo-linear-gradient'
import { observer } from 'mobx-react-lite'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'

import { usePalette } from '../../context/PaletteContext'
import { CHAPTERS } from '../../domain/recipe/enums'
import { isPersonalList } from '../../domain/search/recipeFilters'
import { GUTTER } from '../../style/tokens'
import Chip from '../core/Chip'
import PickerChip from '../core/PickerChip'
import ActiveFilters from './ActiveFilters'
import FilterChip from './FilterChip'
import FiltersChip from './FiltersChip'

const FADE_WIDTH = 44

/** The chips of a RecipeList. They can scroll out of view, so a line below them names what is active. */
function SearchControls({ list, title }) {
  const { t } = useTranslation()
  const palette = usePalette()
  const { criteria, updateCriteria } = list
  const getToggleProps = name => ({
    role: 'checkbox',
    isSelected: criteria[name],
    onPress: () => updateCriteria({ [name]: !criteria[name] }),
  })
  const chipLabels = [
    criteria.chapter && t(`chapters.${criteria.chapter}`),
    criteria.isFavorite && t('library.favorites'),
    criteria.isUserRecipe && t('library.myRecipes'),
  ]

  return (
    <View style={styles.controls}>
      <View>
        <ScrollView
          horizontal
          keyboardShouldPersistTaps='handled'
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.chips}
        >
          <FiltersChip criteria={criteria} onChange={updateCriteria} />
          <PickerChip
            title={t('library.chapter')}
            options={[null, ...CHAPTERS]}
            value={criteria.chapter}
            getOptionLabel={chapter => t(chapter ? `chapters.${chapter}` : 'library.allChapters')}
            isSelected={Boolean(criteria.chapter)}
            onChange={chapter => updateCriteria({ chapter })}
          />
          {isPersonalList(criteria) ? (
            <Chip icon='lightning-bolt-outline' label={t('filters.isQuick')} {...getToggleProps('isQuick')} />
          ) : (
            <FilterChip filterName='isQuick' />
          )}
          <Chip icon='heart-outline' label={t('library.favorites')} {...getToggleProps('isFavorite')} />
          <Chip icon='notebook-outline' label={t('library.myRecipes')} {...getToggleProps('isUserRecipe')} />
        </ScrollView>
        <LinearGradient colors={[`${palette.page}00`, palette.page]} start={[0, 0]} end={[1, 0]} style={styles.fade} />
      </View>
      <ActiveFilters
        criteria={criteria}
        leadingLabels={chipLabels.filter(label => label && label !== title)}
        style={styles.activeFilters}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  controls: { gap: 8, paddingTop: 10, paddingBottom: 4 },
  chips: { gap: 8, paddingLeft: GUTTER, paddingRight: FADE_WIDTH },
  // Shows that the row scrolls even when a chip happens to end at the window's edge.
  fade: { position: 'absolute', top: 0, right: 0, bottom: 0, width: FADE_WIDTH, pointerEvents: 'none' },
  activeFilters: { paddingHorizontal: GUTTER },
})

export default observer(SearchControls)
