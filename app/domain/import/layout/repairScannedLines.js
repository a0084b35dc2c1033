import { classifyLine } from '../line/classifyLine'
import { startsWithUnit } from '../line/lineShapes'
import { buildVocabularySource, PHRASES } from '../vocabulary/pageVocabulary'
import { endsMidPhrase } from './joinLines'
import { joinWrappedLines, MIN_COLUMN_WIDTH } from './joinWrappedLines'

const MAX_COLUMN_WIDTH = 130
const SHORT_LINE_RATIO = 0.75
const MIN_INTERLEAVED_LINES = 2
const INNER_SENTENCE_END = /[a-z]{4}[.!?] [a-z]/
const PAGE_NUMBER = /^\d{2,3}$/
const PAGE_HEADER = /^(?:\d{2,3} [^\d]{3,30}|[^\d]{3,30} \d{2,3})$/
const LIST_KINDS = ['ingredient', 'amount', 'ingredientHeading']
const MISREAD_AMOUNTS = [
  { pattern: /^[Il|] /, replacement: '1 ' },
  { pattern: /^[YV]2 /, replacement: '½ ' },
  { pattern: /^[YV]4 /, replacement: '¼ ' },
]
// "1 l Milch" is often read as "11 Milch".
const MISREAD_LITER = /^(\d(?:[.,/]\d)?) ?[1|I] /
const LIQUID = new RegExp(`${buildVocabularySource('liquids')}$`)

const isUnfinishedText = line => ['phrase', 'instruction'].includes(line?.kind) && !line.endsSentence && !line.marker

function interruptsSentence(line, index, lines) {
  const previousLine = lines[index - 1]
  if (line.kind !== 'ingredient' || line.endsSentence || !isUnfinishedText(previousLine)) return false
  if (previousLine.text.length < MIN_COLUMN_WIDTH || !lines[index + 1]?.endsSentence) return false
  return line.text.length < SHORT_LINE_RATIO * previousLine.text.length
}

function breaksSentence(line, index, lines) {
  const nextLine = lines[index + 1]
  if (line.text.length < MIN_COLUMN_WIDTH || line.endsSentence || !nextLine || nextLine.marker) return false
  if (endsMidPhrase(line)) return true
  if (line.kind === 'ingredient') return false
  return (nextLine.endsSentence && nextLine.text.length < line.text.length) || INNER_SENTENCE_END.test(line.foldedText)
}

function isHardWrapped(lines) {
  return (
    lines.every(line => line.text.length <= MAX_COLUMN_WIDTH) &&
    (lines.some(breaksSentence) || lines.some(interruptsSentence))
  )
}

function repairAmount(line) {
  if (line.kind === 'ingredient' && MISREAD_LITER.test(line.text) && LIQUID.test(line.foldedText)) {
    return classifyLine({ ...line, text: line.text.replace(MISREAD_LITER, '$1 l ') })
  }
  if (line.kind !== 'phrase' || line.words.length < 3) return line

  const misreading = MISREAD_AMOUNTS.find(({ pattern }) => pattern.test(line.text))
  if (!misreading || !startsWithUnit(line.foldedText.slice(line.text.indexOf(' ') + 1))) return line
  return classifyLine({ ...line, text: line.text.replace(misreading.pattern, misreading.replacement) })
}

function isOutsideList(lines, index) {
  return ![lines[index - 1], lines[index + 1], lines[index + 2]].some(line => LIST_KINDS.includes(line?.kind))
}

function isPageNumber(lines, index) {
  if (!PAGE_NUMBER.test(lines[index].text) || lines[index - 1]?.kind === 'metadata') return false
  return lines[index + 1]?.endsSentence || isOutsideList(lines, index)
}

function isPageHeader(lines, index) {
  const { text, kind, marker, endsSentence } = lines[index]
  if (marker || kind === 'metadata' || kind === 'instruction' || endsSentence || !PAGE_HEADER.test(text)) return false
  return (index === 0 || lines[index - 1].endsSentence) && isOutsideList(lines, index)
}

// A header stays as boilerplate, so that the cook can restore a title that only looks like one.
function removePageMargins(lines) {
  return lines
    .map((line, index) => (isPageHeader(lines, index) ? { ...line, kind: 'boilerplate' } : line))
    .filter((line, index) => !isPageNumber(lines, index))
}

// "Chapter three" and "Soups and stews" above the title
function markChapterHeaders(lines) {
  const titleIndex = lines.findIndex(({ words, marker }) => marker || !PHRASES.chapterNames.matchesLine(words))
  const hasTitle =
    ['phrase', 'instruction'].includes(lines[titleIndex]?.kind) &&
    !lines[titleIndex].marker &&
    (lines[0].text === lines[0].text.toUpperCase() || !['ingredient', 'phrase'].includes(lines[titleIndex + 1]?.kind))
  return lines.map((line, index) => (hasTitle && index < titleIndex ? { ...line, kind: 'boilerplate' } : line))
}

// A recognizer that orders lines from top to bottom alternates between the ingredient column and the method column.
function separateColumns(lines) {
  const interruptions = lines.filter(interruptsSentence)
  if (interruptions.length < MIN_INTERLEAVED_LINES) return lines

  const width = lines[lines.indexOf(interruptions[0]) - 1].text.length
  const start = lines.findIndex(line => LIST_KINDS.includes(line.kind))
  const isListLine = ({ kind, text, endsSentence }) =>
    !endsSentence && (LIST_KINDS.includes(kind) || (kind === 'phrase' && text.length < SHORT_LINE_RATIO * width))
  const columnLines = lines.slice(start)
  return [...lines.slice(0, start), ...columnLines.filter(isListLine), ...columnLines.filter(line => !isListLine(line))]
}

/** Undoes the page layout and common misreadings in recognized text. */
export function repairScannedLines(pageLines) {
  const lines = markChapterHeaders(pageLines)
  if (!isHardWrapped(lines)) return lines
  return joinWrappedLines(separateColumns(removePageMargins(lines.map(repairAmount))))
}
