import { findMeasure } from '../quantity/unitLookup'
import { convertAmount, isConvertible, UNIT_DEFINITIONS } from '../quantity/units'
import { AMOUNT_CONTEXT_PATTERNS } from './amountContextPatterns'
import { findCountedIngredients, findMeasuredIngredients, mentionsIngredient } from './ingredientMentions'

/*
 * The role of an amount says what it follows:
 * 'total' the ratio and the unit system, 'pieces' the ratio in whole numbers, 'perPiece' the unit system, 'fixed' nothing.
 */

const FIXED = { role: 'fixed' }
// "Divide into 2 parts" and "3 pieces" are layers or strands, unless the recipe yields that many.
const MIN_UNSHAPED_PIECE_COUNT = 4
const MAX_NOTE_COUNT = 100
const SECOND_WORD_OF_CLAUSE = /(?:^|[,;] )\S+ $/
// In grams or milliliters.
const MAX_MIXTURE_PORTION = 125
const MIN_ROAST_WEIGHT = 1000

function getMetricAmount({ quantity, measure }) {
  return quantity.amount * (measure?.milliliters ?? UNIT_DEFINITIONS[quantity.unit].size)
}

function isSpoonful({ quantity, measure }) {
  return ['tsp', 'tbsp'].includes(quantity.unit) || (measure?.roundingClass === 'spoon' && !measure.milliliters)
}

/** Returns the parts of the clause of an amount that stand before and after it. */
function getClauseParts({ textBefore, textAfter }, { clauseBoundary, fromNextAmount }) {
  return [textBefore.split(clauseBoundary).at(-1), textAfter.replace(fromNextAmount, '').split(clauseBoundary)[0]]
}

function hasDistributive(amount, patterns) {
  const [before, after] = getClauseParts(amount, patterns)
  return patterns.distributive.test(`${before} # ${after}`) || patterns.repetition.test(after)
}

/** An amount that is used once per piece fits at least twice into what the list has of its food. */
function exceedsHalfOfRows({ quantity }, rows) {
  const listedAmount = rows
    .filter(row => isConvertible(row, quantity))
    .reduce((sum, row) => sum + convertAmount(row.maxAmount ?? row.amount, row.unit, quantity.unit), 0)
  return listedAmount > 0 && quantity.amount > listedAmount / 2
}

// "put 1 tsp in the center", "use ¼ cup batter"
function isPortionOfMixture(amount, rows, patterns) {
  const clause = getClauseParts(amount, patterns).join(' # ')
  if (isSpoonful(amount) && patterns.placement.test(clause)) return true

  const namesMixture = rows.length === 0 && patterns.mixtureAfter.test(amount.textAfter)
  return namesMixture && getMetricAmount(amount) <= MAX_MIXTURE_PORTION && !patterns.partVerb.test(clause)
}

/** `rows` are the listed ingredients that `amount` names. */
function isPerPiece(amount, rows, context) {
  const patterns = AMOUNT_CONTEXT_PATTERNS[context.language]
  const listedFoods = patterns.foodList.exec(`${amount.textBefore}#${amount.textAfter}`)?.slice(1)
  if (exceedsHalfOfRows(amount, rows) || listedFoods?.every(food => mentionsIngredient(food, context))) return false
  return hasDistributive(amount, patterns) || isPortionOfMixture(amount, rows, patterns)
}

/** Returns whether `amount` is the size of a vessel or a package: "a 2 quart dish", "14-ounce". */
export function isContainerSize({ quantity, textBefore, textAfter, isHyphenated, hasSizeEnding }, language) {
  const { containerBefore, containerAfter } = AMOUNT_CONTEXT_PATTERNS[language]
  const isCapacity = hasSizeEnding && UNIT_DEFINITIONS[quantity.unit].dimension !== 'weight'
  return isHyphenated || isCapacity || containerBefore.test(textBefore) || containerAfter.test(textAfter)
}

