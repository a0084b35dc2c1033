import { QUICK_MAX_MINUTES } from '../recipe/enums'
import { splitQueryWords } from './createSearchKey'

const MIN_STEM_LENGTH = 3
const SINGULAR_ENDINGS_BY_PLURAL = {
  en: { s: '', es: '', ies: 'y' },
  tr: { lar: '', ler: '' },
  de: { n: '', e: '', s: '' },
}

// A recipe's rank is the sum over the query's words; lower ranks come first.
const RANKS = {
  titleWord: 0,
  ingredientWordAndTitlePart: 1,
  ingredientWord: 2,
  titlePrefix: 3,
  titlePart: 4,
  ingredientPrefix: 5,
  ingredientPart: 6,
}

function createTerm(text, language) {
  const singularForms = Object.entries(SINGULAR_ENDINGS_BY_PLURAL[language])
    .filter(([plural]) => text.endsWith(plural) && text.length - plural.length >= MIN_STEM_LENGTH)
    .map(([plural, singular]) => text.slice(0, -plural.length) + singular)
  return { part: text, prefix: ` ${text}`, words: [text, ...singularForms].map(form => ` ${form} `) }
}

function containsWord(key, words) {
  for (let index = 0; index < words.length; index++) {
    if (key.includes(words[index])) return true
  }
  return false
}

function rankTerm({ titleKey, ingredientKey }, { part, prefix, words }) {
  if (containsWord(titleKey, words)) return RANKS.titleWord

  const isInTitle = titleKey.includes(part)
  if (containsWord(ingredientKey, words)) return isInTitle ? RANKS.ingredientWordAndTitlePart : RANKS.ingredientWord
  if (isInTitle) return titleKey.includes(prefix) ? RANKS.titlePrefix : RANKS.titlePart
  if (!ingredientKey.includes(part)) return Infinity
  return ingredientKey.includes(prefix) ? RANKS.ingredientPrefix : RANKS.ingredientPart
}

function rankEntry(entry, terms) {
  let rank = 0
  for (let index = 0; index < terms.length && rank < Infinity; index++) rank += rankTerm(entry, terms[index])
  return rank
}

function createPredicates({ chapter, collectionId, recipeIds, isUserRecipe, isQuick, isVegetarian, isPorkFree }) {
  return [
    chapter && (({ summary }) => summary.chapter === chapter),
    collectionId && (({ summary }) => summary.chefCollectionId === collectionId),
    recipeIds && (({ summary }) => recipeIds.has(summary.id)),
    isUserRecipe && (({ summary }) => summary.source !== 'builtin'),
    isQuick && (({ summary }) => summary.totalMinutes !== null && summary.totalMinutes <= QUICK_MAX_MINUTES),
    isVegetarian && (entry => entry.isVegetarian),
    isPorkFree && (entry => entry.isPorkFree),
  ].filter(Boolean)
}

/** Returns the summaries that pass every filter and match every word of `query`, best match first. */
export function searchRecipes(searchIndex, { query = '', language, ...filters }) {
  const terms = splitQueryWords(query).map(word => createTerm(word, language))
  const entries = createPredicates(filters).reduce((matches, predicate) => matches.filter(predicate), searchIndex)

  const summariesByRank = []
  entries.forEach(entry => {
    const rank = rankEntry(entry, terms)
    if (rank === Infinity) return
    summariesByRank[rank] ??= []
    summariesByRank[rank].push(entry.summary)
  })
  return summariesByRank.flat()
}
