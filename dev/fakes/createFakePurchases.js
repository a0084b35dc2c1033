import { createEmitter } from './createEmitter'

export const PURCHASE_STATES = ['unlocked', 'locked', 'slow', 'refusing', 'pending', 'cancelled']
export const SLOW_STORE_DELAY_MS = 4000

export function createFakePurchases(initialState = 'unlocked') {
  const unlockEmitter = createEmitter()
  let state = initialState

  async function contactStore() {
    if (state === 'refusing') throw new Error('The fake store rejected the request because its state is "refusing"')
    if (state === 'slow') await new Promise(resolve => setTimeout(resolve, SLOW_STORE_DELAY_MS))
  }

  return {
    isUnlocked: async () => state === 'unlocked',
    getPriceText: async () => (state === 'refusing' ? null : '$9.99'),
    async purchase() {
      await contactStore()
      if (state === 'locked' || state === 'slow') state = 'unlocked'
      return state
    },
    async restore() {
      await contactStore()
      return state === 'unlocked'
    },
    subscribeToUnlock: unlockEmitter.subscribe,

    emitUnlock: unlockEmitter.emit,
    getState: () => state,
    setState: nextState => (state = nextState),
  }
}
