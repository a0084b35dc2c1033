import { splitPhrases } from '../text/splitText'
import { AMOUNT_VOCABULARIES } from './amountVocabulary'

function mapPhrases(phraseListsByValue) {
  return Object.fromEntries(
    Object.entries(phraseListsByValue).flatMap(([value, phrases]) =>
      splitPhrases(phrases).map(phrase => [phrase, value]),
    ),
  )
}

/**
 * The words of lengths and baking pans.
 * - nonUnits: start like a unit. maxImpliedInches: a pan without a unit is in inches up to this side.
 * - panModifiers: stand between a size and its pan. sizeIntroductions: stand between a pan and its size.
 * - squareWords, oblongWords: tell the shape of a pan of which one side is given.
 * - neutralPanWords: what replaces the name of a shape when the cook's pan has another one.
 */
export const SIZE_VOCABULARIES = {
  en: {
    unitsBySpelling: mapPhrases({
      mm: 'mm, millimeter, millimeters, millimetre, millimetres',
      cm: 'cm, centimeter, centimeters, centimetre, centimetres',
      in: 'in, inch, inches, ", ”, ″',
    }),
    nonUnits: splitPhrases(`
      in the, in a, in an, in each, in every, in one, in your, in this, in that, in all, in total, in half, in turn,
      in batches, in at, in to, in with, in and, in another`),
    maxImpliedInches: 18,
    buildNounSource: AMOUNT_VOCABULARIES.en.buildNounSource,
    pans: splitPhrases('pan, tin, dish, springform, mold, mould, casserole, tray, pie plate, ring'),
    panModifiers: splitPhrases(`
      round, square, rectangular, deep, shallow, greased, buttered, oiled, lined, ungreased, prepared, nonstick, glass,
      metal, ceramic, ovenproof, fluted, loose bottomed, loose based, baking, roasting, cake, tart, pie, flan, quiche,
      loaf, bundt, tube, sandwich, brownie, gratin, sheet, diameter, jelly roll`),
    sizeIntroductions: splitPhrases('of, about, approx., measuring'),
    squareWords: ['square'],
    oblongWords: splitPhrases('loaf, rectangular, oval, terrine'),
    neutralPanWords: mapPhrases({
      '': 'round, square, rectangular, loaf',
      pan: 'springform, springform pan, springform tin',
    }),
  },
  de: {
    unitsBySpelling: mapPhrases({
      mm: 'mm, Millimeter, Millimetern',
      cm: 'cm, Zentimeter, Zentimetern',
      in: 'Zoll, inch',
    }),
    nonUnits: [],
    maxImpliedInches: 0,
    buildNounSource: AMOUNT_VOCABULARIES.de.buildNounSource,
    pans: splitPhrases('Form, Springformen, Backformen, Kuchenformen, Blech, Tortenring, Backrahmen'),
    panModifiers: splitPhrases('groß, rund, eckig, quadratisch, rechteckig, gefettet, gebuttert, flach, tief, Ø'),
    sizeIntroductions: splitPhrases('mit, von, à, ca., etwa, Ø, ⌀, Durchmesser, einem, Hebeboden'),
    squareWords: ['quadratisch'],
    oblongWords: splitPhrases('Kasten, rechteckig, oval, Terrine'),
    neutralPanWords: mapPhrases({
      '': 'runde, runden, eckige, eckigen, quadratische, quadratischen, rechteckige, rechteckigen',
      Form: 'Springform, Kastenform',
    }),
  },
  tr: {
    unitsBySpelling: mapPhrases({ mm: 'mm, milimetre, milim', cm: 'cm, santim, santimetre', in: 'inç' }),
    nonUnits: [],
    maxImpliedInches: 0,
    buildNounSource: AMOUNT_VOCABULARIES.tr.buildNounSource,
    pans: splitPhrases('kalıp, kalıb, tepsi, borcam, kabı, kaba, kapta, çember'),
    panModifiers: splitPhrases(`
      çapında, çaplı, ölçüsünde, boyutunda, yuvarlak, kare, dikdörtgen, kelepçeli, baton, kek, tart, turta, pasta, fırın,
      cam, metal, seramik, derin, sığ, geniş, yağlı, yağlanmış, kağıt, kağıtlı, serili, bir, iki`),
    sizeIntroductions: ['yaklaşık'],
    squareWords: ['kare'],
    oblongWords: splitPhrases('baton, dikdörtgen, oval'),
    neutralPanWords: mapPhrases({ '': 'yuvarlak, kare, dikdörtgen, kelepçeli, baton' }),
  },
}
