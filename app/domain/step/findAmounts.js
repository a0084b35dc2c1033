import { isVessel } from '../quantity/measures'
import { NUMBER_WORDS, parseNumberPhrase } from '../quantity/numberWords'
import { NUMBER_SOURCE } from '../quantity/parseNumber'
import { MAX_AMOUNT, MIN_AMOUNT } from '../quantity/roundAmount'
import { findFoldedMatches, getMatchContext, RANGE_SEPARATOR_SOURCE } from '../quantity/textScanning'
import { findUnit, UNIT_SOURCE } from '../quantity/unitLookup'
import { convertAmount } from '../quantity/units'
import { mapLanguages } from '../recipe/mapLanguages'
import { compilePatterns, DIVISION_ENDING } from './amountContext'

// A Turkish possessive ending on a unit's full name: "100 gramını".
const POSSESSIVE_ENDING = String.raw`(?<=[a-z]{4})(?=(?:s?i)?ni\b)`
// Turkish marks a size with an ending: "400 g'lık", "45 gramlık".
const SIZE_ENDING = String.raw`\.?['’ ]?l[iu]k\b`
const BARE_COUNT = { unit: 'piece', factor: 1, unitLabel: null, measure: null }
const LEADING_LETTER = /^[a-z]/
const ABBREVIATION_DOT = /^\.\s?[\p{Ll}()]/u
// What stands between an amount and the words that it measures: an ending, or the same amount in another unit.
const UNIT_TAIL = new RegExp(String.raw`^(?:${SIZE_ENDING})?(?: ?\([^)]*\)| ?/ ?[\d.,]+ ?[a-z]+)?`)

function compileNumberPattern(language) {
  const { amountWordSource, additionSource } = NUMBER_WORDS[language]
  const number = String.raw`${amountWordSource}(?=\s|${DIVISION_ENDING})|${NUMBER_SOURCE}`
  const parts = [
    String.raw`(?<![a-z\d])(?=\S)(?<number>${number})(?:\s(?<addition>${additionSource})(?=\s))?`,
    `(?:${RANGE_SEPARATOR_SOURCE}(?<maxNumber>${number}))?`,
  ]
  return new RegExp(parts.join(''), 'g')
}

const NUMBER_PATTERNS = mapLanguages(compileNumberPattern)
const UNIT_PATTERN = new RegExp(
  String.raw`^(?:(?<hyphen>-)|\s{0,2})(?<unit>${UNIT_SOURCE})(?:(?=(?<sizeEnding>${SIZE_ENDING}))|(?![a-z])|${POSSESSIVE_ENDING})`,
  'g',
)
const MAX_UNIT_LENGTH = 40
const PATTERNS = compilePatterns(({ phrases }) => ({
  nonCount: `^${phrases.nonCounts}$`,
  homonym: `^${phrases.homonyms}$`,
  distributiveNumber: `^${phrases.distributiveNumbers}$`,
}))

function readUnit(text, language) {
  const [match] = findFoldedMatches(text, UNIT_PATTERN)
  if (!match) return null

  const { hyphen, sizeEnding } = match.groups
  // The unfolded spelling tells "T" from "t".
  const entry = findUnit(text.slice(0, match.end).trim(), language)
  return entry && { ...entry, length: match.end, hyphen, sizeEnding }
}

function parseAmount(text, { start, end: numberEnd, groups }, language) {
  const unitEntry = readUnit(text.slice(numberEnd, numberEnd + MAX_UNIT_LENGTH), language)
  const { nonCount, homonym, distributiveNumber } = PATTERNS[language]
  if (distributiveNumber.test(groups.number) || (!unitEntry && nonCount.test(groups.number))) return null

  const { unit, factor, unitLabel, measure } = unitEntry ?? BARE_COUNT
  const amount = parseNumberPhrase(groups, language) * factor
  const maxAmount = groups.maxNumber ? parseNumberPhrase({ number: groups.maxNumber }, language) * factor : null
  if (amount < MIN_AMOUNT || (maxAmount ?? amount) > MAX_AMOUNT) return null
  if (maxAmount !== null && maxAmount <= amount) return null

  const end = numberEnd + (unitEntry?.length ?? 0)
  const hasAbbreviationDot = unitEntry && ABBREVIATION_DOT.test(text.slice(end, end + 3))
  const { textBefore, textAfter } = getMatchContext(text, { start, end: hasAbbreviationDot ? end + 1 : end })
  return {
    start,
    end,
    numberEnd,
    quantity: { amount, maxAmount, unit, unitLabel },
    measure,
    textBefore,
    textAfter: textAfter.replace(UNIT_TAIL, ''),
    textAfterNumber: getMatchContext(text, { start, end: numberEnd }).textAfter,
    isCount: unit === 'piece' && !isVessel(measure),
    isInWords: LEADING_LETTER.test(groups.number),
    isHomonym: homonym.test(groups.number),
    isSingleUnit: amount === factor,
    isHyphenated: Boolean(unitEntry?.hyphen),
    hasSizeEnding: Boolean(unitEntry?.sizeEnding),
  }
}

/** Makes one amount of "1 lb 2 oz". */
function joinPoundsAndOunces(amounts) {
  const joinedAmounts = []
  for (const current of amounts) {
    const { quantity, start, end, textAfter } = current
    const previous = joinedAmounts.at(-1)
    if (previous?.quantity.unit === 'lb' && quantity.unit === 'oz' && start <= previous.end + 1) {
      const amount = convertAmount(previous.quantity.amount, 'lb', 'oz') + quantity.amount
      joinedAmounts.push({ ...joinedAmounts.pop(), end, textAfter, quantity: { ...quantity, amount, maxAmount: null } })
    } else joinedAmounts.push(current)
  }
  return joinedAmounts
}

/**
 * Returns each number or range in `text` outside `excludedSpans`, with its unit and its folded context. A number
 * without a unit has the unit 'piece'. `isCount` marks a number of things, as opposed to a weight or volume.
 */
export function findAmounts(text, language, excludedSpans) {
  const exclusionMask = new Uint8Array(text.length)
  for (const { start, end } of excludedSpans) exclusionMask.fill(1, start, end)
  const amounts = findFoldedMatches(text, NUMBER_PATTERNS[language])
    .filter(({ start, end }) => !exclusionMask[start] && !exclusionMask[end - 1])
    .map(match => parseAmount(text, match, language))
    .filter(Boolean)
  return joinPoundsAndOunces(amounts)
}
