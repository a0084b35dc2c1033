import { NUMBER_SEPARATORS } from './parseNumber'

const GROUP_BOUNDARIES = /\B(?=(?:\d{3})+$)/g
const TRAILING_ZEROS = /0+$/

export function formatNumber(value, language, maxFractionDigits = 2) {
  const { decimal, group } = NUMBER_SEPARATORS[language]
  const [integerDigits, paddedFractionDigits = ''] = value.toFixed(maxFractionDigits).split('.')
  const integerText = integerDigits.replace(GROUP_BOUNDARIES, group)
  const fractionDigits = paddedFractionDigits.replace(TRAILING_ZEROS, '')
  return fractionDigits ? `${integerText}${decimal}${fractionDigits}` : integerText
}
