import { runInAction } from 'mobx'

import { callOptionalService, subscribeToOptionalService } from '../core/callOptionalService'
import { makeStoreObservable } from '../core/makeStoreObservable'
import { persistProperty } from '../core/PersistedValue'

const RESPONSE_TIMEOUT_MS = 30_000
const PRICE_RETRY_INTERVAL_MS = 5000

export class PurchaseStore {
  priceText = null
  // 'purchase' or 'restore' while the app store is working, else null.
  activeRequest = null
  // 'failed', 'pending', 'timeout' or 'nothingToRestore' after a request that did not unlock, else null.
  notice = null
  #isUnlocked
  #purchases
  #requestCount = 0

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
    this.#queryUnlock()
    this.#queryMissingPrice()
    const intervalId = setInterval(() => this.#queryMissingPrice(), PRICE_RETRY_INTERVAL_MS)
    return [
      () => clearInterval(intervalId),
      subscribeToOptionalService(() => this.#purchases.subscribeToUnlock(this.unlockApp)),
    ]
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

  async #queryUnlock() {
    if (await callOptionalService(() => this.#purchases.isUnlocked())) this.unlockApp()
  }

  async #queryMissingPrice() {
    if (this.isUnlocked || this.priceText !== null) return
    const priceText = await callOptionalService(() => this.#purchases.getPriceText())
    if (priceText) runInAction(() => (this.priceText = priceText))
  }

  // A request cannot be cancelled. After the timeout the buttons work again, and a late response still unlocks.
  async #runRequest(requestName, sendRequest) {
    if (this.activeRequest !== null) return
    const requestNumber = ++this.#requestCount
    this.#setStatus(requestName, null)

    const timeoutId = setTimeout(() => this.#setStatus(null, 'timeout'), RESPONSE_TIMEOUT_MS)
    const outcome = (await callOptionalService(sendRequest)) ?? 'failed'
    clearTimeout(timeoutId)

    if (outcome === 'unlocked') this.unlockApp()
    const notice = ['unlocked', 'cancelled'].includes(outcome) ? null : outcome
    if (requestNumber === this.#requestCount) this.#setStatus(null, notice)
  }

  #setStatus(activeRequest, notice) {
    runInAction(() => Object.assign(this, { activeRequest, notice }))
  }
}
