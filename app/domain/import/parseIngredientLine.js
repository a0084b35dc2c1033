import { splitFoldedWords } from '../food/foodWords'
import { formatQuantityParts } from '../quantity/formatQuantity'
import { foldText } from '../text/foldText'
import { INGREDIENT_VOCABULARY } from './ingredientVocabulary'
import { normalizeLine, removeBullets } from './normalizeText'
import { readQuantity } from './readQuantity'
import { splitNameAndNotes, trimPunctuation } from './splitNameAndNotes'

const NO_QUANTITY = { amount: null, maxAmount: null, unit: null, unitLabel: null }
// A longer line is prose. It is kept whole, which also bounds the cost of the searches below.
const MAX_LINE_LENGTH = 400
const MAX_WORDS_BEFORE_AMOUNT = 8
const WORD_START = /[ :(]+(?:[x×] ?(?=\d))?/gi
const DIGIT = /[\d¼-¾⅐-⅞]/
const OPTIONAL_PLURAL = /(?<=\p{L})(?:\((e?[nsr]?)\)|\/(e?n|er)\b)/giu
const AMOUNT_SEPARATOR = /(?: [x×]|[ :(,–—-])+$/i
const OPEN_REMARK = /\([^()]+$/
const END_OF_AMOUNT = /^(?:$|[,;)(])/

function includesWord(phrases, word) {
  return phrases.some(phrase => foldText(phrase) === word)
}

function removeLeadingConnectors(text, { connectors }) {
  const words = text.split(' ')
  const nameIndex = words.findIndex(word => !includesWord(connectors, foldText(word)))
  return words.slice(Math.max(nameIndex, 0)).join(' ')
}

// Shared text carries milliliters that the app added: "2 su bardağı (≈ 400 ml)", and "1 çay kaşığı (5 ml)" for a tsp.
function absorbDisplayedVolume(reading, language) {
  const { quantity, notes } = reading
  if (!quantity.unitLabel || notes.length === 0) return reading

  const typedUnit = `${quantity.unitLabel} (${notes.at(-1).toLowerCase()})`
  const displayedQuantity = [quantity, { ...quantity, unit: 'tsp', unitLabel: null }].find(
    candidate => formatQuantityParts(candidate, { ratio: 1, unitSystem: 'metric', language }).unitText === typedUnit,
  )
  return displayedQuantity ? { ...reading, quantity: displayedQuantity, notes: notes.slice(0, -1) } : reading
}

// "200 g flour"
function readLeadingAmount(line, language) {
  const reading = readQuantity(line, language)
  if (!reading) return null

  const { quantity, notes, rest } = absorbDisplayedVolume(reading, language)
  const description = removeLeadingConnectors(rest, INGREDIENT_VOCABULARY[language])
  if (!quantity.unitLabel || !END_OF_AMOUNT.test(description) || description.startsWith('(')) {
    return { quantity, notes, description }
  }
  // Nothing follows the measure in "4 cloves", so it is the food.
  const lastWord = line
    .slice(0, line.length - rest.length)
    .split('(')[0]
    .trim()
    .split(' ')
    .at(-1)
  return { quantity: { ...quantity, unitLabel: null }, notes, description: lastWord + description }
}

// "zest of 2 limes", "Topping: 50 g almonds", "milk 1 l", "onion 2"
function readLaterAmount(head, tail, language) {
  const { connectors, partNames, identifierWords } = INGREDIENT_VOCABULARY[language]
  const headWords = splitFoldedWords(head)
  const lastWord = headWords.at(-1)
  const hasConnector = includesWord(connectors, lastWord)
  const isIntroduced = (hasConnector || includesWord(partNames, lastWord)) && !/[,(]/.test(head)
  if (!lastWord || (!isIntroduced && !DIGIT.test(tail)) || includesWord(identifierWords, lastWord)) return null

  const reading = readQuantity(tail, language)
  if (!reading) return null

  const isTrailing = reading.hasUnit ? END_OF_AMOUNT.test(reading.rest) : reading.rest === '' && !DIGIT.test(lastWord)
  if (isTrailing && !OPEN_REMARK.test(head)) {
    const name = head.replace(AMOUNT_SEPARATOR, '')
    return { ...reading, description: name + reading.rest.replace(/^\)/, '') }
  }
  if (!isIntroduced && !head.endsWith(': ')) return null

  const introduction = hasConnector ? head.trimEnd().replace(/\S+$/, '') : head
  const leadingReading = readLeadingAmount(tail, language)
  return { ...leadingReading, notes: [introduction, ...leadingReading.notes] }
}

function findLaterAmount(line, language) {
  for (const match of [...line.matchAll(WORD_START)].slice(0, MAX_WORDS_BEFORE_AMOUNT)) {
    const index = match.index + match[0].length
    const reading = readLaterAmount(line.slice(0, index), line.slice(index), language)
    if (reading) return reading
  }
  return null
}

// "1 Ei(er)" is "Ei" and "2 Ei(er)" is "Eier".
function resolveOptionalPlurals(text, { amount, unit }) {
  return text.replace(OPTIONAL_PLURAL, unit === 'piece' && amount <= 1 ? '' : '$1$2')
}

/**
 * Parses one ingredient into { amount, maxAmount, unit, unitLabel, name, note, sourceLine }. Words that are neither
 * the quantity nor the name go to `note`. `language` is that of the text, or null when it is unknown.
 */
export function parseIngredientLine(line, textLanguage) {
  const language = textLanguage ?? 'en'
  const sourceLine = removeBullets(normalizeLine(line))
  const unparsedIngredient = { ...NO_QUANTITY, name: sourceLine, note: null, sourceLine }
  if (sourceLine.length > MAX_LINE_LENGTH) return unparsedIngredient

  const reading = readLeadingAmount(sourceLine, language) ?? findLaterAmount(sourceLine, language)
  const { quantity, notes, description } = reading ?? { quantity: NO_QUANTITY, notes: [], description: sourceLine }
  const parts = splitNameAndNotes(resolveOptionalPlurals(description, quantity), {
    language,
    hasAmount: reading !== null,
  })
  if (!parts.name) return unparsedIngredient

  const note = [...notes, ...parts.notes].map(trimPunctuation).filter(Boolean).join(', ')
  return { ...quantity, name: parts.name, note: note || null, sourceLine }
}
