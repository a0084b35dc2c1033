import { existsSync, readFileSync, statSync } from 'node:fs'
import { load } from 'js-yaml'
import { readSourceFiles } from '../catalog/catalogFiles.mjs'
import { illustrationSchema } from './illustrationSchema.mjs'

const RECIPE_DIRECTORY = 'catalog/recipes'

const parseRecipes = ({ file, text }) => load(text).map(({ id, illustration }) => ({ file, id, illustration }))

function readPath(path) {
  const sourceFiles = statSync(path).isDirectory()
    ? readSourceFiles(path)
    : [{ file: path, text: readFileSync(path, 'utf8') }]
  return sourceFiles.flatMap(parseRecipes)
}

// Parsing takes far longer than reading, so only the files that mention an id are parsed.
function readRecipesById(ids) {
  if (ids.length === 0) return new Map()
  const sourceFiles = readSourceFiles(RECIPE_DIRECTORY).filter(({ text }) => ids.some(id => text.includes(`id: ${id}`)))
  return new Map(sourceFiles.flatMap(parseRecipes).map(recipe => [recipe.id, recipe]))
}

function findSchemaErrors({ file, id, illustration }) {
  const issues = illustrationSchema.safeParse(illustration).error?.issues ?? []
  const formatPath = path => path.slice(0, 3).map(key => (typeof key === 'number' ? `#${key + 1}` : key))
  return issues.map(
    ({ path, message }) => `${file}: ${id}: ${['illustration', ...formatPath(path)].join(' ')}: ${message}`,
  )
}

/**
 * Returns `{ recipes, errors }` for `selectors` (files, directories and recipe ids), or for the whole catalog if there
 * is none. `recipes` holds `{ file, id, illustration }` for each selected recipe with a valid illustration.
 */
export function readRecipes(selectors) {
  if (selectors.length === 0) return readRecipes([RECIPE_DIRECTORY])
  const ids = selectors.filter(selector => !existsSync(selector))
  const recipesById = readRecipesById(ids)
  const results = selectors
    .flatMap(selector => (ids.includes(selector) ? (recipesById.get(selector) ?? []) : readPath(selector)))
    .filter(recipe => recipe.illustration)
    .map(recipe => ({ recipe, errors: findSchemaErrors(recipe) }))
  const selectorErrors = ids.filter(id => !recipesById.has(id)).map(id => `${id}: matches no path or recipe id`)
  return {
    recipes: results.filter(({ errors }) => errors.length === 0).map(({ recipe }) => recipe),
    errors: [...selectorErrors, ...results.flatMap(({ errors }) => errors)],
  }
}
