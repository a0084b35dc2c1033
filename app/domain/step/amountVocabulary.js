import { splitPhrases } from '../text/splitText'

/**
 * The words around an amount that tell whether it follows the ratio.
 * - containers: an amount next to one is its size ("a 2 quart dish"); containerModifiers can stand in between.
 * - buildNounSource: wraps containers or portions in the compounds and endings of the language, in folded text.
 * - sizePrefixes: a whole amount after one is a size ("I use a 7 quart").
 * - portions: an amount next to one is the size of each ("30 g balls").
 * - placements: a spoonful in the same clause fills one piece ("put 1 tbsp in the center").
 * - nonCounts: number words that count nothing without a unit ("an egg wash", "half the eggs").
 * - nonCountSuffixes: after the noun, they turn a number word into "both" ("iki biberi de").
 * - shapes: the unit labels that also name what a step produces.
 * - distributiveNumbers: number words that are per piece in themselves ("birer" is "one each").
 * - distributives: an amount in the same clause is per piece, unless a distributiveException follows ("each side").
 * - countPrefixes: a count after one is no ingredient amount ("into 8 slices").
 * - sourcePrefixes: in a note, a count after one is an equivalent amount ("from 2 lemons").
 * - fillers: can stand between a count and its noun. nounSuffixes: endings of a noun that stemWord keeps.
 */
export const AMOUNT_VOCABULARIES = {
  en: {
    containers: splitPhrases(`
      pan, saucepan, skillet, pot, stockpot, dish, casserole, bowl, basin, tin, mold, mould, ramekin, oven, cooker, jug,
      pitcher, can, jar, bottle, carton, package, packet, bag, box, container, scoop, ladle, measure, capacity`),
    buildNounSource: nouns => `${nouns}(?:e?s)?(?! (?:juices|drippings))`,
    containerModifiers: splitPhrases(`
      baking, roasting, mixing, measuring, muffin, loaf, cake, pie, bundt, pudding, gratin, soufflé, dutch, slow, pressure,
      mason, glass, heavy, ovenproof, heatproof, shallow, deep, round, square`),
    sizePrefixes: splitPhrases('a, an, my, among, between'),
    portions: splitPhrases(`
      ball, portion, piece, patty, patties, mound, lump, scoops, dollop, bun, roll, loaves, serving, size, sized, bird, goose`),
    placements: splitPhrases(`
      in the center, in the centre, in the middle, into the center, into the centre, into the middle, onto the center,
      onto the centre, in center, down the center, down the middle, drop by`),
    nonCounts: splitPhrases(`
      a, an, half, a half, one half, quarter, a quarter, one quarter, three quarters, one third, two thirds`),
    nonCountSuffixes: [],
    shapes: splitPhrases('slice, strip, cube, sheet, block'),
    distributiveNumbers: [],
    distributives: splitPhrases('each, every, apiece, per, at a time'),
    distributiveExceptions: splitPhrases('side, addition, other, few, now, so'),
    conjunctions: ['and'],
    clauseWords: splitPhrases('then, until, after, so, one, a little, a ladle, a ladleful, a spoonful, a handful'),
    countPrefixes: splitPhrases('into, step, speed, mark'),
    sourcePrefixes: splitPhrases('from, from about'),
    fillers: splitPhrases('remaining, other'),
    nounSuffixes: [],
  },
  de: {
    containers: splitPhrases(`
      Form, Formen, Förmchen, Topf, Bräter, Pfanne, Schüssel, Glas, Gläser, Dose, Dosen, Flasche, Flaschen, Becher, Packung,
      Packungen, Inhalt, Volumen, Fassungsvermögen`),
    buildNounSource: nouns => `[a-z]*${nouns}n?`,
    containerModifiers: splitPhrases('große, großen, großes, fassende, fassenden, fassendes'),
    sizePrefixes: splitPhrases('eine, einen, einem'),
    portions: splitPhrases('schwere, Kugeln, Bällchen, Brötchen, Portionen, Stücke, Teiglinge, Gans, Truthahn'),
    placements: splitPhrases('in die Mitte, auf die Mitte, mittig'),
    nonCounts: splitPhrases('ein, eine, einen, einem, einer, eines, halbe, halben, viertel, ein viertel, drei viertel'),
    nonCountSuffixes: [],
    shapes: splitPhrases('Scheibe, Würfel, Kugel, Rolle, Stange'),
    distributiveNumbers: [],
    distributives: splitPhrases('je, jeweils, jede, jeden, jedes, jedem, jeder, pro, à, nach dem anderen'),
    distributiveExceptions: splitPhrases('Seite, nach'),
    conjunctions: ['und'],
    clauseWords: splitPhrases('dann, bis, sowie'),
    countPrefixes: splitPhrases('in, zu, Schritt, Stufe'),
    sourcePrefixes: splitPhrases('von, von ca., von etwa'),
    fillers: splitPhrases('der, weitere, übrigen, restlichen, ganze, verquirlte, verquirlten'),
    nounSuffixes: ['er', 'ern'],
  },
  tr: {
    containers: splitPhrases('tencere, kalıp, kalıb, kavanoz, şişe, paket, kutu, konserve, hacimli, kapasiteli'),
    buildNounSource: nouns => `${nouns}[a-z]*`,
    containerModifiers: splitPhrases('cam, kek, derin, bir'),
    sizePrefixes: [],
    portions: splitPhrases('ağırlığında, büyüklüğünde, bezeler, parçalar'),
    placements: splitPhrases('ortasına, ortalarına'),
    nonCounts: ['bir'],
    nonCountSuffixes: ['de', 'da'],
    shapes: ['dilim', 'parça'],
    distributiveNumbers: splitPhrases('birer, ikişer, üçer, dörder, beşer, onar, yarımşar'),
    distributives: splitPhrases('her, tanesi, adedi, başı, başına'),
    distributiveExceptions: splitPhrases('iki, şeyi'),
    conjunctions: ['ve'],
    clauseWords: splitPhrases('sonra, ardından'),
    countPrefixes: splitPhrases('adım, kademe'),
    sourcePrefixes: [],
    fillers: splitPhrases('bütün, tam'),
    nounSuffixes: splitPhrases('i, u, yi, yu, ni, nu, in, un, nin, nun, la, le, yla, yle'),
  },
}
