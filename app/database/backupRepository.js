import { selectNewerRecords } from '../domain/backup/selectNewerRecords'
import { readSummaries, readUserRecipes, writeRecipes } from './recipeRepository'
import { aislePreferenceTable, favoriteTable, noteTable, settingsTable, shoppingItemTable } from './tables'

const TABLES_BY_SECTION = {
  favorites: favoriteTable,
  notes: noteTable,
  shoppingItems: shoppingItemTable,
  aislePreferences: aislePreferenceTable,
  settings: settingsTable,
}

/** Returns everything that the user created, as an array of records per section. */
export async function readUserData(connection) {
  const userData = { recipes: await readUserRecipes(connection) }
  for (const [section, table] of Object.entries(TABLES_BY_SECTION)) {
    userData[section] = await table.selectRecords(connection)
  }
  return userData
}

/** Writes the records that are missing from the database or newer than its own. Returns the number of recipes written. */
export async function mergeUserData(connection, { recipes, ...sections }) {
  const newerRecipes = selectNewerRecords(recipes, await readSummaries(connection), 'id')
  await writeRecipes(connection, newerRecipes)
  for (const [section, table] of Object.entries(TABLES_BY_SECTION)) {
    const storedRecords = await table.selectRecords(connection)
    await table.upsertRecords(connection, selectNewerRecords(sections[section], storedRecords, table.keyColumn))
  }
  return newerRecipes.length
}
