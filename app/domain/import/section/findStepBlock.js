import { isLabeledNote, isInstruction } from '../line/isInstruction'
import { PHRASES } from '../vocabulary/pageVocabulary'

const MAX_BLOCK_LINES = 300
const MAX_CANDIDATE_COUNT = 8
const MIN_NUMBERED_STEPS = 4
const MAX_NOTE_LINES = 10
const MAX_GAP_LINES = 4
const MAX_LEADING_GAP_LINES = 12
const MAX_SENTENCES_AFTER_INGREDIENTS = 2
// A method can have subheadings, and can repeat the ingredients of each step.
const NESTED_KINDS = ['stepHeading', 'ingredient']
const SCORES = { maxInstructionCount: 5, heading: 3, plainHeading: 2, adjacent: 8 }

function isText(line) {
  return (line.kind === 'phrase' || line.kind === 'sentence') && !isLabeledNote(line)
}

function startsOtherSection({ kind, words }) {
  return kind === 'endHeading' || (kind === 'ingredientHeading' && PHRASES.ingredientHeadings.matchesStart(words))
}

function findInstructionIndexes(lines, { start, limit, hasHeading }) {
  const indexes = []
  let gapLineCount = 0
  for (let index = start; index < limit; index++) {
    const line = lines[index]
    const isOpening = hasHeading && indexes.length === 0
    // A tip between two numbered steps does not end the method.
    const isBetweenSteps = lines[index - 1]?.isNumbered && lines[index + 1]?.isNumbered && line.words.length > 2
    if (startsOtherSection(line) && !isOpening && !isBetweenSteps) break
    if (isInstruction(line)) {
      indexes.push(index)
      gapLineCount = 0
    } else if (!NESTED_KINDS.includes(line.kind)) {
      gapLineCount++
    }
    if (gapLineCount > (isOpening ? MAX_LEADING_GAP_LINES : MAX_GAP_LINES)) break
  }
  return indexes
}

// When every step has a number, the text after the last one is no step.
function dropUnnumberedTail(lines, indexes) {
  const numberedIndexes = indexes.filter(index => lines[index].isNumbered)
  const isNumberedList =
    numberedIndexes.length >= MIN_NUMBERED_STEPS && numberedIndexes.at(-1) === indexes[numberedIndexes.length - 1]
  return isNumberedList ? numberedIndexes : indexes
}

// The vocabulary lacks some verbs, so a block also takes the rest of a short note, or else one adjacent sentence.
function extendEnd(lines, end, limit) {
  const isLastText = lines.length - end <= MAX_NOTE_LINES && lines.slice(end).every(isText)
  if (lines[end - 1]?.isNumbered && isText(lines[end - 1])) return end
  if (isLastText) return limit
  return end < limit && lines[end].kind === 'sentence' && isText(lines[end]) ? end + 1 : end
}

function scanBlock(lines, candidate) {
  const indexes = dropUnnumberedTail(lines, findInstructionIndexes(lines, candidate))
  let start = indexes[0] ?? candidate.start
  const end = extendEnd(lines, indexes.length > 0 ? indexes.at(-1) + 1 : start, candidate.limit)
  while (start > candidate.start && isText(lines[start - 1])) start--
  return { start, end, instructionCount: indexes.length }
}

function scoreBlock({ start, end, instructionCount }, positionScore) {
  if (instructionCount === 0) return Number(end > start && positionScore >= SCORES.adjacent)
  return positionScore + Math.min(instructionCount, SCORES.maxInstructionCount)
}

function listCandidates(lines, ingredientBlock) {
  const getDistance = index => Math.abs(index - ingredientBlock.end)
  const headingIndexes = [...lines.keys()].filter(index => lines[index].kind === 'stepHeading')
  const nextHeadingIndex = headingIndexes.find(index => index >= ingredientBlock.end)

  function buildCandidate(headingIndex) {
    const isPlain = PHRASES.stepHeadings.matchesWhole(lines[headingIndex].words)
    const countSkippedSentences = () =>
      lines.slice(ingredientBlock.end, headingIndex).filter(line => line.kind === 'sentence').length
    const isAdjacent =
      headingIndex === nextHeadingIndex && (isPlain || countSkippedSentences() <= MAX_SENTENCES_AFTER_INGREDIENTS)
    const score = SCORES.heading + (isPlain ? SCORES.plainHeading : 0) + (isAdjacent ? SCORES.adjacent : 0)
    return { start: headingIndex + 1, hasHeading: true, score }
  }

  const nearestIndexes = headingIndexes
    .sort((first, second) => getDistance(first) - getDistance(second))
    .slice(0, MAX_CANDIDATE_COUNT)
  const titleLineCount = Number(lines.length > 1 && lines[0].kind === 'phrase')
  return [
    ...nearestIndexes.map(buildCandidate),
    { start: Math.max(ingredientBlock.end, titleLineCount), hasHeading: false, score: SCORES.adjacent },
  ]
}

/** Returns the range { start, end } of the lines that most resemble the method; it is empty when none does. */
export function findStepBlock(lines, ingredientBlock) {
  let bestBlock = { start: 0, end: 0 }
  let bestScore = 0
  for (const { start, hasHeading, score: positionScore } of listCandidates(lines, ingredientBlock)) {
    const sectionEnd = start < ingredientBlock.end ? ingredientBlock.start : lines.length
    const block = scanBlock(lines, { start, hasHeading, limit: Math.min(sectionEnd, start + MAX_BLOCK_LINES) })
    const score = scoreBlock(block, positionScore)
    if (score > bestScore) [bestBlock, bestScore] = [block, score]
  }
  return { start: bestBlock.start, end: bestBlock.end }
}
