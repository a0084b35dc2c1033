import { untracked } from 'mobx'
import { observer } from 'mobx-react-lite'
import { useTranslation } from 'react-i18next'

import { useAppStores } from '../../context/AppContext'
import { useIsScreenVisible } from '../../context/ScreenVisibilityContext'
import { formatCountdown } from '../../domain/timer/timerDisplay'
import { formatDuration } from '../../i18n/formatters'
import AppText from '../core/AppText'

/** The only component that re-renders on a tick. For a done timer it counts the time since the end. */
function CountdownText({ timer, ...textProps }) {
  const { t } = useTranslation()
  const { countdown } = useAppStores()
  const getSeconds = () => countdown.getSeconds(timer)
  const seconds = useIsScreenVisible() ? getSeconds() : untracked(getSeconds)
  return (
    <AppText
      role='timer'
      variant='digits'
      aria-label={t(`timers.spokenTime.${timer.state}`, { time: formatDuration(seconds, t) })}
      {...textProps}
    >
      {`${timer.state === 'done' ? '+' : ''}${formatCountdown(seconds)}`}
    </AppText>
  )
}

export default observer(CountdownText)
