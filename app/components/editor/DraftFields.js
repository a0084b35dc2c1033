import { observer } from 'mobx-react-lite'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useAppStores } from '../../context/AppContext'
import { listAllRows } from '../../domain/editor/draftRows'
import { CHAPTERS, YIELD_UNITS } from '../../domain/recipe/enums'
import Notice from '../core/Notice'
import NumberField from '../core/NumberField'
import PickerChip from '../core/PickerChip'
import SectionHeading from '../core/SectionHeading'
import TextField from '../core/TextField'
import { useDraftValue, useErrorText, useFocusTarget } from './editorHooks'

const DraftField = observer(function DraftField({ name, Field = TextField, ...fieldProps }) {
  const { editor } = useAppStores()
  return (
    <Field
      ref={useFocusTarget(name)}
      value={useDraftValue(draft => draft[name]) ?? ''}
      errorText={useErrorText(name)}
      onChangeText={text => editor.updateDraft({ [name]: text })}
      {...fieldProps}
    />
  )
})

const DraftPicker = observer(function DraftPicker({ name, ...pickerProps }) {
  const { editor } = useAppStores()
  const value = useDraftValue(draft => draft[name])
  return <PickerChip value={value} onChange={option => editor.updateDraft({ [name]: option })} {...pickerProps} />
})

const SuggestionNotice = observer(function SuggestionNotice() {
  const { t } = useTranslation()
  const count = useDraftValue(draft => listAllRows(draft).filter(row => row.suggestedKind).length)
  return count > 0 && <Notice icon='swap-vertical' text={t('editor.suggestionCount', { count })} />
})

export const SummaryFields = observer(function SummaryFields() {
  const { t } = useTranslation()
  const { editor } = useAppStores()
  const isReview = useDraftValue(draft => draft.mode === 'review')
  const isNewRecipe = useDraftValue(draft => draft.mode === 'create' && !draft.initial.id)
  return (
    <>
      {isReview && <SuggestionNotice />}
      <DraftField
        name='title'
        label={t('editor.title')}
        autoFocus={isNewRecipe}
        returnKeyType='next'
        submitBehavior='submit'
        onSubmitEditing={() => editor.requestFocus('ingredientRows')}
      />
      <View style={styles.row}>
        <DraftField name='yieldText' Field={NumberField} label={t('editor.yield')} style={styles.field} />
        <DraftField name='minutesText' Field={NumberField} label={t('editor.totalMinutes')} style={styles.field} />
      </View>
      <View style={styles.row}>
        <DraftPicker
          name='yieldUnit'
          title={t('editor.yieldUnit')}
          options={YIELD_UNITS}
          getOptionLabel={yieldUnit => t(`yieldUnits.${yieldUnit}`)}
        />
        <DraftPicker
          name='chapter'
          title={t('library.chapter')}
          options={[null, ...CHAPTERS]}
          getOptionLabel={chapter => t(chapter ? `chapters.${chapter}` : 'editor.noChapter')}
        />
      </View>
    </>
  )
})

export const DetailFields = observer(function DetailFields() {
  const { t } = useTranslation()
  // A saved recipe's note is edited on its own screen.
  const hasNoteField = useDraftValue(draft => draft.mode !== 'edit')
  return (
    <>
      <SectionHeading title={t('editor.details')} />
      <DraftField name='description' multiline label={t('editor.description')} inputStyle={styles.paragraph} />
      {hasNoteField && (
        <DraftField name='note' multiline label={t('editor.recipeNote')} inputStyle={styles.paragraph} />
      )}
      <DraftField name='attribution' label={t('editor.attribution')} placeholder={t('editor.attributionPlaceholder')} />
    </>
  )
})

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  field: { flex: 1 },
  paragraph: { minHeight: 72 },
})
