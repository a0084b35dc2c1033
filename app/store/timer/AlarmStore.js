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
    const { timers } = this.#dependencies
    return [
      reaction(
        () => this.isRinging,
        isRinging => (isRinging ? this.startChime() : this.stopChiming()),
      ),
      reaction(() => timers.doneTimers, this.updateRingingTimers),
      () => clearTimeout(this.#timeoutId),
    ]
  }

  get isRinging() {
    return this.ringingTimers.length > 0 && this.#dependencies.device.isInForeground
  }

  updateRingingTimers(doneTimers, previousDoneTimers) {
    const { services, i18n } = this.#dependencies
    const completedTimers = excludeRecords(doneTimers, previousDoneTimers).filter(timer => this.#shouldRing(timer))
    this.ringingTimers = [...this.ringingTimers, ...completedTimers].flatMap(({ id }) =>
      doneTimers.filter(timer => timer.id === id),
    )
    for (const timer of completedTimers) {
      const announcement = i18n.t('timers.doneAnnouncement', { label: formatTimerLabel(timer, i18n) })
      callOptionalService(() => services.device.announce(announcement))
    }
  }

  silenceAlarm() {
    this.ringingTimers = []
  }

  startChime() {
    const { settings } = this.#dependencies
    this.ringingTimers = this.ringingTimers.filter(timer => Date.now() - timer.endsAt < RING_DURATION_MS)
    if (this.ringingTimers.length === 0) return

    const { chime, haptics } = settings.values
    clearTimeout(this.#timeoutId)
    this.isChiming = chime || haptics
    this.#timeoutId = setTimeout(this.endChime, CHIME_DURATION_MS)
    // The recognizer is told to stop in a reaction to isChiming, which runs after this action.
    Promise.resolve().then(() => this.#playAlarm({ chime, haptics }))
  }

  endChime() {
    this.isChiming = false
    this.#timeoutId = setTimeout(this.startChime, CHIME_REPEAT_DELAY_MS)
  }

  stopChiming() {
    clearTimeout(this.#timeoutId)
    if (!this.isChiming) return
    const { chimePlayer, haptics } = this.#dependencies.services
    callOptionalService(() => chimePlayer.stopChime())
    callOptionalService(() => haptics.stopAlarm())
    this.#timeoutId = setTimeout(() => runInAction(() => (this.isChiming = false)), AUDIO_RELEASE_DELAY_MS)
  }

  async #playAlarm({ chime, haptics }) {
    const { services } = this.#dependencies
    // iOS has one audio session, and mutes vibration while it records.
    await services.speechRecognizer.waitUntilStopped()
    if (!this.isRinging) return
    if (chime) callOptionalService(() => services.chimePlayer.playChime())
    if (haptics) callOptionalService(() => services.haptics.playAlarm())
  }

  #shouldRing(timer) {
    const { device, notifications } = this.#dependencies
    const overdueMs = Date.now() - timer.endsAt
    const hasEndedInBackground = overdueMs > device.getForegroundDurationMs() + NOTIFICATION_LATENCY_MS
    return !(hasEndedInBackground && notifications.canRingInBackground) && overdueMs < RING_DURATION_MS
  }
}
