export const splitWords = text => text.trim().split(/\s+/)

/**
 * The words that surround a food's name, in folded form.
 * - descriptors, descriptorPattern: leave the food unchanged ("large onions", "basil leaves").
 * - transformers: make it another product ("pickled onions"), even where descriptorPattern matches.
 * - clauseWords: start a remark ("oil for frying"), or end one where isClauseFirst ("kızartmak için yağ").
 * - inflection: the ending that is removed to compare the forms of a word.
 * - nounEnding: the endings that a noun's stem can take in a sentence.
 * - attributes: stems of adjectives that tell foods apart, but name none on their own.
 * - hasClosedCompounds: a compound is one word, so a separate word in front of a name cannot change the food.
 */
export const FOOD_VOCABULARY = {
  en: {
    descriptors: splitWords(`
      large small medium big little jumbo extra size thin thick fine coarse fresh ripe firm soft raw whole cold warm
      lukewarm boiling cool room temperature organic free range good best quality pure plain homemade store bought lean
      boneless skinless seedless low reduced sodium fat full nonfat virgin beaten torn ground cut flat leaf leaves
      sprig sprigs stalk stalks rib ribs wedge wedges slice slices piece pieces chunks halves florets fillet fillets
      cheese optional some few a an the of more additional very pinch dash handful bunch head`),
    descriptorPattern: /^.{3,}(?:(?<!e)ed|(?<!el)ly)$/,
    transformers: splitWords(
      'dried pickled candied smoked powdered preserved condensed evaporated glazed gluten vegan',
    ),
    clauseWords: splitWords('for to as such like from plus at if about'),
    alternativeWords: ['or'],
    inflection: /(?:ies|es|ie|s|e|y|i)$/,
    nounEnding: /^e?s$/,
    attributes: splitWords('red green yellow whit black brown golden dark light hot sweet heav all purpos baking'),
  },
  de: {
    descriptors: splitWords(`
      gross klein mittelgross frisch reif weich kalt warm lauwarm heiss zimmerwarm fein grob glatt bio optional
      unbehandelt altbacken siedend kochend wenig zerlassen entkernt halbiert tk m l n e s`),
    descriptorPattern: /^ge.{3,}(?:t|en)$/,
    transformers: splitWords(`
      getrocknete getrockneter eingelegte eingelegter kandierte kandierter geraucherte geraucherter vegane veganer
      veganes`),
    clauseWords: splitWords('fur zum zur nach aus von vom als in a'),
    alternativeWords: ['oder', 'bzw'],
    inflection: /(?:en|er|es|e|n|s)$/,
    nounEnding: /^ern?$/,
    attributes: splitWords('rot grun gelb weiss schwarz braun dunkl hell suss trocken getrocknet'),
    hasClosedCompounds: true,
  },
  tr: {
    descriptors: splitWords(`
      buyuk kucuk orta iri boy boyda taze olgun ince incecik irice kabaca kup yumusak soguk sicak ilik kaynar oda
      sicakliginda organik biraz az bir miktar kadar yeteri aldigi istege bagli arzuya gore dolusu silme tepeleme adet
      tane tutam demet rendesi dilimi dilimleri yapragi yapraklari cekilmis sizma`),
    descriptorPattern: /^.{3,}m[iu]s$/,
    transformers: splitWords('kurutulmus tutsulenmis vegan'),
    clauseWords: splitWords('icin uzerine'),
    isClauseFirst: true,
    alternativeWords: ['veya', 'yada'],
    inflection: /(?:l[ae]ri?|s?[iu])$/,
    nounEnding: /^(?:l[ae]r)?(?:[sy]?[iu])?(?:[ny]?(?:[aeiu]|[iu]n|l[ae]|[dt][ae]n?))?$/,
    attributes: splitWords('kirmiz yesil sar beyaz siyah kur toz tatl aci'),
  },
}

/** Folded words and German stems, in any language, that do not change what is bought: a size, or work done at home. */
export const NEUTRAL_WORDS = new Set(
  splitWords(`
    large small medium big size sized ripe cold warm lukewarm softened melted beaten sifted peeled chopped diced minced
    finely roughly coarsely freshly squeezed
    gross klein mittelgross reif kalt lauwarm weich zimmerwarm zerlassen geschmolzen fein gehackt gewurfelt
    buyuk kucuk orta boy boyda olgun soguk ilik oda sicakliginda eritilmis dogranmis kiyilmis`),
)

/** Folded words that change what is bought even as a note ("butter, unsalted"), and the words that join them. */
export const QUALIFIER_WORDS = new Set(
  splitWords(`
    salted unsalted smoked unsweetened sweetened organic vegan boneless skinless from a
    gesalzen ungesalzen gerauchert ungesusst bio laktosefrei glutenfrei fettarm aus der dem
    tuzlu tuzsuz fume sekersiz organik laktozsuz glutensiz yagsiz`),
)

/** A single word that finds `foodId` means `namesakeId` if it is measured in one of the folded `units` or unit labels. */
export const NAMESAKES = [
  { foodId: 'black_pepper', units: ['piece'], namesakeId: 'red_bell_pepper' },
  { foodId: 'red_bell_pepper', units: ['tsp'], namesakeId: 'sweet_paprika' },
  { foodId: 'ground_coriander', units: ['bunch', 'handful', 'sprig'], namesakeId: 'cilantro' },
  { foodId: 'mint', units: ['cay kasigi', 'tatli kasigi'], namesakeId: 'dried_mint' },
]
