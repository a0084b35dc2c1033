import { observer } from 'mobx-react-lite'
import { useTranslation } from 'react-i18next'

import { useAppStores } from '../../context/AppContext'
import { useTimeFormatter } from '../../hooks/useTimeFormatter'
import ListRow from '../core/ListRow'

/** Opens the timeline of the dishes in Cook Mode. */
function CookModeMealRow({ onOpen }) {
  const { t } = useTranslation()
  const { clock, meals } = useAppStores()
  const formatTime = useTimeFormatter()
  const meal = meals.cookModeMeal

  function openTimeline() {
    onOpen()
    if (!meal.isCooking && !meal.hasReminders) meal.resetServeTime()
    meals.openTimeline(meal.id)
  }

  return (
    <ListRow
      icon='clock-outline'
      label={
        meal.isCooking
          ? t('timeline.serveAt', { time: formatTime(meal.serveAtMs, clock.today) })
          : t('timeline.chooseTime')
      }
      description={t('timeline.cookModeHint')}
      onPress={openTimeline}
    />
  )
}

export default observer(CookModeMealRow)
