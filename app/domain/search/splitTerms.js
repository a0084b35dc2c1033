import { findFamilyEntries, findNamedEntries, isFoodEntry, isPhraseEntry, LEVELS, matchPhrase } from './matchTerms'
import { SEARCH_VOCABULARY } from './searchVocabulary'
import { isIgnoredWord } from './searchWords'

const MAX_PHRASE_WORD_COUNT = 4

/** Splits `tokens` at each comma or conjunction, its `separator`. Ignored words count only if there are no others. */
function splitClauses(tokens, language) {
  const isSignificant = ({ word }) => word !== '' && !isIgnoredWord(word, language)
  if (!tokens.some(isSignificant)) return [{ tokens: tokens.filter(token => token.word !== '') }]

  const { stopWords } = SEARCH_VOCABULARY[language]
  const clauses = [{ tokens: [] }]
  for (const token of tokens) {
    if (isSignificant(token)) clauses.at(-1).tokens.push(token)
    else if (!stopWords.includes(token.word)) clauses.push({ separator: token.word, tokens: [] })
  }
  return clauses
}

const getWords = tokens => tokens.map(token => token.word)
const createTerm = (tokens, negatedWords = null) => ({ tokens, words: getWords(tokens), negatedWords })

function groupPhrases(searchIndex, tokens) {
  if (tokens.length === 0) return []
  const isPhrase = length => findNamedEntries(searchIndex, getWords(tokens.slice(0, length))).some(isPhraseEntry)
  let length = Math.min(tokens.length, MAX_PHRASE_WORD_COUNT)
  while (length > 1 && !isPhrase(length)) length--
  return [createTerm(tokens.slice(0, length)), ...groupPhrases(searchIndex, tokens.slice(length))]
}

const isNegatable = (searchIndex, words) =>
  findFamilyEntries(searchIndex, words).length > 0 ||
  matchPhrase(searchIndex, words).some(({ level, entries }) => level === LEVELS.word && entries.some(isFoodEntry))

/** Negates the food of a word such as "eggless". A built-in category, such as "meatless", keeps its own meaning. */
function applyAttachedSuffix(searchIndex, term) {
  const [word] = term.words
  const suffix = SEARCH_VOCABULARY[searchIndex.language].negationSuffixes.find(ending => word.slice(1).endsWith(ending))
  if (!suffix || term.words.length > 1) return term
  const foodWords = [word.slice(0, -suffix.length)]
  const isCategory = findNamedEntries(searchIndex, term.words).some(entry => entry.categoryKey)
  return !isCategory && isNegatable(searchIndex, foodWords) ? createTerm(term.tokens, foodWords) : term
}

/**
 * Returns the distinct terms `{ tokens, words, negatedWords }` of a query. A term is a word, a food such as
 * "olive oil", or a negation such as "no nuts" or "nut free", whose food is in `negatedWords`.
 */
export function splitTerms(searchIndex, queryTokens) {
  const { negations, affirmation, negationSuffixes } = SEARCH_VOCABULARY[searchIndex.language]
  const terms = []
  // The "without" of a list that the next clause can continue.
  let negationToken = null

  for (const { separator, tokens } of splitClauses(queryTokens, searchIndex.language)) {
    if (separator === affirmation) negationToken = null
    groupPhrases(searchIndex, tokens).forEach((term, termIndex, clauseTerms) => {
      const previousWords = clauseTerms[termIndex - 1]?.words
      if (previousWords) negationToken = negations.includes(previousWords.join()) ? terms.at(-1).tokens[0] : null

      if (negationToken && isNegatable(searchIndex, term.words)) {
        if (previousWords) terms.pop()
        terms.push(createTerm([negationToken, ...term.tokens], term.words))
      } else if (
        previousWords &&
        negationSuffixes.includes(term.words.join()) &&
        isNegatable(searchIndex, previousWords)
      ) {
        terms.push(createTerm([...terms.pop().tokens, ...term.tokens], previousWords))
      } else {
        negationToken = null
        terms.push(applyAttachedSuffix(searchIndex, term))
      }
    })
  }
  return [...new Map(terms.map(term => [term.words.join(), term])).values()]
}
