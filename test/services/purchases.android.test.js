import { createPurchases } from '../../app/services/purchases.android'
import { launchSampleStores } from '../support/sampleStores'

test('the paid Android listing is unlocked at its first launch, without a purchase', async () => {
  const { purchase } = await launchSampleStores({ purchases: createPurchases() })

  expect(purchase.isUnlocked).toBe(true)
})
