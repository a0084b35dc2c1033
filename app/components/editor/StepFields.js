import { observer } from 'mobx-react-lite'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { useAppStores } from '../../context/AppContext'
import AppButton from '../core/AppButton'
import Notice from '../core/Notice'
import SectionHeading from '../core/SectionHeading'
import TextField from '../core/TextField'
import EditorRow from './EditorRow'

const StepEditorRow = memo(function StepEditorRow({ row, index, isLast }) {
  const { t } = useTranslation()
  const { editor } = useAppStores()
  const title = t('editor.stepNumber', { number: index + 1 })
  return (
    <EditorRow listName='stepRows' rowId={row.id} title={title} isFirst={index === 0} isLast={isLast}>
      <TextField
        multiline
        aria-label={title}
        placeholder={t('editor.stepPlaceholder')}
        value={row.text}
        onChangeText={text => editor.updateRow('stepRows', row.id, { text })}
        inputStyle={styles.input}
      />
    </EditorRow>
  )
})

function StepFields({ rows }) {
  const { t } = useTranslation()
  const { editor } = useAppStores()
  return (
    <>
      <SectionHeading title={t('recipe.steps')} />
      {editor.errors.stepRows && <Notice text={t('editor.errors.stepRequired')} />}
      {rows.map((row, index) => (
        <StepEditorRow key={row.id} row={row} index={index} isLast={index === rows.length - 1} />
      ))}
      <AppButton variant='tonal' icon='plus' label={t('editor.addStep')} onPress={editor.addStep} />
    </>
  )
}

const styles = StyleSheet.create({
  input: { minHeight: 104 },
})

export default observer(StepFields)
