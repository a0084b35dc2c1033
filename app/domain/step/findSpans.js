import { findDurations } from '../duration/findDurations'
import { sortSpans } from '../quantity/textScanning'
import { findMeasure } from '../quantity/unitLookup'
import { isPlainCount } from '../quantity/units'
import { foldText } from '../text/foldText'
import { APPROXIMATION, compilePatterns } from './amountContext'
import { classifyNoteAmount } from './classifyNoteAmount'
import { classifyStepAmount } from './classifyStepAmount'
import { locateNoun } from './countedNouns'
import { findAmounts } from './findAmounts'
import { findSizeSpans } from './findSizeSpans'
import { findTemperatures } from './findTemperatures'
import { findTemperatureSpans } from './findTemperatureSpans'

/*
 * A span is { type, start, end } for a part of a text that follows the ratio, the unit system or the pan.
 * - 'amount' adds { quantity, isScaled, keepsUnitSystem, noun } and is rounded like the ingredient list.
 * - 'pieces' adds { quantity, noun, excludedCount? } and scales in whole numbers. `noun` is the word that follows the
 *   number's plural. `excludedCount` is the part of the total that the number leaves out: 1 for "the remaining 11".
 * - 'size', 'panShape' and 'temperature' are described where they are found.
 *
 * The role of an amount says what it follows: 'total' the ratio and the unit system, 'pieces' the ratio, 'perPiece' the
 * unit system, and 'fixed' nothing.
 */

const NUMERAL = /\p{N}/u
const PATTERNS = compilePatterns(({ words }) => ({
  // What separates an amount from the same amount in another unit: "1 cup milk (240 ml)", "30 g / 1 oz".
  equivalentSeparator: String.raw`^\.?(?:(?:\s[a-z-]+){0,3}\s?\(|\s?[/=;]\s?|\s(?:or|oder|veya)\s)${APPROXIMATION}$`,
  listSeparator: String.raw`^(?:\s(?!${words.distributives})[a-z-]+){1,2}(?:,|,?\s${words.conjunctions})(?:\s[a-z]+\swith|\smit)?\s$`,
}))

/** Returns the span for a result of `findAmounts` that has been classified with a role other than 'fixed'. */
export function createAmountSpan(text, amount, language) {
  const { start, numberEnd, quantity, role, excludedCount, keepsUnitSystem = false } = amount
  const end = role === 'pieces' || isPlainCount(quantity) ? numberEnd : amount.end
  const noun = locateNoun(text, { ...amount, end }, language)
  if (role === 'pieces')
    return { type: 'pieces', start, end, quantity: { ...quantity, unitLabel: null }, noun, excludedCount }
  return { type: 'amount', start, end, quantity, isScaled: role === 'total', keepsUnitSystem, noun }
}

/** Returns `previous` and `current` with what the `text` between them says about both. */
function linkAmounts(text, previous, current, language) {
  const separator = foldText(text.slice(previous.end, current.start))
  const { equivalentSeparator, listSeparator } = PATTERNS[language]
  // "two 100 g bars"
  if (isPlainCount(previous.quantity) && previous.role === 'total' && !current.isCount && separator === ' ')
    return [previous, { ...current, role: 'fixed' }]

  if (
    previous.role !== 'pieces' &&
    previous.quantity.unit !== current.quantity.unit &&
    equivalentSeparator.test(separator)
  ) {
    if (previous.measure?.isPackage) return [previous, { ...current, role: 'fixed' }]
    const keepsUnitSystem = !previous.isCount && !current.isCount
    const role = previous.role === 'total' ? current.role : previous.role
    return [
      { ...previous, keepsUnitSystem: previous.keepsUnitSystem || keepsUnitSystem },
      { ...current, role, keepsUnitSystem: current.keepsUnitSystem || keepsUnitSystem },
    ]
  }

  // "Top each with 20 g cheese and 1 tsp oil"
  const isAlsoPerPiece = previous.role === 'perPiece' && current.role === 'total' && listSeparator.test(separator)
  return [previous, isAlsoPerPiece ? { ...current, role: 'perPiece' } : current]
}

function findSpans(text, context, classifyAmount) {
  const { language } = context
  // Most texts have no amount, which is much quicker to establish than their sizes, temperatures and durations.
  if (!NUMERAL.test(text) && findAmounts(text, language, []).length === 0) return []

  const sizeSpans = findSizeSpans(text, context)
  const amounts = []
  for (const amount of findAmounts(text, language, [...sizeSpans, ...findTemperatures(text), ...findDurations(text)])) {
    const current = { ...amount, ...classifyAmount(amount, context) }
    const previous = amounts.pop()
    amounts.push(...(previous ? linkAmounts(text, previous, current, language) : [current]))
  }
  const amountSpans = amounts
    .filter(({ role }) => role !== 'fixed')
    .map(amount => createAmountSpan(text, amount, language))
  return sortSpans([...amountSpans, ...sizeSpans, ...findTemperatureSpans(text, language)])
}

/** Returns the ordered spans of a step's `text`. `context` is the recipe's { language, ingredients, baseYield, pan }. */
export function findStepSpans(text, context) {
  return findSpans(text, context, classifyStepAmount)
}

/** Returns the ordered spans of the note of `ingredient`. */
export function findNoteSpans({ note, unitLabel }, context) {
  const isPackage = Boolean(findMeasure(unitLabel)?.isPackage)
  return note ? findSpans(note[context.language], { ...context, isPackage }, classifyNoteAmount) : []
}
