import { formatCatalogSeed } from '../../app/domain/catalog/catalogSeed'
import { blockStatement, dumpDatabase, failStatements } from '../support/databaseFaults'
import { findRecipes } from '../support/findRecipes'
import { advanceTime, launchStores, relaunchStores } from '../support/launchStores'
import { buildRecipe, OMELET, SOUP, USER_STEW } from '../support/recipeBuilders'
import { createSampleServices, launchSampleStores, pickPhoto } from '../support/sampleStores'
import { suppressWarnings } from '../support/suppressWarnings'

const copyRecipe = (recipe, length) => Array.from({ length }, (_, index) => ({ ...recipe, id: `recipe-${index}` }))

function updateCatalog(stores, recipes, collections = []) {
  stores.services.catalogHash = 'updated-hash'
  stores.services.readCatalogSeed.mockResolvedValue(formatCatalogSeed({ recipes, collections }))
  return relaunchStores(stores)
}

describe('database calls', () => {
  test('the first launch stores 1,800 recipes in at most 300 calls', async () => {
    const recipe = buildRecipe('large', { ingredientLines: Array(12).fill('1 egg'), stepTexts: Array(6).fill('Mix.') })

    const { recipes, services } = await launchSampleStores({ recipes: copyRecipe(recipe, 1800) })

    expect(recipes.summariesById.size).toBe(1800)
    expect(services.testDatabase.statements.length).toBeLessThanOrEqual(300)
  })

  test('a later launch makes at most 25 calls and does not read the seed', async () => {
    const stores = await launchSampleStores({ recipes: copyRecipe(SOUP, 250) })
    const { testDatabase, readCatalogSeed } = stores.services
    testDatabase.statements.length = 0
    readCatalogSeed.mockClear()

    await relaunchStores(stores)

    expect(testDatabase.statements.length).toBeLessThanOrEqual(25)
    expect(readCatalogSeed).not.toHaveBeenCalled()
  })
})

describe('seeding', () => {
  beforeEach(suppressWarnings)

  test("runs after launch, with the user's writes between its batches", async () => {
    const services = createSampleServices({ recipes: copyRecipe(SOUP, 400) })
    const releaseStatement = blockStatement(services.testDatabase, /INSERT INTO recipe/)
    const { catalog, shopping } = await launchStores(services)

    const progressAtSave = shopping.addTypedItem('milk').then(() => catalog.seedProgress)
    releaseStatement()
    await advanceTime()

    expect([await progressAtSave, catalog.seedProgress]).toEqual([0.25, null])
  })

  test.each([1, 2, 3])('interrupted at transaction %i of 3 completes at the next launch', async transactionNumber => {
    const recipes = copyRecipe(SOUP, 101)
    const expectedDump = dumpDatabase((await launchSampleStores({ recipes })).services.testDatabase)
    const services = createSampleServices({ recipes })
    let transactionCount = 0
    const isLateStatement = sql => /INSERT INTO step|DELETE FROM chefCollection/.test(sql)
    failStatements(services.testDatabase, sql => isLateStatement(sql) && ++transactionCount === transactionNumber)
    const stores = await launchStores(services)
    expect(stores.catalog.hasSeedFailed).toBe(true)

    await relaunchStores(stores)

    expect(dumpDatabase(services.testDatabase)).toEqual(expectedDump)
  })

  test("that fails leaves the user's recipes visible", async () => {
    const readCatalogSeed = jest.fn().mockRejectedValue(new Error('Asset not found'))
    const stores = await launchSampleStores({ readCatalogSeed })
    await stores.recipes.saveRecipe(USER_STEW)

    const { catalog, library } = await relaunchStores(stores)

    expect(catalog.hasSeedFailed).toBe(true)
    expect(findRecipes(library, {})).toMatchObject([{ id: 'stew' }])
  })

  test.each([
    [/INSERT INTO recipe/, 1],
    [/^SELECT .* FROM recipe /, 2],
    [/^SELECT .* FROM chefCollection/, 2],
  ])('that fails at %s (occurrence %i) is completed by Try again', async (pattern, occurrence) => {
    const services = createSampleServices()
    let matchCount = 0
    failStatements(services.testDatabase, sql => pattern.test(sql) && ++matchCount === occurrence)
    const { catalog, recipes } = await launchStores(services)
    expect(catalog.hasSeedFailed).toBe(true)

    await catalog.seedCatalog()

    expect([catalog.hasSeedFailed, recipes.summariesById.size]).toEqual([false, 2])
  })
})

