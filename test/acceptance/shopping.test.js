import { screen, within } from '@testing-library/react-native'

import { changePosture, renderApp } from '../support/renderApp'
import { addRecipeToList, selectTab, startPresetTimers } from '../support/userActions'

test('acceptance check 8: two recipes with one onion each make one Produce line "onion 2"', async () => {
  await renderApp()

  await addRecipeToList('Parmesan Risotto')
  await addRecipeToList('Red Lentil Soup')
  await selectTab('Shopping')

  expect(within(screen.getByLabelText('Produce')).getByText(/^onion/)).toHaveTextContent('onion 2')
})

test('acceptance check 9: the closed phone shows the countdown, Pause, +1 min and three list items', async () => {
  const services = await renderApp()
  await addRecipeToList('Parmesan Risotto')
  await startPresetTimers('5 min')

  await changePosture(services, 'folded')

  const coverScreen = within(screen.getByTestId('cover-screen'))
  expect(coverScreen.getByRole('timer')).toHaveTextContent('05:00')
  expect(coverScreen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen()
  expect(coverScreen.getByRole('button', { name: '+1 min' })).toBeOnTheScreen()
  expect(coverScreen.getAllByRole('checkbox')).toHaveLength(3)
})
