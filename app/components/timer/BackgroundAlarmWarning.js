import { observer } from 'mobx-react-lite'
import { useTranslation } from 'react-i18next'

import { useAppStores } from '../../context/AppContext'
import Notice from '../core/Notice'

function BackgroundAlarmWarning() {
  const { t } = useTranslation()
  const { notifications } = useAppStores()
  if (!notifications.shouldWarn) return null
  if (notifications.hasPermissions) return <Notice icon='bell-off-outline' text={t('notifications.schedulingFailed')} />

  const permission = notifications.permissions.notifications
  return (
    <Notice
      icon='shield-alert-outline'
      text={t(permission === 'granted' ? 'notifications.exactAlarmWarning' : 'notifications.warning')}
      actionLabel={t(permission === 'undetermined' ? 'common.continue' : 'common.openSettings')}
      onAction={notifications.requestPermissions}
    />
  )
}

export default observer(BackgroundAlarmWarning)
