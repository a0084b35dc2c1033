import { buildPhraseSource } from '../../quantity/textScanning'
import { foldText } from '../../text/foldText'
import { DE_VOCABULARY } from './de'
import { EN_VOCABULARY } from './en'
import { TR_VOCABULARY } from './tr'

/** docs/importer.md describes each list. */
export const PAGE_VOCABULARY = { en: EN_VOCABULARY, de: DE_VOCABULARY, tr: TR_VOCABULARY }

const APOSTROPHES = /['’]/g
const WORD = /[a-z©]+/g

/** Returns the words of `foldedText`, without numbers and punctuation. */
export function splitWords(foldedText) {
  return foldedText.replace(APOSTROPHES, '').match(WORD) ?? []
}

// A page can mix languages, so each list is used with the phrases of all of them.
function collectPhrases(selectList) {
  return Object.values(PAGE_VOCABULARY).flatMap(selectList)
}

/** Returns a regular expression source for the list that `selectList` picks from each language's vocabulary. */
export function buildVocabularySource(selectList) {
  return buildPhraseSource(collectPhrases(selectList))
}

function groupPhrases(phrases, wordIndex) {
  const phrasesByWord = new Map()
  for (const phrase of phrases) {
    const word = phrase.at(wordIndex)
    phrasesByWord.set(word, [...(phrasesByWord.get(word) ?? []), phrase])
  }
  return phrasesByWord
}

function hasPhraseAt(words, index, phrase) {
  return phrase.every((word, offset) => words[index + offset] === word)
}

// A map lookup per word is several times faster than a long alternation in an interpreted regular expression.
function createPhraseMatcher(listName) {
  const phrases = collectPhrases(vocabulary => vocabulary[listName]).map(phrase => splitWords(foldText(phrase)))
  const phrasesByFirstWord = groupPhrases(phrases, 0)
  const phrasesByLastWord = groupPhrases(phrases, -1)

  function matchesAt(words, index) {
    return phrasesByFirstWord.get(words[index])?.some(phrase => hasPhraseAt(words, index, phrase)) ?? false
  }

  function matchesEnd(words, minLength = 0) {
    const endsWithPhrase = phrase =>
      phrase.length >= minLength && hasPhraseAt(words, words.length - phrase.length, phrase)
    return phrasesByLastWord.get(words[words.length - 1])?.some(endsWithPhrase) ?? false
  }

  return {
    hasWord: word => phrasesByFirstWord.has(word),
    matchesStart: words => matchesAt(words, 0),
    matchesPart: words => words.some((word, index) => matchesAt(words, index)),
    matchesWhole: words => matchesEnd(words, words.length),
    matchesEnd,
  }
}

const LIST_NAMES = Object.keys(EN_VOCABULARY).filter(name => Array.isArray(EN_VOCABULARY[name]))

/** For each list, tests whether a line's `words` start with, contain, equal or end with one of its phrases. */
export const PHRASES = Object.fromEntries(LIST_NAMES.map(listName => [listName, createPhraseMatcher(listName)]))
