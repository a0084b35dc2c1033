import { observer } from 'mobx-react-lite'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useAppStores } from '../../context/AppContext'
import { usePalette } from '../../context/PaletteContext'
import { isBlank } from '../../domain/editor/draftRows'
import { useAnnouncement } from '../../hooks/useAnnouncement'
import { useComputed } from '../../hooks/useComputed'
import AppText from '../core/AppText'
import Icon from '../core/Icon'
import { inlineFieldStyle } from '../core/InlineField'
import Notice from '../core/Notice'
import SectionHeading from '../core/SectionHeading'
import { useDraftValue, useErrorText } from './editorHooks'
import IngredientEditorRow from './IngredientEditorRow'
import LineInput from './LineInput'
import { RemovedRow } from './RemovedLines'
import { RowSuggestion } from './RowActions'
import TextEditorRow from './TextEditorRow'

const ROW_COMPONENTS = {
  ingredient: IngredientEditorRow,
  group: TextEditorRow,
  step: TextEditorRow,
  removed: RemovedRow,
}
const TRANSLATION_KEYS = {
  ingredientRows: { heading: 'recipe.ingredients', entry: 'editor.addIngredient', hint: 'editor.ingredientHint' },
  stepRows: { heading: 'recipe.steps', entry: 'editor.addStep', hint: 'editor.stepPlaceholder' },
}

const EditorRow = observer(function EditorRow({ rowId, listName, stepNumber }) {
  const { editor } = useAppStores()
  const palette = usePalette()
  const row = useComputed(() => editor.rowsById.get(rowId))
  if (!row) return null

  const Row = ROW_COMPONENTS[row.kind]
  return (
    <View style={[styles.row, { borderColor: palette.border }]}>
      <Row listName={listName} row={row} stepNumber={stepNumber} />
      {row.suggestedKind && <RowSuggestion listName={listName} row={row} />}
    </View>
  )
})

// The field stays mounted and focused while rows are added above it, so the keyboard stays open.
const EntryField = observer(function EntryField({ listName }) {
  const { t } = useTranslation()
  const { editor } = useAppStores()
  const palette = usePalette()
  const text = useDraftValue(draft => draft.entryTexts[listName]) ?? ''
  const errorText = useErrorText(listName)
  useAnnouncement(errorText)

  // Return on an empty line moves on to the steps.
  function enterText(newText) {
    editor.enterText(listName, newText)
    if (isBlank(newText) && newText.endsWith('\n')) editor.requestFocus('stepRows')
  }

  // The event has the text after autocorrection.
  const submitLine = ({ nativeEvent }) => enterText(`${nativeEvent.text}\n`)

  return (
    <View style={styles.entry}>
      <View style={[inlineFieldStyle, { backgroundColor: palette.surface }]}>
        <Icon name='plus' size={22} tone='accent' />
        <LineInput
          focusTargetId={listName}
          label={t(TRANSLATION_KEYS[listName].entry)}
          value={text}
          autoCapitalize={listName === 'stepRows' ? 'sentences' : 'none'}
          returnKeyType='next'
          submitBehavior='submit'
          onChangeText={enterText}
          onSubmitEditing={submitLine}
        />
      </View>
      <AppText role={errorText && 'alert'} variant='caption' tone={errorText ? 'error' : 'secondaryText'}>
        {errorText ?? t(TRANSLATION_KEYS[listName].hint)}
      </AppText>
    </View>
  )
})

/** The ingredients or the steps. Each row observes its own data, so a keystroke renders only that row. */
function EditorList({ listName }) {
  const { t } = useTranslation()
  const rows = useDraftValue(draft => draft[listName].map(({ id, kind }) => ({ id, kind }))) ?? []
  const isReview = useDraftValue(draft => draft.mode === 'review')
  const lacksIngredients = listName === 'ingredientRows' && !rows.some(row => row.kind === 'ingredient')
  const stepRows = rows.filter(row => row.kind === 'step')
  return (
    <View>
      <SectionHeading title={t(TRANSLATION_KEYS[listName].heading)} />
      {isReview && lacksIngredients && <Notice text={t('editor.noIngredientsFound')} />}
      {rows.map(row => (
        <EditorRow key={row.id} rowId={row.id} listName={listName} stepNumber={stepRows.indexOf(row) + 1} />
      ))}
      <EntryField listName={listName} />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { borderBottomWidth: 1 },
  entry: { gap: 6, marginTop: 10 },
})

export default observer(EditorList)
