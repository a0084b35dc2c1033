import { isEquivalentName } from '../../domain/food/identifyFood'
import { getContributingRecipeIds } from '../../domain/shopping/contributions'
import { addNameKey, getEntryKey } from '../../domain/shopping/shoppingEntries'

const EXTEND_SHOPPING_TABLES = `
  ALTER TABLE shoppingItem ADD COLUMN packageSize TEXT;
  ALTER TABLE shoppingItem ADD COLUMN isNeeded INTEGER NOT NULL DEFAULT 0;
  CREATE TABLE shoppingSource (id TEXT PRIMARY KEY, recipeId TEXT NOT NULL, ratio REAL);
  CREATE TABLE staplePreference (nameKey TEXT PRIMARY KEY, isStaple INTEGER NOT NULL, updatedAt INTEGER NOT NULL);`

// Version 1 gave a variety the key of its food, and had no food for many names.
function migrateItem(item, { foodIndex }) {
  const foodId = item.foodId ?? foodIndex.findFoodByExactName(item.name)?.id ?? null
  const { nameKey } = addNameKey({ ...item, foodId }, foodIndex)
  let typedCount = 0
  const contributions = item.contributions.map(contribution => ({
    ...contribution,
    // The database and a backup of it must give a typed amount the same id, or a restore would add it again.
    sourceId: contribution.recipeId ?? `${item.id}:${typedCount++}`,
    entryKey: getEntryKey({ ...item, nameKey }),
    unit: item.unit,
    unitLabel: item.unitLabel,
  }))
  return { ...item, foodId, nameKey, contributions, packageSize: null, isNeeded: false }
}

function migrateNameKey(nameKey, { foodIndex }) {
  const name = nameKey.replace(/^text:/, '')
  const food = name !== nameKey && foodIndex.findFoodByExactName(name)
  return food && isEquivalentName(name, food) ? `food:${food.id}` : nameKey
}

export async function migrateShoppingTables(transaction) {
  const { context } = transaction
  await transaction.execAsync(EXTEND_SHOPPING_TABLES)

  const rows = await transaction.getAllAsync('SELECT * FROM shoppingItem', [])
  const items = rows.map(row => migrateItem({ ...row, contributions: JSON.parse(row.contributions) }, context))
  for (const { id, foodId, nameKey, contributions } of items) {
    const parameters = [foodId, nameKey, JSON.stringify(contributions), id]
    await transaction.runAsync(
      'UPDATE shoppingItem SET foodId = ?, nameKey = ?, contributions = ? WHERE id = ?',
      parameters,
    )
  }
  for (const recipeId of getContributingRecipeIds(items)) {
    await transaction.runAsync('INSERT INTO shoppingSource VALUES (?, ?, NULL)', [recipeId, recipeId])
  }
  const preferences = await transaction.getAllAsync('SELECT nameKey FROM aislePreference ORDER BY updatedAt', [])
  for (const { nameKey } of preferences) {
    const parameters = [migrateNameKey(nameKey, context), nameKey]
    await transaction.runAsync('UPDATE OR REPLACE aislePreference SET nameKey = ? WHERE nameKey = ?', parameters)
  }
}

export function migrateShoppingRecords({ shoppingItems, aislePreferences }, context) {
  const recipeIds = getContributingRecipeIds(shoppingItems)
  return {
    shoppingItem: shoppingItems.map(item => migrateItem(item, context)),
    shoppingSource: recipeIds.map(recipeId => ({ id: recipeId, recipeId, ratio: null })),
    aislePreference: aislePreferences.map(record => ({
      ...record,
      nameKey: migrateNameKey(record.nameKey, context),
    })),
  }
}
