import { listAdditions } from './noteQuantities'
import { readQuantity } from '../import/ingredientLine/readQuantity'
import { formatUnitName, inflectUnitName } from '../quantity/formatQuantity'
import { getDisplayQuantity } from '../quantity/getDisplayQuantity'
import { isRatioInRange } from '../quantity/ratio'
import { findMeasure } from '../quantity/unitLookup'
import { convertAmount, UNIT_DEFINITIONS } from '../quantity/units'
import { AMBIGUOUS_UNITS } from '../quantity/unitVocabulary'
import { mentionsIngredient } from '../step/ingredientMentions'
import { foldText } from '../text/foldText'

const EGG_ID = 'egg'
const EGG_PART_IDS = ['egg_yolk', 'egg_white']

function isSameFood(first, second) {
  if (first.foodId && second.foodId) return first.foodId === second.foodId
  return foldText(first.name.en) === foldText(second.name.en)
}

/** Quantities with the same key can be added. */
function getDimensionKey({ unit, unitLabel }) {
  return unitLabel ? foldText(findMeasure(unitLabel)?.singular ?? unitLabel) : UNIT_DEFINITIONS[unit].dimension
}

/** Returns the ingredients of `recipe`, and a further row for each addition such as "plus 2 yolks". */
function listRows({ ingredients, textLanguage }, foodIndex) {
  const language = textLanguage ?? 'en'
  return ingredients.flatMap(row => {
    const additions = listAdditions({ name: row.name.en, note: row.note?.en }, language).map(addition => ({
      ...addition,
      name: { en: addition.name },
      foodId: foodIndex.findFood(addition.name, language)?.id,
    }))
    return [row, ...additions]
  })
}

/**
 * Returns { quantity, rowCount, hasEggParts }: the total of the food of `ingredient` over its convertible rows, in the
 * unit of `ingredient`, which must have an amount. One yolk and one white come from the same egg.
 */
export function getOnHandBasis(recipe, ingredient, foodIndex) {
  const { unit, unitLabel } = ingredient
  const convertibleRows = listRows(recipe, foodIndex).filter(
    row => row.amount !== null && getDimensionKey(row) === getDimensionKey(ingredient),
  )
  const rows = convertibleRows.filter(row => isSameFood(row, ingredient))
  const partIds = ingredient.foodId === EGG_ID && unit === 'piece' ? EGG_PART_IDS : []
  const partRowLists = partIds.map(foodId => convertibleRows.filter(row => row.foodId === foodId))

  function computeTotal(getAmount) {
    const sumRows = rowList => rowList.reduce((sum, row) => sum + convertAmount(getAmount(row), row.unit, unit), 0)
    return sumRows(rows) + Math.max(0, ...partRowLists.map(sumRows))
  }

  const amount = computeTotal(row => row.amount)
  const maxAmount = computeTotal(row => row.maxAmount ?? row.amount)
  return {
    quantity: { amount, maxAmount: maxAmount > amount ? maxAmount : null, unit, unitLabel },
    rowCount: rows.length,
    hasEggParts: partRowLists.flat().length > 0,
  }
}

/**
 * Returns { ratio } or { errorCode }. Without a unit, `text` is in the unit in which `options` displays `quantity`.
 * The name of `ingredient` can follow the amount.
 */
export function computeOnHandRatio(text, quantity, { ingredient, ...options }) {
  const { language } = options
  const reading = readQuantity(text.trim(), language)
  const hasOtherText = reading?.rest && !mentionsIngredient(reading.rest, { ingredients: [ingredient], language })
  if (!reading || hasOtherText || reading.notes.length > 0 || reading.quantity.maxAmount)
    return { errorCode: 'invalidNumber' }

  const displayQuantity = { ...getDisplayQuantity(quantity, options), amount: reading.quantity.amount, maxAmount: null }
  // Names are compared, because the Turkish name of a tsp is also that of a measure that does not convert.
  const hasOtherUnit =
    reading.hasUnit && inflectUnitName(reading.quantity, language) !== inflectUnitName(displayQuantity, language)
  const enteredQuantity = hasOtherUnit ? reading.quantity : displayQuantity
  if (getDimensionKey(enteredQuantity) !== getDimensionKey(quantity)) return { errorCode: 'wrongUnit' }

  const ratio = convertAmount(enteredQuantity.amount, enteredQuantity.unit, quantity.unit) / quantity.amount
  return isRatioInRange(ratio) ? { ratio } : { errorCode: 'outOfRange' }
}

/** Returns the name of the unit that `computeOnHandRatio` assumes; '' for plain pieces. */
export function formatOnHandUnit(quantity, options) {
  const { language } = options
  const displayQuantity = getDisplayQuantity(quantity, options)
  const isAmbiguous = AMBIGUOUS_UNITS[language].includes(displayQuantity.unit)
  return isAmbiguous ? formatUnitName(displayQuantity.unit, language) : inflectUnitName(displayQuantity, language)
}
