import { RANGE_SEPARATOR_SOURCE } from '../../quantity/textScanning'
import { YIELD_UNITS } from '../../recipe/enums'
import { findMatches } from '../../text/findMatches'
import { foldText } from '../../text/foldText'
import { readQuantity } from '../ingredientLine/readQuantity'
import { buildVocabularySource, PHRASES } from '../vocabulary/pageVocabulary'
import { mentionsPan, SERVING_UNIT, TIME_UNIT, VALUE_PREFIX, YIELD_LABEL, YIELD_VERB } from './metadataPatterns'

const MAX_YIELD = 999
const DOZEN = 12
const UNIT_SOURCES = YIELD_UNITS.map(unit => buildVocabularySource('yieldUnits', unit))
// "Serves", "Portion(en)"
const LABEL = String.raw`${YIELD_LABEL}(?:\(\w+\))?(?![a-z])`
const COUNT = String.raw`(?<![\d/.,])\d{1,3}(?:${RANGE_SEPARATOR_SOURCE}\d{1,3})?`
// In order of preference. The group is the value.
const YIELD_PATTERNS = [
  // "Serves 4", "Servings:⏎4"
  String.raw`(?:(?<!\d )${LABEL}[ :=|\n]{0,3}|${LABEL} ?: ?)(?=(.{1,40}))`,
  // "für 4-6 Personen", "for three people"
  String.raw`((?:${COUNT}\s?|(?<=${VALUE_PREFIX})[a-z]+ )${SERVING_UNIT})\b`,
  // "Zutaten (12 Muffins)", "für 4", "für etwa 8 Pfannkuchen"
  String.raw`(?:\(|^${VALUE_PREFIX})${VALUE_PREFIX}{0,2}(\d{1,3}(?: [a-z]+|$))\)?:?$`,
  // "12 Stücke", "Dampfnudeln, 8 Stück", "6 adet çıkıyor"
  String.raw`(?:^|, )(\d{1,3} (?:${UNIT_SOURCES.join('|')}))(?: ${YIELD_VERB}\.?)?$`,
].map(source => new RegExp(source, 'gm'))
// "310 kcal", "26er", "24 cm", "20 min"
const OTHER_MEASUREMENT = new RegExp(String.raw`^[\d.,]+[ -]?(?:kcal|x|er|cm|inch|${TIME_UNIT})(?![a-z])`)
// "24 cookies" counts pieces, but in "4 Calories: 310" the word is the next label.
const COUNTED_NOUN = /^(?![a-z]+ly\b|as )[a-z][a-z -]{2,}(?:$|[(,.|·]|\dx)/
const UNIT_PATTERNS = UNIT_SOURCES.map(source => new RegExp(String.raw`^[^(:]{0,24}?\b${source}\b`))

/**
 * Parses a value such as "4", "2 dozen" or "6–8 Portionen" into { baseYield, yieldUnit }. Returns null for a volume,
 * a weight or a pan, which no yield unit expresses.
 */
export function parseYield(text, language) {
  const value = foldText(text).replace(/(?<=\d)(?=[a-z])/, ' ')
  const parseResult = readQuantity(`${value} `, language ?? 'en')
  if (parseResult?.quantity.unit !== 'piece' || OTHER_MEASUREMENT.test(value)) return null

  const { amount, unitLabel } = parseResult.quantity
  const namedUnit = YIELD_UNITS.find((unit, index) => UNIT_PATTERNS[index].test(value))
  if (amount > MAX_YIELD || (amount === 1 && !namedUnit && mentionsPan(value))) return null
  if (PHRASES.dozenWords.hasWord(foldText(unitLabel ?? ''))) return { baseYield: amount * DOZEN, yieldUnit: 'piece' }
  return { baseYield: amount, yieldUnit: namedUnit ?? (COUNTED_NOUN.test(parseResult.rest) ? 'piece' : 'serving') }
}

/** Returns the first yield that the lines of the folded `text` state, or null. */
export function findYield(text, language) {
  const values = YIELD_PATTERNS.flatMap(pattern => findMatches(text, pattern)).map(([, value]) => value)
  return values.reduce((result, value) => result ?? parseYield(value, language), null)
}
