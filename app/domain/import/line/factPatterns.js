import { DURATION_VOCABULARIES } from '../../duration/durationVocabulary'
import { buildPhraseSource, RANGE_SEPARATOR_SOURCE } from '../../quantity/textScanning'
import { buildVocabularySource } from '../vocabulary/pageVocabulary'

export const YIELD_LABEL = buildVocabularySource(({ yieldLabels }) => yieldLabels)
export const SERVING_UNIT = buildVocabularySource(({ yieldUnits }) => yieldUnits.serving)
const TIME_LABEL = buildVocabularySource(({ timeLabels }) => Object.values(timeLabels).flat())
const NUTRIENT = buildVocabularySource(({ nutrients }) => nutrients)
const TIME_UNIT_SOURCES = Object.values(DURATION_VOCABULARIES).flatMap(vocabulary => [
  buildPhraseSource(Object.keys(vocabulary.unitStems)) + vocabulary.unitSuffixSource,
  buildPhraseSource(Object.keys(vocabulary.unitAbbreviations)),
])
export const TIME_UNIT = `(?:${TIME_UNIT_SOURCES.join('|')})`

const LABEL = `(?:${YIELD_LABEL}|${TIME_LABEL}|${NUTRIENT}|${buildVocabularySource(({ factLabels }) => factLabels)})`
const YIELD_VERB = buildVocabularySource(({ yieldVerbs }) => yieldVerbs)
const VALUE_PREFIX = `(?:${buildVocabularySource(({ valuePrefixes }) => valuePrefixes)} )?`
const VALUE = String.raw`${VALUE_PREFIX}\d[\d.,]{0,5}(?:${RANGE_SEPARATOR_SOURCE}\d{1,3})? ?`
const LABEL_FIRST = String.raw`${LABEL}(?: ?\([^()]{1,12}\))?(?: ?[:|=]|$| ?${VALUE_PREFIX}\d)`
const VALUE_FIRST = String.raw`${VALUE}(?:${SERVING_UNIT}(?:$| ?[^a-z ])|${NUTRIENT}$)`
const DURATION_ONLY = String.raw`(?:(?:${VALUE})?${TIME_UNIT}\.? ?){1,4}(?:$|${LABEL}\b)`
const FACT_LINE = new RegExp(String.raw`^\(?(?:${LABEL_FIRST}|${VALUE_FIRST}|${DURATION_ONLY}|${YIELD_VERB} )`)

/** Returns whether folded `text` starts with a yield, a time, a nutrient or a credit, or is the label of one. */
export function startsWithFact(text) {
  return FACT_LINE.test(text)
}
