import { MIN_PART_LENGTH } from './matchTerms'
import { collapseDigraphs, listBases, splitFoldedWords, splitTokens } from './searchWords'

const MIN_UNFINISHED_WORD_LENGTH = 6
const MAX_CANDIDATE_COUNT = 4

/** Returns whether `isMatch(candidateRest, typedRest)` holds after one wrong, extra, missing or swapped letter. */
function matchesAfterTypo(typedWord, candidate, isMatch) {
  let offset = 0
  while (offset < typedWord.length && typedWord[offset] === candidate[offset]) offset++
  const matchesRest = (typedCount, candidateCount) =>
    isMatch(candidate.slice(offset + candidateCount), typedWord.slice(offset + typedCount))
  const isSwap = typedWord[offset] === candidate[offset + 1] && typedWord[offset + 1] === candidate[offset]
  return matchesRest(1, 1) || matchesRest(1, 0) || matchesRest(0, 1) || (isSwap && matchesRest(2, 2))
}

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

  const isEqual = (rest, typedRest) => rest === typedRest
  const similarWords = candidates.filter(
    word => Math.abs(word.length - typedWord.length) <= 1 && matchesAfterTypo(typedWord, word, isEqual),
  )
  if (similarWords.length > 0 || typedWord.length < MIN_UNFINISHED_WORD_LENGTH) return similarWords
  return candidates.filter(word => matchesAfterTypo(typedWord, word, (rest, typedRest) => rest.startsWith(typedRest)))
}

/** Returns the tokens of the most frequent words that are one typo away from `token`, spelled as in the recipes. */
export function listCorrections({ wordIndexes, language }, token) {
  const typedWord = splitFoldedWords(token.text).join('')
  if (typedWord.length < MIN_PART_LENGTH) return []

  const similarWords = [...new Set([token.word, typedWord])]
    .filter(word => word.length >= MIN_PART_LENGTH)
    .flatMap(word => findSimilarWords(wordIndexes, word))
  return [...new Set(similarWords.map(word => collapseDigraphs(word, language)))]
    .map(word => ({ word, entries: wordIndexes.flatMap(wordIndex => wordIndex.entriesByWord.get(word) ?? []) }))
    .sort((first, second) => second.entries.length - first.entries.length)
    .slice(0, MAX_CANDIDATE_COUNT)
    .flatMap(
      ({ word, entries }) => splitTokens(entries[0]?.text ?? '', language).find(other => other.word === word) ?? [],
    )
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
