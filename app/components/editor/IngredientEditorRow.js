import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { useAppStores } from '../../context/AppContext'
import { RADIUS } from '../../style/tokens'
import AppText from '../core/AppText'
import Icon from '../core/Icon'
import QuantityFields from '../core/QuantityFields'
import TextField from '../core/TextField'
import Touchable from '../core/Touchable'
import EditorRow from './EditorRow'

function CollapsedRow({ row, onPress }) {
  return (
    <Touchable fill='surface' aria-expanded={false} onPress={onPress} style={styles.collapsedRow}>
      <AppText variant='bodyBold' tone='accent' style={styles.quantity}>
        {`${row.amountText} ${row.unitText}`.trim()}
      </AppText>
      <AppText style={styles.name}>
        {row.name}
        {row.note !== '' && <AppText tone='secondaryText'>{`, ${row.note}`}</AppText>}
      </AppText>
      <Icon name='pencil-outline' />
    </Touchable>
  )
}

/** An ingredient starts as one line, so that a whole list can be checked at a glance; a tap shows its fields. */
function IngredientEditorRow({ row, ingredientNumber, isFirst, isLast }) {
  const { t } = useTranslation()
  const { editor } = useAppStores()
  const [isExpanded, setExpanded] = useState(row.name === '')
  const hasAmountError = `${row.id}.amountText` in editor.errors
  const hasNameError = `${row.id}.name` in editor.errors
  const updateRow = changes => editor.updateRow('ingredientRows', row.id, changes)
  const frameProps = { listName: 'ingredientRows', rowId: row.id, isFirst, isLast }
  if (!isExpanded && (hasAmountError || hasNameError)) setExpanded(true)

  if (row.kind === 'group') {
    return (
      <EditorRow {...frameProps} title={t('editor.group')}>
        <TextField label={t('editor.groupName')} value={row.name} onChangeText={name => updateRow({ name })} />
      </EditorRow>
    )
  }
  if (!isExpanded) return <CollapsedRow row={row} onPress={() => setExpanded(true)} />

  return (
    <EditorRow {...frameProps} title={t('editor.ingredientNumber', { number: ingredientNumber })}>
      <QuantityFields {...row} hasError={hasAmountError} onChange={updateRow} />
      <TextField
        label={t('editor.name')}
        value={row.name}
        errorText={hasNameError && t('editor.errors.nameRequired')}
        autoCapitalize='none'
        onChangeText={name => updateRow({ name })}
      />
      <TextField
        label={t('editor.note')}
        value={row.note}
        autoCapitalize='none'
        onChangeText={note => updateRow({ note })}
      />
    </EditorRow>
  )
}

const styles = StyleSheet.create({
  collapsedRow: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: 12, borderRadius: RADIUS },
  quantity: { minWidth: 64, maxWidth: '45%' },
  name: { flex: 1 },
})

export default observer(IngredientEditorRow)
