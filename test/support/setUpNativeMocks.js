import '@shopify/flash-list/jestSetup'
import { configure } from 'mobx'
import { format } from 'node:util'
import 'react-native-gesture-handler/jestSetup'

jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'))
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default)
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'))

// After a render error, a finalizer disposes the observer's reaction, possibly after Jest has cleared the globals.
configure({ isolateGlobalState: true })

// React reads this clock millions of times, and the preset's jest.fn would retain each call. On the fake clock, React
// also stops capturing a stack trace for each element, which it otherwise resumes every second.
performance.now = () => jest.now()

// Throwing from console.error would not fail the test, because React and MobX call it inside try blocks.
const errorMessages = []
console.error = (...parameters) => errorMessages.push(format(...parameters))

afterEach(() => {
  if (errorMessages.length > 0) throw new Error(`Unexpected console.error:\n${errorMessages.splice(0).join('\n\n')}`)
})
