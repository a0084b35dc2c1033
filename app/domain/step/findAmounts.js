import { NUMBER_SOURCE, parseNumber } from '../quantity/parseNumber'
import { findFoldedMatches, RANGE_SEPARATOR_SOURCE } from '../quantity/textScanning'
import { findUnit, UNIT_SOURCE } from '../quantity/unitVocabulary'

// A Turkish possessive ending on a unit's full name: "100 gramını".
const UNIT_ENDING = String.raw`(?<=[a-z]{4})(?=(?:s?i)?ni\b)`
const AMOUNT_PATTERN = new RegExp(
  [
    `(?<![a-z])(?<number>${NUMBER_SOURCE})(?:${RANGE_SEPARATOR_SOURCE}(?<maxNumber>${NUMBER_SOURCE}))?`,
    String.raw`(?:(?:(?<hyphen>-)|\s{0,2})(?<unit>${UNIT_SOURCE})(?:(?![a-z])|${UNIT_ENDING}))?`,
  ].join(''),
  'g',
)
const BARE_COUNT = { unit: 'piece', factor: 1, unitLabel: null, measure: null }
const UNIT_TEXT = /\P{N}*$/u

function parseAmount(text, { start, end, groups }, language) {
  const unitText = groups.unit ? UNIT_TEXT.exec(text.slice(start, end))[0] : ''
  const unitEntry = findUnit(unitText.trim(), language)
  const { unit, factor, unitLabel, measure } = unitEntry ?? BARE_COUNT
  const [amount, maxAmount] = [groups.number, groups.maxNumber ?? ''].map(
    number => (parseNumber(number, language) ?? 0) * factor,
  )
  if (amount === 0 || (groups.maxNumber && maxAmount <= amount)) return null

  const numberEnd = end - unitText.length
  return {
    start,
    end: unitEntry ? end : numberEnd,
    numberEnd,
    quantity: { amount, maxAmount: maxAmount || null, unit, unitLabel },
    measure,
    isHyphenated: Boolean(groups.hyphen),
  }
}

/**
 * Returns each number or range in `text`, with its unit, as { start, end, numberEnd, quantity, measure, isHyphenated }.
 * A number without a unit has the unit 'piece'.
 */
export function findAmounts(text, language) {
  return findFoldedMatches(text, AMOUNT_PATTERN)
    .map(match => parseAmount(text, match, language))
    .filter(Boolean)
}
