import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useAppStores } from '../../context/AppContext'
import { fontFamilies } from '../../style/tokens'
import AppText from '../core/AppText'
import IconButton from '../core/IconButton'
import LineInput from './LineInput'
import { RowActions } from './RowActions'

function StepInput({ row, label, stepNumber }) {
  const { editor } = useAppStores()
  return (
    <>
      <AppText aria-hidden variant='subtitle' tone='accent' style={styles.stepNumber}>
        {stepNumber}
      </AppText>
      <LineInput
        focusTargetId={row.id}
        label={label}
        value={row.text}
        onChangeText={text => editor.enterStepText(row.id, text)}
      />
    </>
  )
}

function GroupInput({ row, label }) {
  const { editor } = useAppStores()
  return (
    <LineInput
      focusTargetId={row.id}
      label={label}
      value={row.name}
      multiline={false}
      returnKeyType='next'
      submitBehavior='submit'
      onChangeText={name => editor.updateRow('ingredientRows', row.id, { name })}
      onSubmitEditing={() => editor.submitRow(row.id)}
      style={styles.groupName}
    />
  )
}

/** A step or a group, whose text is edited where it stands. */
export default function TextEditorRow({ listName, row, stepNumber }) {
  const { t } = useTranslation()
  const [isExpanded, setExpanded] = useState(false)
  const Input = row.kind === 'step' ? StepInput : GroupInput
  const label = row.kind === 'step' ? t('editor.stepNumber', { number: stepNumber }) : t('editor.groupName')
  return (
    <>
      <View style={styles.line}>
        <Input row={row} label={label} stepNumber={stepNumber} />
        <IconButton
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          tone='secondaryText'
          label={`${t('editor.rowOptions')}: ${row.name || label}`}
          aria-expanded={isExpanded}
          onPress={() => setExpanded(!isExpanded)}
          style={styles.button}
        />
      </View>
      {isExpanded && <RowActions listName={listName} row={row} />}
    </>
  )
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'flex-start' },
  stepNumber: { minWidth: 28, paddingTop: 12, paddingRight: 6 },
  groupName: { fontFamily: fontFamilies.serifMedium, fontSize: 19 },
  button: { marginTop: 2 },
})
