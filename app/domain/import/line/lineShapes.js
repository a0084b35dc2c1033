// The predicates take folded text, apart from isModifierPhrase.
import { isDescriptor } from '../../food/foodWords'
import { NUMBER_WORDS } from '../../quantity/numberWords'
import { NUMBER_SOURCE } from '../../quantity/parseNumber'
import { buildPhraseSource, RANGE_SEPARATOR_SOURCE } from '../../quantity/textScanning'
import { UNIT_SOURCE } from '../../quantity/unitLookup'
import { LANGUAGES } from '../../recipe/enums'
import { TIME_UNIT } from '../metadata/metadataPatterns'
import { INGREDIENT_VOCABULARY } from '../vocabulary/ingredientVocabulary'
import { buildVocabularySource, PHRASES } from '../vocabulary/pageVocabulary'

const buildIngredientSource = listName =>
  buildPhraseSource(Object.values(INGREDIENT_VOCABULARY).flatMap(vocabulary => vocabulary[listName]))

const APPROXIMATION = buildIngredientSource('approximations')
// "about 2-3"
const AMOUNT = `(?:${APPROXIMATION}:? ?)?${NUMBER_SOURCE}(?:${RANGE_SEPARATOR_SOURCE}${NUMBER_SOURCE})?`
// "tbsp.", "Dose(n)"
export const UNIT = String.raw`${UNIT_SOURCE}(?:\(e?n?\)|/n)?\.?`
const UNIT_MODIFIER = buildIngredientSource('unitModifiers')
const OVEN_WORD = buildVocabularySource('ovenWords')
const DAY_WORD = buildVocabularySource('dayWords')
const DEGREES = String.raw`(?:[°º]|${buildVocabularySource('degreeWords')}\b)`

const DIGIT = /[\d¼-¾⅐-⅞]/
// "2", "2 heaped tbsp", "1 cup (240 ml)"
const AMOUNT_ONLY = new RegExp(
  String.raw`^${AMOUNT}(?: ${UNIT_MODIFIER})?(?: ?${UNIT}| ${buildIngredientSource('literalLabels')})?(?: \(\d[^()]{0,9}\))?$`,
)
const UNIT_ONLY = new RegExp(`^(?:${UNIT_MODIFIER} )?${UNIT}$`)
// "2 eggs", but not "20% off" or "12:30"
const LEADING_AMOUNT = new RegExp(String.raw`^${AMOUNT}(?![:%]|[./]\d)`)
// "2 hours", "3 days", "180 °C"
const LEADING_SETTING = new RegExp(String.raw`^${AMOUNT} ?(?:${DEGREES}|(?:${TIME_UNIT}|${DAY_WORD})\b)`)
// "220,", "180c", "180 de", "350 for", "350 1 hr", "180 fan"
const BARE_DEGREES = new RegExp(String.raw`^\d{3}(?:, |(?: ?[cf]|[ '’]?d[ae]| for| \d+ ?${TIME_UNIT}| ${OVEN_WORD})\b)`)
const LEADING_UNIT = new RegExp(String.raw`^(?:${UNIT}|${TIME_UNIT}\.?) `)
const DURATION = new RegExp(String.raw`\d ?${TIME_UNIT}\b`)
// "180 °C", "180c", "180 de", "Oven 150"
const TEMPERATURE = new RegExp(
  String.raw`\d ?${DEGREES}|\d{3}[ '’]?(?:[cf]|d[ae]|${OVEN_WORD})\b|^${OVEN_WORD}\b\D{1,8}\d`,
)
// "milk 250 ml", "eggs: 2", "eggs x2"
const TRAILING_AMOUNT = new RegExp(String.raw`(?:\d ?${UNIT}|(?:[:–-] | x ?)\d{1,2})$`)
// The mark can be followed by a quote or an emoji.
const SENTENCE_END = /[.!?…][)"'”“’*]*(?: ?[^\p{L}\p{N}\p{P} ]+)?$/u
// Patterns that are anchored at the end of the line search only this many characters.
const ENDING_LENGTH = 20

/** Returns true for "finely chopped". A German noun such as "Gewürzgurken" only has the form of a participle. */
export function isModifierPhrase({ text, words }) {
  const isModifier = word =>
    PHRASES.connectives.hasWord(word) || LANGUAGES.some(language => isDescriptor(word, language))
  return words.every(isModifier) && !/\p{Lu}\p{Ll}{3}/u.test(text) && !PHRASES.staples.hasWord(words.at(-1))
}

export const hasDigit = text => DIGIT.test(text)
export const hasTemperature = text => TEMPERATURE.test(text)
export const hasTimeOrTemperature = text => hasDigit(text) && (DURATION.test(text) || hasTemperature(text))
export const isAmountOnly = text => AMOUNT_ONLY.test(text)
export const isUnitOnly = text => UNIT_ONLY.test(text)
export const isNumberWord = word => Object.values(NUMBER_WORDS).some(({ valuesByKey }) => valuesByKey.has(word))
export const hasLeadingAmount = text =>
  LEADING_AMOUNT.test(text) && !LEADING_SETTING.test(text) && !BARE_DEGREES.test(text)
export const startsWithUnit = text => LEADING_UNIT.test(text)
export const hasTrailingAmount = text => TRAILING_AMOUNT.test(text.slice(-ENDING_LENGTH))
export const hasSentenceEnd = text => SENTENCE_END.test(text.slice(-ENDING_LENGTH))
