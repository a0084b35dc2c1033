import { PHRASES } from '../vocabulary/pageVocabulary'
import { isClauseFinalVerb, isCookingVerb } from './lineShapes'

const MAX_SEARCHED_WORDS = 40
const MIN_CLAUSE_WORDS = 5

// The verb in "cream, to serve" or "Öl zum Braten" only gives a purpose.
function isPurpose(words, index) {
  return PHRASES.purposeWords.hasWord(words[index - 1])
}

function hasVerb(words) {
  return words.slice(0, MAX_SEARCHED_WORDS).some((word, index) => isCookingVerb(word) && !isPurpose(words, index))
}

// In a few words only the position tells "slice lemon" from "lemon slice".
function isShortCommand(words) {
  if (words.length < 2) return false
  return isCookingVerb(words[0]) || (isClauseFinalVerb(words.at(-1)) && !isPurpose(words, words.length - 1))
}

/** Returns whether a classified `line` is a sentence that opens with a label such as "Tip:" or "Storage:". */
export function isLabeledNote({ words }) {
  return PHRASES.endHeadings.matchesStart(words) && !PHRASES.nonHeadings.matchesStart(words)
}

/** Returns whether a classified `line` tells the cook to do something. */
export function isInstruction(line) {
  const { kind, words, isNumbered, endsSentence } = line
  if (kind === 'ingredient') return endsSentence && (isNumbered || hasVerb(words))
  if (kind === 'sentence') return isNumbered || (hasVerb(words) && !isLabeledNote(line))
  if (kind !== 'phrase') return false
  return isNumbered || (words.length >= MIN_CLAUSE_WORDS ? hasVerb(words) : isShortCommand(words))
}
