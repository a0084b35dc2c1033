import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useAppStores } from '../../context/AppContext'
import IconButton from '../core/IconButton'
import DaySheet from './DaySheet'

/** Plans `recipe` at the yield that its page shows. */
export default function AddToPlanButton({ recipe }) {
  const { t } = useTranslation()
  const { plan, sessions } = useAppStores()
  const [isSheetOpen, setSheetOpen] = useState(false)
  const addEntry = date => plan.addEntry(date, { recipeId: recipe.id, ratio: sessions.getSession(recipe.id).ratio })

  return (
    <>
      <IconButton icon='calendar-plus' label={t('plan.addToPlan')} onPress={() => setSheetOpen(true)} />
      {isSheetOpen && (
        <DaySheet title={t('plan.addToPlan')} onSelect={addEntry} onDismiss={() => setSheetOpen(false)} />
      )}
    </>
  )
}
