/** @jest-environment ./test/support/berlinEnvironment.js */
import { listWeekDates } from '../../app/domain/plan/calendar'
import { relaunchStores } from '../support/launchStores'
import { launchMealStores, listReminders, MEAL_DATE } from '../support/mealStores'
import { suspendApp } from '../support/sampleStores'
import { buildTimedRecipe, ROAST } from '../support/timedRecipes'

const SPRING_CHANGE_DATE = '2027-03-28'
const AUTUMN_CHANGE_DATE = '2027-10-31'

afterEach(() => globalThis.setTimeZone('Europe/Berlin'))

test.each([
  [SPRING_CHANGE_DATE, '10+1440 10', ['17:40', '18:50']],
  [AUTUMN_CHANGE_DATE, '10+1440 10', ['19:40', '18:50']],
  [SPRING_CHANGE_DATE, '10+840x 10', ['22:50', '18:50']],
  [AUTUMN_CHANGE_DATE, '10+840x 10', ['22:50', '18:50']],
])('for 19:00 on %s, the steps "%s" are due at %j', async (date, timingText, expectedTimes) => {
  const stores = await launchMealStores([buildTimedRecipe('ham', timingText)])
  await stores.plan.addEntry(date, { recipeId: 'ham' })

  stores.meals.getMeal(date).setReminders(true)

  expect((await listReminders(stores)).map(text => text.slice(0, 5))).toEqual(expectedTimes)
})

test('a week with a change of daylight saving time has consecutive dates', () => {
  expect(listWeekDates('2027-10-28').slice(2, 6)).toEqual(['2027-10-30', '2027-10-31', '2027-11-01', '2027-11-02'])
})

test('travel moves neither a day nor the clock times of its reminders', async () => {
  const stores = await launchMealStores([ROAST])
  stores.meal.setReminders(true)
  const reminders = await listReminders(stores)

  globalThis.setTimeZone('America/Los_Angeles')
  await suspendApp(stores, 1000)

  expect(await listReminders(stores)).toEqual(reminders)
  expect((await relaunchStores(stores)).plan.getEntries(MEAL_DATE)).toHaveLength(1)
})
