import { convertDegrees, roundToOvenDial } from '../quantity/temperatures'
import { buildPhraseSource, getMatchContext } from '../quantity/textScanning'
import { splitPhrases } from '../text/splitText'
import { findTemperatures } from './findTemperatures'

const UNIT_SYSTEMS_BY_SCALE = { C: 'metric', F: 'imperial' }
const MIN_CORE_CELSIUS = 45
const MIN_SAFE_CORE_CELSIUS = 60
const MAX_EQUIVALENT_DISTANCE = 16
const MIN_OVEN_CELSIUS = 79
const BOILING_CELSIUS = 100
const MAX_SYRUP_CELSIUS = 155
const SENTENCE_CONTEXT_LENGTH = 120
const SENTENCE_END = /(?<!\b(?:ca|min))[.;!?] /
const CLAUSE_END = /[,()]/

/** `wordStarts` is a comma-separated list in English, German and Turkish. */
function compileWordStarts(wordStarts) {
  return new RegExp(`\\b${buildPhraseSource(splitPhrases(wordStarts))}`)
}

const OVEN = compileWordStarts('oven, preheat, bake, baking, roast, ofen, backen, backofen, vorheiz, umluft, fırın')
const OVEN_DIRECTLY_BEFORE = new RegExp(`${OVEN.source} (?:at|to) $`)
const SUGAR = compileWordStarts('sugar, syrup, caramel, candy, zucker, sirup, karamel, şeker, şurup, şurub, şerbet')
const READING = compileWordStarts(`
  thermometer, internal, inside, core, center, centre, read, register, reach, at least, boil, kern, inner, erreich,
  mindestens, koch, einkoch, termometre, ulaş, en az, kaynat`)
const CORE = compileWordStarts('internal, core temp, thickest, meat thermometer, instant read')
const CORE_AFTER = new RegExp(`^ (?:(?:in|at|on|with) (?:the|its|an?) )?(?:${CORE.source}|inside)`)
// German "bei 200 °C" and the Turkish locative, "200 °C'de", name a setting, not a target.
const SETTING_BEFORE = /\bbei (?:ca\. |etwa )?$/
const SETTING_AFTER = /^['’]?[dt][ae]\b/

function getSentence(text, temperature) {
  const { textBefore, textAfter } = getMatchContext(text, temperature, SENTENCE_CONTEXT_LENGTH)
  return { before: textBefore.split(SENTENCE_END).at(-1), after: textAfter.split(SENTENCE_END)[0] }
}

/** Returns whether `temperature`, whose value is `celsius`, is set on an oven or fryer, not read from a thermometer. */
function isDialSetting(text, temperature, celsius) {
  if (temperature.isDifference || celsius < MIN_OVEN_CELSIUS || temperature.degrees % 5 !== 0) return false

  const { before, after } = getSentence(text, temperature)
  const isMarkedAsSetting = SETTING_BEFORE.test(before) || SETTING_AFTER.test(after)
  if (celsius <= BOILING_CELSIUS) {
    // A sentence about a roast names both the oven and the core temperature, so only the clause counts.
    const clauseBefore = before.split(CLAUSE_END).at(-1)
    const clause = `${clauseBefore} ${after.split(CLAUSE_END)[0]}`
    return (isMarkedAsSetting || OVEN.test(clause)) && !READING.test(clauseBefore) && !CORE_AFTER.test(after)
  }

  const sentence = `${before} ${after}`
  if (isMarkedAsSetting || OVEN.test(sentence)) return true
  return !SUGAR.test(sentence) && (celsius > MAX_SYRUP_CELSIUS || !READING.test(sentence))
}

/** Returns whether the words around `temperature` say that it is measured inside the food. */
function isCoreTemperature(text, temperature) {
  const { before, after } = getSentence(text, temperature)
  return CORE_AFTER.test(after) || (CORE.test(before) && !OVEN_DIRECTLY_BEFORE.test(before))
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
  const celsius = temperature.scale === 'C' ? temperature.degrees : convertDegrees(temperature.degrees, 'C')
  const isDialValue = isDialSetting(text, temperature, celsius)
  const bounds = [temperature.degrees, temperature.maxDegrees ?? temperature.degrees]
    .map(degrees => convertDegrees(degrees, scale, temperature.isDifference))
    .map(degrees => (isDialValue ? roundToOvenDial(degrees, scale) : roundReading(degrees, scale)))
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
