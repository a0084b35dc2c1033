import { formatAmount } from './formatAmount'
import { formatNumber } from './formatNumber'
import { roundToStep } from './roundAmount'
import { SIZE_UNIT_NAMES } from './unitVocabulary'

// A size is { values, unit, isRange }: a length, the sides of a pan, or the capacity of a jar. It never scales.

export const CENTIMETERS_PER_UNIT = { mm: 0.1, cm: 1, in: 2.54 }
export const SYSTEMS_BY_SIZE_UNIT = { mm: 'metric', cm: 'metric', l: 'metric', in: 'imperial', qt: 'imperial' }

const LITERS_PER_QUART = 0.946
// [exclusive upper limit, step]. The steps give the usual sizes: 5 mm is ¼ in, 24 cm is 9½ in, and 9 in is 23 cm.
const ROUNDING_STEPS = {
  in: [
    [0.1, 1 / 16],
    [3 / 16, 1 / 8],
    [3, 1 / 4],
    [12, 1 / 2],
    [Infinity, 1],
  ],
  cm: [
    [5, 1 / 2],
    [Infinity, 1],
  ],
  mm: [[Infinity, 1]],
  qt: [[Infinity, 1 / 2]],
}

function roundSize(value, unit) {
  const [, step] = ROUNDING_STEPS[unit].find(([limit]) => value < limit)
  return Math.max(step, roundToStep(value, step))
}

/** Returns `size` in `unitSystem`; the same object if it is in that system. */
export function convertSize(size, unitSystem) {
  const { values, unit } = size
  if (SYSTEMS_BY_SIZE_UNIT[unit] === unitSystem) return size
  if (unit === 'l')
    return { ...size, unit: 'qt', values: values.map(value => roundSize(value / LITERS_PER_QUART, 'qt')) }

  const metricUnit = values[0] * CENTIMETERS_PER_UNIT[unit] < 1 ? 'mm' : 'cm'
  const targetUnit = unitSystem === 'imperial' ? 'in' : metricUnit
  const factor = CENTIMETERS_PER_UNIT[unit] / CENTIMETERS_PER_UNIT[targetUnit]
  return { ...size, unit: targetUnit, values: values.map(value => roundSize(value * factor, targetUnit)) }
}

export function getSizeUnitName(unit, language) {
  return SIZE_UNIT_NAMES[language][unit] ?? unit
}

export function formatSize({ values, unit, isRange }, language, unitSeparator = ' ') {
  const texts = values.map(value =>
    SYSTEMS_BY_SIZE_UNIT[unit] === 'metric' ? formatNumber(value, language) : formatAmount(value, unit, language),
  )
  const valueText = isRange ? [...new Set(texts)].join('–') : texts.join(' × ')
  return valueText + unitSeparator + getSizeUnitName(unit, language)
}
