// Usage: npm run build:catalog [-- FILE_OR_DIRECTORY...]
import { findFilesInPath, readSourceFiles, writeOutputFiles } from './catalog/catalogFiles.mjs'
import { compileCatalog } from './catalog/compileCatalog.mjs'
import { findCountProblems } from './catalog/countRules.mjs'
import { formatProblem, selectProblems } from './catalog/problems.mjs'
import { validateCatalog } from './catalog/validateCatalog.mjs'
import { formatImageModule, listImageIds } from './illustrations/imageFiles.mjs'

const SOURCE_DIRECTORY = 'catalog'
const OUTPUT_DIRECTORY = 'assets/generated'

function reportErrors(messages) {
  console.error(messages.join('\n'))
  process.exitCode = 1
}

function buildCatalog(sourceFiles) {
  const { catalog, problems } = validateCatalog(sourceFiles)
  const allProblems = [...problems, ...findCountProblems(catalog)]
  if (allProblems.length > 0) return reportErrors(allProblems.map(formatProblem))

  const recipeIds = catalog.recipes.map(({ id }) => id)
  const imageModule = formatImageModule(recipeIds, listImageIds())
  writeOutputFiles(OUTPUT_DIRECTORY, { ...compileCatalog(catalog), 'illustrations.js': imageModule })
  console.log(`Wrote ${catalog.recipes.length} recipes and ${catalog.foods.length} foods to ${OUTPUT_DIRECTORY}`)
}

function checkPaths(sourceFiles, paths) {
  const unmatchedPaths = paths.filter(path => findFilesInPath(sourceFiles, path).length === 0)
  if (unmatchedPaths.length > 0) return reportErrors(unmatchedPaths.map(path => `${path}: matches no catalog file`))

  const selectedFiles = new Set(paths.flatMap(path => findFilesInPath(sourceFiles, path)))
  const { catalog, problems } = validateCatalog(sourceFiles)
  const selectedRecipes = catalog.recipes.filter(recipe => selectedFiles.has(recipe.file))
  const selectedProblems = selectProblems(problems, selectedFiles, selectedRecipes)
  if (selectedProblems.length > 0) return reportErrors(selectedProblems.map(formatProblem))

  console.log(`No problems (files: ${selectedFiles.size}, recipes: ${selectedRecipes.length})`)
}

const sourceFiles = readSourceFiles(SOURCE_DIRECTORY)
const paths = process.argv.slice(2)
if (paths.length > 0) checkPaths(sourceFiles, paths)
else buildCatalog(sourceFiles)
