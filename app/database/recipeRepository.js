import { analyzeRecipe, summarizeRecipe } from '../domain/recipe/derivedFields'
import { noteEntity } from './entities/annotations'
import { ENTITIES } from './entities/index'
import { deleteProperty, DRAFT_PROPERTY } from './propertyRepository'
import { ingredientTable, recipeTable, stepTable } from './tables'

const CHILD_TABLES = Object.entries({ ingredients: ingredientTable, steps: stepTable })

// Summaries stay in memory, so they omit what only an open recipe needs.
const DETAIL_FIELDS = ['goesWithIds', 'hasImportedDetails', 'holdMinutes', 'pan']

export function readSummaries(connection) {
  const fields = recipeTable.columns.map(({ field }) => field).filter(field => !DETAIL_FIELDS.includes(field))
  return recipeTable.selectFields(connection, fields)
}

/** Omits the `recipeIds` that do not exist. */
export async function readRecipes(connection, recipeIds) {
  const summaries = await recipeTable.selectByKeys(connection, recipeIds)
  const recipesById = new Map(
    summaries.map(({ foodIds, ingredientNames, ...fields }) => [fields.id, { ...fields, ingredients: [], steps: [] }]),
  )
  for (const [field, table] of CHILD_TABLES) {
    for (const { recipeId, order, ...child } of await table.selectByKeys(connection, recipeIds, '"order"')) {
      recipesById.get(recipeId)[field].push(child)
    }
  }
  return [...recipesById.values()]
}

/** A recipe that was stored in an earlier format gets its analysis here, which keeps migrations quick. */
export async function readRecipe(connection, recipeId) {
  const [recipe] = await readRecipes(connection, [recipeId])
  return recipe ? analyzeRecipe(recipe) : null
}

/** Resolves to the Set of recipe ids that any of the user's data needs. */
export async function readLinkedRecipeIds(connection, entities = ENTITIES) {
  const idLists = []
  for (const entity of entities) idLists.push(await entity.selectRecipeIds(connection))
  return new Set(idLists.flat().filter(Boolean))
}

async function writeRows(transaction, recipes) {
  const recipeIds = recipes.map(recipe => recipe.id)
  await recipeTable.upsertRecords(transaction, recipes.map(summarizeRecipe))
  for (const [field, table] of CHILD_TABLES) {
    const records = recipes.flatMap(recipe =>
      recipe[field].map((child, order) => ({ recipeId: recipe.id, order, ...child })),
    )
    await table.deleteByKeys(transaction, recipeIds)
    await table.insertRecords(transaction, records)
  }
}

/** The only writer of recipes. It adds or replaces `recipes`, and adapts the user's data that refers to them. */
export async function replaceRecipes(transaction, recipes) {
  const entities = ENTITIES.filter(entity => entity.recipeLink.replaceRecipe)
  const linkedIds = await readLinkedRecipeIds(transaction, entities)
  const previousRecipes = []
  for (const { id } of recipes) {
    if (linkedIds.has(id)) previousRecipes.push(await readRecipe(transaction, id))
  }

  await writeRows(transaction, recipes.map(analyzeRecipe))

  for (const previousRecipe of previousRecipes.filter(Boolean)) {
    const recipe = await readRecipe(transaction, previousRecipe.id)
    for (const entity of entities) {
      const relatedData = await entity.recipeLink.readRelatedData?.(transaction)
      const change = { ...transaction.context, ...relatedData, previousRecipe, recipe }
      await entity.updateRecords(transaction, records => entity.recipeLink.replaceRecipe(records, change))
    }
  }
}

/** Saves the recipe of the editor's draft, with the optional `noteText` of a new one, and discards the draft. */
export async function commitDraft(transaction, recipe, noteText) {
  await replaceRecipes(transaction, [recipe])
  const note = { recipeId: recipe.id, text: noteText, updatedAt: recipe.updatedAt }
  if (noteText) await noteEntity.mergeRecords(transaction, [note])
  await deleteProperty(transaction, DRAFT_PROPERTY)
}

/** Resolves to the deleted user data, as `mergeUserData` takes it, or to null unless `recipeId` is a user recipe. */
export async function deleteRecipe(transaction, recipeId) {
  const recipe = await readRecipe(transaction, recipeId)
  if (recipe === null || recipe.source === 'builtin') return null

  const deletedData = { recipe: [recipe] }
  for (const entity of ENTITIES.filter(({ recipeLink }) => recipeLink.removeRecipe)) {
    const removeRecipe = records => entity.recipeLink.removeRecipe(records, recipeId)
    deletedData[entity.name] = await entity.updateRecords(transaction, removeRecipe)
  }
  await recipeTable.deleteByKeys(transaction, [recipeId])
  return deletedData
}
