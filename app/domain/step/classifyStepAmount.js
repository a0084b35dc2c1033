import { isVessel } from '../quantity/measures'
import { findMeasure } from '../quantity/unitLookup'
import { convertAmount, isConvertible, UNIT_DEFINITIONS } from '../quantity/units'
import {
  compilePatterns,
  FIXED,
  getClause,
  getSizeRole,
  getSurroundingText,
  isDistributed,
  isResult,
  isShare,
} from './amountContext'
import { findCountedIngredients, findMeasuredIngredients, mentionsIngredient } from './ingredientMentions'
import { isPieceCount, isPieceNoun, MIN_PART_COUNT } from './pieceCounts'

// In grams or milliliters.
const MAX_MIXTURE_PORTION = 125
const MIN_ROAST_WEIGHT = 1000
// "The remaining 2 eggs" are a share of the eggs, but "the remaining 11 wrappers" are all except the first.
const MIN_SERIES_COUNT = 7

const PATTERNS = compilePatterns(({ phrases, stems, words, nouns, nextWord }) => ({
  // "# each salt and pepper", "je # Salz und Pfeffer"
  foodList: `(?:${words.distributives} #|# ${words.distributives})([a-z ]+?)(?:,|${words.conjunctions})(${nextWord}{1,2})`,
  placement: words.placements,
  fillingVerb: stems.fillingVerbs,
  wrappingVerbAfter: `^[^.]*${words.wrappingVerbs}`,
  mixtureAfter: `^(?: of)?${nextWord}? ${nouns.mixtures}`,
  mixture: nouns.mixtures,
  destinationAfter: `^ ${words.destinations}`,
  cookingSurface: nouns.cookingSurfaces,
  portioningVerb: words.portioningVerbs,
  liquid: nouns.liquids,
  remainder: `${words.remainders} #|# ${words.remainders}`,
  repeatWord: `${stems.repeatWords}[^.]*#|#[^.]*${stems.repeatWords}`,
  takingVerb: stems.takingVerbs,
  partVerb: stems.partVerbs,
  utensilAfter: `^(?:${nextWord}? ${nouns.shapes}| ${words.instrumentWords})`,
  // "350 calories and 12 g fat", "nutrition per serving: 20 g protein"
  nutritionBefore: `(?:\\d ?${phrases.nutritionWords}|${words.nutritionWords}[a-z ]*:)[^.]*$`,
  identifierPrefix: `${words.identifierPrefixes} $`,
}))

function getMetricAmount({ quantity, measure }) {
  return quantity.amount * (measure?.milliliters ?? UNIT_DEFINITIONS[quantity.unit].size)
}

function isSpoonful({ quantity, measure }) {
  return ['tsp', 'tbsp'].includes(quantity.unit) || (isVessel(measure) && !measure.milliliters)
}

/** Returns the total of the ingredient `rows` in the unit of `quantity`. */
function sumRows(rows, quantity) {
  return rows
    .filter(row => isConvertible(row, quantity))
    .reduce((sum, row) => sum + convertAmount(row.maxAmount ?? row.amount, row.unit, quantity.unit), 0)
}

/** An amount that is used once per piece fits at least twice into what the list has of its food. */
function exceedsHalfOfRows({ quantity }, rows) {
  const listedAmount = sumRows(rows, quantity)
  return listedAmount > 0 && quantity.amount > listedAmount / 2
}

// "ladle ½ cup into the pan"
function impliesMixture({ measure, textBefore, textAfter }, clause, language) {
  const { destinationAfter, cookingSurface, mixture, portioningVerb, liquid } = PATTERNS[language]
  if (!destinationAfter.test(textAfter) || !cookingSurface.test(clause)) return false
  return mixture.test(textBefore) || ((measure?.isLadle || portioningVerb.test(clause)) && !liquid.test(textBefore))
}

// "put 1 tsp in the center", "use ¼ cup batter"
function isPortionOfMixture(amount, rows, language) {
  const patterns = PATTERNS[language]
  const clause = getClause(amount, language)
  const isWrapped = patterns.fillingVerb.test(clause) && patterns.wrappingVerbAfter.test(amount.textAfter)
  if (isSpoonful(amount) && (isWrapped || patterns.placement.test(clause))) return true

  const namesMixture = rows.length === 0 && patterns.mixtureAfter.test(amount.textAfter)
  const isMixture = namesMixture || impliesMixture(amount, clause, language)
  return isMixture && getMetricAmount(amount) <= MAX_MIXTURE_PORTION && !patterns.partVerb.test(clause)
}

