import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useAppStores } from '../../context/AppContext'
import IconButton from '../core/IconButton'
import InlineField from '../core/InlineField'

export default function AddItemField() {
  const { t } = useTranslation()
  const { shopping } = useAppStores()
  const [text, setText] = useState('')
  const hasText = text.trim() !== ''

  async function addItem() {
    if (!hasText) return
    setText('')
    if (!(await shopping.addTypedItem(text))) setText(currentText => currentText || text)
  }

  return (
    <InlineField
      icon='plus'
      label={t('shopping.addItem')}
      value={text}
      onChangeText={setText}
      onSubmitEditing={addItem}
      submitBehavior={hasText ? 'submit' : 'blurAndSubmit'}
      autoCapitalize='none'
      enterKeyHint='done'
    >
      {hasText && <IconButton icon='plus-circle' tone='accent' label={t('common.add')} onPress={addItem} />}
    </InlineField>
  )
}
