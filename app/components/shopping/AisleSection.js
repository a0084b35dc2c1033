import { observer } from 'mobx-react-lite'
import { memo, useCallback, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { usePanGesture } from 'react-native-gesture-handler'

import { useAppStores } from '../../context/AppContext'
import { usePalette } from '../../context/PaletteContext'
import { useComputed } from '../../hooks/useComputed'
import { useRowDrag } from '../../hooks/useRowDrag'
import { FLOATING_SHADOW, RADIUS } from '../../style/tokens'
import SectionHeading from '../core/SectionHeading'
import ShoppingRow from './ShoppingRow'

// Less than the scroll view's own threshold, so that a drag on the handle does not scroll.
const DRAG_THRESHOLD = 6

const DraggableRow = memo(function DraggableRow({ itemId, offset, isDragged, dragHandlers, onEdit }) {
  const palette = usePalette()
  const dragGesture = usePanGesture({
    disableReanimated: true,
    activeOffsetY: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    onActivate: event => dragHandlers.startDrag(itemId, event),
    onUpdate: event => dragHandlers.updateDrag(itemId, event),
    onFinalize: event => dragHandlers.endDrag(itemId, event),
  })

  useEffect(() => () => dragHandlers.endDrag(itemId, { canceled: true }), [dragHandlers, itemId])

  return (
    <ShoppingRow
      itemId={itemId}
      dragGesture={dragGesture}
      onEdit={onEdit}
      onLayout={event => dragHandlers.setRowHeight(itemId, event.nativeEvent.layout.height)}
      style={[
        { transform: [{ translateY: offset }] },
        isDragged && [styles.dragged, { backgroundColor: palette.surface }],
      ]}
    />
  )
})

function AisleSection({ aisle, rowLimit, scroller, onEditItem }) {
  const { t } = useTranslation()
  const { shopping } = useAppStores()
  const getRowIds = useCallback(() => shopping.getSectionItems(aisle).map(item => item.id), [shopping, aisle])
  const itemIds = useComputed(() => getRowIds().slice(0, rowLimit))
  const { drag, handlers } = useRowDrag({ getRowIds, scroller, onMove: shopping.moveItem })

  return (
    <View role='list' aria-label={t(`aisles.${aisle}`)}>
      <SectionHeading title={t(`aisles.${aisle}`)} />
      {itemIds.map((itemId, index) => (
        <DraggableRow
          key={itemId}
          itemId={itemId}
          offset={drag?.offsets[index] ?? 0}
          isDragged={drag?.rowId === itemId}
          dragHandlers={handlers}
          onEdit={onEditItem}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  dragged: { zIndex: 1, marginHorizontal: -8, paddingHorizontal: 8, borderRadius: RADIUS, boxShadow: FLOATING_SHADOW },
})

export default observer(AisleSection)
