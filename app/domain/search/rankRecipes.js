import { FOOD_VOCABULARY } from '../food/foodVocabulary'
import { findNamedEntries, isFoodEntry, LEVELS, MIN_PART_LENGTH } from './matchTerms'
import { appendToKey } from './WordIndex'

// Bit flags for where a term occurs in a recipe. A name is the title or an alias.
const [NAME_PART, NAME_START, NAME_WORD, CATEGORY, FOOD, OTHER_PART, OTHER_START, OTHER_WORD] = Array.from(
  { length: 8 },
  (_, bitIndex) => 1 << bitIndex,
)

// By match level: part of a word, start of a word, whole word.
const NAME_FLAGS = [NAME_PART, NAME_PART | NAME_START, NAME_PART | NAME_WORD]
const FLAGS_BY_FIELD = {
  title: NAME_FLAGS,
  alias: NAME_FLAGS,
  category: [0, OTHER_START, CATEGORY],
  food: [OTHER_PART, OTHER_START, FOOD],
  product: [OTHER_PART, OTHER_START, FOOD],
  chapter: [0, 0, OTHER_WORD],
  note: [OTHER_PART, OTHER_START, OTHER_WORD],
}
// The name of a food means that food: "egg" is not eggplant, and "chicken" is not chicken stock.
const FOOD_TERM_FLAGS = { ...FLAGS_BY_FIELD, food: [0, 0, FOOD], product: [0, 0, OTHER_PART] }
// A compound that starts with a food is a cut or form of it: "Hähnchenbrust".
const COMPOUND_FOOD_TERM_FLAGS = { ...FOOD_TERM_FLAGS, food: [0, FOOD, FOOD], product: [0, OTHER_PART, OTHER_PART] }

// From worst to best. A term's rank in a recipe is the position of the best rule whose flags it has, or 0.
const RANKING_RULES = [
  OTHER_PART,
  OTHER_START,
  NAME_PART,
  NAME_START, // "bal" in Balık
  OTHER_WORD, // a word of the chapter, the note or the source
  FOOD, // "bal" in a cake with honey
  NAME_PART | FOOD, // "kartoffel" in Kartoffelsalat
  CATEGORY, // the kind, the cuisine or a tag
  NAME_WORD, // "cake" in Crab Cakes
  NAME_PART | CATEGORY, // "cake" in Carrot Cake and Cheesecake
]
const RANKS_BY_FLAGS = Uint8Array.from(
  { length: 256 },
  (_, flags) => RANKING_RULES.findLastIndex(rule => (flags & rule) === rule) + 1,
)
const MIN_USED_FOOD_RANK = RANKS_BY_FLAGS[FOOD]

// Each of these outweighs everything after it, and the mean rank of the terms comes last.
const MISSING_TERM_SCORE = -100
const EXACT_NAME_SCORES = { title: 40, alias: 20 }

function describeTerm(searchIndex, { tokens, words, matches }) {
  const wordEntries = [].concat(...matches.filter(match => match.level === LEVELS.word).map(match => match.entries))
  const hasField = field => wordEntries.some(entry => entry.field === field)
  const startsCompounds = FOOD_VOCABULARY[searchIndex.language].hasClosedCompounds && words[0].length >= MIN_PART_LENGTH
  const foodTermFlags = startsCompounds ? COMPOUND_FOOD_TERM_FLAGS : FOOD_TERM_FLAGS
  const namedFoods = findNamedEntries(searchIndex, words).filter(isFoodEntry)
  const isPlainFood = hasField('food') && !namedFoods.some(entry => entry.field === 'product')
  return {
    text: tokens.map(token => token.text).join(' '),
    flags: collectFlags(matches, isPlainFood ? foodTermFlags : FLAGS_BY_FIELD, searchIndex.summaries.length),
    // "Soup" is a kind of dish although "soup noodles" are a food. An unknown word may be a food that nothing uses.
    isFood: matches.length === 0 || namedFoods.length > 0 || (wordEntries.some(isFoodEntry) && !hasField('category')),
  }
}

