import { foldText } from '../../text/foldText'
import { collectPhrases, PHRASES, splitLetterWords } from '../vocabulary/pageVocabulary'

const MAX_SEARCH_LENGTH = 400
const MAX_CLAUSE_COUNT = 12
// The dot of "10 Min. backen" ends no clause.
const CLAUSE_SEPARATOR = /(?:[,;:!]|(?<!\b(?:min|std|ca|dk|pck))\.) | [-–—] /
const MIN_WORD_COUNTS = { clause: 3, sentence: 10 }
const LEADING_VERBS = new Set(collectPhrases('leadingVerbs').map(foldText))
// "unterrühren", "ekleyin"
const FINAL_VERB = new RegExp(`^(?:${collectPhrases('finalVerbSource').join('|')})$`)

function splitClauses({ foldedText, words }) {
  if (!/[(.,;:!–—-]./.test(foldedText)) return [words]
  const text = foldedText.slice(0, MAX_SEARCH_LENGTH).replace(/\([^()]*\)/g, '')
  return text.split(CLAUSE_SEPARATOR, MAX_CLAUSE_COUNT).map(splitLetterWords)
}

// "slice the lemon", but not "slice of lemon"
export const hasLeadingVerb = (words, index = 0) => LEADING_VERBS.has(words[index]) && words[index + 1] !== 'of'
// "4 Eier unterrühren", but not "Öl zum Braten"
export const endsWithVerb = words => FINAL_VERB.test(words.at(-1) ?? '') && !PHRASES.purposeWords.hasWord(words.at(-2))

/** Returns whether `line` ends a clause with a cooking verb. In "2 Eier, trennen" the verb belongs to a remark. */
export const hasFinalVerb = line =>
  splitClauses(line).some((words, index) => (!index || words.length >= MIN_WORD_COUNTS.clause) && endsWithVerb(words))

/** Returns whether a clause of `line` has a cooking verb where its language puts a command: first or last. */
export function hasCommand(line) {
  const { text, words, endsSentence } = line
  if (text.endsWith('?')) return false
  if (endsSentence || words.length >= (text.endsWith(':') ? MIN_WORD_COUNTS.clause : MIN_WORD_COUNTS.sentence))
    return splitClauses(line).some(clauseWords => hasLeadingVerb(clauseWords) || endsWithVerb(clauseWords))
  // "Garnish" is a label, and "leeks, cut into rings" is an ingredient with a remark.
  return text.includes(' ') ? hasLeadingVerb(words) || hasFinalVerb(line) : !text.endsWith(':') && endsWithVerb(words)
}

/** Returns whether any word of `line` is a cooking verb. */
export const hasCookingVerb = ({ words }) =>
  words.some((word, index) => hasLeadingVerb(words, index) || FINAL_VERB.test(word))
