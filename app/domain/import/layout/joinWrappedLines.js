import { endsMidPhrase, joinLines } from '../line/joinLines'
import { isCookingVerb } from '../line/lineShapes'

export const MIN_COLUMN_WIDTH = 24
// Letters differ in width, so the full lines of one column differ in length.
const FULL_LINE_RATIO = 0.85
const WIDTH_WINDOW = 3
const HEADING_KINDS = ['ingredientHeading', 'stepHeading', 'endHeading']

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
  return previousLine?.kind === 'ingredient' && isCookingVerb(nextLine.words[0]) && !line.words.some(isCookingVerb)
}

function startsNewBlock(line, previousLine) {
  if (line.isNumbered || line.hasBullet || line.isMarkedHeading) return true
  if (previousLine.endsSentence) return line.kind !== 'phrase' && line.kind !== 'sentence'
  return HEADING_KINDS.includes(line.kind) && line.words.length === 1
}

function continuesOnNextLine(lines, index, paragraphStart) {
  const [line, nextLine] = [lines[index], lines[index + 1]]
  if (line.text.length < MIN_COLUMN_WIDTH || !nextLine || startsNewBlock(nextLine, line)) return false
  // Only a step number shows that the next sentence belongs to the same step.
  if (line.endsSentence) return lines[paragraphStart].isNumbered && isFullLine(lines, index, paragraphStart)
  if (index > paragraphStart || endsMidPhrase(line)) return true
  if (line.isMarkedHeading || line.kind === 'fact' || line.text.endsWith(':') || isListItem(lines, index)) return false
  return isFullLine(lines, index, paragraphStart)
}

function joinParagraph(lines) {
  if (!lines.at(-1).endsSentence && !lines[0].isNumbered) return lines

  // A step that is joined to boilerplate would be removed with it.
  const paragraph = joinLines(lines)
  return paragraph.kind === 'control' ? lines : [paragraph]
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
