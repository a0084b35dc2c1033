import { splitWords } from './foodVocabulary'

function indexByWord(wordsByValue) {
  return new Map(Object.entries(wordsByValue).flatMap(([value, text]) => splitWords(text).map(word => [word, value])))
}

/** The folded words, in any language, that name the form in which a food is sold. */
export const FORMS_BY_WORD = indexByWord({
  frozen: 'frozen tk tiefkuhl tiefgekuhlt tiefgefroren gefroren dondurulmus donuk donmus',
  canned: `
    can cans canned tin tins tinned jar jars jarred pickled dose dosen glas glaser eingelegt
    konserve konservesi kavanoz`,
  dried: 'dried getrocknet gerebelt kuru kurutulmus kurusu',
  fresh: 'fresh frisch taze',
})

/** Folded head nouns that give an aisle although they name no single food of the dictionary. */
export const AISLES_BY_NOUN = {
  en: indexByWord({
    produce: 'greens squash sprouts berries slaw coleslaw guacamole root',
    dairy: 'dip swiss',
    meat_fish: 'fillet filet breast thigh wing leg chop rib roast loin cutlet patty joint',
    bakery: 'loaf loaves bun dough tart pancake',
    pantry: `
      sauce paste syrup dressing soup bean seed bar snack extract spread jelly preserves chutney relish gravy puree
      starch bouillon stuffing flakes jerky`,
    frozen: 'waffle gelato dumpling ice',
    spices: 'seasoning spice powder rub masala',
    drinks: 'water juice drink',
    other: `
      paper towel bag cleaner detergent wipe spray gel lotion liquid brush glove pad liner filter tablet pill polish
      remover plate cup straw card tape wash`,
  }),
  de: indexByWord({
    produce: 'beeren rube wurzel kraut',
    dairy: 'creme dip',
    meat_fish: 'filet brust keule schenkel braten gulasch geschnetzeltes wiener',
    bakery: 'teig fladen zopf stange semmel strudel',
    pantry: `
      sauce sosse paste sirup dressing suppe eintopf bohnen kerne samen riegel flocken mus mark aufstrich gelee fond
      aroma mischung puree binder flips pralinen`,
    frozen: 'eis',
    spices: 'gewurz pulver',
    drinks: 'wasser saft getrank nektar',
    other: `
      papier tuch tucher beutel tute sack reiniger mittel spray gel lotion burste handschuhe folie filter tabs tabletten
      lappen entferner karte band futter stift lampe`,
  }),
  tr: indexByWord({
    produce: 'biber ot otu filiz',
    meat_fish: 'eti fileto but gogus kavurma',
    bakery: 'hamur pasta bazlama',
    pantry: 'sos ezme surup corba fasulye barbunya cekirdek tohum gevrek marmelat konserve santi unu',
    frozen: 'buz manti',
    spices: 'baharat toz cesni harc',
    drinks: 'su suyu icecek',
    other: `
      kagit havlu poset torba temizleyici deterjan sprey jel losyon krem firca eldiven bez tablet bant tabak bardak
      kapsul`,
  }),
}

/** The folded words that follow the head noun and start an accompaniment: "yogurt with honey". */
export const ACCOMPANIMENT_WORDS = ['with', 'without', 'in', 'mit', 'ohne', 'im']
