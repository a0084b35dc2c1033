import { listFoodNames } from '../food/createFoodIndex'
import { FOOD_VOCABULARY } from '../food/foodVocabulary'
import { isDescriptor, isWordForm, stemWord } from '../food/foodWords'
import { PHRASES } from '../import/vocabulary/pageVocabulary'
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
const MIN_KEYWORD_LENGTH = 3
const MIN_COMPOUND_PART_LENGTH = 4
// A whole name ranks by its word count, so "chicken stock" in a step is not also a mention of "chicken".
const RANKS = { keyword: 0.5, compoundPart: 0.25 }

// "Brühe" mentions "Gemüsebrühe", and "Zwiebelwürfel" mentions "Zwiebeln".
function isCompoundPart(word, nameWord, language) {
  if (word.length >= MIN_COMPOUND_PART_LENGTH && nameWord.endsWith(word)) return true

  const stem = stemWord(nameWord, language)
  return stem.length > MIN_COMPOUND_PART_LENGTH && word.startsWith(stem)
}

function isKeyword(word, language) {
  if (word.length < MIN_KEYWORD_LENGTH || PHRASES.connectives.hasWord(word)) return false
  return !isDescriptor(word, language) && !FOOD_VOCABULARY[language].attributes.includes(stemWord(word, language))
}

function listTerms({ name, foodId }, language, foodIndex) {
  const food = foodIndex.getFood(foodId)
  const names = [name, ...(food ? listFoodNames(food, language) : [])].map(splitUnicodeWords)
  const keywords = names[0].filter(word => isKeyword(word, language))
  const compoundWords = FOOD_VOCABULARY[language].hasClosedCompounds ? keywords : []
  return [
    ...names.filter(words => words.length > 0).map(words => ({ words, rank: words.length, matchesWord: isWordForm })),
    ...keywords.map(word => ({ words: [word], rank: RANKS.keyword, matchesWord: isWordForm })),
    ...compoundWords.map(word => ({ words: [word], rank: RANKS.compoundPart, matchesWord: isCompoundPart })),
  ]
}

// Two words can match only when they share their start or their end.
function listLookupKeys(word) {
  return [word.slice(0, MIN_KEYWORD_LENGTH - 1), `-${word.slice(-MIN_COMPOUND_PART_LENGTH)}`]
}

function indexTerms(ingredients, language, foodIndex) {
  const termsByKey = new Map()
  ingredients.forEach((ingredient, ingredientIndex) => {
    for (const term of listTerms(ingredient, language, foodIndex)) {
      for (const key of listLookupKeys(term.words[0])) {
        if (!termsByKey.has(key)) termsByKey.set(key, [])
        termsByKey.get(key).push({ ...term, ingredientIndex })
      }
    }
  })
  return termsByKey
}

/** Returns a function from a step's text to the ascending indexes of the `ingredients` that it mentions. */
export function createMentionFinder(ingredients, language, foodIndex) {
  const termsByKey = indexTerms(ingredients, language, foodIndex)

  function findBestTerms(words, start) {
    const matches = listLookupKeys(words[start])
      .flatMap(key => termsByKey.get(key) ?? [])
      .filter(term =>
        term.words.every((nameWord, offset) => term.matchesWord(words[start + offset] ?? '', nameWord, language)),
      )
    const bestRank = Math.max(...matches.map(term => term.rank))
    return matches.filter(term => term.rank === bestRank)
  }

  return function findMentions(text) {
    const words = splitUnicodeWords(text)
    const indexes = new Set()
    let start = 0
    while (start < words.length) {
      const bestTerms = findBestTerms(words, start)
      for (const term of bestTerms) indexes.add(term.ingredientIndex)
      start += bestTerms[0]?.words.length ?? 1
    }
    return [...indexes].sort((first, second) => first - second)
  }
}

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
