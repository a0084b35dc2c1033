import { UNIT_DEFINITIONS } from '../quantity/units'
import { findMeasure } from '../quantity/unitLookup'
import { AMOUNT_CONTEXT_PATTERNS } from './amountContextPatterns'
import { AMOUNT_VOCABULARIES } from './amountVocabulary'
import { findCountedIngredient, findMeasuredIngredients, mentionsIngredient } from './ingredientMentions'

function isSpoonful({ quantity, measure }) {
  return ['tsp', 'tbsp'].includes(quantity.unit) || (measure?.roundingClass === 'spoon' && !measure.milliliters)
}

function equalsListedQuantity({ quantity, textAfter }, options) {
  return findMeasuredIngredients(textAfter, options).some(
    ({ amount, unit }) => amount === quantity.amount && unit === quantity.unit,
  )
}

function isPerPiece(amount, options) {
  const { textBefore, textAfter } = amount
  const { clauseBoundary, distributive, placement, foodList, fromNextAmount } =
    AMOUNT_CONTEXT_PATTERNS[options.language]
  const listedFoods = foodList.exec(`${textBefore}#${textAfter}`)?.slice(1)
  if (listedFoods?.every(food => mentionsIngredient(food, options))) return false

  const clauses = [
    textBefore.split(clauseBoundary).at(-1),
    textAfter.replace(fromNextAmount, '').split(clauseBoundary)[0],
  ]
  if (clauses.some(clause => distributive.test(clause))) return true
  // All of an ingredient "in the center" goes into a well in the flour.
  return isSpoonful(amount) && clauses.some(clause => placement.test(clause)) && !equalsListedQuantity(amount, options)
}

function getSizeRole({ quantity, textBefore, textAfter, hasSizeEnding }, language) {
  const { containerBefore, containerAfter, sizePrefix, portionBefore, portionAfter } = AMOUNT_CONTEXT_PATTERNS[language]
  if (portionBefore.test(textBefore) || portionAfter.test(textAfter)) return 'perPiece'
  if (containerBefore.test(textBefore) || containerAfter.test(textAfter)) return 'fixed'
  // The article of "a ½ cup of milk" belongs to the fraction.
  if (quantity.amount >= 1 && sizePrefix.test(textBefore)) return 'fixed'
  return hasSizeEnding ? 'perPiece' : null
}

/** Returns 'total', 'perPiece' or 'fixed' for an `amount` with its context; classifyAmounts defines the roles. */
export function getAmountRole(amount, options) {
  const { countPrefix } = AMOUNT_CONTEXT_PATTERNS[options.language]
  const isCapacity = amount.hasSizeEnding && UNIT_DEFINITIONS[amount.quantity.unit].dimension !== 'weight'
  if (amount.isHyphenated || isCapacity || (amount.isCount && countPrefix.test(amount.textBefore))) return 'fixed'

  const sizeRole = amount.isCount ? null : getSizeRole(amount, options.language)
  return sizeRole ?? (isPerPiece(amount, options) ? 'perPiece' : 'total')
}

// "use a teaspoon", "shape with two tablespoons", "pour into four cups."
function mayNameUtensil(amount) {
  const { quantity, textAfter, isSingleUnit } = amount
  const isSpoonPair = isSpoonful(amount) && quantity.amount === 2 && quantity.maxAmount === null
  return isSingleUnit || isSpoonPair || (quantity.unit === 'cup' && !textAfter.startsWith(' '))
}

function isMeasuredAlike(ingredient, { quantity, measure }) {
  if (measure?.roundingClass === 'spoon') return findMeasure(ingredient.unitLabel)?.roundingClass === 'spoon'
  if (measure) return ingredient.unitLabel === quantity.unitLabel

  const { system } = UNIT_DEFINITIONS[quantity.unit]
  return system === null || system === UNIT_DEFINITIONS[ingredient.unit]?.system
}

/**
 * Returns whether an `amount` in words is part of a listed amount. Words also give loose amounts ("keep a cup of the
 * water", where the list has liters) and portions ("top with half an egg", where the list has several).
 */
export function isPartOfListedAmount(amount, options) {
  const { quantity, measure, textAfter, isCount } = amount
  const fitsListedCount = ({ amount: count }) => quantity.amount <= count && (quantity.amount > 1 || count <= 1)
  if (isCount && !measure) {
    if (AMOUNT_CONTEXT_PATTERNS[options.language].nonCountSuffix.test(textAfter)) return false
    const mention = findCountedIngredient(textAfter, options)
    return mention !== null && fitsListedCount(mention.ingredient)
  }
  if (!measure && !mayNameUtensil(amount)) return true
  return findMeasuredIngredients(textAfter, options).some(
    ingredient => isMeasuredAlike(ingredient, amount) && (!isCount || fitsListedCount(ingredient)),
  )
}

/** Returns whether an `amount` with a measure counts what the step produces, as in "cut 12 slices". */
export function countsProducedShapes({ quantity, textAfter }, options) {
  if (!AMOUNT_VOCABULARIES[options.language].shapes.includes(quantity.unitLabel)) return false

  const isListedMeasure = options.ingredients.some(({ unitLabel }) => unitLabel === quantity.unitLabel)
  return !isListedMeasure && findMeasuredIngredients(textAfter, options).length === 0
}
