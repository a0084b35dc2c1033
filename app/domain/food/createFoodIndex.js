import { LANGUAGES } from '../recipe/enums'
import { splitUnicodeWords } from '../text/splitText'
import { findMentionedFood } from './findMentionedFood'
import { stemWord } from './foodWords'

const getExactKey = words => words.join(' ')
const getStemKey = (words, language) => words.map(word => stemWord(word, language)).join(' ')

/** Returns the names in `language` that mean the same thing to buy as `food`. */
export function listEquivalentNames(food, language) {
  return [...food.names[language], food.listName?.[language], ...food.synonyms[language]].filter(Boolean)
}

/** Returns every name, synonym and variety of `food` in `language`. */
export function listFoodNames(food, language) {
  return [...listEquivalentNames(food, language), ...food.varieties[language]]
}

// Each language's data is built at its first use, because the index is created at launch.
function memoizeByLanguage(buildValue) {
  const valuesByLanguage = {}
  return language => (valuesByLanguage[language] ??= buildValue(language))
}

function createLookup(listNames, getKey) {
  const getTable = memoizeByLanguage(language => {
    const table = new Map()
    for (const { food, words } of listNames(language)) {
      const key = getKey(words, language)
      const isAmbiguous = table.has(key) && table.get(key) !== food
      table.set(key, isAmbiguous ? null : food)
    }
    return table
  })
  return (words, language) => getTable(language).get(getKey(words, language)) ?? null
}

/** Returns the first result of `findInLanguage(language)`, starting with `preferredLanguage`, or null. */
export function searchLanguages(preferredLanguage, findInLanguage) {
  for (const language of new Set([preferredLanguage ?? LANGUAGES[0], ...LANGUAGES])) {
    const result = findInLanguage(language)
    if (result) return result
  }
  return null
}

/** Returns lookups over the food dictionary. Each tries the preferred language first, and can give null. */
export function createFoodIndex(foods) {
  const listNames = memoizeByLanguage(language =>
    foods.flatMap(food => listFoodNames(food, language).map(name => ({ food, words: splitUnicodeWords(name) }))),
  )
  const findByExactWords = createLookup(listNames, getExactKey)
  const findByStems = createLookup(listNames, getStemKey)
  const findByWords = (words, language) => findByExactWords(words, language) ?? findByStems(words, language)
  const findFoodByFirstWord = createLookup(listNames, ([firstWord]) => firstWord)
  let foodsById = null

  function getFood(id) {
    foodsById ??= new Map(foods.map(food => [food.id, food]))
    return foodsById.get(id) ?? null
  }

  function findFoodByExactName(name, preferredLanguage) {
    const words = splitUnicodeWords(name)
    return searchLanguages(preferredLanguage, language => findByExactWords(words, language))
  }

  function findFood(name, preferredLanguage) {
    return searchLanguages(preferredLanguage, language => {
      const findFoodByWords = words => findByWords(words, language)
      return findMentionedFood(name, { language, isLanguageKnown: language === preferredLanguage, findFoodByWords })
    })
  }

  /** Builds every table now, so that a later lookup does not have to. No words match no food in any table. */
  function buildTables() {
    searchLanguages(null, language => findByWords([], language) ?? findFoodByFirstWord([], language))
  }

  return { buildTables, getFood, findFoodByExactName, findFoodByWords: findByWords, findFoodByFirstWord, findFood }
}
