import { observer } from 'mobx-react-lite'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import AppButton from '../components/core/AppButton'
import AppText from '../components/core/AppText'
import Icon from '../components/core/Icon'
import Material from '../components/core/Material'
import Notice from '../components/core/Notice'
import Wordmark from '../components/core/Wordmark'
import StandaloneFrame from '../components/layout/StandaloneFrame'
import PrivacyPolicyLink from '../components/settings/PrivacyPolicyLink'
import { useAppStores } from '../context/AppContext'
import { RADIUS } from '../style/tokens'

const FEATURE_ICONS = {
  recipes: 'book-open-variant',
  scaling: 'scale',
  timers: 'timer-outline',
  importing: 'camera-outline',
  privacy: 'shield-check-outline',
}

function PurchaseScreen() {
  const { t } = useTranslation()
  const { priceText, activeRequest, notice, purchaseApp, restorePurchase } = useAppStores().purchase
  const footer = (
    <>
      {notice && <Notice text={t(`purchase.notices.${notice}`)} />}
      <AppButton
        label={priceText ? t('purchase.buyFor', { price: priceText }) : t('purchase.buy')}
        isBusy={activeRequest === 'purchase'}
        disabled={activeRequest === 'restore'}
        onPress={purchaseApp}
      />
      <AppButton
        variant='plain'
        label={t('purchase.restore')}
        isBusy={activeRequest === 'restore'}
        disabled={activeRequest === 'purchase'}
        onPress={restorePurchase}
      />
    </>
  )
  return (
    <StandaloneFrame footer={footer}>
      <Wordmark caption={t('purchase.tagline')} />
      <Material kind='iron' style={styles.features}>
        {Object.entries(FEATURE_ICONS).map(([feature, icon]) => (
          <View key={feature} style={styles.feature}>
            <Icon name={icon} size={24} tone='accent' />
            <AppText style={styles.featureText}>{t(`purchase.features.${feature}`)}</AppText>
          </View>
        ))}
      </Material>
      <PrivacyPolicyLink />
    </StandaloneFrame>
  )
}

const styles = StyleSheet.create({
  features: { gap: 16, padding: 20, borderRadius: RADIUS },
  feature: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  featureText: { flex: 1 },
})

export default observer(PurchaseScreen)
