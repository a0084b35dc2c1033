import { fireEvent, screen } from '@testing-library/react-native'

import { advanceTime, renderApp, restartApp } from '../support/renderApp'
import {
  createRecipe,
  enterText,
  parseRecipe,
  PORRIDGE_TEXT,
  pressAndroidBack,
  pressButton,
  queryButton,
  queryHeading,
  savePorridge,
  showRecipe,
} from '../support/userActions'
import { recordRenders } from './recordRenders'

let services

beforeEach(async () => {
  services = await renderApp()
})

// A phone reports Return as a submit event, not as a line break.
async function submitText(label, text) {
  await enterText(label, text)
  await fireEvent(screen.getByLabelText(label), 'submitEditing', { nativeEvent: { text } })
}

describe('a new recipe', () => {
  beforeEach(() => createRecipe('Write your own'))

  test('Save shows the error of every invalid field', async () => {
    await enterText('Yield', 'some')
    await enterText('Total minutes', 'long')
    await submitText('Add ingredient', 'salt')
    await pressButton('salt')
    await enterText('Amount', 'x')
    await enterText('Name', '')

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
    await submitText('Title', 'Tea')
    await submitText('Add ingredient', '2 tsp sugar')
    await submitText('Add step', 'Steep for 4 min.')

    await pressButton('Save')

    expect(queryHeading('Tea')).toBeOnTheScreen()
    expect(queryButton('2 tsp sugar')).toBeOnTheScreen()
    expect(queryButton('Start timer: 4 min')).toBeOnTheScreen()
  })

  test('Return makes a row and leaves the same field, empty and not blurred, for the next', async () => {
    const entryField = screen.getByLabelText('Add ingredient')

    await submitText('Add ingredient', '100 g breadcrumbs')

    expect(queryButton('100 g breadcrumbs')).toBeOnTheScreen()
    expect(entryField).toBeOnTheScreen()
    expect(entryField.props).toMatchObject({ value: '', submitBehavior: 'submit' })
  })

  test('the error of a missing title does not outlive the editor', async () => {
    await pressButton('Save')

    await pressButton('Back')

    expect(screen.queryByText('Give the recipe a title.')).toBeNull()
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
  beforeEach(() => parseRecipe(`${PORRIDGE_TEXT}\nShare this recipe\nPrint\nLeave a comment`))

  test('Move up reorders the steps', async () => {
    await pressButton('Options: Step 2')
    await pressButton(/^Move up: Stir well/)

    expect(screen.getByLabelText('Step 1')).toHaveDisplayValue(/^Stir well/)
    expect(queryButton(/^Move up: Stir well/)).toBeDisabled()
  })

  test('a Save that finds an error dismisses the message, which could cover it', async () => {
    await enterText('Title', '')
    await pressButton('Options: Step 1')
    await pressButton(/^Remove: Pour/)

    await pressButton('Save')

    expect(screen.getByRole('alert')).toHaveTextContent('Give the recipe a title.')
    expect(screen.queryByTestId('message-bar')).toBeNull()
  })

  test('Undo restores a removed step at its index', async () => {
    await pressButton('Options: Step 1')
    await pressButton(/^Remove: Pour/)
    expect(screen.queryByLabelText('Step 2')).toBeNull()

    await pressButton('Undo')

    expect(screen.getByLabelText('Step 1')).toHaveDisplayValue(/^Pour 400 ml milk/)
  })

  test('a line from after the recipe can be restored as a step', async () => {
    await pressButton(/removed line/)

    await pressButton('As step: Share this recipe')

    expect(screen.getByLabelText('Step 3')).toHaveDisplayValue('Share this recipe')
  })

  test('a step can become the title', async () => {
    await pressButton('Options: Step 2')

    await pressButton('Change to: Title')

    expect(screen.getByLabelText('Title')).toHaveDisplayValue(/^Stir well/)
  })

  test.each([
    ['Title', { DraftField: 1 }],
    ['Add ingredient', { EntryField: 1 }],
    ['Name', { EditorRow: 1, IngredientEditorRow: 1, RowActions: 1 }],
    ['Step 2', { EditorRow: 1 }],
  ])('a keystroke in %s renders only %j', async (label, expected) => {
    await pressButton('100 g oats')

    const { countsByObserver } = await recordRenders(() => enterText(label, 'x'))

    expect(countsByObserver).toEqual(expected)
  })

  test('a double tap on Save during a slow write saves and navigates once', async () => {
    services.testDatabase.setInterceptor(() => new Promise(resolve => setTimeout(resolve, 10)))

    await pressButton('Save')
    await pressButton('Save')
    services.testDatabase.setInterceptor(null)
    await advanceTime(10)
    await pressButton('Back')

    expect(screen.getAllByRole('button', { name: 'Plain Porridge' })).toHaveLength(1)
  })
})

test('one tap restores a removed line at its position', async () => {
  await parseRecipe(PORRIDGE_TEXT.replace('Stir well', 'Advertisement\nStir well'))

  await pressButton('Restore: Advertisement')

  expect(screen.getByLabelText('Step 2')).toHaveDisplayValue('Advertisement')
})

test('one tap moves an ingredient that stands among the steps', async () => {
  await parseRecipe(PORRIDGE_TEXT)
  await submitText('Add step', '1 tbsp honey')

  await pressButton('Move to ingredients: 1 tbsp honey')

  expect(queryButton('1 tbsp honey')).toBeOnTheScreen()
  expect(screen.queryByLabelText('Step 3')).toBeNull()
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

describe('the sections below the window of a long recipe', () => {
  beforeEach(async () => {
    await createRecipe('Write your own')
    await enterText('Add ingredient', '1 egg\n'.repeat(12))
  })

  test('are not mounted', () => {
    expect([queryHeading('Steps'), screen.queryByLabelText('Description')]).toEqual([null, null])
  })

  test('mount when the form scrolls', async () => {
    await fireEvent.scroll(screen.getByTestId('draft-form'), { nativeEvent: { contentOffset: { y: 100 } } })

    expect(screen.getByLabelText('Description')).toBeOnTheScreen()
  })

  test('mount when Save finds an error in them', async () => {
    await enterText('Title', 'Eggs')

    await pressButton('Save')

    expect(screen.getByRole('alert')).toHaveTextContent('Add at least one step.')
  })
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
