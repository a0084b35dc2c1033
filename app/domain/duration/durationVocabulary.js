/** Maps the words for 1 to 99 to their values. `joinWords` spells a compound such as 25 from its two words. */
function buildCardinals(smallNumberWords, tensWords, joinWords) {
  const smallNumbers = smallNumberWords.split(' ').map((word, index) => [word, index + 1])
  const tens = tensWords.split(' ').map((word, index) => [word, (index + 1) * 10])
  const compounds = tens
    .flatMap(([tensWord, tensValue]) =>
      smallNumbers.slice(0, 9).map(([word, value]) => [joinWords(tensWord, word), tensValue + value]),
    )
    .filter(([, value]) => value > smallNumbers.length)
  return Object.fromEntries([...smallNumbers, ...tens, ...compounds])
}

/**
 * One entry per language. A space in a phrase also matches a hyphen or nothing.
 * - `unitStems` and `unitAbbreviations` map to seconds; `unitSuffixSource` matches the endings of a stem in folded text.
 * - `additions` follow a number or a unit and add to the number: "1 buçuk saat", "an hour and a half".
 * - `fillers` stand between the number and the unit: "5 more minutes".
 */
export const DURATION_VOCABULARIES = {
  en: {
    unitStems: { hour: 3600, minute: 60, second: 1 },
    unitSuffixSource: 's?',
    unitAbbreviations: { h: 3600, hr: 3600, hrs: 3600, min: 60, mins: 60, sec: 1, secs: 1 },
    numberWords: {
      ...buildCardinals(
        'one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen',
        'ten twenty thirty forty fifty sixty seventy eighty ninety',
        (tens, ones) => `${tens} ${ones}`,
      ),
      a: 1,
      an: 1,
      another: 1,
      half: 0.5,
      'a half': 0.5,
      'half a': 0.5,
      'half an': 0.5,
      'half of an': 0.5,
      '1/2 an': 0.5,
      '½ an': 0.5,
      quarter: 0.25,
      'quarter of an': 0.25,
      'a quarter of an': 0.25,
      'three quarters of an': 0.75,
    },
    additions: { 'and a half': 0.5, 'and half': 0.5, 'and one half': 0.5, 'or two': 1 },
    fillers: ['more', 'additional', 'extra', 'further', 'full', 'whole', 'good', 'or so', 'or more', 'of an'],
  },
  de: {
    unitStems: { Stund: 3600, Minut: 60, Sekund: 1 },
    unitSuffixSource: '(?:en?|chen|ig[a-z]{0,2})',
    unitAbbreviations: { h: 3600, Std: 3600, Stdn: 3600, Min: 60, Sek: 1, sec: 1 },
    numberWords: {
      ...buildCardinals(
        'ein zwei drei vier fünf sechs sieben acht neun zehn elf zwölf dreizehn vierzehn fünfzehn sechzehn siebzehn achtzehn neunzehn',
        'zehn zwanzig dreißig vierzig fünfzig sechzig siebzig achtzig neunzig',
        (tens, ones) => `${ones}und${tens}`,
      ),
      eine: 1,
      einer: 1,
      halbe: 0.5,
      halben: 0.5,
      'eine halbe': 0.5,
      'einer halben': 0.5,
      viertel: 0.25,
      'eine viertel': 0.25,
      'drei viertel': 0.75,
      'eine drei viertel': 0.75,
      anderthalb: 1.5,
    },
    additions: { einhalb: 0.5, 'und eine halbe': 0.5 },
    fillers: ['weitere', 'weiteren', 'gute', 'guten', 'knappe', 'knappen', 'volle', 'ganze', 'zusätzliche'],
  },
  tr: {
    unitStems: { saat: 3600, dakika: 60, dakka: 60, dk: 60, saniye: 1 },
    // A counted noun is never plural: "4-5 saatlerinde" is a time of day.
    unitSuffixSource: "(?!l[ae]r)(?:['’]?[a-z]{1,10})?",
    unitAbbreviations: { sa: 3600, dak: 60, dk: 60, sn: 1 },
    numberWords: {
      ...buildCardinals(
        'bir iki üç dört beş altı yedi sekiz dokuz',
        'on yirmi otuz kırk elli altmış yetmiş seksen doksan',
        (tens, ones) => `${tens} ${ones}`,
      ),
      birer: 1,
      ikişer: 2,
      üçer: 3,
      dörder: 4,
      beşer: 5,
      onar: 10,
      yarım: 0.5,
      yarımşar: 0.5,
      çeyrek: 0.25,
    },
    additions: { buçuk: 0.5 },
    // Distributive suffixes: "3'er dakika" is 3 minutes each.
    fillers: ['er', 'ar', 'şer', 'şar', 'tam'],
  },
}

/** Words between the parts of one duration: "1 hour and 15 minutes". */
export const DURATION_CONJUNCTIONS = ['and', '&', 'und', 've']

/** Phrases that have the form of a duration and another meaning: "in a second bowl". */
export const NON_DURATIONS = ['a second', 'another second', 'a sec', 'half a second']
