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
  tr: { tsp: ['çay kaşığı'], tbsp: ['yemek kaşığı'], cup: ['ölçü kabı'], piece: ['adet'] },
}

/** The names of the units of sizes, where they differ from the symbol. */
export const SIZE_UNIT_NAMES = { en: { qt: 'quart' }, de: { in: 'Zoll', qt: 'Quart' }, tr: { in: 'inç' } }

export const PINCH_NAMES = { en: 'a pinch', de: 'eine Prise', tr: 'bir tutam' }

/** Units whose name has no fixed size in a language, so that they are shown with their milliliters. */
export const AMBIGUOUS_UNITS = { en: [], de: [], tr: ['tsp', 'cup'] }

// `factor` converts a unit outside the enum to `unit`.
export const UNIT_SPELLINGS = [
  { unit: 'g', en: ['g', 'gr', 'gm', 'gms', 'gram', 'grams', 'gramme', 'grammes'], de: ['Gramm'] },
  { unit: 'g', factor: 10, de: ['dag', 'dkg', 'Deka', 'Dekagramm'] },
  { unit: 'kg', en: ['kg', 'kgs', 'kilo', 'kilos', 'kilogram', 'kilograms'], de: ['Kilogramm'] },
  { unit: 'ml', en: ['ml', 'mls', 'cc', 'milliliter', 'milliliters', 'millilitre', 'millilitres'], tr: ['mililitre'] },
  { unit: 'ml', factor: 10, en: ['cl', 'centiliter', 'centiliters', 'centilitre', 'centilitres'], de: ['Zentiliter'] },
  { unit: 'ml', factor: 100, en: ['dl', 'deciliter', 'deciliters', 'decilitre', 'decilitres'], de: ['Deziliter'] },
  { unit: 'l', en: ['l', 'ltr', 'liter', 'liters', 'litre', 'litres'], tr: ['lt'] },
  {
    unit: 'tsp',
    en: ['t', 'ts', 'tsp', 'tsps', 'teaspoon', 'teaspoons', 'teaspoonful'],
    de: ['TL', 'Teel', 'Teelöffel', 'Teelöffeln', 'Kaffeelöffel'],
  },
  {
    unit: 'tbsp',
    en: ['tb', 'tbs', 'tbl', 'tbls', 'tbsp', 'tbsps', 'tblsp', 'tablespoon', 'tablespoons', 'tablespoonful'],
    de: ['EL', 'Essl', 'Esslöffel', 'Esslöffeln'],
    tr: ['yk', 'y.k', 'yemek k', 'yemek kaşığı', 'yemek kaşık', 'y. kaşığı', 'çorba kaşığı'],
  },
  { unit: 'cup', en: ['c', 'cup', 'cups'], tr: ['ölçü kabı'] },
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
export const HOMOGRAPH_KEYS = new Set(['kase', 'dal', 'sap', 'bag', 'c', 't', 'sub', 'tk', 'fl'])
// In lower case these mean something else: "t" is a teaspoon, and "kl" is "klein".
export const KEYS_BY_UPPER_CASE_SPELLING = {
  en: new Map(Object.entries({ T: 'tbsp', 'T.': 'tbsp' })),
  de: new Map([['KL', 'tl']]),
  tr: new Map(),
}
