import { hasCookingVerb } from '../line/hasCommand'
import { PHRASES } from '../vocabulary/pageVocabulary'
import { createRepetitionTest } from './createRepetitionTest'

const MIN_PAGE_SIGN_COUNT = 3
const MIN_PAGE_LINE_COUNT = 25
const MIN_AMOUNT_COUNT = 3
const MIN_COPY_RATIO = 0.8
const MAX_COMPARED_ITEMS = 150
const MAX_GAP_LINES = { list: 8, heading: 14, method: 100, steps: 4, notes: 15 }
const METHOD_END_KINDS = ['noteHeading', 'equipmentHeading', 'asideHeading', 'endHeading', 'source', 'greeting']

const isStep = line =>
  line.kind === 'instruction' ||
  (line.marker === 'number'
    ? line.kind !== 'ingredient' || line.endsSentence
    : line.kind === 'sentence' && hasCookingVerb(line))
const isProse = line => line.endsSentence && (line.kind === 'sentence' || isStep(line))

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

// Returns each run of lines with amounts as { start, end, amountCount }.
function findLists(lines) {
  const lists = []
  let list = null
  lines.forEach((line, index) => {
    if (line.kind === 'ingredient') {
      if (!list || index - list.end > MAX_GAP_LINES.list) lists.push((list = { start: index, amountCount: 0 }))
      list.end = index + 1
      list.amountCount++
    } else if (
      line.kind === 'stepHeading' ||
      METHOD_END_KINDS.includes(line.kind) ||
      (line.kind === 'instruction' && line.endsSentence && line.marker !== 'bullet') ||
      PHRASES.ingredientHeadings.matchesWhole(line.words)
    ) {
      list = null
    }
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

function findMethodStart(lines, { start, end }) {
  const isHeading = ({ kind }) => kind === 'stepHeading'
  const findIndex = predicate => findIndexWithin(lines, end, MAX_GAP_LINES.method, predicate)
  const plainHeadingIndex = findIndex(line => isHeading(line) && PHRASES.stepHeadings.matchesWhole(line.words))
  const indexBelow =
    plainHeadingIndex ??
    findIndex(line => isHeading(line) || (line.kind === 'instruction' && line.endsSentence) || line.number === 1)
  const indexAbove = lines.slice(0, start).findLastIndex(isHeading)
  return indexBelow ?? (indexAbove === -1 ? end : indexAbove)
}

// A blog discusses its ingredients above the recipe card. Each entry is true of the card's list.
function countCardSigns(lines, list) {
  const followingLines = lines.slice(list.end, list.end + MAX_GAP_LINES.notes)
  return [
    list.amountCount > 1,
    list.amountCount >= MIN_AMOUNT_COUNT,
    findHeadingIndex(lines, list) !== undefined,
    lines.slice(Math.max(0, list.start - 25), list.start).some(({ kind }) => kind === 'metadata'),
    followingLines.some(({ kind }) => kind === 'stepHeading'),
    followingLines.some(isProse),
  ].filter(Boolean).length
}

// Without a heading, a list can open with a group label or with items that have no amount.
function findListStart(lines, list) {
  const isItem = ({ kind, words, marker, text }) =>
    kind === 'phrase' &&
    (marker === 'bullet' ||
      text.endsWith(':') ||
      PHRASES.staples.hasWord(words.at(-1)) ||
      PHRASES.groupLabels.matchesLine(words))
  let { start } = list
  while (start > 0 && isItem(lines[start - 1])) start--
  return findHeadingIndex(lines, list) ?? start
}

// The method ends at the heading of another section, or where the steps stop.
function findMethodEnd(lines, methodStart, isRepeated) {
  let end = methodStart + 1
  let gapLineCount = 0
  let lastStep = isStep(lines[methodStart] ?? {}) ? lines[methodStart] : null
  for (let index = end; index < lines.length; index++) {
    const line = lines[index]
    const nextLines = lines.slice(index + 1, index + 1 + MAX_GAP_LINES.steps)
    const startsCopy =
      line.kind === 'ingredientHeading' &&
      PHRASES.ingredientHeadings.matchesStart(line.words) &&
      nextLines.filter(({ kind }) => kind === 'ingredient').every(isRepeated)
    const isInterruption = !lastStep || nextLines.some(({ number }) => number === lastStep.number + 1)
    if ((METHOD_END_KINDS.includes(line.kind) || startsCopy) && !isInterruption) break
    // Where the steps have numbers, or after a gap, only an evident instruction goes on with the method.
    const isAdjacent = index === end
    const endsNumberedList =
      lastStep?.number >= MIN_AMOUNT_COUNT && lines[end - 2].marker === 'number' && !isInterruption
    const isEvident = line.kind === 'instruction' || (line.marker === 'number' && isStep(line))
    if (endsNumberedList && !isEvident && line.kind !== 'tip' && !nextLines.some(({ number }) => number === 1)) break
    if (isEvident || (isStep(line) && (isAdjacent || !lastStep))) [end, gapLineCount, lastStep] = [index + 1, 0, line]
    else if (isAdjacent && (line.kind === 'tip' || (line.kind === 'sentence' && lines[index - 1] === lastStep))) end++
    else if (
      line.kind !== 'ingredient' &&
      !isStep(line) &&
      ++gapLineCount > (lastStep ? MAX_GAP_LINES.steps : MAX_GAP_LINES.heading)
    )
      break
  }
  return end
}

// A page can print its list once per unit system or yield. Returns the index of the second copy, or `end`.
function findListCopy(lines, start, end) {
  const items = lines
    .slice(start, end)
    .filter(({ kind }) => kind === 'ingredient')
    .slice(0, MAX_COMPARED_ITEMS)
  const names = items.map(({ words }) => words.at(-1))
  const isMostlyTrue = values => values.filter(Boolean).length > MIN_COPY_RATIO * values.length
  const isPeriod = length =>
    length > MIN_AMOUNT_COUNT &&
    isMostlyTrue(names.slice(0, length).map((name, index) => name === names[length + index])) &&
    isMostlyTrue(names.slice(length).map(name => names.indexOf(name) < length))
  const firstCopiedItem = items.find((item, length) => isPeriod(length))
  if (!firstCopiedItem) return end

  const headerTexts = lines.slice(start, lines.indexOf(items[0])).map(({ text }) => text)
  let index = lines.indexOf(firstCopiedItem)
  while (headerTexts.includes(lines[index - 1].text)) index--
  return index
}

// A page with a layout for each screen size prints a paragraph, and then the same text as separate steps.
function removeSplitParagraphs(lines) {
  const isSplitAt = ({ text }, index) =>
    text.startsWith(lines[index].text) && text.startsWith(`${lines[index].text} ${lines[index + 1]?.text}`)
  return lines.filter(
    (line, index) =>
      !lines.slice(index + 1, index + MAX_GAP_LINES.list).some((part, offset) => isSplitAt(line, index + 1 + offset)),
  )
}

function findNoteLines(lines, methodEnd) {
  const index = findIndexWithin(lines, methodEnd, MAX_GAP_LINES.notes, ({ kind }) => kind === 'noteHeading')
  if (index === undefined) return []

  const isNoteText = line => isProse(line) || ['tip', 'sentence', 'instruction'].includes(line.kind)
  const end = findIndexWithin(lines, index + 1, MAX_GAP_LINES.notes, line => !isNoteText(line))
  return lines.slice(index, end ?? index + MAX_GAP_LINES.notes)
}

/** Returns the lines of a web page from its ingredient list to its last step, followed by the recipe's notes. */
export function findRecipeCard(lines) {
  const [list] = findLists(lines)
    .map(candidate => ({ ...candidate, signCount: countCardSigns(lines, candidate) }))
    .sort((first, second) => second.signCount - first.signCount || second.amountCount - first.amountCount)
  if (!list) return lines

  const isRepeated = createRepetitionTest(lines.slice(list.start, list.end))
  const start = findListStart(lines, list)
  const methodStart = findMethodStart(lines, list)
  const end = findMethodEnd(lines, methodStart, isRepeated)
  const listEnd = methodStart < start ? list.end : findListCopy(lines, start, methodStart)
  const cardLines = new Set([
    ...lines.slice(start, listEnd),
    ...removeSplitParagraphs(lines.slice(methodStart, end)),
    ...findNoteLines(lines, end),
  ])
  return lines.filter(line => cardLines.has(line))
}
