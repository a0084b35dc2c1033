import { findMeasure } from '../quantity/unitLookup'
import { convertAmount, isConvertible, UNIT_DEFINITIONS } from '../quantity/units'
import { APPROXIMATION, compilePatterns, getClause, getSizeRole, isDistributed } from './amountContext'
import { findCountedIngredients, findMeasuredIngredients, mentionsIngredient } from './ingredientMentions'
import { findPieceNoun, isPieceCount, isPieceNoun } from './pieceCounts'

const FIXED = { role: 'fixed' }
// In grams or milliliters.
const MAX_MIXTURE_PORTION = 125
const MIN_ROAST_WEIGHT = 1000

const PATTERNS = compilePatterns(({ phrases, words, nouns, nextWord }) => ({
  // "# each salt and pepper", "je # Salz und Pfeffer"
  foodList: `(?:${words.distributives} #|# ${words.distributives})([a-z ]+?)(?:,|${words.conjunctions})(${nextWord}{1,2})`,
  placement: words.placements,
  fillingVerb: `\\b${phrases.fillingVerbs}`,
  wrappingVerbAfter: `^[^.]*${words.wrappingVerbs}`,
  mixtureAfter: `^(?: of)?${nextWord}? ${nouns.mixtures}`,
  partVerb: `\\b${phrases.partVerbs}`,
  identifierPrefix: `${words.identifierPrefixes} $`,
  resultPrefix: `${words.resultPrefixes} ${APPROXIMATION}$`,
  nonCountSuffix: `^ [a-z]+ ${words.nonCountSuffixes}`,
}))

function getMetricAmount({ quantity, measure }) {
  return quantity.amount * (measure?.milliliters ?? UNIT_DEFINITIONS[quantity.unit].size)
}

function isSpoonful({ quantity, measure }) {
  return ['tsp', 'tbsp'].includes(quantity.unit) || (measure?.roundingClass === 'spoon' && !measure.milliliters)
}

/** An amount that is used once per piece fits at least twice into what the list has of its food. */
function exceedsHalfOfRows({ quantity }, rows) {
  const listedAmount = rows
    .filter(row => isConvertible(row, quantity))
    .reduce((sum, row) => sum + convertAmount(row.maxAmount ?? row.amount, row.unit, quantity.unit), 0)
  return listedAmount > 0 && quantity.amount > listedAmount / 2
}

// "put 1 tsp in the center", "use ¼ cup batter"
function isPortionOfMixture(amount, rows, language) {
  const patterns = PATTERNS[language]
  const clause = getClause(amount, language)
  const isWrapped = patterns.fillingVerb.test(clause) && patterns.wrappingVerbAfter.test(amount.textAfter)
  if (isSpoonful(amount) && (isWrapped || patterns.placement.test(clause))) return true

  const namesMixture = rows.length === 0 && patterns.mixtureAfter.test(amount.textAfter)
  return namesMixture && getMetricAmount(amount) <= MAX_MIXTURE_PORTION && !patterns.partVerb.test(clause)
}

/** `rows` are the listed ingredients that `amount` names. */
function isPerPiece(amount, rows, context) {
  const { language } = context
  const listedFoods = PATTERNS[language].foodList.exec(`${amount.textBefore}#${amount.textAfter}`)?.slice(1)
  if (exceedsHalfOfRows(amount, rows) || listedFoods?.every(food => mentionsIngredient(food, context))) return false
  return isDistributed(amount, language) || isPortionOfMixture(amount, rows, language)
}

function isMeasuredAlike(row, { quantity, measure }) {
  if (measure) return findMeasure(row.unitLabel)?.roundingClass === 'spoon'
  const { system } = UNIT_DEFINITIONS[quantity.unit]
  return system === null || system === UNIT_DEFINITIONS[row.unit]?.system
}

// "use a teaspoon", "shape with two tablespoons", "pour into four cups.", "keep a cup of the water"
function isUtensil(amount, rows) {
  const { quantity, measure, textAfter, isInWords, isSingleUnit } = amount
  const isSpoonPair = isSpoonful(amount) && quantity.amount === 2 && quantity.maxAmount === null
  const mayBeUtensil = measure || isSingleUnit || isSpoonPair || (quantity.unit === 'cup' && !textAfter.startsWith(' '))
  return isInWords && mayBeUtensil && !rows.some(row => isMeasuredAlike(row, amount))
}

function getWeightOrVolumeRole(amount, context) {
  const { quantity } = amount
  const rows = findMeasuredIngredients(amount.textAfter, context)
  if (isUtensil(amount, rows)) return 'fixed'

  const sizeRole = getSizeRole(amount, context.language)
  // "a bird of about 5 kg", where the list has 5 kg of turkey
  const isWholeRoast =
    getMetricAmount(amount) >= MIN_ROAST_WEIGHT &&
    context.ingredients.some(row => row.amount === quantity.amount && row.unit === quantity.unit)
  if (sizeRole) return sizeRole === 'perPiece' && isWholeRoast ? 'total' : sizeRole
  return isPerPiece(amount, rows, context) ? 'perPiece' : 'total'
}

/** Returns { rows, noun } when a count is one of listed ingredients, or null. */
function findCountedRows(amount, context) {
  if (!amount.measure) return findCountedIngredients(amount, context)

  const rows = findMeasuredIngredients(amount.textAfter, context)
  const isListed = rows.length > 0 || context.ingredients.some(row => row.unitLabel === amount.quantity.unitLabel)
  const isProduced = PATTERNS[context.language].resultPrefix.test(amount.textBefore) || !isListed
  return isProduced && isPieceNoun(amount.quantity.unitLabel, context.language) ? null : { rows }
}

function classifyCount(amount, context) {
  const { quantity } = amount
  const { identifierPrefix, nonCountSuffix } = PATTERNS[context.language]
  if (amount.isHyphenated || amount.hasSizeEnding || identifierPrefix.test(amount.textBefore)) return FIXED

  const mention = findCountedRows(amount, context)
  if (!mention)
    return isPieceCount(amount, context) ? { role: 'pieces', noun: findPieceNoun(amount, context.language) } : FIXED

  // Words also give portions: "top with half an egg", where the list has several.
  const isPortion = quantity.amount <= 1 && !mention.rows.some(row => isConvertible(row, quantity) && row.amount <= 1)
  if (amount.isInWords && (isPortion || nonCountSuffix.test(amount.textAfter))) return FIXED
  return isPerPiece(amount, mention.rows, context) ? FIXED : { role: 'total', noun: mention.noun }
}

/** Returns { role, noun? } for a result of `findAmounts` in a step. `noun` is the folded word that it counts. */
export function classifyStepAmount(amount, context) {
  return amount.isCount ? classifyCount(amount, context) : { role: getWeightOrVolumeRole(amount, context) }
}
