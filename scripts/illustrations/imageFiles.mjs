import { existsSync, readdirSync } from 'node:fs'
import { basename } from 'node:path'

export const IMAGE_DIRECTORY = 'assets/illustrations'

export const getImagePath = id => `${IMAGE_DIRECTORY}/${id}.webp`

export function listImageIds() {
  const fileNames = existsSync(IMAGE_DIRECTORY) ? readdirSync(IMAGE_DIRECTORY) : []
  return fileNames.filter(fileName => fileName.endsWith('.webp')).map(fileName => basename(fileName, '.webp'))
}

/**
 * Returns the source of a module in assets/generated that maps each of `recipeIds` with an image to a function that
 * returns its asset. A direct `require` would register every asset at launch.
 */
export function formatImageModule(recipeIds, imageIds) {
  const entries = recipeIds
    .filter(id => imageIds.includes(id))
    .map(id => `  '${id}': () => require('../../${getImagePath(id)}'),\n`)
  return `export default {\n${entries.join('')}}\n`
}
