import { reaction } from 'mobx'

import { getDisplaySeconds, getNextTickDelay } from '../../domain/timer/timerDisplay'
import { makeStoreObservable } from '../core/makeStoreObservable'

/** Ticks while the app is in the foreground and a timer is counting. In the background, notifications alert instead. */
export class CountdownStore {
  // Observed per key, so that a tick re-renders only the digits that changed.
  secondsByTimerId = new Map()
  #timeoutId = null
  #dependencies

  constructor({ device, timers }) {
    this.#dependencies = { device, timers }
    makeStoreObservable(this)
  }

  startEffects() {
    const { device, timers } = this.#dependencies
    return [
      reaction(
        () => [device.isInForeground, timers.visibleTimers],
        () => this.runTick(),
        { fireImmediately: true },
      ),
      () => clearTimeout(this.#timeoutId),
    ]
  }

  getSeconds(timer) {
    return this.secondsByTimerId.get(timer.id) ?? timer.remainingSec
  }

  runTick() {
    const { device, timers } = this.#dependencies
    clearTimeout(this.#timeoutId)
    if (!device.isInForeground) return

    timers.advanceTimers()
    const nowMs = Date.now()
    this.secondsByTimerId.replace(timers.visibleTimers.map(timer => [timer.id, getDisplaySeconds(timer, nowMs)]))
    const delayMs = getNextTickDelay(timers.visibleTimers, nowMs)
    if (delayMs !== null) this.#timeoutId = setTimeout(this.runTick, delayMs)
  }
}
