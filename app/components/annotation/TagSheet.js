import { observer } from 'mobx-react-lite'
import { useImperativeHandle, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useAppStores } from '../../context/AppContext'
import { getTagKey, parseTagNames } from '../../domain/recipe/annotations'
import { formatRecipeCount } from '../../i18n/formatters'
import AppButton from '../core/AppButton'
import AppText from '../core/AppText'
import ButtonRow from '../core/ButtonRow'
import CheckRow from '../core/CheckRow'
import IconButton from '../core/IconButton'
import ListRow from '../core/ListRow'
import Notice from '../core/Notice'
import Sheet from '../core/Sheet'
import TextField from '../core/TextField'

const MAX_NAME_LENGTH = 60

const TagRow = observer(function TagRow({ tag, recipeId, onEdit }) {
  const { t, i18n } = useTranslation()
  const { tags } = useAppStores()
  const isAssigned = tag.recipeIds.has(recipeId)
  const texts = (
    <>
      <AppText>{tag.name}</AppText>
      <AppText variant='caption' tone='secondaryText'>
        {formatRecipeCount(tag.recipeIds.size, { t, language: i18n.language })}
      </AppText>
    </>
  )
  return (
    <View style={styles.row}>
      {recipeId ? (
        <CheckRow
          label={tag.name}
          isChecked={isAssigned}
          onToggle={() => (isAssigned ? tags.removeTag(recipeId, tag.name) : tags.addTag(recipeId, tag.name))}
          style={styles.fill}
        >
          {texts}
        </CheckRow>
      ) : (
        <View style={styles.label}>{texts}</View>
      )}
      <IconButton
        icon='pencil-outline'
        tone='secondaryText'
        label={t('tags.change', { name: tag.name })}
        onPress={() => onEdit(tag.name)}
      />
    </View>
  )
})

const TagList = observer(function TagList({ formRef, recipeId, onEdit }) {
  const { t } = useTranslation()
  const { tags } = useAppStores()
  const [text, setText] = useState('')
  const names = parseTagNames(text)
  const hasLongName = names.some(name => name.length > MAX_NAME_LENGTH)

  async function saveText() {
    if (hasLongName) return false
    const results = await Promise.all(names.map(name => tags.addTag(recipeId, name)))
    const isSaved = results.every(Boolean)
    if (isSaved) setText('')
    return isSaved
  }
  useImperativeHandle(formRef, () => ({ saveText }))

  return (
    <>
      {recipeId && (
        <View style={styles.entry}>
          <TextField
            label={t('tags.new')}
            placeholder={t('tags.placeholder')}
            value={text}
            onChangeText={setText}
            onSubmitEditing={saveText}
            submitBehavior='submit'
            style={styles.fill}
          />
          <IconButton
            icon='plus'
            fill='accentFill'
            tone='onAccent'
            label={t('common.add')}
            disabled={names.length === 0 || hasLongName}
            onPress={saveText}
          />
        </View>
      )}
      {hasLongName && <Notice text={t('tags.nameTooLong', { limit: MAX_NAME_LENGTH })} />}
      <View>
        {tags.sortedTags.map(tag => (
          <TagRow key={tag.key} tag={tag} recipeId={recipeId} onEdit={onEdit} />
        ))}
      </View>
    </>
  )
})

function RenameForm({ formRef, name, onClose }) {
  const { t } = useTranslation()
  const { tags } = useAppStores()
  const [text, setText] = useState(name)
  const isEmpty = getTagKey(text) === ''
  const saveText = async () => isEmpty || text === name || tags.renameTag(name, text)
  useImperativeHandle(formRef, () => ({ saveText }))

  async function submitName() {
    if (!isEmpty && (await saveText())) onClose()
  }

  async function deleteTag() {
    if (await tags.deleteTag(name)) onClose()
  }

  return (
    <>
      <TextField
        label={t('tags.name')}
        value={text}
        errorText={isEmpty ? t('tags.nameRequired') : null}
        onChangeText={setText}
        onSubmitEditing={submitName}
        maxLength={MAX_NAME_LENGTH}
      />
      <ButtonRow>
        <AppButton label={t('common.save')} disabled={isEmpty} onPress={submitName} />
        <AppButton variant='plain' label={t('common.cancel')} onPress={onClose} />
      </ButtonRow>
      <ListRow icon='trash-can-outline' tone='error' label={t('tags.delete')} onPress={deleteTag} />
    </>
  )
}

/** Renames and deletes tags, and with `recipeId` also assigns them. Leaving a form saves the text typed into it. */
export default function TagSheet({ recipeId, onClose }) {
  const { t } = useTranslation()
  const { tags } = useAppStores()
  const formRef = useRef(null)
  const [hasSaveFailed, setSaveFailed] = useState(false)
  const [editedName, setEditedName] = useState(null)

  // After a failed save the sheet stays open once, so that a full disk cannot trap the user in it.
  async function dismissSheet() {
    if ((await formRef.current.saveText()) || hasSaveFailed) onClose()
    else setSaveFailed(true)
  }

  async function startEditing(name) {
    if (await formRef.current.saveText()) setEditedName(name)
  }

  function stopEditing() {
    if (recipeId || tags.tagsByKey.size > 0) setEditedName(null)
    else onClose()
  }

  return (
    <Sheet title={editedName ?? t('tags.title')} onDismiss={dismissSheet}>
      {editedName === null ? (
        <TagList formRef={formRef} recipeId={recipeId} onEdit={startEditing} />
      ) : (
        <RenameForm formRef={formRef} name={editedName} onClose={stopEditing} />
      )}
    </Sheet>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1, paddingVertical: 8 },
  entry: { flexDirection: 'row', alignItems: 'flex-end', gap: 8 },
})
