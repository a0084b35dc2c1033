import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { SORT_ORDERS } from '../../domain/search/sortRecipes'
import AppButton from '../core/AppButton'
import ChoiceChips from '../core/ChoiceChips'
import Sheet from '../core/Sheet'

function SortButton({ list }) {
  const { t } = useTranslation()
  const [isOpen, setOpen] = useState(false)
  const getLabel = sortOrder => t(`sorting.${sortOrder}`)
  const { sortOrder } = list.criteria

  function selectOrder(selectedOrder) {
    list.updateCriteria({ sortOrder: selectedOrder })
    setOpen(false)
  }

  return (
    <>
      <AppButton
        variant='link'
        icon='swap-vertical'
        label={getLabel(sortOrder)}
        aria-label={`${t('sorting.title')}: ${getLabel(sortOrder)}`}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('sorting.title')} onDismiss={() => setOpen(false)}>
          <ChoiceChips options={SORT_ORDERS} value={sortOrder} getOptionLabel={getLabel} onChange={selectOrder} />
        </Sheet>
      )}
    </>
  )
}

export default observer(SortButton)
