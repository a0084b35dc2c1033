import { classifyLine } from '../line/classifyLine'

const BARE_INTEGER = /^\d+$/
const TABLE_WINDOW = 6

function countLeadingLines(lines, start, kind) {
  let end = start
  while (lines[end]?.kind === kind) end++
  return end - start
}

// A bare integer is an amount only among other separated amounts. Elsewhere it numbers a step or a page.
function isInAmountTable(lines, index) {
  const nearbyLines = lines.slice(Math.max(0, index - TABLE_WINDOW), index + TABLE_WINDOW)
  return nearbyLines.some(line => line.kind === 'amount' && !BARE_INTEGER.test(line.text))
}

// Returns how many of the `amountCount` amounts before `index` have their names from `index` on.
function countNamedAmounts(lines, index, amountCount) {
  const nameCount = countLeadingLines(lines, index, 'phrase')
  if (nameCount === 0 || !isInAmountTable(lines, index)) return 0
  return nameCount >= amountCount ? amountCount : 1
}

/**
 * Joins each amount that stands on a line of its own with its name. A table gives the two in turn; text recognition
 * can give the whole column of amounts first.
 */
export function joinSplitIngredients(lines) {
  const joinedLines = [...lines]
  for (let start = 0; start < lines.length; start++) {
    const amountCount = countLeadingLines(lines, start, 'amount')
    if (amountCount === 0) continue

    start += amountCount
    const rowCount = countNamedAmounts(lines, start, amountCount)
    for (let nameIndex = start; nameIndex < start + rowCount; nameIndex++) {
      const { text, hasBullet } = lines[nameIndex - rowCount]
      joinedLines[nameIndex - rowCount] = classifyLine({ text: `${text} ${lines[nameIndex].text}`, hasBullet })
      joinedLines[nameIndex] = null
    }
  }
  return joinedLines.filter(Boolean)
}
