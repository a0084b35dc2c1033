import { observableStruct, reaction, runInAction } from 'mobx'

import { getReminderMealId } from '../../domain/timeline/reminderIds'
import { callOptionalService, subscribeToOptionalService } from '../core/callOptionalService'
import { makeStoreObservable } from '../core/makeStoreObservable'
import { persistProperty } from '../core/PersistedValue'

/** Notification permissions and the user's taps on notifications. NotificationScheduler schedules them. */
export class NotificationStore {
  permissions = { notifications: 'denied', exactAlarms: 'denied' }
  hasSchedulingFailed = false
  #hasExplainedPermission
  #dependencies

  constructor({ services, database, messages, device, timers, meals }) {
    this.#dependencies = { services, messages, device, timers, meals }
    this.#hasExplainedPermission = persistProperty({ database, messages }, 'hasExplainedNotifications', {
      revertsOnFailure: false,
    })
    makeStoreObservable(this, { permissions: observableStruct })
  }

  loadState() {
    return Promise.all([this.#hasExplainedPermission.loadValue(), this.refreshPermissions()])
  }

  startEffects() {
    const { services, device } = this.#dependencies
    return [
      reaction(() => device.foregroundSinceMs, this.refreshPermissions),
      subscribeToOptionalService(() => services.notifications.subscribeToResponses(this.handleResponse)),
    ]
  }

  get hasPermissions() {
    return this.permissions.notifications === 'granted' && this.permissions.exactAlarms === 'granted'
  }

  get canRingInBackground() {
    return this.hasPermissions && !this.hasSchedulingFailed
  }

  get shouldWarn() {
    return !this.canRingInBackground && this.#dependencies.timers.runningTimers.length > 0
  }

  get shouldExplainPermission() {
    const canRequest = !this.hasPermissions && this.permissions.notifications !== 'denied'
    return this.shouldWarn && canRequest && !this.#hasExplainedPermission.value
  }

  async refreshPermissions() {
    const permissions = await callOptionalService(() => this.#dependencies.services.notifications.getPermissions())
    if (permissions) runInAction(() => (this.permissions = permissions))
  }

  setSchedulingFailed(hasFailed) {
    const isNewFailure = hasFailed && !this.hasSchedulingFailed
    if (isNewFailure && this.hasPermissions) this.#dependencies.messages.showError('notifications.warningLabel')
    this.hasSchedulingFailed = hasFailed
  }

  dismissExplanation() {
    this.#hasExplainedPermission.setValue(true)
  }

  /** Asks for whichever permission is missing, or opens the system settings if the system no longer asks. */
  async requestPermissions() {
    const { services, device } = this.#dependencies
    this.dismissExplanation()
    if (this.permissions.notifications === 'denied') return device.openSystemSettings()

    if (this.permissions.notifications === 'undetermined') {
      await callOptionalService(() => services.notifications.requestNotificationPermission())
      await this.refreshPermissions()
    }
    if (this.permissions.notifications === 'granted' && this.permissions.exactAlarms !== 'granted') {
      await callOptionalService(() => services.notifications.requestExactAlarmPermission())
      await this.refreshPermissions()
    }
  }

  handleResponse({ notificationId, action }) {
    const mealId = getReminderMealId(notificationId)
    if (mealId) this.#dependencies.meals.openTimeline(mealId)
    else this.#handleTimerResponse(notificationId, action)
  }

  #handleTimerResponse(timerId, action) {
    const { services, timers } = this.#dependencies
    // Android keeps a notification after a tap on its action button.
    callOptionalService(() => services.notifications.dismissNotification(timerId))
    if (action === 'addMinute') timers.extendTimer(timerId)
    timers.openTimer(timerId)
  }
}
