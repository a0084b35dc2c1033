/** Returns `item` with the totals of `contributions`, each `{ recipeId, amount, maxAmount }`; a typed one has no recipeId. */
export function applyContributions(item, contributions) {
  let amount = 0
  let maxAmount = 0
  for (const contribution of contributions) {
    amount += contribution.amount
    maxAmount += contribution.maxAmount ?? contribution.amount
  }
  return {
    ...item,
    contributions,
    recipeId: contributions[0].recipeId,
    amount: item.unit === null ? null : amount,
    maxAmount: maxAmount > amount ? maxAmount : null,
  }
}

export function getContributingRecipeIds(items) {
  const recipeIds = new Set()
  const addRecipeId = contribution => recipeIds.add(contribution.recipeId)
  items.forEach(item => item.contributions.forEach(addRecipeId))
  recipeIds.delete(null)
  return [...recipeIds]
}

export function removeRecipeContributions(items, recipeId) {
  return items.flatMap(item => {
    const contributions = item.contributions.filter(contribution => contribution.recipeId !== recipeId)
    if (contributions.length === item.contributions.length) return [item]
    return contributions.length === 0 ? [] : [applyContributions(item, contributions)]
  })
}
