import { LANGUAGES } from '../recipe/enums'
import { splitUnicodeWords } from '../text/splitText'
import { ACCOMPANIMENT_WORDS, AISLES_BY_NOUN, FORMS_BY_WORD } from './aisleVocabulary'
import { listFoodNames, searchLanguages } from './createFoodIndex'
import { splitNameWords } from './findMentionedFood'
import { FOOD_VOCABULARY } from './foodVocabulary'
import { stemWord } from './foodWords'

const MAX_NAME_WORD_COUNT = 4
const MIN_COMPOUND_PART_LENGTH = 2
const MAX_COMPOUND_HEAD_LENGTH = 20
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
  const nouns = words.length === 1 ? [lastWord, lastWord.replace(/(?<=e)[sn]$/, ''), hardStem] : []
  const aisle = nouns.map(noun => AISLES_BY_NOUN[language].get(noun)).find(Boolean)
  if (aisle) return { aisle }
  return (
    foodIndex.findFoodByWords(words, language) ?? foodIndex.findFoodByWords([...words.slice(0, -1), hardStem], language)
  )
}

function listCompoundHeads(word) {
  const startIndex = Math.max(MIN_COMPOUND_PART_LENGTH + 1, word.length - MAX_COMPOUND_HEAD_LENGTH)
  const headCount = word.length - MIN_COMPOUND_PART_LENGTH - startIndex + 1
  return Array.from({ length: headCount }, (_, offset) => [word.slice(startIndex + offset)])
}

// The head noun comes last in all three languages, so the longest known phrase that ends last wins.
function findHeadNoun(name, { language, splitsCompounds, foodIndex }) {
  const words = splitNameWords(name, language)
  const accompanimentIndex = words.findIndex(word => ACCOMPANIMENT_WORDS.includes(word))
  const endIndexes = words.map((_, index) => words.length - index)
  for (const endIndex of accompanimentIndex > 0 ? [accompanimentIndex, ...endIndexes] : endIndexes) {
    const lastWords = words.slice(Math.max(0, endIndex - MAX_NAME_WORD_COUNT), endIndex)
    const phrases = lastWords.map((_, startIndex) => lastWords.slice(startIndex))
    for (const phrase of splitsCompounds ? [...phrases, ...listCompoundHeads(lastWords.at(-1))] : phrases) {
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
  const findInLanguage = splitsCompounds => language =>
    findHeadNoun(name, {
      language,
      foodIndex,
      splitsCompounds:
        FOOD_VOCABULARY[language].hasClosedCompounds && (splitsCompounds || language === preferredLanguage),
    })
  const exactFood = foodIndex.findFoodByExactName(name, preferredLanguage)
  // Tap water is in the dictionary, but water that is typed on a list is bottled.
  const match =
    (exactFood?.flags.includes('notPurchased') ? null : exactFood) ??
    searchLanguages(preferredLanguage, findInLanguage(false)) ??
    searchLanguages(preferredLanguage, findInLanguage(true))
  return getFormAisle(match ?? { aisle: form === 'canned' ? 'pantry' : 'other' }, form)
}
