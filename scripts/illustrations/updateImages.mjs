import { createHash } from 'node:crypto'
import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { availableParallelism } from 'node:os'
import sharp from 'sharp'
import { composeIllustration } from './composeIllustration.mjs'
import { getImagePath, IMAGE_DIRECTORY, listImageIds } from './imageFiles.mjs'

// Hashes of the SVG text, not of the pixels, which differ between builds of sharp.
const HASH_FILE = `${IMAGE_DIRECTORY}/hashes.json`
const WEBP_OPTIONS = { quality: 42, alphaQuality: 50, effort: 3 }

const readHashes = () => (existsSync(HASH_FILE) ? JSON.parse(readFileSync(HASH_FILE, 'utf8')) : {})
const computeHash = svgText =>
  createHash('sha256').update(JSON.stringify(WEBP_OPTIONS)).update(svgText).digest('hex').slice(0, 16)

function writeHashes(hashesById) {
  const entries = listImageIds()
    .sort()
    .map(id => [id, hashesById[id]])
  writeFileSync(HASH_FILE, `${JSON.stringify(Object.fromEntries(entries), null, 2)}\n`)
}

/** Returns the paths of the images that belong to none of `allRecipes`. */
export function findOrphanPaths(allRecipes) {
  const recipeIds = new Set(allRecipes.map(({ id }) => id))
  return listImageIds()
    .filter(id => !recipeIds.has(id))
    .map(getImagePath)
}

/** Returns a message for each of `recipes` whose image is missing or outdated. Renders nothing. */
export function findImageErrors(recipes) {
  const hashesById = readHashes()
  return recipes.flatMap(recipe => {
    const path = getImagePath(recipe.id)
    if (!existsSync(path)) return `${path}: missing`
    return hashesById[recipe.id] === computeHash(composeIllustration(recipe)) ? [] : `${path}: outdated`
  })
}

/** Renders the missing and outdated images of `recipes`, deletes `orphanPaths`, and returns the number rendered. */
export async function updateImages(recipes, orphanPaths) {
  mkdirSync(IMAGE_DIRECTORY, { recursive: true })
  orphanPaths.forEach(path => rmSync(path))
  const hashesById = readHashes()
  const queue = recipes.values()
  let renderedCount = 0
  const drainQueue = async () => {
    for (const recipe of queue) {
      const svgText = composeIllustration(recipe)
      const hash = computeHash(svgText)
      const path = getImagePath(recipe.id)
      if (hashesById[recipe.id] === hash && existsSync(path)) continue
      await sharp(Buffer.from(svgText)).webp(WEBP_OPTIONS).toFile(path)
      hashesById[recipe.id] = hash
      renderedCount++
    }
  }
  await Promise.all(Array.from({ length: availableParallelism() }, drainQueue))
  writeHashes(hashesById)
  return renderedCount
}
