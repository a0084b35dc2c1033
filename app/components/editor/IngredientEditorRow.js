import { observer } from 'mobx-react-lite'
import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useAppStores } from '../../context/AppContext'
import { formatRow } from '../../domain/editor/draftRows'
import AppText from '../core/AppText'
import Icon from '../core/Icon'
import QuantityFields from '../core/QuantityFields'
import TextField from '../core/TextField'
import Touchable from '../core/Touchable'
import { useErrorText, useFocusTarget } from './editorHooks'
import { RowActions } from './RowActions'

function IngredientFields({ listName, row, amountError, nameError, onFinish }) {
  const { t } = useTranslation()
  const { editor } = useAppStores()
  const isSubmittedRef = useRef(false)
  const updateRow = changes => editor.updateRow(listName, row.id, changes)

  function submitRow() {
    isSubmittedRef.current = true
    editor.submitRow(row.id)
  }

  // Unmounting the fields before the focus has moved on would close the keyboard.
  function handleBlur() {
    if (isSubmittedRef.current) onFinish()
  }

  const textProps = {
    autoCapitalize: 'none',
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: submitRow,
    onBlur: handleBlur,
  }
  return (
    <View style={styles.fields}>
      <QuantityFields
        {...row}
        amountRef={useFocusTarget(`${row.id}.amountText`)}
        hasError={Boolean(amountError)}
        onChange={updateRow}
      />
      <TextField
        ref={useFocusTarget(`${row.id}.name`)}
        label={t('editor.name')}
        value={row.name}
        errorText={nameError}
        onChangeText={name => updateRow({ name })}
        {...textProps}
      />
      <TextField label={t('editor.note')} value={row.note} onChangeText={note => updateRow({ note })} {...textProps} />
      <RowActions listName={listName} row={row} />
    </View>
  )
}

/** An ingredient is one line, so that a whole list can be checked at a glance; a tap shows its fields. */
function IngredientEditorRow({ listName, row }) {
  const { t } = useTranslation()
  const [isExpanded, setExpanded] = useState(row.name === '')
  const errors = { amountError: useErrorText(`${row.id}.amountText`), nameError: useErrorText(`${row.id}.name`) }
  if (!isExpanded && (errors.amountError || errors.nameError)) setExpanded(true)

  return (
    <>
      <Touchable
        aria-label={formatRow(row) || t('editor.kinds.ingredient')}
        aria-expanded={isExpanded}
        onPress={() => setExpanded(!isExpanded)}
        style={styles.line}
      >
        <AppText variant='bodyBold' tone='accent' style={styles.quantity}>
          {`${row.amountText} ${row.unitText}`.trim()}
        </AppText>
        <AppText style={styles.name}>
          {row.name}
          {row.note !== '' && <AppText tone='secondaryText'>{`, ${row.note}`}</AppText>}
        </AppText>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={24} tone='secondaryText' />
      </Touchable>
      {isExpanded && <IngredientFields listName={listName} row={row} {...errors} onFinish={() => setExpanded(false)} />}
    </>
  )
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: 12, paddingRight: 10 },
  quantity: { minWidth: 64, maxWidth: '45%' },
  name: { flex: 1 },
  fields: { gap: 8 },
})

export default observer(IngredientEditorRow)
