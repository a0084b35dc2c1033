/** Passes every uncaught exception and unhandled rejection to `listener`. By default, the first kind ends the app. */
export function subscribeToUncaughtErrors(listener) {
  const { ErrorUtils, HermesInternal } = globalThis
  const defaultHandler = ErrorUtils.getGlobalHandler()
  ErrorUtils.setGlobalHandler(listener)
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_, error) => ErrorUtils.reportError(error),
  })
  return () => ErrorUtils.setGlobalHandler(defaultHandler)
}
