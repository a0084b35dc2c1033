import { createEmitter } from './createEmitter'

/** Holds scheduled notifications as the system does, and counts one as delivered once its time has passed. */
export function createFakeNotifications(initialPermissions) {
  const responseEmitter = createEmitter()
  const permissions = { notifications: 'granted', exactAlarms: 'granted', ...initialPermissions }
  const requestsById = new Map()
  const deliveredRequestsById = new Map()

  function getPendingRequests() {
    for (const request of requestsById.values()) {
      if ((request.endsAt ?? request.triggerAtMs) > Date.now()) continue
      requestsById.delete(request.id)
      deliveredRequestsById.set(request.id, request)
    }
    return requestsById
  }

  return {
    getPermissions: async () => ({ ...permissions }),
    requestNotificationPermission: async () => (permissions.notifications = 'granted'),
    requestExactAlarmPermission: async () => (permissions.exactAlarms = 'granted'),
    configureNotifications: async () => {},
    scheduleNotification: async request => getPendingRequests().set(request.id, request),
    scheduleReminder: async request => getPendingRequests().set(request.id, request),
    async dismissReminders() {
      getPendingRequests()
      for (const { id, triggerAtMs } of deliveredRequestsById.values())
        if (triggerAtMs) deliveredRequestsById.delete(id)
    },
    cancelNotification: async id => getPendingRequests().delete(id),
    dismissNotification: async id => deliveredRequestsById.delete(id),
    getScheduledIds: async () => [...getPendingRequests().keys()],
    subscribeToResponses: responseEmitter.subscribe,

    permissions,
    emitResponse: responseEmitter.emit,
    getScheduledRequests: () => [...getPendingRequests().values()],
    getDeliveredRequests() {
      getPendingRequests()
      return [...deliveredRequestsById.values()]
    },
  }
}
