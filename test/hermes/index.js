import { runTestFiles } from './testRunner'
import { clearAllTimeouts } from './timeouts'

// React Native provides these on a phone.
console.warn = console.error = console.log
globalThis.performance = { now: Date.now }
// On a phone, Hermes takes Intl from the operating system. Only the plural rules polyfill uses it.
globalThis.Intl = {
  NumberFormat: class {
    format = String
    resolvedOptions = () => ({})
  },
}

runTestFiles([require.context('../domain', true, /\.test\.js$/), require.context('.', false, /\.test\.js$/)])
  .catch(error => console.log(error.stack))
  .finally(clearAllTimeouts)
