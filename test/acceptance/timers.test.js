import { screen, within } from '@testing-library/react-native'

import { TIMER_COLORS } from '../../app/domain/timer/timerState'
import { advanceTime, forceQuitApp, renderApp } from '../support/renderApp'
import { pressButton, selectTab, startCooking, startPresetTimers } from '../support/userActions'

const getHeatBars = () => within(screen.getByTestId('heat-bars'))
const getBarColors = () =>
  new Set(
    getHeatBars()
      .getAllByTestId(/^heat-fill-/)
      .map(fill => fill.props.testID.replace('heat-fill-', '')),
  )

test('acceptance check 3: a duration chip starts a bar that counts down in the first free color', async () => {
  await renderApp()
  await startPresetTimers('30 min')
  await selectTab('Library')
  await startCooking('Parmesan Risotto', { stepNumber: 4 })
  expect(screen.getByLabelText(/simmer 18 min/)).toBeOnTheScreen()
  expect(getBarColors()).toEqual(new Set([TIMER_COLORS[0]]))

  await pressButton('Start timer: 18 min')
  expect(getHeatBars().getByText('18:00')).toBeOnTheScreen()
  await advanceTime(1000)

  expect(getHeatBars().getByText('17:59')).toBeOnTheScreen()
  expect(getBarColors()).toEqual(new Set(TIMER_COLORS.slice(0, 2)))
})

test('acceptance check 4: a seventh timer is refused with the limit message', async () => {
  await renderApp()
  await startPresetTimers('1 min', '3 min', '5 min', '10 min', '15 min', '30 min')
  await selectTab('Library')
  await startCooking('Parmesan Risotto', { stepNumber: 4 })

  await pressButton('Start timer: 18 min')

  expect(screen.getByText('Six timers are running. Finish one first.')).toBeOnTheScreen()
  expect(getHeatBars().getAllByRole('timer')).toHaveLength(6)
})

test('acceptance check 5: a timer that ends after a force quit notifies, and reopens as done', async () => {
  const services = await renderApp()
  await startPresetTimers('1 min')

  const persistentServices = await forceQuitApp(services)
  await advanceTime(70_000)
  const deliveredRequests = persistentServices.notifications.getDeliveredRequests()
  await renderApp(persistentServices)
  await selectTab('Timers')

  expect(deliveredRequests).toMatchObject([{ title: '1 min timer', body: 'Time is up.' }])
  expect(screen.getByText('Done')).toBeOnTheScreen()
  expect(screen.getByRole('timer', { name: 'ended 10 sec ago' })).toBeOnTheScreen()
})
