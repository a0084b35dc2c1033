/** The Android app is a paid listing. Google Play charges before it installs, so every installed copy is unlocked. */
export function createPurchases() {
  return {
    isUnlocked: async () => true,
    getPriceText: async () => null,
    purchase: async () => 'unlocked',
    restore: async () => true,
    subscribeToUnlock: () => () => {},
  }
}
