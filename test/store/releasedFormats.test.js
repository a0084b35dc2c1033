import { createFakePurchases } from '../../dev/fakes/createFakePurchases'
import { openFixtureDatabase, VERSION_1_BACKUP_TEXT } from '../support/fixtureFiles'
import { getShoppingLines, launchSampleStores, restoreBackup } from '../support/sampleStores'

function launchFromDatabase(setupSql = '') {
  const testDatabase = openFixtureDatabase('database-v1.db')
  testDatabase.engine.exec(setupSql)
  return launchSampleStores({ testDatabase, purchases: createFakePurchases('refusing') })
}

async function launchFromBackup() {
  const stores = await launchSampleStores()
  await restoreBackup(stores, VERSION_1_BACKUP_TEXT)
  return stores
}

describe.each([
  ['database', launchFromDatabase],
  ['backup', launchFromBackup],
])('a version 1 %s', (_, launchFromFixture) => {
  let stores

  beforeEach(async () => (stores = await launchFromFixture()))

  test('has its user recipe', async () => {
    expect(await stores.recipes.loadRecipe('porridge')).toMatchObject({
      source: 'pasted',
      title: { de: 'Grießbrei' },
      textLanguage: 'de',
      ingredients: [
        { amount: 0.125, unit: 'l', foodId: 'milk' },
        { amount: 1, maxAmount: 2, note: { de: 'verquirlt' } },
        { unit: 'piece', unitLabel: 'Prise' },
      ],
      steps: [{ durations: { de: [{ seconds: 300 }] }, ingredientIds: ['porridge-1'] }, {}],
    })
  })

  test('has its favorites and notes', () => {
    expect(stores.annotations.favoriteIds).toEqual(new Set(['porridge', 'soup']))
    expect(stores.annotations.getNote('soup')).toBe('Daha az tuz 🧂')
  })

  test('has its shopping list', () => {
    expect(getShoppingLines(stores)).toEqual(['soğan 4', 'tereyağı 300 g', 'tuz', 'Kerzen'])
    expect(stores.shopping.uncheckedItems).toHaveLength(2)
  })

  test('has a shopping list that its own backup adds nothing to', async () => {
    await restoreBackup(stores, VERSION_1_BACKUP_TEXT)

    expect(getShoppingLines(stores)).toEqual(['soğan 4', 'tereyağı 300 g', 'tuz', 'Kerzen'])
  })

  test('has a shopping list that follows a changed recipe at the listed scale', async () => {
    const soup = await stores.recipes.loadRecipe('soup')

    await stores.recipes.saveRecipe({
      ...soup,
      ingredients: soup.ingredients.with(0, { ...soup.ingredients[0], amount: 4 }),
    })

    expect(getShoppingLines(stores)).toEqual(['soğan 7', 'tereyağı 300 g', 'tuz', 'Kerzen'])
  })

  test('has its remembered aisle', async () => {
    await stores.shopping.deleteItems(stores.shopping.items)
    await stores.shopping.addTypedItem('2 Kerzen')

    expect(stores.shopping.items).toMatchObject([{ aisle: 'drinks' }])
  })

  test('has its settings', () => {
    expect(stores.settings.values).toMatchObject({ language: 'tr', voiceLanguage: 'de', chime: false, haptics: true })
  })
})

describe('the amounts in a version 1 step get their spans', () => {
  const expectedSpans = [{ type: 'amount', isScaled: true, quantity: { amount: 100, unit: 'ml' } }]
  const loadSpans = async stores => (await stores.recipes.loadRecipe('porridge')).steps[0].amountSpans.de

  test('from a database', async () => {
    const stores = await launchFromDatabase(`UPDATE step SET text = replace(text, 'Die Milch', '100 ml Milch')`)

    expect(await loadSpans(stores)).toMatchObject(expectedSpans)
  })

  test('from a backup', async () => {
    const stores = await launchSampleStores()

    await restoreBackup(stores, VERSION_1_BACKUP_TEXT.replaceAll('Die Milch', '100 ml Milch'))

    expect(await loadSpans(stores)).toMatchObject(expectedSpans)
  })
})

test('a version 1 timer stays on the second of two equal durations', async () => {
  const stores = await launchFromDatabase(`UPDATE step SET durations = replace(durations, ':300}', ':1080}')`)

  expect(stores.timers.visibleTimers[0].chipKey).toBe('1:1080')
})

describe('a version 1 database also', () => {
  let stores

  beforeEach(async () => (stores = await launchFromDatabase()))

  test('has its unlock', () => {
    expect(stores.purchase.isUnlocked).toBe(true)
  })

  test('has its timers', () => {
    expect(stores.timers.visibleTimers).toMatchObject([
      { label: 'Onion Soup', stepNumber: 2, state: 'running', color: 'ember' },
      { label: 'Çay', state: 'paused', remainingSec: 180 },
    ])
  })

  test('has its cook session', () => {
    const { record } = stores.sessions.getSession('soup')

    expect(record).toMatchObject({ ratio: 1.5, currentStepId: 'soup-6', checkedIngredientIds: ['soup-1'] })
  })

  test('has a draft that can be saved', async () => {
    const recipe = await stores.recipes.loadRecipe(await stores.editor.saveDraft())

    expect(recipe).toMatchObject({ title: { de: 'Omas Grießbrei' }, ingredients: [{ amount: 0.125 }, {}, {}] })
  })
})
