import { NUMBER_SOURCE, parseNumber } from '../quantity/parseNumber'
import { findFoldedMatches, getMatchContext, RANGE_SEPARATOR_SOURCE } from '../quantity/textScanning'

// Below this value a bare "C" means cups: "2 C flour".
const MIN_BARE_LETTER_DEGREES = 30
// No recipe heats an oven this far in Celsius without naming the scale.
const MIN_IMPLIED_FAHRENHEIT = 275
const MAX_DEGREES = 1000

const SIGN = String.raw`(?<=[a-z]\s|\()[-−–]`
const DEGREE_SIGN = '[°º˚]'
const CELSIUS_WORD = 'grad(?![a-z])|(?:santigrat )?derece'
const DEGREE_WORD = `${DEGREE_SIGN}|deg(?:rees?)?(?![a-z])|(?<celsiusWord>${CELSIUS_WORD})`
const SCALE_NAME = '(?:celsius|centigrade|santigrat|fahrenheit|[cf℃℉])(?![a-z])'
// "Bake at 350 for an hour" has neither a degree sign nor a scale.
const BARE_OVEN_SETTING_END = String.raw`(?<=\b(?:oven|preheat|bake|roast) (?:to|at) [3-5]\d[05])(?=$|[.,;]| (?:for|and|until) )`
const TEMPERATURE_PATTERN = new RegExp(
  [
    `(?<sign>${SIGN})?(?<number>${NUMBER_SOURCE})`,
    `(?:${DEGREE_SIGN}?${RANGE_SEPARATOR_SOURCE}(?<maxNumber>${NUMBER_SOURCE}))?`,
    String.raw`(?:[\s-]{0,2}(?:${DEGREE_WORD})(?:\s{0,2}(?<scaleName>${SCALE_NAME}))?|\s?(?<bareScaleName>${SCALE_NAME})(?: degrees)?|${BARE_OVEN_SETTING_END})`,
  ].join(''),
  'g',
)
const FAHRENHEIT_NAME = /^[f℉]/
const BARE_LETTER = /^[cf]$/
const ANGLE_BEFORE = /\b(?:rotat|turn)(?:(?!\b(?:to|at|oven|heat)\b)[a-z\s])*$/
const ANGLE_AFTER = /^[a-z]*[\s-]*(?:angle|turn|winkel|(?:zu |ge)?dreh|aci(?:yla|da|li|\b)|cevir|dondur)/
const DIFFERENCE_BEFORE = /\b(?:by|um)\s(?:about\s|etwa\s|ca\.\s)?$/

function getScale({ scaleName, bareScaleName, celsiusWord }, degrees) {
  const name = scaleName ?? bareScaleName
  if (name) return { scale: FAHRENHEIT_NAME.test(name) ? 'F' : 'C', isScaleAmbiguous: false }
  if (!celsiusWord && degrees >= MIN_IMPLIED_FAHRENHEIT) return { scale: 'F', isScaleAmbiguous: false }
  return { scale: 'C', isScaleAmbiguous: !celsiusWord }
}

function isTemperature({ scaleName, bareScaleName }, degrees, { textBefore, textAfter }) {
  if (bareScaleName) return !BARE_LETTER.test(bareScaleName) || degrees >= MIN_BARE_LETTER_DEGREES
  return Boolean(scaleName) || !(ANGLE_BEFORE.test(textBefore) || ANGLE_AFTER.test(textAfter))
}

function parseTemperature(text, match) {
  const { start, end, groups } = match
  const degrees = parseNumber(groups.number, 'en')
  const maxDegrees = groups.maxNumber ? parseNumber(groups.maxNumber, 'en') : null
  if (degrees === null || Math.max(degrees, maxDegrees) > MAX_DEGREES) return null

  const context = getMatchContext(text, match)
  if (!isTemperature(groups, degrees, context)) return null

  return {
    start,
    end,
    degrees: groups.sign ? -degrees : degrees,
    maxDegrees,
    ...getScale(groups, degrees),
    isDifference: DIFFERENCE_BEFORE.test(context.textBefore),
  }
}

/**
 * Returns [{ start, end, degrees, maxDegrees, scale, isScaleAmbiguous, isDifference }] for the temperatures in `text`,
 * in any language. `isScaleAmbiguous` marks "180 degrees", reported as 'C'; `isDifference` marks "lower it by 20 °C".
 */
export function findTemperatures(text) {
  return findFoldedMatches(text, TEMPERATURE_PATTERN)
    .map(match => parseTemperature(text, match))
    .filter(Boolean)
}
