import { findMeasure } from '../quantity/unitLookup'
import { foldText } from '../text/foldText'
import { parseIngredientLine } from '../import/parseIngredientLine'
import { QUANTITY_PATTERNS, takePrefix } from '../import/ingredientLine/quantityPatterns'
import { readQuantity } from '../import/ingredientLine/readQuantity'
import { splitNameAndNotes } from '../import/ingredientLine/splitNameAndNotes'
import { statesTotal } from '../step/amountContext'

// Both functions take an ingredient whose `name` and `note` are plain strings.

const CLAUSE_SEPARATOR = /[,;] /
// "à 400 g", "je 400 g", and the hyphen of "14-ounce".
const SIZE_MARKS = /^(?:à|je) |(?<=\d)-(?=\p{L})/giu

/** Returns the weight or volume of one package of `ingredient`, or null: 14 oz for "2 (14 oz) cans beans". */
export function getPackageSize({ unitLabel, note }, language) {
  if (!note || !findMeasure(unitLabel)?.isPackage) return null

  const sizes = note
    .split(CLAUSE_SEPARATOR)
    .filter(clause => !statesTotal(foldText(clause), language))
    .map(clause => readQuantity(clause.replace(SIZE_MARKS, ' ').trim(), language)?.quantity)
  return sizes.find(size => size && size.unit !== 'piece') ?? null
}

function parseAddition(text, firstName, language) {
  const parseResult = readQuantity(text, language)
  if (!parseResult) return []

  // "plus 20 g for the pan" names no food, so it is more of the first one.
  const { name } = splitNameAndNotes(`${firstName} ${parseResult.rest}`, { language, hasAmount: true })
  const addition = parseIngredientLine(text, language)
  return [
    name === firstName ? { ...addition, ...parseResult.quantity, name, note: parseResult.rest || null } : addition,
  ]
}

/** Returns the parsed ingredients that are needed besides the first one: the yolks of "3 eggs plus 2 yolks". */
export function listAdditions({ name, note }, language) {
  return (note?.split(CLAUSE_SEPARATOR) ?? []).flatMap(clause => {
    const match = takePrefix(clause, QUANTITY_PATTERNS[language].additionWord)
    return match ? parseAddition(match.rest, name, language) : []
  })
}
