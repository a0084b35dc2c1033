import { observer } from 'mobx-react-lite'
import { useTranslation } from 'react-i18next'

import { useAppStores } from '../../context/AppContext'
import { formatRatio } from '../../domain/quantity/ratio'
import AppText from '../core/AppText'

function ScaledTimesNote({ recipeId }) {
  const { t, i18n } = useTranslation()
  const session = useAppStores().sessions.getSession(recipeId)
  if (!session.isScaled) return null

  return (
    <AppText variant='caption' tone='accent'>
      {t(session.pan ? 'scale.panNote' : 'scale.timesNote', { ratio: formatRatio(session.ratio, i18n.language) })}
    </AppText>
  )
}

export default observer(ScaledTimesNote)
