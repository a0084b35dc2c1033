import { observer } from 'mobx-react-lite'
import { useTranslation } from 'react-i18next'

import { useAppStores } from '../../context/AppContext'
import AppText from '../core/AppText'
import { formatFoodList, getFoodLabel } from './filterLabels'

/** Inside an observer: returns "Contains cashews" if the diet or "Leave out" excludes foods of `summary`, or null. */
export function useContainsText(summary) {
  const { t, i18n } = useTranslation()
  const foods = useAppStores().library.listConflictingFoods(summary)
  const names = foods.map(food => getFoodLabel(food, i18n.language))
  return names.length > 0 ? t('filters.contains', { foods: formatFoodList(names, t) }) : null
}

function ContainsNotice({ summary }) {
  const text = useContainsText(summary)
  return (
    text && (
      <AppText variant='caption' tone='accent'>
        {text}
      </AppText>
    )
  )
}

export default observer(ContainsNotice)
