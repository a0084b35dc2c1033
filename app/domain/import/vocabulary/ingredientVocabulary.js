import { splitPhrases } from '../../text/splitText'

/**
 * The words of an ingredient line, apart from units and number words.
 * - approximations: stand before the number. unitModifiers: stand between the number and the unit.
 * - qualifiers: stand after the unit.
 * - literalLabels: count something without being a measure, and become the unit label as typed ("2 cm Ingwer").
 * - portionCuts: are sold by the weight of one piece ("2 (150 g) salmon fillets").
 * - additionWords, alternativeWords, companionWords: introduce a further amount that is needed too ("plus 2 yolks"),
 *   replaces the first ("or 7 g dried yeast"), or is used with it ("dissolved in 2 tbsp water").
 * - totalWords: a size beside one is that of all packages together.
 * - connectors: join a name to its amount ("2 cups of milk", "juice of 2 limes").
 * - partNames: stand before the amount of the whole without a connector ("Saft einer Zitrone").
 * - identifierWords: the number after one is no amount ("Mehl Type 405").
 * - remarks: start the note when no comma does.
 */
export const INGREDIENT_VOCABULARY = {
  en: {
    approximations: splitPhrases(`
      about, approx., approx, approximately, around, roughly, up to, at least, scant, a scant, heaping, heaped,
      generous, optional, plus, ~, ≈`),
    unitModifiers: splitPhrases(`
      heaping, heaped, level, rounded, scant, generous, good, packed, lightly, loosely, firmly, tightly, large, big,
      medium, small, thin, thick, full, fat, or more, or so`),
    qualifiers: splitPhrases('each, heaped, level, can, tin, jar, pack, packet, bag, tub'),
    literalLabels: splitPhrases('piece, pieces, dozen, inch, inches, cm'),
    formatSizePerPiece: size => `${size} each`,
    portionCuts: splitPhrases(`
      fillet, filet, steak, chop, cutlet, breast, thigh, leg, shank, rack, loin, chickens, hens, lobster, fish, trout`),
    additionWords: ['plus', 'and', '&'],
    alternativeWords: splitPhrases('or, or use, or substitute, substitute, alternatively'),
    companionWords: splitPhrases(`
      with, in, mixed with, beaten with, whisked with, combined with, thinned with, dissolved in, soaked in`),
    totalWords: splitPhrases('total, in all, altogether'),
    connectors: splitPhrases('of, from, a, an'),
    partNames: splitPhrases('juice, zest, rind'),
    identifierWords: splitPhrases('type, tipo, size, no, number, note, notes, page, step, grade, omega, day, part'),
    remarks: splitPhrases(`
      to taste, to serve, to garnish, to decorate, to finish, as needed, as required, if needed, if desired, for,
      plus, optional, divided, such as, at room temperature, cut into, or to taste, or more, about`),
  },
  de: {
    approximations: splitPhrases('ca., ca, circa, etwa, ungefähr, knapp, gut, je, evtl., evtl, ggf., bis zu, optional'),
    unitModifiers: splitPhrases(`
      geh., gehäufte, gehäufter, gehäuften, gestr., gestrichene, gestrichener, gestrichenen, kl., kleine, kleiner,
      kleines, gr., große, großer, großes, dicke, dünne, gute, guter, knappe, knapper, kräftige, leicht`),
    qualifiers: splitPhrases('gehäuft, gestrichen, gestr.'),
    literalLabels: splitPhrases('Dutzend, Hand voll, Schluck, Blätter, cm'),
    formatSizePerPiece: size => `je ${size}`,
    portionCuts: splitPhrases('Filet, Steak, Kotelett, Schnitzel, Brust, Brüste, Keule, Schenkel, Roulade, Forelle'),
    additionWords: ['plus', 'und', 'sowie', '&'],
    alternativeWords: splitPhrases('oder, bzw., alternativ, ersatzweise'),
    companionWords: splitPhrases('mit, in, verrührt mit, verquirlt mit, aufgelöst in, eingeweicht in'),
    totalWords: splitPhrases('insgesamt, gesamt, zusammen'),
    connectors: ['von'],
    partNames: splitPhrases('Saft, Abrieb, Schale, Zesten, Mark'),
    identifierWords: splitPhrases('Type, Typ, Tipo, Größe, Gr, Nr, Seite, S, Klasse, Schritt, Tag, Teil'),
    remarks: splitPhrases('nach Geschmack, nach Belieben, nach Bedarf, zum, zur, für, plus, optional, à, ca.'),
  },
  tr: {
    approximations: splitPhrases('yaklaşık, ortalama, en az, isteğe bağlı, isteğe göre, arzuya göre, tepeleme, silme'),
    unitModifiers: splitPhrases('büyük, küçük, orta, boy, tepeleme, silme, dolu, ince, kalın, iri'),
    qualifiers: splitPhrases('dolusu, kadar, yakın, silme, tepeleme, biraz az, biraz fazla, az'),
    literalLabels: splitPhrases('düzine, cm'),
    formatSizePerPiece: size => `tanesi ${size}`,
    portionCuts: splitPhrases('fileto, biftek, pirzola, bonfile, göğsü, levrek, çipura'),
    additionWords: ['artı', 've'],
    alternativeWords: splitPhrases('veya, ya da, yoksa, yerine'),
    companionWords: ['ile'],
    totalWords: splitPhrases('toplam, toplamda'),
    connectors: [],
    partNames: splitPhrases('için, üzerine'),
    identifierWords: splitPhrases('no, numara, tip, sayfa, adım'),
    remarks: splitPhrases('isteğe bağlı, isteğe göre, arzuya göre, damak tadına göre, yeteri kadar, lazım'),
  },
}
