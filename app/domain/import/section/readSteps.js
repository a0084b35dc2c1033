import { trimPunctuation } from '../ingredientLine/splitNameAndNotes'
import { isInstruction } from '../line/isInstruction'
import { hasDuration } from '../line/lineShapes'

const MAX_SUBHEADING_WORDS = 6
const MAX_REPEAT_DISTANCE = 6

function isStepText(line) {
  return line.kind === 'sentence' || line.kind === 'phrase' || isInstruction(line)
}

// A page with a layout for each screen size prints a paragraph, and then the same text as separate steps.
function isRepeatedInParts(lines, index) {
  const { text, isNumbered } = lines[index]
  const laterLines = lines.slice(index + 1, index + 1 + MAX_REPEAT_DISTANCE)
  const partIndex = laterLines.findIndex(line => line.kind === 'sentence' && text.startsWith(line.text))
  if (isNumbered || partIndex === -1) return false

  // Further down, one equal sentence such as "Stir well." is no evidence of a copy.
  const [firstPart, secondPart] = laterLines.slice(partIndex)
  return partIndex === 0 || (secondPart !== undefined && text.startsWith(`${firstPart.text} ${secondPart.text}`))
}

// "Backzeit: 55 Min." after a step is the time of that step.
function isStepTime({ kind, foldedText }, index) {
  return index > 0 && kind === 'fact' && foldedText.includes(': ') && hasDuration(foldedText)
}

function isSubheading(lines, index) {
  const [previousLine, line, nextLine] = [lines[index - 1], lines[index], lines[index + 1]]
  if (!nextLine) return false
  if (line.kind !== 'phrase') return line.isMarkedHeading
  if (line.isMarkedHeading || line.text.endsWith(':')) return true
  const isListItem = line.hasBullet || (line.isNumbered && nextLine.isNumbered) || previousLine?.kind === 'phrase'
  return !isListItem && line.words.length <= MAX_SUBHEADING_WORDS && nextLine.endsSentence
}

/** Returns one step for each of `lines`. A subheading opens the step that follows it: "Sauce: Melt the butter." */
export function buildSteps(lines) {
  const steps = []
  let prefix = ''
  lines.forEach((line, index) => {
    if (isSubheading(lines, index)) {
      prefix += `${trimPunctuation(line.text)}: `
      return
    }
    steps.push({ text: prefix + line.text })
    prefix = ''
  })
  return steps
}

/** Reads the lines of the step block into { steps, usedLines }. */
export function readSteps(blockLines) {
  const usedLines = blockLines.filter(
    (line, index) => (isStepText(line) || isStepTime(line, index)) && !isRepeatedInParts(blockLines, index),
  )
  return { steps: buildSteps(usedLines), usedLines }
}
