import { excludeRecords } from '../records/recordLists'
import { applyContributions } from '../shopping/contributions'
import { canMerge } from '../shopping/shoppingItems'

function addMissingContributions(item, { contributions }) {
  const isMissing = ({ recipeId }) => !item.contributions.some(contribution => contribution.recipeId === recipeId)
  return applyContributions(item, [...item.contributions, ...contributions.filter(isMissing)])
}

/**
 * Returns `storedItems` plus what they lack of `backupItems`. An unchecked line with the same name and unit as a stored
 * one adds only the amounts of other recipes, so that merging twice equals merging once.
 */
export function mergeShoppingItems(backupItems, storedItems) {
  const itemsById = new Map(storedItems.map(item => [item.id, item]))
  for (const backupItem of excludeRecords(backupItems, storedItems)) {
    const match = !backupItem.checked && storedItems.find(item => canMerge(item, backupItem))
    const mergedItem = match ? addMissingContributions(itemsById.get(match.id), backupItem) : backupItem
    itemsById.set(mergedItem.id, mergedItem)
  }
  return [...itemsById.values()]
}
