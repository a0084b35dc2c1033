import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { SORT_ORDERS } from '../../domain/search/sortRecipes'
import AppButton from '../core/AppButton'
import OptionSheet from '../core/OptionSheet'

function SortButton({ list }) {
  const { t } = useTranslation()
  const [isOpen, setOpen] = useState(false)
  const getLabel = sortOrder => t(`sorting.${sortOrder}`)
  const { sortOrder } = list.criteria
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
        <OptionSheet
          title={t('sorting.title')}
          options={SORT_ORDERS}
          value={sortOrder}
          getOptionLabel={getLabel}
          onChange={option => list.updateCriteria({ sortOrder: option })}
          onDismiss={() => setOpen(false)}
        />
      )}
    </>
  )
}

export default observer(SortButton)
