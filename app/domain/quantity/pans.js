import { parseNumber } from './parseNumber'
import { isMultipleOf } from './roundAmount'
import { CENTIMETERS_PER_UNIT, convertSize, formatSize, getSizeUnitName } from './sizes'

// A pan is { shape: 'round', diameterCm } or { shape: 'rectangle', widthCm, lengthCm }.

export const SIDES_BY_PAN_SHAPE = { round: ['diameterCm'], rectangle: ['widthCm', 'lengthCm'] }

/** Per unit system, the unit of a pan's sides, their limits, and the sides of the pans that shops sell. */
export const PAN_SIZES = {
  metric: {
    unit: 'cm',
    minSide: 5,
    maxSide: 100,
    round: [[18], [20], [22], [24], [26], [28], [30]],
    rectangle: [
      [20, 20],
      [24, 24],
      [20, 30],
      [25, 35],
      [30, 40],
      [11, 25],
    ],
  },
  imperial: {
    unit: 'in',
    minSide: 2,
    maxSide: 40,
    round: [[6], [8], [9], [10], [12]],
    rectangle: [
      [8, 8],
      [9, 9],
      [7, 11],
      [9, 13],
      [13, 18],
      [5, 9],
    ],
  },
}

/** Returns the round pan for one value and the rectangular pan for two. */
export function createPan(values, unit) {
  const [widthCm, lengthCm] = values.map(value => value * CENTIMETERS_PER_UNIT[unit])
  return lengthCm ? { shape: 'rectangle', widthCm, lengthCm } : { shape: 'round', diameterCm: widthCm }
}

export function getPanSides(pan) {
  return SIDES_BY_PAN_SHAPE[pan.shape].map(side => pan[side])
}

function getPanArea({ shape, diameterCm, widthCm, lengthCm }) {
  return shape === 'round' ? Math.PI * (diameterCm / 2) ** 2 : widthCm * lengthCm
}

/** Returns the ratio that fills `pan` as high as the recipe fills `recipePan`. */
export function computePanRatio(recipePan, pan) {
  return getPanArea(pan) / getPanArea(recipePan)
}

export function getPanSize(pan, unitSystem) {
  const values = getPanSides(pan)
  if (unitSystem === 'imperial') return convertSize({ values, unit: 'cm' }, unitSystem)
  // A side that was entered in inches is stored unrounded.
  return { values: values.map(value => (isMultipleOf(value, 1 / 2) ? value : Math.round(value))), unit: 'cm' }
}

export function formatPan(pan, { unitSystem, language }) {
  return formatSize(getPanSize(pan, unitSystem), language)
}

/** Returns the side of a pan in the unit of `unitSystem`, or null if `text` is no number within the limits. */
export function parsePanSide(text, { unitSystem, language }) {
  const { unit, minSide, maxSide } = PAN_SIZES[unitSystem]
  const side = parseNumber(text.toLowerCase().replace(getSizeUnitName(unit, language).toLowerCase(), ''), language)
  return side >= minSide && side <= maxSide ? side : null
}
