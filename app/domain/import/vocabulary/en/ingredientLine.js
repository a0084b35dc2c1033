import { splitPhrases } from '../../../text/splitText'

export const EN_INGREDIENT_LINE = {
  approximations: splitPhrases(`
    about, approx., approx, approximately, around, roughly, up to, at least, scant, a scant, heaping, heaped,
    generous, optional, plus, ~, ≈`),
  unitModifiers: splitPhrases(`
    heaping, heaped, level, rounded, scant, generous, good, packed, lightly, loosely, firmly, tightly, large, big,
    medium, small, thin, thick, full, fat, or more, or so`),
  qualifiers: splitPhrases('each, heaped, level'),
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
}
