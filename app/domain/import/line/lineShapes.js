// The predicates take folded text, apart from isModifierPhrase.
import { isDescriptor } from '../../food/foodWords'
import { findUnit, UNIT_SOURCE } from '../../quantity/unitLookup'
import { LANGUAGES } from '../../recipe/enums'
import { NUMBER_OR_RANGE } from '../ingredientLine/quantityPatterns'
import { TIME_UNIT } from '../metadata/metadataPatterns'
import { buildVocabularySource, PHRASES } from '../vocabulary/pageVocabulary'

// "about 2-3"
const AMOUNT = `(?:(?![0-9])${buildVocabularySource('approximations')}:? ?)?${NUMBER_OR_RANGE}`
// "tbsp.", "Dose(n)"
export const UNIT = String.raw`${UNIT_SOURCE}(?:\(e?n?\)|/n)?\.?`
const MODIFIER = buildVocabularySource('unitModifiers')
// "heaped tbsp", "pieces", "large"
const UNIT_PHRASE = `(?:${MODIFIER} )?(?:${UNIT}|${buildVocabularySource('literalLabels')}|${MODIFIER})`
const OVEN = buildVocabularySource('ovenWords')
const DEGREES = String.raw`(?:[°º]|${buildVocabularySource('degreeWords')}\b)`
// "2 hours", "3 days", "180 °C"
const SETTING = String.raw`${AMOUNT} ?(?:${DEGREES}|(?:${TIME_UNIT}|${buildVocabularySource('dayWords')})\b)`
// "220,", "180c", "180 de", "350 for", "350 1 hr", "180 fan"
const BARE_DEGREES = String.raw`\d{3}(?:, |(?: ?[cf]|[ '’]?d[ae]| for| \d+ ?${TIME_UNIT}| ${OVEN})\b)`
// "180 °C", "180c", "180 de", "Oven 150"
const TEMPERATURE = String.raw`\d ?${DEGREES}|\d{3}[ '’]?(?:[cf]|d[ae]|${OVEN})\b|^${OVEN}\b\D{1,8}\d`
// Patterns that are anchored at the end of the line search only this many characters.
const ENDING_LENGTH = 20

export const hasDigit = text => /[\d¼-¾⅐-⅞]/.test(text)

// The long patterns are slow without JIT, and most lines have no digit.
function createNumberTest(source) {
  const pattern = new RegExp(source)
  return text => hasDigit(text) && pattern.test(text)
}

export const hasTemperature = createNumberTest(TEMPERATURE)
export const hasTimeOrTemperature = createNumberTest(String.raw`\d ?${TIME_UNIT}\b|${TEMPERATURE}`)
// "2", "2 heaped tbsp", "1 cup (240 ml)"
export const isAmountOnly = createNumberTest(String.raw`^${AMOUNT}(?: ?${UNIT_PHRASE})?(?: \(\d[^()]{0,9}\))?$`)
// "2 eggs", but not "20% off", "12:30" or a setting
export const hasLeadingAmount = createNumberTest(String.raw`^(?!${SETTING}|${BARE_DEGREES})${AMOUNT}(?![:%]|[./]\d)`)
// "milk 250 ml", "eggs: 2", "eggs x2"
export const hasTrailingAmount = createNumberTest(String.raw`(?:\d ?${UNIT}|(?:[:–-] | x ?)\d{1,2})$`)
// "14.02.2016", "2016-02-14", "14 Feb 2016", "Feb 14, 2016", "5 Nisan ·", "Cooks · 2y ago", "Today 18:42"
const DATE = String.raw`\d([./])\d\d?\1\d\d|\d{4}-\d\d-|(?:\d\.? [a-z]{3,9}|[a-z] \d\d?,) 20\d\d\b`
const AGE = String.raw`\d.{0,12} ·$|^\D+[·•] \d\d? ?(?:[dgwy]|std|sa)\.?(?: ago)?$`
export const hasDate = createNumberTest(String.raw`${DATE}|${AGE}|^[a-z]+ (?:um )?[12]\d:\d\d$`)
export const isUnitOnly = text => findUnit(text, 'en') !== null
export const isPrice = text => /^(?:[$£€] ?\d|[\d.,]+ ?[€₺]|\d\d,\d\d tl$)/.test(text)
// "1x 2x 3x", "USMetric", "4,8 (96 oy)", "(344 KB)", "https://…", "#soup", "example.com"
const WIDGET = /(?:^|\d[x×] ?)[\d½./]{1,3} ?[x×]$|metric$|\d ?[km]b\)$|^(?:https?:|[@#]\w|\w{3,}\.[a-z]{2}\S*$)/
const RATING = /^[1-5][.,]\d \(\d[\d.,]*(?: oy)?\)$/
export const isWidget = text => WIDGET.test(text) || RATING.test(text) || isPrice(text)
// The mark can be followed by a quote or an emoji.
export const hasSentenceEnd = text => /[.!?…][)"'”“’*]*(?: ?[^\p{L}\p{N}\p{P} ]+)?$/u.test(text.slice(-ENDING_LENGTH))

/** Returns true for "finely chopped". A German noun such as "Gewürzgurken" only has the form of a participle. */
export function isModifierPhrase({ text, words }) {
  const isModifier = word => PHRASES.connectives.hasWord(word) || LANGUAGES.some(code => isDescriptor(word, code))
  return words.every(isModifier) && !/\p{Lu}\p{Ll}{3}/u.test(text) && !PHRASES.staples.hasWord(words.at(-1))
}
