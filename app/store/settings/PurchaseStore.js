import { runInAction } from 'mobx'

import { callOptionalService, subscribeToOptionalService } from '../core/callOptionalService'
import { makeStoreObservable } from '../core/makeStoreObservable'
import { persistProperty } from '../core/PersistedValue'

export class PurchaseStore {
  priceText = null
  // 'purchase' or 'restore' while the app store is working, else null.
  activeRequest = null
  // 'failed', 'pending' or 'nothingToRestore' after a request that did not unlock, else null.
  notice = null
  #isUnlocked
  #purchases

  constructor({ services, database, messages }) {
    this.#purchases = services.purchases
    this.#isUnlocked = persistProperty({ database, messages }, 'isUnlocked', { revertsOnFailure: false })
    makeStoreObservable(this)
  }

  loadState() {
    return this.#isUnlocked.loadValue()
  }

  // Once the unlock is stored, the app store is never asked again, so no store error can lock a buyer out.
  startEffects() {
    if (this.isUnlocked) return []
    this.#queryAppStore()
    return [subscribeToOptionalService(() => this.#purchases.subscribeToUnlock(this.unlockApp))]
  }

  get isUnlocked() {
    return this.#isUnlocked.value === true
  }

  unlockApp() {
    this.#isUnlocked.setValue(true)
  }

  purchaseApp() {
    return this.#runRequest('purchase', () => this.#purchases.purchase())
  }

  restorePurchase() {
    return this.#runRequest('restore', async () =>
      (await this.#purchases.restore()) ? 'unlocked' : 'nothingToRestore',
    )
  }

  async #queryAppStore() {
    if (await callOptionalService(() => this.#purchases.isUnlocked())) return this.unlockApp()
    const priceText = await callOptionalService(() => this.#purchases.getPriceText())
    runInAction(() => (this.priceText = priceText))
  }

  async #runRequest(requestName, sendRequest) {
    if (this.activeRequest !== null) return
    this.activeRequest = requestName
    this.notice = null

    const outcome = (await callOptionalService(sendRequest)) ?? 'failed'
    runInAction(() => {
      this.activeRequest = null
      if (outcome === 'unlocked') this.unlockApp()
      else if (outcome !== 'cancelled') this.notice = outcome
    })
  }
}
