import { formatAmount, splitCups } from './formatAmount'
import { formatNumber } from './formatNumber'
import { getDisplayQuantity } from './getDisplayQuantity'
import { PINCH_TEASPOONS } from './roundAmount'
import { findMeasure } from './unitLookup'
import { UNIT_DEFINITIONS } from './units'
import { AMBIGUOUS_UNITS, PINCH_NAMES, UNIT_NAMES } from './unitVocabulary'

function formatRange({ amount, maxAmount }, formatBound) {
  return maxAmount === null ? formatBound(amount) : `${formatBound(amount)}–${formatBound(maxAmount)}`
}

function getUnitNames(unit, language) {
  return UNIT_NAMES[language][unit] ?? UNIT_NAMES.en[unit]
}

function getLabelNames(unitLabel, language) {
  const measure = findMeasure(unitLabel, language)
  return measure ? [measure.singular, measure.plural] : [unitLabel ?? '']
}

function formatVolumeSuffix(quantity, language) {
  const formatVolume = (size, fractionDigits) =>
    formatRange(quantity, amount => formatNumber(amount * size, language, fractionDigits))
  const { unit, unitLabel } = quantity
  if (AMBIGUOUS_UNITS[language].includes(unit)) return ` (${formatVolume(UNIT_DEFINITIONS[unit].size, 2)} ml)`

  const milliliters = findMeasure(unitLabel)?.milliliters
  return milliliters ? ` (≈ ${formatVolume(milliliters, 0)} ml)` : ''
}

/** Returns the singular or plural name of the unit or label of `quantity`; '' for plain pieces. */
export function inflectUnitName({ amount, maxAmount, unit, unitLabel }, language) {
  const [singular, plural = singular] =
    unit === 'piece' ? getLabelNames(unitLabel, language) : getUnitNames(unit, language)
  return (maxAmount ?? amount) > 1 ? plural : singular
}

export function formatUnitName(unit, language) {
  const [singular] = getUnitNames(unit, language)
  return singular + formatVolumeSuffix({ amount: 1, maxAmount: null, unit, unitLabel: null }, language)
}

/** Returns the text of `formatQuantity` as { amountText, unitText }. Either part can be ''. */
export function formatQuantityParts(quantity, options) {
  const { language, hasVolumeSuffix = true } = options
  const displayQuantity = getDisplayQuantity(quantity, options)
  const { amount, maxAmount, unit } = displayQuantity
  if (amount === null) return { amountText: '', unitText: '' }
  if (unit === 'tsp' && (maxAmount ?? amount) === PINCH_TEASPOONS)
    return { amountText: PINCH_NAMES[language], unitText: '' }

  const volumeSuffix = hasVolumeSuffix ? formatVolumeSuffix(displayQuantity, language) : ''
  const cupsAndSpoons = splitCups(displayQuantity)?.map(
    part => `${formatAmount(part.amount, part.unit, language)} ${inflectUnitName(part, language)}`,
  )
  if (cupsAndSpoons) return { amountText: cupsAndSpoons[0], unitText: `+ ${cupsAndSpoons[1]}${volumeSuffix}` }
  return {
    amountText: formatRange(displayQuantity, bound => formatAmount(bound, unit, language)),
    unitText: inflectUnitName(displayQuantity, language) + volumeSuffix,
  }
}

/** Prints `getDisplayQuantity(quantity, options)` in `options.language`. `hasVolumeSuffix: false` omits "(≈ 200 ml)". */
export function formatQuantity(quantity, options) {
  const { amountText, unitText } = formatQuantityParts(quantity, options)
  return unitText ? `${amountText} ${unitText}` : amountText
}
