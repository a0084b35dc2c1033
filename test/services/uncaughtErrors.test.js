import { subscribeToUncaughtErrors } from '../../app/services/uncaughtErrors'
import { launchStores } from '../support/launchStores'
import { createSampleServices, getMessageText } from '../support/sampleStores'
import { suppressWarnings } from '../support/suppressWarnings'

const enablePromiseRejectionTracker = jest.fn()
globalThis.HermesInternal = { enablePromiseRejectionTracker }

test.each([
  ['an uncaught exception', error => globalThis.ErrorUtils.reportFatalError(error)],
  ['an unhandled rejection', error => enablePromiseRejectionTracker.mock.lastCall[0].onUnhandled(1, error)],
])('%s shows a message', async (_, raiseError) => {
  suppressWarnings()
  const services = createSampleServices()
  const stores = await launchStores({ ...services, device: { ...services.device, subscribeToUncaughtErrors } })

  raiseError(new TypeError('groups is undefined'))

  expect(getMessageText(stores)).toBe("That didn't work. Nothing was lost; please try again.")
})
