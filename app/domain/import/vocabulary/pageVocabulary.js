import { buildPhraseSource } from '../../quantity/textScanning'
import { splitUnicodeWords } from '../../text/splitText'
import { DE_RECIPE_TEXT } from './de/recipeText'
import { EN_RECIPE_TEXT } from './en/recipeText'
import { TR_RECIPE_TEXT } from './tr/recipeText'

/** docs/importer.md describes each list. */
export const PAGE_VOCABULARY = { en: EN_RECIPE_TEXT, de: DE_RECIPE_TEXT, tr: TR_RECIPE_TEXT }

// Stands for any words before or after a phrase.
const WILDCARD = '…'
const APOSTROPHES = /['’]/g
const NUMERALS = /[\d¼-¾⅐-⅞]+/g

/** Returns the folded words of `text`, without numbers. "geht's" and "gehts" give the same word. */
export function splitLetterWords(text) {
  return splitUnicodeWords(text.replace(APOSTROPHES, '').replace(NUMERALS, ' '))
}

// A text can mix languages, so each list is used with the phrases of all of them.
export const collectPhrases = listName => Object.values(PAGE_VOCABULARY).flatMap(lists => lists[listName] ?? [])

/** Returns a regular expression source for the list `listName`, or for its sublist `key`. */
export function buildVocabularySource(listName, key) {
  return buildPhraseSource(collectPhrases(listName).flatMap(entry => (key ? entry[key] : entry)))
}

/** Returns the first phrase of a list, which is the one that shared text prints. */
export function getHeading(listName, language) {
  return PAGE_VOCABULARY[language][listName][0].replaceAll(WILDCARD, '').trim()
}

const FILLERS = new Set(collectPhrases('fillers').flatMap(splitLetterWords))

// A map lookup per word is several times faster than a long alternation in an interpreted regular expression.
function createPhraseMatcher(listName) {
  const phrasesByFirstWord = new Map()
  for (const text of collectPhrases(listName)) {
    const words = splitLetterWords(text)
    const phrase = { words, hasOpenStart: text.startsWith(WILDCARD), hasOpenEnd: text.endsWith(WILDCARD) }
    phrasesByFirstWord.set(words[0], [...(phrasesByFirstWord.get(words[0]) ?? []), phrase])
  }

  const hasWord = word => phrasesByFirstWord.has(word)

  function findPhrasesAt(words, index) {
    const phrases = phrasesByFirstWord.get(words[index]) ?? []
    return phrases.filter(phrase => phrase.words.every((word, offset) => words[index + offset] === word))
  }

  function matchesLine(words, allowsWildcards = true) {
    if (!words.some(hasWord)) return false
    let matchedCount = 0
    let hasPhrase = false
    words.forEach((word, index) => {
      for (const { words: phraseWords, hasOpenStart, hasOpenEnd } of findPhrasesAt(words, index)) {
        if (index > matchedCount && !(allowsWildcards && hasOpenStart)) continue
        matchedCount = Math.max(matchedCount, allowsWildcards && hasOpenEnd ? words.length : index + phraseWords.length)
        hasPhrase = true
      }
      if (matchedCount === index && FILLERS.has(word)) matchedCount++
    })
    return hasPhrase && matchedCount === words.length
  }

  return {
    hasWord,
    matchesStart: words => hasWord(words[0]) && findPhrasesAt(words, 0).length > 0,
    matchesEnd: words =>
      [1, 2].some(length => findPhrasesAt(words, words.length - length).some(phrase => phrase.words.length === length)),
    matchesPart: words => words.some(hasWord) && words.some((word, index) => findPhrasesAt(words, index).length > 0),
    matchesLine,
    matchesWhole: words => matchesLine(words, false),
  }
}

const LIST_NAMES = Object.keys(EN_RECIPE_TEXT).filter(name => Array.isArray(EN_RECIPE_TEXT[name]))

/**
 * For each list, tests a line's `words`. `matchesLine` requires that every word belongs to a phrase, to its wildcard
 * or to the fillers: the buttons match "Print this recipe", but not "Pin bone the salmon". `matchesWhole` ignores
 * wildcards.
 */
export const PHRASES = Object.fromEntries(LIST_NAMES.map(listName => [listName, createPhraseMatcher(listName)]))
