import { readProperty, writeProperty } from './propertyRepository'
import { chefCollectionTable } from './tables'

const CATALOG_HASH_PROPERTY = 'catalogHash'

// A recipe that leaves the catalog is retained while any of the user's data refers to it.
const DELETE_OBSOLETE_RECIPES = `
  DELETE FROM recipe
  WHERE source = 'builtin' AND id NOT IN (
    SELECT value FROM json_each(?)
    UNION SELECT recipeId FROM favorite WHERE isFavorite
    UNION SELECT recipeId FROM note WHERE text != ''
    UNION SELECT recipeId FROM cookSession WHERE startedAt IS NOT NULL
    UNION SELECT value ->> 'recipeId' FROM shoppingItem, json_each(contributions) WHERE value ->> 'recipeId' IS NOT NULL
  )`

export function readCatalogHash(connection) {
  return readProperty(connection, CATALOG_HASH_PROPERTY)
}

export function readCollections(connection) {
  return chefCollectionTable.selectRecords(connection)
}

/** Runs after the last recipe of the seed is written. Until it stores `catalogHash`, each launch loads the seed again. */
export async function completeCatalog(connection, { collections, recipeIds }, catalogHash) {
  await connection.runAsync(DELETE_OBSOLETE_RECIPES, [JSON.stringify(recipeIds)])
  await connection.runAsync('DELETE FROM chefCollection', [])
  await chefCollectionTable.insertRecords(connection, collections)
  await writeProperty(connection, CATALOG_HASH_PROPERTY, catalogHash)
}
