import { findMatches } from '../../text/findMatches'
import { isDescriptor } from '../../food/foodWords'
import { NUMBER_SOURCE } from '../../quantity/parseNumber'
import { buildPhraseSource, findFoldedMatches } from '../../quantity/textScanning'
import { UNIT_SOURCE } from '../../quantity/unitLookup'
import { mapLanguages } from '../../recipe/mapLanguages'
import { splitUnicodeWords } from '../../text/splitText'
import { INGREDIENT_VOCABULARY } from '../vocabulary/ingredientVocabulary'
import { FURTHER_AMOUNT_SOURCES } from './quantityPatterns'

const PARENTHESIS = /\(((?:[^()]|\([^()]*\))*)\)/g
const NESTED_PARENTHESIS = /^\(([^()]*)\)$/
const CLAUSE_SEPARATOR = /,(?!\d)|;|: | [-–—] /g
const EDGE_PUNCTUATION = /^[\s,;:–—-]+|(?<![\s,;:–—-])[\s,;:–—-]+$/g
const MAX_SEPARATOR_COUNT = 3
const MAX_DESCRIPTION_LENGTH = 60
// "sugar 200 g" after "1 cup": the second amount scales only as part of the note.
const SECOND_AMOUNT = `${NUMBER_SOURCE} ?${UNIT_SOURCE}$`

function compileRemarks(language) {
  const remark = buildPhraseSource(INGREDIENT_VOCABULARY[language].remarks)
  const furtherAmount = `${FURTHER_AMOUNT_SOURCES[language]}${NUMBER_SOURCE}(?! ?%|[.,]\\d|-[a-z])`
  return new RegExp(` (?:(?<furtherAmount>${furtherAmount})|${remark}(?![a-z])|${SECOND_AMOUNT})`, 'g')
}

const REMARK_PATTERNS = mapLanguages(compileRemarks)

export function trimPunctuation(text) {
  return text.replace(EDGE_PUNCTUATION, '')
}

function isDescription(text, language) {
  return text.length <= MAX_DESCRIPTION_LENGTH && splitUnicodeWords(text).every(word => isDescriptor(word, language))
}

// The comma of "boneless, skinless chicken" follows no noun, and that of "salt, pepper" starts another food.
function startsNote(text, index, { language, hasAmount }) {
  return isDescription(text.slice(index), language) || (hasAmount && !isDescription(text.slice(0, index), language))
}

function splitAtNote(text, options) {
  const separator = findMatches(text, CLAUSE_SEPARATOR)
    .slice(0, MAX_SEPARATOR_COUNT)
    .find(({ index }) => startsNote(text, index, options))
  const [remark] = findFoldedMatches(text, REMARK_PATTERNS[options.language])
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
