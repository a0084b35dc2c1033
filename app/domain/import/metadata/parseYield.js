import { RANGE_SEPARATOR_SOURCE } from '../../quantity/textScanning'
import { YIELD_UNITS } from '../../recipe/enums'
import { foldText } from '../../text/foldText'
import { readQuantity } from '../ingredientLine/readQuantity'
import { buildVocabularySource, PHRASES, splitLetterWords } from '../vocabulary/pageVocabulary'
import { mentionsPan, SERVING_UNIT, TIME_UNIT, VALUE_PREFIX, YIELD_LABEL } from './metadataPatterns'

const MAX_YIELD = 999
const DOZEN = 12
// "Serves", "Portion(en)", but not "per portion"
const LABEL = String.raw`(?<!${buildVocabularySource('perWords')} )${YIELD_LABEL}(?:\(\w+\))?(?![a-z])`
// "Serves 4", "Servings:⏎4"
const LABELED_VALUE = new RegExp(String.raw`^.*?(?:(?<!\d )${LABEL}[ :=|\n]{0,3}|${LABEL} ?: ?)(.{1,40})`)
// "für 4-6 Personen", "for three people"
const SERVING_COUNT = new RegExp(
  String.raw`^.*?((?:(?<![\d/.,])\d{1,3}(?:${RANGE_SEPARATOR_SOURCE}\d{1,3})? ?|(?<=${VALUE_PREFIX})[a-z]+ )${SERVING_UNIT})\b`,
)
// "Zutaten (12 Muffins)", "für etwa 8 Pfannkuchen"
const PIECE_COUNT = new RegExp(
  String.raw`^(?:[^\d\n]*\(|${VALUE_PREFIX})${VALUE_PREFIX}{0,2}(\d{1,3} [a-z]+)\)?:?(?:\n|$)`,
)
// "12 Stücke" or "8 dilim" as a whole line
export const UNIT_COUNT = new RegExp(
  String.raw`^(\d{1,3} (?:${YIELD_UNITS.map(unit => buildVocabularySource('yieldUnits', unit)).join('|')}))(?:\n|$)`,
)
// "310 kcal", "26er", "24 cm", "20 min"
const OTHER_MEASUREMENT = new RegExp(String.raw`^[\d.,]+[ -]?(?:kcal|x|er|cm|inch|${TIME_UNIT})(?![a-z])`)
const DIGIT_LETTER_BOUNDARY = /(?<=\d)(?=[a-z])/
// "24 cookies" counts pieces, but in "4 Calories: 310" the word is the next label.
const COUNTED_NOUN = /^(?![a-z]+ly\b|as )[a-z][a-z -]{2,}(?:$|[(,.|·]|\dx)/
const UNIT_PATTERNS = YIELD_UNITS.map(yieldUnit => ({
  yieldUnit,
  pattern: new RegExp(String.raw`^[^(:]{0,24}?\b${buildVocabularySource('yieldUnits', yieldUnit)}\b`),
}))

/**
 * Parses a value such as "4", "2 dozen" or "6–8 Portionen" into { baseYield, yieldUnit }. Returns null for a volume,
 * a weight or a pan, which no yield unit expresses.
 */
export function parseYield(text, language) {
  const value = foldText(text).replace(DIGIT_LETTER_BOUNDARY, ' ')
  const parseResult = readQuantity(`${value} `, language ?? 'en')
  if (parseResult?.quantity.unit !== 'piece' || OTHER_MEASUREMENT.test(value)) return null

  const { amount } = parseResult.quantity
  const namedUnit = UNIT_PATTERNS.find(({ pattern }) => pattern.test(value))?.yieldUnit
  if (amount > MAX_YIELD || (amount === 1 && !namedUnit && mentionsPan(value))) return null
  if (PHRASES.dozenWords.matchesPart(splitLetterWords(value).slice(0, 2)))
    return { baseYield: amount * DOZEN, yieldUnit: 'piece' }
  return { baseYield: amount, yieldUnit: namedUnit ?? (COUNTED_NOUN.test(parseResult.rest) ? 'piece' : 'serving') }
}

/** Reads "Serves 4" from the folded `text`, whose first line must hold the label. */
export function findLabeledYield(text, language) {
  const match = LABELED_VALUE.exec(text)
  return match && parseYield(match[1], language)
}

/** Reads "für 4 Personen" or "Waffeln (10 Stück)" from the first line of the folded `text`. */
export function findUnlabeledYield(text, language) {
  const match = SERVING_COUNT.exec(text) ?? PIECE_COUNT.exec(text) ?? UNIT_COUNT.exec(text)
  return match && !PHRASES.endHeadings.matchesWhole(splitLetterWords(match[1])) ? parseYield(match[1], language) : null
}
