import { act, fireEvent, screen } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'

import { renderApp } from '../support/renderApp'
import { suppressWarnings } from '../support/suppressWarnings'
import {
  dragDial,
  enterText,
  getLabels,
  pressButton,
  queryButton,
  queryHeading,
  returnToLibrary,
  savePorridge,
  scrollRecipe,
  selectTab,
  showRecipe,
} from '../support/userActions'
import { recordRenders } from './recordRenders'

let services

beforeEach(async () => {
  services = await renderApp()
  await showRecipe('Parmesan Risotto')
})

test('the header names the chapter, origin, total and hands-on time', () => {
  expect(screen.getByText('Pasta & Grains · Italy')).toBeOnTheScreen()
  expect(screen.getByText(/^\d+ min · \d+ min hands-on$/)).toBeOnTheScreen()
})

test('the title moves into the bar when the header scrolls away', async () => {
  await fireEvent.scroll(screen.getByTestId('recipe-page'), { nativeEvent: { contentOffset: { y: 400 } } })

  expect(screen.getByTestId('recipe-bar-title')).toHaveTextContent('Parmesan Risotto')
})

describe('what is below the window', () => {
  test('is not mounted on opening', () => {
    expect(screen.getAllByTestId('ingredient-row')).toHaveLength(8)
    expect(queryHeading('Steps')).toBeNull()
  })

  test('mounts when the page scrolls', async () => {
    await scrollRecipe()

    expect(queryButton('Add a note')).toBeOnTheScreen()
  })

  test('mounts at once for a screen reader', async () => {
    await act(() => services.device.setScreenReaderEnabled(true))

    expect(queryButton('Add a note')).toBeOnTheScreen()
  })
})

describe('scaling', () => {
  test.each([
    [-120, '×1.50', '450 g arborio rice'],
    [900, '×0.25', '75 g arborio rice'],
  ])('dragging the dial by %d pt sets %s', async (translationX, expectedRatio, expectedAmount) => {
    await dragDial(translationX)

    expect(screen.getByRole('adjustable', { name: 'Scale' })).toHaveAccessibilityValue({ text: expectedRatio })
    expect(queryButton(expectedAmount)).toBeOnTheScreen()
  })

  test.each([
    ['increment', '315 g arborio rice'],
    ['decrement', '285 g arborio rice'],
  ])('the screen reader action %s moves the dial one step', async (actionName, expectedAmount) => {
    await fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', { nativeEvent: { actionName } })

    expect(queryButton(expectedAmount)).toBeOnTheScreen()
  })

  test('a dial step re-renders only the amounts and the scale controls', async () => {
    await returnToLibrary()
    await savePorridge()
    await scrollRecipe()

    const { countsByObserver } = await recordRenders(() => dragDial(-12))

    expect(countsByObserver).toEqual({
      IngredientRow: 2,
      StepText: 1,
      RatioDial: 1,
      DialRow: 1,
      ScaledTimesNote: 1,
      YieldStepper: 1,
    })
  })

  test('the stepper scales to the next whole yield', async () => {
    await scrollRecipe()

    await pressButton('Make more')

    expect(screen.getByText('5 servings')).toBeOnTheScreen()
    expect(queryButton('375 g arborio rice')).toBeOnTheScreen()
    expect(screen.getByText('×1.25: times and pan sizes are for the original yield.')).toBeOnTheScreen()
  })

  test('Reset restores the original amounts', async () => {
    await pressButton('Make less')

    await pressButton('Reset')

    expect(queryButton('300 g arborio rice')).toBeOnTheScreen()
    expect(queryButton('Reset')).toBeDisabled()
  })

  test.each([
    ['some', 'Enter a number above zero, such as 250 or 1½.'],
    ['9000', 'That is outside 0.05 to 20 times the recipe. Check the amount and unit.'],
  ])('the amount on hand "%s" gets an announced inline error and changes nothing', async (text, expectedError) => {
    await pressButton('300 g arborio rice')

    await enterText('I have …', text)
    await pressButton('Scale recipe')

    expect(screen.getByRole('alert')).toHaveTextContent(expectedError)
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(expectedError)
    expect(screen.getByText('The recipe now uses 300 g arborio rice.')).toBeOnTheScreen()
  })
})

describe('notes', () => {
  beforeEach(async () => {
    await scrollRecipe()
    await pressButton('Add a note')
    await enterText('Note', 'Less salt')
  })

  test.each(['Save', 'Close'])('%s keeps the typed note', async buttonLabel => {
    await pressButton(buttonLabel)

    expect(queryButton('Less salt')).toBeOnTheScreen()
  })

  test('a failed save keeps the note in its field', async () => {
    suppressWarnings()
    services.testDatabase.setInterceptor(() => Promise.reject(new Error('database or disk is full')))

    await pressButton('Save')

    expect(screen.getByText("Couldn't save: this device is out of storage.")).toBeOnTheScreen()
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Less salt')
  })
})

test.each([
  ['Replace', 'arborio rice 375 g'],
  ['Add again', 'arborio rice 675 g'],
])('adding a listed recipe and choosing %s gives "%s"', async (buttonLabel, expectedLine) => {
  await pressButton('Add to shopping list')
  await pressButton('Make more')

  await pressButton('Add to shopping list')
  await pressButton(buttonLabel)

  await returnToLibrary()
  await selectTab('Shopping')
  expect(screen.getByRole('checkbox', { name: expectedLine })).toBeOnTheScreen()
})

test('Share as text sends the recipe at the current scale', async () => {
  await pressButton('Make more')

  await pressButton('More actions')
  await pressButton('Share as text')

  expect(services.device.shareText).toHaveBeenCalledWith(expect.stringContaining('375 g arborio rice'))
})

test('a built-in recipe can be duplicated but not edited or deleted', async () => {
  await pressButton('More actions')

  expect(getLabels(screen.getAllByRole('button'))).toEqual([
    'Close',
    'Rating, note and photo',
    'My tags',
    'Days cooked',
    'Duplicate',
    'Share as text',
  ])
})
