// The seed is JSON Lines: a header, then one recipe a line. Parsing all of it at once would block the interface.

const formatLine = value => JSON.stringify(value, (key, fieldValue) => fieldValue ?? undefined)

export function formatCatalogSeed({ collections, recipes }) {
  return [{ recipeCount: recipes.length, collections }, ...recipes].map(formatLine).join('\n')
}

/** Returns the `collections` and the unparsed `recipeLines`. */
export function splitCatalogSeed(text) {
  const [headerLine, ...recipeLines] = text.split('\n')
  const { recipeCount, collections } = JSON.parse(headerLine)
  if (recipeLines.length !== recipeCount) {
    throw new Error(`The seed has ${recipeLines.length} recipe lines, but recipeCount is ${recipeCount}`)
  }
  return { collections, recipeLines }
}

/** Parses everything at once, for tools that have no interface to block. */
export function parseCatalogSeed(text) {
  const { collections, recipeLines } = splitCatalogSeed(text)
  return { collections, recipes: parseRecipeLines(recipeLines) }
}

export function parseRecipeLines(recipeLines) {
  return recipeLines.map(line => JSON.parse(line))
}
