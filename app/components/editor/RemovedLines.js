import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useAppStores } from '../../context/AppContext'
import AppButton from '../core/AppButton'
import AppText from '../core/AppText'
import ListRow from '../core/ListRow'
import { useDraftValue } from './editorHooks'

// A whole web page can have a thousand removed lines.
const PAGE_SIZE = 30

/** A line that the parser removed from inside the recipe, at its position. */
export function RemovedRow({ listName, row }) {
  const { t } = useTranslation()
  const { editor } = useAppStores()
  return (
    <View style={styles.row}>
      <AppText variant='caption' tone='secondaryText' style={styles.removedText}>
        {row.text}
      </AppText>
      <AppButton
        variant='link'
        label={t('editor.restore')}
        aria-label={`${t('editor.restore')}: ${row.text}`}
        onPress={() => editor.convertRow(listName, row.id, listName === 'stepRows' ? 'step' : 'ingredient')}
        style={styles.restoreButton}
      />
    </View>
  )
}

/** The lines that the parser removed before and after the recipe. */
function RemovedLines() {
  const { t } = useTranslation()
  const { editor } = useAppStores()
  const lines = useDraftValue(draft => draft.removedLines) ?? []
  const [visibleCount, setVisibleCount] = useState(0)
  const isExpanded = visibleCount > 0
  if (lines.length === 0) return null

  const renderRestoreButton = (line, kind, labelKey) => (
    <AppButton
      variant='link'
      icon='plus'
      label={t(labelKey)}
      aria-label={`${t(labelKey)}: ${line.text}`}
      onPress={() => editor.convertRow('removedLines', line.id, kind)}
    />
  )

  return (
    <>
      <ListRow
        icon={isExpanded ? 'chevron-up' : 'chevron-down'}
        label={t('editor.removedLines', { count: lines.length })}
        description={t('editor.removedLinesHint')}
        aria-expanded={isExpanded}
        onPress={() => setVisibleCount(isExpanded ? 0 : PAGE_SIZE)}
      />
      {lines.slice(0, visibleCount).map(line => (
        <View key={line.id}>
          <AppText tone='secondaryText'>{line.text}</AppText>
          <View style={styles.actions}>
            {renderRestoreButton(line, 'ingredient', 'editor.restoreAsIngredient')}
            {renderRestoreButton(line, 'step', 'editor.restoreAsStep')}
          </View>
        </View>
      ))}
      {isExpanded && visibleCount < lines.length && (
        <AppButton
          variant='tonal'
          label={t('editor.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  removedText: { flex: 1, paddingVertical: 8, textDecorationLine: 'line-through' },
  restoreButton: { maxWidth: '60%', paddingHorizontal: 10 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 20 },
})

export default observer(RemovedLines)
