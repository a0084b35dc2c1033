import { memo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useAppStores } from '../../context/AppContext'
import AppButton from '../core/AppButton'
import AppText from '../core/AppText'
import ListRow from '../core/ListRow'

// A whole web page can have a thousand removed lines.
const PAGE_SIZE = 30

function RemovedLines({ lines }) {
  const { t } = useTranslation()
  const { editor } = useAppStores()
  const [visibleCount, setVisibleCount] = useState(0)
  const isExpanded = visibleCount > 0
  if (lines.length === 0) return null

  const renderRestoreButton = (line, listName, labelKey) => (
    <AppButton
      variant='link'
      icon='plus'
      label={t(labelKey)}
      aria-label={`${t(labelKey)}: ${line.text}`}
      onPress={() => editor.restoreLine(listName, line)}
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
            {renderRestoreButton(line, 'ingredientRows', 'editor.restoreAsIngredient')}
            {renderRestoreButton(line, 'stepRows', 'editor.restoreAsStep')}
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
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 20 },
})

export default memo(RemovedLines)
