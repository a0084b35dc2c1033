import { connectDatabase } from '../../app/database/connectDatabase'
import { noteEntity } from '../../app/database/entities/annotations'
import { readRecipe, replaceRecipes } from '../../app/database/recipeRepository'
import { createTestDatabase } from '../support/createTestDatabase'
import { SOUP, USER_STEW } from '../support/recipeBuilders'
import { CATALOG_RECIPES } from '../support/testCatalog'

const buildNote = (recipeId, text = 'Note') => ({ recipeId, text, updatedAt: 1 })
let connection

beforeEach(async () => {
  connection = createTestDatabase().connection
  await connectDatabase(() => connection)
})

test('a recipe reads back as it was written', async () => {
  await replaceRecipes(connection, [SOUP, USER_STEW])

  expect(await readRecipe(connection, 'soup')).toEqual(SOUP)
})

test('a missing recipe reads as null', async () => {
  expect(await readRecipe(connection, 'missing')).toBeNull()
})

test('every field of every built-in recipe is stored', async () => {
  const recipes = CATALOG_RECIPES.map(recipe => ({ ...recipe, createdAt: 1, updatedAt: 1 }))

  await replaceRecipes(connection, recipes)

  for (const recipe of recipes) expect(await readRecipe(connection, recipe.id)).toMatchObject(recipe)
})

test('rewriting a recipe replaces its ingredients and steps', async () => {
  const shorterRecipe = { ...USER_STEW, ingredients: [], steps: USER_STEW.steps.slice(2) }
  await replaceRecipes(connection, [USER_STEW])

  await replaceRecipes(connection, [shorterRecipe])

  expect(await readRecipe(connection, 'stew')).toEqual(shorterRecipe)
})

test.each(['chef\'s "best"; -- 100% ?', 'İıßü 🍲\r\n', '007'])('the text %j is stored unchanged', async text => {
  await noteEntity.upsertRecords(connection, [buildNote(text, text)])

  expect(await noteEntity.selectRecords(connection)).toEqual([buildNote(text, text)])
})

test('an insert can exceed the variable limit of one statement', async () => {
  const notes = Array.from({ length: 11_000 }, (_, index) => buildNote(`recipe-${index}`))

  await noteEntity.insertRecords(connection, notes)

  expect(await noteEntity.selectRecords(connection)).toHaveLength(11_000)
})

test('writeChanges binds only the removed and changed records', async () => {
  const savedNotes = ['unchanged', 'changed', 'removed'].map(recipeId => buildNote(recipeId))
  const runStatement = jest.spyOn(connection, 'runAsync')

  await noteEntity.writeChanges(connection, [savedNotes[0], buildNote('changed', 'New')], savedNotes)

  expect(runStatement.mock.calls.map(([, parameters]) => parameters)).toEqual([['["removed"]'], ['changed', 1, 'New']])
})
