import { readdirSync, readFileSync } from 'node:fs'
import { basename, join } from 'node:path'
import { parsePart } from './parsePart.mjs'

const LIBRARY_DIRECTORY = 'catalog/illustrations'

let cachedLibrary

function readPart(path) {
  try {
    return parsePart(readFileSync(path, 'utf8'))
  } catch (error) {
    throw new Error(`${path}: ${error.message}`, { cause: error })
  }
}

function readParts(directoryName) {
  const directory = join(LIBRARY_DIRECTORY, directoryName)
  const fileNames = readdirSync(directory).filter(fileName => fileName.endsWith('.svg'))
  return new Map(fileNames.sort().map(fileName => [basename(fileName, '.svg'), readPart(join(directory, fileName))]))
}

/** Returns `{ parts, vessels, palette }`, each a Map by name. Reads the files on the first call. */
export function getLibrary() {
  cachedLibrary ??= {
    parts: readParts('parts'),
    vessels: readParts('vessels'),
    palette: new Map(Object.entries(JSON.parse(readFileSync(join(LIBRARY_DIRECTORY, 'palette.json'), 'utf8')))),
  }
  return cachedLibrary
}

/** A layer can also draw a vessel, such as a small bowl beside the food. */
export function findPart(name) {
  const { parts, vessels } = getLibrary()
  return parts.get(name) ?? vessels.get(name)
}

export function getPaletteColor(name) {
  const color = getLibrary().palette.get(name)
  if (!color) throw new Error(`unknown palette color "${name}"`)
  return color
}
