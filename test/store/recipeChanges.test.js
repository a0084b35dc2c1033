import { getStepChips } from '../../app/domain/timer/getStepChips'
import { dumpDatabase } from '../support/databaseFaults'
import { advanceTime, relaunchStores } from '../support/launchStores'
import { OMELET, USER_STEW } from '../support/recipeBuilders'
import { getShoppingLines, launchSampleStores, pickPhoto } from '../support/sampleStores'

const [FIRST_STEP_ID, TIMED_STEP_ID, LAST_STEP_ID] = USER_STEW.steps.map(step => step.id)
let stores

beforeEach(async () => {
  stores = await launchSampleStores()
  await stores.recipes.saveRecipe(USER_STEW)
  const progress = { currentStepId: TIMED_STEP_ID, checkedIngredientIds: ['stew-1', 'stew-2'], startedAt: Date.now() }
  stores.sessions.getSession('stew').setProgress(progress)
  stores.timers.pressChip(getStepChips(USER_STEW, 1)[0])
  await advanceTime()
})

describe('editing a recipe that is cooking at its timed second step', () => {
  // The restart empties the recipe cache, as when a draft is resumed.
  beforeEach(async () => {
    stores.editor.openExistingRecipe(USER_STEW)
    stores = await relaunchStores(stores)
  })

  async function saveWithoutRows(listName, rowIds) {
    rowIds.forEach(rowId => stores.editor.removeRow(listName, rowId))
    await stores.editor.saveDraft()
    stores = await relaunchStores(stores)
  }

  const getNotificationTitles = () => stores.services.notifications.getScheduledRequests().map(({ title }) => title)

  test.each([
    [[FIRST_STEP_ID], 0],
    [[TIMED_STEP_ID], 1],
    [[LAST_STEP_ID], 1],
    [[TIMED_STEP_ID, LAST_STEP_ID], 0],
  ])('removing the steps %j moves the session to index %i', async (stepIds, expected) => {
    await saveWithoutRows('stepRows', stepIds)

    expect(stores.sessions.getSession('stew').getStepIndex(await stores.recipes.loadRecipe('stew'))).toBe(expected)
  })

  test('removing an ingredient removes its check', async () => {
    await saveWithoutRows('ingredientRows', ['stew-1'])

    expect(stores.sessions.getSession('stew').checkedIngredientIds).toEqual(['stew-2'])
  })

  test.each([FIRST_STEP_ID, TIMED_STEP_ID])(
    'removing the step %s leaves the timer running under its title',
    async stepId => {
      await saveWithoutRows('stepRows', [stepId])

      expect(getNotificationTitles()).toEqual(['My Stew · Braise'])
    },
  )

  test('renaming the recipe renames its timer', async () => {
    stores.editor.updateDraft({ title: '$5 Ragout $&' })

    await saveWithoutRows('stepRows', [])

    expect(getNotificationTitles()).toEqual(['$5 Ragout $& · Braise'])
  })

  test.each(['Fry for 5 min', 'Fry for 30 min'])('a chip keeps its timer when %j is put before it', async addedText => {
    stores.editor.updateRow('stepRows', TIMED_STEP_ID, { text: `${addedText}, then stew for 30 min.` })

    const recipe = await stores.recipes.loadRecipe(await stores.editor.saveDraft())

    expect(getStepChips(recipe, 1).map(stores.timers.findChipTimer)).toMatchObject([null, { state: 'running' }])
  })

  test('a chip whose time was edited does not adopt the old timer', async () => {
    stores.editor.updateRow('stepRows', TIMED_STEP_ID, { text: 'Stew for 45 min.' })

    const recipe = await stores.recipes.loadRecipe(await stores.editor.saveDraft())

    expect(stores.timers.findChipTimer(getStepChips(recipe, 1)[0])).toBeNull()
  })
})

