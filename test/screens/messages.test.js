import { screen } from '@testing-library/react-native'

import { renderApp } from '../support/renderApp'
import { pressButton, pressButtons, queryButton, savePorridge, selectTab } from '../support/userActions'

beforeEach(async () => {
  await renderApp()
  await savePorridge()
})

test('a message is dismissed with its screen', async () => {
  await pressButton('Add to shopping list')
  expect(screen.getByTestId('message-bar')).toBeOnTheScreen()

  await pressButton('Back')

  expect(screen.queryByTestId('message-bar')).toBeNull()
})

describe('the Undo of a deleted recipe', () => {
  beforeEach(async () => {
    await pressButtons('More actions', 'Delete', 'Delete recipe')
  })

  test('works after its screen has closed', async () => {
    await pressButton('Undo')

    expect(queryButton('Plain Porridge')).toBeOnTheScreen()
  })

  test.each([
    ['the creation menu', () => pressButton('Add a recipe')],
    ['another tab', () => selectTab('Shopping')],
  ])('does not cover %s', async (_, openScreen) => {
    await openScreen()

    expect(screen.queryByTestId('message-bar')).toBeNull()
  })
})
