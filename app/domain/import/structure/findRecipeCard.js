import { PHRASES } from '../vocabulary/pageVocabulary'
import { findMethod, isStatement, isStep, METHOD_END_KINDS } from './findMethod'
import { removeCopies } from './repetitions'

const MIN_PAGE_SIGN_COUNT = 3
const MIN_PAGE_LINE_COUNT = 25
const MAX_PART_COUNT = 6
const MAX_GAP_LINES = { list: 8, heading: 14, notes: 15 }
// "For the dough:", "Orange juice (fresh)", "The juice of 2 limes"
const ITEM_OR_LABEL = /[:)]$| of \d/

/** Returns whether `lines` have the buttons and footers of a site around the recipe. Otherwise they are a note. */
export function isWebPage(lines) {
  const signs = lines.filter(({ kind }) => kind === 'boilerplate' || kind === 'endHeading')
  const markedHeadings = lines.filter(({ marker }) => marker === 'heading')
  return lines.length >= MIN_PAGE_LINE_COUNT && signs.length >= MIN_PAGE_SIGN_COUNT + markedHeadings.length
}

function takeUntil(lines, predicate) {
  const end = lines.findIndex(predicate)
  return end === -1 ? lines : lines.slice(0, end)
}

/** Returns the lines above the recipe when a button or an ad among them shows that they are a site's story. */
export function findStoryLines(lines) {
  const introduction = takeUntil(lines, ({ kind }) => ['ingredient', 'tip'].includes(kind) || kind.endsWith('Heading'))
  return new Set(introduction.some(({ kind }) => kind === 'boilerplate') ? introduction : [])
}

function closesList({ kind, words, endsSentence }) {
  if (kind === 'instruction') return endsSentence
  return kind === 'stepHeading' || METHOD_END_KINDS.includes(kind) || PHRASES.ingredientHeadings.matchesWhole(words)
}

// Returns each run of lines with amounts as { start, end, amountCount }.
function findLists(lines) {
  const lists = []
  let list = null
  lines.forEach((line, index) => {
    if (list && (closesList(line) || index - list.end > MAX_GAP_LINES.list)) list = null
    if (line.kind !== 'ingredient') return
    if (!list) lists.push({ start: index, amountCount: 0 })
    list = lists.at(-1)
    list.end = index + 1
    list.amountCount++
  })
  return lists
}

function findListHeading(lines, { start }) {
  return lines
    .slice(Math.max(0, start - MAX_GAP_LINES.heading), start)
    .findLast(({ kind }) => kind === 'ingredientHeading')
}

// A blog discusses its ingredients above the recipe card, and a sidebar has other lists with numbers.
function countCardSigns(lines, list) {
  const linesBelow = lines.slice(list.end, list.end + MAX_GAP_LINES.heading)
  const stepHeading = linesBelow.find(({ kind }) => kind === 'stepHeading')
  const signs = {
    hasTwoAmounts: list.amountCount > 1,
    hasThreeAmounts: list.amountCount > 2,
    hasHeading: findListHeading(lines, list) !== undefined,
    precedesSentences: linesBelow.some(({ endsSentence }) => endsSentence),
    precedesStepHeading: stepHeading !== undefined,
    precedesPlainStepHeading: PHRASES.stepHeadings.matchesWhole(stepHeading?.words ?? []),
  }
  return Object.values(signs).filter(Boolean).length
}

// Without a heading, a list can open with a group label or with items that have no amount.
function findListStart(lines, list) {
  const heading = findListHeading(lines, list)
  const isItem = ({ kind, marker, text, words }) =>
    kind === 'phrase' &&
    (marker || ITEM_OR_LABEL.test(text) || PHRASES.staples.matchesEnd(words) || PHRASES.groupLabels.matchesLine(words))
  return heading ? lines.indexOf(heading) : lines.slice(0, list.start).findLastIndex(line => !isItem(line)) + 1
}

// Up to the method, the list goes on until a question or a heading such as "Helpful for the preparation".
function findGapLines(lines) {
  const opensOtherSection = ({ kind, text, words }) =>
    text.endsWith('?') || (kind === 'stepHeading' && !PHRASES.stepHeadings.matchesStart(words))
  return [...takeUntil(lines, opensOtherSection), ...lines.filter(line => isStep(line) && line.endsSentence)]
}

function findNoteLines(linesBelow) {
  const index = linesBelow.slice(0, MAX_GAP_LINES.notes).findIndex(({ kind }) => kind === 'noteHeading')
  const endsNotes = (line, offset) => offset > 0 && line.kind !== 'tip' && !isStep(line) && !isStatement(line)
  return index === -1 ? [] : takeUntil(linesBelow.slice(index, index + MAX_GAP_LINES.notes), endsNotes)
}

const measureCard = (lines, list) => ({ list, start: findListStart(lines, list), ...findMethod(lines, list) })

/** Returns the lines of a web page from its first ingredient list to its last step, and the recipe's notes. */
export function findRecipeCard(lines) {
  const lists = findLists(lines).map(list => ({ ...list, signCount: countCardSigns(lines, list) }))
  const compareLists = (first, second) => first.signCount - second.signCount || first.amountCount - second.amountCount
  const bestList = [...lists].sort(compareLists).at(-1)
  if (!bestList) return lines

  // The best list can be a later part of the recipe. Then the method of the part above it runs on to it.
  let card = measureCard(lines, bestList)
  for (const list of lists.slice(0, lists.indexOf(bestList)).reverse().slice(0, MAX_PART_COUNT)) {
    if (list.signCount < bestList.signCount - 1) continue
    const part = measureCard(lines, list)
    if (part.methodStart >= list.end && part.methodStart < card.start && part.end > card.start) card = part
  }

  const cardLines = new Set([
    ...lines.slice(card.start, card.list.end),
    ...findGapLines(lines.slice(card.list.end, card.methodStart)),
    ...lines.slice(card.methodStart, card.end),
    ...findNoteLines(lines.slice(card.end)),
  ])
  return removeCopies(lines.filter(line => cardLines.has(line)))
}
