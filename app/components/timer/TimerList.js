import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { useAppStores } from '../../context/AppContext'
import AppButton from '../core/AppButton'
import EmptyState from '../core/EmptyState'
import SectionHeading from '../core/SectionHeading'
import Sheet from '../core/Sheet'
import Grid from '../layout/Grid'
import BackgroundAlarmWarning from './BackgroundAlarmWarning'
import NewTimerForm, { TimerPresets } from './NewTimerForm'
import TimerCard from './TimerCard'

function TimerList() {
  const { t } = useTranslation()
  const { timers, layout } = useAppStores()
  const [isFormOpen, setFormOpen] = useState(false)

  function startTimer(fields) {
    if (timers.startTimer(fields)) setFormOpen(false)
  }

  return (
    <>
      <BackgroundAlarmWarning />
      {timers.visibleTimers.length === 0 && (
        <EmptyState
          icon='timer-outline'
          title={t('timers.emptyTitle')}
          message={t('timers.emptyMessage')}
          style={styles.emptyState}
        />
      )}
      <Grid columnCount={layout.isWide ? 2 : 1}>
        {timers.visibleTimers.map(timer => (
          <TimerCard key={timer.id} timer={timer} />
        ))}
      </Grid>
      <SectionHeading title={t('timers.newTimer')} />
      <TimerPresets onSelect={durationSec => startTimer({ durationSec })} />
      <AppButton icon='timer-plus-outline' label={t('timers.custom')} onPress={() => setFormOpen(true)} />
      {isFormOpen && (
        <Sheet title={t('timers.newTimer')} onDismiss={() => setFormOpen(false)}>
          <NewTimerForm onStart={startTimer} />
        </Sheet>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  emptyState: { paddingTop: 32 },
})

export default observer(TimerList)
