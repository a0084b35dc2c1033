import { useFocusEffect } from '@react-navigation/native'
import { memo, useCallback, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useAppStores } from '../../context/AppContext'
import { useAnnouncement } from '../../hooks/useAnnouncement'
import AppText from '../core/AppText'
import IconButton from '../core/IconButton'
import InlineField from '../core/InlineField'

function AddItemField() {
  const { t } = useTranslation()
  const { shopping, foodIndex } = useAppStores()
  const [text, setText] = useState('')
  // The keyboard hides the message bar and most aisles, so the confirmation goes under the field.
  const [confirmation, setConfirmation] = useState(null)
  const hasText = text.trim() !== ''

  useAnnouncement(confirmation)
  useFocusEffect(useCallback(() => () => setConfirmation(null), []))

  function describeAddedItems(items) {
    const describeAisle = aisle => {
      const lines = items.filter(item => item.aisle === aisle).map(item => shopping.describeItem(item).text)
      return t('shopping.addedToAisle', { aisle: t(`aisles.${aisle}`), names: lines.join(', ') })
    }
    return [...new Set(items.map(item => item.aisle))].map(describeAisle).join('\n')
  }

  async function addItem() {
    if (!hasText) return
    setText('')
    const addedItems = await shopping.addTypedItem(text)
    if (addedItems) setConfirmation(describeAddedItems(addedItems))
    else setText(currentText => currentText || text)
  }

  return (
    <View>
      <InlineField
        icon='plus'
        label={t('shopping.addItem')}
        value={text}
        // The keyboard's animation hides the time that this takes.
        onFocus={foodIndex.buildTables}
        onChangeText={setText}
        onSubmitEditing={addItem}
        submitBehavior={hasText ? 'submit' : 'blurAndSubmit'}
        autoCapitalize='none'
        enterKeyHint='done'
      >
        {hasText && <IconButton icon='plus-circle' tone='accent' label={t('common.add')} onPress={addItem} />}
      </InlineField>
      {confirmation ? (
        <AppText variant='label' tone='secondaryText' style={styles.confirmation}>
          {confirmation}
        </AppText>
      ) : null}
    </View>
  )
}

const styles = StyleSheet.create({
  confirmation: { paddingTop: 8, paddingHorizontal: 12 },
})

export default memo(AddItemField)
