import { RANGE_SEPARATOR_SOURCE } from '../../quantity/textScanning'
import { YIELD_UNITS } from '../../recipe/enums'
import { foldText } from '../../text/foldText'
import { readQuantity } from '../ingredientLine/readQuantity'
import { SERVING_UNIT, TIME_UNIT, YIELD_LABEL } from '../line/factPatterns'
import { buildVocabularySource } from '../vocabulary/pageVocabulary'

const MAX_YIELD = 999
const PER_WORD = buildVocabularySource(({ perWords }) => perWords)
const LABEL = String.raw`(?<!${PER_WORD} )${YIELD_LABEL}(?:\(\w+\))?(?![a-z])`
const LABELED_VALUE = new RegExp(String.raw`^.*?(?:(?<!\d )${LABEL}[ :=|\n]{0,3}|${LABEL} ?:[ \n]?)(.{1,40})`)
const SERVING_COUNT = new RegExp(
  String.raw`^.*?(?<![\d/.,])(\d{1,3}(?:${RANGE_SEPARATOR_SOURCE}\d{1,3})? ?${SERVING_UNIT})\b`,
)
const PIECE_UNIT = buildVocabularySource(({ yieldUnits }) => yieldUnits.piece)
const PIECE_COUNT = new RegExp(String.raw`^[^\d\n]*\((\d{1,3} ${PIECE_UNIT})\)(?:\n|$)`)
const OTHER_MEASUREMENT = new RegExp(String.raw`^[\d.,]+ ?(?:g|kcal|x|${TIME_UNIT})(?![a-z])`)
const DIGIT_LETTER_BOUNDARY = /(?<=\d)(?=[a-z])/
// "24 cookies" counts pieces, but in "4 Calories: 310" the word is the next label.
const COUNTED_NOUN = /^(?![a-z]+ly\b|as )[a-z][a-z -]{2,}(?:$|[(,.|·]|\dx)/
const UNIT_PATTERNS = YIELD_UNITS.map(yieldUnit => ({
  yieldUnit,
  pattern: new RegExp(String.raw`^[^(:]{0,24}?\b${buildVocabularySource(({ yieldUnits }) => yieldUnits[yieldUnit])}\b`),
}))

/** Parses a value such as "4", "about 20 rolls" or "6–8 Portionen" into { baseYield, yieldUnit }, or returns null. */
export function parseYield(text, language) {
  const value = foldText(text).replace(DIGIT_LETTER_BOUNDARY, ' ')
  const reading = readQuantity(`${value} `, language ?? 'en')
  if (!reading || reading.quantity.amount > MAX_YIELD || OTHER_MEASUREMENT.test(value)) return null

  const namedUnit = UNIT_PATTERNS.find(({ pattern }) => pattern.test(value))?.yieldUnit
  const impliedUnit = COUNTED_NOUN.test(reading.rest) ? 'piece' : 'serving'
  return { baseYield: reading.quantity.amount, yieldUnit: namedUnit ?? impliedUnit }
}

/** Reads "Serves 4" from the folded `text`, whose first line must hold the label. */
export function findLabeledYield(text, language) {
  const match = LABELED_VALUE.exec(text)
  return match && parseYield(match[1], language)
}

/** Reads "für 4 Personen" or "Waffeln (10 Stück)" from the first line of the folded `text`. */
export function findUnlabeledYield(text, language) {
  const match = SERVING_COUNT.exec(text) ?? PIECE_COUNT.exec(text)
  return match && parseYield(match[1], language)
}
