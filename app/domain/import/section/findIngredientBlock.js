import { isInstruction } from '../line/isInstruction'
import { PHRASES } from '../vocabulary/pageVocabulary'
import { isGroupLabel } from './groupLabels'

const MAX_BLOCK_LINES = 120
const MAX_GAP_LINES = 12
const MAX_GAP_SENTENCES = 2
const MAX_TITLE_DISTANCE = 2
const LOOKAHEAD_LINES = 15
const SCORES = {
  maxAmountCount: 8,
  heading: 6,
  headingWithoutAmounts: 2,
  stepHeading: 4,
  plainStepHeading: 1,
  sentence: 2,
}

function startsOtherSection(line, { hasHeading, amountCount }) {
  if (line.kind === 'stepHeading' || line.kind === 'endHeading') return true
  // "Ingredients for the sauce" continues a list; a plain "Ingredients" starts another copy of it.
  if (line.kind === 'ingredientHeading') {
    return !hasHeading || (amountCount > 0 && PHRASES.ingredientHeadings.matchesWhole(line.words))
  }
  // One amount before prose is a title or a page header: "42 Soups".
  return !hasHeading && amountCount === 1 && (line.kind === 'sentence' || line.kind === 'fact')
}

// Ingredients without an amount can follow the last one that has one.
function extendEnd(lines, end, limit) {
  const endsAtSteps = lines[limit]?.kind === 'stepHeading'
  const isItem = line =>
    endsAtSteps ? line.kind === 'phrase' || line.kind === 'sentence' : line.kind === 'phrase' && !isInstruction(line)
  let index = end
  while (index < limit && isItem(lines[index])) index++
  return index
}

// A page can print the title above each section, so that it follows the last ingredient.
function repeatsTitle(lines, { start, end }) {
  const { kind, words, foldedText, hasBullet } = lines[end - 1]
  if (kind !== 'phrase' || hasBullet || words.length < 2) return false
  return lines
    .slice(Math.max(0, start - MAX_TITLE_DISTANCE), start + 1)
    .some(line => line.foldedText.startsWith(foldedText))
}

function scanBlock(lines, start) {
  const hasHeading = lines[start].kind === 'ingredientHeading'
  const block = { start, end: start + 1, hasHeading, amountCount: hasHeading ? 0 : 1 }
  const limit = Math.min(lines.length, start + MAX_BLOCK_LINES)
  let gapSentenceCount = 0
  let index = start + 1
  for (; index < limit && index - block.end < MAX_GAP_LINES && !startsOtherSection(lines[index], block); index++) {
    const line = lines[index]
    if (line.kind === 'sentence' && !line.hasBullet && ++gapSentenceCount > MAX_GAP_SENTENCES) break
    if (line.kind !== 'ingredient' || (gapSentenceCount > 0 && isInstruction(line))) continue
    block.amountCount++
    block.end = index + 1
    gapSentenceCount = 0
  }
  block.end = extendEnd(lines, block.end, index)
  if (repeatsTitle(lines, block)) block.end--
  return block
}

function scoreBlock(lines, { start, end, hasHeading, amountCount }) {
  // A single sentence that starts with a number is prose.
  if (!hasHeading && amountCount === 1 && lines[start].endsSentence) return 0
  if (amountCount === 0)
    return SCORES.headingWithoutAmounts + Number(lines[end]?.kind === 'stepHeading') * SCORES.sentence

  const followingLines = lines.slice(end, end + LOOKAHEAD_LINES)
  const stepHeading = followingLines.find(line => line.kind === 'stepHeading')
  let score = Math.min(amountCount, SCORES.maxAmountCount)
  if (hasHeading) score += SCORES.heading
  if (stepHeading) score += SCORES.stepHeading
  if (stepHeading?.words.length === 1) score += SCORES.plainStepHeading
  if (followingLines.some(line => line.kind === 'sentence')) score += SCORES.sentence
  return score
}

// Without a heading, the list can open with a group label, or with items that have no amount.
function extendStart(lines, { start, hasHeading }) {
  function isItem({ kind, words, hasBullet }, index) {
    if (kind !== 'phrase') return false
    if (lines[start].hasBullet) return hasBullet
    return (
      index > 0 &&
      lines[index - 1].kind !== 'control' &&
      (PHRASES.itemWords.matchesStart(words) || PHRASES.staples.matchesEnd(words))
    )
  }
  if (hasHeading) return start

  let index = start
  while (index > 0 && start - index < MAX_GAP_LINES && isItem(lines[index - 1], index - 1)) index--
  return index > 1 && isGroupLabel(lines[index - 1]) ? index - 1 : index
}

// A note without any amount lists its ingredients between its title and its first instruction.
function findBlockWithoutAmounts(lines) {
  const start = lines[0]?.hasBullet ? 0 : 1
  const end = extendEnd(lines, start, Math.min(lines.length, MAX_BLOCK_LINES))
  const hasMethod = end < lines.length && (lines[end].kind === 'stepHeading' || isInstruction(lines[end]))
  return hasMethod && end - start > 1 ? { start, end } : { start: 0, end: 0 }
}

/** Returns the range { start, end } of the lines that most resemble the ingredient list; it is empty when none does. */
export function findIngredientBlock(lines) {
  let bestBlock = null
  let bestScore = 0
  for (let index = 0; index < lines.length; index++) {
    if (lines[index].kind !== 'ingredientHeading' && lines[index].kind !== 'ingredient') continue

    const block = scanBlock(lines, index)
    const score = scoreBlock(lines, block)
    if (score > bestScore) [bestBlock, bestScore] = [block, score]
    index = block.end - 1
  }
  return bestBlock ? { start: extendStart(lines, bestBlock), end: bestBlock.end } : findBlockWithoutAmounts(lines)
}