describe('a catalog update', () => {
  const REFERENCES = [
    ['a favorite', ({ annotations }) => annotations.toggleFavorite('soup')],
    ['a note', ({ annotations }) => annotations.saveNote('soup', 'Good')],
    ['a rating', ({ annotations }) => annotations.setRating('soup', 5)],
    ['a tag', ({ tags }) => tags.addTag('soup', 'Winter')],
    ['a photo', stores => pickPhoto(stores, 'soup', 'file:///soup.jpg')],
    ['a cooked date', ({ history }) => history.setCooked('soup', true)],
    ['a cooking session', ({ sessions }) => sessions.getSession('soup').startCooking()],
    ['shopping items', ({ shopping }) => shopping.addRecipe(SOUP, 1)],
  ]
  const SHORTER_SOUP = { ...SOUP, totalMinutes: 15, steps: SOUP.steps.slice(0, 1) }
  let stores

  beforeEach(async () => (stores = await launchSampleStores()))

  test('replaces recipes and collections', async () => {
    const collection = { id: 'hearth', name: SOUP.title, description: SOUP.title, emblem: 'pot', recipeIds: ['soup'] }

    const { recipes, catalog } = await updateCatalog(stores, [SHORTER_SOUP], [collection])

    expect([...recipes.summariesById.values()]).toMatchObject([{ id: 'soup', totalMinutes: 15 }])
    expect(catalog.collections).toEqual([collection])
  })

  test('keeps favorites, notes, sessions and shopping items', async () => {
    for (const [, addReference] of REFERENCES) await addReference(stores)
    stores.sessions.getSession('soup').moveStep(SOUP, 0)
    await advanceTime()
    const { favorite, note, cookSession, shoppingItem } = dumpDatabase(stores.services.testDatabase)

    await updateCatalog(stores, [SHORTER_SOUP])

    expect(dumpDatabase(stores.services.testDatabase)).toMatchObject({ favorite, note, cookSession, shoppingItem })
  })

  test('keeps user recipes', async () => {
    await stores.recipes.saveRecipe(USER_STEW)

    expect(await (await updateCatalog(stores, [])).recipes.loadRecipe('stew')).toEqual(USER_STEW)
  })

  test.each(REFERENCES)('retains a withdrawn recipe that has %s', async (_, addReference) => {
    await addReference(stores)

    expect((await updateCatalog(stores, [OMELET])).recipes.summariesById.has('soup')).toBe(true)
  })

  test('deletes a withdrawn recipe whose note was cleared', async () => {
    await stores.annotations.saveNote('soup', 'Good')
    await stores.annotations.saveNote('soup', '')

    expect((await updateCatalog(stores, [OMELET])).recipes.summariesById.has('soup')).toBe(false)
  })

  // A number is the index of a previous step, and a letter is a new step.
  test.each([
    [1, ['a', 0, 1, 2], 2],
    [0, ['a', 0, 1, 2], 1],
    [1, ['a', 0, 'b', 'c', 2], 2],
    [1, [2], 0],
    [2, [0, 1], 1],
    [1, ['a', 'b', 'c'], 1],
  ])('while cooking at index %i, to the steps %j, shows index %i', async (stepIndex, stepKeys, expectedIndex) => {
    const recipe = { ...SOUP, steps: stepKeys.map(key => SOUP.steps[key] ?? { ...SOUP.steps[0], id: key }) }
    stores.sessions.getSession('soup').startCooking()
    if (stepIndex > 0) stores.sessions.getSession('soup').moveStep(SOUP, stepIndex)

    const { sessions } = await updateCatalog(stores, [recipe])

    expect(sessions.getSession('soup').getStepIndex(recipe)).toBe(expectedIndex)
  })
})
