import { isDescriptor, splitFoldedWords } from '../food/foodWords'
import { buildPhraseSource, findFoldedMatches } from '../quantity/textScanning'
import { LANGUAGES } from '../recipe/enums'
import { INGREDIENT_VOCABULARY } from './ingredientVocabulary'

const PARENTHESIS = /\(((?:[^()]|\([^()]*\))*)\)/g
const NESTED_PARENTHESIS = /^\(([^()]*)\)$/
const CLAUSE_SEPARATOR = /,(?!\d)|;|: | [-–—] /g
const EDGE_PUNCTUATION = /^[\s,;:–—-]+|[\s,;:–—-]+$/g
const REMARK_PATTERNS = Object.fromEntries(
  LANGUAGES.map(language => [
    language,
    new RegExp(` (?:or )?${buildPhraseSource(INGREDIENT_VOCABULARY[language].remarks)}(?![a-z])`, 'g'),
  ]),
)

export function trimPunctuation(text) {
  return text.replace(EDGE_PUNCTUATION, '')
}

// The comma of "boneless, skinless chicken" follows no noun, and that of "salt, pepper" starts another food.
function startsNote(text, index, { language, hasAmount }) {
  const isDescription = word => isDescriptor(word, language)
  const wordsAfter = splitFoldedWords(text.slice(index))
  if (wordsAfter.every(isDescription)) return true
  if (splitFoldedWords(text.slice(0, index)).every(isDescription)) return false
  return hasAmount
}

function findNoteIndex(text, options) {
  const separator = [...text.matchAll(CLAUSE_SEPARATOR)].find(({ index }) => startsNote(text, index, options))
  const [remark] = findFoldedMatches(text, REMARK_PATTERNS[options.language])
  return Math.min(separator?.index ?? text.length, remark?.start ?? text.length)
}

/** Splits the text beside an amount into { name, notes }. `options` is { language, hasAmount }. */
export function splitNameAndNotes(text, options) {
  const parentheses = [...text.matchAll(PARENTHESIS)].map(([, content]) => content.replace(NESTED_PARENTHESIS, '$1'))
  const plainText = trimPunctuation(text.replace(PARENTHESIS, '').replace(/ +(?=[ ,])/g, ''))
  const noteIndex = findNoteIndex(plainText, options)
  return {
    name: trimPunctuation(plainText.slice(0, noteIndex)),
    notes: [...parentheses, plainText.slice(noteIndex)],
  }
}
