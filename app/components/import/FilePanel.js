import { useTranslation } from 'react-i18next'

import { useAppStores } from '../../context/AppContext'
import AppText from '../core/AppText'
import TransferRow from '../transfer/TransferRow'

export default function FilePanel() {
  const { t } = useTranslation()
  const { transfer } = useAppStores()
  return (
    <>
      <AppText tone='secondaryText'>{t('import.fileHint')}</AppText>
      <TransferRow task='archive' icon='import' onPress={transfer.importArchive} />
      <AppText variant='caption' tone='secondaryText'>
        {t('import.formats')}
      </AppText>
    </>
  )
}
