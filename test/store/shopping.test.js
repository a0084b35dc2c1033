import { buildQuantity } from '../domain/quantity/buildQuantity'
import { relaunchStores } from '../support/launchStores'
import { buildRecipe, OMELET, SOUP, USER_STEW } from '../support/recipeBuilders'
import { getMessageText, getShoppingLines, launchSampleStores } from '../support/sampleStores'

const SOUP_LINES = ['onion 2', 'butter 200 g', 'salt']
let stores
let shopping
let onionId

beforeEach(async () => {
  stores = await launchSampleStores()
  shopping = stores.shopping
  await shopping.addRecipe(SOUP, 1)
  onionId = shopping.items[0].id
})

const editOnion = changes => shopping.editItem(onionId, { name: null, quantity: null, aisle: null, ...changes })

describe('adding', () => {
  test('a second recipe merges its scaled amounts', async () => {
    await shopping.addRecipe(OMELET, 2)

    expect(getShoppingLines(stores)).toEqual(['onion 4', 'butter 200 g', 'egg 6', 'bacon 100 g', 'salt'])
  })

  test.each([
    [true, ['onion 1', 'butter 100 g', 'salt']],
    [false, ['onion 3', 'butter 300 g', 'salt']],
  ])('a listed recipe at half scale with replacesExisting %s gives %j', async (replacesExisting, expected) => {
    await shopping.addRecipe(SOUP, 0.5, { replacesExisting })

    expect(getShoppingLines(stores)).toEqual(expected)
  })

  test('nothing merges into a checked line', async () => {
    shopping.toggleItem(onionId)

    await shopping.addTypedItem('1 onion')

    expect(getShoppingLines(stores)).toEqual(['onion 2', 'onion 1', 'butter 200 g', 'salt'])
  })

  test('a recipe with nothing to buy says so', async () => {
    await shopping.addRecipe(buildRecipe('ice', { ingredientLines: ['1 l water'] }), 1)

    expect(getMessageText(stores)).toBe('This recipe has nothing to buy.')
  })

  test('recipeIds lists each contributing recipe once', async () => {
    await shopping.addRecipe(OMELET, 1)
    await shopping.addTypedItem('soap')

    expect(shopping.recipeIds).toEqual(['soup', 'omelet'])
  })
})

describe("removing a recipe's items", () => {
  test('leaves what other recipes contributed', async () => {
    await shopping.addRecipe(OMELET, 1)

    await shopping.removeRecipe('soup')

    expect(getShoppingLines(stores)).toEqual(['onion 1', 'egg 3', 'bacon 50 g', 'salt'])
  })

  test.each([
    ['a typed', () => shopping.addTypedItem('5 onions')],
    ['an edited', () => editOnion({ quantity: buildQuantity(5, 'piece') })],
  ])('leaves %s amount', async (_, enterAmount) => {
    await enterAmount()

    await shopping.removeRecipe('soup')

    expect(getShoppingLines(stores)).toEqual(['onion 5'])
  })
})

describe('editing', () => {
  test('a renamed line merges under its new name', async () => {
    await editOnion({ name: 'Tomaten' })

    await shopping.addTypedItem('1 tomato')

    expect(getShoppingLines(stores)[0]).toBe('Tomaten 3')
  })

  test('an aisle is remembered for that name', async () => {
    await editOnion({ aisle: 'pantry' })
    await shopping.deleteItem(onionId)
    shopping = (await relaunchStores(stores)).shopping

    await shopping.addTypedItem('Zwiebeln')

    expect(shopping.items.at(-1).aisle).toBe('pantry')
  })

  test('lines with the same name move to another aisle together', async () => {
    await shopping.addTypedItem('500 g onions')

    await editOnion({ aisle: 'other' })

    expect(getShoppingLines(stores)).toEqual(['butter 200 g', 'salt', 'onion 2', 'onions 500 g'])
  })

  test.each([
    ['editItem', () => editOnion({ name: 'leek' })],
    ['moveItem', () => shopping.moveItem(onionId, 1)],
    ['toggleItem', () => shopping.toggleItem(onionId)],
  ])('%s ignores a deleted line', async (_, changeLine) => {
    await shopping.deleteItem(onionId)

    await changeLine()

    expect(getShoppingLines(stores)).toEqual(['butter 200 g', 'salt'])
  })

  test.each([
    ['dragging', () => shopping.reorderAisle([shopping.items.at(-1).id, onionId])],
    ['Move down', () => shopping.moveItem(onionId, 1)],
  ])('the order after %s survives a restart', async (_, reorderLines) => {
    await shopping.addRecipe(USER_STEW, 1)

    await reorderLines()

    expect(getShoppingLines(await relaunchStores(stores))).toEqual(['carrots 300 g', 'onion 4', 'butter 200 g', 'salt'])
  })
})

describe('with a checked line', () => {
  beforeEach(() => shopping.toggleItem(onionId))

  test('uncheckedItems lists the others in aisle order', async () => {
    await shopping.addTypedItem('tomato')

    expect(shopping.uncheckedItems.map(item => item.name)).toEqual(['tomato', 'butter', 'salt'])
  })

  test('Clear checked removes only that line', async () => {
    await shopping.clearCheckedItems()

    expect(getShoppingLines(stores)).toEqual(['butter 200 g', 'salt'])
  })

  test('Undo after Clear checked restores it and keeps later additions', async () => {
    await shopping.clearCheckedItems()
    await shopping.addTypedItem('soap')

    await stores.messages.message.onUndo()

    expect(getShoppingLines(await relaunchStores(stores))).toEqual([...SOUP_LINES, 'soap'])
  })

  test('the list is shared as text by aisle', async () => {
    await shopping.shareList()

    expect(stores.services.device.shareText).toHaveBeenCalledWith(
      'Produce\n☑ onion 2\n\nDairy\n☐ butter 200 g\n\nSpices\n☐ salt',
    )
  })
})
