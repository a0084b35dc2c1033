import { splitWords } from '../food/foodVocabulary'

/**
 * Folded words and endings of each language.
 * - conjunctions: separate the foods of a query, as a comma does.
 * - negations: exclude the list of foods that follows, up to the `affirmation`: "without nuts or eggs, with apples".
 * - negationSuffixes: exclude the food that they follow, attached or not: "eggless", "gluten free".
 * - stopWords: say nothing about the dish.
 * - limitWords: say nothing more beside a duration, which is an upper limit: "ready in under 30 minutes".
 * - timeUnitPattern: matches a query that may have a duration without digits: "half an hour".
 * - endings: inflections that a base of at least `minBaseLength` letters can take.
 * - endingsAfterVowel: those of `endings` that follow only a vowel, so "turşu" is no form of "tür".
 * - alternations: final letters that change before an ending: "cherry" and "cherries", "börek" and "böreği".
 * - productPattern: matches a food that is made from another one and cannot replace it: "chicken stock".
 * - opaqueWords: contain another word without being a kind of it: "Knoblauch" is not "Lauch".
 */
export const SEARCH_VOCABULARY = {
  en: {
    hasUmlautDigraphs: true,
    conjunctions: splitWords('and with or n plus'),
    negations: splitWords('without no'),
    affirmation: 'with',
    negationSuffixes: splitWords('free less'),
    stopWords: splitWords(`
      a an the of in on for to my how make recipe recipes dish dishes food cuisine ideas homemade easy simple classic
      best what can i cook have meal meals`),
    limitWords: splitWords('under within less than up at most max maximum only just ready'),
    timeUnitPattern: /minute|hour/i,
    endings: splitWords('s es'),
    minBaseLength: 3,
    alternations: { y: 'i', i: 'y' },
    productPattern: /(?:stock|broth|cubes?|sauce|vinegar|oil|flour|starch|powder|syrup|wine|noodles|vermicelli)$/,
    opaqueWords: splitWords('pineapple licorice graham bechamel'),
  },
  tr: {
    conjunctions: splitWords('ve ile veya'),
    negations: [],
    negationSuffixes: splitWords('siz suz olmadan icermeyen'),
    stopWords: splitWords(`
      icin tarif tarifi tarifler tarifleri yemek yemegi yemekler yemekleri mutfagi usulu nasil yapilir ev yapimi kolay
      klasik cesitleri ne pisirsem yapabilirim`),
    limitWords: splitWords('altinda alti icinde en fazla az kisa sadece hazir'),
    timeUnitPattern: /dak|saat/i,
    endings: splitWords('i u si su li lu lar ler lari leri da de'),
    endingsAfterVowel: ['si', 'su'],
    minBaseLength: 2,
    alternations: { p: 'b', b: 'p', t: 'd', d: 't', k: 'g', g: 'k' },
    productPattern: /(?:(?:tavuk|et|balik|sebze) suyu|bulyon|sosu|sirkesi|yagi|unu|nisastasi|tozu|eristesi|likoru)$/,
    opaqueWords: [],
  },
  de: {
    hasUmlautDigraphs: true,
    conjunctions: splitWords('und mit oder'),
    negations: ['ohne'],
    affirmation: 'mit',
    negationSuffixes: splitWords('frei freie freier freies los lose loser loses'),
    stopWords: splitWords(`
      der die das dem den in im am an auf aus von vom nach art fur zum zur rezept rezepte gericht gerichte essen kuche
      einfach einfache einfacher klassisch klassische klassischer selbstgemacht selber machen was kann ich kochen`),
    limitWords: splitWords('unter innerhalb weniger als bis zu hochstens max maximal nur fertig'),
    timeUnitPattern: /minute|stunde/i,
    endings: splitWords('e n en er es s'),
    minBaseLength: 4,
    alternations: {},
    productPattern: /(?:bruhe|fond|sauce|sosse|essig|ol|mehl|starke|pulver|sirup|likor|papier|(?:reis|eier).*nudeln)$/,
    opaqueWords: splitWords(`
      knoblauch schnittlauch barlauch reis speise fleisch weiss heiss schwein granatapfel muskatnuss leberkase huhnerei
      buttermilch zitronengras weintraube eisberg pfannkuchen`),
  },
}
