import { classifyLine } from '../line/classifyLine'
import { endsWithVerb, hasCookingVerb, hasFinalVerb, hasLeadingVerb } from '../line/hasCommand'
import { UNIT } from '../line/lineShapes'
import { buildVocabularySource } from '../vocabulary/pageVocabulary'
import { endsMidPhrase, joinLines } from './joinLines'

const COLUMN_WIDTHS = { min: 24, max: 130 }
// Letters differ in width, so the full lines of one column differ in length.
const FULL_LINE_RATIO = 0.85
const WIDTH_WINDOW = 3
// "48", "48 Soups", "Soups 49"
const PAGE_MARGIN = /^(?:\d{2,3}(?: \D{3,30})?|\D{3,30} \d{2,3})$/
// "I cup" for "1 cup", and "11 Milch" for "1 l Milch"
const MISREAD_ONE = new RegExp(`^[Il|](?= ${UNIT} )`, 'i')
const MISREAD_LITER = new RegExp(String.raw`^(\d(?:[.,/]\d)?) ?[1|i] (?=.*${buildVocabularySource('liquids')}$)`, 'i')

const isProse = line =>
  /phrase|sentence|instruction/.test(line?.kind) || line?.number || /^\S+: [^,]*,/.test(line?.text)
const isUnfinished = line => isProse(line) && !line.endsSentence && line.text.length >= COLUMN_WIDTHS.min

function repairAmount(line) {
  const text = line.text.replace(MISREAD_ONE, '1').replace(MISREAD_LITER, '$1 l ')
  return text === line.text ? line : classifyLine({ ...line, text })
}

// A page number or running header stands above the title or inside the method, and not among ingredients.
function isPageMargin({ kind, text }, index, lines) {
  const isInList = [lines[index - 1], lines[index + 1]].some(line => line?.kind === 'ingredient' && !line.endsSentence)
  return PAGE_MARGIN.test(text) && !isInList && (/^\d+$/.test(text) || (index === 0 && kind !== 'metadata'))
}

// A recognizer that orders lines from top to bottom puts the ingredient column between the lines of a sentence.
function separateColumns(lines) {
  const interruptsSentence = ({ kind }, index) =>
    kind === 'ingredient' && isUnfinished(lines[index - 1]) && lines[index + 1]?.endsSentence
  if (lines.filter(interruptsSentence).length < 2) return lines

  const start = lines.findIndex(({ kind }) => kind === 'ingredient')
  const isInMethod = (line, index) => index > start && (line.endsSentence || isUnfinished(line))
  return [...lines.filter((line, index) => !isInMethod(line, index)), ...lines.filter(isInMethod)]
}

// A line is full when the first word of the next one would not have fitted into the column.
function continuesOnNextLine(lines, index, paragraphStart) {
  const [line, nextLine] = [lines[index], lines[index + 1]]
  if (line.text.length < COLUMN_WIDTHS.min || /[:\udc00-\udfff]$/.test(line.text) || !nextLine || nextLine.marker)
    return false
  if (endsMidPhrase(line)) return true
  if (nextLine.followsBlankLine || /^\p{L}+:/u.test(nextLine.text) || nextLine.kind === 'stepHeading') return false

  const nearbyLines = lines.slice(Math.max(paragraphStart, index - WIDTH_WINDOW), index + WIDTH_WINDOW)
  const width = Math.max(...nearbyLines.map(({ text }) => text.length))
  const isFull = `${line.text} ${nextLine.text.split(' ', 1)[0]}`.length >= FULL_LINE_RATIO * width
  // Only a list marker shows that the next sentence belongs to the same step.
  if (line.endsSentence) return isFull && lines[paragraphStart].marker !== null && isProse(nextLine)
  if (/^\P{Ll}/u.test(nextLine.text) && (endsWithVerb(line.words) || hasLeadingVerb(nextLine.words))) return false
  // The title and the last item of a list can be as long as a line of the method.
  const isComplete = (!index || lines[index - 1].kind === 'ingredient') && !line.number && !hasCookingVerb(line)
  return index > paragraphStart || (isFull && isUnfinished(line) && !isComplete && !hasFinalVerb(line))
}

/** Undoes the page layout, the line wrapping and common misreadings in recognized text. */
export function repairScannedLines(pageLines) {
  const breaksSentence = (line, index) =>
    isUnfinished(line) && (endsMidPhrase(line) || pageLines.slice(index + 1, index + 3).some(next => next.endsSentence))
  if (!pageLines.some(breaksSentence) || pageLines.some(({ text }) => text.length > COLUMN_WIDTHS.max)) return pageLines

  const lines = separateColumns(pageLines.filter((...args) => !isPageMargin(...args)).map(repairAmount))
  const paragraphs = pageLines.filter(isPageMargin).map(line => ({ ...line, kind: 'header' }))
  for (let start = 0, end = 0; start < lines.length; start = ++end) {
    while (continuesOnNextLine(lines, end, start)) end++
    const paragraphLines = lines.slice(start, end + 1)
    paragraphs.push(lines[end].endsSentence || lines[start].marker ? joinLines(paragraphLines) : paragraphLines)
  }
  return paragraphs.flat()
}
