import { readFileSync } from 'node:fs'

import { parseRecipeLines, splitCatalogSeed } from '../../app/domain/catalog/catalogSeed'

/** Returns the built catalog's `collections` and unparsed `recipeLines`. */
export function readSeed() {
  return splitCatalogSeed(readFileSync('assets/generated/catalog.seed', 'utf8'))
}

/** Returns the built-in recipes with `recipeIds`, without the cost of parsing all others. */
export function readCatalogRecipes(recipeIds) {
  const { recipeLines } = readSeed()
  return parseRecipeLines(recipeIds.map(id => recipeLines.find(line => line.startsWith(`{"id":"${id}"`))))
}
