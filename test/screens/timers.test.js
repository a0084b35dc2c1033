import { act, screen } from '@testing-library/react-native'
import { Linking } from 'react-native'

import { createFakeNotifications } from '../../dev/fakes/createFakeNotifications'
import { advanceTime, renderApp } from '../support/renderApp'
import { suppressWarnings } from '../support/suppressWarnings'
import {
  enterText,
  getLabels,
  pressButton,
  queryButton,
  queryHeading,
  selectTab,
  startCooking,
  startPresetTimers,
} from '../support/userActions'
import { recordRenders } from './recordRenders'

const TIMERS_URL = 'simmerfold://timers'

async function renderWithTimer(permissions) {
  const services = await renderApp({ notifications: createFakeNotifications(permissions) })
  await startPresetTimers('5 min')
  return services
}

async function startCustomTimer(name, durationText) {
  await selectTab('Timers')
  await pressButton('Custom time')
  await enterText('Name (optional)', name)
  await enterText('Minutes', durationText)
  await pressButton('Start')
}

describe('controls', () => {
  test('a paused timer holds its time until Resume', async () => {
    await renderWithTimer()

    await pressButton('Pause')
    await advanceTime(3000)
    await pressButton('Resume')
    await advanceTime(1000)

    expect(screen.getByRole('timer')).toHaveTextContent('04:59')
  })

  test('+1 min extends the countdown', async () => {
    await renderWithTimer()

    await pressButton('+1 min')

    expect(screen.getByRole('timer')).toHaveTextContent('06:00')
  })

  test('Undo restores a cancelled timer at its original end time', async () => {
    await renderWithTimer()
    await pressButton('Cancel')
    expect(queryHeading('Nothing on the clock')).toBeOnTheScreen()
    await advanceTime(2000)

    await pressButton('Undo')

    expect(screen.getByRole('timer')).toHaveTextContent('04:58')
  })

  test('a done timer stays until it is dismissed', async () => {
    await renderApp()
    await startCustomTimer('Eggs', '0:02')

    await advanceTime(4000)
    expect(screen.getByTestId('timer-card')).toHaveTextContent(/Eggs.*Done.*\+00:02/)

    await pressButton('Dismiss')
    expect(screen.queryByRole('timer')).toBeNull()
  })

  test('an invalid custom time gets an inline error', async () => {
    await renderApp()

    await startCustomTimer('Eggs', '0')

    expect(screen.getByRole('alert')).toHaveTextContent(/^Enter a time from 1 second to 24 hours/)
  })
})

describe('strip', () => {
  test('with one timer it opens that timer', async () => {
    await renderWithTimer()
    await selectTab('Library')

    await pressButton(/5 min timer/)

    expect(queryHeading('5 min timer')).toBeOnTheScreen()
  })

  test('with several timers it shows the nearest and opens the Timers Panel', async () => {
    await renderWithTimer()
    await pressButton('3 min')
    await selectTab('Library')

    await pressButton(/3 min timer.*\+1 more/)

    expect(getLabels(screen.getAllByRole('timer'))).toEqual(['5 min left', '3 min left'])
  })
})

describe('permissions', () => {
  test('the first timer explains notifications before the system asks', async () => {
    const { notifications } = await renderWithTimer({ notifications: 'undetermined' })
    expect(queryHeading('Ring when the app is closed?')).toBeOnTheScreen()
    expect(notifications.permissions.notifications).toBe('undetermined')

    await pressButton('Continue')

    expect(notifications.permissions.notifications).toBe('granted')
    expect(screen.queryByRole('alert')).toBeNull()
  })

  test.each([
    [{ notifications: 'undetermined' }, /^Notifications are off/],
    [{ exactAlarms: 'denied' }, /^“Alarms & reminders” is off/],
  ])('Not now with %j leaves the timer running under a warning', async (permissions, expectedWarning) => {
    await renderWithTimer(permissions)

    await pressButton('Not now')

    expect(screen.getByRole('alert')).toHaveTextContent(expectedWarning)
    expect(queryButton('Pause')).toBeOnTheScreen()
  })

  test('the warning about denied notifications opens the system settings', async () => {
    const { device } = await renderWithTimer({ notifications: 'denied' })

    await pressButton('Open settings')

    expect(device.openSystemSettings).toHaveBeenCalledTimes(1)
  })
})

describe('links', () => {
  test('launching from the timers link opens the Timers Panel', async () => {
    Linking.getInitialURL.mockResolvedValueOnce(TIMERS_URL)

    await renderApp()

    expect(queryHeading('Timers')).toBeOnTheScreen()
  })

  test('a repeated timers link opens one Timers Panel over the current screen', async () => {
    await renderApp()
    await pressButton('Mains')
    const [, handleLink] = Linking.addEventListener.mock.lastCall

    await act(() => handleLink({ url: TIMERS_URL }))
    await act(() => handleLink({ url: TIMERS_URL }))
    expect(queryHeading('Timers')).toBeOnTheScreen()

    await pressButton('Back')
    expect(queryHeading('Mains')).toBeOnTheScreen()
  })
})

test('with six running timers a tick re-renders only CountdownText', async () => {
  await renderApp()
  await startPresetTimers('1 min', '3 min', '5 min', '10 min', '15 min')
  await selectTab('Library')
  await startCooking('Scottish Shortbread')
  await pressButton('Start timer: 2 min')

  const { countsByObserver, updatedElements } = await recordRenders(() => advanceTime(1000))

  expect(Object.keys(countsByObserver)).toEqual(['CountdownText'])
  expect(updatedElements.map(element => element.props.role)).toEqual(
    Array(countsByObserver.CountdownText).fill('timer'),
  )
})

test('at the timer limit, the New timer form keeps its input', async () => {
  await renderApp()
  await startPresetTimers(...new Array(6).fill('5 min'))
  await pressButton('Custom time')
  await enterText('Minutes', '12')

  await pressButton('Start')

  expect(screen.getByLabelText('Minutes')).toHaveProp('value', '12')
})

test('an exception in an action shows a message and leaves the timers running', async () => {
  suppressWarnings()
  const { device } = await renderWithTimer()
  jest.spyOn(device, 'createId').mockImplementation(() => {
    throw new TypeError('randomUUID is not a function')
  })

  await pressButton('10 min')

  expect(screen.getByText(/^That didn't work/)).toBeOnTheScreen()
  expect(queryButton('Pause')).toBeOnTheScreen()
})
