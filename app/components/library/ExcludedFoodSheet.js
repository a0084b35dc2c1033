import { observer } from 'mobx-react-lite'
import { useDeferredValue, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useAppStores } from '../../context/AppContext'
import { capitalizeText } from '../../domain/text/capitalizeText'
import AppButton from '../core/AppButton'
import AppText from '../core/AppText'
import CheckRow from '../core/CheckRow'
import InlineField from '../core/InlineField'
import Sheet from '../core/Sheet'
import { getFoodLabel } from './filterLabels'

const MAX_ROW_COUNT = 20

const FoodRows = observer(function FoodRows({ query }) {
  const { t, i18n } = useTranslation()
  const { library, searchIndex } = useAppStores()
  // A row stays after it is unchecked, so that it can be checked again.
  const [initialFoods] = useState(library.excludedFoods)
  const foods = query === '' ? initialFoods : searchIndex.searchFoods(query)
  if (foods.length === 0) {
    return <AppText tone='secondaryText'>{t(query === '' ? 'filters.foodSearchHint' : 'filters.noFoodMatch')}</AppText>
  }

  function renderRow(rowFoods, label) {
    const foodIds = rowFoods.map(food => food.id)
    const isExcluded = foodIds.every(foodId => library.filters.excludedFoodIds.includes(foodId))
    const toggleFoods = () => library.setExcluded('excludedFoodIds', foodIds, !isExcluded)
    return (
      <CheckRow key={foodIds.join()} label={label} isChecked={isExcluded} onToggle={toggleFoods}>
        <AppText variant={rowFoods.length > 1 ? 'bodyBold' : 'body'}>{label}</AppText>
      </CheckRow>
    )
  }

  return [
    foods.length > 1 && renderRow(foods, t('filters.allFoods', { amount: foods.length })),
    ...foods
      .slice(0, MAX_ROW_COUNT)
      .map(food => renderRow([food], capitalizeText(getFoodLabel(food, i18n.language), i18n.language))),
  ]
})

const FoodSearch = observer(function FoodSearch({ onDone }) {
  const { t } = useTranslation()
  const { layout, searchIndex } = useAppStores()
  const [text, setText] = useState('')
  const query = useDeferredValue(text.trim())
  return (
    <>
      <View style={styles.fieldRow}>
        <View style={styles.field}>
          <InlineField
            autoFocus
            icon='magnify'
            label={t('filters.foodSearch')}
            value={text}
            onChangeText={setText}
            onFocus={searchIndex.prepareIndexes}
            autoCapitalize='none'
            autoCorrect={false}
          />
        </View>
        <AppButton variant='link' label={t('filters.done')} onPress={onDone} />
      </View>
      {/* Above the keyboard, this keeps the field still while the number of rows changes. */}
      <View style={{ minHeight: layout.windowSize.height / 2 }}>
        <FoodRows query={query} />
      </View>
    </>
  )
})

export default function ExcludedFoodSheet({ onDismiss }) {
  const { t } = useTranslation()
  return (
    <Sheet title={t('filters.leaveOut')} onDismiss={onDismiss}>
      <FoodSearch onDone={onDismiss} />
    </Sheet>
  )
}

const styles = StyleSheet.create({
  fieldRow: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  field: { flex: 1 },
})
