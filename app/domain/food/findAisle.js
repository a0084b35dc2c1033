import { LANGUAGES } from '../recipe/enums'
import { splitUnicodeWords } from '../text/splitText'
import { ACCOMPANIMENT_WORDS, AISLES_BY_NOUN, FORMS_BY_WORD } from './aisleVocabulary'
import { listFoodNames, searchLanguages } from './createFoodIndex'
import { splitNameWords } from './findMentionedFood'
import { FOOD_VOCABULARY, QUALIFIER_WORDS } from './foodVocabulary'
import { stemWord } from './foodWords'

const MAX_NAME_WORD_COUNT = 4
const MIN_COMPOUND_PREFIX_LENGTH = 3
// A short German noun such as "Öl" also ends many words of other languages.
const MIN_HEAD_LENGTHS = { preferredLanguage: 2, otherLanguage: 4 }
const MAX_COMPOUND_HEAD_LENGTH = 20
const PLURAL_ENDING = /(?:s|(?<=e)n)$/
const FORM_PREFIX = /^(?:tiefkuhl|dosen)/
const GERMAN_ADJECTIVE_ENDING = /(?<=.{5})e[mnrs]?$/
// Turkish softens a final consonant before a suffix: "ekmek" becomes "ekmeği".
const HARD_CONSONANTS = { g: 'k', d: 't', b: 'p' }

/** Returns 'frozen', 'canned', 'dried' or 'fresh' if a word of `text` says so, or else null. */
export function findForm(text) {
  const findWordForm = word =>
    FORMS_BY_WORD.get(FORM_PREFIX.exec(word)?.[0] ?? word.replace(GERMAN_ADJECTIVE_ENDING, ''))
  const forms = splitUnicodeWords(text).map(word => FORMS_BY_WORD.get(word) ?? findWordForm(word))
  return forms.find(Boolean) ?? null
}

function findPhrase(words, language, foodIndex) {
  const lastWord = words.at(-1)
  const stem = stemWord(lastWord, language)
  const hardStem = language === 'tr' && stem !== lastWord ? stem.replace(/[gdb]$/, end => HARD_CONSONANTS[end]) : stem
  const phrase = words.join('-')
  const nouns = [phrase, phrase.replace(PLURAL_ENDING, ''), [...words.slice(0, -1), hardStem].join('-')]
  const aisle = nouns.map(noun => AISLES_BY_NOUN[language].get(noun)).find(Boolean)
  if (aisle) return { aisle }
  return (
    foodIndex.findFoodByWords(words, language) ?? foodIndex.findFoodByWords([...words.slice(0, -1), hardStem], language)
  )
}

function listCompoundHeads(word, minHeadLength) {
  const startIndex = Math.max(MIN_COMPOUND_PREFIX_LENGTH, word.length - MAX_COMPOUND_HEAD_LENGTH)
  const headCount = Math.max(0, word.length - minHeadLength - startIndex + 1)
  return Array.from({ length: headCount }, (_, offset) => [word.slice(startIndex + offset)])
}

// The head noun comes last in all three languages, so the longest known phrase that ends last wins.
// Only a qualifier can follow it: "Milch laktosefrei".
function findHeadNoun(name, { language, minHeadLength, foodIndex }) {
  const words = splitNameWords(name, language)
  const accompanimentIndex = words.findIndex(word => ACCOMPANIMENT_WORDS.includes(word))
  const endIndexes = words
    .map((_, index) => words.length - index)
    .filter(index => !QUALIFIER_WORDS.has(words[index - 1]))
  for (const endIndex of accompanimentIndex > 0 ? [accompanimentIndex, ...endIndexes] : endIndexes) {
    const lastWords = words.slice(Math.max(0, endIndex - MAX_NAME_WORD_COUNT), endIndex)
    const phrases = lastWords.map((_, startIndex) => lastWords.slice(startIndex))
    if (FOOD_VOCABULARY[language].hasClosedCompounds)
      phrases.push(...listCompoundHeads(lastWords.at(-1), minHeadLength))
    for (const phrase of phrases) {
      const match = findPhrase(phrase, language, foodIndex)
      if (match) return match
    }
  }
  return null
}

/** Returns the aisle of `food`, or of a head noun's `{ aisle }`, when it is sold in `form`. */
export function getFormAisle(food, form) {
  const { id = '', aisle, flags = [] } = food
  // "Kuru soğan", literally dry onion, is an ordinary onion.
  const hasFormInName = language => listFoodNames(food, language).some(name => findForm(name) === form)
  if (form === null || (id && LANGUAGES.some(hasFormInName))) return aisle
  if (form === 'frozen') return 'frozen'
  if (form === 'fresh') return /^(?:frozen|dried)_/.test(id) ? 'produce' : aisle
  if (form === 'dried' && flags.includes('herb')) return 'spices'
  const isPerishable = aisle === 'produce' || aisle === 'meat_fish' || id.startsWith('frozen_')
  return isPerishable ? 'pantry' : aisle
}

/**
 * Returns the aisle of `name`, which is in any of the three languages. `form`, a result of `findForm`, overrides the
 * aisle of the head noun: "frozen strawberries" are not produce.
 */
export function findAisle(name, { form, language: preferredLanguage, foodIndex }) {
  const findByHeadNoun = language => {
    const minHeadLength = MIN_HEAD_LENGTHS[language === preferredLanguage ? 'preferredLanguage' : 'otherLanguage']
    return findHeadNoun(name, { language, minHeadLength, foodIndex })
  }
  // "Balsamic" is short for the only name that starts with it.
  const findByShortName = language => foodIndex.findFoodByFirstWord(splitNameWords(name, language).slice(-1), language)
  const exactFood = foodIndex.findFoodByExactName(name, preferredLanguage)
  // Tap water is in the dictionary, but water that is typed on a list is bottled.
  const match =
    (exactFood?.flags.includes('notPurchased') ? null : exactFood) ??
    searchLanguages(preferredLanguage, findByHeadNoun) ??
    searchLanguages(preferredLanguage, findByShortName)
  return getFormAisle(match ?? { aisle: form === 'canned' ? 'pantry' : 'other' }, form)
}
