import { splitPhrases } from '../text/splitText'

/** Splits a list of nouns that are written as "singular/plural/further forms". */
function splitNouns(text) {
  return splitPhrases(text).map(noun => noun.split('/'))
}

/**
 * The words around an amount that tell whether it follows the ratio.
 * - containers: an amount next to one is its size ("a 2 quart dish"); containerModifiers can stand in between.
 * - buildNounSource: wraps containers or portions in the compounds and endings of the language, in folded text.
 * - sizePrefixes: a whole amount after one is a size ("I use a 7 quart").
 * - portions: an amount next to one is the size of each ("30 g balls").
 * - placements: a spoonful in the same clause fills one piece ("put 1 tbsp in the center").
 * - fillingVerbs, wrappingVerbs: so does a spoonful in a sentence with one of each ("put 1 tbsp on a leaf and roll up").
 * - nonCounts: number words that count nothing without a unit ("an egg wash", "half the eggs").
 * - nonCountSuffixes: after the noun, they turn a number word into "both" ("iki biberi de").
 * - shapes, parts, servings: what a step divides a dish into. Any count of shapes scales, a large count of parts, and a
 *   count of servings that equals the yield. After shapingVerbs any noun is a part. A count of nonPieces never scales.
 * - cuttingVerbs: with a listed ingredient as the object, the count is per piece of that ingredient.
 * - mixtures: a small amount of one is a portion, unless partVerbs take it aside.
 * - eggs: are counted ingredients, however the list names them.
 * - partitives: after a count, they refer to the noun before it ("yumurtaların 2 tanesini").
 * - distributiveNumbers: number words that are per piece in themselves ("birer" is "one each").
 * - distributives: an amount in the same clause is per piece, unless a distributiveException follows ("each side").
 * - repetitions: an amount before one is used many times ("1 tbsp at a time").
 * - identifierPrefixes: a number after one counts nothing ("step 2"). resultPrefixes: start a result ("into 8 slices").
 * - dativePrefixes: put the counted noun into the dative.
 * - sourcePrefixes: in a note, a count after one is an equivalent amount ("from 2 lemons").
 * - fillers: can stand between a count and its noun.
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
    fillingVerbs: splitPhrases('put, place, spoon, mound'),
    wrappingVerbs: splitPhrases(
      'roll up, roll it, fold over, fold in half, fold in the sides, seal the edges, pinch the',
    ),
    nonCounts: splitPhrases(`
      a, an, half, a half, one half, quarter, a quarter, one quarter, three quarters, one third, two thirds`),
    nonCountSuffixes: [],
    shapes: splitNouns(`
      ball/balls, patty/patties, loaf/loaves, bun/buns, roll/rolls, meatball/meatballs, burger/burgers, mound/mounds,
      dumpling/dumplings, cookie/cookies, pancake/pancakes, fritter/fritters, skewer/skewers`),
    parts: splitNouns(`
      piece/pieces, portion/portions, part/parts, slice/slices, strip/strips, cube/cubes, sheet/sheets, block/blocks,
      square/squares, rectangle/rectangles, triangle/triangles, wedge/wedges, round/rounds, circle/circles, disc/discs,
      disk/disks, bar/bars, ramekin/ramekins, mold/molds, mould/moulds, hollow/hollows, well/wells, liner/liners,
      case/cases, muffin cup/muffin cups, slab/slabs, log/logs, length/lengths, heap/heaps, dollop/dollops,
      stack/stacks, parcel/parcels`),
    servings: splitNouns(
      'bowl/bowls, plate/plates, dish/dishes, jar/jars, glass/glasses, cup/cups, tumbler/tumblers, servings',
    ),
    nonPieces: splitPhrases(`
      layers, strands, ropes, times, turns, folds, batches, additions, rows, sides, corners, halves, count, percent, day,
      days, weeks, months, years, degrees, ends, scoop, pans, cookie sheets, baking sheets`),
    shapingVerbs: splitPhrases(
      'divide, shape, form, pipe, portion, stamp, cut out, you should have, you should get, makes, yields, serves',
    ),
    cuttingVerbs: splitPhrases('cut, slice, chop'),
    mixtures: splitPhrases('batter, dough, pastry, filling, mixture, stuffing'),
    partVerbs: splitPhrases('reserv, keep, aside, remove, save, stir, mix in, whisk, fold, add'),
    eggs: splitNouns('egg/eggs, yolk/yolks, white/whites'),
    partitives: [],
    distributiveNumbers: [],
    distributives: splitPhrases('each, every, apiece, per'),
    repetitions: splitPhrases('at a time, per, on each, onto each, in each'),
    distributiveExceptions: splitPhrases('side, addition, other, few, now, so, part, surface, bit, inch, corner'),
    conjunctions: ['and'],
    clauseWords: splitPhrases('then, until, after, so, one, a little, a ladle, a ladleful, a spoonful, a handful'),
    identifierPrefixes: splitPhrases('step, speed, mark, note, setting'),
    resultPrefixes: splitPhrases('into, cut in, sliced in, broken in'),
    dativePrefixes: [],
    sourcePrefixes: splitPhrases('from, juice of, zest of'),
    fillers: splitPhrases('remaining, other'),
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
    fillingVerbs: splitPhrases('geben, setzen, daraufgeben, daraufsetzen'),
    wrappingVerbs: splitPhrases('zusammenklappen, zuklappen, aufrollen, einrollen, einwickeln'),
    nonCounts: splitPhrases('ein, eine, einen, einem, einer, eines, halbe, halben, viertel, ein viertel, drei viertel'),
    nonCountSuffixes: [],
    shapes: splitNouns(`
      Kugel/Kugeln, Bällchen, Laib/Laibe/Laiben, Brötchen, Frikadelle/Frikadellen, Bratling/Bratlinge/Bratlingen, Fladen,
      Kloß/Klöße/Klößen, Knödel/Knödel/Knödeln, Taler/Taler/Talern, Häufchen, Teigling/Teiglinge/Teiglingen, Pfannkuchen,
      Puffer, Spieß/Spieße/Spießen`),
    parts: splitNouns(`
      Stück/Stücke/Stücken, Portion/Portionen, Teil/Teile/Teilen, Scheibe/Scheiben, Streifen, Würfel, Rolle/Rollen,
      Stange/Stangen, Quadrat/Quadrate, Rechteck/Rechtecke, Dreieck/Dreiecke, Kreis/Kreise, Riegel, Förmchen, Mulde/Mulden`),
    servings: splitNouns(
      'Schale/Schalen, Schälchen, Schüssel/Schüsseln, Teller/Teller/Tellern, Glas/Gläser/Gläsern, Tasse/Tassen',
    ),
    nonPieces: splitPhrases(`
      Böden, Lagen, Schichten, Stränge, Strängen, Mal, Touren, Reihen, Seiten, Ecken, Hälften, Prozent, Tag, Tage, Wochen,
      Monate, Jahre, zugeben, unterheben, unterrühren, einrühren`),
    shapingVerbs: splitPhrases('teilen, aufteilen, formen, spritzen, portionieren, ausstechen, abstechen, ergibt'),
    cuttingVerbs: splitPhrases('schneiden, zerteilen'),
    mixtures: splitPhrases('Teig, Teigs, Teiges, Masse, Füllung, Mischung'),
    partVerbs: splitPhrases('beiseite, zurück, abnehmen, aufheben, verrühren, einrühren, unter'),
    eggs: splitNouns('Ei/Eier/Eiern, Eigelb/Eigelb/Eigelbe/Eigelben, Eiweiß/Eiweiß/Eiweiße, Dotter, Eidotter, Eiklar'),
    partitives: [],
    distributiveNumbers: [],
    distributives: splitPhrases('je, jeweils, jede, jeden, jedes, jedem, jeder, pro, à'),
    repetitions: splitPhrases('nach dem anderen, auf einmal, pro, auf jedes, auf jeden'),
    distributiveExceptions: splitPhrases('Seite, nach, Stelle, Zugabe'),
    conjunctions: ['und'],
    clauseWords: splitPhrases('dann, bis, sowie'),
    identifierPrefixes: splitPhrases('Schritt, Stufe, Schiene'),
    resultPrefixes: splitPhrases('in, zu'),
    dativePrefixes: splitPhrases('mit, aus, von, zu'),
    sourcePrefixes: splitPhrases('von, entspricht'),
    fillers: splitPhrases('der, weitere, übrigen, restlichen, ganze, verquirlte, verquirlten'),
  },
  tr: {
    containers: splitPhrases('tencere, kalıp, kalıb, kavanoz, şişe, paket, kutu, konserve, hacimli, kapasiteli'),
    buildNounSource: nouns => `${nouns}[a-z]*`,
    containerModifiers: splitPhrases('cam, kek, derin, bir'),
    sizePrefixes: [],
    portions: splitPhrases('ağırlığında, büyüklüğünde, bezeler, parçalar'),
    placements: splitPhrases('ortasına, ortalarına'),
    fillingVerbs: splitPhrases('koy, yerleştir'),
    wrappingVerbs: splitPhrases(
      'sarın, sarıp, saralım, katlayın, katlayıp, katlayalım, koyup kapatın, koyup kapatalım',
    ),
    nonCounts: ['bir'],
    nonCountSuffixes: ['de', 'da'],
    shapes: splitNouns('beze, top, köfte, şiş, somun'),
    parts: splitNouns('parça, porsiyon, dilim, şerit/şerit/şerid, kare, üçgen, daire, küp, çukur, öbek'),
    servings: splitNouns('kase, tabak/tabak/tabağ, bardak/bardak/bardağ, kup, fincan, kalıp/kalıp/kalıb'),
    nonPieces: splitPhrases(
      'kat, kata, kez, kere, defa, sefer, seferde, parti, partide, sıra, gün, günlük, aylık, kaşıkla',
    ),
    shapingVerbs: splitPhrases('böl, şekillendir, şekil ver, elde, çıkıyor, çıktı, çıkacak'),
    cuttingVerbs: splitPhrases('kes, doğra, böl'),
    mixtures: splitPhrases('hamur, harç, harc, karışım'),
    partVerbs: splitPhrases('ayır, sakla, karıştır, ekle'),
    eggs: splitNouns('yumurta'),
    partitives: splitPhrases('tanesi, adedi'),
    distributiveNumbers: splitPhrases('birer, ikişer, üçer, dörder, beşer, onar, yarımşar'),
    distributives: splitPhrases('her, tanesi, adedi, başı, başına'),
    repetitions: [],
    distributiveExceptions: splitPhrases('iki, şeyi, yerine, yanına, tarafına'),
    conjunctions: ['ve'],
    clauseWords: splitPhrases('sonra, ardından'),
    identifierPrefixes: splitPhrases('adım, kademe'),
    resultPrefixes: [],
    dativePrefixes: [],
    sourcePrefixes: [],
    fillers: splitPhrases('bütün, tam'),
  },
}
