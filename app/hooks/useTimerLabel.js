import { useTranslation } from 'react-i18next'

import { useAppStores } from '../context/AppContext'
import { abbreviateTitle } from '../domain/text/abbreviateTitle'
import { formatTimerLabelParts } from '../i18n/formatters'

const VISIBLE_TITLE_LENGTH = 8

/** Inside an observer: returns the `{ title, detail }` of `timer`, distinct from the others even when cut short. */
export function useTimerLabel(timer) {
  const { t, i18n } = useTranslation()
  const { visibleTimers } = useAppStores().timers
  const formatParts = other => formatTimerLabelParts(other, { t, language: i18n.language })
  const { title, detail } = formatParts(timer)
  const titles = visibleTimers.map(other => formatParts(other).title)
  return { title: abbreviateTitle(title, titles, VISIBLE_TITLE_LENGTH), detail }
}
