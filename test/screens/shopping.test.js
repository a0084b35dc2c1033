import { fireEvent, screen, within } from '@testing-library/react-native'

import { renderApp } from '../support/renderApp'
import { suppressWarnings } from '../support/suppressWarnings'
import {
  addShoppingItems,
  enterText,
  getLabels,
  pressButton,
  pressControl,
  savePorridge,
  selectOption,
} from '../support/userActions'
import { recordRenders } from './recordRenders'

const getAisleLines = aisleLabel => getLabels(within(screen.getByLabelText(aisleLabel)).getAllByRole('checkbox'))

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
  services.testDatabase.setInterceptor(() => Promise.reject(new Error('disk I/O error')))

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
  await pressButton('Clear checked')
  expect(getAisleLines('Produce')).toEqual(['parsley'])

  await pressButton('Undo')

  expect(getAisleLines('Produce')).toEqual(['lemons 2', 'parsley'])
})

test('Share list sends the aisles as text', async () => {
  await pressControl('checkbox', 'parsley')

  await pressButton('Share list')

  expect(services.device.shareText).toHaveBeenCalledWith('Produce\n☐ lemons 2\n☑ parsley')
})

test("removing a recipe's items keeps the typed ones", async () => {
  await savePorridge()
  await pressButton('Add to shopping list')
  await pressButton('Back')

  await pressButton('Remove the items of Plain Porridge')

  expect(getLabels(screen.getAllByRole('checkbox'))).toEqual(['lemons 2', 'parsley'])
})

test('checking an item re-renders no other row', async () => {
  const { updatedElements } = await recordRenders(() => pressControl('checkbox', 'parsley'))

  expect(getLabels(updatedElements.filter(element => element.props.role === 'checkbox'))).toEqual(['parsley'])
})

test('rows after the first 30 mount when the list scrolls', async () => {
  await addShoppingItems(...Array.from({ length: 29 }, (_, index) => `battery A${index}`))
  expect(screen.getAllByRole('checkbox')).toHaveLength(30)

  await fireEvent.scroll(screen.getByTestId('shopping-scroll'), {
    nativeEvent: { contentOffset: { y: 500 }, layoutMeasurement: { height: 800 } },
  })

  expect(screen.getAllByRole('checkbox')).toHaveLength(31)
})

test('a message moves to the top while a sheet is open', async () => {
  await pressControl('checkbox', 'lemons 2')
  await pressButton('Clear checked')

  await pressButton('Edit parsley')

  expect(screen.getByTestId('message-bar')).toHaveStyle({ top: 16 })
})
