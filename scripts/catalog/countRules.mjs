import { CHAPTERS } from '../../app/domain/recipe/enums'
import { createProblem, findDuplicateKeyProblems } from './problems.mjs'

const RECIPES_PER_CHAPTER = 200
const CUISINE_MINIMUMS = [
  { cuisines: ['tr'], minimum: 250 },
  { cuisines: ['de', 'at', 'ch'], minimum: 200 },
]
const COLLECTION_COUNT = 15
const MIN_COLLECTION_SIZE = 12
const MAX_COLLECTION_SIZE = 30

function* findRecipeCountProblems(recipes) {
  for (const chapter of CHAPTERS) {
    const count = recipes.filter(recipe => recipe.chapter === chapter).length
    const message = `recipe count is ${count}; expected ${RECIPES_PER_CHAPTER}`
    if (count !== RECIPES_PER_CHAPTER) yield createProblem({ file: `catalog/recipes/${chapter}` }, message)
  }
  for (const { cuisines, minimum } of CUISINE_MINIMUMS) {
    const count = recipes.filter(recipe => cuisines.includes(recipe.cuisine)).length
    const message = `recipe count of cuisine ${cuisines.join('/')} is ${count}; expected at least ${minimum}`
    if (count < minimum) yield createProblem({ file: 'catalog/recipes' }, message)
  }
}

function* findCollectionCountProblems(collections) {
  if (collections.length !== COLLECTION_COUNT) {
    const message = `collection count is ${collections.length}; expected ${COLLECTION_COUNT}`
    yield createProblem({ file: 'catalog/collections.yaml' }, message)
  }
  for (const collection of collections) {
    const count = collection.recipeIds.length
    const message = `recipe count is ${count}; expected ${MIN_COLLECTION_SIZE} to ${MAX_COLLECTION_SIZE}`
    if (count < MIN_COLLECTION_SIZE || count > MAX_COLLECTION_SIZE) yield createProblem(collection, message)
  }
}

export function findCountProblems({ recipes, collections }) {
  return [
    ...findRecipeCountProblems(recipes),
    ...findCollectionCountProblems(collections),
    ...findDuplicateKeyProblems(collections, 'emblem', collection => [collection.emblem]),
  ]
}
