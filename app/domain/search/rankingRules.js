import { FOOD_VOCABULARY } from '../food/foodVocabulary'
import { findFamilyEntries, findNamedEntries, isFoodEntry, LEVELS, matchPhrase, MIN_PART_LENGTH } from './matchTerms'
import { takesAtMost } from './recipeFilters'
import { SEARCH_VOCABULARY } from './searchVocabulary'

// Bit flags for where a term occurs in a recipe. A name is the title or an alias.
const FLAG_COUNT = 9
const [TITLE, NAME_PART, NAME_START, NAME_WORD, CATEGORY, FOOD, OTHER_PART, OTHER_START, OTHER_WORD] = Array.from(
  { length: FLAG_COUNT },
  (_, bitIndex) => 1 << bitIndex,
)

// From worst to best. A term's rank in a recipe is the position of the best rule whose flags it has, or 0.
const RANKING_RULES = [
  OTHER_PART,
  OTHER_START,
  NAME_PART,
  NAME_START, // "bal" in Balık
  FOOD, // "bal" in a cake with honey
  OTHER_WORD, // a word of the chapter, the note or the source
  NAME_PART | FOOD, // "kartoffel" in Kartoffelsalat
  NAME_WORD, // "cake" in Crab Cakes
  NAME_PART | OTHER_WORD, // "fish" for Fishcakes in the chapter Seafood
  CATEGORY, // the kind, the cuisine or a tag
  CATEGORY | OTHER_WORD, // "dessert" for a dessert in the chapter Desserts
  CATEGORY | TITLE, // "cake" in Carrot Cake and Cheesecake
]

export const RANKS_BY_FLAGS = Uint8Array.from(
  { length: 2 ** FLAG_COUNT },
  (_, flags) => RANKING_RULES.findLastIndex(rule => (flags & rule) === rule) + 1,
)
export const ANY_MATCH_MASK = 2 ** FLAG_COUNT - 1
export const USED_FOOD_MASK = FOOD | NAME_WORD | CATEGORY

// By match level: part of a word, start of a word, whole word.
const ALIAS_FLAGS = [NAME_PART, NAME_PART | NAME_START, NAME_PART | NAME_WORD]
const TITLE_FLAGS = ALIAS_FLAGS.map(flags => flags | TITLE)
const FLAGS_BY_FIELD = {
  title: TITLE_FLAGS,
  userTitle: TITLE_FLAGS,
  alias: ALIAS_FLAGS,
  category: [0, OTHER_START, CATEGORY],
  food: [OTHER_PART, OTHER_START, FOOD],
  product: [OTHER_PART, OTHER_START, FOOD],
  chapter: [0, 0, OTHER_WORD],
  note: [OTHER_PART, OTHER_START, OTHER_WORD],
}
// The name of a food means that food: "egg" is not eggplant, and "chicken" is not chicken stock.
const FOOD_TERM_FLAGS = { food: [0, 0, FOOD], product: [0, 0, OTHER_PART], category: [0, 0, CATEGORY] }
// A compound that starts with a food is a cut or form of it: "Hähnchenbrust".
const COMPOUND_FOOD_TERM_FLAGS = { ...FOOD_TERM_FLAGS, food: [0, FOOD, FOOD], product: [0, OTHER_PART, OTHER_PART] }
// A user recipe has no kinds or cuisine, so its title says what it is.
const CATEGORY_TERM_FLAGS = { userTitle: TITLE_FLAGS.with(LEVELS.word, TITLE_FLAGS[LEVELS.word] | CATEGORY) }

