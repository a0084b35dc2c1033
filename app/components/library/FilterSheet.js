import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useAppStores } from '../../context/AppContext'
import { capitalizeText } from '../../domain/text/capitalizeText'
import { FOOD_FAMILIES } from '../../domain/food/foodFamilies'
import { DISH_KINDS } from '../../domain/recipe/enums'
import { SHEET_CRITERIA } from '../../domain/search/recipeFilters'
import { formatRecipeCount } from '../../i18n/formatters'
import { chipRow } from '../../style/tokens'
import AppButton from '../core/AppButton'
import AppText from '../core/AppText'
import ButtonRow from '../core/ButtonRow'
import Chip from '../core/Chip'
import PickerChip from '../core/PickerChip'
import Sheet from '../core/Sheet'
import ExcludedFoodSheet from './ExcludedFoodSheet'
import FilterChip from './FilterChip'
import { getCriterionLabel, getFoodLabel, sortCuisineIds } from './filterLabels'

const MAX_FOOD_CHIP_COUNT = 6

function ChipGroup({ label, children }) {
  return (
    <View style={styles.group}>
      <AppText role='heading' variant='label' tone='secondaryText'>
        {label}
      </AppText>
      <View style={chipRow}>{children}</View>
    </View>
  )
}

const ExclusionChips = observer(function ExclusionChips() {
  const { t, i18n } = useTranslation()
  const { library } = useAppStores()
  const [isFoodSheetOpen, setFoodSheetOpen] = useState(false)
  const openFoodSheet = () => setFoodSheetOpen(true)
  const chipFoods = library.excludedFoods.slice(-MAX_FOOD_CHIP_COUNT)
  const overflowCount = library.excludedFoods.length - chipFoods.length

  function renderChip(filterName, id, label) {
    const isExcluded = library.filters[filterName].includes(id)
    return (
      <Chip
        key={id}
        role='checkbox'
        icon='cancel'
        label={capitalizeText(label, i18n.language)}
        isSelected={isExcluded}
        onPress={() => library.setExcluded(filterName, [id], !isExcluded)}
      />
    )
  }

  return (
    <ChipGroup label={t('filters.leaveOut')}>
      {FOOD_FAMILIES.map(family => renderChip('excludedFamilies', family, t(`foodFamilies.${family}`)))}
      {chipFoods.map(food => renderChip('excludedFoodIds', food.id, getFoodLabel(food, i18n.language)))}
      {overflowCount > 0 && (
        <Chip isSelected label={t('filters.moreFoods', { amount: overflowCount })} onPress={openFoodSheet} />
      )}
      <Chip icon='plus' label={t('filters.anotherFood')} onPress={openFoodSheet} />
      {isFoodSheetOpen && <ExcludedFoodSheet onDismiss={() => setFoodSheetOpen(false)} />}
    </ChipGroup>
  )
})

const CriteriaChips = observer(function CriteriaChips({ criteria, onChange }) {
  const { t, i18n } = useTranslation()
  const { browse, tags } = useAppStores()
  const optionsByName = {
    cuisine: sortCuisineIds(browse.cuisines, { t, language: i18n.language }),
    kind: DISH_KINDS,
    tag: tags.sortedTags.map(tag => tag.name),
  }

  return (
    <ChipGroup label={t('filters.narrow')}>
      {SHEET_CRITERIA.filter(name => optionsByName[name].length > 0 || criteria[name]).map(name => (
        <PickerChip
          key={name}
          title={t(`filters.${name}`)}
          options={[null, ...optionsByName[name]]}
          value={criteria[name] ?? null}
          getOptionLabel={value => getCriterionLabel(name, value, t)}
          isSelected={Boolean(criteria[name])}
          onChange={value => onChange({ [name]: value })}
        />
      ))}
    </ChipGroup>
  )
})

/** Every choice applies at once. `onChange` receives those that belong to `criteria`; the others are saved. */
function FilterSheet({ criteria, onChange, onConfirm, onDismiss }) {
  const { t, i18n } = useTranslation()
  const { library } = useAppStores()
  const recipes = formatRecipeCount(library.getResults(criteria).recipeCount, { t, language: i18n.language })

  function clearFilters() {
    onChange(Object.fromEntries(SHEET_CRITERIA.map(name => [name, null])))
    onDismiss()
    return library.clearFilters()
  }

  return (
    <Sheet title={t('filters.title')} onDismiss={onDismiss}>
      <ChipGroup label={t('filters.diet')}>
        <FilterChip filterName='isVegetarian' />
        <FilterChip filterName='isPorkFree' />
      </ChipGroup>
      <ExclusionChips />
      <AppText variant='caption' tone='secondaryText'>
        {t('filters.leaveOutHint')}
      </AppText>
      <CriteriaChips criteria={criteria} onChange={onChange} />
      <ButtonRow style={styles.buttons}>
        <AppButton
          variant='tonal'
          label={t('filters.clear')}
          disabled={!library.hasActiveFilter && !SHEET_CRITERIA.some(name => criteria[name])}
          onPress={clearFilters}
        />
        <AppButton label={t('filters.showResults', { recipes })} onPress={onConfirm} />
      </ButtonRow>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  group: { gap: 8 },
  buttons: { marginTop: 6 },
})

export default observer(FilterSheet)