// A short term visits thousands of indexes, and an interpreter pays for each callback or iterator step.
function collectFlags(matches, flagsByField, recipeCount) {
  const flags = new Uint8Array(recipeCount)
  matches.forEach(({ entries, level }) => {
    for (let entryIndex = entries.length - 1; entryIndex >= 0; entryIndex--) {
      const { field, recipeIndexes } = entries[entryIndex]
      const flag = flagsByField[field][level]
      for (let offset = recipeIndexes.length - 1; offset >= 0; offset--) flags[recipeIndexes[offset]] |= flag
    }
  })
  return flags
}

/** Returns an array with the score of each recipe whose title or alias is the whole query, and 0 for the others. */
function scoreExactNames(searchIndex, terms) {
  const scores = new Uint8Array(searchIndex.summaries.length)
  const queryWords = terms.flatMap(term => term.words)
  const nameEntries = findNamedEntries(searchIndex, queryWords).filter(entry => entry.field in EXACT_NAME_SCORES)
  for (const { field, recipeIndexes } of nameEntries) {
    scores[recipeIndexes[0]] = Math.max(scores[recipeIndexes[0]], EXACT_NAME_SCORES[field])
  }
  return { exactScores: scores, isDishName: nameEntries.length > 0 }
}

/** A recipe needs each term that is not `isOptional`, and one that is, if any is. A rank below `minRank` is no match. */
function groupByScore({ summaries, defaultOrder }, terms, exactScores) {
  const termCount = terms.length
  const maxMissingCount = Math.max(0, terms.filter(term => term.isOptional).length - 1)
  const summariesByScore = new Map()
  for (let position = 0; position < defaultOrder.length; position++) {
    const index = defaultOrder[position]
    let rankSum = 0
    let missingCount = 0
    for (let termIndex = 0; termIndex < termCount && missingCount <= maxMissingCount; termIndex++) {
      const term = terms[termIndex]
      const rank = RANKS_BY_FLAGS[term.flags[index]]
      if (rank >= term.minRank) rankSum += rank
      else missingCount += term.isOptional ? 1 : termCount
    }
    if (missingCount > maxMissingCount && exactScores[index] === 0) continue

    const score = exactScores[index] || missingCount * MISSING_TERM_SCORE + rankSum / termCount
    appendToKey(summariesByScore, score, summaries[index])
  }
  return [...summariesByScore]
    .map(([score, group]) => ({
      score,
      missingCount: Math.max(0, Math.ceil(score / MISSING_TERM_SCORE)),
      summaries: group,
    }))
    .sort((first, second) => second.score - first.score)
}

/**
 * Returns `groups` of `{ score, missingCount, summaries }`, best first and each in the default order. `foodCount` terms
 * are optional, and `listUsedFoods(summary)` gives the text of those that a recipe has.
 */
export function rankRecipes(searchIndex, matchedTerms) {
  const requiredTerms = matchedTerms.map(term => ({ ...describeTerm(searchIndex, term), isOptional: false, minRank: 1 }))
  const { exactScores, isDishName } = scoreExactNames(searchIndex, matchedTerms)
  const isFoodList = !isDishName && requiredTerms.filter(term => term.isFood).length > 1

  let terms = requiredTerms.map(term =>
    isFoodList && term.isFood ? { ...term, isOptional: true, minRank: MIN_USED_FOOD_RANK } : term,
  )
  let groups = groupByScore(searchIndex, terms, exactScores)
  if (groups.length === 0 && terms.length > 1) {
    terms = requiredTerms.map(term => ({ ...term, isOptional: true, minRank: MIN_USED_FOOD_RANK }))
    groups = groupByScore(searchIndex, terms, exactScores)
  }

  const foodTerms = terms.filter(term => term.isOptional)
  function listUsedFoods(summary) {
    const index = searchIndex.indexesByRecipeId.get(summary.id)
    return foodTerms.filter(term => RANKS_BY_FLAGS[term.flags[index]] >= term.minRank).map(term => term.text)
  }
  return { groups, foodCount: foodTerms.length, listUsedFoods }
}
