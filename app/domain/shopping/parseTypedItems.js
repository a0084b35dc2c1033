import { findAisle } from '../food/findAisle'
import { FOOD_VOCABULARY } from '../food/foodVocabulary'
import { stemWord } from '../food/foodWords'
import { isNeutralWord, isQualifier } from '../food/identifyFood'
import { NO_QUANTITY, parseQuantityFields } from '../quantity/quantityFields'
import { findUnit } from '../quantity/unitLookup'
import { foldText } from '../text/foldText'
import { splitUnicodeWords } from '../text/splitText'

// A comma between digits is a decimal separator, and one in parentheses is part of a remark.
const ITEM_SEPARATOR = /\n|(?:;|(?<!\d),|,(?!\d))(?![^()]*\))/
const AMOUNT = String.raw`(?<amountText>[.,]?\p{N}(?:[\p{N}.,/⁄ –-]*\p{N})?)`
const LEADING_AMOUNT = new RegExp(String.raw`^${AMOUNT}(?<gap> ?[x×] | ?)(?<rest>\p{L}.*)$`, 'u')
const TRAILING_AMOUNT = new RegExp(
  String.raw`^(?<name>\P{N}*\p{L})[,:]? (?<times>[x×] ?)?${AMOUNT} ?(?<unitText>[\p{L}. ]*)$`,
  'u',
)
const CONNECTOR = /^of /i
const LIST_MARKER = /^ ?(?:(?:[-–•*☐]|\[ ?\]|\d{1,2}[.)]) )+/
// In folded text, the leading numbers that describe the product: a multipack, a mixing ratio, a rating or a capacity.
const PRODUCT_NUMBERS = [
  /^(?:4|6|8|12|24) pack /,
  /^\d\d\/\d/,
  /^[\d.,]+ ?(?:v|volt|w|watt|inch|in|cm|mm|zoll|ply|lagig|grain|korn|minute|minuten|numara) /,
  /^\d+ ?(?:gallon|gal|quart|l|lt|liter|litre) .+(?:bags|liners|beutel|sacke|tuten|poseti|torbasi)$/,
]
// Recipes shorten cups and spoons to one letter, but "4 C batteries" are not cups.
const AMBIGUOUS_UNIT = /^[ct]$/i
// Shops sell in these measures, but recipes do not use them.
const SHOP_MEASURE =
  /^(?:dozen|loaf|loaves|rolls?|cases?|punnets?|dutzend|kasten|kisten?|netze?|schalen?|duzine|koli|file|rulo)$/

function readUnit(unitText, language) {
  if (unitText === '') return { unit: 'piece', unitLabel: null }
  if (AMBIGUOUS_UNIT.test(unitText)) return null
  const typedUnit = { unit: 'piece', unitLabel: unitText }
  const { unit, unitLabel, factor } = findUnit(unitText, language) ?? {}
  if (!unit) return SHOP_MEASURE.test(foldText(unitText)) ? typedUnit : null
  // A recipe's gallon is converted to cups, but a typed one is what the shop sells.
  return factor === 1 ? { unit, unitLabel } : typedUnit
}

function readQuantity(amountText, unitText, language) {
  const quantity = parseQuantityFields({ amountText, unitText: '' }, NO_QUANTITY, language)
  const unitFields = quantity && readUnit(unitText, language)
  return unitFields && { ...quantity, ...unitFields }
}

// "2 kg potatoes", "3 lemons"
function readLeadingAmount(text, { language, foodIndex }) {
  const { amountText, gap, rest } = LEADING_AMOUNT.exec(text)?.groups ?? {}
  if (!rest) return null

  const words = rest.split(' ')
  for (const unitWordCount of [2, 1].filter(count => count < words.length)) {
    const quantity = readQuantity(amountText, words.slice(0, unitWordCount).join(' '), language)
    if (quantity) return { ...quantity, name: words.slice(unitWordCount).join(' ').replace(CONNECTOR, '') }
  }
  // The numbers in "7up" and "7 grain bread" are not counts.
  const isCount =
    gap !== '' && (gap !== ' ' || words.length === 1 || rest.endsWith('s') || foodIndex.findFood(rest, language))
  const quantity = isCount && readQuantity(amountText, '', language)
  return quantity ? { ...quantity, name: rest } : null
}

// "milk 1 l", "onions 3"
function readTrailingAmount(text, { language, foodIndex }) {
  const { name, times, amountText, unitText } = TRAILING_AMOUNT.exec(text)?.groups ?? {}
  if (!name) return null

  // The numbers in "Mehl 405" and "omega 3" are not counts.
  const isAmount = times || unitText || foodIndex.findFoodByExactName(name, language)?.names.en.length > 1
  const quantity = isAmount && readQuantity(amountText, unitText, language)
  return quantity ? { ...quantity, name } : null
}

function parseTypedItem(text, options) {
  // The lookup ignores "½" unless it is normalized to digits.
  const isProductName =
    PRODUCT_NUMBERS.some(pattern => pattern.test(foldText(text))) ||
    options.foodIndex.findFoodByExactName(text.normalize('NFKC'), options.language)
  const fields = isProductName ? null : (readLeadingAmount(text, options) ?? readTrailingAmount(text, options))
  return fields ?? { ...NO_QUANTITY, name: text }
}

function isAdjective(word, language) {
  const { descriptors, attributes } = FOOD_VOCABULARY[language]
  return [word, stemWord(word, language)].some(form => descriptors.includes(form) || attributes.includes(form))
}

// "butter, unsalted", "apples, green", "bread, whole wheat" and "beans, 2 cans" are one item each.
function isRemark(text, previousText, { language, foodIndex }) {
  const isFood = name => foodIndex.findFoodByExactName(name, language) !== null
  if (isFood(text)) return false

  const words = splitUnicodeWords(text.replace(/\d+/g, ' '))
  if (/^\d/.test(text)) return words.every(word => findUnit(word, language) && !isFood(word))
  if (words.length === 0) return false
  if (isQualifier(text) || words.every(isNeutralWord)) return true

  const describesFood = isFood(`${text} ${previousText}`) || words.every(word => isAdjective(word, language))
  return describesFood && findAisle(text, { form: null, language, foodIndex }) === 'other'
}

/** Returns the `name` and quantity fields of each item in `text`. A name is never reworded, and a unit never converted. */
export function parseTypedItems(text, options) {
  const parts = text
    .split(ITEM_SEPARATOR)
    .map(part => part.normalize().replace(/\s+/g, ' ').replace(LIST_MARKER, '').trim())
  const itemTexts = []
  for (const part of parts.filter(Boolean)) {
    itemTexts.push(
      itemTexts.length > 0 && isRemark(part, itemTexts.at(-1), options) ? `${itemTexts.pop()}, ${part}` : part,
    )
  }
  return itemTexts.map(itemText => parseTypedItem(itemText, options))
}
