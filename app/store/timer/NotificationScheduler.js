import { compareStructural, reaction } from 'mobx'

import { createTaskQueue } from '../../domain/records/createTaskQueue'
import { excludeRecords } from '../../domain/records/recordLists'
import { formatTimerLabel } from '../../i18n/formatters'
import { callOptionalService } from '../core/callOptionalService'

const isTimerRequest = request => 'endsAt' in request

/** Keeps exactly one notification scheduled per running timer and per coming reminder. */
export class NotificationScheduler {
  #requestsById = new Map()
  // While the cook is behind, a reminder moves every minute, and must not alert each time.
  #deliveredReminderIds = new Set()
  #enqueueTask = createTaskQueue()
  #dependencies

  constructor({ services, i18n, settings, device, timers, meals, notifications }) {
    this.#dependencies = { service: services.notifications, i18n, settings, device, timers, meals, notifications }
  }

  startEffects() {
    const { service, settings, device, timers, notifications } = this.#dependencies
    return [
      reaction(
        () => settings.language,
        () => this.#enqueueCall(() => service.configureNotifications(this.#createLabels())),
        { fireImmediately: true },
      ),
      reaction(
        () => this.#createRequests(),
        () => this.#enqueueCall(() => this.#reconcileNotifications()),
        { equals: compareStructural, fireImmediately: true },
      ),
      // The system neither upgrades an alarm when a permission is granted nor reports one that it dropped.
      reaction(
        () => [device.foregroundSinceMs, notifications.permissions],
        () => this.#enqueueCall(() => this.#reconcileNotifications({ reschedulesAll: true })),
      ),
      // Android limits the notifications that an app shows, so those of past reminders must not accumulate.
      reaction(
        () => device.isInForeground,
        () => device.isInForeground && this.#enqueueCall(() => service.dismissReminders()),
        { fireImmediately: true },
      ),
      reaction(
        () => timers.doneTimers,
        (doneTimers, previousDoneTimers) => {
          const acknowledgedTimers = excludeRecords(previousDoneTimers, doneTimers)
          for (const timer of acknowledgedTimers) this.#enqueueCall(() => service.dismissNotification(timer.id))
        },
      ),
    ]
  }

  #enqueueCall(callService) {
    return this.#enqueueTask(() => callOptionalService(callService))
  }

  #getTranslator() {
    const { i18n, settings } = this.#dependencies
    return i18n.getFixedT(settings.language)
  }

  #createLabels() {
    const t = this.#getTranslator()
    return { channelNames: t('notifications.channels', { returnObjects: true }), addMinuteLabel: t('timers.addMinute') }
  }

  /** Timers come first, so that they are also scheduled first. */
  #createRequests() {
    const { settings, timers, meals } = this.#dependencies
    const t = this.#getTranslator()
    const timerRequests = timers.runningTimers.map(timer => ({
      id: timer.id,
      endsAt: timer.endsAt,
      title: formatTimerLabel(timer, { t, language: settings.language }),
      body: t('notifications.body'),
      chime: settings.values.chime,
      haptics: settings.values.haptics,
    }))
    return [...timerRequests, ...meals.reminders]
  }

  async #reconcileNotifications({ reschedulesAll = false } = {}) {
    const { service, notifications } = this.#dependencies
    const scheduledIds = (await callOptionalService(() => service.getScheduledIds())) ?? [...this.#requestsById.keys()]
    const requests = this.#createRequests()
    const previousRequestsById = this.#requestsById
    this.#requestsById = new Map()
    for (const { id, triggerAtMs } of previousRequestsById.values()) {
      if (triggerAtMs <= Date.now()) this.#deliveredReminderIds.add(id)
    }

    // In the background an overdue timer is still running, and scheduling it again would alert a second time.
    const pendingRequests = requests.filter(
      ({ id, endsAt, triggerAtMs }) => (endsAt ?? triggerAtMs) > Date.now() && !this.#deliveredReminderIds.has(id),
    )
    // A reminder that has become due ahead of its notification would otherwise alert at its old time.
    const keptRequests = requests.filter(
      request =>
        isTimerRequest(request) || request.triggerAtMs > Date.now() || this.#deliveredReminderIds.has(request.id),
    )
    for (const id of scheduledIds) {
      if (!keptRequests.some(request => request.id === id))
        await callOptionalService(() => service.cancelNotification(id))
    }
    for (const request of pendingRequests) {
      const isCurrent =
        scheduledIds.includes(request.id) && compareStructural(previousRequestsById.get(request.id), request)
      await callOptionalService(async () => {
        const methodName = isTimerRequest(request) ? 'scheduleNotification' : 'scheduleReminder'
        if (reschedulesAll || !isCurrent) await service[methodName](request)
        this.#requestsById.set(request.id, request)
      })
    }
    notifications.setSchedulingFailed(
      pendingRequests.filter(isTimerRequest).some(({ id }) => !this.#requestsById.has(id)),
    )
  }
}
