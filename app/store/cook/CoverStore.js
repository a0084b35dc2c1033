import { reaction } from 'mobx'

import { makeStoreObservable } from '../core/makeStoreObservable'

/** What a closed foldable shows. Unfolding resets it. */
export class CoverStore {
  // The shown timer is pinned, so that the target of its buttons cannot change during a press.
  pinnedTimerId = null
  isListExpanded = false
  isAppOpen = false
  #dependencies

  constructor({ layout, timers }) {
    this.#dependencies = { layout, timers }
    makeStoreObservable(this)
  }

  startEffects() {
    const { layout, timers } = this.#dependencies
    return [
      reaction(() => layout.isFolded, this.resetCover),
      reaction(() => this.timer?.id ?? null, this.pinTimer, { fireImmediately: true }),
      reaction(
        () => (this.isVisible ? timers.openTimerId : null),
        timerId => timerId && this.showTimer(timerId),
        { fireImmediately: true },
      ),
    ]
  }

  get isVisible() {
    return this.#dependencies.layout.isFolded && !this.isAppOpen
  }

  get timer() {
    if (!this.isVisible) return null
    const { timers } = this.#dependencies
    return timers.getTimer(this.pinnedTimerId) ?? timers.timersByUrgency[0] ?? null
  }

  pinTimer(timerId) {
    this.pinnedTimerId = timerId
  }

  // The timer sheet would be hidden behind the Cover Screen.
  showTimer(timerId) {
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
