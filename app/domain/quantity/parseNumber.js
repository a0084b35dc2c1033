export const NUMBER_SEPARATORS = {
  en: { decimal: '.', group: ',' },
  tr: { decimal: ',', group: '.' },
  de: { decimal: ',', group: '.' },
}

const FRACTION_GLYPH = '[¼-¾⅐-⅞]'
const SLASH = '[/⁄]'
const MIXED_SEPARATOR = String.raw`(?:\s(?:and|und|&)\s|\s{1,2}|-)`
const MIXED_NUMBER = String.raw`\d{1,3}(?:${MIXED_SEPARATOR}?${FRACTION_GLYPH}|${MIXED_SEPARATOR}\d${SLASH}\d{1,2})`
const FRACTION = String.raw`\d{1,2}\s?${SLASH}\s?\d{1,2}(?!\d)|${FRACTION_GLYPH}`
// The dot of "ca.5" ends an abbreviation; it is no decimal separator.
const DECIMAL = String.raw`\d+(?:[.,]\d+){0,3}|(?<![^\s(])[.,]\d+`

/** Matches one whole number token, never the tail of one. It has no capturing group and needs no flag. */
export const NUMBER_SOURCE = String.raw`(?<!\d[.,]?)(?:${MIXED_NUMBER}|${FRACTION}|${DECIMAL})(?!\d)`

const NUMBER_PATTERN = new RegExp(`^${NUMBER_SOURCE}$`, 'i')
const FRACTION_GLYPH_PATTERN = new RegExp(FRACTION_GLYPH)
const SLASH_PATTERN = new RegExp(SLASH)
// Scanning and copying turn "1½" into "11/2".
const UNSPACED_MIXED_NUMBER = new RegExp(`^([1-9])(?=(?:1${SLASH}[2348]|2${SLASH}3|3${SLASH}4)$)`)
const DIGIT_RUNS = /\d+/g
const SEPARATORS = /[.,]/g
const GROUPED_NUMBER = /^([1-9]\d{0,2}([.,])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/

function parseFraction(text) {
  const digitRuns = text.replace(UNSPACED_MIXED_NUMBER, '$1 ').match(DIGIT_RUNS)
  const [denominator, numerator, whole = 0] = digitRuns.map(Number).reverse()
  return whole + numerator / denominator
}

function parseDecimal(text, language) {
  const [, groupedDigits, separator, fractionDigits = '0'] = GROUPED_NUMBER.exec(text) ?? []
  const isGrouped =
    groupedDigits && (separator === NUMBER_SEPARATORS[language].group || text.match(SEPARATORS).length > 1)
  return Number(isGrouped ? `${groupedDigits.replace(SEPARATORS, '')}.${fractionDigits}` : text.replace(',', '.'))
}

/**
 * Returns the finite, non-negative value of `text`, or null. `language` only decides whether a single separator before
 * exactly three digits groups thousands.
 */
export function parseNumber(text, language) {
  const numberText = text.trim()
  if (!NUMBER_PATTERN.test(numberText)) return null

  const expandedText = numberText.replace(FRACTION_GLYPH_PATTERN, glyph => ` ${glyph.normalize('NFKD')}`)
  const value = SLASH_PATTERN.test(expandedText) ? parseFraction(expandedText) : parseDecimal(expandedText, language)
  return Number.isFinite(value) ? value : null
}
