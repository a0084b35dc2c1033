import { useTranslation } from 'react-i18next'

import { useAppStores } from '../../context/AppContext'
import { formatTimerLabel } from '../../i18n/formatters'
import AppButton from '../core/AppButton'
import ButtonRow from '../core/ButtonRow'

export default function TimerControls({ timer, canCancel = true }) {
  const { t, i18n } = useTranslation()
  const { timers } = useAppStores()
  const buttonProps = { variant: 'tonal', accessibilityHint: formatTimerLabel(timer, i18n) }
  const mainAction = {
    running: { label: t('timers.pause'), onPress: () => timers.pauseTimer(timer.id) },
    paused: { label: t('timers.resume'), onPress: () => timers.resumeTimer(timer.id) },
    done: { label: t('timers.dismiss'), onPress: () => timers.dismissTimer(timer.id) },
  }[timer.state]

  return (
    <ButtonRow>
      <AppButton {...buttonProps} variant={timer.state === 'running' ? 'tonal' : 'filled'} {...mainAction} />
      <AppButton
        {...buttonProps}
        isRepeatable
        label={t('timers.addMinute')}
        onPress={() => timers.extendTimer(timer.id)}
      />
      {canCancel && timer.state !== 'done' && (
        <AppButton {...buttonProps} label={t('common.cancel')} onPress={() => timers.cancelTimer(timer.id)} />
      )}
    </ButtonRow>
  )
}
