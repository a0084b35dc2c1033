import { FURTHER_AMOUNT_SOURCES } from '../ingredientLine/quantityPatterns'
import { classifyLine } from '../line/classifyLine'
import { isModifierPhrase, UNIT } from '../line/lineShapes'
import { readLine } from '../line/readLines'
import { TIME_UNIT } from '../metadata/metadataPatterns'
import { buildVocabularySource, PHRASES } from '../vocabulary/pageVocabulary'

// Splitting classifies each item, so this limit bounds the parse time.
const MAX_TOTAL_LENGTH = 2500
const MAX_ITEM_WORDS = 8
const FIELD_KINDS = ['tip', 'header', 'source', 'asideHeading']
// "flour, salt", "Method: Whisk", "2 eggs 1 cup flour 1 cup milk"
const LIST_HINT = /[,;:|·•]|[ -][\d¼-¾].{1,80}[ -][\d¼-¾]/
// "Crêpes: 2 eggs, …"
const LABELED_TEXT = /^([^:]{1,80}): (.+)$/
// "you need 2 eggs, …"
const INTRODUCED_LIST = /^([^\d,:]{1,30} [^\d,:]{1,30}) (\d.+)$/
// After a sentence, but not after "1 Pck." or "z. B."
const SENTENCE_END = String.raw` (?<=\D[.!?] )(?<![\d ](?:${UNIT}|${TIME_UNIT}|eßl|ca|approx|[a-z])\. )`
// Also before the number of "2. Boil"
const SENTENCE_BOUNDARY = new RegExp(String.raw`${SENTENCE_END}|(?<!:) (?<!\([^()]{0,60})(?=\d[.)] [^\d\s])`, 'i')
const AND = buildVocabularySource('listConjunctions')
// ", ", ", and " and " and ", outside parentheses
const ITEM_SEPARATOR = new RegExp(String.raw`((?<!\d)[,;] (?:${AND} )?| ${AND} )(?![^()]*\))`, 'i')
// "plus 1 tbsp", "or 2 eggs"
const FURTHER_AMOUNT = new RegExp(`^(?:${Object.values(FURTHER_AMOUNT_SOURCES).join('|')})`)
// What stands before the amounts of "2 eggs 1 cup flour + 1 cup milk-2 apples"
const AMOUNT_BOUNDARY = /(?<=[^\s\d:,;(–-]{2})(?: |-| [+/|·•–-] )(?=[\d¼-¾])/g

// Gives ", " to "flour,salt", and to a list of three or more amounts that has other separators or none.
function insertCommas(text) {
  const hasOtherSeparators = !/\D[,;]|\(/.test(text) && text.match(AMOUNT_BOUNDARY)?.length > 1
  if (hasOtherSeparators) return text.replace(AMOUNT_BOUNDARY, ', ').replace(/ [+/|·•] /g, ', ')
  return text.replace(/(?<=[^\s\d])[,;](?=\S)| [|·•] /g, ', ')
}

// "finely chopped", "for frying", "about 200 g" and "plus 1 tbsp" describe the item before them.
function isRemark(item) {
  if (PHRASES.purposeWords.hasWord(item.words[0]) || ['instruction', 'amount'].includes(item.kind)) return true
  return FURTHER_AMOUNT.test(item.foldedText) || isModifierPhrase(item)
}

const isItem = ({ kind, words }) =>
  words.length <= MAX_ITEM_WORDS && kind !== 'instruction' && !PHRASES.methodWords.matchesPart(words)

// Returns the items of the list `rawText`, or null when it is none or has fewer than `minAmountCount` amounts.
function splitItems(rawText, minAmountCount = 2) {
  const text = insertCommas(rawText)
  if (minAmountCount > 0 && !/[,;] /.test(text)) return null

  const parts = text.replace(/[.!,]$| [·•]$/, '').split(ITEM_SEPARATOR)
  const items = []
  for (let index = 0; index < parts.length; index += 2) {
    const item = classifyLine({ text: parts[index] })
    if (index === 0 || !isRemark(item)) items.push(item)
    else items.push(classifyLine({ text: items.pop().text + parts[index - 1] + item.text }))
  }
  const amountCount = items.filter(({ kind }) => kind === 'ingredient').length
  return amountCount >= minAmountCount && items.every(isItem) ? items : null
}

// Only in a text with no other list can any words introduce one. Elsewhere such a sentence is a step.
function splitSentence(text, hasOtherList = false) {
  const labeledMatch = LABELED_TEXT.exec(text)
  const [, labelText, content] = labeledMatch ?? (hasOtherList ? null : INTRODUCED_LIST.exec(text)) ?? []
  if (!content) return splitItems(text)

  const label = classifyLine({ text: `${labelText}:` })
  if (labeledMatch && PHRASES.stepHeadings.matchesWhole(label.words)) return [label, readLine(content)]
  const isGroup = PHRASES.groupLabels.matchesLine(label.words) && /, .*[^.]$/.test(content)
  const lines = isGroup || label.kind === 'ingredientHeading' ? splitItems(content, 0) : splitSentence(content)
  return lines && [label, ...lines]
}

/** Gives each part of "400 g Mehl, 4 Eier", "Ingredients: 2 eggs, salt" or "Method: Whisk." a line of its own. */
export function splitInlineLists(lines) {
  const hasOtherList = lines.some(({ kind }) => kind === 'ingredient')
  let totalLength = 0
  return lines.flatMap(line => {
    const { kind, marker, text, words } = line
    // "Zubereitung:" labels a time or the method.
    const isField = kind === 'metadata' ? words.length <= MAX_ITEM_WORDS : FIELD_KINDS.includes(kind)
    if (marker === 'number' || isField || !LIST_HINT.test(text)) return line
    totalLength += text.length
    if (totalLength > MAX_TOTAL_LENGTH) return line

    const sentences = text.split(SENTENCE_BOUNDARY)
    const itemLists = sentences.map(sentence => splitSentence(sentence, hasOtherList))
    if (!itemLists.some(Boolean)) return line
    const parts = itemLists.flatMap((items, index) => items ?? readLine(sentences[index]))
    parts[0].followsBlankLine = line.followsBlankLine
    return parts.map(part => ({ ...part, marker: part.marker ?? marker }))
  })
}
