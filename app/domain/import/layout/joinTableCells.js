import { findMatches } from '../../text/findMatches'
import { classifyLine } from '../line/classifyLine'
import { isUnitOnly } from '../line/lineShapes'

const TABLE_WINDOW = 12
// Each pattern reads the cell codes of getCellCode. Only its end shows that a table has the names first: the last
// amount has no name after it.
const NAME_FIRST_TABLE = /(?<![na])(?:p[na]){2,}(?![nap])/g
// One amount and its name, or a whole column of amounts and then their names, as text recognition gives them.
const AMOUNTS_BEFORE_NAMES = /(?<![na])([na]+)(p+)/g
// "200", "g" and "Mehl"
const AMOUNT_BEFORE_TWO_CELLS = /[na](?=.p)/g

// "n" is a bare integer, "a" another amount, "p" a phrase that can be a name, and "-" any other line.
function getCellCode({ kind, text, marker }) {
  if (kind === 'amount') return /^\d+$/.test(text) ? 'n' : 'a'
  const isName = kind === 'phrase' ? !text.endsWith(':') : kind === 'sentence' && text.endsWith(')')
  return isName && !marker ? 'p' : '-'
}

// A table has several separated amounts, unlike "3 cloves" in a list. Bare integers alone number steps or pages.
function isInTable(codes, index) {
  return /a.*[na]|n.*a/.test(codes.slice(Math.max(0, index - TABLE_WINDOW), index + TABLE_WINDOW))
}

// Each of the `pairs` is the index of an amount and the index of the cell to append to it.
function joinPairs(lines, pairs) {
  const joinedLines = [...lines]
  for (const [amountIndex, cellIndex] of pairs) {
    const amountLine = lines[amountIndex]
    joinedLines[amountIndex] = classifyLine({ ...amountLine, text: `${amountLine.text} ${lines[cellIndex].text}` })
    joinedLines[cellIndex] = null
  }
  return joinedLines.filter(Boolean)
}

function findUnitPairs(codes, lines) {
  return findMatches(codes, AMOUNT_BEFORE_TWO_CELLS)
    .filter(({ index }) => lines[index].words.length === 0 && isUnitOnly(lines[index + 1].foldedText))
    .map(({ index }) => [index, index + 1])
}

function findNameFirstPairs(codes) {
  return findMatches(codes, NAME_FIRST_TABLE)
    .filter(({ 0: table, index }) => isInTable(codes, index + table.length - 1))
    .flatMap(({ 0: table, index }) =>
      Array.from({ length: table.length / 2 }, (_, row) => [index + 2 * row + 1, index + 2 * row]),
    )
}

function findAmountFirstPairs(codes) {
  return findMatches(codes, AMOUNTS_BEFORE_NAMES).flatMap(({ 1: amounts, 2: names, index }) => {
    const nameIndex = index + amounts.length
    if (!isInTable(codes, nameIndex)) return []
    const length = names.length >= amounts.length ? amounts.length : 1
    return Array.from({ length }, (_, row) => [nameIndex - length + row, nameIndex + row])
  })
}

/** Joins each amount that stands on a line of its own with its unit and its name. */
export function joinTableCells(lines) {
  const pairFinders = [findUnitPairs, findNameFirstPairs, findAmountFirstPairs]
  return pairFinders.reduce(
    (result, findPairs) => joinPairs(result, findPairs(result.map(getCellCode).join(''), result)),
    lines,
  )
}
