import { runTestFiles } from './testRunner'

// The command-line Hermes has only console.log.
console.warn = console.error = console.log

runTestFiles([require.context('../domain', true, /\.test\.js$/), require.context('.', false, /\.test\.js$/)]).catch(
  error => console.log(error.stack),
)
