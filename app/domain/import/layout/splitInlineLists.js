import { isDescriptor } from '../../food/foodWords'
import { LANGUAGES } from '../../recipe/enums'
import { classifyLine } from '../line/classifyLine'
import { isUnitOnly } from '../line/lineShapes'
import { buildVocabularySource, PHRASES } from '../vocabulary/pageVocabulary'

const MAX_LIST_LENGTH = 600
const MAX_ITEM_WORDS = 8
// "Crêpes: 2 eggs, …" and "you need 2 eggs, …"
const INTRODUCTIONS = [/^([^:\d]{1,80}:|[^:]{1,40}:) (.+)$/, /^([^\d,:.]{1,60}) (\d.+)$/]
// The dot of "1 Pck. Backpulver" ends no sentence.
const SENTENCE_BOUNDARY = /(?<=(?:\p{L}{4}|\b\p{Ll}{3}|\))[.!])(?<!gestr\.|evtl\.|tbsp\.|tsp\.|min\.) /u
const AND = buildVocabularySource(({ conjunctions }) => conjunctions.slice(0, 1))
// ", ", ", and " and " and ", outside parentheses
const ITEM_SEPARATOR = new RegExp(String.raw`([,;] (?:${AND} )?| ${AND} )(?![^()]*\))`, 'i')

const isModifier = word => LANGUAGES.some(language => isDescriptor(word, language)) || isUnitOnly(word)

// "finely chopped", "1 sliced" and "about 200 g" describe the item before them.
function isRemark({ kind, words }) {
  return (
    kind === 'instruction' ||
    (kind !== 'ingredient' && PHRASES.purposeWords.hasWord(words[0])) ||
    words.every(word => isModifier(word) || PHRASES.connectives.hasWord(word))
  )
}

function splitItems(text) {
  const parts = text.split(ITEM_SEPARATOR)
  const items = []
  for (let index = 0; index < parts.length; index += 2) {
    const item = classifyLine({ text: parts[index], marker: 'bullet' })
    if (index === 0 || !isRemark(item)) items.push(item)
    else items.push(classifyLine({ text: items.pop().text + parts[index - 1] + item.text, marker: 'bullet' }))
  }
  return items
}

// Returns the items of the list in the first sentence of `text`, followed by the other sentences, or null.
function splitList(text, minAmountCount) {
  const [firstSentence, ...sentences] = text.split(SENTENCE_BOUNDARY)
  if (firstSentence.length > MAX_LIST_LENGTH) return null
  if (minAmountCount > 0 && !/[,;] /.test(firstSentence)) return null

  const items = splitItems(firstSentence.replace(/[.!]$/, ''))
  const isList =
    items.filter(item => item.kind === 'ingredient').length >= minAmountCount &&
    items.every(item => item.words.length <= MAX_ITEM_WORDS && item.kind !== 'instruction' && item.kind !== 'metadata')
  return isList ? [...items, ...sentences.map(sentence => classifyLine({ text: sentence }))] : null
}

function splitIntroducedText(line, pattern) {
  const [, introduction, text] = pattern.exec(line.text) ?? []
  if (!text) return null

  const label = classifyLine({ ...line, text: introduction, marker: null })
  if (PHRASES.stepHeadings.matchesWhole(label.words)) return [label, classifyLine({ text })]
  if (label.kind !== 'ingredientHeading' && !introduction.endsWith(':')) return null

  // "Lentil soup: you need 1 onion, …" has two introductions.
  const lines =
    label.kind === 'ingredientHeading'
      ? splitList(text, introduction.endsWith(':') ? 0 : 1)
      : (splitIntroducedText({ text }, INTRODUCTIONS[1]) ?? splitList(text, 2))
  return lines && [label, ...lines]
}

function splitLine(line) {
  if (line.marker === 'number' || ['metadata', 'tip', 'boilerplate'].includes(line.kind) || !/[,;:] /.test(line.text))
    return line
  const introducedLines = splitIntroducedText(line, INTRODUCTIONS[0]) ?? splitIntroducedText(line, INTRODUCTIONS[1])
  return introducedLines ?? (line.kind !== 'instruction' ? splitList(line.text, 2) : null) ?? line
}

/** Gives each part of "400 g Mehl, 4 Eier", "Ingredients: 2 eggs, salt" or "Method: Whisk." a line of its own. */
export function splitInlineLists(lines) {
  return lines.flatMap(splitLine)
}
