import { observer } from 'mobx-react-lite'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import AppButton from '../components/core/AppButton'
import AppText from '../components/core/AppText'
import TabScrollView from '../components/layout/TabScrollView'
import AddEntrySheet from '../components/plan/AddEntrySheet'
import EntrySheet from '../components/plan/EntrySheet'
import PlanDay from '../components/plan/PlanDay'
import WeekStepper from '../components/plan/WeekStepper'
import PageColumns from '../components/layout/PageColumns'
import { useAppStores } from '../context/AppContext'
import { addDays, DAYS_PER_WEEK, getWeekStart, listWeekDates } from '../domain/plan/calendar'
import { useComputed } from '../hooks/useComputed'
import { formatDateRange } from '../i18n/calendarFormatters'

const TITLE_KEYS = { '-1': 'plan.lastWeek', 0: 'plan.thisWeek', 1: 'plan.nextWeek' }
const FIRST_COLUMN_DAY_COUNT = 4

function PlanScreen() {
  const { t } = useTranslation()
  const { clock, layout, messages, plan } = useAppStores()
  const [weekOffset, setWeekOffset] = useState(0)
  const [addDate, setAddDate] = useState(null)
  const [openEntryId, setOpenEntryId] = useState(null)
  const firstDate = addDays(getWeekStart(clock.today, clock.calendar.firstWeekday), weekOffset * DAYS_PER_WEEK)
  const dates = listWeekDates(firstDate)
  const lastDate = dates.at(-1)
  const unlistedCount = useComputed(() => plan.getUnlistedEntries(lastDate).length)
  const openEntry = plan.getEntry(openEntryId)
  const titleKey = TITLE_KEYS[weekOffset] ?? (weekOffset > 0 ? 'plan.inWeeks' : 'plan.weeksAgo')

  // The previous message would cover the sheet's title, and offer Undo for another change.
  useEffect(() => {
    if (addDate || openEntryId) messages.dismissMessage()
  }, [addDate, openEntryId, messages])

  const days = dates.map(date => <PlanDay key={date} date={date} onAdd={setAddDate} onOpenEntry={setOpenEntryId} />)

  return (
    <TabScrollView contentStyle={layout.isWide && styles.wideContent}>
      <PageColumns gap={8}>
        <>
          <View style={styles.header}>
            <WeekStepper offset={weekOffset} onChange={setWeekOffset}>
              <AppText role='heading' variant='display'>
                {t(titleKey, { number: Math.abs(weekOffset) })}
              </AppText>
              <AppText variant='caption' tone='secondaryText'>
                {formatDateRange(firstDate, lastDate, t)}
              </AppText>
            </WeekStepper>
            {plan.entriesByDate.size === 0 && <AppText tone='secondaryText'>{t('plan.emptyHint')}</AppText>}
            {unlistedCount > 0 && (
              <AppButton
                label={t('plan.addToList', { count: unlistedCount })}
                onPress={() => plan.addToShoppingList(lastDate)}
              />
            )}
          </View>
          {days.slice(0, FIRST_COLUMN_DAY_COUNT)}
        </>
        <>{days.slice(FIRST_COLUMN_DAY_COUNT)}</>
      </PageColumns>
      {addDate && <AddEntrySheet date={addDate} onDismiss={() => setAddDate(null)} />}
      {openEntry && <EntrySheet entry={openEntry} onDismiss={() => setOpenEntryId(null)} />}
    </TabScrollView>
  )
}

const styles = StyleSheet.create({
  wideContent: { maxWidth: '100%' },
  header: { gap: 12, marginBottom: 4 },
})

export default observer(PlanScreen)
