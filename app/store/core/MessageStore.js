import { observableRef } from 'mobx'

import { classifyDatabaseError } from '../../database/databaseErrors'
import { callOptionalService, subscribeToOptionalService } from './callOptionalService'
import { makeStoreObservable } from './makeStoreObservable'

export class MessageStore {
  message = null
  #dependencies

  constructor({ services, i18n }) {
    this.#dependencies = { services, i18n }
    makeStoreObservable(this, { message: observableRef })
  }

  startEffects() {
    const { device } = this.#dependencies.services
    const reportError = error => this.#showFailure('errors.unexpected', error)
    return [subscribeToOptionalService(() => device.subscribeToUncaughtErrors(reportError))]
  }

  /** The message is at the bottom of the window, unless it `isAtTop`. */
  showMessage(translationKey, { values, icon = 'check-circle-outline', caption, isAtTop = false, onUndo } = {}) {
    const { services, i18n } = this.#dependencies
    const text = i18n.t(translationKey, values)
    this.message = { text, icon, caption, isAtTop, onUndo }
    callOptionalService(() => services.device.announce(text))
  }

  showError(translationKey, values) {
    this.showMessage(translationKey, { values, icon: 'alert-circle-outline' })
  }

  showWriteError(error) {
    console.warn('Database write failed:', error)
    this.showError(`writeErrors.${classifyDatabaseError(error)}`)
  }

  /** Awaits `task`. If it fails, shows the message `translationKey` and resolves to null. */
  async reportFailure(translationKey, task) {
    try {
      return await task()
    } catch (error) {
      this.#showFailure(translationKey, error)
      return null
    }
  }

  dismissMessage() {
    this.message = null
  }

  #showFailure(translationKey, error) {
    console.warn(`Task failed with message ${translationKey}:`, error)
    this.showError(translationKey)
  }
}
