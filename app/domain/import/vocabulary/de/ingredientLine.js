import { splitPhrases } from '../../../text/splitText'

export const DE_INGREDIENT_LINE = {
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
}
