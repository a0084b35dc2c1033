import { observableRef, reaction, runInAction } from 'mobx'

import { excludeRecords } from '../../domain/records/recordLists'
import { formatTimerLabel } from '../../i18n/formatters'
import { callOptionalService } from '../core/callOptionalService'
import { makeStoreObservable } from '../core/makeStoreObservable'

const RING_DURATION_MS = 60_000
const CHIME_DURATION_MS = 2400
// Voice commands are heard only between chimes.
const CHIME_REPEAT_DELAY_MS = 3600
// iOS deactivates the audio session shortly after a sound stops, which would cut off a recognizer started earlier.
const AUDIO_RELEASE_DELAY_MS = 300
// iOS delivers a notification up to a second after endsAt, and suppresses it if the app has opened by then.
const NOTIFICATION_LATENCY_MS = 1000

export class AlarmStore {
  ringingTimers = []
  isChiming = false
  #timeoutId = null
  #dependencies

  constructor({ services, i18n, settings, device, timers, notifications }) {
    this.#dependencies = { services, i18n, settings, device, timers, notifications }
    makeStoreObservable(this, { ringingTimers: observableRef })
  }

  startEffects() {
    const { device, timers } = this.#dependencies
    return [
      reaction(
        () => this.ringingTimers.length > 0 && device.isInForeground,
        isRinging => (isRinging ? this.startChime() : this.stopChiming()),
      ),
      reaction(() => timers.doneTimers, this.updateRingingTimers),
      () => clearTimeout(this.#timeoutId),
    ]
  }

  updateRingingTimers(doneTimers, previousDoneTimers) {
    const { services, i18n } = this.#dependencies
    const completedTimers = excludeRecords(doneTimers, previousDoneTimers).filter(timer => this.#shouldRing(timer))
    this.ringingTimers = [...this.ringingTimers, ...completedTimers].flatMap(({ id }) =>
      doneTimers.filter(timer => timer.id === id),
    )
    for (const timer of completedTimers) {
      const announcement = i18n.t('timers.doneAnnouncement', { label: formatTimerLabel(timer, i18n.t) })
      callOptionalService(() => services.device.announce(announcement))
    }
  }

  silenceAlarm() {
    this.ringingTimers = []
  }

  startChime() {
    const { services, settings } = this.#dependencies
    this.ringingTimers = this.ringingTimers.filter(timer => Date.now() - timer.endsAt < RING_DURATION_MS)
    if (this.ringingTimers.length === 0) return

    const { chime, haptics } = settings.values
    clearTimeout(this.#timeoutId)
    this.isChiming = chime || haptics
    this.#timeoutId = setTimeout(this.endChime, CHIME_DURATION_MS)
    // The recognizer stops in a reaction to isChiming, and must do so first: iOS mutes haptics while recording.
    Promise.resolve().then(() => {
      if (chime) callOptionalService(() => services.chimePlayer.playChime())
      if (haptics) callOptionalService(() => services.haptics.playAlarm())
    })
  }

  endChime() {
    this.isChiming = false
    this.#timeoutId = setTimeout(this.startChime, CHIME_REPEAT_DELAY_MS)
  }

  stopChiming() {
    clearTimeout(this.#timeoutId)
    if (!this.isChiming) return
    callOptionalService(() => this.#dependencies.services.chimePlayer.stopChime())
    this.#timeoutId = setTimeout(() => runInAction(() => (this.isChiming = false)), AUDIO_RELEASE_DELAY_MS)
  }

  #shouldRing(timer) {
    const { device, notifications } = this.#dependencies
    const hasEndedInBackground = timer.endsAt + NOTIFICATION_LATENCY_MS < device.foregroundSinceMs
    return !(hasEndedInBackground && notifications.canRingInBackground) && Date.now() - timer.endsAt < RING_DURATION_MS
  }
}
