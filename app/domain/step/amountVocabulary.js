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
 * - placements: a spoonful in the same clause fills one piece ("put 1 tbsp in the center") or tests a jam.
 * - fillingVerbs, wrappingVerbs: so does a spoonful in a sentence with one of each ("put 1 tbsp on a leaf and roll up").
 * - nonCounts: number words that count nothing without a unit ("an egg wash", "half the eggs").
 * - homonyms: number words that are also ordinary words ("altı" is "its underside"). Their noun must follow at once.
 * - shareWords: a fraction before one is a share of a food, whatever its amount ("1/3 of the eggs").
 * - instrumentWords: spoons before one are a utensil. nutritionWords: amounts after one are nutrition values.
 * - totalWords: an amount beside one is that of all packages together ("2 cans, 800 g in all").
 * - shapes, parts: what a step divides a dish into. Any count of shapes scales, and a count of parts that is large or
 *   equals the yield. After shapingVerbs any noun is a part. A count of nonPieces never scales.
 * - cuttingVerbs: with a listed ingredient as the object, or after preparationVerbs, the count is per piece of it.
 * - mixtures: a small amount of one is a portion, unless partVerbs take it aside.
 * - destinations, cookingSurfaces, portioningVerbs: so is a small amount that names no food and goes to be cooked
 *   ("ladle ½ cup into the pan"), unless it follows one of the liquids.
 * - remainders: a count after one leaves out the piece that was shown first ("the remaining 11"). A small count of a
 *   listed food also needs one of the repeatWords. After takingVerbs, a count of 1 is that first piece.
 * - eggs: are counted ingredients, however the list names them.
 * - partitives: after a count, they refer to the noun before it ("yumurtaların 2 tanesini").
 * - distributiveNumbers: number words that are per piece in themselves ("birer" is "one each").
 * - distributives: an amount in the same clause is per piece, unless a distributiveException follows ("each side").
 * - repetitions: an amount before one is used many times ("1 tbsp at a time").
 * - identifierPrefixes: a number after one counts nothing ("step 2"). resultPrefixes: start a result ("into 8 slices").
 * - sourcePrefixes: in a note, a count after one is an equivalent amount ("from 2 lemons").
 * - fillers: can stand between a count and its noun.
 */
