// The seed is one JSON document, `{ collections, recipes }`, with each recipe on a line of its own. Parsing all of it
// in one call would block the interface.

const omitNull = (key, value) => value ?? undefined
const serializeValue = value => JSON.stringify(value, omitNull)
const parseRecipeLine = line => JSON.parse(line.endsWith(',') ? line.slice(0, -1) : line)

export function formatCatalogSeed({ collections, recipes }) {
  const recipeLines = recipes.map(recipe => `\n${serializeValue(recipe)}`)
  return `{"collections":${serializeValue(collections)},"recipes":[${recipeLines.join(',')}\n]}`
}

/** Returns `{ collections, recipes }`. `recipes` has an array's `length` and `slice`, which parses only its range. */
export function parseCatalogSeed(text) {
  const lines = text.split('\n')
  const { collections } = JSON.parse(lines[0] + lines.at(-1))
  const recipeLines = lines.slice(1, -1)
  return {
    collections,
    recipes: { length: recipeLines.length, slice: (start, end) => recipeLines.slice(start, end).map(parseRecipeLine) },
  }
}
