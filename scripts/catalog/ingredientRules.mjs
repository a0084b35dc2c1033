export function* checkDictionaryReferences(recipe, { preparationsById, groupsById }) {
  for (const { id, foodId, food, unit, group, preparationIds } of recipe.ingredients) {
    if (!food) yield `foodId "${foodId}" has no valid entry in catalog/foods`
    if (food && unit && !food.units.includes(unit)) {
      yield `row ${id}: unit ${unit} is not permitted; expected ${food.units.join(' or ')}`
    }
    if (group && !groupsById.has(group)) yield `row ${id}: unknown group "${group}"`
    for (const preparationId of preparationIds) {
      if (!preparationsById.has(preparationId)) yield `row ${id}: unknown preparation "${preparationId}"`
    }
  }
}

export function* checkRepeatedFoods({ ingredients }) {
  for (const foodId of new Set(ingredients.map(row => row.foodId))) {
    const groups = ingredients.filter(row => row.foodId === foodId).map(row => row.group)
    if (new Set(groups).size < groups.length) yield `the ${groups.length} rows of ${foodId} need different groups`
  }
}

// The app shows a heading wherever the group changes, so a row without a group would appear under the wrong one.
export function* checkGroupOrder({ ingredients }) {
  const groups = ingredients.map(row => row.group)
  if (!groups.some(Boolean)) return

  for (const [index, { id, group }] of ingredients.entries()) {
    if (!group) yield `row ${id}: group is required because other rows have one`
    else if (group !== groups[index - 1] && groups.indexOf(group) < index) {
      yield `row ${id}: not adjacent to the other rows of group ${group}`
    }
  }
}

export function* checkIngredientIds({ ingredients, steps }) {
  for (const [index, step] of steps.entries()) {
    for (const ingredientId of step.ingredientIds) {
      if (ingredients.some(row => row.id === ingredientId)) continue
      const [foodId] = ingredientId.split('.')
      const candidateIds = ingredients.filter(row => row.foodId === foodId).map(row => row.id)
      const hint = candidateIds.length > 0 ? `; expected ${candidateIds.join(' or ')}` : ''
      yield `step ${index + 1}: ingredient id "${ingredientId}" matches no row${hint}`
    }
  }
}

export function* checkIngredientUsage({ ingredients, steps }) {
  const usedIds = steps.flatMap(step => step.ingredientIds)
  for (const { id, amount } of ingredients) {
    const usageCount = usedIds.filter(usedId => usedId === id).length
    if (usageCount === 0) yield `row ${id}: not in the ingredientIds of any step`
    if (usageCount > 1 && amount) yield `row ${id}: has an amount and is in ${usageCount} steps; expected exactly 1`
  }
}
