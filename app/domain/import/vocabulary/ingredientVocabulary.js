import { DE_INGREDIENT_LINE } from './de/ingredientLine'
import { EN_INGREDIENT_LINE } from './en/ingredientLine'
import { TR_INGREDIENT_LINE } from './tr/ingredientLine'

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
export const INGREDIENT_VOCABULARY = { en: EN_INGREDIENT_LINE, de: DE_INGREDIENT_LINE, tr: TR_INGREDIENT_LINE }
