import { isDescriptor, isWordForm, stemWord } from '../food/foodWords'
import { foldText } from '../text/foldText'
import { splitUnicodeWords } from '../text/splitText'
import { compilePatterns } from './amountContext'
import { AMOUNT_VOCABULARIES } from './amountVocabulary'

const LEADING_WORDS = /^(?: [a-z-]+){1,5}/
// "12 egg-size pieces" are not eggs.
const SIZE_COMPARISON = / [a-z]+-(?:sized?|shaped|wide)\b/
const PATTERNS = compilePatterns(({ phrases, words, nextWord }) => ({
  partitive: `^ ${phrases.partitives}`,
  eggAfter: `^${nextWord}? (${words.eggs})`,
}))

function splitLeadingWords(textAfter) {
  return splitUnicodeWords(LEADING_WORDS.exec(textAfter.replace(SIZE_COMPARISON, ''))?.[0] ?? '')
}

function includesWordForm(nameWords, word, language) {
  return nameWords.some(nameWord => isWordForm(word, nameWord, language))
}

function isModifier(word, language) {
  return isDescriptor(word, language) || AMOUNT_VOCABULARIES[language].fillers.some(filler => foldText(filler) === word)
}

function findCountedNoun(words, { name, unitLabel }, language) {
  const nameWords = splitUnicodeWords(name[language])
  const nouns = [...nameWords.slice(-1), ...splitUnicodeWords(unitLabel ?? '')]
  for (const word of words) {
    if (includesWordForm(nouns, word, language)) return word
    if (!includesWordForm(nameWords, word, language) && !isModifier(word, language)) return null
  }
  return null
}

/** Returns { rows, noun } when a bare count is one of ingredients that are listed in pieces, or of eggs; else null. */
export function findCountedIngredients({ textBefore, textAfter, textAfterNumber }, { ingredients, language }) {
  const { partitive, eggAfter } = PATTERNS[language]
  const countedRows = ingredients.filter(ingredient => ingredient.unit === 'piece')
  if (partitive.test(textAfterNumber)) {
    const previousWord = splitUnicodeWords(textBefore).at(-1) ?? ''
    const isNamed = word => previousWord.startsWith(stemWord(word, language))
    const rows = countedRows.filter(row => splitUnicodeWords(row.name[language]).some(isNamed))
    if (rows.length > 0) return { rows }
  }

  const words = splitLeadingWords(textAfter)
  const rowNouns = countedRows.map(row => findCountedNoun(words, row, language))
  const nouns = [...rowNouns, eggAfter.exec(textAfter)?.[1]].filter(Boolean)
  // The last of adjacent nouns is the counted one: "2 egg whites" are not 2 eggs.
  const noun = words.find((word, index) => nouns.includes(word) && !nouns.includes(words[index + 1]))
  return noun ? { rows: countedRows.filter((_, index) => rowNouns[index]), noun } : null
}

/** Returns the ingredients that the folded `textAfter` a unit names, directly or after modifiers: " of warm milk". */
export function findMeasuredIngredients(textAfter, { ingredients, language }) {
  const words = splitLeadingWords(textAfter)
  const nounIndex = words.findIndex(word => !isModifier(word, language))
  const phrase = nounIndex === -1 ? words : words.slice(0, nounIndex + 1)
  return ingredients.filter(ingredient => {
    const nameWords = splitUnicodeWords(ingredient.name[language])
    return phrase.some(word => includesWordForm(nameWords, word, language))
  })
}

export function mentionsIngredient(text, { ingredients, language }) {
  const nameWords = ingredients.flatMap(ingredient => splitUnicodeWords(ingredient.name[language]))
  return splitUnicodeWords(text).some(word => includesWordForm(nameWords, word, language))
}
