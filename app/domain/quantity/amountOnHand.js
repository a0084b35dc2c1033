import { foldText } from '../text/foldText'
import { formatUnitName, inflectUnitName } from './formatQuantity'
import { getDisplayQuantity } from './getDisplayQuantity'
import { parseNumber } from './parseNumber'
import { isRatioInRange } from './ratio'
import { findMeasure } from './unitLookup'
import { convertAmount, UNIT_DEFINITIONS } from './units'
import { AMBIGUOUS_UNITS } from './unitVocabulary'

function isSameFood(first, second) {
  if (first.foodId && second.foodId) return first.foodId === second.foodId
  return foldText(first.name.en) === foldText(second.name.en)
}

/** Quantities with the same key can be added. */
function getDimensionKey({ unit, unitLabel }) {
  return unitLabel ? foldText(findMeasure(unitLabel)?.singular ?? unitLabel) : UNIT_DEFINITIONS[unit].dimension
}

/** Returns the total of the food of `ingredient` over its convertible rows, in the unit of `ingredient`, which must have an amount. */
export function getOnHandBasis(ingredients, ingredient) {
  const { unit, unitLabel } = ingredient
  const rows = ingredients.filter(
    row => row.amount !== null && isSameFood(row, ingredient) && getDimensionKey(row) === getDimensionKey(ingredient),
  )
  const sumRows = getAmount => rows.reduce((sum, row) => sum + convertAmount(getAmount(row), row.unit, unit), 0)
  const amount = sumRows(row => row.amount)
  const maxAmount = sumRows(row => row.maxAmount ?? row.amount)
  return {
    quantity: { amount, maxAmount: maxAmount > amount ? maxAmount : null, unit, unitLabel },
    rowCount: rows.length,
  }
}

/** Returns { ratio } or { errorCode }. `text` is an amount in the unit in which `options` displays `quantity`. */
export function computeOnHandRatio(text, quantity, options) {
  const enteredAmount = parseNumber(text, options.language)
  if (!enteredAmount) return { errorCode: 'invalidNumber' }

  const displayUnit = getDisplayQuantity(quantity, options).unit
  const ratio = convertAmount(enteredAmount, displayUnit, quantity.unit) / quantity.amount
  return isRatioInRange(ratio) ? { ratio } : { errorCode: 'outOfRange' }
}

/** Returns the name of the unit that `computeOnHandRatio` expects; '' for plain pieces. */
export function formatOnHandUnit(quantity, options) {
  const { language } = options
  const displayQuantity = getDisplayQuantity(quantity, options)
  const isAmbiguous = AMBIGUOUS_UNITS[language].includes(displayQuantity.unit)
  return isAmbiguous ? formatUnitName(displayQuantity.unit, language) : inflectUnitName(displayQuantity, language)
}
