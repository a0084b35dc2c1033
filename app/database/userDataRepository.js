// "User data" is an object with an array of records per entity name, and of whole recipes under `recipe`.
import { recipeSchema } from '../domain/recipe/recipeSchema'
import { indexRecords, splitIntoBatches } from '../domain/records/recordLists'
import { isNewerRecipe } from '../domain/records/versioning'
import { ENTITIES } from './entities/index'
import { readLinkedRecipeIds, replaceRecipes } from './recipeRepository'
import { recipeTable } from './tables'

const MERGE_BATCH_SIZE = 100
const RECORDS_PER_PART = 500
const BACKUP_ENTITIES = ENTITIES.filter(entity => entity.isBackedUp)
const SELECT_BACKUP_RECIPE_IDS = `
  SELECT id FROM recipe WHERE source != 'builtin' OR id IN (SELECT value FROM json_each(?)) ORDER BY rowid`

/**
 * Resolves to the `userData` without recipes, and the `recipeIds` to back up with it. Those include the built-in
 * recipes that it needs, because the catalog of the restoring app may no longer have them.
 */
export async function readBackupContents(connection) {
  const userData = {}
  for (const entity of BACKUP_ENTITIES) userData[entity.name] = await entity.selectRecords(connection)
  const linkedIds = await readLinkedRecipeIds(connection, BACKUP_ENTITIES)
  const rows = await connection.getAllAsync(SELECT_BACKUP_RECIPE_IDS, [JSON.stringify([...linkedIds])])
  return { userData, recipeIds: rows.map(row => row.id) }
}

/** Splits `userData` without recipes into parts that can be merged one after another. */
export function splitUserData(userData) {
  return BACKUP_ENTITIES.flatMap(({ name, mergeLists }) =>
    splitIntoBatches(userData[name], mergeLists ? Infinity : RECORDS_PER_PART).map(records => ({ [name]: records })),
  )
}

/** Returns the valid records of `uncheckedData` as `userData`, and the others as `invalidRecords`. */
export function validateUserData(uncheckedData) {
  const userData = {}
  const invalidRecords = []
  for (const { name, schema, resetFields } of [{ name: 'recipe', schema: recipeSchema }, ...BACKUP_ENTITIES]) {
    userData[name] = []
    for (const record of uncheckedData[name] ?? []) {
      const { success, data } = schema.safeParse(record)
      if (success) userData[name].push({ ...data, ...resetFields })
      else invalidRecords.push(record)
    }
  }
  return { userData, invalidRecords }
}

async function mergeRecipes(transaction, recipes) {
  const recipesById = indexRecords(recipes)
  const summariesById = indexRecords(await recipeTable.selectByKeys(transaction, [...recipesById.keys()]))
  const newerRecipes = [...recipesById.values()].filter(recipe => isNewerRecipe(recipe, summariesById.get(recipe.id)))
  if (newerRecipes.length > 0) await replaceRecipes(transaction, newerRecipes)
  return newerRecipes.filter(recipe => recipe.source !== 'builtin').length
}

/** Merges restored, imported or undeleted `userData`, and resolves to the number of user recipes that it wrote. */
export async function mergeUserData(transaction, userData) {
  let recipeCount = 0
  for (const recipes of splitIntoBatches(userData.recipe ?? [], MERGE_BATCH_SIZE)) {
    recipeCount += await mergeRecipes(transaction, recipes)
  }
  for (const entity of ENTITIES) {
    if (userData[entity.name]?.length > 0) await entity.mergeRecords(transaction, userData[entity.name])
  }
  return recipeCount
}
