import { FlashList } from '@shopify/flash-list'
import { observer } from 'mobx-react-lite'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { useAppStores } from '../../context/AppContext'
import AppText from '../core/AppText'
import EmptyState from '../core/EmptyState'
import SectionHeading from '../core/SectionHeading'
import ShoppingCheckRow from '../shopping/ShoppingCheckRow'
import CoverTimerBars from './CoverTimerBars'

function CoverShoppingList({ openAppButton }) {
  const { t } = useTranslation()
  const { cover, shopping, timers } = useAppStores()
  const rows = shopping.sections.flatMap(({ aisle, items }) => [{ id: aisle, isHeading: true }, ...items])

  const renderRow = ({ item: row }) =>
    row.isHeading ? (
      <AppText role='heading' variant='label' tone='accent' style={styles.heading}>
        {t(`aisles.${row.id}`)}
      </AppText>
    ) : (
      <ShoppingCheckRow item={row} />
    )

  return (
    <>
      <SectionHeading title={t('tabs.Shopping')}>{openAppButton}</SectionHeading>
      <CoverTimerBars
        timers={timers.timersByUrgency.filter(timer => timer === cover.timer || timer.state !== 'running')}
      />
      <FlashList
        persistentScrollbar
        data={rows}
        keyExtractor={row => row.id}
        getItemType={row => (row.isHeading ? 'heading' : 'item')}
        renderItem={renderRow}
        ListEmptyComponent={<EmptyState icon='basket-outline' title={t('shopping.emptyTitle')} />}
        contentContainerStyle={styles.list}
      />
    </>
  )
}

const styles = StyleSheet.create({
  list: { paddingBottom: 12 },
  heading: { paddingTop: 6 },
})

export default observer(CoverShoppingList)
