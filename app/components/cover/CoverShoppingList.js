import { observer } from 'mobx-react-lite'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'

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
      <ScrollView persistentScrollbar contentContainerStyle={styles.sections}>
        {shopping.items.length === 0 && <EmptyState icon='basket-outline' title={t('shopping.emptyTitle')} />}
        {shopping.sections.map(({ aisle, items }) => (
          <View key={aisle}>
            <AppText role='heading' variant='label' tone='accent'>
              {t(`aisles.${aisle}`)}
            </AppText>
            {items.map(item => (
              <ShoppingCheckRow key={item.id} item={item} />
            ))}
          </View>
        ))}
      </ScrollView>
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
  sections: { gap: 8, paddingBottom: 12 },
})

export default observer(CoverShoppingList)