export const AMOUNT_VOCABULARIES = {
  en: {
    containers: splitPhrases(`
      pan, saucepan, skillet, pot, stockpot, dish, casserole, bowl, basin, tin, mold, mould, ramekin, oven, cooker, jug,
      pitcher, can, jar, bottle, carton, package, pkg, pack, packet, bag, box, container, scoop, ladle, measure, capacity`),
    buildNounSource: nouns => `${nouns}(?:e?s)?(?! (?:juices|drippings))`,
    containerModifiers: splitPhrases(`
      baking, roasting, mixing, measuring, muffin, loaf, cake, pie, bundt, pudding, gratin, soufflé, dutch, slow, pressure,
      mason, glass, heavy, ovenproof, heatproof, shallow, deep, round, square`),
    sizePrefixes: splitPhrases('a, an, my, among, between'),
    portions: splitPhrases(`
      ball, portion, piece, patty, patties, mound, lump, scoops, dollop, bun, roll, loaves, serving, size, sized, bird, goose`),
    placements: splitPhrases(`
      in the center, in the centre, in the middle, into the center, into the centre, into the middle, onto the center,
      onto the centre, in center, down the center, down the middle, drop by, on a cold, onto a cold, on a chilled, onto a chilled`),
    fillingVerbs: splitPhrases('put, place, spoon, mound'),
    wrappingVerbs: splitPhrases(
      'roll up, roll it, fold over, fold in half, fold in the sides, seal the edges, pinch the',
    ),
    nonCounts: splitPhrases(`
      a, an, half, a half, one half, quarter, a quarter, one quarter, three quarters, one third, two thirds`),
    homonyms: [],
    shareWords: splitPhrases('of the, of your, of it, of them, the, for'),
    instrumentWords: [],
    nutritionWords: splitPhrases('calories, kcal, nutrition'),
    totalWords: splitPhrases('total, in all, altogether'),
    shapes: splitNouns(`
      ball/balls, patty/patties, loaf/loaves, bun/buns, roll/rolls, meatball/meatballs, burger/burgers, mound/mounds,
      dumpling/dumplings, cookie/cookies, pancake/pancakes, fritter/fritters, skewer/skewers`),
    parts: splitNouns(`
      piece/pieces, portion/portions, part/parts, slice/slices, strip/strips, cube/cubes, sheet/sheets, block/blocks,
      square/squares, rectangle/rectangles, triangle/triangles, wedge/wedges, round/rounds, circle/circles, disc/discs,
      disk/disks, bar/bars, ramekin/ramekins, mold/molds, mould/moulds, hollow/hollows, well/wells, liner/liners,
      case/cases, muffin cup/muffin cups, slab/slabs, log/logs, length/lengths, heap/heaps, dollop/dollops,
      stack/stacks, parcel/parcels,
      bowl/bowls, plate/plates, dish/dishes, jar/jars, glass/glasses, cup/cups, tumbler/tumblers, servings`),
    nonPieces: splitPhrases(`
      layers, strands, ropes, times, turns, folds, batches, additions, rows, sides, corners, halves, count, percent, day,
      days, weeks, months, years, degrees, ends, scoop, pans, cookie sheets, baking sheets`),
    shapingVerbs: splitPhrases(
      'divide, shape, form, pipe, portion, stamp, cut out, you should have, you should get, makes, yields, serves',
    ),
    cuttingVerbs: splitPhrases('cut, slice, chop'),
    mixtures: splitPhrases('batter, dough, pastry, filling, mixture, stuffing'),
    partVerbs: splitPhrases('reserv, keep, aside, remove, save, stir, mix in, whisk, fold, add'),
    destinations: splitPhrases('into, onto, on, in, of it'),
    cookingSurfaces: splitPhrases('pan, skillet, griddle, iron, maker, sheet, tray, oil'),
    portioningVerbs: splitPhrases('ladle, scoop, drop'),
    liquids: splitPhrases('water, stock, broth, sauce, liquid'),
    remainders: splitPhrases('remaining, other'),
    repeatWords: splitPhrases('repeat, the same, likewise, continue'),
    takingVerbs: splitPhrases('take, lay, place, put, work'),
    preparationVerbs: splitPhrases('peel, wash, scrub, core, halve'),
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
    placements: splitPhrases('in die Mitte, auf die Mitte, mittig, kalten Teller'),
    fillingVerbs: splitPhrases('geben, setzen, daraufgeben, daraufsetzen'),
    wrappingVerbs: splitPhrases('zusammenklappen, zuklappen, aufrollen, einrollen, einwickeln'),
    nonCounts: splitPhrases('ein, eine, einen, einem, einer, eines, halbe, halben, viertel, ein viertel, drei viertel'),
    homonyms: [],
    shareWords: splitPhrases('der, des, davon, für'),
    instrumentWords: [],
    nutritionWords: splitPhrases('Kalorien, kcal, Nährwerte'),
    totalWords: splitPhrases('insgesamt, gesamt, zusammen'),
    shapes: splitNouns(`
      Kugel/Kugeln, Bällchen, Laib/Laibe, Brötchen, Frikadelle/Frikadellen, Bratling/Bratlinge, Fladen,
      Kloß/Klöße, Knödel, Taler, Häufchen, Teigling/Teiglinge, Pfannkuchen,
      Puffer, Spieß/Spieße, Nocke/Nocken, Röllchen, Küchlein, Crêpe/Crêpes, Omelett/Omeletts, Patty/Patties,
      Tamale/Tamales, Waffel/Waffeln`),
    parts: splitNouns(`
      Stück/Stücke, Portion/Portionen, Teil/Teile, Scheibe/Scheiben, Streifen, Würfel, Rolle/Rollen,
      Stange/Stangen, Quadrat/Quadrate, Rechteck/Rechtecke, Dreieck/Dreiecke, Kreis/Kreise, Riegel, Förmchen, Mulde/Mulden,
      Strang/Stränge, Platte/Platten, Block/Blöcke, Blatt/Blätter, Spalte/Spalten, Stern/Sterne, Oval/Ovale, Stapel,
      Klecks/Kleckse, Tupfen, Rosette/Rosetten, Berg/Berge,
      Bogen/Bögen, Tuff/Tuffs, Päckchen,
      Schale/Schalen, Schälchen, Schüssel/Schüsseln, Teller, Glas/Gläser, Tasse/Tassen, Form/Formen`),
    nonPieces: splitPhrases(`
      Böden, Lagen, Schichten teilen, Stränge, Strängen, Mal, Touren, Reihen, Seiten, Ecken, Hälften, Prozent, Tag, Tage,
      Wochen, Monate, Jahre, zugeben, unterheben, unterrühren, einrühren, Löffeln`),
    shapingVerbs: splitPhrases('teilen, aufteilen, formen, spritzen, portionieren, ausstechen, abstechen, ergibt'),
    cuttingVerbs: splitPhrases('schneiden, zerteilen'),
    mixtures: splitPhrases('Teig, Teigs, Teiges, Masse, Füllung, Mischung'),
    partVerbs: splitPhrases('beiseite, zurück, abnehmen, aufheben, verrühren, einrühren, unter'),
    destinations: splitPhrases('in, ins, auf, aufs, davon'),
    cookingSurfaces: splitPhrases('Pfanne, Eisen, Blech, Fett'),
    portioningVerbs: ['schöpfen'],
    liquids: splitPhrases('Wasser, Brühe, Fond, Sauce, Soße, Sud'),
    remainders: splitPhrases('restlichen, übrigen, anderen, restliche, übrige'),
    repeatWords: splitPhrases('wiederhol, ebenso, genauso, verfahren, gleiche Weise'),
    takingVerbs: splitPhrases('nehmen, legen, ausbreiten'),
    preparationVerbs: splitPhrases('schälen, waschen, putzen, entkernen, halbieren'),
    eggs: splitNouns('Ei/Eier/Eiern, Eigelb/Eigelb/Eigelbe/Eigelben, Eiweiß/Eiweiß/Eiweiße, Dotter, Eidotter, Eiklar'),
    partitives: [],
    distributiveNumbers: [],
    distributives: splitPhrases('je, jeweils, jede, jeden, jedes, jedem, jeder, pro, à'),
    repetitions: splitPhrases('nach dem anderen, auf einmal, gleichzeitig, zugleich, pro, auf jedes, auf jeden'),
    distributiveExceptions: splitPhrases('Seite, nach, Stelle, Zugabe'),
    conjunctions: ['und'],
    clauseWords: splitPhrases('dann, bis, sowie'),
    identifierPrefixes: splitPhrases('Schritt, Stufe, Schiene'),
    resultPrefixes: splitPhrases('in, zu'),
    sourcePrefixes: splitPhrases('von, entspricht'),
    fillers: splitPhrases('der, weitere, übrigen, restlichen, ganze, verquirlte, verquirlten'),
  },
  tr: {
    containers: splitPhrases('tencere, kalıp, kalıb, kavanoz, şişe, paket, kutu, konserve, hacimli, kapasiteli'),
    buildNounSource: nouns => `${nouns}[a-z]*`,
    containerModifiers: splitPhrases('cam, kek, derin, bir'),
    sizePrefixes: [],
    portions: splitPhrases('ağırlığında, büyüklüğünde, bezeler, parçalar'),
    placements: splitPhrases('ortasına, ortalarına, soğuk tabağa, soğuk bir tabağa'),
    fillingVerbs: splitPhrases('koy, yerleştir'),
    wrappingVerbs: splitPhrases(
      'sarın, sarıp, saralım, katlayın, katlayıp, katlayalım, koyup kapatın, koyup kapatalım',
    ),
    nonCounts: ['bir'],
    homonyms: splitPhrases('altı, yüz'),
    shareWords: [],
    instrumentWords: ['yardımıyla'],
    nutritionWords: splitPhrases('kalori, kcal, besin değerleri'),
    totalWords: splitPhrases('toplam, toplamda'),
    shapes: splitNouns('beze, top, köfte, şiş, somun, kurabiye, poğaça'),
    parts: splitNouns(`
      parça, porsiyon, dilim, şerit/şerit/şerid, kare, üçgen, daire, küp, çukur, öbek,
      kase, tabak/tabak/tabağ, bardak/bardak/bardağ, kup, fincan, kavanoz, kalıp/kalıp/kalıb`),
    nonPieces: splitPhrases(`
      kat, kata, kez, kere, defa, sefer, seferde, parti, partide, sıra, gün, günlük, ay, aylık, kaşıkla, yüzü, yüzünü,
      tarafı, tarafını, ucunu`),
    shapingVerbs: splitPhrases('böl, şekillendir, şekil ver, elde, çıkıyor, çıktı, çıkacak'),
    cuttingVerbs: splitPhrases('kes, doğra, böl'),
    mixtures: splitPhrases('hamur, milföy, harç, harc, karışım'),
    partVerbs: splitPhrases('ayır, sakla, karıştır, ekle'),
    destinations: splitPhrases('dökün, döküp, dökelim, alıp, alın, koyun, tavaya'),
    cookingSurfaces: splitPhrases('tava, tepsi, makine'),
    portioningVerbs: ['kepçeyle'],
    liquids: splitPhrases('suyu, sos'),
    remainders: splitPhrases('kalan, diğer'),
    repeatWords: splitPhrases('aynı, tekrarla'),
    takingVerbs: splitPhrases('serin, serip, serelim, yayın, alın, alıp'),
    preparationVerbs: splitPhrases('soyu, soyd, soyal, yıka, ayıkla, haşla'),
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
    sourcePrefixes: [],
    fillers: splitPhrases('bütün, tam, eşit'),
  },
}
