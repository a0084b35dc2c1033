import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import EmptyState from '../components/core/EmptyState'
import Sheet from '../components/core/Sheet'
import TabScrollView from '../components/layout/TabScrollView'
import UnmountedRows from '../components/layout/UnmountedRows'
import AddItemField from '../components/shopping/AddItemField'
import AisleSection from '../components/shopping/AisleSection'
import { BasketSection, HomeSection } from '../components/shopping/CollapsedSections'
import ItemForm from '../components/shopping/ItemForm'
import ShoppingHeader from '../components/shopping/ShoppingHeader'
import { useAppStores } from '../context/AppContext'
import { getRowLimits } from '../domain/layout/getRowLimits'
import { BASKET_SECTION, HOME_SECTION } from '../domain/shopping/shoppingSections'
import { useComputed } from '../hooks/useComputed'
import { useEdgeScroll } from '../hooks/useEdgeScroll'
import { useMountLength } from '../hooks/useMountLength'
import { LARGE_TARGET_SIZE } from '../style/tokens'

const COLLAPSED_SECTIONS = { [HOME_SECTION]: HomeSection, [BASKET_SECTION]: BasketSection }

/** Returns the `sections` within `mountLength`, each as `{ aisle, rowLimit }`, and `hasEnd` if those are all. */
function limitSections(allSections, mountLength) {
  const rowHeight = LARGE_TARGET_SIZE
  const openSections = allSections.filter(({ aisle }) => !(aisle in COLLAPSED_SECTIONS))
  const { rowLimits, hasEnd } = getRowLimits(
    openSections.map(({ items }) => ({ headerHeight: rowHeight, rowHeight, rowCount: items.length })),
    mountLength,
  )
  // The collapsed sections come last, and the offset of one depends on whether the other is expanded.
  const maxRowCount = Math.ceil(mountLength / rowHeight)
  const mountedSections = hasEnd ? allSections : allSections.slice(0, rowLimits.length)
  const sections = mountedSections.map(({ aisle }, index) => ({ aisle, rowLimit: rowLimits[index] ?? maxRowCount }))
  return { sections, hasEnd }
}

function ShoppingListScreen() {
  const { t } = useTranslation()
  const { shopping } = useAppStores()
  const [mountLength, updateMountLength] = useMountLength()
  const { scrollRef, trackScroll, scroller } = useEdgeScroll()
  const [editedItemId, setEditedItemId] = useState(null)
  const { sections, hasEnd } = useComputed(() => limitSections(shopping.sections, mountLength))
  const editedItem = editedItemId && shopping.getItem(editedItemId)
  const closeSheet = () => setEditedItemId(null)

  function handleScroll(event) {
    trackScroll(event)
    updateMountLength(event)
  }

  return (
    <TabScrollView ref={scrollRef} testID='shopping-scroll' onScroll={handleScroll}>
      <ShoppingHeader />
      <AddItemField />
      {sections.length === 0 && (
        <EmptyState icon='basket-outline' title={t('shopping.emptyTitle')} message={t('shopping.emptyMessage')} />
      )}
      {sections.map(section => {
        const Section = COLLAPSED_SECTIONS[section.aisle] ?? AisleSection
        return <Section key={section.aisle} {...section} scroller={scroller} onEditItem={setEditedItemId} />
      })}
      {!hasEnd && <UnmountedRows />}
      {editedItem && (
        <Sheet title={t('shopping.editTitle')} onDismiss={closeSheet}>
          <ItemForm item={editedItem} onClose={closeSheet} />
        </Sheet>
      )}
    </TabScrollView>
  )
}

export default observer(ShoppingListScreen)
