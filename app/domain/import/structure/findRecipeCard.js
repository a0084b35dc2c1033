import { isPrice } from '../line/lineShapes'
import { PHRASES } from '../vocabulary/pageVocabulary'
import { resemblesItem } from './findLabels'
import { findMethod, isStep } from './findMethod'
import { removeCopies } from './removeCopies'

const MIN_PAGE_COUNTS = { lines: 25, signs: 3 }
const MAX_PART_COUNT = 4
const MAX_GAP_LINES = { controls: 4, list: 8, heading: 14 }

/** Returns whether `lines` have the buttons and footers of a site around the recipe. Otherwise they are a note. */
export function isWebPage(lines) {
  const signs = lines.filter(({ kind }) => kind === 'boilerplate' || kind === 'endHeading')
  const markedHeadings = lines.filter(({ marker }) => marker === 'heading')
  return lines.length >= MIN_PAGE_COUNTS.lines && signs.length >= MIN_PAGE_COUNTS.signs + markedHeadings.length
}

function takeUntil(lines, predicate) {
  const end = lines.findIndex(predicate)
  return end === -1 ? lines : lines.slice(0, end)
}

const closesList = ({ kind, words, endsSentence }) =>
  kind === 'stepHeading' || (kind === 'instruction' && endsSentence) || PHRASES.ingredientHeadings.matchesWhole(words)

// Returns each run of lines with amounts as { start, end, amountCount }.
function findLists(lines) {
  const lists = []
  let list = null
  lines.forEach((line, index) => {
    if (list && (closesList(line) || index - list.end > MAX_GAP_LINES.list)) list = null
    if (line.kind !== 'ingredient') return
    if (!list) lists.push((list = { start: index, amountCount: 0 }))
    list.end = index + 1
    list.amountCount++
  })
  return lists
}

// A blog discusses its ingredients above the recipe card, and a sidebar has other lists with numbers.
function describeList(lines, list) {
  const linesAbove = lines.slice(Math.max(0, list.start - MAX_GAP_LINES.heading), list.start)
  const heading = linesAbove.findLast(({ kind }) => kind === 'ingredientHeading')
  const linesBelow = lines.slice(list.end, list.end + MAX_GAP_LINES.heading)
  const precedesMethod = linesBelow.some(({ kind }) => kind === 'stepHeading')
  const signCount = [list.amountCount > 1, list.amountCount > 2, heading, precedesMethod].filter(Boolean).length
  // Without a heading, a list can open with a group label or with items that have no amount.
  const isItem = line => line.kind === 'phrase' && (line.marker || line.text.endsWith(':') || resemblesItem(line))
  const firstIndex = heading ? linesAbove.indexOf(heading) : linesAbove.findLastIndex(line => !isItem(line)) + 1
  return { ...list, signCount, cardStart: list.start - linesAbove.length + firstIndex }
}

// The controls for the yield stand between the heading and the yield, and a shop's products above their prices.
function isListControl({ kind, text }, index, lines) {
  const header = takeUntil(lines.slice(0, MAX_GAP_LINES.controls), line => line.kind === 'ingredient')
  const isAboveYield = index > 0 && index < header.findLastIndex(line => line.kind === 'metadata')
  if (isAboveYield || (index === 1 && kind === 'amount')) return true
  return !/^[\d¼-¾]/.test(text) && isPrice(lines[index + 1]?.foldedText ?? '')
}

function findNoteLines(linesBelow) {
  const index = linesBelow.findIndex(({ kind }) => kind === 'noteHeading')
  const endsNotes = ({ kind, marker }, offset) => offset > 0 && !marker && !/tip|instruction|sentence/.test(kind)
  return index === -1 || index > MAX_GAP_LINES.heading ? [] : takeUntil(linesBelow.slice(index), endsNotes)
}

/** Returns the lines of a web page from its first ingredient list to its last step, and the recipe's notes. */
export function findRecipeCard(lines) {
  const lists = findLists(lines).map(list => describeList(lines, list))
  const compareLists = (first, second) => first.signCount - second.signCount || first.amountCount - second.amountCount
  const bestList = [...lists].sort(compareLists).at(-1)
  if (!bestList) return lines

  // The best list can be a later part of the recipe. Then the method of the first part runs on past it.
  const parts = lists.filter(part => part.start <= bestList.start && part.signCount === bestList.signCount)
  const cards = parts.slice(-MAX_PART_COUNT).map(part => ({ list: part, method: findMethod(lines, part) }))
  const enclosesBestList = card => card.method.start < bestList.start && card.method.end > bestList.start
  const { list, method } = cards.find(enclosesBestList) ?? cards.at(-1)

  // Up to the method, the list goes on until a question or a heading such as "Helpful for the preparation".
  const gapLines = lines.slice(list.end, method.start)
  const listTail = takeUntil(gapLines, ({ kind, text }) => text.endsWith('?') || kind === 'stepHeading')
  const cardLines = new Set([
    ...[...lines.slice(list.cardStart, list.end), ...listTail].filter((...args) => !isListControl(...args)),
    ...gapLines.filter(line => isStep(line) && line.endsSentence),
    ...lines.slice(method.start, method.end),
    ...findNoteLines(lines.slice(method.end)),
  ])
  return removeCopies(lines.filter(line => cardLines.has(line)))
}
