import { screen } from '@testing-library/react-native'

import { renderApp } from '../support/renderApp'
import { enterText, pressButton, pressControl, showRecipe } from '../support/userActions'

test('acceptance check 1: entering the amount on hand scales the ratio, the other amounts and the yield', async () => {
  await renderApp()
  await showRecipe('Parmesan Risotto')
  expect(screen.getByRole('button', { name: '1,000 ml vegetable stock' })).toBeOnTheScreen()

  await pressButton('300 g arborio rice')
  await enterText('I have …', '250')
  await pressButton('Scale recipe')

  expect(screen.getByText('×0.83')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: '833 ml vegetable stock' })).toBeOnTheScreen()
  expect(screen.getByText('3.3 servings')).toBeOnTheScreen()
})

test('acceptance check 2: switching to Imperial shows 200 g butter as 7.1 oz', async () => {
  await renderApp()
  await showRecipe('Scottish Shortbread')
  expect(screen.getByRole('button', { name: '200 g butter' })).toBeOnTheScreen()

  await pressControl('radio', 'Imperial')

  expect(screen.getByRole('button', { name: '7.1 oz butter' })).toBeOnTheScreen()
})
