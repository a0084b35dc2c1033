import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useAnimatedRef } from 'react-native-reanimated'

import AppButton from '../components/core/AppButton'
import EmptyState from '../components/core/EmptyState'
import IconButton from '../components/core/IconButton'
import SectionHeading from '../components/core/SectionHeading'
import Sheet from '../components/core/Sheet'
import TabScrollView from '../components/layout/TabScrollView'
import AddItemField from '../components/shopping/AddItemField'
import AisleSection from '../components/shopping/AisleSection'
import ItemForm from '../components/shopping/ItemForm'
import ListedRecipes from '../components/shopping/ListedRecipes'
import { useAppStores } from '../context/AppContext'
import { useRowLimit } from '../hooks/useRowLimit'

/** Returns the sections that begin within `totalRowLimit` rows, each with the `rowLimit` that remains for it. */
function limitSections(sections, totalRowLimit) {
  const limitedSections = []
  let rowLimit = totalRowLimit
  for (const section of sections) {
    if (rowLimit > 0) limitedSections.push({ ...section, rowLimit })
    rowLimit -= section.items.length
  }
  return limitedSections
}

function ShoppingListScreen() {
  const { t } = useTranslation()
  const { shopping } = useAppStores()
  const scrollRef = useAnimatedRef()
  const [rowLimit, handleScroll] = useRowLimit()
  const [editedItemId, setEditedItemId] = useState(null)
  const editedItem = shopping.getItem(editedItemId)
  const closeSheet = () => setEditedItemId(null)
  const isEmpty = shopping.items.length === 0

  return (
    <TabScrollView ref={scrollRef} testID='shopping-scroll' onScroll={handleScroll}>
      <SectionHeading variant='display' title={t('tabs.Shopping')}>
        {!isEmpty && (
          <>
            <AppButton
              variant='link'
              label={t('shopping.clearChecked')}
              disabled={!shopping.items.some(item => item.checked)}
              onPress={shopping.clearCheckedItems}
            />
            <IconButton icon='share-variant-outline' label={t('shopping.share')} onPress={shopping.shareList} />
          </>
        )}
      </SectionHeading>
      <AddItemField />
      {isEmpty && (
        <EmptyState icon='basket-outline' title={t('shopping.emptyTitle')} message={t('shopping.emptyMessage')} />
      )}
      {limitSections(shopping.sections, rowLimit).map(section => (
        <AisleSection key={section.aisle} {...section} scrollRef={scrollRef} onEditItem={setEditedItemId} />
      ))}
      <ListedRecipes />
      {editedItem && (
        <Sheet title={t('shopping.editTitle')} onDismiss={closeSheet}>
          <ItemForm item={editedItem} onClose={closeSheet} />
        </Sheet>
      )}
    </TabScrollView>
  )
}

export default observer(ShoppingListScreen)
