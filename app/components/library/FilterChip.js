import { observer } from 'mobx-react-lite'
import { useTranslation } from 'react-i18next'

import { useAppStores } from '../../context/AppContext'
import Chip from '../core/Chip'

const FILTER_ICONS = { isQuick: 'lightning-bolt-outline', isVegetarian: 'leaf', isPorkFree: 'cancel' }

function FilterChip({ filterName }) {
  const { t } = useTranslation()
  const { library } = useAppStores()
  return (
    <Chip
      role='checkbox'
      icon={FILTER_ICONS[filterName]}
      label={t(`filters.${filterName}`)}
      isSelected={library.filters[filterName]}
      onPress={() => library.toggleFilter(filterName)}
    />
  )
}

export default observer(FilterChip)
