import { hasCookingVerb, hasFinalVerb } from '../line/hasCommand'
import { endsMidPhrase, joinLines } from './joinLines'

export const MIN_COLUMN_WIDTH = 24
// Letters differ in width, so the full lines of one column differ in length.
const FULL_LINE_RATIO = 0.85
const WIDTH_WINDOW = 3
const TEXT_KINDS = ['phrase', 'sentence', 'instruction']

// A line is full when the first word of the next one would not have fitted on it.
function isFullLine(lines, index, paragraphStart) {
  const nearbyLines = lines.slice(Math.max(paragraphStart, index - WIDTH_WINDOW), index + WIDTH_WINDOW)
  const width = Math.max(...nearbyLines.map(line => line.text.length))
  const [nextWord] = lines[index + 1].text.split(' ', 1)
  return lines[index].text.length + 1 + nextWord.length >= FULL_LINE_RATIO * width
}

// The last item of a list can be as long as the first line of the method.
function isListItem(lines, index) {
  const [previousLine, line, nextLine] = [lines[index - 1], lines[index], lines[index + 1]]
  if (line.kind === 'ingredient') return previousLine?.kind === 'ingredient' || nextLine.kind === 'ingredient'
  return (
    previousLine?.kind === 'ingredient' &&
    line.kind === 'phrase' &&
    nextLine.kind === 'instruction' &&
    !hasCookingVerb(line)
  )
}

function startsNewBlock(line, previousLine) {
  if (line.marker || line.kind === 'tip' || (line.followsBlankLine && !endsMidPhrase(previousLine))) return true
  if (previousLine.endsSentence) return !TEXT_KINDS.includes(line.kind)
  return line.kind.endsWith('Heading') && line.words.length === 1
}

function continuesOnNextLine(lines, index, paragraphStart) {
  const [line, nextLine] = [lines[index], lines[index + 1]]
  if (line.text.length < MIN_COLUMN_WIDTH || !nextLine || startsNewBlock(nextLine, line)) return false
  // Only a list marker shows that the next sentence belongs to the same step.
  if (line.endsSentence) return lines[paragraphStart].marker !== null && isFullLine(lines, index, paragraphStart)
  if (index > paragraphStart || endsMidPhrase(line)) return true
  if (line.marker === 'heading' || ['metadata', 'boilerplate'].includes(line.kind) || line.text.endsWith(':'))
    return false
  return !isListItem(lines, index) && !hasFinalVerb(line) && isFullLine(lines, index, paragraphStart)
}

function joinParagraph(lines) {
  if (!lines.at(-1).endsSentence && !lines[0].marker) return lines

  // A step that is joined to boilerplate would be removed with it.
  const paragraph = joinLines(lines)
  return paragraph.kind === 'boilerplate' ? lines : [paragraph]
}

/** Joins the lines of each hard-wrapped paragraph. */
export function joinWrappedLines(lines) {
  const paragraphs = []
  let start = 0
  while (start < lines.length) {
    let end = start
    while (continuesOnNextLine(lines, end, start)) end++
    paragraphs.push(joinParagraph(lines.slice(start, end + 1)))
    start = end + 1
  }
  return paragraphs.flat()
}
