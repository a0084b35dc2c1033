import { observer } from 'mobx-react-lite'
import { useTranslation } from 'react-i18next'

import { useAppStores } from '../../context/AppContext'
import { isPersonalList, SHEET_CRITERIA } from '../../domain/search/recipeFilters'
import { joinCaption } from '../../i18n/formatters'
import AppText from '../core/AppText'
import { getCriterionLabel, listFilterLabels } from './filterLabels'

/** Names the saved filters and those of `criteria` that the sheet sets. `leadingLabels` come first. */
function ActiveFilters({ criteria = {}, leadingLabels = [], style }) {
  const { t, i18n } = useTranslation()
  const { library } = useAppStores()
  const filters = isPersonalList(criteria) ? { ...library.filters, isQuick: criteria.isQuick } : library.filters
  const labels = [
    ...leadingLabels,
    ...SHEET_CRITERIA.filter(name => criteria[name]).map(name => getCriterionLabel(name, criteria[name], t)),
    ...listFilterLabels(filters, library.excludedFoods, { t, language: i18n.language }),
  ]
  if (labels.length === 0) return null

  return (
    <AppText testID='active-filters' variant='caption' style={style}>
      {joinCaption(labels)}
    </AppText>
  )
}

export default observer(ActiveFilters)
