/** The event emitter half of a mocked Expo native module. */
export function createNativeEmitter() {
  const subscriptions = new Set()
  return {
    addListener(eventName, listener) {
      const subscription = { eventName, listener, remove: () => subscriptions.delete(subscription) }
      subscriptions.add(subscription)
      return subscription
    },
    emit(eventName, payload) {
      for (const subscription of [...subscriptions]) {
        if (subscription.eventName === eventName) subscription.listener(payload)
      }
    },
  }
}
