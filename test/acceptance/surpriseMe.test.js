import { screen } from '@testing-library/react-native'

import { renderApp } from '../support/renderApp'
import { pressButton, pressControl } from '../support/userActions'

const CAPTION_OF_AT_MOST_25_MINUTES = /^(1?\d|2[0-5]) min · .* hands-on$/

test('acceptance check 11: with Quick-25 on, ten Surprise Me picks all take 25 minutes or less', async () => {
  await renderApp()
  await pressControl('checkbox', 'Quick-25')

  for (let pickCount = 0; pickCount < 10; pickCount++) {
    await pressButton('Surprise Me')
    expect(screen.getByText(CAPTION_OF_AT_MOST_25_MINUTES)).toBeOnTheScreen()
    await pressButton('Back')
  }
})