// A short term visits thousands of indexes, and an interpreter pays for each callback or iterator step.
function collectFlags(matches, flagsByField, recipeCount) {
  const flags = new Uint16Array(recipeCount)
  // All names of a food or category share one array, which can hold most recipes.
  const flagsBySharedIndexes = new Map()
  matches.forEach(({ entries, level }) => {
    for (let entryIndex = entries.length - 1; entryIndex >= 0; entryIndex--) {
      const { field, recipeIndexes } = entries[entryIndex]
      const flag = flagsByField[field][level]
      if (recipeIndexes.length === 1) flags[recipeIndexes[0]] |= flag
      else if (flag !== 0) flagsBySharedIndexes.set(recipeIndexes, flag | flagsBySharedIndexes.get(recipeIndexes))
    }
  })
  flagsBySharedIndexes.forEach((flag, recipeIndexes) => {
    for (let offset = recipeIndexes.length - 1; offset >= 0; offset--) flags[recipeIndexes[offset]] |= flag
  })
  return flags
}

/** Matches the recipes that `isMet(index)`, and those whose title, tag or note has the words: "Gluten-Free Bread". */
function evaluateConstraint(searchIndex, term, isMet) {
  const recipeCount = searchIndex.summaries.length
  // One sugar-free ingredient does not make a recipe sugar-free.
  const matches = matchPhrase(searchIndex, term.words)
    .filter(match => match.level === LEVELS.word)
    .map(match => ({ ...match, entries: match.entries.filter(entry => !isFoodEntry(entry)) }))
  const flags = collectFlags(matches, FLAGS_BY_FIELD, recipeCount)
  for (let index = 0; index < recipeCount; index++) {
    if (isMet(index)) flags[index] |= OTHER_PART
  }
  return { ...term, matches, flags, isFood: false, isConstraint: true }
}

function evaluateNegation(searchIndex, term) {
  const foodFlags = evaluateTerm(searchIndex, { words: term.negatedWords }).flags
  for (const { recipeIndexes } of findFamilyEntries(searchIndex, term.negatedWords)) {
    recipeIndexes.forEach(index => (foodFlags[index] |= FOOD))
  }
  return evaluateConstraint(searchIndex, term, index => !(foodFlags[index] & USED_FOOD_MASK))
}

function evaluateTimeLimit(searchIndex, term) {
  return evaluateConstraint(searchIndex, term, index => takesAtMost(searchIndex.summaries[index], term.maxMinutes))
}

// A negation without a food after it must not match inside a word: "ohne" in "Bohnen". "No" may start "noodles".
function isUnusedNegation({ words }, language) {
  return words.every(word => word.length >= MIN_PART_LENGTH && SEARCH_VOCABULARY[language].negations.includes(word))
}

/** Returns `term` with its `matches`, its `flags` by recipe index, and whether it `isFood` or `isConstraint`. */
export function evaluateTerm(searchIndex, term) {
  if (term.negatedWords) return evaluateNegation(searchIndex, term)
  if (term.maxMinutes) return evaluateTimeLimit(searchIndex, term)
  if (isUnusedNegation(term, searchIndex.language)) return evaluateConstraint(searchIndex, term, () => true)
  const { words } = term
  const matches = matchPhrase(searchIndex, words)
  const wordEntries = [].concat(...matches.filter(match => match.level === LEVELS.word).map(match => match.entries))
  const hasField = field => wordEntries.some(entry => entry.field === field)
  const namedFoods = findNamedEntries(searchIndex, words).filter(isFoodEntry)
  const isPlainFood = hasField('food') && !namedFoods.some(entry => entry.field === 'product')
  const isCategory = hasField('category')
  const startsCompounds = FOOD_VOCABULARY[searchIndex.language].hasClosedCompounds && words[0].length >= MIN_PART_LENGTH
  const flagsByField = {
    ...FLAGS_BY_FIELD,
    ...(isPlainFood && (startsCompounds ? COMPOUND_FOOD_TERM_FLAGS : FOOD_TERM_FLAGS)),
    ...(isCategory && CATEGORY_TERM_FLAGS),
  }
  return {
    ...term,
    matches,
    flags: collectFlags(matches, flagsByField, searchIndex.summaries.length),
    // "Soup" is a kind of dish although "soup noodles" are a food.
    isFood: namedFoods.length > 0 || (!isCategory && wordEntries.some(isFoodEntry)),
  }
}
