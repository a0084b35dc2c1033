import { reaction } from 'mobx'

import { makeStoreObservable } from '../core/makeStoreObservable'

/** What a closed foldable shows. Unfolding resets it. */
export class CoverStore {
  // The shown timer is pinned, so that the target of its buttons cannot change during a press.
  pinnedTimerId = null
  isListExpanded = false
  isAppOpen = false
  #dependencies

  constructor({ layout, timers, alarm }) {
    this.#dependencies = { layout, timers, alarm }
    makeStoreObservable(this)
  }

  startEffects() {
    const { layout, timers } = this.#dependencies
    return [
      reaction(() => layout.isFolded, this.resetCover),
      reaction(() => this.timer?.id ?? null, this.pinTimer, { fireImmediately: true }),
      reaction(
        () => (this.isVisible ? timers.openTimerId : null),
        timerId => timerId && this.showOpenedTimer(timerId),
        { fireImmediately: true },
      ),
    ]
  }

  get isVisible() {
    return this.#dependencies.layout.isFolded && !this.isAppOpen
  }

  get timer() {
    if (!this.isVisible) return null
    const { timers, alarm } = this.#dependencies
    const nearestTimer = alarm.ringingTimers[0] ?? timers.timersByUrgency.find(timer => timer.state === 'running')
    return timers.getTimer(this.pinnedTimerId) ?? timers.getTimer(nearestTimer?.id)
  }

  pinTimer(timerId) {
    this.pinnedTimerId = timerId
  }

  // The timer sheet would be hidden behind the Cover Screen.
  showOpenedTimer(timerId) {
    this.pinTimer(timerId)
    this.isListExpanded = false
    this.#dependencies.timers.closeTimer()
  }

  setListExpanded(isListExpanded) {
    this.isListExpanded = isListExpanded
  }

  openApp() {
    this.isAppOpen = true
  }

  resetCover() {
    this.isListExpanded = false
    this.isAppOpen = false
  }
}
