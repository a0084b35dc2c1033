import { roundToStep } from '../quantity/roundAmount'
import { buildPhraseSource } from '../quantity/textScanning'
import { findTemperatures } from './findTemperatures'
import { getMatchContext } from './getMatchContext'

const SCALES_BY_UNIT_SYSTEM = { metric: 'C', imperial: 'F' }
const OVEN_DIAL_STEPS = { C: 10, F: 25 }
const FAHRENHEIT_PER_CELSIUS = 1.8
const FREEZING_FAHRENHEIT = 32
const BOILING_CELSIUS = 100
const MIN_OVEN_CELSIUS = 79
const MIN_SAFE_CORE_CELSIUS = 60
const MAX_EQUIVALENT_DISTANCE = 16

// Beginnings of words, in English, German and Turkish.
const OVEN_WORDS = 'oven preheat bake baking roast ofen back vorheiz umluft bei fırın'
const THERMOMETER_WORDS = `thermometer internal inside core center centre read register reach sugar syrup caramel candy boil
  kern inner erreich zucker sirup karamell koch einkoch termometre ulaş şeker şurup şurub şerbet karamel kaynat`
const [OVEN_PATTERN, THERMOMETER_PATTERN] = [OVEN_WORDS, THERMOMETER_WORDS].map(
  words => new RegExp(`\\b${buildPhraseSource(words.split(/\s+/))}`),
)
// The Turkish locative, "200 °C'de", says "at" and so names a setting, not a target.
const LOCATIVE_ENDING = /^['’]?[dt][ae]\b/
const SENTENCE_END = /(?<!\b(?:ca|min))[.;!?] /

function convertDegrees(degrees, targetScale, isDifference) {
  const offset = isDifference ? 0 : FREEZING_FAHRENHEIT
  return targetScale === 'F' ? degrees * FAHRENHEIT_PER_CELSIUS + offset : (degrees - offset) / FAHRENHEIT_PER_CELSIUS
}

function isOvenSetting(text, temperature) {
  const { degrees, scale, isDifference } = temperature
  const celsius = scale === 'C' ? degrees : convertDegrees(degrees, 'C', false)
  if (isDifference || celsius < MIN_OVEN_CELSIUS || degrees % 5 !== 0) return false

  const { textBefore, textAfter } = getMatchContext(text, temperature)
  const sentence = `${textBefore.split(SENTENCE_END).at(-1)} ${textAfter.split(SENTENCE_END)[0]}`
  const hasOvenWord = OVEN_PATTERN.test(sentence) || LOCATIVE_ENDING.test(textAfter)
  const hasThermometerWord = THERMOMETER_PATTERN.test(sentence)
  return celsius > BOILING_CELSIUS ? hasOvenWord || !hasThermometerWord : hasOvenWord && !hasThermometerWord
}

function roundReading(degrees, scale) {
  // 160 °F is 71.1 °C, and 71 °C would be less than that safe minimum.
  const isCoreCelsius = scale === 'C' && degrees >= MIN_SAFE_CORE_CELSIUS && degrees < MIN_OVEN_CELSIUS
  return isCoreCelsius ? Math.ceil(degrees) : Math.round(degrees)
}

function formatInScale(text, temperature, scale) {
  const isDialValue = isOvenSetting(text, temperature)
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

/** Returns the replacements, [{ start, end, text }], that put the temperatures of `text` into `unitSystem`. */
export function convertTemperatures(text, { unitSystem, language }) {
  const scale = SCALES_BY_UNIT_SYSTEM[unitSystem]
  // Only English recipes use both scales, so "165 degrees" has no known scale there.
  const temperatures = findTemperatures(text).filter(({ isScaleAmbiguous }) => !isScaleAmbiguous || language !== 'en')
  return groupAdjacentTemperatures(temperatures)
    .filter(group => group.every(temperature => temperature.scale !== scale))
    .flat()
    .map(temperature => ({
      start: temperature.start,
      end: temperature.end,
      text: formatInScale(text, temperature, scale),
    }))
}
