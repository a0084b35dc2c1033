/**
 * One entry per language. A space in a phrase also matches a hyphen or nothing.
 * - `unitStems` and `unitAbbreviations` map to seconds; `unitSuffixSource` matches the endings of a stem in folded text.
 * - `fillers` stand between the number and the unit: "5 more minutes".
 */
export const DURATION_VOCABULARIES = {
  en: {
    unitStems: { hour: 3600, minute: 60, second: 1 },
    unitSuffixSource: 's?',
    unitAbbreviations: { h: 3600, hr: 3600, hrs: 3600, min: 60, mins: 60, sec: 1, secs: 1 },
    fillers: ['more', 'additional', 'extra', 'further', 'full', 'whole', 'good', 'or so', 'or more', 'of an'],
  },
  de: {
    unitStems: { Stund: 3600, Minut: 60, Sekund: 1 },
    unitSuffixSource: '(?:en?|chen|ig[a-z]{0,2})',
    unitAbbreviations: { h: 3600, Std: 3600, Stdn: 3600, Min: 60, Sek: 1, sec: 1 },
    fillers: ['weitere', 'weiteren', 'gute', 'guten', 'knappe', 'knappen', 'volle', 'ganze', 'zusätzliche'],
  },
  tr: {
    unitStems: { saat: 3600, dakika: 60, dakka: 60, dk: 60, saniye: 1 },
    // A counted noun is never plural: "4-5 saatlerinde" is a time of day.
    unitSuffixSource: "(?!l[ae]r)(?:['’]?[a-z]{1,10})?",
    unitAbbreviations: { sa: 3600, dak: 60, dk: 60, sn: 1 },
    // Distributive suffixes: "3'er dakika" is 3 minutes each.
    fillers: ['er', 'ar', 'şer', 'şar', 'tam'],
  },
}

/** Words between the parts of one duration: "1 hour and 15 minutes". */
export const DURATION_CONJUNCTIONS = ['and', '&', 'und', 've']

/** Phrases that have the form of a duration and another meaning: "in a second bowl". */
export const NON_DURATIONS = ['a second', 'another second', 'a sec', 'half a second']