function getSizeRole(amount, language) {
  const { quantity, textBefore, textAfter, isHyphenated, hasSizeEnding } = amount
  const { sizePrefix, portionBefore, portionAfter } = AMOUNT_CONTEXT_PATTERNS[language]
  if (!isHyphenated && (portionBefore.test(textBefore) || portionAfter.test(textAfter))) return 'perPiece'
  // The article of "a ½ cup of milk" belongs to the fraction.
  if (isContainerSize(amount, language) || (quantity.amount >= 1 && sizePrefix.test(textBefore))) return 'fixed'
  return hasSizeEnding ? 'perPiece' : null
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

/** Returns the named groups `shape`, `part` and `serving`, of which one is the folded noun after a count, or {}. */
export function findPieceNoun({ textAfterNumber }, language) {
  return AMOUNT_CONTEXT_PATTERNS[language].pieceNoun.exec(textAfterNumber)?.groups ?? {}
}

// "Roll into 8 balls", but not "cut each apple into 8 wedges" or "split the cake into 3 layers".
function classifyPieceCount(amount, context) {
  const patterns = AMOUNT_CONTEXT_PATTERNS[context.language]
  const count = amount.quantity.amount
  const [before, after] = getClauseParts(amount, patterns)
  const clause = `${before} # ${after}`
  const isExcluded = patterns.distributive.test(before) || patterns.nonPieceAfter.test(amount.textAfterNumber)
  if (isExcluded || count < 2 || !Number.isInteger(count)) return FIXED

  const { shape, part, serving } = findPieceNoun(amount, context.language)
  // "Cut the tomatoes into 8 pieces" means each tomato.
  const cutsIngredient =
    patterns.cuttingVerb.test(clause) && !patterns.mixture.test(clause) && mentionsIngredient(before, context)
  const isYield = count === context.baseYield
  const isManyPieces = count >= MIN_UNSHAPED_PIECE_COUNT
  const isShaped = patterns.shapingVerb.test(clause) && (isYield || isManyPieces)
  const countsPieces = shape || isShaped || (part && (isYield || isManyPieces)) || (serving && isYield)
  return countsPieces && !cutsIngredient ? { role: 'pieces', noun: shape ?? part ?? serving } : FIXED
}

/** Returns { rows, noun } when a count is one of listed ingredients, or null. */
function findCountedRows(amount, context) {
  if (!amount.measure) return findCountedIngredients(amount, context)

  const rows = findMeasuredIngredients(amount.textAfter, context)
  const { shape, part } = findPieceNoun(amount, context.language)
  const isListed = rows.length > 0 || context.ingredients.some(row => row.unitLabel === amount.quantity.unitLabel)
  const isProduced = AMOUNT_CONTEXT_PATTERNS[context.language].resultPrefix.test(amount.textBefore) || !isListed
  return (shape || part) && isProduced ? null : { rows }
}

function classifyCount(amount, context) {
  const { quantity } = amount
  const { identifierPrefix, nonCountSuffix } = AMOUNT_CONTEXT_PATTERNS[context.language]
  if (amount.isHyphenated || amount.hasSizeEnding || identifierPrefix.test(amount.textBefore)) return FIXED

  const mention = findCountedRows(amount, context)
  if (!mention) return classifyPieceCount(amount, context)

  // Words also give portions: "top with half an egg", where the list has several.
  const isPortion = quantity.amount <= 1 && !mention.rows.some(row => isConvertible(row, quantity) && row.amount <= 1)
  if (amount.isInWords && (isPortion || nonCountSuffix.test(amount.textAfter))) return FIXED
  return isPerPiece(amount, mention.rows, context) ? FIXED : { role: 'total', noun: mention.noun }
}

/** Returns { role, noun? } for a result of `findAmounts` in a step. `noun` is the folded word that it counts. */
export function classifyStepAmount(amount, context) {
  return amount.isCount ? classifyCount(amount, context) : { role: getWeightOrVolumeRole(amount, context) }
}

// "3 medium", "or 4 fresh", "from 2 lemons", but not "Type 405", "3,5%" or "cut into 8 pieces".
function classifyNoteCount(amount, patterns) {
  const { quantity, measure, textBefore, textAfterNumber } = amount
  const [, clauseAfter] = getClauseParts(amount, patterns)
  const isResult =
    patterns.resultPrefix.test(textBefore) ||
    (patterns.pieceNoun.test(textAfterNumber) && patterns.cuttingVerb.test(clauseAfter))
  const isCount =
    measure || (patterns.noteCountPrefix.test(textBefore) && patterns.noteCountAfter.test(textAfterNumber))
  if (!isCount || isResult || quantity.amount > MAX_NOTE_COUNT) return FIXED
  return { role: 'total', noun: measure ? null : patterns.lastWordOfClause.exec(textAfterNumber)?.[1] }
}

/** Returns { role, noun?, keepsUnitSystem? } for a result of `findAmounts` in the note of an ingredient. */
export function classifyNoteAmount(amount, { language, isPackage }) {
  const patterns = AMOUNT_CONTEXT_PATTERNS[language]
  const isFurtherAmount = patterns.furtherAmountPrefix.test(amount.textBefore)
  // "plus one yolk" is an amount, but "I use one red and one green" is a remark.
  const isRemark =
    amount.isInWords && amount.isSingleUnit && !(isFurtherAmount && SECOND_WORD_OF_CLAUSE.test(amount.textBefore))
  if (amount.isHyphenated || isRemark) return FIXED
  if (hasDistributive(amount, patterns)) return amount.isCount || isPackage ? FIXED : { role: 'perPiece' }
  if (amount.isCount) return classifyNoteCount(amount, patterns)

  const isTotal = isFurtherAmount || patterns.totalWord.test(getClauseParts(amount, patterns).join(' '))
  if (isPackage && !isTotal) return FIXED

  // An equivalent is there to give the other unit system, but the amount of another food converts.
  const namesFood = isFurtherAmount && amount.textAfter.startsWith(' ')
  return { role: getSizeRole(amount, language) ?? 'total', keepsUnitSystem: !namesFood }
}
