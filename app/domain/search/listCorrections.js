import { indexRecords } from '../records/recordLists'
import { classifyTypo, TYPO_COSTS } from './classifyTypo'
import { MIN_PART_LENGTH } from './matchTerms'
import { collapseDigraphs, listBases, splitFoldedWords, splitTokens } from './searchWords'

const MIN_UNFINISHED_WORD_LENGTH = 6
const MIN_DISTINCTIVE_LENGTH = 7
const MAX_CANDIDATE_COUNT = 4
const MAX_COST_DIFFERENCE = 1

/** Returns `{ word, cost }` for each indexed word that is one typo away from `typedWord`, or else from its start. */
function findSimilarWords(wordIndexes, typedWord) {
  // One typo leaves the letters before or those after the middle letter intact.
  const middleOffset = Math.floor(typedWord.length / 2)
  const [head, tail] = [typedWord.slice(0, middleOffset), typedWord.slice(middleOffset + 1)]
  // A tail of one letter is in most words, but then the candidate ends with it.
  const findByTail = wordIndex =>
    typedWord.length < MIN_UNFINISHED_WORD_LENGTH
      ? wordIndex.findWordsEndingWith(tail)
      : wordIndex.findWordsContaining(tail)
  const candidates = [].concat(...wordIndexes.flatMap(index => [index.findWordsStartingWith(head), findByTail(index)]))

  const classifyWords = (words, isMatch) =>
    words.map(word => ({ word, cost: classifyTypo(typedWord, word, isMatch) })).filter(({ cost }) => cost !== null)
  const similarWords = classifyWords(
    candidates.filter(word => Math.abs(word.length - typedWord.length) <= 1),
    (rest, typedRest) => rest === typedRest,
  )
  if (similarWords.length > 0 || typedWord.length < MIN_UNFINISHED_WORD_LENGTH) return similarWords
  return classifyWords(candidates, (rest, typedRest) => rest.startsWith(typedRest))
}

/**
 * Returns `{ corrected, cost, isDoubtful }` for the words that are one typo away from `token`: the likeliest typos
 * first, then the most frequent words. `corrected` is a token that is spelled as in the recipes.
 */
export function listCorrections({ wordIndexes, language }, token) {
  const typedWord = splitFoldedWords(token.text).join('')
  if (typedWord.length < MIN_PART_LENGTH) return []

  const similarWords = [...new Set([token.word, typedWord])]
    .filter(word => word.length >= MIN_PART_LENGTH)
    .flatMap(word => findSimilarWords(wordIndexes, word))
    .map(({ word, cost }) => ({ word: collapseDigraphs(word, language), cost }))
  return [...indexRecords(similarWords, 'word').values()]
    .map(({ word, cost }) => ({
      word,
      cost,
      entries: wordIndexes.flatMap(index => index.entriesByWord.get(word) ?? []),
    }))
    .sort((first, second) => first.cost - second.cost || second.entries.length - first.entries.length)
    .slice(0, MAX_CANDIDATE_COUNT)
    .filter(({ cost }, _, [likeliest]) => cost - likeliest.cost <= MAX_COST_DIFFERENCE)
    .map(({ word, cost, entries }) => ({
      corrected: splitTokens(entries[0]?.text ?? '', language).find(other => other.word === word),
      cost,
      // A word that the catalog lacks is often one arbitrary letter away from a rare one: "durian" and "Durban".
      isDoubtful:
        cost === TYPO_COSTS.arbitraryLetter && entries.length === 1 && typedWord.length < MIN_DISTINCTIVE_LENGTH,
    }))
    .filter(({ corrected }) => corrected)
}

/** Returns the tokens of the two indexed words that `word` consists of, such as "Kürbis" and "Risotto", or null. */
export function splitCompound({ wordIndexes, language }, { word, text }) {
  const isIndexed = part =>
    listBases(part, language).some(base => wordIndexes.some(index => index.entriesByWord.has(base)))
  for (let offset = word.length - MIN_PART_LENGTH; offset >= MIN_PART_LENGTH; offset--) {
    if (!isIndexed(word.slice(offset)) || !isIndexed(word.slice(0, offset))) continue

    // Folding can change the length, and then the offset does not apply to `text`.
    const spelling = text.length === word.length ? text : word
    return splitTokens(`${spelling.slice(0, offset)} ${spelling.slice(offset)}`, language)
  }
  return null
}
