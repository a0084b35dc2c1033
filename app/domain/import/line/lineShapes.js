// Every predicate in this file takes folded text.
import { NUMBER_WORDS } from '../../quantity/numberWords'
import { NUMBER_SOURCE } from '../../quantity/parseNumber'
import { buildPhraseSource, RANGE_SEPARATOR_SOURCE } from '../../quantity/textScanning'
import { UNIT_SOURCE } from '../../quantity/unitLookup'
import { INGREDIENT_VOCABULARY } from '../vocabulary/ingredientVocabulary'
import { buildVocabularySource, PAGE_VOCABULARY } from '../vocabulary/pageVocabulary'
import { TIME_UNIT } from './factPatterns'

const buildIngredientSource = listName =>
  buildPhraseSource(Object.values(INGREDIENT_VOCABULARY).flatMap(vocabulary => vocabulary[listName]))

const APPROXIMATION = `(?:${buildIngredientSource('approximations')}:? ?)?`
const AMOUNT = `${APPROXIMATION}${NUMBER_SOURCE}(?:${RANGE_SEPARATOR_SOURCE}${NUMBER_SOURCE})?`
const DEGREES = buildVocabularySource(({ degreeWords }) => degreeWords)
const UNIT = String.raw`${UNIT_SOURCE}(?:\(e?n?\)|/n)?\.?`

function compileVerbs(vocabularies) {
  const sources = vocabularies.map(
    ({ verbs, verbPrefixSource, verbSuffixSource }) => verbPrefixSource + buildPhraseSource(verbs) + verbSuffixSource,
  )
  return new RegExp(`^(?:${sources.join('|')})$`)
}

const DIGIT = /[\d¼-¾⅐-⅞]/
const UNIT_MODIFIER = buildIngredientSource('unitModifiers')
const MEASURE = `(?: ${UNIT_MODIFIER})?(?: ?${UNIT}| ${buildIngredientSource('literalLabels')})?`
const SECOND_AMOUNT = String.raw`(?: \(\d[^()]{0,9}\))?`
const AMOUNT_ONLY = new RegExp(`^${AMOUNT}${MEASURE}${SECOND_AMOUNT}$`)
const LEADING_AMOUNT = new RegExp(String.raw`^${AMOUNT}(?![:%]|[./]\d)`)
const LEADING_SETTING = new RegExp(String.raw`^${AMOUNT} ?(?:°|${DEGREES}\b|${TIME_UNIT}\b)`)
const LEADING_UNIT = new RegExp(`^(?:${UNIT}|${TIME_UNIT}\\.?) `)
const UNIT_ONLY = new RegExp(`^(?:${UNIT_MODIFIER} )?${UNIT}$`)
const WORD_BEFORE_MEASURE = new RegExp(`^[a-z]{2,10} (?:${NUMBER_SOURCE}[ -]?)?${UNIT} `)
const DURATION = new RegExp(String.raw`\d ?${TIME_UNIT}\b`)
const TRAILING_AMOUNT = new RegExp(String.raw`(?:\d ?${UNIT}|(?:[:–-] | x ?)\d{1,2})$`)
const SENTENCE_END = /[.!?…][)"'”“’*]*(?: ?[^\p{L}\p{N}\p{P} ]+)?$/u
const VERB = compileVerbs(Object.values(PAGE_VOCABULARY))
const CLAUSE_FINAL_VERB = compileVerbs(Object.values(PAGE_VOCABULARY).filter(({ isVerbFinal }) => isVerbFinal))
// Patterns that are anchored at the end of the line search only this many characters.
const ENDING_LENGTH = 20

export const hasDigit = text => DIGIT.test(text)
export const hasDuration = text => DURATION.test(text)
export const isAmountOnly = text => AMOUNT_ONLY.test(text)
export const isUnitOnly = text => UNIT_ONLY.test(text)
export const hasLeadingAmount = text => LEADING_AMOUNT.test(text) && !LEADING_SETTING.test(text)
export const startsWithUnit = text => LEADING_UNIT.test(text)
export const hasTrailingAmount = text => TRAILING_AMOUNT.test(text.slice(-ENDING_LENGTH))
export const hasSentenceEnd = text => SENTENCE_END.test(text.slice(-ENDING_LENGTH))
export const isCookingVerb = word => VERB.test(word)
export const isClauseFinalVerb = word => CLAUSE_FINAL_VERB.test(word)

/** Returns whether `text` starts with a number word and a measure: "two 8-ounce steaks", "yarım demet nane". */
export function hasLeadingWordAmount(text) {
  const [firstWord] = text.split(' ', 1)
  return (
    Object.values(NUMBER_WORDS).some(({ valuesByKey }) => valuesByKey.has(firstWord)) && WORD_BEFORE_MEASURE.test(text)
  )
}
