import { buildPhraseSource } from '../../quantity/textScanning'
import { splitUnicodeWords } from '../../text/splitText'
import { DE_VOCABULARY } from './de'
import { EN_VOCABULARY } from './en'
import { TR_VOCABULARY } from './tr'

/** docs/importer.md describes each list. */
export const PAGE_VOCABULARY = { en: EN_VOCABULARY, de: DE_VOCABULARY, tr: TR_VOCABULARY }

// "…" stands for any words before or after a phrase, and "_" for one word after it.
const WILDCARD_LENGTHS = { '…': Infinity, _: 1 }

/** Returns the folded words of `text`, without numbers. "geht's" and "gehts" give the same word. */
export const splitLetterWords = text => splitUnicodeWords(text.replace(/['’]/g, '').replace(/[\d¼-¾⅐-⅞]+/g, ' '))

// A text can mix languages, so each list is used with the phrases of all of them.
export const collectPhrases = listName => Object.values(PAGE_VOCABULARY).flatMap(lists => lists[listName] ?? [])

/** Returns a regular expression source for the list `listName`, or for its sublist `key`. */
export const buildVocabularySource = (listName, key) =>
  buildPhraseSource(collectPhrases(listName).flatMap(entry => (key ? entry[key] : entry)))

/** Returns the first phrase of a list, which is the one that shared text prints. */
export const getHeading = (listName, language) => PAGE_VOCABULARY[language][listName][0].replaceAll('…', '').trim()

// A map lookup per word is several times faster than a long alternation in an interpreted regular expression.
function createPhraseMatcher(listName) {
  const phrasesByFirstWord = new Map()
  for (const text of collectPhrases(listName)) {
    const words = splitLetterWords(text)
    const phrase = { words, hasOpenStart: text.startsWith('…'), tailLength: WILDCARD_LENGTHS[text.at(-1)] ?? 0 }
    phrasesByFirstWord.set(words[0], [...(phrasesByFirstWord.get(words[0]) ?? []), phrase])
  }

  const hasWord = Map.prototype.has.bind(phrasesByFirstWord)
  const findPhrasesAt = (words, index) =>
    phrasesByFirstWord.get(words[index])?.filter(phrase => phrase.words.every((word, i) => words[index + i] === word))
  const matchesAt = (words, index) => findPhrasesAt(words, index)?.length > 0
  const matchesPart = words => words.some(hasWord) && words.some((word, index) => matchesAt(words, index))

  function matchesLine(words, allowsWildcards = true) {
    if (!matchesPart(words)) return false
    let matchedCount = 0
    words.forEach((word, index) => {
      for (const { words: phraseWords, hasOpenStart, tailLength } of findPhrasesAt(words, index) ?? []) {
        if (index > matchedCount && !(allowsWildcards && hasOpenStart)) continue
        matchedCount = Math.max(matchedCount, index + phraseWords.length + (allowsWildcards ? tailLength : 0))
      }
      if (matchedCount === index && PHRASES.fillers.hasWord(word)) matchedCount++
    })
    return matchedCount >= words.length
  }

  const matchesStart = words => matchesAt(words, 0)
  return { hasWord, matchesStart, matchesPart, matchesLine, matchesWhole: words => matchesLine(words, false) }
}

const LIST_NAMES = Object.keys(EN_VOCABULARY).filter(name => Array.isArray(EN_VOCABULARY[name]))

/**
 * For each list, tests a line's `words`. `matchesLine` requires that every word belongs to a phrase, to its wildcard
 * or to the fillers: the buttons match "Print this recipe", but not "Pin bone the salmon". `matchesWhole` ignores
 * wildcards.
 */
export const PHRASES = Object.fromEntries(LIST_NAMES.map(listName => [listName, createPhraseMatcher(listName)]))
