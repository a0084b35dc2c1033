import { observer } from 'mobx-react-lite'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { useAppStores } from '../../context/AppContext'
import AppButton from '../core/AppButton'
import AppText from '../core/AppText'
import TextField from '../core/TextField'

function PastePanel({ onReviewReady }) {
  const { t } = useTranslation()
  const { importer } = useAppStores()
  return (
    <>
      <AppText tone='secondaryText'>{t('import.pasteHint')}</AppText>
      <TextField
        multiline
        label={t('import.textLabel')}
        value={importer.text}
        onChangeText={importer.setText}
        autoCorrect={false}
        inputStyle={styles.textArea}
      />
      <AppButton
        variant='tonal'
        icon='content-paste'
        label={t('import.pasteClipboard')}
        onPress={importer.pasteClipboard}
      />
      <AppButton label={t('import.parse')} onPress={() => importer.parsePastedText() && onReviewReady()} />
      {importer.text !== '' && <AppButton variant='tonal' label={t('import.clearText')} onPress={importer.clearText} />}
    </>
  )
}

const styles = StyleSheet.create({
  textArea: { height: 240 },
})

export default observer(PastePanel)
