import { buildQuantity } from '../domain/quantity/buildQuantity'
import { advanceTime, relaunchStores } from '../support/launchStores'
import { buildRecipe, OMELET, SOUP } from '../support/recipeBuilders'
import { getShoppingLines, launchSampleStores, restoreBackup, saveBackup } from '../support/sampleStores'

const buildStew = (...ingredientLines) => buildRecipe('stew', { source: 'manual', ingredientLines })
const STEW = buildStew('2 onions', '300 g carrots', '90 g beef')
let stores

beforeEach(async () => {
  stores = await launchSampleStores()
})

const getLineText = item => stores.shopping.describeItem(item).text
const findLineId = text => stores.shopping.items.find(item => getLineText(item) === text).id
const getCheckedLines = () => stores.shopping.items.filter(item => item.checked).map(getLineText)
const checkLine = text => stores.shopping.toggleItem(findLineId(text))
const editLine = (text, changes) => stores.shopping.editItem(findLineId(text), changes)

describe('a listed recipe', () => {
  const replaceStew = ratio => stores.shopping.addRecipe(STEW, ratio, { replacesExisting: true })

  beforeEach(async () => {
    await stores.recipes.saveRecipe(STEW)
    await stores.shopping.addRecipe(STEW, 1)
  })

  test('Replace overwrites an edited amount', async () => {
    await editLine('beef 90 g', { quantity: buildQuantity(100, 'g') })

    await replaceStew(1)

    expect(getShoppingLines(stores)).toEqual(['onion 2', 'carrots 300 g', 'beef 90 g'])
  })

  test('Replace keeps names and order', async () => {
    await editLine('beef 90 g', { name: 'brisket' })
    await stores.shopping.moveItem(findLineId('onion 2'), 1)

    await replaceStew(2)

    expect(getShoppingLines(stores)).toEqual(['carrots 600 g', 'onion 4', 'brisket 180 g'])
  })

  test('Replace keeps a check and adds a line for the rest', async () => {
    await checkLine('onion 2')

    await replaceStew(1.5)

    expect(getShoppingLines(stores).slice(0, 2)).toEqual(['onion 2', 'onion 1'])
    expect(getCheckedLines()).toEqual(['onion 2'])
  })

  test.each([
    ['amount', buildQuantity(100, 'g')],
    ['unit', { ...buildQuantity(1, 'piece'), unitLabel: 'pack' }],
  ])('deleting it removes a line with an edited %s', async (_, quantity) => {
    await editLine('beef 90 g', { quantity })

    await stores.recipes.deleteRecipe('stew')

    expect(getShoppingLines(stores)).toEqual([])
  })

  test('saving it with another food changes the list, at the listed scale', async () => {
    await replaceStew(2)

    await stores.recipes.saveRecipe(buildStew('2 onions', '300 g carrots', '90 g lamb'))

    expect(getShoppingLines(await relaunchStores(stores))).toEqual(['onion 4', 'carrots 600 g', 'lamb 180 g'])
  })

  test('saving it leaves cleared and edited lines of unchanged ingredients alone', async () => {
    await checkLine('onion 2')
    await stores.shopping.clearCheckedItems()
    await editLine('beef 90 g', { quantity: buildQuantity(100, 'g') })

    await stores.recipes.saveRecipe(buildStew('2 onions', '400 g carrots', '90 g beef'))

    expect(getShoppingLines(stores)).toEqual(['carrots 400 g', 'beef 100 g'])
  })

  test('in Cook Mode, only the row whose food changed loses its check', async () => {
    const session = stores.sessions.getSession('stew')
    session.startCooking()
    STEW.ingredients.forEach(({ id }) => session.toggleIngredient(id))
    await advanceTime()

    await stores.recipes.saveRecipe(buildStew('1 onion', '400 g carrots', '90 g lamb'))

    expect(session.checkedIngredientIds).toEqual(['stew-1', 'stew-2'])
  })
})

describe('one recipe under two sources', () => {
  const setMonday = ratio => stores.shopping.setSources([{ id: 'monday', recipe: SOUP, ratio }])

  beforeEach(async () => {
    await setMonday(1)
    await stores.shopping.setSources([{ id: 'thursday', recipe: SOUP, ratio: 2 }])
    await checkLine('onion 6')
  })

  test('changing one changes only its unchecked share', async () => {
    await setMonday(0.5)

    expect(getShoppingLines(stores)).toEqual(['onion 6', 'butter 500 g', 'salt'])
  })

  test('removing one removes only its unchecked share', () => {
    stores.shopping.removeSource('monday')

    expect(getShoppingLines(stores)).toEqual(['onion 6', 'butter 400 g', 'salt'])
    expect(['monday', 'thursday'].map(stores.shopping.hasSource)).toEqual([false, true])
  })

  test('a removal can be undone after another change', async () => {
    const undoRemoval = stores.shopping.removeSource('monday')
    await stores.shopping.addTypedItem('soap')

    await undoRemoval()

    expect(getShoppingLines(stores)).toEqual(['onion 6', 'butter 600 g', 'salt', 'soap'])
    expect(stores.shopping.hasSource('monday')).toBe(true)
  })

  test('a source whose lines were cleared is not added again', async () => {
    await stores.shopping.deleteItems(stores.shopping.items)

    await setMonday(1)

    expect(getShoppingLines(stores)).toEqual([])
  })
})

describe('restoring a backup of two recipes and a typed amount', () => {
  let backup

  beforeEach(async () => {
    await stores.shopping.addRecipe(SOUP, 1)
    await stores.shopping.addRecipe(OMELET, 1)
    await stores.shopping.addTypedItem('4 onions')
    backup = await saveBackup(stores)
  })

  const getOnionLines = () => getShoppingLines(stores).filter(line => line.startsWith('onion'))

  test.each([1, 2])('%d times brings back the share of a removed recipe once', async restoreCount => {
    await stores.shopping.removeRecipe(SOUP)

    for (let count = 0; count < restoreCount; count++) await restoreBackup(stores, backup)

    expect(getOnionLines()).toEqual(['onion 7'])
  })

  test('does not count again what is on a checked line', async () => {
    await stores.shopping.removeRecipe(SOUP)
    await checkLine('onion 5')

    await restoreBackup(stores, backup)

    expect(getOnionLines()).toEqual(['onion 5', 'onion 2'])
  })

  test('on another phone adds to what was typed there, and counts a recipe on both once', async () => {
    stores = await launchSampleStores()
    await stores.shopping.addRecipe(SOUP, 1)
    await stores.shopping.addTypedItem('10 onions')

    await restoreBackup(stores, backup)

    expect(getOnionLines()).toEqual(['onion 17'])
  })
})
