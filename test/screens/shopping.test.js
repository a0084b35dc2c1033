import { fireEvent, screen, within } from '@testing-library/react-native'

import { splitIntoBatches } from '../../app/domain/records/recordLists'
import { failWrites } from '../support/databaseFaults'
import { advanceTime, renderApp } from '../support/renderApp'
import { suppressWarnings } from '../support/suppressWarnings'
import {
  addRecipeToList,
  addShoppingItems,
  enterText,
  getLabels,
  pressButton,
  pressControl,
  selectOption,
  selectTab,
} from '../support/userActions'
import { recordRenders } from './recordRenders'

const getAisleLines = aisleLabel => getLabels(within(screen.getByLabelText(aisleLabel)).getAllByRole('checkbox'))
const scrollList = () =>
  fireEvent.scroll(screen.getByTestId('shopping-scroll'), { nativeEvent: { contentOffset: { y: 900 } } })

function addBatteries(length) {
  const names = Array.from({ length }, (_, index) => `battery A${index}`)
  return addShoppingItems(...splitIntoBatches(names, 50).map(batch => batch.join(', ')))
}

let services

beforeEach(async () => {
  services = await renderApp()
  await addShoppingItems('2 lemons', 'parsley')
})

test('a typed item goes to its aisle and clears the field', async () => {
  await addShoppingItems('500 ml milk')

  expect(getAisleLines('Dairy')).toEqual(['milk 500 ml'])
  expect(screen.getByLabelText('Add an item')).toHaveDisplayValue('')
})

test('an item that cannot be saved returns to the field', async () => {
  suppressWarnings()
  failWrites(services.testDatabase)

  await addShoppingItems('milk')

  expect(screen.getByText("Couldn't save that change. Please try again.")).toBeOnTheScreen()
  expect(screen.getByLabelText('Add an item')).toHaveDisplayValue('milk')
})

test('editing changes the name and the amount', async () => {
  await pressButton('Edit lemons')

  await enterText('Name', 'limes')
  await enterText('Amount', '5')
  await pressButton('Save')

  expect(getAisleLines('Produce')).toEqual(['limes 5', 'parsley'])
})

test.each([
  ['Name', ' ', 'Enter a name.'],
  ['Amount', 'many', 'Enter an amount such as 2, 1½ or 3–4.'],
])('the %s "%s" gets an inline error', async (fieldLabel, text, expectedError) => {
  await pressButton('Edit lemons')

  await enterText(fieldLabel, text)
  await pressButton('Save')

  expect(screen.getByRole('alert')).toHaveTextContent(expectedError)
})

test('an item moves to another aisle', async () => {
  await pressButton('Edit parsley')

  await selectOption('Aisle', 'Frozen')
  await pressButton('Save')

  expect(getAisleLines('Frozen')).toEqual(['parsley'])
})

test('Move up reorders an aisle without dragging', async () => {
  await pressButton('Edit parsley')

  await pressButton('Move up')
  await pressButton('Save')

  expect(getAisleLines('Produce')).toEqual(['parsley', 'lemons 2'])
})

test('Delete removes an item', async () => {
  await pressButton('Edit parsley')

  await pressButton('Delete')

  expect(getAisleLines('Produce')).toEqual(['lemons 2'])
})

test('Undo restores what Clear checked removed', async () => {
  await pressControl('checkbox', 'lemons 2')
  await advanceTime(2000)
  await pressButton('Clear checked')
  expect(getAisleLines('Produce')).toEqual(['parsley'])

  await pressButton('Undo')

  expect(screen.getByRole('button', { name: 'In the basket: 1' })).toBeOnTheScreen()
})

test('Share list sends the aisles as text', async () => {
  await pressControl('checkbox', 'parsley')

  await pressButton('List options')
  await pressButton('Share list')

  expect(services.device.shareText).toHaveBeenCalledWith('Produce\n☐ lemons 2\n☑ parsley')
})

test('adding several items says where each went', async () => {
  await addShoppingItems('bananas, apples, coffee')

  expect(screen.getByText('Added to Produce: bananas, apples Added to Drinks: coffee')).toBeOnTheScreen()
})

test('the header counts what is left', async () => {
  await pressControl('checkbox', 'parsley')

  expect(screen.getByText('1 left')).toBeOnTheScreen()
})

test('a checked item moves to the basket after a pause, and back when it is unchecked', async () => {
  await pressControl('checkbox', 'lemons 2')
  await advanceTime(2000)
  expect(getAisleLines('Produce')).toEqual(['parsley'])

  await pressButton('In the basket: 1')
  await pressControl('checkbox', 'lemons 2')

  expect(getAisleLines('Produce')).toEqual(['lemons 2', 'parsley'])
})

test('juice says how much fruit to buy', async () => {
  await addShoppingItems('4 tbsp lemon juice')

  expect(screen.getByText('about 2 lemons')).toBeOnTheScreen()
})

describe('with a listed recipe', () => {
  beforeEach(async () => {
    await selectTab('Library')
    await addRecipeToList('Parmesan Risotto')
    await selectTab('Shopping')
    await scrollList()
  })

  test('the header opens the recipe', async () => {
    await pressButton('for 1 recipe')

    await pressButton('Parmesan Risotto')

    expect(screen.getByRole('button', { name: 'Start cooking' })).toBeOnTheScreen()
  })

  test('removing its items keeps the typed ones', async () => {
    await pressButton('for 1 recipe')

    await pressButton('Remove the items of Parmesan Risotto')

    expect(getLabels(screen.getAllByRole('checkbox'))).toEqual(['lemons 2', 'parsley'])
  })

  test('a staple moves from Check at home to its aisle', async () => {
    await pressButton(/^Check at home/)

    await pressButton('Buy olive oil this time')

    expect(getAisleLines('Pantry')).toContain('olive oil 2 tbsp')
  })
})

test.each([60, 500])('checking one of %d more items re-renders only its row and the count', async itemCount => {
  await addBatteries(itemCount)

  const { countsByObserver, updatedElements } = await recordRenders(() => pressControl('checkbox', 'parsley'))

  expect(countsByObserver).toEqual({ RemainingCount: 1, ShoppingRow: 1, ShoppingCheckRow: 1 })
  expect(getLabels(updatedElements.filter(element => element.props.role === 'checkbox'))).toEqual(['parsley'])
})

test('rows below the window mount when the list scrolls', async () => {
  await addBatteries(28)
  expect(screen.getAllByRole('checkbox').length).toBeLessThan(25)

  await scrollList()

  expect(screen.getAllByRole('checkbox')).toHaveLength(30)
})

test('a long list reserves space for its unmounted rows until it is scrolled', async () => {
  await addBatteries(28)
  expect(screen.getByTestId('unmounted-rows')).toBeOnTheScreen()

  await scrollList()

  expect(screen.queryByTestId('unmounted-rows')).toBeNull()
})

test('a message moves to the top while a sheet is open', async () => {
  await pressControl('checkbox', 'lemons 2')
  await advanceTime(2000)
  await pressButton('Clear checked')

  await pressButton('Edit parsley')

  expect(screen.getByTestId('message-bar')).toHaveStyle({ top: 16 })
})
