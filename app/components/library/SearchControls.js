import { LinearGradient } from 'expo-linear-gradient'
import debounce from 'lodash.debounce'
import { useEffect, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'

import { usePalette } from '../../context/PaletteContext'
import { CHAPTERS } from '../../domain/recipe/enums'
import { GUTTER } from '../../style/tokens'
import Chip from '../core/Chip'
import IconButton from '../core/IconButton'
import InlineField from '../core/InlineField'
import PickerChip from '../core/PickerChip'
import FilterChip from './FilterChip'

const SEARCH_DEBOUNCE_MS = 150
const MAX_QUERY_LENGTH = 200
const FADE_WIDTH = 44

function SearchField({ autoFocus, onChange }) {
  const { t } = useTranslation()
  const [text, setText] = useState('')
  const publishQuery = useMemo(() => debounce(query => onChange({ query }), SEARCH_DEBOUNCE_MS), [onChange])
  useEffect(() => publishQuery.cancel, [publishQuery])

  function handleTextChange(nextText) {
    setText(nextText)
    publishQuery(nextText)
  }

  return (
    <InlineField
      icon='magnify'
      label={t('library.searchPlaceholder')}
      value={text}
      onChangeText={handleTextChange}
      autoFocus={autoFocus}
      autoCapitalize='none'
      autoCorrect={false}
      enterKeyHint='search'
      maxLength={MAX_QUERY_LENGTH}
    >
      {text !== '' && (
        <IconButton
          icon='close-circle'
          tone='secondaryText'
          label={t('library.clearSearch')}
          onPress={() => handleTextChange('')}
        />
      )}
    </InlineField>
  )
}

/** `onChange` receives the changed criteria and must keep its identity between renders. */
export default function SearchControls({ criteria, autoFocus, onChange }) {
  const { t } = useTranslation()
  const palette = usePalette()
  const getToggleProps = name => ({
    role: 'checkbox',
    isSelected: criteria[name],
    onPress: () => onChange({ [name]: !criteria[name] }),
  })

  return (
    <View style={styles.controls}>
      <SearchField autoFocus={autoFocus} onChange={onChange} />
      <ScrollView
        horizontal
        keyboardShouldPersistTaps='handled'
        showsHorizontalScrollIndicator={false}
        style={styles.scrollView}
        contentContainerStyle={styles.chips}
      >
        <PickerChip
          title={t('library.chapter')}
          options={[null, ...CHAPTERS]}
          value={criteria.chapter ?? null}
          getOptionLabel={chapter => t(chapter ? `chapters.${chapter}` : 'library.allChapters')}
          isSelected={Boolean(criteria.chapter)}
          onChange={chapter => onChange({ chapter })}
        />
        <FilterChip filterName='isQuick' />
        <Chip icon='heart-outline' label={t('library.favorites')} {...getToggleProps('isFavorite')} />
        <FilterChip filterName='isVegetarian' />
        <FilterChip filterName='isPorkFree' />
        <Chip icon='notebook-outline' label={t('library.myRecipes')} {...getToggleProps('isUserRecipe')} />
      </ScrollView>
      <LinearGradient colors={[`${palette.page}00`, palette.page]} start={[0, 0]} end={[1, 0]} style={styles.fade} />
    </View>
  )
}

const styles = StyleSheet.create({
  controls: { gap: 10, paddingHorizontal: GUTTER, paddingVertical: 10 },
  scrollView: { marginHorizontal: -GUTTER },
  chips: { gap: 8, paddingLeft: GUTTER, paddingRight: FADE_WIDTH },
  // Shows that the row scrolls even when a chip happens to end at the window's edge.
  fade: { position: 'absolute', right: 0, bottom: 0, width: FADE_WIDTH, height: 60, pointerEvents: 'none' },
})
