import { normalizeLine } from '../../import/line/normalizeText'
import { parseRecipeText } from '../../import/parseRecipeText'
import { findMatches } from '../../text/findMatches'
import { ArchiveError } from '../archiveError'
import { checkTextLength, createContentId } from '../convertExportedRecipe'

// A file with more lines outside its recipe is a saved web page.
const MAX_SURROUNDING_LINES = 30
// "![Soup](photos/soup.jpg)"
const MARKDOWN_IMAGE = /!\[[^[\]\n]*\]\(([^()\n"]+)/g
// "tags: [soup, winter]" in front matter
const FIELD_LINE = /^(tags|categories|category|description|source): (.+)$/i
const ENCLOSING_MARKS = /^[\s["'#]+|[\s\]"']+$/g

const trimValue = value => value.replace(ENCLOSING_MARKS, '')

/** Returns the fields of a text or Markdown file. It gets no review, so the lines that the parser removes join its note. */
export function readTextFields(text) {
  checkTextLength(text)
  const { title, note, removedLines, ...content } = parseRecipeText(text)
  const amountCount = content.ingredients.filter(ingredient => ingredient.amount !== null).length
  if (content.steps.length > 0 ? content.ingredients.length === 0 : amountCount < 2) {
    throw new ArchiveError('noRecipeInText', `The text has ${amountCount} amounts and ${content.steps.length} steps`)
  }

  const isWebPage = removedLines.filter(line => line.position === null).length > MAX_SURROUNDING_LINES
  const keptLines = removedLines.filter(line => line.position !== null || !isWebPage).map(line => line.text)
  const fieldLines = keptLines.map(line => FIELD_LINE.exec(line)).filter(Boolean)
  const getValues = (...keys) => fieldLines.filter(([, key]) => keys.includes(key.toLowerCase())).map(match => match[2])
  const photoPaths = findMatches(text, MARKDOWN_IMAGE).map(([, path]) => path.trim().replaceAll('%20', ' '))
  return {
    appName: 'text',
    id: createContentId(title ?? '', normalizeLine(text)),
    title: title ?? '',
    content,
    description: getValues('description').map(trimValue).join('\n'),
    notes: [note, keptLines.filter(line => !FIELD_LINE.test(line)).join('\n')],
    sources: getValues('source').map(trimValue),
    tagNames: getValues('tags', 'categories', 'category').flatMap(value => value.split(',').map(trimValue)),
    photoPaths,
    photoUrl: photoPaths[0],
    omissionReasons: isWebPage ? ['surroundingText'] : [],
  }
}
