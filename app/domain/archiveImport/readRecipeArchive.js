import { toByteArray } from 'base64-js'

import { BACKUP_FORMAT } from '../backup/backupFormat'
import { ArchiveError, checkLimit, MAX_ENTRY_COUNT, MAX_FILE_BYTES } from './archiveError'
import { convertExportedRecipe } from './convertExportedRecipe'
import { getExtension, getFileName, removeExtension, resolvePath } from './filePaths'
import { readRecipeFile, RECIPE_EXTENSIONS } from './readRecipeFile'
import { listZipEntries, openZipEntry, readZipEntry } from './zipReader'

const SIGNATURE_BYTES = 64
const ZIP_SIGNATURE = /^PK[\x03\x05]/
// A ZIP around Tandoor's ZIP of ZIPs.
const MAX_ZIP_DEPTH = 3
const READABLE_EXTENSIONS = ['zip', 'paprikarecipes', 'melarecipes', ...RECIPE_EXTENSIONS]
const PHOTO_EXTENSIONS = ['jpg', 'jpeg', 'png', 'webp', 'heic', 'gif', 'avif']
// Directories, hidden and system files, and the thumbnails of Nextcloud Cookbook and Mealie
const IGNORED_PATH = /\/$|(?:^|\/)(?:\.[^./]|thumbs\.db$|desktop\.ini$|thumb(?:16)?\.jpg$|(?:min|tiny)-original\.)/i
const PAPRIKA_HTML_PATHS = [/(?:^|\/)index\.html$/, /(?:^|\/)Recipes\/[^/]+\.html$/]

const hasExtension = (entry, extensions) => extensions.includes(getExtension(entry.path))

async function openZip(file, parentZip) {
  const depth = (parentZip?.depth ?? 0) + 1
  if (depth > MAX_ZIP_DEPTH) throw new ArchiveError('unsupportedFile', `${file.name} is nested ${depth} levels deep`)

  const entries = (await listZipEntries(file)).filter(entry => !IGNORED_PATH.test(entry.path))
  const recipeEntries = entries.filter(entry => hasExtension(entry, READABLE_EXTENSIONS))
  const photoEntries = entries.filter(entry => hasExtension(entry, PHOTO_EXTENSIONS))
  checkLimit('The entry count', recipeEntries.length, MAX_ENTRY_COUNT)
  return {
    file,
    depth,
    pathPrefix: parentZip ? `${parentZip.pathPrefix}${file.name}/` : '',
    recipeEntries,
    photoEntriesByStem: new Map(photoEntries.map(entry => [removeExtension(entry.path), entry])),
    unusedEntries: new Set(entries.filter(entry => !hasExtension(entry, READABLE_EXTENSIONS))),
  }
}

async function readSignature(file) {
  return new TextDecoder().decode(await file.readBytes(0, Math.min(file.size, SIGNATURE_BYTES)))
}

// Resolves to { zip } or { exportedRecipes }.
async function openContent(file, parentZip) {
  const signature = await readSignature(file)
  if (ZIP_SIGNATURE.test(signature)) return { zip: await openZip(file, parentZip) }

  const exportedRecipes = await readRecipeFile(file, signature)
  checkLimit('The recipe count', exportedRecipes.length, MAX_ENTRY_COUNT)
  return { exportedRecipes }
}

// A photo is embedded in the recipe, or is a file that the format names or that shares the recipe's file name.
function listPhotoReaders({ base64Photos = [], photoPaths = [] }, path, zip) {
  const stems = [...photoPaths.map(photoPath => resolvePath(path, photoPath)), path].map(removeExtension)
  const entries = [...new Set(stems)].map(stem => zip?.photoEntriesByStem.get(stem)).filter(Boolean)
  for (const entry of entries) zip.unusedEntries.delete(entry)
  return [
    ...base64Photos.filter(Boolean).map(base64 => async () => toByteArray(base64.replace(/\s/g, ''))),
    ...entries.map(entry => () => readZipEntry(zip.file, entry)),
  ]
}

class ArchiveReader {
  omissions = []
  recipeCount = 0
  #completedCount = 0
  #totalCount = 1
  #callbacks

  constructor(callbacks) {
    this.#callbacks = callbacks
  }

  async readFile(path, openFile, parentZip = null) {
    const name = (parentZip?.pathPrefix ?? '') + path
    const { zip, exportedRecipes = [] } =
      (await this.#catchOmission(name, async () => openContent(await openFile(), parentZip))) ?? {}
    // A file counts as one recipe until it is opened.
    this.#totalCount += (zip?.recipeEntries ?? exportedRecipes).length - 1

    if (zip) await this.#readZip(zip)
    for (const fields of exportedRecipes) await this.#readRecipe(fields, path, parentZip)
  }

  async #readZip(zip) {
    for (const entry of zip.recipeEntries) await this.readFile(entry.path, () => openZipEntry(zip.file, entry), zip)
    for (const { path } of zip.unusedEntries) {
      this.omissions.push({ reason: 'unsupportedFile', name: zip.pathPrefix + path })
    }
  }

  async #readRecipe(fields, path, zip) {
    const { onProgress, onRecipe } = this.#callbacks
    onProgress?.({ completedCount: ++this.#completedCount, totalCount: this.#totalCount })
    const fileTitle = removeExtension(getFileName(path))
    const entry = await this.#catchOmission(fields.title || fileTitle, () => convertExportedRecipe(fields, fileTitle))
    if (entry === null) return

    const [readPhoto = null, ...otherReaders] = listPhotoReaders(fields, path, zip)
    const reasons = [
      ...(fields.omissionReasons ?? []),
      otherReaders.length > 0 && 'extraPhotos',
      readPhoto === null && fields.photoUrl && 'linkedPhoto',
    ]
    this.omissions.push(...reasons.filter(Boolean).map(reason => ({ reason, name: entry.recipe.title })))
    this.recipeCount += 1
    await onRecipe({ ...entry, readPhoto })
  }

  async #catchOmission(name, readValue) {
    try {
      return await readValue()
    } catch (error) {
      this.omissions.push({ reason: error instanceof ArchiveError ? error.code : 'truncatedFile', name })
      return null
    }
  }
}

function findFailureCode(omissions) {
  if (PAPRIKA_HTML_PATHS.every(pattern => omissions.some(({ name }) => pattern.test(name)))) return 'htmlExport'
  const [reason = 'emptyArchive', ...otherReasons] = new Set(omissions.map(omission => omission.reason))
  return otherReasons.length === 0 ? reason : 'unsupportedFile'
}

/**
 * Reads the recipes of `file`, which is { name, size, readBytes(offset, length) }, one at a time. It awaits `onRecipe`
 * with each result of convertExportedRecipe and its `readPhoto()`, which is null without a photo. Resolves to what it
 * left out, as [{ reason, name }]. Rejects with an ArchiveError if it finds no recipe.
 */
export async function readRecipeArchive(file, { onRecipe, onProgress }) {
  checkLimit('file.size', file.size, MAX_FILE_BYTES)
  const signature = await readSignature(file)
  if (signature.includes(BACKUP_FORMAT)) throw new ArchiveError('backupFile', `${file.name} is a backup`)

  const reader = new ArchiveReader({ onRecipe, onProgress })
  await reader.readFile(file.name, () => file)
  if (reader.recipeCount === 0) throw new ArchiveError(findFailureCode(reader.omissions), `${file.name} has no recipe`)
  return reader.omissions
}
