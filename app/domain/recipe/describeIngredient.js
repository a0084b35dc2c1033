import { getIngredientName } from '../food/getIngredientName'
import { getDisplayQuantity } from '../quantity/getDisplayQuantity'
import { isWithinError } from '../quantity/roundAmount'
import { convertAmount, isConvertible, UNIT_DEFINITIONS } from '../quantity/units'
import { buildTextSegments, joinSegments } from '../step/textSegments'

// Authors round their conversions: "25 g (1 oz)". A British pint is a fifth more than 2 cups.
const MAX_EQUIVALENT_ERROR = 0.25

const getUnitSystem = ({ unit }) => UNIT_DEFINITIONS[unit].system

/** Returns whether `span` of a note is the author's version of the conversion of `ingredient` to `displayQuantity`. */
function repeatsConversion(span, ingredient, displayQuantity) {
  const { quantity, isScaled, keepsUnitSystem } = span
  if (!isScaled || !keepsUnitSystem || !isConvertible(ingredient, quantity)) return false

  const unitSystem = getUnitSystem(quantity)
  const amount = convertAmount(quantity.amount, quantity.unit, ingredient.unit)
  const isConverted = unitSystem === getUnitSystem(displayQuantity) && unitSystem !== getUnitSystem(ingredient)
  return isConverted && isWithinError(amount, ingredient.amount, MAX_EQUIVALENT_ERROR)
}

function formatNote(ingredient, displayQuantity, options) {
  const { note, noteSpans } = ingredient
  if (!note) return null

  // In Imperial, "200 g (7 oz)" is "7.1 oz (200 g)".
  const spans = noteSpans?.[options.language].map(span =>
    repeatsConversion(span, ingredient, displayQuantity) ? { ...span, sourceQuantity: ingredient } : span,
  )
  return joinSegments(buildTextSegments({ text: note[options.language], spans }, options))
}

/** Returns the `{ name, note }` that go with an ingredient's displayed amount. */
export function describeIngredient(ingredient, { textLanguage, foodIndex, ...displayOptions }) {
  const { language } = displayOptions
  const displayQuantity = getDisplayQuantity(ingredient, displayOptions)
  return {
    name: getIngredientName(ingredient, displayQuantity, { language, foodIndex }),
    note: formatNote(ingredient, displayQuantity, { ...displayOptions, language: textLanguage ?? language, foodIndex }),
  }
}

/** Returns the name of the group that starts at `index`, or null. */
export function getGroupHeading(ingredients, index, language) {
  const group = ingredients[index].group?.[language] ?? null
  return group === ingredients[index - 1]?.group?.[language] ? null : group
}
