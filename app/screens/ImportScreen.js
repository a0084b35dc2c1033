import { observer } from 'mobx-react-lite'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'

import Notice from '../components/core/Notice'
import SegmentedControl from '../components/core/SegmentedControl'
import FilePanel from '../components/import/FilePanel'
import PastePanel from '../components/import/PastePanel'
import ScanPanel from '../components/import/ScanPanel'
import FormScrollView from '../components/layout/FormScrollView'
import ScreenFooter from '../components/layout/ScreenFooter'
import ScreenFrame from '../components/layout/ScreenFrame'
import ScreenHeader from '../components/layout/ScreenHeader'
import { useAppStores } from '../context/AppContext'
import { MAX_IMPORT_LENGTH } from '../domain/import/validateImportText'
import { formatNumber } from '../domain/quantity/formatNumber'

const PANELS = { paste: PastePanel, scan: ScanPanel, file: FilePanel }

function ImportScreen({ navigation }) {
  const { t, i18n } = useTranslation()
  const { importer } = useAppStores()
  const Panel = PANELS[importer.tab]
  const limit = formatNumber(MAX_IMPORT_LENGTH, i18n.language, 0)

  // The keyboard would cover the error in the footer.
  useEffect(() => {
    if (importer.errorCode) Keyboard.dismiss()
  }, [importer.errorCode])

  function openReview() {
    Keyboard.dismiss()
    navigation.navigate('RecipeEditor')
  }

  return (
    <ScreenFrame>
      <ScreenHeader title={t('import.title')} backIcon='close' onBack={navigation.goBack} />
      <FormScrollView>
        <SegmentedControl
          isTabList
          options={Object.keys(PANELS)}
          value={importer.tab}
          getOptionLabel={tab => t(`import.tabs.${tab}`)}
          onChange={importer.selectTab}
        />
        <Panel onReviewReady={openReview} />
      </FormScrollView>
      <ScreenFooter>
        {importer.errorCode && <Notice text={t(`import.errors.${importer.errorCode}`, { limit })} />}
      </ScreenFooter>
    </ScreenFrame>
  )
}

export default observer(ImportScreen)
