import { screen } from '@testing-library/react-native'

import { advanceTime, renderApp, restartApp } from '../support/renderApp'
import {
  createRecipe,
  enterText,
  getLabels,
  parseRecipe,
  PORRIDGE_TEXT,
  pressAndroidBack,
  pressButton,
  queryButton,
  queryHeading,
  savePorridge,
  showRecipe,
} from '../support/userActions'

let services

beforeEach(async () => {
  services = await renderApp()
})

describe('a new recipe', () => {
  beforeEach(() => createRecipe('Write your own'))

  test('Save shows the error of every invalid field', async () => {
    await enterText('Yield', 'some')
    await enterText('Total minutes', 'long')
    await enterText('Amount', 'x')

    await pressButton('Save')

    expect(screen.getAllByRole('alert').map(alert => alert.props.children)).toEqual([
      'Give the recipe a title.',
      'Enter the yield as a number, such as 4.',
      'Enter the time in minutes, such as 45.',
      'Enter an amount such as 2, 1½ or 3–4.',
      'Enter a name.',
      'Add at least one step.',
    ])
  })

  test('Save opens the recipe with its ingredients and duration chips', async () => {
    const textsByLabel = { Title: 'Tea', Amount: '2', Unit: 'tsp', Name: 'sugar', 'Step 1': 'Steep for 4 min.' }
    for (const [label, text] of Object.entries(textsByLabel)) await enterText(label, text)

    await pressButton('Save')

    expect(queryHeading('Tea')).toBeOnTheScreen()
    expect(queryButton('2 tsp sugar')).toBeOnTheScreen()
    expect(queryButton('Start timer: 4 min')).toBeOnTheScreen()
  })

  test('an untouched form closes without a question', async () => {
    await pressButton('Back')

    expect(queryButton('Search recipes')).toBeOnTheScreen()
  })

  describe('with changes', () => {
    beforeEach(() => enterText('Title', 'Tea'))

    test('the draft reopens after a restart', async () => {
      await restartApp(services)

      expect(screen.getByLabelText('Title')).toHaveDisplayValue('Tea')
    })

    test('Keep editing keeps the draft', async () => {
      await pressButton('Back')
      await pressButton('Keep editing')

      expect(screen.getByLabelText('Title')).toHaveDisplayValue('Tea')
    })

    test('a discarded draft does not reopen after a restart', async () => {
      await pressButton('Back')
      await pressButton('Discard')
      await restartApp(services)

      expect(queryButton('Search recipes')).toBeOnTheScreen()
    })

    test('the back button asks before discarding', async () => {
      await pressAndroidBack()

      expect(queryHeading('Discard your changes?')).toBeOnTheScreen()
    })
  })
})

describe('Import Review', () => {
  beforeEach(() => parseRecipe(`${PORRIDGE_TEXT}\nShare this recipe`))

  test('Move up reorders the steps', async () => {
    await pressButton('Move up: Step 2')

    expect(screen.getByLabelText('Step 1')).toHaveDisplayValue(/^Stir well/)
    expect(queryButton('Move up: Step 1')).toBeDisabled()
  })

  test('Undo restores a removed step at its index', async () => {
    await pressButton('Remove: Step 1')
    expect(screen.queryByLabelText('Step 2')).toBeNull()

    await pressButton('Undo')

    expect(screen.getByLabelText('Step 1')).toHaveDisplayValue(/^Pour 400 ml milk/)
  })

  test('a removed line can be restored as a step', async () => {
    await pressButton(/removed line/)

    await pressButton('As step: Share this recipe')

    expect(screen.getByLabelText('Step 3')).toHaveDisplayValue('Share this recipe')
  })

  test('a double tap on Save during a slow write saves and navigates once', async () => {
    services.testDatabase.setInterceptor(() => new Promise(resolve => setTimeout(resolve, 10)))

    await pressButton('Save')
    await pressButton('Save')
    services.testDatabase.setInterceptor(null)
    await advanceTime(10)
    await pressButton('Back')

    expect(getLabels(screen.getAllByTestId('recipe-row'))).toEqual(['Plain Porridge'])
  })
})

test('Edit returns to the recipe with the change', async () => {
  await savePorridge()
  await pressButton('More actions')
  await pressButton('Edit')

  await pressButton(/100 g.*oats/)
  await enterText('Amount', '120')
  await pressButton('Save')

  expect(queryButton('120 g oats')).toBeOnTheScreen()
})

test('Duplicate saves an editable copy of a built-in recipe', async () => {
  await showRecipe('Scottish Shortbread')
  await pressButton('More actions')

  await pressButton('Duplicate')
  await pressButton('Save')

  await pressButton('More actions')
  expect(queryHeading('Scottish Shortbread (my version)')).toBeOnTheScreen()
  expect(queryButton('Edit')).toBeOnTheScreen()
})
