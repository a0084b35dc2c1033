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
import { BASKET_SECTION, HOME_SECTION } from '../domain/shopping/shoppingSections'
import { useComputed } from '../hooks/useComputed'
import { useEdgeScroll } from '../hooks/useEdgeScroll'
import { useMountHeight } from '../hooks/useMountHeight'
import { LARGE_TARGET_SIZE } from '../style/tokens'

const COLLAPSED_SECTIONS = { [HOME_SECTION]: HomeSection, [BASKET_SECTION]: BasketSection }

/** Returns the `sections` within `mountHeight`, each with its `rowLimit`. A heading counts as a row. */
function limitSections(allSections, mountHeight) {
  let remainingCount = Math.ceil(mountHeight / LARGE_TARGET_SIZE)
  let hasUnmountedRows = false
  const sections = allSections.flatMap(({ aisle, items }) => {
    const rowLimit = Math.max(0, Math.min(remainingCount, items.length))
    if (aisle in COLLAPSED_SECTIONS) return [{ aisle, rowLimit }]
    remainingCount -= items.length + 1
    if (rowLimit < items.length) hasUnmountedRows = true
    return rowLimit > 0 ? [{ aisle, rowLimit }] : []
  })
  return { sections, hasUnmountedRows }
}

function ShoppingListScreen() {
  const { t } = useTranslation()
  const { shopping } = useAppStores()
  const [mountHeight, updateMountHeight] = useMountHeight()
  const { scrollRef, trackScroll, scroller } = useEdgeScroll()
  const [editedItemId, setEditedItemId] = useState(null)
  const { sections, hasUnmountedRows } = useComputed(() => limitSections(shopping.sections, mountHeight))
  const editedItem = editedItemId && shopping.getItem(editedItemId)
  const closeSheet = () => setEditedItemId(null)

  function handleScroll(event) {
    trackScroll(event)
    updateMountHeight(event)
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
      {hasUnmountedRows && <UnmountedRows />}
      {editedItem && (
        <Sheet title={t('shopping.editTitle')} onDismiss={closeSheet}>
          <ItemForm item={editedItem} onClose={closeSheet} />
        </Sheet>
      )}
    </TabScrollView>
  )
}

export default observer(ShoppingListScreen)
