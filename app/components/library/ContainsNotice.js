import { observer } from 'mobx-react-lite'

import AppText from '../core/AppText'
import { useContainsText } from './useContainsText'

function ContainsNotice({ summary }) {
  const text = useContainsText(summary)
  return (
    text && (
      <AppText variant='caption' tone='accent'>
        {text}
      </AppText>
    )
  )
}

export default observer(ContainsNotice)
