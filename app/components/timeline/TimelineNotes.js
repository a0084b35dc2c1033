import { observer } from 'mobx-react-lite'
import { useTranslation } from 'react-i18next'

import { useAppStores } from '../../context/AppContext'
import { hasEstimatedTimings } from '../../domain/timeline/estimateTimings'
import { useTimeFormatter } from '../../hooks/useTimeFormatter'
import { formatDuration } from '../../i18n/formatters'
import AppText from '../core/AppText'
import Notice from '../core/Notice'

/** What cannot work in a meal, and what to know about its times. */
function TimelineNotes({ meal }) {
  const { t, i18n } = useTranslation()
  const { notifications, recipes } = useAppStores()
  const formatTime = useTimeFormatter()
  const joinTitles = summaries => summaries.map(summary => summary.title[i18n.language]).join(', ')
  const conflicts = meal.schedule.conflicts.filter(({ recipeId }) =>
    meal.openRecipes.includes(meal.getRecipe(recipeId)),
  )
  const estimatedTitles = joinTitles(meal.openRecipes.filter(hasEstimatedTimings))
  const omittedTitles = joinTitles(recipes.getSummaries(meal.recipeIds.filter(id => !meal.getRecipe(id))))
  const ovenRecipeIds = new Set(meal.events.filter(event => event.type === 'preheat').map(event => event.recipeId))
  const notes = [
    estimatedTitles && t('timeline.estimated', { titles: estimatedTitles }),
    omittedTitles && t('timeline.noSteps', { titles: omittedTitles }),
    ovenRecipeIds.size > 1 && t('timeline.sharedOven'),
  ].filter(Boolean)
  const permission = notifications.permissions.notifications

  function formatConflict({ type, recipeId, otherRecipeId, waitMs, startMs }) {
    const [title, otherTitle] = [recipeId, otherRecipeId].map(id => meal.getRecipe(id)?.title[i18n.language])
    const details =
      type === 'nightWork' ? { time: formatTime(startMs) } : { duration: formatDuration(waitMs / 1000, t) }
    return t(`timeline.conflicts.${type}`, { title, otherTitle, ...details })
  }

  return (
    <>
      {meal.hasReminders && !notifications.hasPermissions && (
        <Notice
          icon='bell-off-outline'
          text={t(permission === 'granted' ? 'timeline.remindersInexact' : 'timeline.remindersBlocked')}
          actionLabel={t(permission === 'undetermined' ? 'common.continue' : 'common.openSettings')}
          onAction={notifications.requestPermissions}
        />
      )}
      {conflicts.map(conflict => (
        <Notice key={`${conflict.type}:${conflict.recipeId}`} text={formatConflict(conflict)} />
      ))}
      {notes.length > 0 && (
        <AppText variant='caption' tone='secondaryText'>
          {notes.join(' ')}
        </AppText>
      )}
    </>
  )
}

export default observer(TimelineNotes)
