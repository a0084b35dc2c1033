import { splitUnicodeWords } from '../text/splitText'
import { FOOD_VOCABULARY } from './foodVocabulary'
import { isDescriptor } from './foodWords'

const PARENTHESIS = /\([^()]*\)/g
// A longer text is a sentence, and the search over its word ranges is quadratic.
const MAX_WORD_COUNT = 12

/** Returns the folded words of `name` without its remarks: "oil (neutral) for frying" gives ["oil"]. */
export function splitNameWords(name, language) {
  const { clauseWords, isClauseFirst } = FOOD_VOCABULARY[language]
  const words = splitUnicodeWords(name.replace(PARENTHESIS, ' '))
  const clauseIndex = words.findIndex(word => clauseWords.includes(word))
  if (clauseIndex === -1) return words
  return isClauseFirst ? words.slice(clauseIndex + 1) : words.slice(0, clauseIndex)
}

// In "chicken or vegetable stock" the first alternative shares its noun with the second.
function listAlternatives(words, { alternativeWords }) {
  const separatorIndex = words.findIndex(word => alternativeWords.includes(word))
  if (separatorIndex === -1) return [words]

  const first = words.slice(0, separatorIndex)
  const second = words.slice(separatorIndex + 1)
  if (second.length < 2) return [first, second]
  return first.length > 1 ? [[...first, second.at(-1)], first, second] : [[...first, second.at(-1)], second]
}

function isSameFood(wordsBefore, wordsAfter, { language, transformers, hasClosedCompounds }) {
  if ([...wordsBefore, ...wordsAfter].some(word => transformers.includes(word))) return false
  if (!wordsAfter.every(word => isDescriptor(word, language))) return false
  // An unknown word directly in front may form a compound with the name: "rose water" is not water.
  return wordsBefore.length === 0 || hasClosedCompounds || isDescriptor(wordsBefore.at(-1), language)
}

function findLongestMatch(words, vocabulary, findFoodByWords) {
  for (let length = words.length; length > 0; length--) {
    for (let start = words.length - length; start >= 0; start--) {
      const food = findFoodByWords(words.slice(start, start + length))
      const wordsBefore = words.slice(0, start)
      if (!food || !isSameFood(wordsBefore, words.slice(start + length), vocabulary)) continue

      // "Salz und Pfeffer" names two foods.
      const hasSecondFood = wordsBefore.some(word => (findFoodByWords([word]) ?? food) !== food)
      return hasSecondFood ? null : food
    }
  }
  return null
}

/**
 * Returns the food that `name` describes in `language`, or null. A wrong food would replace the cook's text on the
 * shopping list, so an ambiguous match returns null.
 */
export function findMentionedFood(name, { language, isLanguageKnown, findFoodByWords }) {
  // "Shea butter" must not pass as German "Butter" with an adjective.
  const hasClosedCompounds = isLanguageKnown && FOOD_VOCABULARY[language].hasClosedCompounds
  const vocabulary = { ...FOOD_VOCABULARY[language], language, hasClosedCompounds }
  const words = splitNameWords(name, language)
  if (words.length > MAX_WORD_COUNT) return null

  const foods = listAlternatives(words, vocabulary).map(alternative =>
    findLongestMatch(alternative, vocabulary, findFoodByWords),
  )
  return foods.find(Boolean) ?? null
}
