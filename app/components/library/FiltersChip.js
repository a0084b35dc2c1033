import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useAppStores } from '../../context/AppContext'
import { SHEET_CRITERIA } from '../../domain/search/recipeFilters'
import Chip from '../core/Chip'
import FilterSheet from './FilterSheet'

/**
 * Opens the filter sheet. Above a list, `onChange` receives each change to its `criteria`. Without a list, the sheet's
 * criteria last until it closes, and its main button passes them to `onShowResults`.
 */
function FiltersChip({ criteria, onChange, onShowResults }) {
  const { t } = useTranslation()
  const { filters, excludedFoods } = useAppStores().library
  const [draftCriteria, setDraftCriteria] = useState(null)
  const closeSheet = () => setDraftCriteria(null)
  const activeCount = [
    filters.isVegetarian,
    filters.isPorkFree,
    ...filters.excludedFamilies,
    excludedFoods.length > 0,
    ...SHEET_CRITERIA.map(name => criteria?.[name]),
  ].filter(Boolean).length

  function showResults() {
    closeSheet()
    onShowResults?.(draftCriteria)
  }

  return (
    <>
      <Chip
        icon='tune-variant'
        label={activeCount > 0 ? t('filters.titleWithCount', { amount: activeCount }) : t('filters.title')}
        isSelected={activeCount > 0}
        onPress={() => setDraftCriteria({})}
      />
      {draftCriteria && (
        <FilterSheet
          criteria={criteria ?? draftCriteria}
          onChange={onChange ?? (changes => setDraftCriteria({ ...draftCriteria, ...changes }))}
          onConfirm={showResults}
          onDismiss={closeSheet}
        />
      )}
    </>
  )
}

export default observer(FiltersChip)
