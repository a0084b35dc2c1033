import { LANGUAGES } from '../recipe/enums'
import { MEASURES } from './measures'
import { buildPhraseSource, getPhraseKey } from './textScanning'

/** Displayed names as [singular, plural?]. A unit that a language omits has its English name. */
export const UNIT_NAMES = {
  en: {
    g: ['g'],
    kg: ['kg'],
    ml: ['ml'],
    l: ['l'],
    tsp: ['tsp'],
    tbsp: ['tbsp'],
    cup: ['cup', 'cups'],
    oz: ['oz'],
    lb: ['lb'],
    fl_oz: ['fl oz'],
    piece: ['piece'],
  },
  de: { tsp: ['TL'], tbsp: ['EL'], cup: ['Cup', 'Cups'], piece: ['Stück'] },
  tr: { tsp: ['çay kaşığı'], tbsp: ['yemek kaşığı'], piece: ['adet'] },
}

export const PINCH_NAMES = { en: 'a pinch', de: 'eine Prise', tr: 'bir tutam' }

/** Units whose name has no fixed size in a language, so that they are shown with their milliliters. */
export const AMBIGUOUS_UNITS = { en: [], de: [], tr: ['tsp'] }

// `factor` converts a unit outside the enum to `unit`.
const UNIT_SPELLINGS = [
  { unit: 'g', en: ['g', 'gr', 'gm', 'gms', 'gram', 'grams', 'gramme', 'grammes'], de: ['Gramm'] },
  { unit: 'g', factor: 10, de: ['dag', 'dkg', 'Deka', 'Dekagramm'] },
  { unit: 'kg', en: ['kg', 'kgs', 'kilo', 'kilos', 'kilogram', 'kilograms'], de: ['Kilogramm'] },
  { unit: 'ml', en: ['ml', 'mls', 'cc', 'milliliter', 'milliliters', 'millilitre', 'millilitres'], tr: ['mililitre'] },
  { unit: 'ml', factor: 10, en: ['cl', 'centiliter', 'centiliters', 'centilitre', 'centilitres'], de: ['Zentiliter'] },
  { unit: 'ml', factor: 100, en: ['dl', 'deciliter', 'deciliters', 'decilitre', 'decilitres'], de: ['Deziliter'] },
  { unit: 'l', en: ['l', 'ltr', 'liter', 'liters', 'litre', 'litres'], tr: ['lt'] },
  {
    unit: 'tsp',
    en: ['t', 'tsp', 'tsps', 'teaspoon', 'teaspoons', 'teaspoonful'],
    de: ['TL', 'Teel', 'Teelöffel', 'Teelöffeln', 'Kaffeelöffel'],
  },
  {
    unit: 'tbsp',
    en: ['tb', 'tbs', 'tbl', 'tbls', 'tbsp', 'tbsps', 'tblsp', 'tablespoon', 'tablespoons', 'tablespoonful'],
    de: ['EL', 'Essl', 'Esslöffel', 'Esslöffeln'],
    tr: ['yk', 'y.k', 'yemek k', 'yemek kaşığı', 'yemek kaşık', 'y. kaşığı', 'çorba kaşığı'],
  },
  { unit: 'cup', en: ['c', 'cup', 'cups'] },
  { unit: 'cup', factor: 2, en: ['pt', 'pint', 'pints'] },
  { unit: 'cup', factor: 4, en: ['qt', 'qts', 'quart', 'quarts'] },
  { unit: 'cup', factor: 16, en: ['gal', 'gallon', 'gallons'] },
  { unit: 'oz', en: ['oz', 'ozs', 'ounce', 'ounces'], de: ['Unze', 'Unzen'], tr: ['ons'] },
  { unit: 'lb', en: ['lb', 'lbs', 'pound', 'pounds'], tr: ['libre'] },
  { unit: 'g', factor: 500, de: ['Pfund', 'Pfd'] },
  { unit: 'fl_oz', en: ['fl oz', 'fl. oz', 'fluid oz', 'fluid ounce', 'fluid ounces'] },
  { unit: 'piece', en: ['pc', 'pcs', 'piece', 'pieces'], de: ['St', 'Stk', 'Stck', 'Stück'], tr: ['adet', 'tane'] },
]

// In another language these keys are a food or an ordinary word: "kase" is also "Käse".
const HOMOGRAPH_KEYS = new Set(['kase', 'dal', 'sap', 'bag', 'c', 't', 'sub', 'tk', 'fl'])
// In lower case these mean something else: "t" is a teaspoon, and "kl" is "klein".
const KEYS_BY_UPPER_CASE_SPELLING = {
  en: new Map(Object.entries({ T: 'tbsp', 'T.': 'tbsp' })),
  de: new Map([['KL', 'tl']]),
  tr: new Map(),
}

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

function indexSpellings(spellings) {
  return new Map(spellings.map(([spelling, entry]) => [getPhraseKey(spelling), entry]))
}

const SHARED_INDEX = indexSpellings(ALL_SPELLINGS)
const INDEXES_BY_LANGUAGE = Object.fromEntries(
  LANGUAGES.map(language => [language, indexSpellings(listSpellings(language))]),
)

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
