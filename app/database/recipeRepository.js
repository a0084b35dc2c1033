import { createStringInterner } from '../domain/records/createStringInterner'
import { relinkSession } from '../domain/editor/relinkToRecipe'
import { summarizeRecipe } from '../domain/recipe/summarizeRecipe'
import { removeRecipeContributions } from '../domain/shopping/contributions'
import {
  cookSessionTable,
  favoriteTable,
  ingredientTable,
  noteTable,
  recipeTable,
  shoppingItemTable,
  stepTable,
} from './tables'

const CHILD_TABLES = Object.entries({ ingredients: ingredientTable, steps: stepTable })

async function readRecipesWhere(connection, condition, parameters) {
  const summaries = await recipeTable.selectRecords(connection, `WHERE ${condition} ORDER BY rowid`, parameters)
  const recipesById = new Map(
    summaries.map(({ foodIds, ingredientNames, ...fields }) => [fields.id, { ...fields, ingredients: [], steps: [] }]),
  )

  const childClause = `WHERE recipeId IN (SELECT id FROM recipe WHERE ${condition}) ORDER BY recipeId, "order"`
  for (const [field, table] of CHILD_TABLES) {
    for (const { recipeId, order, ...child } of await table.selectRecords(connection, childClause, parameters)) {
      recipesById.get(recipeId)[field].push(child)
    }
  }
  return [...recipesById.values()]
}

export async function readSummaries(connection) {
  const summaries = await recipeTable.selectRecords(connection)
  // Summaries stay in memory, and each row arrives with its own copies of the same few hundred food ids.
  const internString = createStringInterner()
  for (const summary of summaries) summary.foodIds = summary.foodIds.map(internString)
  return summaries
}

export async function readRecipe(connection, recipeId) {
  const [recipe] = await readRecipesWhere(connection, 'id = ?', [recipeId])
  return recipe ?? null
}

export function readUserRecipes(connection) {
  return readRecipesWhere(connection, 'source != ?', ['builtin'])
}

export async function writeRecipes(connection, recipes) {
  const recipeIds = recipes.map(recipe => recipe.id)
  await recipeTable.upsertRecords(connection, recipes.map(summarizeRecipe))
  for (const [field, table] of CHILD_TABLES) {
    const records = recipes.flatMap(recipe =>
      recipe[field].map((child, order) => ({ recipeId: recipe.id, order, ...child })),
    )
    await table.deleteByKeys(connection, recipeIds)
    await table.insertRecords(connection, records)
  }
}

/** Writes `recipe` and adapts its cook session. Resolves to the version that it replaced, or null. */
export async function saveRecipe(connection, recipe) {
  const previousRecipe = await readRecipe(connection, recipe.id)
  const sessions = await cookSessionTable.selectRecords(connection, 'WHERE recipeId = ?', [recipe.id])
  const relinkedSessions = sessions.map(session => relinkSession(session, previousRecipe, recipe))
  await writeRecipes(connection, [recipe])
  await cookSessionTable.upsertRecords(connection, relinkedSessions)
  return previousRecipe
}

/** Resolves to false, without a change, unless `recipeId` is a stored user recipe. */
export async function deleteRecipe(connection, recipeId) {
  const [summary] = await recipeTable.selectRecords(connection, 'WHERE id = ?', [recipeId])
  if (!summary || summary.source === 'builtin') return false

  const shoppingItems = await shoppingItemTable.selectRecords(connection)
  await shoppingItemTable.writeChanges(connection, removeRecipeContributions(shoppingItems, recipeId), shoppingItems)
  for (const table of [recipeTable, favoriteTable, noteTable]) await table.deleteByKeys(connection, [recipeId])
  return true
}
