import { FURTHER_AMOUNT_SOURCES } from '../ingredientLine/quantityPatterns'
import { classifyLine } from '../line/classifyLine'
import { isModifierPhrase, UNIT } from '../line/lineShapes'
import { readLine } from '../line/readLines'
import { TIME_UNIT } from '../metadata/metadataPatterns'
import { buildVocabularySource, PHRASES } from '../vocabulary/pageVocabulary'

// Splitting classifies each item, so this limit bounds the parse time.
const MAX_TOTAL_LENGTH = 2500
const MAX_ITEM_WORDS = 8
// "flour, salt", "Method: Whisk", "2 eggs 1 cup flour 1 cup milk"
const LIST_HINT = /[,;:]|[ -][\d¼-¾].{1,80}[ -][\d¼-¾]/
// "Crêpes: 2 eggs, …"
const LABELED_TEXT = /^([^:]{1,80}:) (.+)$/
// "you need 2 eggs, …"
const INTRODUCED_LIST = /^([^\d,:]{1,60}) (\d.+)$/
// After a sentence, but not after "1 Pck." or "z. B."; or before the number of "2. Boil"
const SENTENCE_BOUNDARY = new RegExp(
  String.raw` (?<=\D[.!?] )(?<![\d ](?:${UNIT}|${TIME_UNIT}|ca|approx|[a-z])\. )|(?<!:) (?<!\([^()]{0,60})(?=\d[.)] [^\d\s])`,
  'i',
)
const AND = buildVocabularySource('listConjunctions')
// ", ", ", and " and " and ", outside parentheses
const ITEM_SEPARATOR = new RegExp(String.raw`((?<!\d)[,;] (?:${AND} )?| ${AND} )(?![^()]*\))`, 'i')
const FURTHER_AMOUNT = new RegExp(`^(?:${Object.values(FURTHER_AMOUNT_SOURCES).join('|')})`)

// What stands before the amounts of "2 eggs 1 cup flour + 1 cup milk-2 apples"
const AMOUNT_BOUNDARY = /(?<=[^\s\d:,;(–-]{2})(?: |-| [+/|·•–-] )(?=[\d¼-¾])/g
const SYMBOL_SEPARATOR = / [+/|·•] /g
const UNSPACED_COMMA = /(?<=[^\s\d])[,;](?=\S)/g

// Gives ", " to "flour,salt", and to a list of three or more amounts that has other separators or none.
function insertCommas(text) {
  if (/\D[,;]|\(/.test(text) || !(text.match(AMOUNT_BOUNDARY)?.length > 1)) return text.replace(UNSPACED_COMMA, ', ')
  return text.replace(AMOUNT_BOUNDARY, ', ').replace(SYMBOL_SEPARATOR, ', ')
}

// "finely chopped", "for frying", "about 200 g" and "plus 1 tbsp" describe the item before them.
function isRemark(item) {
  if (PHRASES.purposeWords.hasWord(item.words[0]) || PHRASES.valuePrefixes.hasWord(item.words[0])) return true
  return ['instruction', 'amount'].includes(item.kind) || FURTHER_AMOUNT.test(item.foldedText) || isModifierPhrase(item)
}

const isItem = ({ kind, words }) =>
  words.length <= MAX_ITEM_WORDS && kind !== 'instruction' && !PHRASES.methodWords.matchesPart(words)

// Returns the items of the list `text`, or null when it is none or has fewer than `minAmountCount` amounts.
function splitItems(rawText, minAmountCount) {
  const text = insertCommas(rawText)
  if (minAmountCount > 1 && !/[,;] /.test(text)) return null

  const parts = text.replace(/[.!]$/, '').split(ITEM_SEPARATOR)
  const items = []
  for (let index = 0; index < parts.length; index += 2) {
    const item = classifyLine({ text: parts[index] })
    if (index === 0 || !isRemark(item)) items.push(item)
    else items.push(classifyLine({ text: items.pop().text + parts[index - 1] + item.text }))
  }
  const amountCount = items.filter(({ kind }) => kind === 'ingredient').length
  return amountCount >= minAmountCount && items.every(isItem) ? items : null
}

// Only in a message can any words introduce a list. Elsewhere such a sentence is a step.
function splitIntroducedList(text) {
  const [, introduction, list] = INTRODUCED_LIST.exec(text) ?? []
  const items = introduction?.includes(' ') ? splitItems(list, 2) : null
  return items && [classifyLine({ text: `${introduction}:` }), ...items]
}

function splitSentence(text, context) {
  const [, labelText, content] = LABELED_TEXT.exec(text) ?? []
  if (!content) return (context.isMessage && splitIntroducedList(text)) || splitItems(text, 2)

  const label = classifyLine({ text: labelText })
  if (PHRASES.stepHeadings.matchesWhole(label.words)) return [label, readLine(content)]
  const namesPart = PHRASES.groupLabels.matchesLine(label.words) || PHRASES.partNames.matchesEnd(label.words)
  const isListLabel = label.kind === 'ingredientHeading' || (namesPart && !context.marker && /, .*[^.]$/.test(content))
  const lines = isListLabel ? splitItems(content, 0) : splitSentence(content, context)
  return lines && [label, ...lines]
}

function splitLine(line, isMessage) {
  const sentences = line.text.split(SENTENCE_BOUNDARY)
  const parts = sentences.map(sentence => splitSentence(sentence, { isMessage, marker: line.marker }))
  if (!parts.some(Boolean)) return line

  const [firstLine, ...otherLines] = parts.flatMap((lines, index) => lines ?? readLine(sentences[index]))
  const inheritMarker = part => ({ ...part, marker: part.marker ?? line.marker })
  return [{ ...firstLine, followsBlankLine: line.followsBlankLine }, ...otherLines].map(inheritMarker)
}

/** Gives each part of "400 g Mehl, 4 Eier", "Ingredients: 2 eggs, salt" or "Method: Whisk." a line of its own. */
export function splitInlineLists(lines) {
  const isMessage = lines.every(({ kind }) => kind !== 'ingredient')
  let totalLength = 0
  let isInMethod = false
  return lines.flatMap(line => {
    const { kind, marker, text } = line
    const isStep = marker === 'number' || (isInMethod && kind !== 'ingredientHeading')
    if (kind.endsWith('Heading')) isInMethod = kind === 'stepHeading'
    // "Zubereitung:" labels a time or the method.
    const isField = kind === 'metadata' ? line.words.length <= MAX_ITEM_WORDS : ['tip', 'frontMatter'].includes(kind)
    if (isStep || isField || !LIST_HINT.test(text)) return line
    totalLength += text.length
    return totalLength <= MAX_TOTAL_LENGTH ? splitLine(line, isMessage) : line
  })
}
