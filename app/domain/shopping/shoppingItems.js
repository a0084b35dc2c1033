import { moveElement } from '../records/recordLists'
import { combineItems, pickQuantity } from './contributions'
import { getEntryKey } from './shoppingEntries'

// Removing these makes the singular and plural of a name outside the dictionary equal.
const NUMBER_ENDING = /(?<=[a-z]{3})(?:ies|y|(?<=o|ch|sh)es|(?<!s)s|(?<=e|el)n)$/

function getAisleItems(items, aisle) {
  return items.filter(item => item.aisle === aisle).sort((first, second) => first.order - second.order)
}

/** Adds `newItem` after the last line with the same name in its aisle, or else at the end of the aisle. */
function insertItem(items, newItem) {
  const aisleItems = items.filter(item => item.aisle === newItem.aisle)
  const sameNameItems = aisleItems.filter(item => item.nameKey === newItem.nameKey)
  const precedingItems = sameNameItems.length > 0 ? sameNameItems : aisleItems
  const order = precedingItems.reduce((maxOrder, item) => Math.max(maxOrder, item.order), -1) + 1

  const shiftItem = item =>
    item.aisle === newItem.aisle && item.order >= order ? { ...item, order: item.order + 1 } : item
  return (sameNameItems.length > 0 ? items.map(shiftItem) : items).concat({ ...newItem, order })
}

function getProductKey({ nameKey, packageSize }) {
  const singularKey = nameKey.startsWith('text:') ? nameKey.replace(NUMBER_ENDING, '') : nameKey
  return packageSize ? `${singularKey}|${packageSize.amount}|${packageSize.unit}` : singularKey
}

export function canMerge(first, second) {
  const hasSameUnit = first.unit === second.unit && first.unitLabel === second.unitLabel
  return hasSameUnit && !first.checked && !second.checked && getProductKey(first) === getProductKey(second)
}

export function createContribution(entry, source) {
  return { sourceId: source.id, recipeId: source.recipeId, entryKey: getEntryKey(entry), ...pickQuantity(entry) }
}

/** Adds `contribution` to the unchecked line of the same product and unit as `entry`, or else to a new line. */
export function addEntry(items, entry, { contribution, aislePreferences, createId }) {
  const { recipeId } = contribution
  const newItem = { ...entry, checked: false, isNeeded: false, recipeId, contributions: [contribution] }
  const index = items.findIndex(item => canMerge(item, newItem))
  if (index !== -1) return items.toSpliced(index, 1, combineItems(items[index], newItem))

  const aisle = aislePreferences.find(preference => preference.nameKey === entry.nameKey)?.aisle ?? entry.aisle
  return insertItem(items, { ...newItem, id: createId(), aisle })
}

/**
 * Merges the unchecked lines of one product that would show the same unit, as 30 ml and 2 tbsp do in Imperial.
 * Returns `items` itself if there are none.
 */
export function mergeDuplicateItems(items, getDisplayUnit) {
  const itemsByProductKey = new Map()
  for (const item of items) {
    if (item.checked) continue
    const productKey = getProductKey(item)
    const productItems = itemsByProductKey.get(productKey) ?? []
    const match = productItems.find(
      other =>
        canMerge(other, item) || (other.unitLabel === item.unitLabel && getDisplayUnit(other) === getDisplayUnit(item)),
    )
    if (match) {
      const mergedItems = items
        .filter(other => other !== item)
        .map(other => (other === match ? combineItems(match, item) : other))
      // The sum can show in the unit of a third line.
      return mergeDuplicateItems(mergedItems, getDisplayUnit)
    }
    itemsByProductKey.set(productKey, [...productItems, item])
  }
  return items
}

/** Moves every line named `nameKey`, so that its different units stay adjacent. */
export function moveToAisle(items, nameKey, aisle) {
  const movedItems = items.filter(item => item.nameKey === nameKey)
  const otherItems = items.filter(item => item.nameKey !== nameKey)
  return movedItems.reduce((allItems, item) => insertItem(allItems, { ...item, aisle }), otherItems)
}

/** Moves `item` to the position of `targetItem`, which is in the same aisle. */
export function moveItem(items, item, targetItem) {
  const aisleItems = getAisleItems(items, item.aisle)
  const getIndex = ({ id }) => aisleItems.findIndex(other => other.id === id)
  const orderedItems = moveElement(aisleItems, getIndex(item), getIndex(targetItem))
  const ordersById = new Map(orderedItems.map(({ id }, order) => [id, order]))
  return items.map(other => {
    const order = ordersById.get(other.id) ?? other.order
    return order === other.order ? other : { ...other, order }
  })
}
