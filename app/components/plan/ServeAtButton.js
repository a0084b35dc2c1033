import { observer } from 'mobx-react-lite'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { useAppStores } from '../../context/AppContext'
import { useTimeFormatter } from '../../hooks/useTimeFormatter'
import { formatDay } from '../../i18n/calendarFormatters'
import AppButton from '../core/AppButton'

function ServeAtButton({ date }) {
  const { t } = useTranslation()
  const { meals } = useAppStores()
  const formatTime = useTimeFormatter()
  const { hasServeTime, serveAtMs } = meals.getMeal(date)

  return (
    <AppButton
      variant='link'
      icon='clock-outline'
      label={hasServeTime ? t('timeline.serveAt', { time: formatTime(serveAtMs, date) }) : t('timeline.chooseTime')}
      accessibilityHint={formatDay(date, t)}
      onPress={() => meals.openTimeline(date)}
      style={styles.button}
    />
  )
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1, justifyContent: 'flex-start', paddingHorizontal: 10 },
})

export default observer(ServeAtButton)
