import { aislePreferenceTable, shoppingItemTable } from './tables'

export async function readShoppingList(connection) {
  return {
    items: await shoppingItemTable.selectRecords(connection),
    aislePreferences: await aislePreferenceTable.selectRecords(connection),
  }
}

export async function writeShoppingList(connection, list, savedList) {
  await shoppingItemTable.writeChanges(connection, list.items, savedList.items)
  await aislePreferenceTable.writeChanges(connection, list.aislePreferences, savedList.aislePreferences)
}
