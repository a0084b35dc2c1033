import { observer } from 'mobx-react-lite'
import { useTranslation } from 'react-i18next'

import AppButton from '../components/core/AppButton'
import EmptyState from '../components/core/EmptyState'
import StandaloneFrame from '../components/layout/StandaloneFrame'

function LaunchErrorScreen({ launch }) {
  const { t } = useTranslation()
  return (
    <StandaloneFrame>
      <EmptyState
        icon='database-alert-outline'
        title={t('launch.title')}
        message={t(`launch.errors.${launch.errorCode}`)}
      >
        <AppButton label={t('common.retry')} onPress={launch.launchApp} />
        {launch.errorCode === 'damaged' && (
          <>
            <AppButton variant='tonal' label={t('launch.shareFile')} onPress={launch.shareDatabaseFile} />
            <AppButton variant='tonal' label={t('launch.startFresh')} onPress={launch.replaceDamagedDatabase} />
          </>
        )}
      </EmptyState>
    </StandaloneFrame>
  )
}

export default observer(LaunchErrorScreen)
