import { foldText } from '../../text/foldText'
import { collectPhrases, PHRASES, splitLetterWords } from '../vocabulary/pageVocabulary'

const MAX_SEARCH_LENGTH = 400
const MAX_SEARCHED_WORDS = 40
const MAX_CLAUSE_COUNT = 12
const PUNCTUATION = /[(.,;:!–—-]/
const PARENTHESES = /\([^()]*\)/g
// The dot of "10 Min. backen" ends no clause.
const CLAUSE_SEPARATOR = /(?:[,;:!]|(?<!\b(?:min|std|ca|dk|pck))\.) | [-–—] /
const MIN_SENTENCE_WORDS = 10
const MIN_FULL_CLAUSE_WORDS = 3
const LEADING_VERBS = new Set(collectPhrases('leadingVerbs').map(foldText))
// "unterrühren", "ekleyin"
const FINAL_VERB = new RegExp(`^(?:${collectPhrases('finalVerbSource').join('|')})$`)
const CLAUSE_WORD = new RegExp(`^(?:${collectPhrases('clauseWordSource').join('|')})$`)

function splitClauses({ foldedText, words }) {
  if (!PUNCTUATION.test(foldedText)) return [words]
  const text = foldedText.slice(0, MAX_SEARCH_LENGTH).replace(PARENTHESES, '')
  return text.split(CLAUSE_SEPARATOR, MAX_CLAUSE_COUNT).map(splitLetterWords)
}

// "slice the lemon", but not "slice of lemon"
const isLeadingVerb = (words, index) => LEADING_VERBS.has(words[index]) && words[index + 1] !== 'of'

// "gently fold in the flour", "schäle die Zwiebel", "schneiden Sie den Lauch"
function startsWithVerb(words) {
  const index = PHRASES.adverbs.hasWord(words[0]) || words[0]?.endsWith('ly') ? 1 : 0
  return isLeadingVerb(words, index) || (words[index + 1] === 'sie' && FINAL_VERB.test(words[index]))
}

// "4 Eier unterrühren", but not "Öl zum Braten"
function endsWithVerb(words) {
  return words.length > 0 && FINAL_VERB.test(words.at(-1)) && !PHRASES.purposeWords.hasWord(words.at(-2))
}

/** Returns whether `line` ends a clause with a cooking verb. In "2 Eier, trennen" the verb belongs to a remark. */
export function hasFinalVerb(line) {
  return splitClauses(line).some(
    (words, index) => (index === 0 || words.length >= MIN_FULL_CLAUSE_WORDS) && endsWithVerb(words),
  )
}

/** Returns whether a clause of `line` has a cooking verb where its language puts a command: first or last. */
export function hasCommand(line) {
  if (line.text.endsWith('?')) return false
  if (line.endsSentence || line.words.length >= (line.text.endsWith(':') ? MIN_FULL_CLAUSE_WORDS : MIN_SENTENCE_WORDS))
    return splitClauses(line).some(words => startsWithVerb(words) || endsWithVerb(words))
  // "Garnish" is a label, and "leeks, cut into rings" is an ingredient with a remark.
  if (!line.text.includes(' ')) return !line.text.endsWith(':') && endsWithVerb(line.words)
  return startsWithVerb(line.words) || hasFinalVerb(line)
}

/** Returns true for a word that occurs in sentences and not in the names of foods: "the", "ins", "naneyi". */
export const isClauseWord = word => CLAUSE_WORD.test(word)

/** Returns whether any word of `line` is a cooking verb. */
export function hasCookingVerb({ words }) {
  return words.slice(0, MAX_SEARCHED_WORDS).some((word, index) => isLeadingVerb(words, index) || FINAL_VERB.test(word))
}
