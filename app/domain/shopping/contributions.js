import { convertAmount, isConvertible } from '../quantity/units'

// A contribution is `{ sourceId, recipeId, entryKey, amount, maxAmount, unit, unitLabel }`: the share of a line that
// one source needs. A typed contribution is its own source and has no recipeId.

export function pickQuantity({ amount, maxAmount, unit, unitLabel }) {
  return { amount, maxAmount, unit, unitLabel }
}

/** Returns the sum of those `quantities` that can be expressed in `unit` and `unitLabel`. */
export function sumQuantities(quantities, { unit, unitLabel }) {
  if (unit === null) return { amount: null, maxAmount: null, unit, unitLabel }
  let amount = 0
  let maxAmount = 0
  for (const quantity of quantities.filter(candidate => isConvertible(candidate, { unit, unitLabel }))) {
    amount += convertAmount(quantity.amount, quantity.unit, unit)
    maxAmount += convertAmount(quantity.maxAmount ?? quantity.amount, quantity.unit, unit)
  }
  return { amount, maxAmount: maxAmount > amount ? maxAmount : null, unit, unitLabel }
}

/** Returns whether the user replaced the sum of the contributions of `item` with another amount. */
export function hasEditedAmount(item) {
  const { amount, maxAmount } = sumQuantities(item.contributions, item)
  return amount !== item.amount || maxAmount !== item.maxAmount
}

/** Returns `item` with `contributions`. An edited amount changes by as much as their sum does. */
export function setContributions(item, contributions) {
  const sum = sumQuantities(contributions, item)
  const updatedItem = { ...item, ...sum, contributions, recipeId: contributions[0].recipeId }
  if (!hasEditedAmount(item)) return updatedItem

  const shiftedAmount = item.amount + sum.amount - sumQuantities(item.contributions, item).amount
  // An edit that lowered the amount must not cancel what the remaining contributions need.
  const amount = Math.max(shiftedAmount, Math.min(item.amount, sum.amount)) || item.amount
  return { ...updatedItem, amount, maxAmount: item.maxAmount && item.maxAmount + amount - item.amount }
}

/** Returns `item` with the sum of its contributions in place of an edited amount, if they have one dimension. */
export function resetAmount(item) {
  const [firstContribution] = item.contributions
  if (!item.contributions.every(contribution => isConvertible(contribution, firstContribution))) return item
  return { ...item, ...sumQuantities(item.contributions, firstContribution) }
}

/** Returns `item` with the amount and the contributions of `addedItem` added. */
export function combineItems(item, addedItem) {
  const contributions = [...item.contributions, ...addedItem.contributions]
  const isEdited = hasEditedAmount(item) || hasEditedAmount(addedItem)
  return { ...item, ...sumQuantities(isEdited ? [item, addedItem] : contributions, item), contributions }
}

/** Removes the contributions for which `shouldRemove(contribution, item)` is true, and the lines left without any. */
export function removeContributions(items, shouldRemove) {
  return items.flatMap(item => {
    const contributions = item.contributions.filter(contribution => !shouldRemove(contribution, item))
    if (contributions.length === item.contributions.length) return [item]
    return contributions.length === 0 ? [] : [setContributions(item, contributions)]
  })
}

export function removeRecipeContributions(items, recipeId) {
  return removeContributions(items, contribution => contribution.recipeId === recipeId)
}

export function getContributingRecipeIds(items) {
  const recipeIds = new Set()
  const addRecipeId = contribution => recipeIds.add(contribution.recipeId)
  items.forEach(item => item.contributions.forEach(addRecipeId))
  recipeIds.delete(null)
  return [...recipeIds]
}
