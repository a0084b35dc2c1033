import { LANGUAGES } from '../recipe/enums'
import { mapLanguages } from '../recipe/mapLanguages'
import { MEASURES } from './measures'
import { buildPhraseSource, getPhraseKey, indexByPhraseKey } from './textScanning'
import { HOMOGRAPH_KEYS, KEYS_BY_UPPER_CASE_SPELLING, UNIT_SPELLINGS } from './unitVocabulary'

function listSpellings(language) {
  const unitSpellings = UNIT_SPELLINGS.flatMap(({ unit, factor = 1, [language]: spellings = [] }) =>
    spellings.map(spelling => [spelling, { unit, factor, unitLabel: null, measure: null }]),
  )
  const measureSpellings = MEASURES[language].flatMap(measure =>
    [measure.singular, measure.plural, ...measure.spellings].map(spelling => [
      spelling,
      { unit: 'piece', factor: 1, unitLabel: measure.singular, measure },
    ]),
  )
  return [...unitSpellings, ...measureSpellings]
}

const ALL_SPELLINGS = LANGUAGES.flatMap(listSpellings)
const SHARED_INDEX = indexByPhraseKey(ALL_SPELLINGS)
const INDEXES_BY_LANGUAGE = mapLanguages(language => indexByPhraseKey(listSpellings(language)))

/** Matches any spelling of a unit or measure in folded text, without a final dot. It checks no word boundary. */
export const UNIT_SOURCE = buildPhraseSource(
  [...ALL_SPELLINGS, ...LANGUAGES.flatMap(language => [...KEYS_BY_UPPER_CASE_SPELLING[language]])]
    .map(([spelling]) => spelling)
    .filter(spelling => !spelling.endsWith('.')),
)

/**
 * Returns { unit, factor, unitLabel, measure } for a spelling, or null. Case, diacritics, spaces and dots are ignored.
 * The written amount times `factor` is the amount in `unit`. Spellings of every language match; `language` decides
 * where they conflict.
 */
export function findUnit(spelling, language) {
  const key = KEYS_BY_UPPER_CASE_SPELLING[language].get(spelling) ?? getPhraseKey(spelling)
  const sharedEntry = HOMOGRAPH_KEYS.has(key) ? null : SHARED_INDEX.get(key)
  return INDEXES_BY_LANGUAGE[language].get(key) ?? sharedEntry ?? null
}

/** Returns the entry of MEASURES for a stored `unitLabel`, or null. The optional `language` decides a conflict. */
export function findMeasure(unitLabel, language) {
  if (!unitLabel) return null
  const key = getPhraseKey(unitLabel)
  const candidates = [language, ...LANGUAGES].map(code => INDEXES_BY_LANGUAGE[code]?.get(key)?.measure).filter(Boolean)
  // "bag" and "bağ" share a key, so an exact name has priority.
  return candidates.find(measure => measure.singular === unitLabel) ?? candidates[0] ?? null
}
