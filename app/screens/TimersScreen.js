import { useTranslation } from 'react-i18next'

import SectionHeading from '../components/core/SectionHeading'
import TabScrollView from '../components/layout/TabScrollView'
import TimerList from '../components/timer/TimerList'

export default function TimersScreen() {
  const { t } = useTranslation()
  return (
    <TabScrollView>
      <SectionHeading variant='display' title={t('tabs.Timers')} />
      <TimerList />
    </TabScrollView>
  )
}
