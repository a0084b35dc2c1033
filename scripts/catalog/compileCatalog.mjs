import { createHash } from 'node:crypto'
import { formatCatalogSeed } from '../../app/domain/catalog/catalogSeed'
import { isSingular } from '../../app/domain/food/getIngredientName'
import { NO_BAKE_KIND } from '../../app/domain/recipe/enums'
import { mapLanguages } from '../../app/domain/recipe/mapLanguages'
import { compileAmountSpans } from './compileAmountSpans.mjs'

// The kinds of which a dish is expected to need an oven.
const BAKED_KINDS = ['cake', 'cookie', 'dessert', 'pie']

function compileIngredient(row, recipeId, { preparationsById, groupsById }) {
  const { amount, unit, food } = row
  const preparations = row.preparationIds.map(id => preparationsById.get(id))
  const joinPreparations = language => preparations.map(preparation => preparation[language]).join(', ')
  return {
    id: `${recipeId}:${row.id}`,
    amount,
    unit,
    name: mapLanguages(language => food[language].at(isSingular(row) ? 0 : -1)),
    note: preparations.length > 0 ? mapLanguages(joinPreparations) : null,
    group: row.group ? mapLanguages(language => groupsById.get(row.group)[language]) : null,
    foodId: food.id,
    aisle: food.aisle,
  }
}

function compileStep(step, { id: recipeId, ...recipe }) {
  return {
    id: `${recipeId}:step-${step.id}`,
    text: mapLanguages(language => step[language]),
    durations: step.durations,
    amountSpans: compileAmountSpans(step, recipe),
    timing: step.timing,
    ingredientIds: step.ingredientIds.map(rowId => `${recipeId}:${rowId}`),
  }
}

function listKinds(kinds, steps) {
  const isNoBake = kinds.some(kind => BAKED_KINDS.includes(kind)) && !steps.some(step => step.timing?.ovenCelsius)
  return isNoBake ? [...kinds, NO_BAKE_KIND] : kinds
}

function compileRecipe({ id, file, illustration, ingredients: rows, steps, ...fields }, catalog) {
  const ingredients = rows.map(row => compileIngredient(row, id, catalog))
  return {
    id,
    source: 'builtin',
    chefCollectionId: catalog.collections.find(collection => collection.recipeIds.includes(id))?.id,
    ...fields,
    kinds: listKinds(fields.kinds, steps),
    ingredients,
    steps: steps.map(step => compileStep(step, { id, ingredients, pan: fields.pan })),
  }
}

function compileFood(food) {
  return {
    id: food.id,
    aisle: food.aisle,
    names: mapLanguages(language => food[language]),
    listName: food.listName,
    synonyms: mapLanguages(language => food.synonyms[language] ?? []),
    varieties: mapLanguages(language => food.varieties[language] ?? []),
    source: food.source,
    flags: food.flags,
    families: food.families,
  }
}

/** Returns the text of each generated file by file name. `catalog` must have passed validation. */
export function compileCatalog(catalog) {
  const collections = catalog.collections.map(({ file, ...collection }) => collection)
  const recipes = catalog.recipes.map(recipe => compileRecipe(recipe, catalog))
  const seedText = formatCatalogSeed({ collections, recipes })
  return {
    'catalog.seed': seedText,
    'catalogVersion.json': JSON.stringify({ hash: createHash('sha256').update(seedText).digest('hex') }),
    'foods.json': JSON.stringify(catalog.foods.map(compileFood)),
  }
}
