import { failStatements } from '../support/databaseFaults'
import { advanceTime, relaunchStores } from '../support/launchStores'
import { advanceToTime, launchMealStores, MEAL_DATE } from '../support/mealStores'
import { USER_STEW } from '../support/recipeBuilders'
import {
  getMessageText,
  getShoppingLines,
  launchSampleStores,
  restoreBackup,
  saveBackup,
} from '../support/sampleStores'
import { suppressWarnings } from '../support/suppressWarnings'
import { parseTime, SALAD } from '../support/timedRecipes'

const NEXT_DATE = '2027-01-17'

let stores, plan, entryId

const listTitles = (date, store = plan) => store.getEntries(date).map(store.getEntryTitle)

async function undoLastChange() {
  await stores.messages.message.onUndo()
  await advanceTime()
}

beforeEach(async () => {
  stores = await launchMealStores([SALAD])
  plan = stores.plan
  entryId = plan.getEntries(MEAL_DATE)[0].id
})

test('a day keeps its recipes and texts in order across a restart', async () => {
  await plan.addEntry(MEAL_DATE, { text: "Leftovers'; --" })

  expect(listTitles(MEAL_DATE, (await relaunchStores(stores)).plan)).toEqual(['Salad', "Leftovers'; --"])
})

test('a move can be undone', async () => {
  await plan.moveEntry(entryId, NEXT_DATE)
  expect([listTitles(MEAL_DATE), listTitles(NEXT_DATE)]).toEqual([[], ['Salad']])

  await undoLastChange()

  expect([listTitles(MEAL_DATE), listTitles(NEXT_DATE)]).toEqual([['Salad'], []])
})

test('the same dish on two days is two contributions to the list', async () => {
  await plan.addEntry(NEXT_DATE, { recipeId: SALAD.id, ratio: 0.5 })

  await plan.addToShoppingList(NEXT_DATE)

  expect([getShoppingLines(stores), plan.getUnlistedEntries(NEXT_DATE)]).toEqual([['tomatoes 600 g'], []])
})

test('a double call of addToShoppingList lists a dish once', async () => {
  await Promise.all([plan.addToShoppingList(MEAL_DATE), plan.addToShoppingList(MEAL_DATE)])

  expect(getShoppingLines(stores)).toEqual(['tomatoes 400 g'])
})

describe('a planned recipe that was listed from its own page', () => {
  beforeEach(() => stores.shopping.addRecipe(SALAD, 1))

  test('is not added again by the plan', async () => {
    await plan.addToShoppingList(NEXT_DATE)

    expect(getShoppingLines(stores)).toEqual(['tomatoes 400 g'])
  })

  test('covers only the earlier of two days', async () => {
    await plan.addEntry(NEXT_DATE, { recipeId: SALAD.id })

    expect(plan.getUnlistedEntries(NEXT_DATE).map(entry => entry.date)).toEqual([NEXT_DATE])
  })

  test('does not cover a larger yield', async () => {
    await plan.setRatio(plan.getEntries(MEAL_DATE)[0].id, 2)

    expect(plan.getUnlistedEntries(MEAL_DATE)).toHaveLength(1)
  })

  test('covers nothing once it is bought, since that may have been for another meal', async () => {
    await stores.shopping.toggleItem(stores.shopping.items[0].id)

    expect(plan.getUnlistedEntries(MEAL_DATE)).toHaveLength(1)
  })
})

describe('clearing the whole list', () => {
  beforeEach(() => plan.addToShoppingList(MEAL_DATE))

  test('offers a dish that was not bought again', async () => {
    await stores.shopping.clearList()

    expect(plan.getUnlistedEntries(MEAL_DATE)).toHaveLength(1)
  })

  test('does not offer a dish that was bought', async () => {
    await stores.shopping.toggleItem(stores.shopping.items[0].id)

    await stores.shopping.clearList()

    expect(plan.getUnlistedEntries(MEAL_DATE)).toEqual([])
  })

  test('is reverted by Undo', async () => {
    await stores.shopping.clearList()

    await undoLastChange()

    expect([getShoppingLines(stores), plan.getUnlistedEntries(MEAL_DATE)]).toEqual([['tomatoes 400 g'], []])
  })
})

test('at midnight a dish stops being one of the coming days', async () => {
  await advanceToTime('23:59')
  expect(plan.getUnlistedEntries(NEXT_DATE)).toHaveLength(1)

  await advanceToTime('00:00', 17)

  expect(plan.getUnlistedEntries(NEXT_DATE)).toEqual([])
})

test('a new yield changes the share of the list', async () => {
  await plan.addToShoppingList(MEAL_DATE)

  await plan.setRatio(entryId, 2)

  expect(getShoppingLines(stores)).toEqual(['tomatoes 800 g'])
})

test('a removal takes the unchecked share off the list, and Undo restores both', async () => {
  await plan.addToShoppingList(MEAL_DATE)
  await plan.removeEntry(entryId)
  expect([getMessageText(stores), getShoppingLines(stores)]).toEqual(['Salad removed from the plan.', []])

  await undoLastChange()

  expect([listTitles(MEAL_DATE), getShoppingLines(stores)]).toEqual([['Salad'], ['tomatoes 400 g']])
})

test.each([
  ['setRatio', () => plan.setRatio(entryId, 2)],
  ['removeEntry', () => plan.removeEntry(entryId)],
])('%s keeps the stored entry if the write of its shopping source fails', async (_, changeEntry) => {
  suppressWarnings()
  await plan.addToShoppingList(MEAL_DATE)
  failStatements(stores.services.testDatabase, sql => /^(INSERT INTO|DELETE FROM) shoppingSource/.test(sql))

  await changeEntry()

  expect((await relaunchStores(stores)).plan.getEntry(entryId)).toMatchObject({ ratio: 1 })
})

test('a removal leaves what is already bought', async () => {
  await plan.addToShoppingList(MEAL_DATE)
  await stores.shopping.toggleItem(stores.shopping.items[0].id)

  await plan.removeEntry(entryId)

  expect(getShoppingLines(stores)).toEqual(['tomatoes 400 g'])
})

test('a dish that is planned twice on a day cooks once at the sum of its yields', async () => {
  await plan.addEntry(MEAL_DATE, { recipeId: SALAD.id, ratio: 0.5 })

  stores.meal.startCooking()

  expect([stores.sessions.getSession(SALAD.id).ratio, stores.meal.tasks.length]).toEqual([1.5, 2])
})

test('deleting a recipe removes it from the plan until that is undone', async () => {
  await stores.recipes.saveRecipe(USER_STEW)
  await plan.addEntry(NEXT_DATE, { recipeId: USER_STEW.id })
  await stores.recipes.deleteRecipe(USER_STEW.id)
  expect(listTitles(NEXT_DATE)).toEqual([])

  await undoLastChange()

  expect(listTitles(NEXT_DATE)).toEqual(['My Stew'])
})

test('a backup restores the entries and the serving time', async () => {
  await stores.meal.setServeTime(parseTime('20:15'))
  const otherStores = await launchSampleStores({ recipes: [SALAD] })

  await restoreBackup(otherStores, await saveBackup(stores))

  expect(listTitles(MEAL_DATE, otherStores.plan)).toEqual(['Salad'])
  expect(otherStores.meals.getMeal(MEAL_DATE).serveAtMs).toBe(parseTime('20:15'))
})

test('an older backup does not bring back a removed entry', async () => {
  const backup = await saveBackup(stores)
  await plan.removeEntry(entryId)

  await restoreBackup(stores, backup)

  expect(listTitles(MEAL_DATE)).toEqual([])
})
