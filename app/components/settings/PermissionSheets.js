import { observer } from 'mobx-react-lite'
import { useTranslation } from 'react-i18next'

import { useAppStores } from '../../context/AppContext'
import ConfirmSheet from '../core/ConfirmSheet'

/** Explains a permission before the system asks for it. */
function PermissionSheets() {
  const { t } = useTranslation()
  const { notifications, voice } = useAppStores()
  const buttonLabels = { confirmLabel: t('common.continue'), cancelLabel: t('common.notNow') }
  const needsExactAlarms = notifications.permissions.exactAlarms !== 'granted'

  return (
    <>
      {notifications.shouldExplainPermission && (
        <ConfirmSheet
          {...buttonLabels}
          title={t('notifications.permissionTitle')}
          message={t(needsExactAlarms ? 'notifications.exactAlarmReason' : 'notifications.permissionReason')}
          onConfirm={notifications.requestPermissions}
          onDismiss={notifications.dismissExplanation}
        />
      )}
      {voice.isExplainingPermission && (
        <ConfirmSheet
          {...buttonLabels}
          title={t('voice.permissionTitle')}
          message={t('voice.permissionReason')}
          onConfirm={voice.requestPermission}
          onDismiss={voice.dismissExplanation}
        />
      )}
    </>
  )
}

export default observer(PermissionSheets)
