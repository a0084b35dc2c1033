import { screen } from '@testing-library/react-native'

import { buildRecipe } from '../support/recipeBuilders'
import { renderApp } from '../support/renderApp'
import { enterText, pressButton, pressControl, queryButton, showRecipe } from '../support/userActions'

const CAKE = buildRecipe('cake', {
  title: 'Quark Cake',
  ingredientLines: ['1 egg', '4 egg yolks', '4 egg whites', '750 g quark'],
  stepTexts: ['Bake in a 26 cm springform at 170 °C.'],
})
const TIMING = { handsOnMinutes: 10, unattendedMinutes: 60, ovenCelsius: 170 }

beforeEach(async () => {
  await renderApp({ seed: { collections: [], recipes: [{ ...CAKE, steps: [{ ...CAKE.steps[0], timing: TIMING }] }] } })
  await showRecipe('Quark Cake')
})

test('a common pan sets the ratio by area, and the step names it', async () => {
  await pressButton('Pan 26 cm')

  await pressControl('radio', '20 cm')

  expect(screen.getByText('×0.59 for your pan. Times are for the original one, so check early.')).toBeOnTheScreen()
  expect(screen.getByLabelText(/20 cm springform/)).toBeOnTheScreen()
})

describe('a typed rectangular pan', () => {
  beforeEach(async () => {
    await pressButton('Pan 26 cm')
    await pressControl('radio', 'Rectangular')
    await enterText('Width (cm)', '20')
  })

  test('sets the ratio by area', async () => {
    await enterText('Length (cm)', '30')

    await pressButton('Scale recipe')

    expect(screen.getByText('×1.13')).toBeOnTheScreen()
  })

  test('needs both sides', async () => {
    await pressButton('Scale recipe')

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a size from 5 cm to 100 cm.')
  })
})

test('another way to scale returns to the pan of the recipe', async () => {
  await pressButton('Pan 26 cm')
  await pressControl('radio', '20 cm')

  await pressButton('Make more')

  expect(queryButton('Pan 26 cm')).toBeOnTheScreen()
})

test('eggs on hand count the yolks and whites', async () => {
  await pressButton('1 egg')
  expect(screen.getByText('The recipe now uses 5 eggs, counting yolks and whites.')).toBeOnTheScreen()

  await enterText('I have …', '2')
  await pressButton('Scale recipe')

  expect(screen.getByText('×0.40')).toBeOnTheScreen()
})

test('the note on fan ovens follows the units', async () => {
  expect(screen.getByText(/With a fan, set it 20 °C lower/)).toBeOnTheScreen()

  await pressControl('radio', 'Imperial')

  expect(screen.getByText(/With a fan, set it 25 °F lower/)).toBeOnTheScreen()
})
