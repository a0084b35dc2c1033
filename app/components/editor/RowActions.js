import { observer } from 'mobx-react-lite'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useAppStores } from '../../context/AppContext'
import { usePalette } from '../../context/PaletteContext'
import { abbreviateRow } from '../../domain/editor/draftRows'
import { chipRow, RADIUS } from '../../style/tokens'
import AppButton from '../core/AppButton'
import AppText from '../core/AppText'
import Chip from '../core/Chip'
import IconButton from '../core/IconButton'
import { useDraftValue } from './editorHooks'

const ROW_KINDS = ['ingredient', 'group', 'step', 'title']

/** The controls of an expanded row, which convert, move and remove it. */
export const RowActions = observer(function RowActions({ listName, row }) {
  const { t } = useTranslation()
  const { editor } = useAppStores()
  const isFirst = useDraftValue(draft => draft[listName][0]?.id === row.id)
  const isLast = useDraftValue(draft => draft[listName].at(-1)?.id === row.id)
  const getButtonProps = labelKey => ({ tone: 'secondaryText', label: `${t(labelKey)}: ${abbreviateRow(row)}` })
  const getMoveProps = offset => ({ isRepeatable: true, onPress: () => editor.moveRow(listName, row.id, offset) })

  return (
    <View style={styles.actions}>
      <View style={styles.line}>
        <AppText variant='label' tone='secondaryText' style={styles.fill}>
          {t('editor.changeTo')}
        </AppText>
        <IconButton icon='arrow-up' {...getButtonProps('common.moveUp')} {...getMoveProps(-1)} disabled={isFirst} />
        <IconButton icon='arrow-down' {...getButtonProps('common.moveDown')} {...getMoveProps(1)} disabled={isLast} />
        <IconButton
          icon='trash-can-outline'
          {...getButtonProps('common.remove')}
          onPress={() => editor.removeRow(listName, row.id)}
        />
      </View>
      <View style={chipRow}>
        {ROW_KINDS.filter(kind => kind !== row.kind).map(kind => (
          <Chip
            key={kind}
            label={t(`editor.kinds.${kind}`)}
            aria-label={`${t('editor.changeTo')}: ${t(`editor.kinds.${kind}`)}`}
            disabled={abbreviateRow(row) === ''}
            onPress={() => editor.convertRow(listName, row.id, kind)}
          />
        ))}
      </View>
    </View>
  )
})

export function RowSuggestion({ listName, row }) {
  const { t } = useTranslation()
  const { editor } = useAppStores()
  const palette = usePalette()
  const label = t(`editor.suggestions.${row.suggestedKind}`)
  return (
    <View style={[styles.line, styles.suggestion, { borderColor: palette.accent }]}>
      <AppButton
        variant='link'
        icon='swap-vertical'
        label={label}
        aria-label={`${label}: ${abbreviateRow(row)}`}
        onPress={() => editor.convertRow(listName, row.id, row.suggestedKind)}
        style={styles.suggestionButton}
      />
      <IconButton
        icon='close'
        tone='secondaryText'
        label={`${t('editor.keepRow')}: ${abbreviateRow(row)}`}
        onPress={() => editor.updateRow(listName, row.id, { suggestedKind: null })}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  actions: { paddingBottom: 12 },
  line: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  suggestion: { marginBottom: 10, borderWidth: 1, borderRadius: RADIUS },
  suggestionButton: { flex: 1, justifyContent: 'flex-start', paddingLeft: 10, paddingVertical: 4 },
})
