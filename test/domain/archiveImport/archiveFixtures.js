import { gzipSync, strToU8 } from 'fflate'

import { readRecipeArchive } from '../../../app/domain/archiveImport/readRecipeArchive'
import { createPickedFile } from '../../support/createPickedFile'

export const SOUP_TEXT = 'Leek Soup\n\n2 leeks\n1 l stock\n\nSimmer the leeks in the stock for 20 minutes.'

export const encodeJson = value => strToU8(JSON.stringify(value))

export const encodePaprikaRecipe = fields => gzipSync(encodeJson(fields), { filename: 'recipe.json' })

/** Resolves to the `entries` of `file`, each with the byte values of its `photo`, and to the `omissions`. */
export async function readAllEntries(file) {
  const entries = []
  const onRecipe = async entry => entries.push({ ...entry, photo: entry.readPhoto && [...(await entry.readPhoto())] })
  return { omissions: await readRecipeArchive(file, { onRecipe }), entries }
}

export async function readFirstEntry(fileName, bytes) {
  return (await readAllEntries(createPickedFile(fileName, bytes))).entries[0]
}
