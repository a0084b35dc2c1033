import { classifyLine } from '../line/classifyLine'
import { buildVocabularySource, PHRASES } from '../vocabulary/pageVocabulary'

const MAX_LIST_LENGTH = 1000
const MAX_MESSAGE_LINES = 12
const MAX_ITEM_WORDS = 7
const LABELED_TEXT = /^([^:.]{1,40}): (.+)$/
// "you need 2 eggs, …" has a label without a colon.
const INTRODUCED_LIST = /^([^\d,:.]{1,40}) (\d.+)$/
const LIST_END = /(?<=\p{L}{3}|\))[.!] (?!\d)|\.$/u
const CONJUNCTION = buildVocabularySource(({ conjunctions }) => conjunctions.slice(0, 1))
const ITEM_SEPARATOR = new RegExp(String.raw`(?:[,;] (?:${CONJUNCTION} )?| ${CONJUNCTION} (?=\d))(?![^()]*\))`, 'i')

const countIngredients = lines => lines.filter(line => line.kind === 'ingredient').length

// Returns the items of the list that starts `text`, followed by the remaining text, or null when there is no list.
function splitList(text, minAmountCount) {
  const listEnd = LIST_END.exec(text)?.index ?? text.length
  const items = text
    .slice(0, listEnd)
    .split(ITEM_SEPARATOR)
    .filter(Boolean)
    .map(item => classifyLine({ text: item, hasBullet: true }))
  if (countIngredients(items) < minAmountCount || items.some(item => item.words.length > MAX_ITEM_WORDS)) return null

  const remainder = text.slice(listEnd + 1).trim()
  return remainder ? [...items, classifyLine({ text: remainder })] : items
}

function splitLine(line, isMessage) {
  if (line.text.length > MAX_LIST_LENGTH || line.isNumbered) return [line]

  const isIntroduced = line.text.includes(', ') && PHRASES.ingredientHeadings.matchesPart(line.words)
  const [, labelText, content] = LABELED_TEXT.exec(line.text) || (isIntroduced && INTRODUCED_LIST.exec(line.text)) || []
  if (!labelText) return (isMessage && splitList(line.text, 2)) || [line]

  const label = classifyLine({ text: labelText })
  if (PHRASES.stepHeadings.matchesWhole(label.words) && line.kind !== 'fact')
    return [label, classifyLine({ text: content })]

  const isListHeading = PHRASES.ingredientHeadings.matchesWhole(label.words)
  const items = (isListHeading || isMessage) && splitList(content, isListHeading ? 0 : 2)
  return items ? [label, ...items] : [line]
}

/** Gives each part of "Ingredients: 2 eggs, 100 g flour" or "Method: Whisk and fry." a line of its own. */
export function splitInlineLists(lines) {
  const isMessage = lines.length <= MAX_MESSAGE_LINES && countIngredients(lines) <= 1
  const hasInlineHeading = ({ text, words }) =>
    text.includes(': ') && (PHRASES.ingredientHeadings.matchesStart(words) || PHRASES.stepHeadings.matchesStart(words))
  return lines.flatMap(line => (isMessage || hasInlineHeading(line) ? splitLine(line, isMessage) : line))
}
