import { FlashList } from '@shopify/flash-list'
import { observer } from 'mobx-react-lite'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { useAppStores } from '../../context/AppContext'
import { LARGE_TARGET_SIZE } from '../../style/tokens'
import AppText from '../core/AppText'
import EmptyState from '../core/EmptyState'
import SectionHeading from '../core/SectionHeading'
import Touchable from '../core/Touchable'
import ShoppingCheckRow from '../shopping/ShoppingCheckRow'
import CountdownText from '../timer/CountdownText'

function CoverShoppingList({ openAppButton }) {
  const { t } = useTranslation()
  const { cover, shopping } = useAppStores()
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
      <SectionHeading title={t('tabs.Shopping')}>
        {cover.timer && (
          <Touchable
            fill='control'
            aria-label={t('cover.showTimer')}
            onPress={() => cover.setListExpanded(false)}
            style={styles.timerButton}
          >
            <CountdownText timer={cover.timer} maxFontSizeMultiplier={1} />
          </Touchable>
        )}
        {openAppButton}
      </SectionHeading>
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
  timerButton: {
    justifyContent: 'center',
    minHeight: LARGE_TARGET_SIZE,
    paddingHorizontal: 12,
    borderRadius: LARGE_TARGET_SIZE / 2,
  },
  list: { paddingBottom: 12 },
  heading: { paddingTop: 6 },
})

export default observer(CoverShoppingList)
