const splitPhrases = text => text.trim().split(/,\s+/)

/**
 * The words around an amount that tell whether it follows the ratio.
 * - containers: an amount next to one is its size ("a 2 quart dish"); containerModifiers can stand in between.
 * - containerSource: wraps the containers in the compounds and endings of the language, in folded text.
 * - portions: an amount in front of one is the size of each ("30 g balls").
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
    containerSource: containers => `${containers}(?:e?s)?(?! (?:juices|drippings))`,
    containerModifiers: splitPhrases(`
      baking, roasting, mixing, measuring, muffin, loaf, cake, pie, bundt, pudding, gratin, soufflé, dutch, slow, pressure,
      mason, glass, heavy, ovenproof, heatproof, shallow, deep, round, square`),
    portions: splitPhrases('ball, balls, portion, portions, piece, pieces, patties, mounds, servings, size, sized'),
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
    containerSource: containers => `[a-z]*${containers}n?`,
    containerModifiers: splitPhrases('große, großen, großes, fassende, fassenden, fassendes'),
    portions: splitPhrases('schwere, schweren, Kugeln, Portionen, Stücke'),
    distributives: splitPhrases('je, jeweils, jede, jeden, jedes, jedem, jeder, pro, à'),
    distributiveExceptions: splitPhrases('Seite, nach'),
    conjunctions: ['und'],
    clauseWords: splitPhrases('dann, bis, sowie'),
    countPrefixes: splitPhrases('in, zu, Schritt, Stufe'),
    sourcePrefixes: splitPhrases('von, von ca., von etwa'),
    fillers: splitPhrases('der, weitere, übrigen, restlichen, ganze, verquirlte, verquirlten'),
    nounSuffixes: ['er', 'ern'],
  },
  tr: {
    containers: splitPhrases('tencere, kalıp, kalıb, kavanoz, şişe, paket, kutu, hacimli, kapasiteli'),
    containerSource: containers => `${containers}[a-z]*`,
    containerModifiers: splitPhrases('cam, kek, derin, bir'),
    portions: splitPhrases('ağırlığında, büyüklüğünde, bezeler, bezelere, parçalar, parçalara'),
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
