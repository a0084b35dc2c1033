import { observer } from 'mobx-react-lite'
import { useTranslation } from 'react-i18next'

import { useAppStores } from '../../context/AppContext'
import ListRow from '../core/ListRow'
import ProgressIndicator from '../core/ProgressIndicator'
import SectionHeading from '../core/SectionHeading'
import TransferOutcomeSheet from './TransferOutcomeSheet'

function TransferSettings() {
  const { t } = useTranslation()
  const { transfer } = useAppStores()
  const { activeTask, progress, outcome } = transfer

  const getRowProps = task => ({
    label: t(`transfer.${task}.label`),
    description: t(`transfer.${task}.hint`),
    disabled: activeTask !== null,
    'aria-busy': activeTask === task,
  })

  return (
    <>
      <SectionHeading title={t('transfer.title')} />
      <ListRow icon='tray-arrow-up' {...getRowProps('backup')} onPress={transfer.saveBackup} />
      <ListRow icon='backup-restore' {...getRowProps('restore')} onPress={transfer.restoreBackup} />
      <ListRow icon='import' {...getRowProps('archive')} onPress={transfer.importArchive} />
      {progress && (
        <ProgressIndicator
          label={t('transfer.progress', progress)}
          progress={progress.completedCount / progress.totalCount}
        />
      )}
      {outcome && <TransferOutcomeSheet {...outcome} onDismiss={transfer.dismissOutcome} />}
    </>
  )
}

export default observer(TransferSettings)
