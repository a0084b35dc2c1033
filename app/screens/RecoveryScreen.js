import { observer } from 'mobx-react-lite'
import { useTranslation } from 'react-i18next'

import AppButton from '../components/core/AppButton'
import EmptyState from '../components/core/EmptyState'
import StandaloneFrame from '../components/layout/StandaloneFrame'
import TimerCard from '../components/timer/TimerCard'
import { useAppStores } from '../context/AppContext'

/** Replaces the interface after a render error. The stores are unaffected, so timers run on. */
function RecoveryScreen({ onRetry }) {
  const { t } = useTranslation()
  const { timers } = useAppStores()
  return (
    <StandaloneFrame>
      <EmptyState icon='pot-steam-outline' title={t('recovery.title')} message={t('recovery.message')}>
        <AppButton label={t('recovery.retry')} onPress={onRetry} />
      </EmptyState>
      {timers.visibleTimers.map(timer => (
        <TimerCard key={timer.id} timer={timer} />
      ))}
    </StandaloneFrame>
  )
}

export default observer(RecoveryScreen)
