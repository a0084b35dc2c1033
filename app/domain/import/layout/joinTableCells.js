import { findMatches } from '../../text/findMatches'
import { classifyLine } from '../line/classifyLine'
import { isAmountOnly } from '../line/lineShapes'

const TABLE_WINDOW = 12
// Each pattern reads the cell codes of getCellCode. Only its end shows that a table has the names first: the last
// amount has no name after it.
const NAME_FIRST_TABLE = /(?<![na])(?:p[na]){2,}(?![nap])/g
// One amount and its name, or a whole column of amounts and then their names, as text recognition gives them.
const AMOUNTS_BEFORE_NAMES = /(?<![na])([na]+)(p+)/g

// "n" is a bare integer, "a" another amount, "p" a phrase that can be a name, and "-" any other line.
function getCellCode({ kind, text, marker }) {
  if (kind === 'amount') return /^\d+$/.test(text) ? 'n' : 'a'
  return kind === 'phrase' && !text.endsWith(':') && !marker ? 'p' : '-'
}

// A table has several separated amounts, unlike "3 cloves" in a list. Bare integers alone number steps or pages.
const isInTable = (codes, index) =>
  /a.*[na]|n.*a/.test(codes.slice(Math.max(0, index - TABLE_WINDOW), index + TABLE_WINDOW))

// "200", "g" and "Mehl". Each pair is the index of an amount and the index of the cell to append to it.
const findUnitPairs = (codes, lines) =>
  findMatches(codes, /[na](?=.p)/g)
    .filter(({ index }) => lines[index].words.length === 0 && isAmountOnly(`1 ${lines[index + 1].foldedText}`))
    .map(({ index }) => [index, index + 1])

const findNameFirstPairs = codes =>
  findMatches(codes, NAME_FIRST_TABLE).flatMap(({ 0: table, index }) => {
    const length = isInTable(codes, index + table.length - 1) ? table.length / 2 : 0
    return Array.from({ length }, (_, row) => [index + 2 * row + 1, index + 2 * row])
  })

const findAmountFirstPairs = codes =>
  findMatches(codes, AMOUNTS_BEFORE_NAMES).flatMap(({ 1: amounts, 2: names, index }) => {
    const nameIndex = index + amounts.length
    const length = names.length >= amounts.length ? amounts.length : 1
    const pairs = Array.from({ length }, (_, row) => [nameIndex - length + row, nameIndex + row])
    return isInTable(codes, nameIndex) ? pairs : []
  })

function joinPairs(lines, findPairs) {
  const joinedLines = [...lines]
  for (const [index, cellIndex] of findPairs(lines.map(getCellCode).join(''), lines)) {
    joinedLines[index] = classifyLine({ ...lines[index], text: `${lines[index].text} ${lines[cellIndex].text}` })
    joinedLines[cellIndex] = null
  }
  return joinedLines.filter(Boolean)
}

/** Joins each amount that stands on a line of its own with its unit and its name. */
export const joinTableCells = lines =>
  [findUnitPairs, findNameFirstPairs, findAmountFirstPairs].reduce(joinPairs, lines)
