import { upsertRecord } from '../records/recordLists'
import { upsertVersions } from '../records/versioning'
import { pickQuantity } from './contributions'
import { parseTypedItems } from './parseTypedItems'
import { createTypedEntry } from './shoppingEntries'
import { addEntry, createContribution, moveToAisle } from './shoppingItems'

/** Returns `list` with each item of the typed `text` added. */
export function addTypedItems(list, text, { language, foodIndex, createId }) {
  let { items } = list
  for (const fields of parseTypedItems(text, { language, foodIndex })) {
    const entry = createTypedEntry(fields, { language, foodIndex })
    const contribution = createContribution(entry, { id: createId(), recipeId: null })
    items = addEntry(items, entry, { contribution, aislePreferences: list.aislePreferences, createId })
  }
  return { ...list, items }
}

function renameItem(item, name, options) {
  const { nameKey, foodId } = createTypedEntry({ ...pickQuantity(item), name }, options)
  return { ...item, name, nameKey, foodId, isTyped: true }
}

function replaceQuantity(item, quantity) {
  return {
    ...item,
    ...pickQuantity(quantity),
    packageSize: quantity.unitLabel === item.unitLabel ? item.packageSize : null,
  }
}

/** Returns `list` with the given changes to `item`. The `aisle` and `isStaple` are remembered for its name. */
export function editItem(list, item, { name, quantity, aisle, isStaple = null }, { nowMs, ...options }) {
  let { aislePreferences, staplePreferences } = list
  let editedItem = quantity ? replaceQuantity(item, quantity) : item
  if (name) editedItem = renameItem(editedItem, name, options)

  const { nameKey } = editedItem
  let items = upsertRecord(list.items, editedItem)
  if (aisle) {
    items = moveToAisle(items, nameKey, aisle)
    aislePreferences = upsertVersions(aislePreferences, [{ nameKey, aisle }], { keyField: 'nameKey', nowMs })
  }
  if (isStaple !== null) {
    items = items.map(other => (other.nameKey === nameKey ? { ...other, isNeeded: false } : other))
    staplePreferences = upsertVersions(staplePreferences, [{ nameKey, isStaple }], { keyField: 'nameKey', nowMs })
  }
  return { ...list, items, aislePreferences, staplePreferences }
}
