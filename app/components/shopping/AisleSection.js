import { observer } from 'mobx-react-lite'
import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Sortable from 'react-native-sortables'

import { useAppStores } from '../../context/AppContext'
import { usePalette } from '../../context/PaletteContext'
import { getContributingRecipeIds } from '../../domain/shopping/contributions'
import { LARGE_TARGET_SIZE, MIN_TARGET_SIZE, RADIUS } from '../../style/tokens'
import Icon from '../core/Icon'
import IconButton from '../core/IconButton'
import SectionHeading from '../core/SectionHeading'
import ShoppingCheckRow from './ShoppingCheckRow'

const ShoppingRow = observer(function ShoppingRow({ item, onEdit }) {
  const { t, i18n } = useTranslation()
  const { recipes, shopping } = useAppStores()
  const palette = usePalette()
  const recipeTitles = recipes
    .getSummaries(getContributingRecipeIds([item]))
    .map(summary => summary.title[i18n.language])

  return (
    <View style={[styles.row, { backgroundColor: palette.surface }]}>
      <ShoppingCheckRow item={item} caption={recipeTitles.join(', ')} style={styles.checkRow} />
      <IconButton
        icon='pencil-outline'
        tone='secondaryText'
        label={t('shopping.editItem', { name: shopping.describeItem(item).name })}
        onPress={() => onEdit(item.id)}
      />
      <Sortable.Handle>
        <View testID='drag-handle' style={styles.handle}>
          <Icon name='drag-horizontal-variant' size={24} />
        </View>
      </Sortable.Handle>
    </View>
  )
})

export default function AisleSection({ aisle, items, rowLimit, scrollRef, onEditItem }) {
  const { t } = useTranslation()
  const { shopping } = useAppStores()
  const renderItem = useCallback(({ item }) => <ShoppingRow item={item} onEdit={onEditItem} />, [onEditItem])

  return (
    <View role='list' aria-label={t(`aisles.${aisle}`)}>
      <SectionHeading title={t(`aisles.${aisle}`)} />
      <Sortable.Grid
        customHandle
        data={items.slice(0, rowLimit)}
        renderItem={renderItem}
        rowGap={8}
        activeItemScale={1.02}
        dragActivationDelay={0}
        overDrag='vertical'
        itemEntering={null}
        itemExiting={null}
        scrollableRef={scrollRef}
        onDragEnd={({ data }) => shopping.reorderAisle([...data, ...items.slice(rowLimit)].map(item => item.id))}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: 4, borderRadius: RADIUS },
  checkRow: { flex: 1, paddingLeft: 12 },
  handle: { alignItems: 'center', justifyContent: 'center', width: MIN_TARGET_SIZE, height: LARGE_TARGET_SIZE },
})
