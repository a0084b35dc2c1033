import { screen, within } from '@testing-library/react-native'

import { advanceTime, renderApp, restartApp } from '../support/renderApp'
import { pressButton, selectTab, startCooking, startPresetTimers } from '../support/userActions'

const getHeatBars = () => within(screen.getByTestId('heat-bars'))

test('acceptance check 3: a duration chip starts a bar that counts down in the first free color', async () => {
  await renderApp()
  await startCooking('Parmesan Risotto', { stepNumber: 4 })
  expect(screen.getByLabelText(/simmer 18 min/)).toBeOnTheScreen()

  await pressButton('Start timer: 18 min')
  expect(getHeatBars().getByRole('timer')).toHaveTextContent('18:00')
  await advanceTime(1000)

  expect(getHeatBars().getByRole('timer')).toHaveTextContent('17:59')
  expect(getHeatBars().getByTestId('heat-fill-ember')).toBeOnTheScreen()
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

test('acceptance check 5: a timer that ends while the app is terminated notifies, and reopens as done', async () => {
  const services = await renderApp()
  await startPresetTimers('1 min')

  await restartApp(services, 70_000)
  await selectTab('Timers')

  expect(services.notifications.getDeliveredRequests()).toMatchObject([{ title: '1 min timer', body: 'Time is up.' }])
  expect(screen.getByText('Done')).toBeOnTheScreen()
  expect(screen.getByRole('timer', { name: 'ended 10 sec ago' })).toBeOnTheScreen()
})