/** `rows` are the listed ingredients that `amount` names. */
function isPerPiece(amount, rows, context) {
  const { language } = context
  const listedFoods = PATTERNS[language].foodList.exec(getSurroundingText(amount))?.slice(1)
  if (exceedsHalfOfRows(amount, rows) || listedFoods?.every(food => mentionsIngredient(food, context))) return false
  return isDistributed(amount, language) || isPortionOfMixture(amount, rows, language)
}

function isMeasuredAlike(row, { quantity, measure }) {
  if (measure) return isVessel(findMeasure(row.unitLabel))
  const { system } = UNIT_DEFINITIONS[quantity.unit]
  return system === null || system === UNIT_DEFINITIONS[row.unit]?.system
}

// "use a teaspoon", "shape with two tablespoons", "pour into four cups.", "keep a cup of the water"
function isUtensil(amount, rows, language) {
  const { quantity, textAfter, isInWords, isSingleUnit } = amount
  const isSpoonPair = isSpoonful(amount) && quantity.amount === 2 && quantity.maxAmount === null
  // "mit 2 Esslöffeln Nocken abstechen"
  if (isSpoonPair && rows.length === 0 && PATTERNS[language].utensilAfter.test(textAfter)) return true

  const mayBeUtensil = isSingleUnit || isSpoonPair || (quantity.unit === 'cup' && !textAfter.startsWith(' '))
  return isInWords && mayBeUtensil && !rows.some(row => isMeasuredAlike(row, amount))
}

function getWeightOrVolumeRole(amount, context) {
  const { quantity } = amount
  const rows = findMeasuredIngredients(amount.textAfter, context)
  if (isUtensil(amount, rows, context.language)) return 'fixed'
  if (PATTERNS[context.language].nutritionBefore.test(amount.textBefore)) return 'fixed'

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

  const namedRows = findMeasuredIngredients(amount.textAfter, context)
  const rows =
    namedRows.length > 0 ? namedRows : context.ingredients.filter(row => row.unitLabel === amount.quantity.unitLabel)
  const isProduced = isResult(amount, context.language) || rows.length === 0
  return isProduced && isPieceNoun(amount.quantity.unitLabel, context.language) ? null : { rows }
}

/** Returns whether `amount` counts all pieces except the first. `listedCount` is 0 for pieces that are not listed. */
function excludesFirstPiece(amount, listedCount, { language, baseYield }) {
  const { quantity } = amount
  const { remainder, repeatWord } = PATTERNS[language]
  const text = getSurroundingText(amount)
  if (!remainder.test(text)) return false

  const totalCount = quantity.amount + 1
  // Without a listed total, an even one is assumed: 7 remain of 8, but 4 are a second batch.
  if (listedCount === 0) return totalCount === baseYield || totalCount % 2 === 0
  return totalCount === listedCount && (quantity.amount >= MIN_SERIES_COUNT || repeatWord.test(text))
}

function classifyCount(amount, context) {
  const { quantity } = amount
  const { identifierPrefix, takingVerb } = PATTERNS[context.language]
  if (identifierPrefix.test(amount.textBefore) || isShare(amount, context.language)) return FIXED

  const mention = findCountedRows(amount, context)
  if (!mention && !isPieceCount(amount, context)) return FIXED

  const listedCount = sumRows(mention?.rows ?? [], quantity)
  if (excludesFirstPiece(amount, listedCount, context)) return { role: 'pieces', excludedCount: 1 }
  if (!mention) return { role: 'pieces' }

  // "Lay 1 wrapper on the board"
  const isOneOfMany = quantity.amount === 1 && listedCount >= MIN_PART_COUNT
  if (isOneOfMany && takingVerb.test(getClause(amount, context.language))) return FIXED

  // Words also give portions: "top with half an egg", where the list has several.
  const isPortion = quantity.amount <= 1 && !mention.rows.some(row => isConvertible(row, quantity) && row.amount <= 1)
  if (amount.isInWords && isPortion) return FIXED
  return isPerPiece(amount, mention.rows, context) ? FIXED : { role: 'total', noun: mention.noun }
}

/** Returns { role, noun? } for a result of `findAmounts` in a step. `noun` is the folded word that it counts. */
export function classifyStepAmount(amount, context) {
  return amount.isCount ? classifyCount(amount, context) : { role: getWeightOrVolumeRole(amount, context) }
}
