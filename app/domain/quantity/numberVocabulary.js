import { splitPhrases } from '../text/splitText'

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

/** Adds the stems that Turkish `cardinals` have before a vowel: "dört" becomes "dörde". */
function addVoicedStems(cardinals) {
  const stems = Object.entries(cardinals).map(([word, value]) => [word.replace(/t$/, 'd'), value])
  return { ...cardinals, ...Object.fromEntries(stems) }
}

/**
 * Numbers in words. A space in a phrase also matches a hyphen or nothing.
 * - additions: follow a number or a unit and add to the number ("1 buçuk saat", "an hour and a half").
 * - nonAmounts: start like a number word, but give no amount of food.
 */
export const NUMBER_VOCABULARIES = {
  en: {
    numberWords: {
      ...buildCardinals(
        'one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen',
        'ten twenty thirty forty fifty sixty seventy eighty ninety',
        (tens, ones) => `${tens} ${ones}`,
      ),
      a: 1,
      an: 1,
      another: 1,
      'a dozen': 12,
      'half a dozen': 6,
      half: 0.5,
      'a half': 0.5,
      'half a': 0.5,
      'half an': 0.5,
      'half of an': 0.5,
      '1/2 an': 0.5,
      '½ an': 0.5,
      'one half': 0.5,
      'half of a': 0.5,
      '1/2 a': 0.5,
      '½ a': 0.5,
      'one third': 1 / 3,
      'a third of a': 1 / 3,
      'two thirds': 2 / 3,
      'two thirds of a': 2 / 3,
      quarter: 0.25,
      'a quarter': 0.25,
      'one quarter': 0.25,
      'a quarter of a': 0.25,
      'quarter of an': 0.25,
      'a quarter of an': 0.25,
      'three quarter': 0.75,
      'three quarters': 0.75,
      'three quarters of a': 0.75,
      'three quarters of an': 0.75,
    },
    additions: { 'and a half': 0.5, 'and half': 0.5, 'and one half': 0.5, 'or two': 1 },
    nonAmounts: splitPhrases(`
      a few, a little, a bit, a couple, a lot, a touch, a small amount, a good amount, a mix, a selection,
      a variety, half and half, half & half, five spice, seven spice, four cheese, three cheese, another`),
  },
  de: {
    numberWords: {
      ...buildCardinals(
        'ein zwei drei vier fünf sechs sieben acht neun zehn elf zwölf dreizehn vierzehn fünfzehn sechzehn siebzehn achtzehn neunzehn',
        'zehn zwanzig dreißig vierzig fünfzig sechzig siebzig achtzig neunzig',
        (tens, ones) => `${ones}und${tens}`,
      ),
      eine: 1,
      einer: 1,
      einen: 1,
      einem: 1,
      eines: 1,
      'ein Dutzend': 12,
      halbe: 0.5,
      halber: 0.5,
      halbes: 0.5,
      halben: 0.5,
      'eine halbe': 0.5,
      'einer halben': 0.5,
      'ein halber': 0.5,
      'ein halbes': 0.5,
      'einen halben': 0.5,
      'einem halben': 0.5,
      viertel: 0.25,
      'ein viertel': 0.25,
      'einen viertel': 0.25,
      'einem viertel': 0.25,
      'eine viertel': 0.25,
      'drei viertel': 0.75,
      'eine drei viertel': 0.75,
      anderthalb: 1.5,
    },
    additions: { einhalb: 0.5, 'und eine halbe': 0.5 },
    nonAmounts: splitPhrases('ein paar, ein wenig, ein bisschen, ein klein wenig'),
  },
  tr: {
    numberWords: {
      ...addVoicedStems(
        buildCardinals(
          'bir iki üç dört beş altı yedi sekiz dokuz',
          'on yirmi otuz kırk elli altmış yetmiş seksen doksan',
          (tens, ones) => `${tens} ${ones}`,
        ),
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
    nonAmounts: splitPhrases('bir miktar, bir kaç, bir az'),
  },
}
