// Every pattern in this file applies to folded text.
import { DURATION_VOCABULARIES } from '../../duration/durationVocabulary'
import { buildPhraseSource, RANGE_SEPARATOR_SOURCE } from '../../quantity/textScanning'
import { buildVocabularySource, collectPhrases } from '../vocabulary/pageVocabulary'

const TIME_UNIT_SOURCES = Object.values(DURATION_VOCABULARIES).flatMap(vocabulary => [
  buildPhraseSource(Object.keys(vocabulary.unitStems)) + vocabulary.unitSuffixSource,
  buildPhraseSource(Object.keys(vocabulary.unitAbbreviations)),
])
export const TIME_UNIT = `(?:${TIME_UNIT_SOURCES.join('|')})`
export const YIELD_LABEL = buildVocabularySource('yieldLabels')
export const YIELD_VERB = buildVocabularySource('yieldVerbs')
export const SERVING_UNIT = buildVocabularySource('yieldUnits', 'serving')
export const VALUE_PREFIX = `(?:(?![0-9])${buildPhraseSource(['purposeWords', 'approximations'].flatMap(collectPhrases))} |~)`

const PIECE_UNIT = buildVocabularySource('yieldUnits', 'piece')
const PAN_WORD = buildVocabularySource('panWords')
const OTHER_LABEL = buildVocabularySource('metadataLabels')
const TIME_LABEL = buildPhraseSource(collectPhrases('timeLabels').flatMap(Object.values).flat())
const LABEL = `(?:${YIELD_LABEL}|${TIME_LABEL}|${OTHER_LABEL})`
// "about 4-6"
const VALUE = String.raw`${VALUE_PREFIX}{0,2}\d[\d.,]{0,5}(?:${RANGE_SEPARATOR_SOURCE}\d{1,3})? ?`
const METADATA_SOURCES = [
  // "Prep time: …", "Serves 4", "Energy (kcal) 310", "Servings"
  String.raw`${LABEL}(?: ?\([^()]{1,12}\))?(?: ?[:|=]|$| ?${VALUE_PREFIX}?\d)`,
  // "4 servings", "310 kcal", "1 Blech", "26er Springform"
  String.raw`${VALUE}(?:${SERVING_UNIT}(?:$| ?[^a-z ])|${OTHER_LABEL}$|(?:er [a-z]*)?${PAN_WORD}(?:$|\())`,
  // "ca. 10 Stück", "12 Stück / 4 Personen", "10 pieces — 20 minutes"
  String.raw`${VALUE_PREFIX}${VALUE}${PIECE_UNIT}\)?$|${VALUE}${PIECE_UNIT}\S* [/|–—] ${VALUE}(?:${SERVING_UNIT}|${TIME_UNIT})\b`,
  // "6 kase çıkıyor"
  String.raw`${VALUE}[a-z]+ ${YIELD_VERB}\.?$`,
  // "Serves four", "für drei Personen"
  String.raw`${YIELD_LABEL}(?: [a-z]+){1,3}\.?$|${VALUE_PREFIX}[a-z]+ ${SERVING_UNIT}\W*$`,
  // "für 4", "für etwa 8 Pfannkuchen"
  String.raw`${buildVocabularySource('purposeWords')} ${VALUE}[a-z]*(?<!${PAN_WORD}):?$`,
  // "1 h 20 min", "40 min Gesamtzeit"
  String.raw`(?:${VALUE})?${TIME_UNIT}(?:[\d., ]{1,6}${TIME_UNIT}){0,3}\.? ?(?:$|${LABEL}\b)`,
]
const METADATA = new RegExp(String.raw`^\(?(?:${METADATA_SOURCES.join('|')})`)
// "9-inch pan", "Springform"
const PAN = new RegExp(String.raw`${PAN_WORD}\b`)

/** Returns whether `text` starts with a yield, a time, a nutrient or a credit, or is the label of one. */
export const startsWithMetadata = text => METADATA.test(text)
export const mentionsPan = text => PAN.test(text)
