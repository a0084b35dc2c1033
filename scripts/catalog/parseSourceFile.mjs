import { load, YAMLException } from 'js-yaml'
import { createProblem } from './problems.mjs'
import { dictionaryIdSchema } from './schemas.mjs'

function rejectFile(file, messages) {
  return { entries: [], problems: messages.map(message => createProblem({ file }, message)) }
}

// Array indexes print 1-based, like the step numbers in the rules' messages.
function formatIssue({ path, message }) {
  const location = path.map(key => (typeof key === 'number' ? `#${key + 1}` : key)).join(' ')
  return location ? `${location}: ${message}` : message
}

function createSchemaProblems(entry, parseResult) {
  return (parseResult.error?.issues ?? []).map(issue => createProblem(entry, formatIssue(issue)))
}

// Each entry is parsed separately, so that one invalid entry does not hide the problems of the others.
function parseEntries(file, idValuePairs, schema) {
  const results = idValuePairs.map(([id, value]) => [{ file, id }, schema.safeParse(value)])
  return {
    entries: results.filter(([, result]) => result.success).map(([entry, result]) => ({ ...entry, ...result.data })),
    problems: results.flatMap(([entry, result]) => createSchemaProblems(entry, result)),
  }
}

export function parseList(file, content, schema) {
  if (!Array.isArray(content)) return rejectFile(file, ['expected a YAML sequence'])
  const idValuePairs = content.map((value, index) => [value?.id ?? `entry #${index + 1}`, value])
  return parseEntries(file, idValuePairs, schema)
}

export function parseDictionary(file, content, schema) {
  const isMapping = content !== null && typeof content === 'object' && !Array.isArray(content)
  if (!isMapping) return rejectFile(file, ['expected a YAML mapping'])
  const { entries, problems } = parseEntries(file, Object.entries(content), schema)
  const idProblems = entries.flatMap(entry => createSchemaProblems(entry, dictionaryIdSchema.safeParse(entry.id)))
  return { entries, problems: [...problems, ...idProblems] }
}

/** Returns `{ entries, problems }`. `parseContent` is `parseList` or `parseDictionary`. */
export function parseSourceFile({ file, text }, { parseContent, schema }) {
  try {
    return parseContent(file, load(text.normalize('NFC')), schema)
  } catch (error) {
    if (!(error instanceof YAMLException)) throw error
    // The lines after the first one of a YAML error are a source excerpt.
    return rejectFile(file, [error.message.split('\n')[0]])
  }
}
