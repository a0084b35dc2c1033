import { createArchiveError } from './archiveError'
import { convertExportedRecipe } from './convertExportedRecipe'
import { findExportFormat } from './exportFormats'
import { MAX_ENTRY_BYTES, MAX_ENTRY_COUNT, MAX_FILE_BYTES } from './limits'
import { listZipEntries, readZipEntry } from './zipReader'

const SIGNATURE_BYTES = 64
const ZIP_SIGNATURE = /^PK[\x03\x05]/
const HTML_SIGNATURE = /^\s*<(?:!doctype html|html)/i
const HTML_FILE_NAME = /\.html?$/i
// A file picker can rename a file, so a single recipe is recognized by its content.
const SINGLE_RECIPE_SIGNATURES = [
  { pattern: /^\x1f/, extension: '.paprikarecipe' },
  { pattern: /^\s*\{/, extension: '.melarecipe' },
]

function getFileName(path) {
  return path.slice(path.lastIndexOf('/') + 1).normalize('NFC')
}

function checkLimit(name, value, limit) {
  if (value > limit) throw createArchiveError('fileTooLarge', `${name} is ${value}; the limit is ${limit}`)
}

async function readRecipe(fileName, { appName, decompress, schema }, readBytes) {
  const entryName = fileName.replace(/\.\w+$/, '')
  try {
    const json = new TextDecoder().decode(decompress(await readBytes()))
    return convertExportedRecipe(schema.parse(JSON.parse(json)), { appName, entryName })
  } catch (cause) {
    throw Object.assign(new Error(`Cannot read ${fileName}: ${cause.message}`, { cause }), { entryName })
  }
}

async function openZipArchive(file) {
  const zipEntries = (await listZipEntries(file)).map(entry => ({ ...entry, fileName: getFileName(entry.path) }))
  // macOS adds a hidden "._" metadata file for each file when it compresses a directory.
  const fileEntries = zipEntries.filter(({ fileName }) => fileName !== '' && !fileName.startsWith('.'))
  if (fileEntries.length === 0) throw createArchiveError('emptyArchive', `${file.name} contains no files`)

  const recipeEntries = fileEntries.filter(({ fileName }) => findExportFormat(fileName))
  if (recipeEntries.length === 0) {
    const hasHtml = fileEntries.some(({ fileName }) => HTML_FILE_NAME.test(fileName))
    throw createArchiveError(hasHtml ? 'htmlExport' : 'unsupportedFile', `${file.name} contains no recipe files`)
  }
  checkLimit('entryCount', recipeEntries.length, MAX_ENTRY_COUNT)

  function readEntry(index) {
    const entry = recipeEntries[index]
    return readRecipe(entry.fileName, findExportFormat(entry.fileName), () => readZipEntry(file, entry))
  }
  return { entryCount: recipeEntries.length, readEntry }
}

async function openSingleRecipe(file, format) {
  checkLimit('file.size', file.size, MAX_ENTRY_BYTES)
  try {
    const entry = await readRecipe(getFileName(file.name), format, () => file.readBytes(0, file.size))
    return { entryCount: 1, readEntry: async () => entry }
  } catch (error) {
    throw createArchiveError(findExportFormat(file.name) ? 'truncatedFile' : 'unsupportedFile', error.message)
  }
}

/**
 * Opens a Paprika or Mela export, where `file` is { name, size, readBytes(offset, length) }. Resolves to
 * { entryCount, readEntry(index) }, or rejects with an error whose `code` names the cause (see createArchiveError).
 * readEntry resolves to { externalId, recipe, note, isFavorite, photoCount }, or rejects with an error that has
 * `entryName`.
 */
export async function openRecipeArchive(file) {
  checkLimit('file.size', file.size, MAX_FILE_BYTES)
  if (file.size === 0) throw createArchiveError('truncatedFile', `${file.name} has 0 bytes`)

  const signature = new TextDecoder().decode(await file.readBytes(0, Math.min(file.size, SIGNATURE_BYTES)))
  if (ZIP_SIGNATURE.test(signature)) return openZipArchive(file)

  const singleRecipe = SINGLE_RECIPE_SIGNATURES.find(({ pattern }) => pattern.test(signature))
  if (singleRecipe) return openSingleRecipe(file, findExportFormat(singleRecipe.extension))

  const isHtml = HTML_SIGNATURE.test(signature) || HTML_FILE_NAME.test(file.name)
  throw createArchiveError(isHtml ? 'htmlExport' : 'unsupportedFile', `${file.name} is not a Paprika or Mela export`)
}
