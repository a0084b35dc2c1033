import { AISLES } from '../recipe/enums'
import { applyContributions } from './contributions'

export function getAisleItems(items, aisle) {
  return items.filter(item => item.aisle === aisle).sort((first, second) => first.order - second.order)
}

export function groupByAisle(items) {
  return AISLES.map(aisle => ({ aisle, items: getAisleItems(items, aisle) })).filter(
    section => section.items.length > 0,
  )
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

export function canMerge(item, entry) {
  return (
    item.nameKey === entry.nameKey && item.unit === entry.unit && item.unitLabel === entry.unitLabel && !item.checked
  )
}

function addEntry(items, { recipeId, amount, maxAmount, ...entry }, { aislePreferences, createId }) {
  const contribution = { recipeId, amount, maxAmount }
  const index = items.findIndex(item => canMerge(item, entry))
  if (index !== -1) {
    return items.toSpliced(index, 1, applyContributions(items[index], [...items[index].contributions, contribution]))
  }

  const aisle = aislePreferences.find(preference => preference.nameKey === entry.nameKey)?.aisle ?? entry.aisle
  return insertItem(items, applyContributions({ ...entry, id: createId(), aisle, checked: false }, [contribution]))
}

export function addEntries(items, entries, options) {
  return entries.reduce((mergedItems, entry) => addEntry(mergedItems, entry, options), items)
}

/** Moves every line named `nameKey`, so that its different units stay adjacent. */
export function moveToAisle(items, nameKey, aisle) {
  const movedItems = items.filter(item => item.nameKey === nameKey)
  const otherItems = items.filter(item => item.nameKey !== nameKey)
  return movedItems.reduce((allItems, item) => insertItem(allItems, { ...item, aisle }), otherItems)
}

/** Gives the items in `orderedIds`, which is one whole aisle, that order. */
export function reorderItems(items, orderedIds) {
  const ordersById = new Map(orderedIds.map((id, order) => [id, order]))
  return items.map(item => {
    const order = ordersById.get(item.id) ?? item.order
    return order === item.order ? item : { ...item, order }
  })
}

/** An amount that the user typed replaces every contribution, so that removing a recipe leaves it unchanged. */
export function replaceQuantity(item, { amount, maxAmount, unit, unitLabel }) {
  return applyContributions({ ...item, unit, unitLabel }, [{ recipeId: null, amount, maxAmount }])
}
