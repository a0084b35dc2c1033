import { observer } from 'mobx-react-lite'
import { useTranslation } from 'react-i18next'

import { useAppStores } from '../../context/AppContext'
import AppText from '../core/AppText'
import { formatContainsText } from './filterLabels'

function ContainsNotice({ summary }) {
  const { t, i18n } = useTranslation()
  const { library } = useAppStores()
  const text = formatContainsText(library.listConflictingFoods(summary), { t, language: i18n.language })
  return (
    text && (
      <AppText variant='caption' tone='accent'>
        {text}
      </AppText>
    )
  )
}

export default observer(ContainsNotice)
