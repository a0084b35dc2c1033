import { observer } from 'mobx-react-lite'
import { useTranslation } from 'react-i18next'

import { useAppStores } from '../../context/AppContext'
import ConfirmSheet from '../core/ConfirmSheet'

/** Explains what timers and voice need from the system. */
function PermissionSheets() {
  const { t } = useTranslation()
  const { notifications, voice } = useAppStores()
  const needsExactAlarms = notifications.permissions.exactAlarms !== 'granted'

  return (
    <>
      {notifications.shouldExplainPermission && (
        <ConfirmSheet
          confirmLabel={t('common.continue')}
          cancelLabel={t('common.notNow')}
          title={t('notifications.permissionTitle')}
          message={t(needsExactAlarms ? 'notifications.exactAlarmReason' : 'notifications.permissionReason')}
          onConfirm={notifications.requestPermissions}
          onDismiss={notifications.dismissExplanation}
        />
      )}
      {voice.modelRemedy && (
        <ConfirmSheet
          title={t('voice.unavailable')}
          message={t(`voice.remedies.${voice.modelRemedy}`)}
          confirmLabel={t(voice.modelRemedy === 'download' ? 'voice.download' : 'common.openSettings')}
          onConfirm={voice.applyModelRemedy}
          onDismiss={() => voice.setModelRemedy(null)}
        />
      )}
    </>
  )
}

export default observer(PermissionSheets)
