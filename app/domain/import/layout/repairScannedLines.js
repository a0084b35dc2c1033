import { classifyLine } from '../line/classifyLine'
import { hasCookingVerb, hasFinalVerb } from '../line/hasCommand'
import { UNIT } from '../line/lineShapes'
import { buildVocabularySource, PHRASES } from '../vocabulary/pageVocabulary'
import { endsMidPhrase, joinLines } from './joinLines'

const COLUMN_WIDTHS = { min: 24, max: 130 }
// Letters differ in width, so the full lines of one column differ in length.
const LINE_RATIOS = { short: 0.75, full: 0.85 }
const WIDTH_WINDOW = 3
const TEXT_KINDS = ['phrase', 'sentence', 'instruction']
const LIST_KINDS = ['ingredient', 'amount', 'ingredientHeading']
const PAGE_NUMBER = /^\d{2,3}$/
// "48 Soups", "Soups 49"
const PAGE_HEADER = /^(?:\d{2,3} \D{3,30}|\D{3,30} \d{2,3})$/
// "I cup", "Y2 tsp", "V4 tsp"
const MISREAD_AMOUNT = new RegExp(`^(?:[Il|]|[YV]([24]))(?= ${UNIT} )`, 'i')
// "11 Milch" for "1 l Milch"
const MISREAD_LITER = new RegExp(String.raw`^(\d(?:[.,/]\d)?) ?[1|i] (?=.*${buildVocabularySource('liquids')}$)`)

const isUnfinishedText = line =>
  TEXT_KINDS.includes(line?.kind) && !line.endsSentence && line.text.length >= COLUMN_WIDTHS.min

// An ingredient between two lines of one sentence
function interruptsSentence(line, index, lines) {
  if (line.kind !== 'ingredient' || !isUnfinishedText(lines[index - 1]) || !lines[index + 1]?.endsSentence) return false
  return line.text.length < LINE_RATIOS.short * lines[index - 1].text.length
}

function breaksSentence(line, index, lines) {
  const nextLine = lines[index + 1]
  if (line.text.length < COLUMN_WIDTHS.min || !nextLine || nextLine.marker) return false
  return (
    endsMidPhrase(line) || (isUnfinishedText(line) && nextLine.endsSentence && nextLine.text.length < line.text.length)
  )
}

function repairAmount(line) {
  if (line.kind !== 'phrase' && line.kind !== 'ingredient') return line
  const liter = MISREAD_LITER.exec(line.foldedText)
  const text = liter
    ? `${liter[1]} l ${line.text.slice(liter[0].length)}`
    : line.text.replace(MISREAD_AMOUNT, (match, denominator) => ({ 2: '½', 4: '¼' })[denominator] ?? '1')
  return text === line.text ? line : classifyLine({ ...line, text })
}

// A header stays as boilerplate, so that the cook can restore a title that only looks like one.
function removePageMargin(line, index, lines) {
  const [previousLine, nextLine] = [lines[index - 1], lines[index + 1]]
  const isOutsideList = ![previousLine, nextLine, lines[index + 2]].some(other => LIST_KINDS.includes(other?.kind))
  if (PAGE_NUMBER.test(line.text) && (isOutsideList || nextLine?.endsSentence)) return []
  const isHeader = ['phrase', 'ingredient'].includes(line.kind) && PAGE_HEADER.test(line.text) && !line.endsSentence
  return isHeader && isOutsideList && (previousLine?.endsSentence ?? true) ? { ...line, kind: 'boilerplate' } : line
}

// "Chapter three" and "Soups and stews" above the title
function markChapterHeaders(lines) {
  const titleIndex = lines.findIndex(({ words, marker }) => marker || !PHRASES.chapterNames.matchesLine(words))
  if (titleIndex < 1 || !TEXT_KINDS.includes(lines[titleIndex].kind) || lines[titleIndex].marker) return lines
  const isListed = ['ingredient', 'phrase'].includes(lines[titleIndex + 1]?.kind)
  if (isListed && lines[0].text !== lines[0].text.toUpperCase()) return lines
  return lines.map((line, index) => (index < titleIndex ? { ...line, kind: 'boilerplate' } : line))
}

// A recognizer that orders lines from top to bottom alternates between the ingredient column and the method column.
function separateColumns(lines) {
  const interruptions = lines.filter(interruptsSentence)
  if (interruptions.length < 2) return lines

  const maxLength = LINE_RATIOS.short * lines[lines.indexOf(interruptions[0]) - 1].text.length
  const start = lines.findIndex(line => LIST_KINDS.includes(line.kind))
  const isInFirstColumn = ({ kind, text }, index) =>
    index < start || LIST_KINDS.includes(kind) || (kind === 'phrase' && text.length < maxLength)
  return [...lines.filter(isInFirstColumn), ...lines.filter((line, index) => !isInFirstColumn(line, index))]
}

// A line is full when the first word of the next one would not have fitted on it.
function isFullLine(lines, index, paragraphStart) {
  const nearbyLines = lines.slice(Math.max(paragraphStart, index - WIDTH_WINDOW), index + WIDTH_WINDOW)
  const width = Math.max(...nearbyLines.map(line => line.text.length))
  return `${lines[index].text} ${lines[index + 1].text.split(' ', 1)[0]}`.length >= LINE_RATIOS.full * width
}

function continuesOnNextLine(lines, index, paragraphStart) {
  const [line, nextLine] = [lines[index], lines[index + 1]]
  if (line.text.length < COLUMN_WIDTHS.min || !nextLine || nextLine.marker) return false
  if (endsMidPhrase(line)) return true
  if (nextLine.followsBlankLine || (nextLine.kind.endsWith('Heading') && nextLine.words.length === 1)) return false
  const isFull = isFullLine(lines, index, paragraphStart)
  // Only a list marker shows that the next sentence belongs to the same step.
  if (line.endsSentence) return isFull && lines[paragraphStart].marker !== null && TEXT_KINDS.includes(nextLine.kind)
  if (index > paragraphStart) return true

  // The last item of a list can be as long as the first line of the method.
  const isListItem =
    [lines[index - 1]?.kind, nextLine.kind].includes('ingredient') &&
    (line.kind === 'ingredient' || !hasCookingVerb(line))
  const isComplete = line.marker === 'heading' || ['metadata', 'boilerplate'].includes(line.kind) || hasFinalVerb(line)
  return isFull && !isListItem && !isComplete && !line.text.endsWith(':')
}

function joinWrappedLines(lines) {
  const paragraphs = []
  for (let start = 0, end = 0; start < lines.length; start = ++end) {
    while (continuesOnNextLine(lines, end, start)) end++
    const paragraphLines = lines.slice(start, end + 1)
    paragraphs.push(lines[end].endsSentence || lines[start].marker ? joinLines(paragraphLines) : paragraphLines)
  }
  return paragraphs.flat()
}

/** Undoes the page layout, the line wrapping and common misreadings in recognized text. */
export function repairScannedLines(pageLines) {
  const lines = markChapterHeaders(pageLines)
  const isWrapped = lines.some(breaksSentence) || lines.some(interruptsSentence)
  if (!isWrapped || lines.some(line => line.text.length > COLUMN_WIDTHS.max)) return lines
  return joinWrappedLines(separateColumns(lines.map(repairAmount).flatMap(removePageMargin)))
}
