import { observer } from 'mobx-react-lite'
import { useTranslation } from 'react-i18next'

import { useAppStores } from '../../context/AppContext'
import Notice from '../core/Notice'
import ProgressIndicator from '../core/ProgressIndicator'

function CatalogStatus() {
  const { t } = useTranslation()
  const { catalog } = useAppStores()
  if (catalog.isSeeding) return <ProgressIndicator label={t('library.seeding')} progress={catalog.seedProgress} />
  if (catalog.hasSeedFailed)
    return <Notice text={t('library.seedFailed')} actionLabel={t('common.retry')} onAction={catalog.seedCatalog} />
  return null
}

export default observer(CatalogStatus)
