import { readProperty, writeProperty } from './propertyRepository'
import { readLinkedRecipeIds } from './recipeRepository'
import { recoverRetiredNotes } from './retiredDishRepository'
import { chefCollectionTable } from './tables'

const CATALOG_HASH_PROPERTY = 'catalogHash'

const DELETE_OBSOLETE_RECIPES =
  "DELETE FROM recipe WHERE source = 'builtin' AND id NOT IN (SELECT value FROM json_each(?))"

export function readCatalogHash(connection) {
  return readProperty(connection, CATALOG_HASH_PROPERTY)
}

export function readCollections(connection) {
  return chefCollectionTable.selectRecords(connection)
}

/** Runs after the last recipe of the seed is written. Until it stores `catalogHash`, each launch loads the seed again. */
export async function completeCatalog(connection, { collections, recipeIds }, catalogHash) {
  // A recipe that leaves the catalog is retained while any of the user's data needs it.
  const retainedIds = [...recipeIds, ...(await readLinkedRecipeIds(connection))]
  await connection.runAsync(DELETE_OBSOLETE_RECIPES, [JSON.stringify(retainedIds)])
  // For a backup that was restored while the catalog was loading.
  await recoverRetiredNotes(connection)
  await connection.runAsync('DELETE FROM chefCollection', [])
  await chefCollectionTable.insertRecords(connection, collections)
  await writeProperty(connection, CATALOG_HASH_PROPERTY, catalogHash)
}
