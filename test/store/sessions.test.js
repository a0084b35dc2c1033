import { reaction } from 'mobx'

import { failWrites } from '../support/databaseFaults'
import { advanceTime, relaunchStores } from '../support/launchStores'
import { SOUP, USER_STEW } from '../support/recipeBuilders'
import { getMessageText, launchSampleStores, startTimer } from '../support/sampleStores'
import { suppressWarnings } from '../support/suppressWarnings'

let stores
let session

beforeEach(async () => {
  stores = await launchSampleStores()
  session = stores.sessions.getSession('soup')
  session.setRatio(2 / 3, 'soup-1')
  session.setUnitSystem('imperial')
  session.startCooking()
  session.moveStep(SOUP, 2)
  await session.toggleIngredient('soup-2')
})

test('the unrounded ratio, units, step and checks survive a restart', async () => {
  const { sessions } = await relaunchStores(stores)

  expect(sessions.getSession('soup').record).toMatchObject({
    ratio: 2 / 3,
    onHandIngredientId: 'soup-1',
    units: 'imperial',
    currentStepId: SOUP.steps[2].id,
    checkedIngredientIds: ['soup-2'],
  })
})

test('another recipe has its own session', () => {
  expect(stores.sessions.getSession('omelet').record).toMatchObject({ ratio: 1, units: null, currentStepId: null })
})

test('dishes are listed in the order in which they were first started', async () => {
  await advanceTime(1000)
  stores.sessions.getSession('omelet').startCooking()
  await advanceTime(1000)
  session.startCooking()

  expect(stores.sessions.cookingRecipeIds).toEqual(['soup', 'omelet'])
})

test.each([1, -3])('moveStep refuses the offset %i from the last of three steps', offset => {
  expect([session.moveStep(SOUP, offset), session.getStepIndex(SOUP)]).toEqual([false, 2])
})

test('a second tap unchecks an ingredient', () => {
  session.toggleIngredient('soup-2')

  expect(session.checkedIngredientIds).toEqual([])
})

test('Finish clears the progress and keeps the scale', async () => {
  await stores.sessions.finishCooking(SOUP)

  expect(session.record).toMatchObject({ ratio: 2 / 3, currentStepId: null, checkedIngredientIds: [], startedAt: null })
})

test('Finish leaves timers running', async () => {
  startTimer(stores, 60, { recipeId: 'soup' })

  await stores.sessions.finishCooking(SOUP)

  expect(stores.timers.runningTimers).toHaveLength(1)
})

test('Undo after Finish restores the progress', async () => {
  const { record } = session
  await stores.sessions.finishCooking(SOUP)

  stores.messages.message.onUndo()

  expect(session.record).toEqual(record)
})

test('ending a dish before its last step records no date and offers no review', async () => {
  session.moveStep(SOUP, -session.getStepIndex(SOUP))

  await stores.sessions.finishCooking(SOUP)

  expect([stores.history.getCookedDates('soup'), stores.history.pendingReviewIds]).toEqual([[], []])
})

test('ending a dish before its last step does not call it finished', async () => {
  session.moveStep(SOUP, -1)

  await stores.sessions.finishCooking(SOUP)

  expect(getMessageText(stores)).toBe(`You stopped cooking ${SOUP.title.en}.`)
})

describe('Finish on the last step', () => {
  beforeEach(() => {
    jest.setSystemTime(new Date(2027, 2, 5, 23, 59, 58))
    session.moveStep(SOUP, SOUP.steps.length - 1 - session.getStepIndex(SOUP))
  })

  test('records the date and offers a review', async () => {
    await stores.sessions.finishCooking(SOUP)

    expect([stores.history.getCookedDates('soup'), stores.history.pendingReviewIds]).toEqual([['2027-03-05'], ['soup']])
  })

  test('is reverted by Undo, also after midnight', async () => {
    await stores.sessions.finishCooking(SOUP)
    jest.setSystemTime(new Date(2027, 2, 6, 0, 0, 2))

    await stores.messages.message.onUndo()

    expect([stores.history.getCookedDates('soup'), stores.history.pendingReviewIds]).toEqual([[], []])
  })

  test('keeps an earlier record of the same day after Undo', async () => {
    await stores.history.setCooked('soup', true)
    await stores.sessions.finishCooking(SOUP)

    await stores.messages.message.onUndo()

    expect(stores.history.getCookedDates('soup')).toEqual(['2027-03-05'])
  })
})

test('a title with placeholder syntax stays text in the Finish message', async () => {
  await stores.sessions.finishCooking({ ...SOUP, title: { en: 'Mac & {{cheese}} $t(cook.next) $&' } })

  expect(getMessageText(stores)).toBe('Mac & {{cheese}} $t(cook.next) $& is finished. Enjoy!')
})

test('a dial step does not notify the observers of the progress', () => {
  const onChange = jest.fn()
  reaction(() => [session.getStepIndex(SOUP), session.checkedIngredientIds, stores.sessions.cookingRecipeIds], onChange)

  session.setRatio(2)

  expect(onChange).not.toHaveBeenCalled()
})

test('a change to the session of a deleted recipe does not block later writes', async () => {
  await stores.recipes.saveRecipe(USER_STEW)
  await stores.recipes.deleteRecipe('stew')
  await stores.sessions.getSession('stew').setRatio(2)

  expect(await session.setRatio(3)).toBe(true)
})

describe('a step change whose write fails', () => {
  beforeEach(async () => {
    suppressWarnings()
    failWrites(stores.services.testDatabase)
    session.moveStep(SOUP, -1)
    await advanceTime()
  })

  test('is kept and reported', () => {
    expect([session.getStepIndex(SOUP), getMessageText(stores)]).toEqual([
      1,
      "Couldn't save that change. Please try again.",
    ])
  })

  test('is part of the next write', async () => {
    stores.services.testDatabase.setInterceptor(null)

    await stores.sessions.getSession('omelet').setRatio(2)

    expect((await relaunchStores(stores)).sessions.getSession('soup').getStepIndex(SOUP)).toBe(1)
  })
})
