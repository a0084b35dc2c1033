import { observer } from 'mobx-react-lite'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useAppStores } from '../../context/AppContext'
import { CHAPTERS, YIELD_UNITS } from '../../domain/recipe/enums'
import NumberField from '../core/NumberField'
import PickerChip from '../core/PickerChip'
import TextField from '../core/TextField'

function SummaryFields({ draft }) {
  const { t } = useTranslation()
  const { editor } = useAppStores()

  const getFieldProps = name => ({
    value: draft[name],
    errorText: editor.errors[name] && t(`editor.errors.${editor.errors[name]}`),
    onChangeText: text => editor.updateDraft({ [name]: text }),
  })

  return (
    <>
      <TextField label={t('editor.title')} {...getFieldProps('title')} />
      <View style={styles.row}>
        <NumberField label={t('editor.yield')} {...getFieldProps('yieldText')} style={styles.field} />
        <NumberField label={t('editor.totalMinutes')} {...getFieldProps('minutesText')} style={styles.field} />
      </View>
      <View style={styles.row}>
        <PickerChip
          title={t('editor.yieldUnit')}
          options={YIELD_UNITS}
          value={draft.yieldUnit}
          getOptionLabel={yieldUnit => t(`yieldUnits.${yieldUnit}`)}
          onChange={yieldUnit => editor.updateDraft({ yieldUnit })}
        />
        <PickerChip
          title={t('library.chapter')}
          options={[null, ...CHAPTERS]}
          value={draft.chapter}
          getOptionLabel={chapter => t(chapter ? `chapters.${chapter}` : 'editor.noChapter')}
          onChange={chapter => editor.updateDraft({ chapter })}
        />
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  field: { flex: 1 },
})

export default observer(SummaryFields)
