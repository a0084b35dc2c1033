import { isDescriptor } from '../../food/foodWords'
import { findFoldedMatches } from '../../quantity/textScanning'
import { findMatches } from '../../text/findMatches'
import { splitUnicodeWords } from '../../text/splitText'
import { QUANTITY_PATTERNS } from './quantityPatterns'

const PARENTHESIS = /\(((?:[^()]|\([^()]*\))*)\)/g
const NESTED_PARENTHESIS = /^\(([^()]*)\)$/
const CLAUSE_SEPARATOR = /,(?!\d)|;|: | [-–—] /g
const EDGE_PUNCTUATION = /^[\s,;:–—-]+|(?<![\s,;:–—-])[\s,;:–—-]+$/g
const MAX_DESCRIPTION_LENGTH = 60

export const trimPunctuation = text => text.replace(EDGE_PUNCTUATION, '')

const isDescription = (text, language) =>
  text.length <= MAX_DESCRIPTION_LENGTH && splitUnicodeWords(text).every(word => isDescriptor(word, language))

// The comma of "boneless, skinless chicken" follows no noun, and that of "salt, pepper" starts another food.
const startsNote = (text, index, { language, hasAmount }) =>
  isDescription(text.slice(index), language) || (hasAmount && !isDescription(text.slice(0, index), language))

function splitAtNote(text, options) {
  const separator = findMatches(text, CLAUSE_SEPARATOR).find(({ index }) => startsNote(text, index, options))
  const [remark] = findFoldedMatches(text, QUANTITY_PATTERNS[options.language].remark)
  const noteIndex = Math.min(separator?.index ?? text.length, remark?.start ?? text.length)
  const [name, note] = [trimPunctuation(text.slice(0, noteIndex)), text.slice(noteIndex)]

  // The two amounts of "1 large or 2 small onions" share the noun.
  const lacksNoun = remark?.start === noteIndex && remark.groups.furtherAmount && isDescription(name, options.language)
  return { name: lacksNoun ? `${name} ${note.split(CLAUSE_SEPARATOR)[0].split(' ').at(-1)}` : name, note }
}

/** Splits the text beside an amount into { name, notes }. `options` is { language, hasAmount }. */
export function splitNameAndNotes(text, options) {
  const parentheses = findMatches(text, PARENTHESIS).map(([, content]) => content.replace(NESTED_PARENTHESIS, '$1'))
  const plainText = trimPunctuation(text.replace(PARENTHESIS, '').replace(/ +(?=[ ,])/g, ''))
  const { name, note } = splitAtNote(plainText, options)
  return { name, notes: [...parentheses, note] }
}
