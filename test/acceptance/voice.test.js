import { act, screen, within, fireEvent } from '@testing-library/react-native'

import { renderApp } from '../support/renderApp'
import { pressButton, pressControl, startCooking } from '../support/userActions'

test('acceptance check 10: saying "Weiter" with German voice moves from step 2 to step 3', async () => {
  const services = await renderApp()
  await pressButton('Settings')
  await fireEvent.press(within(screen.getByLabelText('Voice language')).getByRole('radio', { name: 'Deutsch' }))
  await pressControl('switch', 'Voice commands')
  await pressButton('Back')
  await startCooking('Parmesan Risotto', { stepNumber: 2 })

  await act(() => services.speechRecognizer.emitUtterance('Weiter'))

  expect(screen.getByRole('tab', { name: /Step 3 of/ })).toBeOnTheScreen()
  expect(screen.getByRole('checkbox', { name: '300 g arborio rice' })).toBeOnTheScreen()
})
