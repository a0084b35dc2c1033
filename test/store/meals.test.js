import { getStepChips } from '../../app/domain/timer/getStepChips'
import { advanceTime, relaunchStores } from '../support/launchStores'
import { advanceToTime, launchMealStores, listReminders, MEAL_DATE } from '../support/mealStores'
import { SOUP, USER_STEW } from '../support/recipeBuilders'
import { startSixTimers, suspendApp } from '../support/sampleStores'
import { buildTimedRecipe, formatClock, parseTime, ROAST, SALAD, toMs } from '../support/timedRecipes'

let stores, meal

function describeDueEvent({ meals } = stores, options) {
  const due = meals.findDueEvent(options)
  return due && `${formatClock(due.event.startMs)} ${meals.getEventTitle(due.meal, due.event)}`
}

/** The schedule has the roast in the oven at 17:55. */
async function startRoastTimer(clockText) {
  meal.startCooking()
  await advanceToTime('17:50')
  stores.sessions.getSession(ROAST.id).moveStep(ROAST, 1)
  await advanceToTime(clockText)
  stores.timers.startTimer(getStepChips(ROAST, 1)[0])
  return stores.timers.visibleTimers[0].id
}

beforeEach(async () => {
  stores = await launchMealStores()
  meal = stores.meal
})

describe('cooking', () => {
  test('nothing is due before the meal starts', () => {
    expect(describeDueEvent()).toBeNull()
  })

  test('nothing is due in a dish that is not part of the meal', () => {
    meal.startCooking()

    expect(describeDueEvent(stores, { recipeId: ROAST.id })).not.toBeNull()
    expect(describeDueEvent(stores, { recipeId: SOUP.id })).toBeNull()
  })

  test('starting a meal starts every dish and returns the first that is due', () => {
    expect([meal.startCooking(), stores.sessions.cookingRecipeIds]).toEqual([ROAST.id, [ROAST.id, SALAD.id]])
  })

  test('for a time in the past, the earliest time is offered and used', async () => {
    await advanceToTime('20:00')
    expect(formatClock(meal.earliestServeAtMs)).toBe('21:25')

    meal.startCooking()

    expect([formatClock(meal.serveAtMs), meal.delayMs]).toEqual(['21:25', 0])
  })

  test('a meal goes on after midnight', async () => {
    await advanceToTime('23:50')
    meal.startCooking()

    await advanceToTime('00:02', 17)

    expect([meal.serveAtMs, describeDueEvent()]).toEqual([parseTime('01:15', 17), '23:55 Sear the beef'])
  })

  test('a timer that starts late moves the other dish and the meal', async () => {
    await startRoastTimer('18:15')

    expect([describeDueEvent(), formatClock(meal.readyAtMs)]).toEqual(['18:55 Slice 400 g tomatoes', '19:20'])
  })

  test('dismissing a timer does not restart its wait', async () => {
    const timerId = await startRoastTimer('17:55')
    await stores.sessions.finishCooking(SALAD)
    await advanceToTime('18:55')

    stores.timers.dismissTimer(timerId)

    expect([describeDueEvent(), meal.delayMs]).toEqual(['18:55 Carve', 0])
  })

  test('a restart keeps a wait that has no timer', async () => {
    meal.startCooking()
    for (const clockText of ['17:50', '18:05']) {
      await advanceToTime(clockText)
      stores.sessions.getSession(ROAST.id).moveStep(ROAST, 1)
    }

    expect(describeDueEvent(await relaunchStores(stores, toMs(10)))).toBe('18:45 Slice 400 g tomatoes')
  })

  test('a dish that was made ahead on its start day is not scheduled again', async () => {
    stores = await launchMealStores([SALAD, buildTimedRecipe('trifle', '30+1440x')])

    await stores.history.setCooked('trifle', true, '2027-01-15')

    expect([stores.meal.tasks.length, stores.meal.delayMs]).toEqual([SALAD.steps.length, 0])
  })

  test('a dish that was made ahead is no open entry of its day', async () => {
    stores = await launchMealStores([buildTimedRecipe('trifle', '30+1440x')])

    await stores.history.setCooked('trifle', true, '2027-01-15')

    expect(stores.meal.openEntries).toEqual([])
  })

  test.each([
    ['takes a day', 0, '30+1440x', 10],
    ['keeps for a day', 0, '30', 1440],
    ['neither takes nor keeps long', 1, '30', 120],
  ])(
    'of a dish that %s and was cooked the day before, %i entries are left to buy for',
    async (_, count, timing, holdMinutes) => {
      stores = await launchMealStores([buildTimedRecipe('trifle', timing, { holdMinutes })])

      await stores.history.setCooked('trifle', true, '2027-01-15')

      expect(stores.plan.getUnlistedEntries(MEAL_DATE)).toHaveLength(count)
    },
  )

  test('a dish that was cooked for its entry on the day before does not count as made ahead', async () => {
    stores = await launchMealStores([buildTimedRecipe('trifle', '30+1440x')])
    await stores.plan.addEntry('2027-01-15', { recipeId: 'trifle' })

    await stores.history.setCooked('trifle', true, '2027-01-15')

    expect(stores.meal.tasks).toHaveLength(1)
  })

  test('a meal that is never finished ends by the next morning', async () => {
    meal.startCooking()

    await suspendApp(stores, toMs(14 * 60))

    expect(describeDueEvent()).toBeNull()
  })

  test('the dishes in Cook Mode get the earliest time that their progress allows', () => {
    stores.sessions.getSession(ROAST.id).startCooking()
    stores.sessions.getSession(ROAST.id).moveStep(ROAST, 2)

    stores.meals.cookModeMeal.resetServeTime()

    expect(formatClock(stores.meals.cookModeMeal.serveAtMs)).toBe('17:10')
  })
})

