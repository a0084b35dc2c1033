import { useTranslation } from 'react-i18next'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import FormScrollView from '../components/layout/FormScrollView'
import ScreenFrame from '../components/layout/ScreenFrame'
import ScreenHeader from '../components/layout/ScreenHeader'
import TimerList from '../components/timer/TimerList'

/** The Timers tab's content on top of another screen, which stays as it was. */
export default function TimersPanelScreen({ navigation }) {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  return (
    <ScreenFrame style={{ paddingBottom: insets.bottom }}>
      <ScreenHeader title={t('tabs.Timers')} backIcon='close' onBack={navigation.goBack} />
      <FormScrollView>
        <TimerList />
      </FormScrollView>
    </ScreenFrame>
  )
}
