import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useAppStores } from '../../context/AppContext'
import { usePalette } from '../../context/PaletteContext'
import { RADIUS } from '../../style/tokens'
import AppText from '../core/AppText'
import IconButton from '../core/IconButton'

/** The frame of an ingredient, group or step, with the controls that move and remove it. */
export default function EditorRow({ listName, rowId, title, isFirst, isLast, children }) {
  const { t } = useTranslation()
  const { editor } = useAppStores()
  const palette = usePalette()
  const getButtonProps = labelKey => ({ tone: 'secondaryText', label: `${t(labelKey)}: ${title}` })

  return (
    <View style={[styles.frame, { borderColor: palette.border }]}>
      <View style={styles.header}>
        <AppText variant='label' tone='secondaryText' style={styles.title}>
          {title}
        </AppText>
        <IconButton
          icon='arrow-up'
          {...getButtonProps('common.moveUp')}
          disabled={isFirst}
          onPress={() => editor.moveRow(listName, rowId, -1)}
        />
        <IconButton
          icon='arrow-down'
          {...getButtonProps('common.moveDown')}
          disabled={isLast}
          onPress={() => editor.moveRow(listName, rowId, 1)}
        />
        <IconButton
          icon='trash-can-outline'
          {...getButtonProps('common.remove')}
          onPress={() => editor.removeRow(listName, rowId)}
        />
      </View>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { gap: 8, paddingHorizontal: 12, paddingBottom: 12, borderWidth: 1, borderRadius: RADIUS },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -8, marginBottom: -6 },
  title: { flex: 1 },
})
