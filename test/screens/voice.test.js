import { act, screen } from '@testing-library/react-native'

import { advanceTime, renderApp } from '../support/renderApp'
import { pressButton, pressControl, startCooking } from '../support/userActions'

const getVoiceButton = () => screen.getByRole('switch', { name: 'Voice' })
const pressVoiceButton = () => pressControl('switch', 'Voice')

let recognizer

beforeEach(async () => {
  recognizer = (await renderApp()).speechRecognizer
  await startCooking('Parmesan Risotto')
})

test('a denied microphone greys out the button and points to the system settings', async () => {
  recognizer.setPermission('denied')

  await pressVoiceButton()

  expect(screen.getByText('Enable microphone in system settings.')).toBeOnTheScreen()
  expect(getVoiceButton()).toHaveStyle({ opacity: 0.33 })
})

test('a language without on-device recognition leaves voice off', async () => {
  recognizer.isAvailableOffline = async () => false

  await pressVoiceButton()

  expect(screen.getByText('Voice not available offline for this language')).toBeOnTheScreen()
  expect(getVoiceButton()).not.toBeChecked()
})

describe('with voice on', () => {
  beforeEach(async () => {
    await pressVoiceButton()
  })

  test('a command shows what was heard and what it did', async () => {
    await act(() => recognizer.emitUtterance('next step'))

    expect(screen.getByText('Heard “next step”')).toBeOnTheScreen()
    expect(screen.getByText('Step 2 of 6')).toBeOnTheScreen()
  })

  test('the answer to a command stays clear of the amounts', async () => {
    await act(() => recognizer.emitUtterance('next step'))

    expect(screen.getByTestId('message-bar')).toHaveStyle({ top: 0 })
  })

  test('"start timer" in a step without a duration says so', async () => {
    await act(() => recognizer.emitUtterance('start timer'))

    expect(screen.getByText('No time in this step.')).toBeOnTheScreen()
  })

  test('the button shows an interruption until listening resumes', async () => {
    await act(() => recognizer.endSession())
    expect(screen.getByHintText('Not listening right now')).toBeChecked()

    await advanceTime(1000)
    expect(screen.getByHintText('Listening')).toBeChecked()
  })

  test('exiting Cook Mode closes the microphone', async () => {
    expect(recognizer.getActiveLanguage()).toBe('en')

    await pressButton('Exit Cook Mode')

    expect(recognizer.getActiveLanguage()).toBeNull()
  })
})
