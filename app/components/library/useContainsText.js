import { useTranslation } from 'react-i18next'

import { useAppStores } from '../../context/AppContext'
import { formatContainsText } from './filterLabels'

/** Inside an observer: returns "Contains cashews" if the filters exclude a food of `summary`, or else null. */
export function useContainsText(summary) {
  const { t, i18n } = useTranslation()
  return formatContainsText(useAppStores().library.listConflictingFoods(summary), { t, language: i18n.language })
}
