import { findMatches } from '../../text/findMatches'
import { isDescriptor, splitFoldedWords } from '../../food/foodWords'
import { NUMBER_SOURCE } from '../../quantity/parseNumber'
import { buildPhraseSource, findFoldedMatches } from '../../quantity/textScanning'
import { UNIT_SOURCE } from '../../quantity/unitLookup'
import { mapLanguages } from '../../recipe/mapLanguages'
import { INGREDIENT_VOCABULARY } from '../vocabulary/ingredientVocabulary'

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
  return new RegExp(` (?:${remark}(?![a-z])|${SECOND_AMOUNT})`, 'g')
}

const REMARK_PATTERNS = mapLanguages(compileRemarks)

export function trimPunctuation(text) {
  return text.replace(EDGE_PUNCTUATION, '')
}

// The comma of "boneless, skinless chicken" follows no noun, and that of "salt, pepper" starts another food.
function startsNote(text, index, { language, hasAmount }) {
  const isDescription = part =>
    part.length <= MAX_DESCRIPTION_LENGTH && splitFoldedWords(part).every(word => isDescriptor(word, language))
  return isDescription(text.slice(index)) || (hasAmount && !isDescription(text.slice(0, index)))
}

function findNoteIndex(text, options) {
  const separator = findMatches(text, CLAUSE_SEPARATOR)
    .slice(0, MAX_SEPARATOR_COUNT)
    .find(({ index }) => startsNote(text, index, options))
  const [remark] = findFoldedMatches(text, REMARK_PATTERNS[options.language])
  return Math.min(separator?.index ?? text.length, remark?.start ?? text.length)
}

/** Splits the text beside an amount into { name, notes }. `options` is { language, hasAmount }. */
export function splitNameAndNotes(text, options) {
  const parentheses = findMatches(text, PARENTHESIS).map(([, content]) => content.replace(NESTED_PARENTHESIS, '$1'))
  const plainText = trimPunctuation(text.replace(PARENTHESIS, '').replace(/ +(?=[ ,])/g, ''))
  const noteIndex = findNoteIndex(plainText, options)
  return {
    name: trimPunctuation(plainText.slice(0, noteIndex)),
    notes: [...parentheses, plainText.slice(noteIndex)],
  }
}
