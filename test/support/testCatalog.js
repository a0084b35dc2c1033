import { readFileSync } from 'node:fs'

import { parseCatalogSeed } from '../../app/domain/catalog/catalogSeed'
import { CHAPTERS } from '../../app/domain/recipe/enums'

export const NAMED_RECIPE_IDS = ['parmesan-risotto', 'red-lentil-soup', 'roast-chicken', 'scottish-shortbread']
const RECIPES_PER_CHAPTER = 2

function selectTestRecipes(recipes) {
  const chapterSamples = CHAPTERS.flatMap(chapter =>
    recipes.filter(recipe => recipe.chapter === chapter).slice(0, RECIPES_PER_CHAPTER),
  )
  return recipes.filter(recipe => NAMED_RECIPE_IDS.includes(recipe.id) || chapterSamples.includes(recipe))
}

const { collections, recipes } = parseCatalogSeed(readFileSync('assets/generated/catalog.seed', 'utf8'))

export const CATALOG_RECIPES = recipes

/** A small part of the real catalog, which keeps launches fast. */
export const TEST_SEED = { collections, recipes: selectTestRecipes(CATALOG_RECIPES) }
