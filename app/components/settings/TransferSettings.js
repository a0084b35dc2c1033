import { useTranslation } from 'react-i18next'

import { useAppStores } from '../../context/AppContext'
import SectionHeading from '../core/SectionHeading'
import TransferRow from '../transfer/TransferRow'

export default function TransferSettings() {
  const { t } = useTranslation()
  const { transfer } = useAppStores()
  return (
    <>
      <SectionHeading title={t('transfer.title')} />
      <TransferRow task='backup' icon='tray-arrow-down' onPress={transfer.saveBackup} />
      <TransferRow task='share' icon='tray-arrow-up' onPress={transfer.shareBackup} />
      <TransferRow task='restore' icon='backup-restore' onPress={transfer.restoreBackup} />
      <TransferRow task='archive' icon='import' onPress={transfer.importArchive} />
    </>
  )
}
