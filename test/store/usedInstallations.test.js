import { readdirSync, readFileSync } from 'node:fs'

import { dumpDatabase } from '../support/databaseFaults'
import { openFixtureDatabase } from '../support/fixtureFiles'
import { readCatalogRecipes } from '../support/readSeed'
import { launchSampleStores, restoreBackup, saveBackup } from '../support/sampleStores'

// Each release wrote these fixtures after the same imports, edits, shopping and cooking.
const FIXTURE_NAMES = readdirSync('test/fixtures').filter(name => name.startsWith('used-'))
const RECIPE_IDS = ['parmesan-risotto', 'red-lentil-soup', 'roast-chicken', 'su-boregi', 'sigara-boregi']

const insertFirstStep = recipe => ({ ...recipe, steps: [{ ...recipe.steps[0], id: 'inserted' }, ...recipe.steps] })
const UPDATED_RECIPES = readCatalogRecipes(RECIPE_IDS).map(insertFirstStep)

async function launchFromFixture(fixtureName) {
  if (fixtureName.endsWith('.db')) {
    const stores = await launchSampleStores({
      recipes: UPDATED_RECIPES,
      testDatabase: openFixtureDatabase(fixtureName),
    })
    // On a phone, the photo files are beside the database.
    for (const fileName of stores.photos.fileNamesByRecipeId.values())
      await stores.services.photoFiles.writeBytes(fileName, new Uint8Array(1))
    return stores
  }
  const stores = await launchSampleStores({ recipes: UPDATED_RECIPES })
  await restoreBackup(stores, readFileSync(`test/fixtures/${fixtureName}`))
  return stores
}

function loadByTitle({ recipes, library }, title) {
  return recipes.loadRecipe(library.userSummaries.find(summary => summary.title.en === title).id)
}

describe.each(FIXTURE_NAMES)('%s', fixtureName => {
  const isDatabase = fixtureName.endsWith('.db')
  const version = Number(fixtureName.match(/v(\d+)/)[1])
  const hasRetiredRecipe = isDatabase || version >= 2
  // Without the retired recipe, its note moves to an added user recipe.
  const retiredNoteId = hasRetiredRecipe ? 'retired-biscuits' : 'retired:retired-biscuits'
  const recipeCount = hasRetiredRecipe ? 14 : 15
  let stores

  beforeEach(async () => (stores = await launchFromFixture(fixtureName)))

  test('has its imported, edited, pasted and duplicated recipes', () => {
    const titles = stores.library.userSummaries.map(summary => summary.title.en)

    expect(titles).toHaveLength(recipeCount)
    expect(titles).toEqual(
      expect.arrayContaining(['Limonlu Kek', 'Sunday Leek Soup', 'Apfelkuchen', 'Our Lentil Soup']),
    )
  })

  test('has the groups, ranges and times of a recipe', async () => {
    expect(await loadByTitle(stores, 'Apfelkuchen')).toMatchObject({
      ingredients: [{ amount: 250, unit: 'g' }, {}, { amount: 3, maxAmount: 4, group: { de: 'Für den Belag' } }],
      steps: [{ durations: { de: [{ seconds: 1800 }] } }, { durations: { de: [{ seconds: 2700 }] } }],
    })
  })

  test('has its favorites, without the removed one', () => {
    expect(stores.annotations.favoriteIds).toEqual(new Set(['roast-chicken', 'paprika:kek', 'mela:soup-1']))
  })

  test('has its edited, imported and cleared notes', () => {
    const notes = ['mela:soup-1', 'mela:soup-2', 'mela:soup-3'].map(stores.annotations.getNote)

    expect(notes).toEqual(['Add a potato', 'Imported note 2', ''])
  })

  test('marks only the untouched notes of an import as unedited', () => {
    const editedNotes = dumpDatabase(stores.services.testDatabase).note.filter(note => note.updatedAt > 0)

    expect(editedNotes.map(note => note.recipeId)).toEqual(['mela:soup-1', 'mela:soup-3', retiredNoteId])
  })

  test('has the recipes and the checked line of its shopping list', () => {
    expect(stores.shopping.recipeIds).toHaveLength(3)
    expect(stores.shopping.items.filter(item => item.checked)).toMatchObject([{ foodId: 'apple' }])
  })

  test('has its settings', () => {
    expect(stores.settings.values).toMatchObject({ haptics: false, voiceLanguage: 'tr' })
  })

  test('gives a backup that restores whole', async () => {
    const { result } = await restoreBackup(await launchSampleStores(), await saveBackup(stores))

    expect(result).toMatchObject({ recipeCount, invalidTitles: [], otherInvalidCount: 0 })
  })

  if (isDatabase) {
    test('is at the same step of a recipe that has gained one', async () => {
      const recipe = await stores.recipes.loadRecipe('parmesan-risotto')

      const stepIndex = stores.sessions.getSession(recipe.id).getStepIndex(recipe)

      expect(recipe.steps[stepIndex].text.en).toContain('simmer 18 min')
    })

    test('has its running timer', () => {
      expect(stores.timers.runningTimers).toMatchObject([{ stepId: 'parmesan-risotto:step-4' }])
    })

    test('has a draft that saves with its step ids', async () => {
      const stepIds = (await stores.recipes.loadRecipe('paprika:kek')).steps.map(({ id }) => ({ id }))

      await stores.editor.saveDraft()

      expect(await loadByTitle(stores, 'Portakallı Kek')).toMatchObject({ id: 'paprika:kek', steps: stepIds })
    })
  }

  if (hasRetiredRecipe) {
    test('has its remembered scales and units', () => {
      const { getSession } = stores.sessions

      expect([getSession('red-lentil-soup').ratio, getSession('roast-chicken').unitSystem]).toEqual([2, 'imperial'])
    })

    test('has a retired built-in recipe with its note', async () => {
      expect(await stores.recipes.loadRecipe('retired-biscuits')).toMatchObject({ source: 'builtin' })
      expect(stores.annotations.getNote('retired-biscuits')).toBe('Half the sugar 🍪')
    })
  }

  if (version >= 2) {
    test('has its tags, ratings, cooked dates and photos', () => {
      const { tags, annotations, history, photos } = stores

      expect(tags.getTagNames('roast-chicken')).toEqual(['Sunday'])
      expect(annotations.getRating('roast-chicken')).toBe(4)
      expect(history.getCookedDates('roast-chicken')).toEqual(['2026-12-27'])
      expect(photos.getPhotoUri('roast-chicken')).toMatch(/\.jpg$/)
    })
  }
})
