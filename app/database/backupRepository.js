import { mergeShoppingItems } from '../domain/backup/mergeShoppingItems'
import { selectNewerRecords } from '../domain/backup/selectNewerRecords'
import { excludeRecords } from '../domain/records/recordLists'
import { readSummaries, readUserRecipes, writeRecipes } from './recipeRepository'
import { aislePreferenceTable, favoriteTable, noteTable, settingsTable, shoppingItemTable } from './tables'

const TIMESTAMPED_TABLES_BY_SECTION = {
  favorites: favoriteTable,
  notes: noteTable,
  aislePreferences: aislePreferenceTable,
  settings: settingsTable,
}

/** Returns everything that the user created, as an array of records per section. */
export async function readUserData(connection) {
  const userData = {
    recipes: await readUserRecipes(connection),
    shoppingItems: await shoppingItemTable.selectRecords(connection),
  }
  for (const [section, table] of Object.entries(TIMESTAMPED_TABLES_BY_SECTION)) {
    userData[section] = await table.selectRecords(connection)
  }
  return userData
}

async function mergeRecipes(connection, recipes) {
  const summaries = await readSummaries(connection)
  const builtinSummaries = summaries.filter(summary => summary.source === 'builtin')
  const newerRecipes = selectNewerRecords(excludeRecords(recipes, builtinSummaries), summaries, 'id')
  await writeRecipes(connection, newerRecipes)
  return newerRecipes.length
}

/** Writes the records that are missing from the database or newer than its own. Resolves to the recipe count. */
export async function mergeUserData(connection, { recipes, shoppingItems, ...sections }) {
  const storedItems = await shoppingItemTable.selectRecords(connection)
  await shoppingItemTable.writeChanges(connection, mergeShoppingItems(shoppingItems, storedItems), storedItems)
  for (const [section, table] of Object.entries(TIMESTAMPED_TABLES_BY_SECTION)) {
    const storedRecords = await table.selectRecords(connection)
    await table.upsertRecords(connection, selectNewerRecords(sections[section], storedRecords, table.keyColumn))
  }
  return mergeRecipes(connection, recipes)
}
