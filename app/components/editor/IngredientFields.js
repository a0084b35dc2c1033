import { observer } from 'mobx-react-lite'
import { useTranslation } from 'react-i18next'

import { useAppStores } from '../../context/AppContext'
import { isFilledIngredientRow } from '../../domain/editor/readDraft'
import AppButton from '../core/AppButton'
import ButtonRow from '../core/ButtonRow'
import Notice from '../core/Notice'
import QuantityFields from '../core/QuantityFields'
import SectionHeading from '../core/SectionHeading'
import TextField from '../core/TextField'
import EditorRow from './EditorRow'

const IngredientEditorRow = observer(function IngredientEditorRow({ row, ingredientNumber, isFirst, isLast }) {
  const { t } = useTranslation()
  const { editor } = useAppStores()
  const updateRow = changes => editor.updateRow('ingredientRows', row.id, changes)
  const frameProps = { listName: 'ingredientRows', rowId: row.id, isFirst, isLast }

  if (row.kind === 'group') {
    return (
      <EditorRow {...frameProps} title={t('editor.group')}>
        <TextField dense label={t('editor.groupName')} value={row.name} onChangeText={name => updateRow({ name })} />
      </EditorRow>
    )
  }
  return (
    <EditorRow {...frameProps} title={t('editor.ingredientNumber', { number: ingredientNumber })}>
      <QuantityFields {...row} hasError={`${row.id}.amountText` in editor.errors} onChange={updateRow} />
      <TextField
        dense
        label={t('editor.name')}
        value={row.name}
        errorText={`${row.id}.name` in editor.errors && t('editor.errors.nameRequired')}
        autoCapitalize='none'
        onChangeText={name => updateRow({ name })}
      />
      <TextField
        dense
        label={t('editor.note')}
        value={row.note}
        autoCapitalize='none'
        onChangeText={note => updateRow({ note })}
      />
    </EditorRow>
  )
})

function IngredientFields({ rows, isReview }) {
  const { t } = useTranslation()
  const { editor } = useAppStores()
  const numberedRows = rows.filter(row => row.kind === 'ingredient')
  return (
    <>
      <SectionHeading title={t('recipe.ingredients')} />
      {isReview && !rows.some(isFilledIngredientRow) && <Notice text={t('editor.noIngredientsFound')} />}
      {rows.map((row, index) => (
        <IngredientEditorRow
          key={row.id}
          row={row}
          ingredientNumber={numberedRows.indexOf(row) + 1}
          isFirst={index === 0}
          isLast={index === rows.length - 1}
        />
      ))}
      <ButtonRow>
        <AppButton variant='tonal' icon='plus' label={t('editor.addIngredient')} onPress={editor.addIngredient} />
        <AppButton variant='tonal' label={t('editor.addGroup')} onPress={editor.addGroup} />
      </ButtonRow>
    </>
  )
}

export default observer(IngredientFields)
