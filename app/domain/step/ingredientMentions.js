import { FOOD_VOCABULARY } from '../food/foodVocabulary'
import { splitFoldedWords, stemWord } from '../food/foodWords'
import { AMOUNT_VOCABULARIES } from './amountVocabulary'

const LEADING_WORDS = /^(?: [a-z-]+){1,5}/

function listWordForms(word, language) {
  return [word, stemWord(word, language), ...AMOUNT_VOCABULARIES[language].nounSuffixes.map(suffix => word + suffix)]
}

function includesWordForm(words, word, language) {
  const forms = listWordForms(word, language)
  return words.some(candidate => listWordForms(candidate, language).some(form => forms.includes(form)))
}

function isModifier(word, language) {
  const { descriptors, descriptorPattern } = FOOD_VOCABULARY[language]
  const isDescriptor = descriptors.includes(word) || descriptors.includes(stemWord(word, language))
  return isDescriptor || descriptorPattern.test(word) || AMOUNT_VOCABULARIES[language].fillers.includes(word)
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

/** Returns { ingredient, noun } when the folded `textAfter` a number names an ingredient counted in pieces, or null. */
export function findCountedIngredient(textAfter, { ingredients, language }) {
  const words = splitFoldedWords(LEADING_WORDS.exec(textAfter)?.[0] ?? '')
  const mentions = ingredients
    .filter(ingredient => ingredient.unit === 'piece')
    .map(ingredient => ({ ingredient, noun: findCountedNoun(words, ingredient, language) }))
  return mentions.find(mention => mention.noun !== null) ?? null
}

export function mentionsIngredient(text, { ingredients, language }) {
  const nameWords = ingredients.flatMap(ingredient => splitFoldedWords(ingredient.name[language]))
  return splitFoldedWords(text).some(word => includesWordForm(nameWords, word, language))
}
