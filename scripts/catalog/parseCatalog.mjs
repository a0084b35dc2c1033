import { findDurations } from '../../app/domain/duration/findDurations'
import { AISLES, CHAPTERS } from '../../app/domain/recipe/enums'
import { mapLanguages } from '../../app/domain/recipe/mapLanguages'
import { parseDictionary, parseList, parseSourceFile } from './parseSourceFile.mjs'
import { createProblem } from './problems.mjs'
import { readScalingMarkers } from './scalingMarkers.mjs'
import { collectionSchema, foodSchema, localizedSchema, recipeSchema } from './schemas.mjs'

function defineFormat(section, pathSource, parseContent, schema) {
  return { section, pathPattern: new RegExp(`^catalog/${pathSource}\\.yaml$`), parseContent, schema }
}

// A named group of the path becomes a field of each entry in the file.
const SOURCE_FORMATS = [
  defineFormat('foods', `foods/(?<aisle>${AISLES.join('|')})`, parseDictionary, foodSchema),
  defineFormat('preparations', 'preparations', parseDictionary, localizedSchema),
  defineFormat('groups', 'groups', parseDictionary, localizedSchema),
  defineFormat('recipes', `recipes/(?<chapter>${CHAPTERS.join('|')})/[^/]+`, parseList, recipeSchema),
  defineFormat('collections', 'collections', parseList, collectionSchema),
]
const UNKNOWN_PATH_MESSAGE = 'unknown path; expected recipes/<chapter>/<topic>.yaml or foods/<aisle>.yaml'

function indexById(entries) {
  // Reversed, so that the first definition of a duplicate id takes precedence.
  return new Map(entries.map(entry => [entry.id, entry]).reverse())
}

// Duration detection is the slowest part of the build, so the rules and the compiler share one result per text.
function analyzeStep(step) {
  const markers = mapLanguages(language => readScalingMarkers(step[language]))
  return {
    ...step,
    ...mapLanguages(language => markers[language].text),
    markedSpans: mapLanguages(language => markers[language].spans),
    durations: mapLanguages(language => findDurations(markers[language].text)),
  }
}

function linkIngredientRows(recipe, foodsById) {
  const ingredients = recipe.ingredients.map(row => {
    const isRepeated = recipe.ingredients.some(otherRow => otherRow !== row && otherRow.foodId === row.foodId)
    const id = isRepeated && row.group ? `${row.foodId}.${row.group}` : row.foodId
    return { ...row, id, food: foodsById.get(row.foodId) ?? null }
  })
  return { ...recipe, ingredients }
}

function linkSections({ foods, preparations, groups, recipes, collections }) {
  const foodsById = indexById(foods)
  const linkedRecipes = recipes.map(recipe => ({
    ...linkIngredientRows(recipe, foodsById),
    steps: recipe.steps.map(analyzeStep),
  }))
  return {
    foods,
    preparationsById: indexById(preparations),
    groupsById: indexById(groups),
    recipes: linkedRecipes,
    recipesById: indexById(linkedRecipes),
    collections,
  }
}

/**
 * Parses `sourceFiles` (`[{ file, text }]`) into `{ catalog, problems }`. `catalog` omits entries that fail their
 * schema. Each ingredient row gains its row `id` and its `food`, which is null for an unknown `foodId`. Each step
 * gains its `durations` and `markedSpans` per language.
 */
export function parseCatalog(sourceFiles) {
  const sections = Object.fromEntries(SOURCE_FORMATS.map(({ section }) => [section, []]))
  const problems = []
  for (const sourceFile of sourceFiles) {
    const { file } = sourceFile
    const format = SOURCE_FORMATS.find(({ pathPattern }) => pathPattern.test(file))
    if (!format) {
      problems.push(createProblem({ file }, UNKNOWN_PATH_MESSAGE))
      continue
    }
    const pathFields = format.pathPattern.exec(file).groups
    const result = parseSourceFile(sourceFile, format)
    sections[format.section].push(...result.entries.map(entry => ({ ...entry, ...pathFields })))
    problems.push(...result.problems)
  }
  return { catalog: linkSections(sections), problems }
}
