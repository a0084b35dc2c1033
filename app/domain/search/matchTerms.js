// A match `{ entries, level }` says how well a term of the query matches some entries of the word indexes.
import { FOOD_VOCABULARY } from '../food/foodVocabulary'
import { SEARCH_VOCABULARY } from './searchVocabulary'
import { isIgnoredWord, listBases, listWordForms } from './searchWords'

export const LEVELS = { part: 0, start: 1, word: 2 }

// Shorter words occur inside most others.
export const MIN_PART_LENGTH = 3

export const isFoodEntry = entry => entry.field === 'food' || entry.field === 'product'

/** Whether the words of the entry's name are one term, as in "olive oil" and "no bake". */
export const isPhraseEntry = entry => isFoodEntry(entry) || (entry.field === 'category' && entry.isWholeName)

/** Returns the entries whose complete text is `words`, in any inflection. */
export function findNamedEntries({ wordIndexes, language }, words) {
  const names = listWordForms(words.join(''), language)
  return wordIndexes.flatMap(({ entriesByName }) =>
    names.filter(name => entriesByName.has(name)).flatMap(name => entriesByName.get(name)),
  )
}

export const findFamilyEntries = (searchIndex, words) =>
  findNamedEntries(searchIndex, words).filter(entry => entry.field === 'family')

function matchWord({ wordIndexes, language }, word) {
  // An ignored word is no form of another: "Kuchen" must not match "Küche" or "Gemüseküche".
  const forms = listWordForms(word, language).filter(form => form === word || !isIgnoredWord(form, language))
  const canBePart = word.length >= MIN_PART_LENGTH
  const canBeInCompound = canBePart && FOOD_VOCABULARY[language].hasClosedCompounds
  // A compound drops the ending: "Kartoffeln" are in "Kartoffelsalat".
  const stem = canBeInCompound ? listBases(word, language).at(-1) : word
  const opaqueWords = SEARCH_VOCABULARY[language].opaqueWords.filter(
    opaqueWord => opaqueWord.includes(stem) && !forms.includes(opaqueWord),
  )

  function getLevel(indexedWord) {
    const isOpaque = opaqueWords.length > 0 && opaqueWords.some(opaqueWord => indexedWord.includes(opaqueWord))
    if (indexedWord.startsWith(word)) return isOpaque ? LEVELS.part : LEVELS.start
    if (isOpaque) return null
    // The last part of a compound says what it is: a "Milchbrötchen" is a "Brötchen".
    return canBeInCompound && forms.some(form => indexedWord.endsWith(form)) ? LEVELS.word : LEVELS.part
  }

  const matches = []
  for (const wordIndex of wordIndexes) {
    const addMatch = (indexedWord, level) => {
      const entries = wordIndex.entriesByWord.get(indexedWord)
      if (entries && level !== null) matches.push({ entries, level })
    }
    forms.forEach(form => addMatch(form, LEVELS.word))
    if (canBePart) wordIndex.findWordsContaining(stem).forEach(other => addMatch(other, getLevel(other)))
    else wordIndex.findWordsStartingWith(word).forEach(other => addMatch(other, LEVELS.start))
  }
  return matches
}

/** Returns a Map from each entry in `matches` to its best level. */
export function getLevelsByEntry(matches) {
  const levelsByEntry = new Map()
  for (const { entries, level } of matches) {
    entries.forEach(entry => levelsByEntry.set(entry, Math.max(level, levelsByEntry.get(entry) ?? level)))
  }
  return levelsByEntry
}

/** Matches the entries that have all of `words`, each at the level of its worst word, and the phrases so named. */
export function matchPhrase(searchIndex, words) {
  const wordMatches = words.map(word => matchWord(searchIndex, word))
  const namedEntries = findNamedEntries(searchIndex, words).filter(isPhraseEntry)
  const nameMatches = namedEntries.length > 0 ? [{ entries: namedEntries, level: LEVELS.word }] : []
  if (words.length === 1) return nameMatches.concat(wordMatches[0])

  const levelMaps = wordMatches.map(getLevelsByEntry)
  const commonEntries = [...levelMaps[0].keys()].filter(entry => levelMaps.every(levels => levels.has(entry)))
  const getLevel = entry => Math.min(...levelMaps.map(levels => levels.get(entry)))
  return nameMatches.concat(commonEntries.map(entry => ({ entries: [entry], level: getLevel(entry) })))
}
