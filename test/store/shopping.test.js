import { buildQuantity } from '../domain/quantity/buildQuantity'
import { advanceTime, relaunchStores } from '../support/launchStores'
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

const editOnion = changes => shopping.editItem(onionId, changes)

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

  test('an oversized text is refused with its limit', async () => {
    await shopping.addTypedItem('milk, '.repeat(200))

    expect(getMessageText(stores)).toBe('Add up to 1000 characters at a time.')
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

    await shopping.removeRecipe(SOUP)

    expect(getShoppingLines(stores)).toEqual(['onion 1', 'egg 3', 'bacon 50 g', 'salt'])
  })

  test('leaves a typed amount', async () => {
    await shopping.addTypedItem('5 onions')

    await shopping.removeRecipe(SOUP)

    expect(getShoppingLines(stores)).toEqual(['onion 5'])
  })

  test.each([
    [4, 'onion 2'],
    [1, 'onion 1'],
  ])('from a shared line edited from 3 to %d leaves %j', async (amount, expected) => {
    await shopping.addRecipe(OMELET, 1)
    await editOnion({ quantity: buildQuantity(amount, 'piece') })

    await shopping.removeRecipe(SOUP)

    expect(getShoppingLines(stores)[0]).toBe(expected)
  })

  test('names the recipe and offers Undo', async () => {
    await shopping.addRecipe(OMELET, 1)
    const lines = getShoppingLines(stores)
    await shopping.removeRecipe(SOUP)
    expect(getMessageText(stores)).toBe('Removed the items of Onion Soup.')

    await stores.messages.message.onUndo()

    expect(getShoppingLines(await relaunchStores(stores))).toEqual(lines)
  })
})

describe('staples', () => {
  const getSectionLines = aisle => shopping.getSectionItems(aisle).map(item => shopping.describeItem(item).text)

  test("a recipe's salt is under Check at home", () => {
    expect(getSectionLines('home')).toEqual(['salt'])
  })

  test('typed salt goes to its aisle', async () => {
    await shopping.addTypedItem('salt')

    expect([getSectionLines('spices'), getSectionLines('home')]).toEqual([['salt'], []])
  })

  test('a staple moves to its aisle for one trip only', async () => {
    await shopping.markNeeded(shopping.getSectionItems('home')[0])
    expect(getSectionLines('spices')).toEqual(['salt'])
    await shopping.deleteItems(shopping.items)

    await shopping.addRecipe(SOUP, 1)

    expect(getSectionLines('home')).toEqual(['salt'])
  })

  test("the user's choice of staples is remembered", async () => {
    await shopping.editItem(shopping.getSectionItems('home')[0].id, { isStaple: false })
    await editOnion({ isStaple: true })
    await shopping.deleteItems(shopping.items)
    shopping = (await relaunchStores(stores)).shopping

    await shopping.addRecipe(SOUP, 1)

    expect(getSectionLines('home')).toEqual(['onion 2'])
  })
})

describe('one food in milliliters and spoons', () => {
  beforeEach(() => shopping.addRecipe(buildRecipe('sauce', { ingredientLines: ['30 ml milk', '1 tbsp milk'] }), 1))
  const getMilkLines = () => getShoppingLines(stores).filter(line => line.startsWith('milk'))

  test('is two lines in Metric', () => {
    expect(getMilkLines()).toEqual(['milk 30 ml', 'milk 1 tbsp'])
  })

  test('is one line in Imperial, where both show as spoons', async () => {
    await stores.settings.updateSettings({ defaultUnits: 'imperial' })

    expect(getMilkLines()).toEqual(['milk 3 tbsp'])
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

  test('the order survives a restart', async () => {
    await shopping.addRecipe(USER_STEW, 1)

    await shopping.moveItem(onionId, 1)

    expect(getShoppingLines(await relaunchStores(stores))).toEqual(['carrots 300 g', 'onion 4', 'butter 200 g', 'salt'])
  })
})

describe('with a checked line', () => {
  beforeEach(() => shopping.toggleItem(onionId))

  test('uncheckedItems lists the others in aisle order, without staples', async () => {
    await shopping.addTypedItem('tomato')

    expect(shopping.uncheckedItems.map(item => item.name)).toEqual(['tomato', 'butter'])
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

  test('it stays in its aisle until the user pauses', async () => {
    await advanceTime(1500)
    await shopping.toggleItem(shopping.items[1].id)
    await advanceTime(1500)
    expect(shopping.sections.map(section => section.aisle)).toEqual(['produce', 'dairy', 'home'])

    await advanceTime(500)

    expect(shopping.sections.map(section => section.aisle)).toEqual(['home', 'basket'])
  })

  test('unchecking it merges it with a later line', async () => {
    await shopping.addTypedItem('1 onion')

    await shopping.toggleItem(onionId)

    expect(getShoppingLines(stores)).toEqual(['onion 3', 'butter 200 g', 'salt'])
  })

  test('Undo after Clear checked does not bring back a recipe that was removed since', async () => {
    await shopping.clearCheckedItems()
    const { onUndo } = stores.messages.message
    await shopping.removeRecipe(SOUP)

    await onUndo()

    expect(getShoppingLines(stores)).toEqual([])
  })

  test('the list is shared as text by aisle', async () => {
    await advanceTime(2000)

    await shopping.shareList()

    expect(stores.services.device.shareText).toHaveBeenCalledWith(
      'Dairy\n☐ butter 200 g\n\nCheck at home\n☐ salt\n\nIn the basket\n☑ onion 2',
    )
  })
})
