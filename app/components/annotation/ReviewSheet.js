import { observer } from 'mobx-react-lite'
import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useAppStores } from '../../context/AppContext'
import AppButton from '../core/AppButton'
import Sheet from '../core/Sheet'
import TextField from '../core/TextField'
import PhotoControl from './PhotoControl'
import RatingControl from './RatingControl'

const INPUT_STYLE = { height: 110 }

function NoteField({ initialText, autoFocus, onChange }) {
  const { t } = useTranslation()
  const [text, setText] = useState(initialText)

  function changeText(newText) {
    setText(newText)
    onChange(newText)
  }

  return (
    <TextField
      multiline
      autoFocus={autoFocus}
      label={t('recipe.noteLabel')}
      value={text}
      onChangeText={changeText}
      inputStyle={INPUT_STYLE}
    />
  )
}

// Dismissing the sheet saves the note too, so that typed text is never lost. If that fails, the sheet stays open.
function ReviewSheet({ recipe, focusesNote = false, onClose }) {
  const { t, i18n } = useTranslation()
  const { annotations } = useAppStores()
  const note = annotations.getNote(recipe.id)
  const textRef = useRef(note)
  const [hasSaveFailed, setSaveFailed] = useState(false)

  async function saveNote() {
    if (await annotations.saveNote(recipe.id, textRef.current)) onClose()
    else setSaveFailed(true)
  }

  return (
    <Sheet title={recipe.title[i18n.language]} onDismiss={saveNote}>
      <RatingControl isRemovable recipeId={recipe.id} />
      <NoteField initialText={note} autoFocus={focusesNote} onChange={text => (textRef.current = text)} />
      <PhotoControl recipe={recipe} />
      <AppButton label={t('common.save')} onPress={saveNote} />
      {hasSaveFailed && <AppButton variant='plain' label={t('editor.discard')} onPress={onClose} />}
    </Sheet>
  )
}

export default observer(ReviewSheet)
