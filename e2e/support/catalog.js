import { readFileSync } from 'node:fs'

import { formatCatalogSeed, parseCatalogSeed } from '../../app/domain/catalog/catalogSeed'

// An exported build has a hash in the file name.
export const CATALOG_SEED_URL = /catalog(\.\w+)?\.seed/

export const { collections, recipes } = parseCatalogSeed(readFileSync('assets/generated/catalog.seed', 'utf8'))

/** Makes `page` seed a catalog of only `catalogRecipes`. */
export function serveCatalog(page, catalogRecipes) {
  const body = formatCatalogSeed({ collections, recipes: catalogRecipes })
  return page.route(CATALOG_SEED_URL, route => route.fulfill({ body }))
}

function findLongest(candidates, getText) {
  return candidates.reduce((longest, candidate) =>
    getText(candidate).length > getText(longest).length ? candidate : longest,
  )
}

export function getRecipe(recipeId) {
  return recipes.find(recipe => recipe.id === recipeId)
}

export function findLongestTitleRecipe(language) {
  return findLongest(recipes, recipe => recipe.title[language])
}

export function findLongestStep(language) {
  const steps = recipes.flatMap(recipe => recipe.steps.map((step, stepIndex) => ({ recipe, stepIndex, step })))
  return findLongest(steps, ({ step }) => step.text[language])
}
