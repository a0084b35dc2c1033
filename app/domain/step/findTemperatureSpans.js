import { roundToStep } from '../quantity/roundAmount'
import { findTemperatures } from './findTemperatures'
import { BOILING_CELSIUS, isCoreTemperature, isDialSetting, MIN_OVEN_CELSIUS } from './temperatureContext'

const UNIT_SYSTEMS_BY_SCALE = { C: 'metric', F: 'imperial' }
const OVEN_DIAL_STEPS = { C: 10, F: 25 }
const FAHRENHEIT_PER_CELSIUS = 1.8
const FREEZING_FAHRENHEIT = 32
const MIN_CORE_CELSIUS = 45
const MIN_SAFE_CORE_CELSIUS = 60
const MAX_EQUIVALENT_DISTANCE = 16

function convertDegrees(degrees, targetScale, isDifference) {
  const offset = isDifference ? 0 : FREEZING_FAHRENHEIT
  return targetScale === 'F' ? degrees * FAHRENHEIT_PER_CELSIUS + offset : (degrees - offset) / FAHRENHEIT_PER_CELSIUS
}

// Only English recipes use both scales, so "165 degrees" has no known scale there, except inside food.
function resolveScale(text, temperature, language) {
  if (!temperature.isScaleAmbiguous || language !== 'en') return temperature
  if (temperature.isDifference || temperature.degrees < MIN_CORE_CELSIUS || !isCoreTemperature(text, temperature))
    return null
  return { ...temperature, scale: temperature.degrees >= BOILING_CELSIUS ? 'F' : 'C' }
}

function roundReading(degrees, scale) {
  // 160 °F is 71.1 °C, and 71 °C would be less than that safe minimum.
  const isCoreCelsius = scale === 'C' && degrees >= MIN_SAFE_CORE_CELSIUS && degrees < MIN_OVEN_CELSIUS
  return isCoreCelsius ? Math.ceil(degrees) : Math.round(degrees)
}

function formatInScale(text, temperature, scale) {
  const celsius = temperature.scale === 'C' ? temperature.degrees : convertDegrees(temperature.degrees, 'C', false)
  const isDialValue = isDialSetting(text, temperature, celsius)
  const bounds = [temperature.degrees, temperature.maxDegrees ?? temperature.degrees]
    .map(degrees => convertDegrees(degrees, scale, temperature.isDifference))
    .map(degrees => (isDialValue ? roundToStep(degrees, OVEN_DIAL_STEPS[scale]) : roundReading(degrees, scale)))
  return `${[...new Set(bounds)].join('–')} °${scale}`
}

/** Groups the temperatures that stand together, as in "200C/180C fan/400F". */
function groupAdjacentTemperatures(temperatures) {
  const groups = []
  for (const temperature of temperatures) {
    const group = groups.at(-1)
    if (group && temperature.start - group.at(-1).end <= MAX_EQUIVALENT_DISTANCE) group.push(temperature)
    else groups.push([temperature])
  }
  return groups
}

/**
 * Returns the 'temperature' spans of `text`, except where it gives both scales. Each adds the written `degrees` and
 * `unitSystem`, and the `convertedText` for the other unit system.
 */
export function findTemperatureSpans(text, language) {
  const temperatures = findTemperatures(text)
    .map(temperature => resolveScale(text, temperature, language))
    .filter(Boolean)
  return groupAdjacentTemperatures(temperatures)
    .filter(group => group.every(({ scale }) => scale === group[0].scale))
    .flat()
    .map(temperature => ({
      type: 'temperature',
      start: temperature.start,
      end: temperature.end,
      degrees: temperature.degrees,
      unitSystem: UNIT_SYSTEMS_BY_SCALE[temperature.scale],
      convertedText: formatInScale(text, temperature, temperature.scale === 'C' ? 'F' : 'C'),
    }))
}
