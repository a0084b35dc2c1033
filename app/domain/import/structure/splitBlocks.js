import { hasTemperature, hasTimeOrTemperature } from '../line/lineShapes'
import { findTimes } from '../metadata/parseTimes'
import { PHRASES } from '../vocabulary/pageVocabulary'
import { getVote } from './countIngredients'
import { findLabels } from './findLabels'

const CONTENT_KINDS = ['ingredient', 'instruction', 'sentence', 'phrase']

// "Backzeit: 45 Minuten" is metadata above the ingredients, and an instruction among the steps.
function isCookingTime({ foldedText }, previousBlock) {
  if (!hasTimeOrTemperature(foldedText)) return false
  if (hasTemperature(foldedText)) return true
  if (previousBlock.type === 'metadata') return false
  const { total, preparation, cooking } = findTimes(foldedText)
  return !total && !preparation && (previousBlock.type !== 'stepHeading' || cooking > 0)
}

// The sentence after "Advertisement" is the ad when it exclaims and gives no instruction.
function isAdText({ kind, text }, previousLine) {
  return kind === 'sentence' && text.endsWith('!') && PHRASES.adLabels.matchesLine(previousLine?.words ?? [])
}

// A list starts below an introduction, or with two amounts below two steps.
function startsList(line, nextLine, blockLines) {
  if (line.kind !== 'ingredient') return false
  if (!line.marker && !line.endsSentence && getVote(blockLines.at(-1)) < 0) return true
  const followsProse = blockLines.slice(-2).every(({ kind }) => kind === 'instruction' || kind === 'sentence')
  return followsProse && (nextLine?.kind === 'ingredient' || blockLines[0].kind !== 'ingredient')
}

function startsBlock(line, nextLine, blockLines) {
  const previousLine = blockLines.at(-1)
  const changesFormat =
    line.marker !== previousLine.marker || (line.marker && line.isIndented !== previousLine.isIndented)
  return (
    changesFormat || line.followsBlankLine || previousLine.text.endsWith(':') || startsList(line, nextLine, blockLines)
  )
}

/**
 * Groups `lines` into blocks { type, lines }. A 'content' block holds adjacent lines of one format. Every other line is
 * a block of its own, whose type is 'label' or the line's kind.
 */
export function splitBlocks(lines) {
  const labels = findLabels(lines.filter(({ kind }) => kind !== 'boilerplate'))
  const listStart = lines.findIndex(({ kind }) => kind === 'ingredient')
  const blocks = []

  function getType(line, index) {
    if (isAdText(line, lines[index - 1])) return 'boilerplate'
    if (CONTENT_KINDS.includes(line.kind)) return labels.has(line) ? 'label' : 'content'
    if (line.kind === 'amount' && line.words.length > 0) return 'content'
    const isInstruction =
      line.kind === 'metadata' && index > Math.max(listStart, 0) && isCookingTime(line, blocks.at(-1))
    return isInstruction ? 'content' : line.kind
  }

  lines.forEach((line, index) => {
    const type = getType(line, index)
    const block = blocks.at(-1)
    const continuesBlock =
      type === 'content' && block?.type === type && !startsBlock(line, lines[index + 1], block.lines)
    if (continuesBlock) block.lines.push(line)
    else blocks.push({ type, lines: [line] })
  })
  return blocks
}
