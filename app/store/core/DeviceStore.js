import { callOptionalService, subscribeToOptionalService } from './callOptionalService'
import { makeStoreObservable } from './makeStoreObservable'

export class DeviceStore {
  isInForeground = true
  isScreenReaderEnabled = false
  // On the uptime clock, which the user cannot set.
  foregroundSinceMs
  #dependencies

  constructor({ services, messages, settings }) {
    this.#dependencies = { services, messages, settings }
    this.foregroundSinceMs = services.device.getUptimeMs()
    makeStoreObservable(this)
  }

  startEffects() {
    const { device } = this.#dependencies.services
    // Read together with subscribing, because the state can change while the stores load.
    callOptionalService(() => this.setForeground(device.isInForeground()))
    return [
      subscribeToOptionalService(() => device.subscribeToForeground(this.setForeground)),
      subscribeToOptionalService(() => device.subscribeToScreenReader(this.setScreenReaderEnabled)),
    ]
  }

  setForeground(isInForeground) {
    if (isInForeground && !this.isInForeground)
      this.foregroundSinceMs = this.#dependencies.services.device.getUptimeMs()
    this.isInForeground = isInForeground
  }

  setScreenReaderEnabled(isEnabled) {
    this.isScreenReaderEnabled = isEnabled
  }

  getForegroundDurationMs() {
    return this.#dependencies.services.device.getUptimeMs() - this.foregroundSinceMs
  }

  playTick() {
    const { services, settings } = this.#dependencies
    if (settings.values.haptics) callOptionalService(() => services.haptics.playTick())
  }

  shareText(text) {
    const { services, messages } = this.#dependencies
    return messages.reportFailure('errors.share', () => services.device.shareText(text))
  }

  openSystemSettings() {
    const { services, messages } = this.#dependencies
    return messages.reportFailure('errors.systemSettings', () => services.device.openSystemSettings())
  }
}