describe('deleting', () => {
  beforeEach(async () => {
    await stores.annotations.toggleFavorite('stew')
    await stores.annotations.saveNote('stew', 'Good')
    await stores.annotations.setRating('stew', 5)
    await stores.tags.addTag('stew', 'Winter')
    await stores.history.setCooked('stew', true)
    await pickPhoto(stores, 'stew', 'file:///photo.jpg')
    await stores.shopping.addRecipe(USER_STEW, 1)
    await stores.shopping.addRecipe(OMELET, 1)
  })

  test('a user recipe leaves only its running timer in the database', async () => {
    await stores.recipes.deleteRecipe('stew')

    const { timer, ...otherTables } = dumpDatabase(stores.services.testDatabase)
    expect(timer).toMatchObject([{ state: 'running', recipeId: 'stew' }])
    expect(JSON.stringify(otherTables)).not.toContain('stew')
  })

  test('a user recipe updates the other stores without a restart', async () => {
    await stores.recipes.deleteRecipe('stew')

    expect(getShoppingLines(stores)).toEqual(['onion 1', 'egg 3', 'bacon 50 g', 'salt'])
    expect([...stores.sessions.cookingRecipeIds, ...stores.annotations.favoriteIds]).toEqual([])
  })

  test('a user recipe can be undone, with all that belonged to it', async () => {
    const initialTables = dumpDatabase(stores.services.testDatabase)
    await stores.recipes.deleteRecipe('stew')

    await stores.messages.message.onUndo()

    const { recipe, ingredient, step, favorite, note, rating, tag, cookedDate, photo } = initialTables
    expect(dumpDatabase(stores.services.testDatabase)).toMatchObject({
      recipe,
      ingredient,
      step,
      favorite,
      note,
      rating,
      tag,
      cookedDate,
      photo,
    })
    expect(stores.library.userSummaries).toMatchObject([{ id: 'stew' }])
    expect(getShoppingLines(stores)).toEqual(expect.arrayContaining(['onion 3', 'carrots 300 g']))
  })

  test('a dish that is cooking can be undone with its progress', async () => {
    const { record } = stores.sessions.getSession('stew')
    await stores.recipes.deleteRecipe('stew')

    await stores.messages.message.onUndo()

    expect(stores.sessions.getSession('stew').record).toEqual({ ...record, startedAt: expect.any(Number) })
  })

  test('succeeds only once for a double tap, so that the screen goes back once', async () => {
    expect(await Promise.all(['stew', 'stew'].map(stores.recipes.deleteRecipe))).toEqual([true, false])
  })

  test('a built-in recipe is refused', async () => {
    const initialDump = dumpDatabase(stores.services.testDatabase)

    expect(await stores.recipes.deleteRecipe('omelet')).toBe(false)
    expect(dumpDatabase(stores.services.testDatabase)).toEqual(initialDump)
  })
})

describe('a field that the form lacks', () => {
  const FIELDS = {
    description: { en: 'Thick.', tr: 'Thick.', de: 'Thick.' },
    attribution: 'The blue notebook',
    cuisine: 'ie',
    kinds: ['main_dish', 'stew'],
    holdMinutes: 60,
  }
  const TIMING = { handsOnMinutes: 5, unattendedMinutes: 30 }
  const RECIPE = { ...USER_STEW, ...FIELDS, steps: USER_STEW.steps.map(step => ({ ...step, timing: TIMING })) }

  test.each(['openExistingRecipe', 'openDuplicate'])('survives %s, a restart and saving', async methodName => {
    stores.editor[methodName](RECIPE)
    stores.editor.updateDraft({ title: 'Ragout' })
    const { editor, recipes } = await relaunchStores(stores)

    const recipe = await recipes.loadRecipe(await editor.saveDraft())

    expect(recipe).toMatchObject({ ...FIELDS, steps: Array(3).fill({ timing: TIMING }) })
  })

  test('is dropped from a step whose text changed, and the step keeps its id', async () => {
    stores.editor.openExistingRecipe(RECIPE)
    stores.editor.updateRow('stepRows', TIMED_STEP_ID, { text: 'Stew for 2 hours.' })

    const recipe = await stores.recipes.loadRecipe(await stores.editor.saveDraft())

    expect(recipe.steps[1]).toMatchObject({ id: TIMED_STEP_ID, timing: null })
  })
})
