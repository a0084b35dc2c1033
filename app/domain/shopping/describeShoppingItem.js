import { isEquivalentName } from '../food/identifyFood'
import { formatQuantity } from '../quantity/formatQuantity'
import { getDisplayQuantity } from '../quantity/getDisplayQuantity'
import { isPlainCount, UNIT_DEFINITIONS } from '../quantity/units'
import { hasEditedAmount, sumQuantities } from './contributions'

const PACKAGE_SIZE_CONNECTORS = { en: 'of', tr: '×', de: 'à' }
// A small fraction above a whole number is not worth buying another lemon for.
const PURCHASE_TOLERANCE = 0.15

function getItemName(item, { language, foodIndex }) {
  const food = item.isTyped || !item.nameKey.startsWith('food:') ? null : foodIndex.getFood(item.foodId)
  if (!food || !isEquivalentName(item.name, food) || food.synonyms[language].includes(item.name)) return item.name

  const forms = food.names[language]
  return food.listName[language] ?? (isPlainCount(item) ? forms[0] : forms.at(-1))
}

// An amount that the user typed or edited shows as it was entered.
function getQuantityOptions(item, { language, unitSystem }) {
  const isEntered = item.contributions.every(contribution => contribution.recipeId === null) || hasEditedAmount(item)
  return {
    ratio: 1,
    language,
    unitSystem: (isEntered && UNIT_DEFINITIONS[item.unit]?.system) || unitSystem,
    isComputed: !isEntered,
  }
}

export function getItemDisplayQuantity(item, options) {
  return getDisplayQuantity(item, getQuantityOptions(item, options))
}

function formatItemQuantity(item, options) {
  const quantityText = formatQuantity(item, getQuantityOptions(item, options))
  if (!item.packageSize) return quantityText
  const sizeText = formatQuantity(item.packageSize, { ...options, ratio: 1 })
  return `${quantityText} ${PACKAGE_SIZE_CONNECTORS[options.language]} ${sizeText}`
}

/** Returns a line's `name`, its formatted `quantityText`, and the whole line as `text`. */
export function describeShoppingItem(item, options) {
  const name = getItemName(item, options)
  const quantityText = formatItemQuantity(item, options)
  return { name, quantityText, text: `${name} ${quantityText}`.trim() }
}

/** Returns `{ count, name, isExact }` of what to buy for a line of juice, zest, yolks or whites, or else null. */
export function getPurchaseHint(item, { language, foodIndex }) {
  const source = foodIndex.getFood(item.foodId)?.source
  const amount = source && sumQuantities([item], { unit: source.unit, unitLabel: null }).amount
  if (!amount) return null

  const count = Math.max(1, Math.ceil(amount / source.amount - PURCHASE_TOLERANCE))
  const forms = foodIndex.getFood(source.foodId).names[language]
  return { count, name: count === 1 ? forms[0] : forms.at(-1), isExact: source.unit === 'piece' }
}
