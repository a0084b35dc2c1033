import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import AppText from '../core/AppText'
import Touchable from '../core/Touchable'

// An imported note can hold a whole nutrition table, which would crowd out the step.
const COLLAPSED_LINE_COUNT = 3

/** The user's note on a recipe. A tap shows all of a long one. */
export default function StepNote({ note }) {
  const { t } = useTranslation()
  const [isExpanded, setExpanded] = useState(false)
  return (
    <Touchable aria-expanded={isExpanded} onPress={() => setExpanded(!isExpanded)}>
      <AppText variant='large' tone='accent' numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}>
        {t('cook.note', { note })}
      </AppText>
    </Touchable>
  )
}
