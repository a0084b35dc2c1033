import { ArchiveError } from './archiveError'
import { gunzipBytes } from './decompress'
import { getExtension } from './filePaths'
import { croutonFormat } from './formats/crouton'
import { mealieFormat } from './formats/mealie'
import { melaFormat } from './formats/mela'
import { paprikaFormat } from './formats/paprika'
import { schemaOrgFormat } from './formats/schemaOrg'
import { tandoorFormat } from './formats/tandoor'
import { readTextFields } from './formats/textFile'
import { readWholeFile } from './zipReader'

// In order of precedence: Mealie's fields resemble those of schema.org.
const JSON_FORMATS = [paprikaFormat, melaFormat, croutonFormat, tandoorFormat, mealieFormat, schemaOrgFormat]
const JSON_EXTENSIONS = ['json', 'jsonld', ...JSON_FORMATS.flatMap(format => format.extension ?? [])]
const TEXT_EXTENSIONS = ['txt', 'text', 'md', 'markdown', 'org']
const GZIP_SIGNATURE = /^\x1f/
const JSON_SIGNATURE = /^[\s[]*\{\s*"/
// As in [{ "@graph": [recipe] }]
const MAX_JSON_DEPTH = 3

export const RECIPE_EXTENSIONS = [...JSON_EXTENSIONS, ...TEXT_EXTENSIONS]

function decodeText(bytes) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes)
  } catch (error) {
    throw new ArchiveError('textEncoding', error.message)
  }
}

function mapRecord(record, { appName, schema, mapFields }) {
  return { appName, ...mapFields(schema.parse(record)) }
}

function findRecipes(value, depth = 0) {
  if (typeof value !== 'object' || value === null || depth > MAX_JSON_DEPTH) return []
  const format = JSON_FORMATS.find(({ isRecipe }) => isRecipe(value))
  return format ? [mapRecord(value, format)] : Object.values(value).flatMap(child => findRecipes(child, depth + 1))
}

function readJsonRecipes(bytes, extension) {
  const value = JSON.parse(decodeText(bytes))
  const format = JSON_FORMATS.find(candidate => candidate.extension === extension)
  const recipes = format ? [mapRecord(value, format)] : findRecipes(value)
  if (recipes.length === 0) throw new ArchiveError('unsupportedFile', 'The JSON has no recipe in a known format')
  return recipes
}

/**
 * Resolves to the fields of each recipe in a `file` that is no ZIP. A file picker can rename a file, so its
 * `signature`, the text of its first bytes, takes precedence over its extension.
 */
export async function readRecipeFile(file, signature) {
  const extension = getExtension(file.name)
  if (GZIP_SIGNATURE.test(signature) && extension !== 'gz') {
    return readJsonRecipes(gunzipBytes(await readWholeFile(file)), paprikaFormat.extension)
  }
  if (JSON_SIGNATURE.test(signature) || JSON_EXTENSIONS.includes(extension)) {
    return readJsonRecipes(await readWholeFile(file), extension)
  }
  if (TEXT_EXTENSIONS.includes(extension) || (extension === '' && !signature.includes('\0'))) {
    return [readTextFields(decodeText(await readWholeFile(file)))]
  }
  throw new ArchiveError(file.size === 0 ? 'truncatedFile' : 'unsupportedFile', `${file.name} has no known format`)
}
