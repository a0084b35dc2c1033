/** Calls a device service that the app can work without. A failure is logged and resolves to null. */
export async function callOptionalService(callService) {
  try {
    return await callService()
  } catch (error) {
    console.warn('Optional service call failed:', error)
    return null
  }
}

/** Like `callOptionalService`, for a call that returns an unsubscribe function. */
export function subscribeToOptionalService(subscribeToService) {
  const subscription = callOptionalService(subscribeToService)
  return () => subscription.then(unsubscribe => unsubscribe?.())
}
