/**
 * Groups `summaries` by `field`, largest group first, as `{ id, recipeCount, cover }`. `cover` is the group's
 * best-known dish. Summaries without a value for `field` are left out.
 */
export function groupRecipes(summaries, field) {
  const groupsById = new Map()
  summaries.forEach(summary => {
    const id = summary[field]
    if (!id) return
    const group = groupsById.get(id) ?? groupsById.set(id, { id, recipeCount: 0, cover: summary }).get(id)
    group.recipeCount++
    if (summary.everydayIn.length > group.cover.everydayIn.length) group.cover = summary
  })
  return [...groupsById.values()].sort((first, second) => second.recipeCount - first.recipeCount)
}
