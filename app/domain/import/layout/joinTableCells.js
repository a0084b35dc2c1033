import { classifyLine } from '../line/classifyLine'
import { isUnitOnly } from '../line/lineShapes'

const BARE_INTEGER = /^\d+$/
const TABLE_KINDS = ['amount', 'phrase']
const TABLE_WINDOW = 6

function countLeadingLines(lines, start, kind) {
  let end = start
  while (lines[end]?.kind === kind) end++
  return end - start
}

// A table has several separated amounts, unlike "3 cloves" in a list. Bare integers alone number steps or pages.
function isInAmountTable(lines, index) {
  const nearbyLines = lines.slice(Math.max(0, index - TABLE_WINDOW), index + TABLE_WINDOW)
  const amountLines = nearbyLines.filter(line => line.kind === 'amount')
  return amountLines.length > 1 && amountLines.some(line => !BARE_INTEGER.test(line.text))
}

// Returns how many of the `amountCount` amounts before `index` have their names from `index` on.
function countNamedAmounts(lines, index, amountCount) {
  const nameCount = countLeadingLines(lines, index, 'phrase')
  if (nameCount === 0 || lines[index].marker || !isInAmountTable(lines, index)) return 0
  return nameCount >= amountCount ? amountCount : 1
}

function joinCells(amountLine, nextLine) {
  return classifyLine({ text: `${amountLine.text} ${nextLine.text}`, marker: amountLine.marker })
}

// A table can have one cell each for the number, the unit and the name.
function joinNumbersAndUnits(lines) {
  const isUnitCell = index =>
    lines[index - 1]?.kind === 'amount' &&
    lines[index - 1].words.length === 0 &&
    lines[index + 1]?.kind === 'phrase' &&
    isUnitOnly(lines[index].foldedText)
  return lines
    .map((line, index) => (isUnitCell(index + 1) ? joinCells(line, lines[index + 1]) : line))
    .filter((line, index) => !isUnitCell(index))
}

// Only the end of a table shows that its names come first: the last amount has no name after it.
function joinNamesBeforeAmounts(lines) {
  const isRowEnd = index => lines[index]?.kind === 'amount' && lines[index - 1]?.kind === 'phrase'
  const joinedLines = [...lines]
  for (let end = 0; end < lines.length; end++) {
    const isTableEnd = isRowEnd(end) && isRowEnd(end - 2) && !TABLE_KINDS.includes(lines[end + 1]?.kind)
    if (!isTableEnd || !isInAmountTable(lines, end)) continue

    let start = end
    while (isRowEnd(start - 2)) start -= 2
    if (lines[start - 2]?.kind === 'amount') continue

    for (let index = start; index <= end; index += 2) {
      joinedLines[index] = joinCells(lines[index], lines[index - 1])
      joinedLines[index - 1] = null
    }
  }
  return joinedLines.filter(Boolean)
}

function joinAmountsBeforeNames(lines) {
  const joinedLines = [...lines]
  for (let start = 0; start < lines.length; start++) {
    const amountCount = countLeadingLines(lines, start, 'amount')
    if (amountCount === 0) continue

    start += amountCount
    const rowCount = countNamedAmounts(lines, start, amountCount)
    for (let nameIndex = start; nameIndex < start + rowCount; nameIndex++) {
      joinedLines[nameIndex - rowCount] = joinCells(lines[nameIndex - rowCount], lines[nameIndex])
      joinedLines[nameIndex] = null
    }
  }
  return joinedLines.filter(Boolean)
}

/**
 * Joins each amount that stands on a line of its own with its name. A table gives the two in turn, in either order;
 * text recognition can give the whole column of amounts first.
 */
export function joinTableCells(lines) {
  return joinAmountsBeforeNames(joinNamesBeforeAmounts(joinNumbersAndUnits(lines)))
}
