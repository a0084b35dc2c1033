import { requireNativeModule } from 'expo'

const PRODUCT_ID = 'app.simmerfold.unlock'

function isUnlockTransaction({ productId, isVerified, isRevoked }) {
  return productId === PRODUCT_ID && isVerified && !isRevoked
}

export function createPurchases() {
  const storeKit = requireNativeModule('StoreKitBridge')
  const unlockListeners = new Set()

  // StoreKit delivers approved and interrupted purchases from launch, and again at each launch until they are finished.
  storeKit.addListener('transactionUpdate', async transaction => {
    if (isUnlockTransaction(transaction)) unlockListeners.forEach(listener => listener())
    if (transaction.isVerified) await storeKit.finishTransaction(transaction.id)
  })

  async function isUnlocked() {
    const entitlements = await storeKit.getCurrentEntitlements()
    return entitlements.some(isUnlockTransaction)
  }

  async function purchase() {
    const { status, transaction } = await storeKit.purchase(PRODUCT_ID)
    if (status === 'cancelled' || status === 'pending') return status
    if (status !== 'success' || !isUnlockTransaction(transaction)) {
      throw new Error(`Purchase of ${PRODUCT_ID} returned status "${status}" without a verified transaction`)
    }
    await storeKit.finishTransaction(transaction.id)
    return 'unlocked'
  }

  // AppStore.sync() needs a connection and a sign-in, so a cached entitlement is checked first.
  async function restore() {
    if (await isUnlocked()) return true
    await storeKit.syncTransactions()
    return isUnlocked()
  }

  function subscribeToUnlock(listener) {
    unlockListeners.add(listener)
    return () => {
      unlockListeners.delete(listener)
    }
  }

  return { isUnlocked, getPriceText: () => storeKit.getDisplayPrice(PRODUCT_ID), purchase, restore, subscribeToUnlock }
}
