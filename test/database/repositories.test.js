import { connectDatabase } from '../../app/database/connectDatabase'
import { readRecipe, readUserRecipes, writeRecipes } from '../../app/database/recipeRepository'
import { noteTable } from '../../app/database/tables'
import { createTestDatabase } from '../support/createTestDatabase'
import { SOUP, USER_STEW } from '../support/recipeBuilders'

const buildNote = (recipeId, text = 'Note') => ({ recipeId, text, updatedAt: 1 })
let connection

beforeEach(async () => {
  connection = createTestDatabase().connection
  await connectDatabase(() => connection)
})

test('a recipe reads back as it was written', async () => {
  await writeRecipes(connection, [SOUP, USER_STEW])

  expect(await readRecipe(connection, 'soup')).toEqual(SOUP)
})

test('a missing recipe reads as null', async () => {
  expect(await readRecipe(connection, 'missing')).toBeNull()
})

test('readUserRecipes omits built-in recipes', async () => {
  await writeRecipes(connection, [SOUP, USER_STEW])

  expect(await readUserRecipes(connection)).toEqual([USER_STEW])
})

test('rewriting a recipe replaces its ingredients and steps', async () => {
  const shorterRecipe = { ...USER_STEW, ingredients: [], steps: USER_STEW.steps.slice(2) }
  await writeRecipes(connection, [USER_STEW])

  await writeRecipes(connection, [shorterRecipe])

  expect(await readRecipe(connection, 'stew')).toEqual(shorterRecipe)
})

test.each(['chef\'s "best"; -- 100% ?', 'İıßü 🍲\r\n', '007'])('the text %j is stored unchanged', async text => {
  await noteTable.upsertRecords(connection, [buildNote(text, text)])

  expect(await noteTable.selectRecords(connection)).toEqual([buildNote(text, text)])
})

test('an insert can exceed the variable limit of one statement', async () => {
  const notes = Array.from({ length: 11_000 }, (_, index) => buildNote(`recipe-${index}`))

  await noteTable.insertRecords(connection, notes)

  expect(await noteTable.selectRecords(connection)).toHaveLength(11_000)
})

test('writeChanges binds only the removed and changed records', async () => {
  const savedNotes = ['unchanged', 'changed', 'removed'].map(recipeId => buildNote(recipeId))
  const runStatement = jest.spyOn(connection, 'runAsync')

  await noteTable.writeChanges(connection, [savedNotes[0], buildNote('changed', 'New')], savedNotes)

  expect(runStatement.mock.calls.map(([, parameters]) => parameters)).toEqual([['["removed"]'], ['changed', 'New', 1]])
})
