import { trimPunctuation } from '../ingredientLine/splitNameAndNotes'
import { isInstruction } from '../line/isInstruction'

const MAX_SUBHEADING_WORDS = 6

function isStepText(line) {
  return line.kind === 'sentence' || line.kind === 'phrase' || isInstruction(line)
}

// A page with a layout for each screen size prints a paragraph, and then the same text as separate steps.
function isRepeatedBy(line, nextLine) {
  return !line.isNumbered && nextLine?.kind === 'sentence' && line.text.startsWith(nextLine.text)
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
  const usedLines = blockLines.filter((line, index) => isStepText(line) && !isRepeatedBy(line, blockLines[index + 1]))
  return { steps: buildSteps(usedLines), usedLines }
}
