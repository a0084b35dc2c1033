/**
 * `entry` is the recipe, food or collection at fault, or `{ file }` for a problem of a whole file or directory.
 * `relatedEntry` is the other entry of a duplicate pair.
 */
export function createProblem(entry, message, relatedEntry = null) {
  return { entry, message, relatedEntry }
}

export function formatProblem({ entry, message, relatedEntry }) {
  const line = [entry.file, entry.id, message].filter(Boolean).join(': ')
  return relatedEntry ? `${line} ${relatedEntry.id} (${relatedEntry.file})` : line
}

/** Returns the `problems` that involve one of `files` (a Set) or a food that one of `recipes` uses. */
export function selectProblems(problems, files, recipes) {
  const foodIds = new Set(recipes.flatMap(recipe => recipe.ingredients.map(row => row.foodId)))
  const isUsedFood = entry => entry.file.startsWith('catalog/foods/') && foodIds.has(entry.id)
  return problems.filter(
    ({ entry, relatedEntry }) => files.has(entry.file) || files.has(relatedEntry?.file) || isUsedFood(entry),
  )
}

/** Returns a problem for each key from `getKeys(entry)` that an earlier element of `entries` also has. */
export function findDuplicateKeyProblems(entries, keyName, getKeys) {
  const firstEntryByKey = new Map()
  const problems = []
  for (const entry of entries) {
    for (const key of new Set(getKeys(entry))) {
      const firstEntry = firstEntryByKey.get(key)
      if (firstEntry) problems.push(createProblem(entry, `${keyName} "${key}" is also used by`, firstEntry))
      else firstEntryByKey.set(key, entry)
    }
  }
  return problems
}
