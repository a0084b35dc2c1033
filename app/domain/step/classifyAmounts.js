import { foldText } from '../text/foldText'
import { AMOUNT_CONTEXT_PATTERNS } from './amountContextPatterns'
import { getAmountRole, isPartOfListedAmount } from './amountRoles'
import { findAmounts } from './findAmounts'
import { findTemperatures } from './findTemperatures'
import { getMatchContext } from './getMatchContext'

const LEADING_EQUIVALENT = /^(?: ?\([^)]*\)| ?\/ ?[\d.,]+ ?[a-z]+)/
const ABBREVIATION_DOT = /^\.\s?[\p{Ll}()]/u

function listOffsets({ start, end }) {
  return Array.from({ length: end - start }, (_, index) => start + index)
}

function describeAmount(text, amount, options) {
  const { start, end, numberEnd } = amount
  const hasAbbreviationDot = end > numberEnd && ABBREVIATION_DOT.test(text.slice(end, end + 3))
  const { textBefore, textAfter } = getMatchContext(text, { start, end: hasAbbreviationDot ? end + 1 : end })
  const isCount = amount.quantity.unit === 'piece' && amount.measure?.roundingClass !== 'spoon'
  const description = { ...amount, isCount, textBefore, textAfter: textAfter.replace(LEADING_EQUIVALENT, '') }
  return { ...description, role: getAmountRole(description, options), hasEquivalent: false }
}

/** Returns `previous` and `current` with what the `text` between them says about both. */
function linkAmounts(text, previous, current, language) {
  const separator = foldText(text.slice(previous.end, current.start))
  const { equivalentSeparator, listSeparator } = AMOUNT_CONTEXT_PATTERNS[language]
  if (previous.quantity.unit !== current.quantity.unit && equivalentSeparator.test(separator)) {
    if (previous.measure?.isPackage) return [previous, { ...current, role: 'fixed' }]
    const hasEquivalent = !previous.isCount && !current.isCount
    const role = previous.role === 'total' || current.hasSizeEnding ? current.role : previous.role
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
 * Returns the result of `findAmounts`, without temperatures and number words that measure no ingredient. It adds:
 * - role: 'total' follows the ratio and the unit system, 'perPiece' only the unit system, and 'fixed' neither.
 * - isCount: the amount is a number of things, not a weight or volume.
 * - hasEquivalent: an adjacent amount gives the same weight or volume in another unit.
 * - textBefore, textAfter: the folded context.
 */
export function classifyAmounts(text, options) {
  const temperatureOffsets = new Set(findTemperatures(text).flatMap(listOffsets))
  const amounts = []
  for (const amount of findAmounts(text, options.language)) {
    if (temperatureOffsets.has(amount.numberEnd - 1)) continue
    const current = describeAmount(text, amount, options)
    if (current.isInWords && !isPartOfListedAmount(current, options)) continue

    const previous = amounts.pop()
    amounts.push(...(previous ? linkAmounts(text, previous, current, options.language) : [current]))
  }
  return amounts
}
