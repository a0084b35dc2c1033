import { relaunchStores } from '../support/launchStores'
import { buildParsedRecipe, buildRecipe, SOUP, USER_STEW } from '../support/recipeBuilders'
import { getMessageText, launchSampleStores } from '../support/sampleStores'
import { START_TIME_MS } from '../support/startTime'

let stores
let editor

beforeEach(async () => {
  stores = await launchSampleStores()
  editor = stores.editor
})

const saveAndReadRecipe = async () => stores.recipes.loadRecipe(await editor.saveDraft())

describe('a new recipe', () => {
  beforeEach(() => editor.openNewRecipe())

  test('is saved with its chapter, time, groups and steps', async () => {
    editor.updateDraft({ title: 'Eggs', chapter: 'baking-brunch', minutesText: '12' })
    editor.addGroup()
    editor.updateRow('ingredientRows', editor.draft.ingredientRows.at(-1).id, { name: 'Base' })
    editor.addIngredient()
    editor.updateRow('ingredientRows', editor.draft.ingredientRows.at(-1).id, { amountText: '2', name: 'eggs' })
    editor.addStep('Boil 7 min.')

    expect(await saveAndReadRecipe()).toMatchObject({
      source: 'manual',
      chapter: 'baking-brunch',
      totalMinutes: 12,
      ingredients: [{ amount: 2, unit: 'piece', foodId: 'egg', aisle: 'dairy', group: { en: 'Base' } }],
      steps: [{ durations: { en: [{ seconds: 420 }] } }],
    })
  })

  test.each([
    ['', 'Give the recipe a title.'],
    ['Eggs', 'Add at least one step.'],
  ])('with the title %j and no step is refused with %j', async (title, expected) => {
    editor.updateDraft({ title })

    expect([await editor.saveDraft(), getMessageText(stores)]).toEqual([null, expected])
  })

  test('shows no errors before the first Save', () => {
    expect(editor.errors).toEqual({})
  })

  test('is no unsaved work while it is untouched', () => {
    expect(editor.hasUnsavedWork).toBe(false)
  })

  test('keeps its draft across a restart', async () => {
    editor.updateDraft({ title: 'Eggs' })

    const relaunchedEditor = (await relaunchStores(stores)).editor

    expect([relaunchedEditor.draft, relaunchedEditor.hasUnsavedWork]).toEqual([editor.draft, true])
  })

  test.each([
    ['updateDraft', [{ title: 'Late' }]],
    ['updateRow', ['stepRows', 'row', { text: 'Late' }]],
    ['moveRow', ['stepRows', 'row', 1]],
    ['removeRow', ['stepRows', 'row']],
    ['addIngredient', []],
    ['addStep', []],
    ['restoreLine', ['stepRows', { text: 'Late' }]],
  ])('stays discarded after a late %s call', async (actionName, parameters) => {
    editor.discardDraft()

    editor[actionName](...parameters)

    expect((await relaunchStores(stores)).editor.draft).toBeNull()
  })
})

describe('an existing recipe', () => {
  const CAKE = buildRecipe('cake', {
    source: 'pasted',
    language: 'de',
    baseYield: 1000,
    ingredientLines: ['0,125 l Milch', '1.000 g Mehl, gesiebt', '⅓ TL Salz', '3–4 Eier', '1 Pck. Hefe', 'Zucker'],
    stepTexts: ['Milch und Mehl 1,5 Std. ruhen lassen.'],
  })

  beforeEach(async () => {
    await stores.recipes.saveRecipe(CAKE)
    editor.openExistingRecipe(CAKE)
  })

  test('saved without a change is unaltered', async () => {
    expect(await saveAndReadRecipe()).toEqual(CAKE)
  })

  test('has no unsaved work after an action that changes nothing', () => {
    editor.moveRow('stepRows', CAKE.steps[0].id, -1)
    editor.updateDraft({ chapter: CAKE.chapter })

    expect(editor.hasUnsavedWork).toBe(false)
  })

  test('saved with one change keeps every other value', async () => {
    editor.updateDraft({ chapter: 'desserts' })

    expect(await saveAndReadRecipe()).toEqual({ ...CAKE, chapter: 'desserts', updatedAt: START_TIME_MS })
  })

  test('links a renamed ingredient to its new food', async () => {
    editor.updateRow('ingredientRows', 'cake-1', { name: 'Honig' })

    expect((await saveAndReadRecipe()).ingredients[0]).toMatchObject({ foodId: 'honey', aisle: 'pantry' })
  })

  test('gets a removed row back at its index with Undo', () => {
    const { ingredientRows } = editor.draft
    editor.removeRow('ingredientRows', 'cake-2')

    stores.messages.message.onUndo()

    expect(editor.draft.ingredientRows).toEqual(ingredientRows)
  })

  test('does not pass a removed row to the next draft with Undo', () => {
    editor.removeRow('ingredientRows', 'cake-2')
    editor.openExistingRecipe(USER_STEW)

    stores.messages.message.onUndo()

    expect(editor.draft.ingredientRows).toHaveLength(2)
  })
})

test('duplicating a built-in recipe creates an editable copy and leaves the original', async () => {
  editor.openDuplicate(SOUP)

  expect(await saveAndReadRecipe()).toMatchObject({
    source: 'manual',
    title: { en: 'Onion Soup (my version)' },
    ingredients: SOUP.ingredients,
    steps: SOUP.steps.map(step => ({ ...step, id: expect.not.stringContaining('soup') })),
  })
  expect(stores.recipes.summariesById.get('soup').title.en).toBe('Onion Soup')
})

test.each([
  ['ingredientRows', { ingredients: [{ amount: 2, name: { en: 'eggs' } }] }],
  ['stepRows', { steps: [{}, { text: { en: '2 eggs' } }] }],
])('Import Review restores a removed line into %s', async (listName, expected) => {
  editor.openReview(buildParsedRecipe({ removedLines: [{ text: '2 eggs', position: null }] }), 'pasted')

  editor.restoreLine(listName, editor.draft.removedLines[0])

  expect(editor.draft.removedLines).toEqual([])
  expect(await saveAndReadRecipe()).toMatchObject(expected)
})
