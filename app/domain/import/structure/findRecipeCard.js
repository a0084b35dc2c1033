import { PHRASES } from '../vocabulary/pageVocabulary'
import { findMethod, isStatement, isStep, METHOD_END_KINDS } from './findMethod'
import { removeCopies } from './repetitions'

const MIN_PAGE_SIGN_COUNT = 3
const MIN_PAGE_LINE_COUNT = 25
const MAX_PART_COUNT = 6
const MAX_GAP_LINES = { list: 8, heading: 14, metadata: 25, notes: 15 }
function findIndexWithin(lines, start, lineCount, predicate) {
  const offset = lines.slice(start, start + lineCount).findIndex(predicate)
  return offset === -1 ? undefined : start + offset
}

/** Returns whether `lines` have the buttons and footers of a site around the recipe. Otherwise they are a note. */
export function isWebPage(lines) {
  const signs = lines.filter(({ kind }) => kind === 'boilerplate' || kind === 'endHeading')
  const markedHeadings = lines.filter(({ marker }) => marker === 'heading')
  return lines.length >= MIN_PAGE_LINE_COUNT && signs.length >= MIN_PAGE_SIGN_COUNT + markedHeadings.length
}

function closesList({ kind, marker, words, endsSentence }) {
  if (kind === 'instruction') return endsSentence && marker !== 'bullet'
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

function findHeadingIndex(lines, { start }) {
  for (let index = start - 1; index >= Math.max(0, start - MAX_GAP_LINES.heading); index--) {
    if (lines[index].kind === 'ingredientHeading') return index
    // A heading directly below another one is a tab.
    if (lines[index].kind.endsWith('Heading') && lines[index - 1]?.kind !== 'ingredientHeading') break
  }
  return undefined
}

// A blog discusses its ingredients above the recipe card, and a sidebar has other lists with numbers.
function countCardSigns(lines, list) {
  const linesAbove = lines.slice(Math.max(0, list.start - MAX_GAP_LINES.metadata), list.start)
  const linesBelow = lines.slice(list.end, list.end + MAX_GAP_LINES.heading)
  const stepHeading = linesBelow.find(({ kind }) => kind === 'stepHeading')
  const signs = {
    hasTwoAmounts: list.amountCount > 1,
    hasThreeAmounts: list.amountCount > 2,
    hasHeading: findHeadingIndex(lines, list) !== undefined,
    followsMetadata: linesAbove.some(({ kind }) => kind === 'metadata'),
    precedesSentences: linesBelow.some(({ endsSentence }) => endsSentence),
    precedesStepHeading: stepHeading !== undefined,
    precedesPlainStepHeading: PHRASES.stepHeadings.matchesWhole(stepHeading?.words ?? []),
  }
  return Object.values(signs).filter(Boolean).length
}

// Without a heading, a list can open with a group label or with items that have no amount.
function findListStart(lines, list) {
  const isItem = line =>
    line.kind === 'phrase' &&
    (line.marker === 'bullet' ||
      /[:)]$| of \d/.test(line.text) ||
      PHRASES.staples.matchesEnd(line.words) ||
      PHRASES.groupLabels.matchesLine(line.words))
  let { start } = list
  while (start > 0 && isItem(lines[start - 1])) start--
  return findHeadingIndex(lines, list) ?? start
}

function findNoteLines(lines, methodEnd) {
  const index = findIndexWithin(lines, methodEnd, MAX_GAP_LINES.notes, ({ kind }) => kind === 'noteHeading')
  if (index === undefined) return []

  const isNoteText = line => line.kind === 'tip' || isStep(line) || isStatement(line)
  const end = findIndexWithin(lines, index + 1, MAX_GAP_LINES.notes, line => !isNoteText(line))
  return lines.slice(index, end ?? index + MAX_GAP_LINES.notes)
}

// "Helpful for the preparation" and "How healthy are the ingredients?" stand between the list and the method.
const opensOtherSection = ({ kind, text, words }) =>
  text.endsWith('?') || (kind === 'stepHeading' && !PHRASES.stepHeadings.matchesStart(words))

const measureCard = (lines, list) => ({ list, start: findListStart(lines, list), ...findMethod(lines, list) })

/** Returns the lines of a web page from its first ingredient list to its last step, and the recipe's notes. */
export function findRecipeCard(lines) {
  const lists = findLists(lines).map(list => ({ ...list, signCount: countCardSigns(lines, list) }))
  const [bestList] = [...lists].sort(
    (first, second) =>
      second.signCount - first.signCount || second.amountCount - first.amountCount || second.start - first.start,
  )
  if (!bestList) return lines

  // The best list can be a later part of the recipe. Then the method of the part above it runs on to it.
  let card = measureCard(lines, bestList)
  for (const list of lists.slice(0, lists.indexOf(bestList)).reverse().slice(0, MAX_PART_COUNT)) {
    if (list.signCount < bestList.signCount - 1) continue
    const part = measureCard(lines, list)
    if (part.methodStart >= list.end && part.methodStart < card.start && part.end > card.start) card = part
  }

  const { list, start, methodStart, end } = card
  const cardLines = new Set([
    ...lines.slice(start, list.end),
    ...lines
      .slice(list.end, methodStart)
      .filter(
        (line, index, gapLines) =>
          !gapLines.slice(0, index + 1).some(opensOtherSection) || (isStep(line) && line.endsSentence),
      ),
    ...lines.slice(methodStart, end),
    ...findNoteLines(lines, end),
  ])
  return removeCopies(lines.filter(line => cardLines.has(line)))
}
