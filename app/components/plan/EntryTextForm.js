import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { MAX_ENTRY_TEXT_LENGTH } from '../../domain/plan/planEntries'
import AppButton from '../core/AppButton'
import TextField from '../core/TextField'

export default function EntryTextForm({ initialText = '', onSave }) {
  const { t } = useTranslation()
  const [text, setText] = useState(initialText)
  const isTooLong = text.trim().length > MAX_ENTRY_TEXT_LENGTH
  const isValid = text.trim() !== '' && !isTooLong
  const saveText = () => isValid && onSave(text.trim())

  return (
    <>
      <TextField
        label={t('plan.textLabel')}
        value={text}
        errorText={isTooLong ? t('plan.textTooLong', { limit: MAX_ENTRY_TEXT_LENGTH }) : null}
        returnKeyType='done'
        onChangeText={setText}
        onSubmitEditing={saveText}
      />
      <AppButton label={t('common.save')} disabled={!isValid} onPress={saveText} />
    </>
  )
}
