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

/** Folded head nouns and brands that give an aisle but name no food of the dictionary. A hyphen joins a phrase. */
export const AISLES_BY_NOUN = {
  en: indexByWord({
    produce: `
      peppers greens squash sprout berries slaw coleslaw guacamole root satsuma kumquat pomelo guava endive escarole
      jicama taro broccolini microgreens snap-peas stir-fry`,
    dairy: `
      dip swiss babybel philadelphia boursin yakult lurpak eggnog mousse fromage cheesestrings seitan quorn`,
    meat_fish: `
      fillet filet breast thigh wing leg chop rib roast loin sirloin tenderloin shank shoulder cutlet patty joint
      tender rasher chipolata brat kebab pate kipper bass caviar`,
    bakery: 'loaf loaves bun bap dough crust tart pancake danish focaccia cornbread teacake quiche',
    pantry: `
      sauce paste syrup dressing soup bean seed bar snack extract essence spread jelly jello preserves chutney relish
      gravy puree starch bouillon stuffing flakes jerky cake-mix pancake-mix brownie-mix muffin-mix kit shell crumb
      meal bran frosting icing marinade curd mints toffee fudge caramel pretzels mac-and-cheese pop-tarts cheerios
      weetabix shreddies krispies doritos pringles cheetos goldfish ritz snickers kitkat haribo marmite spam`,
    frozen: 'waffle gelato dumpling ice sherbet magnum pierogi potsticker spring-rolls egg-rolls onion-rings',
    spices: 'seasoning spice powder rub masala msg',
    drinks: `
      water juice drink cordial nectar brew latte cappuccino chai nescafe nespresso k-cups gatorade lucozade ribena
      red-bull dr-pepper pinot grigio sauvignon malbec shiraz rioja chianti cava scotch bitters`,
    other: `
      paper towel bag sack cleaner detergent wipe spray gel lotion liquid brush glove pad liner filter tablet pill
      polish remover plate cup straw card tape wash scrub balm ointment freshener softener repellent killer
      supplement lozenge cloth rag mask loo-roll lint-roller cling-wrap saran-wrap gift-wrap bubble-wrap bird-seed
      fish-food pet-food plant-food fish-oil baby-oil baby-powder epsom-salt`,
  }),
  de: indexByWord({
    produce: 'beeren rube wurzel kraut keimlinge physalis pomelo mirabelle endivie',
    dairy: `
      dip sojajoghurt kaseaufschnitt rama philadelphia babybel actimel fruchtzwerge obatzda maultaschen schupfnudeln
      fleischsalat`,
    meat_fish: `
      filet brust keule schenkel braten gulasch geschnetzeltes medaillons gyros wiener landjager knacker sulze
      pastete`,
    bakery: 'teig fladen zopf stange semmel strudel stollen schnecke weckerl laib',
    pantry: `
      sauce sosse paste sirup dressing suppe eintopf terrine bohnen kerne samen riegel flocken mus mark aufstrich
      gelee fond aroma mischung puree binder flips pralinen guss glasur streusel kleie knodel klosse kompott konserve
      fix schoko schokocreme nusscreme maggi haribo milka hanuta duplo`,
    frozen: 'eis eiswurfel rahmspinat schlemmerfilet flammkuchen magnum',
    spices: 'gewurz pulver',
    drinks: 'wasser saft getrank nektar drink brause cappuccino secco korn',
    other: `
      papier tuch tucher beutel tute sack sacke reiniger mittel spray gel creme salbe lotion burste handschuhe folie
      filter tabs tabletten tropfen lappen entferner karte band futter stift lampe klammern pads spuler wasche farbe
      kleber`,
  }),
  tr: indexByWord({
    produce: 'biber salata ot otu filiz kizilcik musmula cagla',
    dairy: 'tereyag danone kasari',
    meat_fish: 'eti fileto but gogus kavurma incik kaburga sakatat taslik kokorec doner sinitzel balik',
    bakery: 'hamur pasta bazlama gozleme lahmacun',
    pantry: `
      sos ezme surup corba fasulye barbunya cekirdek tohum gevrek marmelat konserve santi unu kurabiye draje pestil
      komposto sarelle cokokrem`,
    frozen: 'buz manti',
    spices: 'baharat toz cesni harc',
    drinks: 'su suyu icecek nektar serbet boza sira nescafe oralet adacayi',
    other: `
      kagit havlu poset torba temizleyici deterjan sprey jel losyon krem firca eldiven bez tablet bant tabak bardak
      kapsul boya yem mama cila maske mandal`,
  }),
}

/** The folded words that follow the head noun and start an accompaniment: "yogurt with honey". */
export const ACCOMPANIMENT_WORDS = ['with', 'without', 'in', 'mit', 'ohne', 'im']