describe('reminders', () => {
  beforeEach(() => meal.setReminders(true))

  test('each return to a dish has one, with the amounts of the planned yield', async () => {
    await stores.plan.setRatio(stores.plan.getEntries(MEAL_DATE)[1].id, 2)

    expect(await listReminders(stores)).toEqual([
      '17:40 Roast: Heat the oven to 200 °C\nSear the beef',
      '18:35 Salad: Slice 800 g tomatoes',
      '18:55 Roast: Carve',
    ])
  })

  test('falling behind moves them', async () => {
    await startRoastTimer('18:15')

    expect(await listReminders(stores)).toEqual(['18:55 Salad: Slice 400 g tomatoes', '19:15 Roast: Carve'])
  })

  test('one whose step becomes due early is cancelled', async () => {
    stores = await launchMealStores([ROAST])
    meal = stores.meal
    meal.setReminders(true)
    const timerId = await startRoastTimer('18:15')
    await advanceToTime('19:00')
    expect(await listReminders(stores)).toEqual(['19:15 Roast: Carve'])

    stores.timers.cancelTimer(timerId)

    expect(await listReminders(stores)).toEqual([])
  })

  test('those of a meal that is not started keep their times, also across a restart', async () => {
    expect(await listReminders(await relaunchStores(stores, toMs(100)))).toEqual(['18:55 Roast: Carve'])
  })

  test.each([
    ['switching them off', () => meal.setReminders(false)],
    [
      'moving the dishes',
      () => stores.plan.getEntries(MEAL_DATE).map(({ id }) => stores.plan.moveEntry(id, '2027-01-17')),
    ],
    [
      'finishing the dishes',
      () => meal.startCooking() && [ROAST, SALAD].map(recipe => stores.sessions.finishCooking(recipe)),
    ],
  ])('%s cancels them', async (_, changeMeal) => {
    await advanceTime()

    changeMeal()

    expect(await listReminders(stores)).toEqual([])
  })

  test('deleting a recipe while its meal is cooking cancels its reminders', async () => {
    await stores.recipes.saveRecipe(USER_STEW)
    await stores.plan.addEntry(MEAL_DATE, { recipeId: USER_STEW.id })
    meal.startCooking()
    expect((await listReminders(stores)).join()).toContain('My Stew')

    await stores.recipes.deleteRecipe(USER_STEW.id)

    expect((await listReminders(stores)).join()).not.toContain('My Stew')
  })

  test('delivered ones are dismissed on a return to the app', async () => {
    await advanceToTime('17:41')
    expect(stores.services.notifications.getDeliveredRequests()).toHaveLength(1)

    await suspendApp(stores, 1000)

    expect(stores.services.notifications.getDeliveredRequests()).toEqual([])
  })

  test('one that was delivered does not alert again when it moves', async () => {
    meal.startCooking()

    await suspendApp(stores, toMs(100))

    expect((await listReminders(stores)).map(text => text.slice(6))).toEqual(['Roast: Carve'])
  })

  test('they leave room for the notifications of six timers', async () => {
    stores = await launchMealStores([buildTimedRecipe('feast', new Array(80).fill('1+6').join(' '))])
    stores.meal.setServeTime(parseTime('20:00', 17))
    stores.meal.setReminders(true)

    const timerIds = startSixTimers(stores)

    expect(await listReminders(stores)).toHaveLength(30)
    expect(await stores.services.notifications.getScheduledIds()).toEqual(expect.arrayContaining(timerIds))
  })
})
