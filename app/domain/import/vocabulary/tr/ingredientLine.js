import { splitPhrases } from '../../../text/splitText'

export const TR_INGREDIENT_LINE = {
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
}
