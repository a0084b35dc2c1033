import { observer } from 'mobx-react-lite'
import { useTranslation } from 'react-i18next'

import { useAppStores } from '../../context/AppContext'
import { formatTimerLabel } from '../../i18n/formatters'
import Sheet from '../core/Sheet'
import BackgroundAlarmWarning from './BackgroundAlarmWarning'
import TimerCard from './TimerCard'

function TimerSheet() {
  const { i18n } = useTranslation()
  const { timers } = useAppStores()
  const timer = timers.getTimer(timers.openTimerId)
  if (!timer) return null

  return (
    <Sheet title={formatTimerLabel(timer, i18n)} onDismiss={timers.closeTimer}>
      <TimerCard timer={timer} />
      <BackgroundAlarmWarning />
    </Sheet>
  )
}

export default observer(TimerSheet)
