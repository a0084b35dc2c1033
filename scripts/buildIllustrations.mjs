// Usage: npm run build:illustrations [-- [--check | --sheet] [--dark] [--small] PATH_OR_RECIPE_ID...]
//        npm run build:illustrations -- --parts [--dark] [--small] [PART_NAME...]
import { parseArgs } from 'node:util'
import { createPartSamples, writeContactSheets } from './illustrations/contactSheets.mjs'
import { readRecipes } from './illustrations/readRecipes.mjs'
import { findImageErrors, findOrphanPaths, updateImages } from './illustrations/updateImages.mjs'

const FLAG = { type: 'boolean' }
const OPTIONS = { check: FLAG, sheet: FLAG, parts: FLAG, dark: FLAG, small: FLAG }

function reportErrors(messages) {
  if (messages.length === 0) return
  console.error(messages.join('\n'))
  process.exitCode = 1
}

async function buildSheets(name, recipes, flags) {
  if (recipes.length === 0) return reportErrors(['The selection has no valid illustration'])
  const paths = await writeContactSheets(recipes, { name, isDark: flags.dark, isSmall: flags.small })
  console.log(paths.join('\n'))
}

function buildPartSheets(names, flags) {
  const samples = createPartSamples().filter(({ id }) => names.length === 0 || names.includes(id))
  reportErrors(names.filter(name => !samples.some(({ id }) => id === name)).map(name => `${name}: matches no part`))
  return buildSheets('parts', samples, flags)
}

function checkImages(recipes, orphanPaths) {
  const errors = [...findImageErrors(recipes), ...orphanPaths.map(path => `${path}: orphaned`)]
  if (errors.length > 0) return reportErrors([...errors, 'Run npm run build:illustrations'])
  console.log(`Illustrations are up to date (recipes: ${recipes.length})`)
}

async function buildIllustrations(selectors, flags) {
  const { recipes, errors } = readRecipes(selectors)
  reportErrors(errors)
  if (flags.sheet) return buildSheets('sheet', recipes, flags)
  if (errors.length > 0) return

  // Only the whole catalog shows that an image has no recipe.
  const orphanPaths = selectors.length === 0 ? findOrphanPaths(recipes) : []
  if (flags.check) return checkImages(recipes, orphanPaths)
  const renderedCount = await updateImages(recipes, orphanPaths)
  console.log(`Rendered ${renderedCount} of ${recipes.length} illustrations and deleted ${orphanPaths.length}`)
}

const { values: flags, positionals } = parseArgs({ options: OPTIONS, allowPositionals: true })
if (flags.parts) await buildPartSheets(positionals, flags)
else await buildIllustrations(positionals, flags)
