import { foldText } from '../text/foldText'
import { AMOUNT_CONTEXT_PATTERNS } from './amountContextPatterns'
import { findAmounts } from './findAmounts'
import { findTemperatures } from './findTemperatures'
import { getMatchContext } from './getMatchContext'
import { mentionsIngredient } from './ingredientMentions'

const LEADING_EQUIVALENT = /^(?: ?\([^)]*\)| ?\/ ?[\d.,]+ ?[a-z]+)/
const ABBREVIATION_DOT = /^\.\s?[\p{Ll}()]/u

function isPerPiece({ textBefore, textAfter }, options) {
  const { clauseBoundary, distributive, foodList, fromNextAmount } = AMOUNT_CONTEXT_PATTERNS[options.language]
  const listedFoods = foodList.exec(`${textBefore}#${textAfter}`)?.slice(1)
  if (listedFoods?.every(food => mentionsIngredient(food, options))) return false

  const clauseBefore = textBefore.split(clauseBoundary).at(-1)
  const [clauseAfter] = textAfter.replace(fromNextAmount, '').split(clauseBoundary)
  return distributive.test(clauseBefore) || distributive.test(clauseAfter)
}

function getRoleFromContext(amount, options) {
  const { sizeBefore, sizeAfter, portionBefore, portionAfter, countPrefix } = AMOUNT_CONTEXT_PATTERNS[options.language]
  const { textBefore, textAfter, isCount, isHyphenated } = amount
  if (isHyphenated || (isCount && countPrefix.test(textBefore))) return 'fixed'
  if (!isCount && (portionBefore.test(textBefore) || portionAfter.test(textAfter))) return 'perPiece'
  if (!isCount && (sizeBefore.test(textBefore) || sizeAfter.test(textAfter))) return 'fixed'
  return isPerPiece(amount, options) ? 'perPiece' : 'total'
}

function describeAmount(text, amount, options) {
  const { start, end, numberEnd } = amount
  const hasAbbreviationDot = end > numberEnd && ABBREVIATION_DOT.test(text.slice(end, end + 3))
  const { textBefore, textAfter } = getMatchContext(text, { start, end: hasAbbreviationDot ? end + 1 : end })
  const isCount = amount.quantity.unit === 'piece' && amount.measure?.roundingClass !== 'spoon'
  const description = { ...amount, isCount, textBefore, textAfter: textAfter.replace(LEADING_EQUIVALENT, '') }
  return { ...description, role: getRoleFromContext(description, options), hasEquivalent: false }
}

/** Returns `previous` and `current` with what the text between them, `separator`, says about both. */
function linkAmounts(previous, current, separator, language) {
  const { equivalentSeparator, listSeparator } = AMOUNT_CONTEXT_PATTERNS[language]
  if (previous.quantity.unit !== current.quantity.unit && equivalentSeparator.test(separator)) {
    if (previous.measure?.isPackage) return [previous, { ...current, role: 'fixed' }]
    const hasEquivalent = !previous.isCount && !current.isCount
    const role = previous.role === 'total' ? current.role : previous.role
    return [
      { ...previous, hasEquivalent: previous.hasEquivalent || hasEquivalent },
      { ...current, role, hasEquivalent },
    ]
  }

  // "Top each with 20 g cheese and 1 tsp oil"
  const isAlsoPerPiece = previous.role === 'perPiece' && current.role === 'total' && listSeparator.test(separator)
  return [previous, isAlsoPerPiece ? { ...current, role: 'perPiece' } : current]
}

/**
 * Returns the result of `findAmounts`, without temperatures, with these added fields:
 * - role: 'total' follows the ratio and the unit system, 'perPiece' only the unit system, and 'fixed' neither.
 * - isCount: the amount is a number of things, not a weight or volume.
 * - hasEquivalent: an adjacent amount gives the same weight or volume in another unit.
 * - textBefore, textAfter: the folded context.
 */
export function classifyAmounts(text, options) {
  const temperatureEnds = new Set(findTemperatures(text).map(temperature => temperature.end))
  const amounts = []
  for (const amount of findAmounts(text, options.language)) {
    if (temperatureEnds.has(amount.end)) continue
    const current = describeAmount(text, amount, options)
    const previous = amounts.pop()
    if (!previous) amounts.push(current)
    else
      amounts.push(
        ...linkAmounts(previous, current, foldText(text.slice(previous.end, current.start)), options.language),
      )
  }
  return amounts
}
