import { appendToKey } from '../records/groupByKey'
import { collapseDigraphs, isIgnoredWord, splitFoldedWords } from './searchWords'

const SEPARATOR = '\n'

/**
 * An inverted index of entries `{ field, text, recipeIndexes }`, which it takes from `entryIterator` in as many calls
 * of `indexEntries` as the caller likes. An entry with `isWholeName` is found only by its complete text.
 */
export class WordIndex {
  entriesByWord = new Map()
  // A name is a complete text without spaces and ignored words, so "meat loaf" equals "Classic Meatloaf".
  entriesByName = new Map()
  isComplete = false
  // One native search through all words is much faster than an interpreted call per word.
  #joinedWords = ''
  #entryIterator
  #language

  constructor(entryIterator, language) {
    this.#entryIterator = entryIterator
    this.#language = language
  }

  indexEntries(maxEntryCount = Infinity) {
    for (let entryCount = 0; entryCount < maxEntryCount && !this.isComplete; entryCount++) {
      const { value: entry, done } = this.#entryIterator.next()
      this.isComplete = done
      if (done) this.#joinedWords = ['', ...this.entriesByWord.keys(), ''].join(SEPARATOR)
      else this.#addEntry(entry)
    }
  }

  findWordsContaining(substring) {
    const joinedWords = this.#joinedWords
    const words = []
    for (let offset = joinedWords.indexOf(substring); offset !== -1;) {
      const endOffset = joinedWords.indexOf(SEPARATOR, offset + 1)
      words.push(joinedWords.slice(joinedWords.lastIndexOf(SEPARATOR, offset) + 1, endOffset))
      offset = joinedWords.indexOf(substring, endOffset)
    }
    return words
  }

  findWordsStartingWith(prefix) {
    return this.findWordsContaining(SEPARATOR + prefix)
  }

  findWordsEndingWith(suffix) {
    return this.findWordsContaining(suffix + SEPARATOR)
  }

  #addEntry(entry) {
    const language = this.#language
    let name = ''
    for (const foldedWord of splitFoldedWords(entry.text)) {
      const word = collapseDigraphs(foldedWord, language)
      const isIgnored = isIgnoredWord(word, language)
      if (!isIgnored) name += word
      // A title or a tag can consist of ignored words, but "Kuchen" must not match the chapter "Schnelle Küche".
      if (entry.isWholeName || (isIgnored && entry.field === 'chapter')) continue

      appendToKey(this.entriesByWord, word, entry)
      // A digraph can span the parts of a compound, and "eis" must find "Mangoeis".
      if (foldedWord !== word) appendToKey(this.entriesByWord, foldedWord, entry)
    }
    appendToKey(this.entriesByName, name, entry)
  }
}
