import { listFoodNames } from '../food/createFoodIndex'
import { FOOD_VOCABULARY } from '../food/foodVocabulary'
import { isDescriptor, isWordForm, stemWord } from '../food/foodWords'
import { PHRASES } from '../import/vocabulary/pageVocabulary'
import { appendToKey } from '../records/groupByKey'
import { splitUnicodeWords } from '../text/splitText'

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
      for (const key of listLookupKeys(term.words[0])) appendToKey(termsByKey, key, { ...term, ingredientIndex })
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
