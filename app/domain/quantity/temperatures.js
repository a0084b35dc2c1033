import { roundToStep } from './roundAmount'

// A scale is 'C' or 'F'.

const OVEN_DIAL_STEPS = { C: 10, F: 25 }
const FAHRENHEIT_PER_CELSIUS = 1.8
const FREEZING_FAHRENHEIT = 32

/** Converts `degrees` from the other scale. With `isDifference`, they are a change of temperature. */
export function convertDegrees(degrees, targetScale, isDifference = false) {
  const offset = isDifference ? 0 : FREEZING_FAHRENHEIT
  return targetScale === 'F' ? degrees * FAHRENHEIT_PER_CELSIUS + offset : (degrees - offset) / FAHRENHEIT_PER_CELSIUS
}

export function roundToOvenDial(degrees, scale) {
  return roundToStep(degrees, OVEN_DIAL_STEPS[scale])
}

export function toOvenDegrees(celsius, unitSystem) {
  return unitSystem === 'metric' ? celsius : roundToOvenDial(convertDegrees(celsius, 'F'), 'F')
}
