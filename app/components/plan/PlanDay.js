import { observer } from 'mobx-react-lite'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useAppStores } from '../../context/AppContext'
import { usePalette } from '../../context/PaletteContext'
import { useMeal } from '../../hooks/useMeal'
import { formatDay, formatStartHint } from '../../i18n/calendarFormatters'
import { joinCaption } from '../../i18n/formatters'
import { RADIUS } from '../../style/tokens'
import AppText from '../core/AppText'
import Icon from '../core/Icon'
import IconButton from '../core/IconButton'
import Touchable from '../core/Touchable'
import DateBadge from './DateBadge'
import DishRow from './DishRow'
import ServeAtButton from './ServeAtButton'

function PlanDay({ date, onAdd, onOpenEntry }) {
  const { t } = useTranslation()
  const { clock, plan } = useAppStores()
  const palette = usePalette()
  const meal = useMeal(date)
  const entries = plan.getEntries(date)
  const day = formatDay(date, t)
  const isToday = date === clock.today
  const hasTimeline = meal.isCooking || (date >= clock.today && meal.openEntries.length > 0)
  const addLabel = t('plan.addToDay', { day })
  const addButton = <IconButton icon='plus' tone='secondaryText' label={addLabel} onPress={() => onAdd(date)} />

  function renderEntry(entry) {
    const buttons = (
      <>
        {!hasTimeline && entry === entries.at(-1) && date >= clock.today && addButton}
        <IconButton
          icon='dots-vertical'
          tone='secondaryText'
          label={t('plan.options', { title: plan.getEntryTitle(entry) })}
          onPress={() => onOpenEntry(entry.id)}
        />
      </>
    )
    if (entry.recipeId === null) {
      return (
        <View key={entry.id} style={[styles.row, styles.textRow]}>
          <AppText style={styles.text}>{entry.text}</AppText>
          {buttons}
        </View>
      )
    }
    const isCooked = meal.isCooked(entry.recipeId)
    const startMs = hasTimeline && !isCooked ? meal.getAdvanceStartMs(entry.recipeId) : null
    return (
      <DishRow
        key={entry.id}
        entry={entry}
        isCooked={isCooked}
        startHint={startMs && formatStartHint(startMs, { mealDate: date, today: clock.today, t })}
      >
        {buttons}
      </DishRow>
    )
  }

  return (
    <View testID={`plan-day-${date}`} style={styles.day}>
      <DateBadge
        accessible
        role='heading'
        aria-label={joinCaption([isToday && t('dates.today'), day])}
        date={date}
        isToday={isToday}
      />
      {entries.length === 0 ? (
        <Touchable
          aria-label={addLabel}
          onPress={() => onAdd(date)}
          style={[styles.card, styles.row, styles.textRow, styles.emptyCard, { borderColor: palette.border }]}
        >
          <Icon name='plus' size={18} />
          <AppText tone='secondaryText' style={styles.text}>
            {t('plan.addDish')}
          </AppText>
        </Touchable>
      ) : (
        <View style={[styles.card, { backgroundColor: palette.surface }]}>
          {entries.map(renderEntry)}
          {hasTimeline && (
            <View style={[styles.row, styles.footer]}>
              <ServeAtButton date={date} />
              {addButton}
            </View>
          )}
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  day: { flexDirection: 'row', alignItems: 'flex-start', gap: 8 },
  card: { flex: 1, borderRadius: RADIUS },
  emptyCard: { gap: 6, borderWidth: 1.5, borderStyle: 'dashed' },
  row: { flexDirection: 'row', alignItems: 'center' },
  textRow: { minHeight: 52, paddingLeft: 14 },
  text: { flex: 1, paddingVertical: 8 },
  footer: { marginTop: -4 },
})

export default observer(PlanDay)
