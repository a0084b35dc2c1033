import { gzipSync, strToU8, zipSync } from 'fflate'

export function buildFile(name, bytes) {
  return {
    name,
    size: bytes.length,
    readBytes: jest.fn(async (offset, length) => bytes.slice(offset, offset + length)),
  }
}

export const encodeMelaRecipe = fields => strToU8(JSON.stringify(fields))

export const encodePaprikaRecipe = fields => gzipSync(encodeMelaRecipe(fields), { filename: 'recipe.json' })

export const buildZipFile = (name, entries, options) => buildFile(name, zipSync(entries, options))
