import { findMatches } from '../text/findMatches'
import { splitFoldedWords } from '../food/foodWords'
import { getIngredientName } from '../food/getIngredientName'
import { getDisplayQuantity } from '../quantity/getDisplayQuantity'
import { findMeasure } from '../quantity/unitLookup'
import { foldText } from '../text/foldText'
import { AMOUNT_CONTEXT_PATTERNS } from './amountContextPatterns'
import { countsProducedShapes } from './amountRoles'
import { classifyAmounts } from './classifyAmounts'
import { convertTemperatures } from './convertTemperatures'
import { CONTEXT_LENGTH } from './getMatchContext'
import { findCountedIngredient } from './ingredientMentions'
import { applyReplacements, getOwnUnitSystem, replaceAmount } from './replacements'

const WORDS = /[\p{L}\p{M}]+/gu
const LEADING_WORD = /^ [a-z]/

function inflectFoodName(text, { end, quantity }, { ingredient, noun }, options) {
  const { language } = options
  const words = findMatches(text.slice(end, end + CONTEXT_LENGTH), WORDS)
  const nounIndex = words.findIndex(([word]) => foldText(word) === noun)
  const firstWord = words[nounIndex + 1 - splitFoldedWords(ingredient.name[language]).length]
  if (nounIndex < 0 || !firstWord) return []

  const span = { start: end + firstWord.index, end: end + words[nounIndex].index + words[nounIndex][0].length }
  const writtenIngredient = { ...ingredient, name: { [language]: text.slice(span.start, span.end) } }
  return [{ ...span, text: getIngredientName(writtenIngredient, getDisplayQuantity(quantity, options), options) }]
}

function replaceCount(text, amount, options) {
  const replacements = amount.role === 'total' ? replaceAmount(amount, options) : []
  if (replacements.length === 0) return []
  if (amount.measure) return countsProducedShapes(amount, options) ? [] : replacements

  const mention = findCountedIngredient(amount.textAfter, options)
  if (!mention) return []
  return options.foodIndex ? [...replacements, ...inflectFoodName(text, amount, mention, options)] : replacements
}

function replaceWeightOrVolume(amount, { ratio, unitSystem, language }) {
  return replaceAmount(amount, {
    ratio: amount.role === 'total' ? ratio : 1,
    unitSystem: amount.hasEquivalent ? getOwnUnitSystem(amount.quantity) : unitSystem,
    language,
  })
}

/** Returns the ordered, disjoint replacements, [{ start, end, text }], that `scaleAmountsInText` applies. */
export function findReplacements(text, options) {
  const amountReplacements = classifyAmounts(text, options)
    .filter(amount => amount.role !== 'fixed')
    .flatMap(amount => (amount.isCount ? replaceCount(text, amount, options) : replaceWeightOrVolume(amount, options)))
  return [...amountReplacements, ...convertTemperatures(text, options)].sort(
    (first, second) => first.start - second.start,
  )
}

/**
 * Returns `text` with its amounts scaled and converted and its temperatures converted. `options` is
 * { ratio, unitSystem, language, ingredients, foodIndex? }, where `language` is that of `text`. With `foodIndex`, the
 * name of a counted food follows its number.
 */
export function scaleAmountsInText(text, options) {
  return applyReplacements(text, findReplacements(text, options))
}

function isEquivalentAmount({ role, end, numberEnd, textBefore, textAfter }, language) {
  const hasUnit = end > numberEnd
  const isSourceCount = AMOUNT_CONTEXT_PATTERNS[language].sourcePrefix.test(textBefore) && LEADING_WORD.test(textAfter)
  return role === 'total' && (hasUnit || isSourceCount)
}

/**
 * Returns `note`, a string or null, with the amounts that restate `quantity` scaled in their own unit system. The size
 * of a package or of one piece stays.
 */
export function scaleIngredientNote(note, quantity, { ratio, language }) {
  if (!note || ratio === 1 || quantity.amount === null || findMeasure(quantity.unitLabel)?.isPackage) return note

  const replacements = classifyAmounts(note, { language, ingredients: [] })
    .filter(amount => isEquivalentAmount(amount, language))
    .flatMap(amount => replaceAmount(amount, { ratio, language, unitSystem: getOwnUnitSystem(amount.quantity) }))
  return applyReplacements(note, replacements)
}
