import { observer } from 'mobx-react-lite'
import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useAppStores } from '../../context/AppContext'
import AppButton from '../core/AppButton'
import ListRow from '../core/ListRow'
import SectionHeading from '../core/SectionHeading'
import Sheet from '../core/Sheet'
import TextField from '../core/TextField'

// Dismissing the sheet saves too, so that typed text is never lost. If that fails, the sheet stays open.
function NoteSheet({ note, onSave, onClose }) {
  const { t } = useTranslation()
  const textRef = useRef(note)
  const [hasSaveFailed, setSaveFailed] = useState(false)

  async function saveNote() {
    if (await onSave(textRef.current)) onClose()
    else setSaveFailed(true)
  }

  return (
    <Sheet title={t('recipe.notes')} onDismiss={saveNote}>
      <TextField
        autoFocus
        multiline
        label={t('recipe.noteLabel')}
        defaultValue={note}
        onChangeText={text => (textRef.current = text)}
        inputStyle={styles.input}
      />
      <AppButton label={t('common.save')} onPress={saveNote} />
      {hasSaveFailed && <AppButton variant='plain' label={t('editor.discard')} onPress={onClose} />}
    </Sheet>
  )
}

function RecipeNote({ recipeId }) {
  const { t } = useTranslation()
  const { annotations } = useAppStores()
  const [isEditing, setEditing] = useState(false)
  const note = annotations.getNote(recipeId)

  return (
    <View style={styles.section}>
      <SectionHeading title={t('recipe.notes')} />
      <ListRow icon='pencil-outline' label={note || t('recipe.addNote')} onPress={() => setEditing(true)} />
      {isEditing && (
        <NoteSheet
          note={note}
          onSave={text => annotations.saveNote(recipeId, text)}
          onClose={() => setEditing(false)}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  section: { gap: 4 },
  input: { height: 150 },
})

export default observer(RecipeNote)
