import { isDescriptor, isWordForm, splitFoldedWords, stemWord } from '../food/foodWords'
import { foldText } from '../text/foldText'
import { compilePatterns } from './amountContext'
import { AMOUNT_VOCABULARIES } from './amountVocabulary'

const LEADING_WORDS = /^(?: [a-z-]+){1,5}/
const PATTERNS = compilePatterns(({ phrases, words, nextWord }) => ({
  partitive: `^ ${phrases.partitives}`,
  eggAfter: `^${nextWord}? (${words.eggs})`,
}))

function splitLeadingWords(textAfter) {
  return splitFoldedWords(LEADING_WORDS.exec(textAfter)?.[0] ?? '')
}

function includesWordForm(nameWords, word, language) {
  return nameWords.some(nameWord => isWordForm(word, nameWord, language))
}

function isModifier(word, language) {
  return isDescriptor(word, language) || AMOUNT_VOCABULARIES[language].fillers.some(filler => foldText(filler) === word)
}

function findCountedNoun(words, { name, unitLabel }, language) {
  const nameWords = splitFoldedWords(name[language])
  const nouns = [...nameWords.slice(-1), ...splitFoldedWords(unitLabel ?? '')]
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
    const previousWord = splitFoldedWords(textBefore).at(-1) ?? ''
    const isNamed = word => previousWord.startsWith(stemWord(word, language))
    const rows = countedRows.filter(row => splitFoldedWords(row.name[language]).some(isNamed))
    if (rows.length > 0) return { rows }
  }

  const words = splitLeadingWords(textAfter)
  const rows = countedRows.filter(row => findCountedNoun(words, row, language))
  const noun = rows.length > 0 ? findCountedNoun(words, rows[0], language) : eggAfter.exec(textAfter)?.[1]
  return noun ? { rows, noun } : null
}

/** Returns the ingredients that the folded `textAfter` a unit names, directly or after modifiers: " of warm milk". */
export function findMeasuredIngredients(textAfter, { ingredients, language }) {
  const words = splitLeadingWords(textAfter)
  const nounIndex = words.findIndex(word => !isModifier(word, language))
  const phrase = nounIndex === -1 ? words : words.slice(0, nounIndex + 1)
  return ingredients.filter(ingredient => {
    const nameWords = splitFoldedWords(ingredient.name[language])
    const keywords = nameWords.filter(word => word === nameWords.at(-1) || !isDescriptor(word, language))
    return phrase.some(word => includesWordForm(keywords, word, language))
  })
}

export function mentionsIngredient(text, { ingredients, language }) {
  const nameWords = ingredients.flatMap(ingredient => splitFoldedWords(ingredient.name[language]))
  return splitFoldedWords(text).some(word => includesWordForm(nameWords, word, language))
}
