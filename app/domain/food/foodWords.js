import { FOOD_VOCABULARY } from './foodVocabulary'

const MIN_STEM_LENGTH = 3

/** Removes the inflection from a folded `word`, so that "tomato" and "tomatoes" compare equal. */
export function stemWord(word, language) {
  const stem = word.replace(FOOD_VOCABULARY[language].inflection, '')
  return stem.length >= MIN_STEM_LENGTH ? stem : word
}

/** Returns whether a folded `word` of a sentence is a form of `nameWord`: "Eiern" and "Ei" are forms of "Eier". */
export function isWordForm(word, nameWord, language) {
  const stem = stemWord(nameWord, language)
  const addsEnding = (form, base) =>
    form.startsWith(base) && FOOD_VOCABULARY[language].nounEnding.test(form.slice(base.length))
  if (!word.startsWith(stem)) return word.length < MIN_STEM_LENGTH && word !== '' && addsEnding(nameWord, word)
  return stemWord(word, language) === stem || addsEnding(word, stem) || addsEnding(word, nameWord)
}

/** Returns whether a folded `word` describes a food without making it another one: "large", "gehackte". */
export function isDescriptor(word, language) {
  const { descriptors, descriptorPattern } = FOOD_VOCABULARY[language]
  return [word, stemWord(word, language)].some(form => descriptors.includes(form) || descriptorPattern.test(form))
}
